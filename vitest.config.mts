import { defineConfig } from 'vitest/config';

// Cloud Functions run in UTC, and no rule may depend on the machine's zone.
process.env.TZ = 'UTC';

// The files of a worker share one module graph. No module under test keeps state, and importing
// the backend and firebase-admin again for each file takes longer than most files' tests.
const isolate = false;

const onEmulators = (name: string) => ({
  test: {
    name,
    isolate,
    include: [`test/${name}/**/*.test.ts`],
    globalSetup: 'test/support/emulatorSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    // The default on two cores is one worker, which would mostly wait for the emulator.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          isolate,
          include: ['{domain,functions,dev}/src/**/*.test.ts', 'test/unit/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      onEmulators('rules'),
      onEmulators('backend'),
    ],
  },
});
