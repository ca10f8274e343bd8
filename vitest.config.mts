import { defineConfig } from 'vitest/config';

// Cloud Functions run in UTC, and no rule may depend on the machine's zone.
process.env.TZ = 'UTC';

const onEmulators = (name: string) => ({
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    globalSetup: 'test/support/emulatorSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions,dev}/src/**/*.test.ts', 'test/unit/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      onEmulators('rules'),
      onEmulators('backend'),
    ],
  },
});
