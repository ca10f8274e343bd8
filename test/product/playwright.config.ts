import { urlOf } from '@danchu/dev/src/addresses';
import { defineConfig } from '@playwright/test';
import { onPhoneScreen } from '../support/chromium';
import { productPorts } from '../support/ports';

export default defineConfig(onPhoneScreen, {
  globalSetup: './release.ts',
  outputDir: '../../test-results/product',
  workers: 1,
  use: { baseURL: urlOf(productPorts.app) },
});
