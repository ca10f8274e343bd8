import { defineConfig } from '@playwright/test';
import { urlOf } from './dev/src/addresses';
import { onPhoneScreen } from './test/support/chromium';
import { browserPorts } from './test/support/ports';

// `npm run test:browser` starts a stack, and runs one project after the other.
export default defineConfig(onPhoneScreen, {
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  use: { baseURL: urlOf(browserPorts.app) },
  projects: [
    { name: 'together', grepInvert: /@alone/, outputDir: 'test-results/together' },
    { name: 'alone', grep: /@alone/, outputDir: 'test-results/alone', workers: 1 },
  ],
});
