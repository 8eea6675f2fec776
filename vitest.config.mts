import { configDefaults, defineConfig } from 'vitest/config';

const exclude = [...configDefaults.exclude, '**/dist/**', '.dev-data/**'];

const DEV_STACK_TEST = 'dev/test/devStack.emulator.test.ts';

/** The gRPC statuses with which the Firestore emulator fails a write when a listener has just disconnected. */
const EMULATOR_RACE_PATTERN = /^(1 CANCELLED|2 UNKNOWN):/;

const serverTestOptions = {
  exclude,
  globalSetup: 'dev/emulators/globalSetup.ts',
  retry: process.env.CI ? 2 : { count: 2, condition: EMULATOR_RACE_PATTERN },
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000, interval: 50 } },
};

export default defineConfig({
  test: {
    // The default leaves one core idle, which on two cores is half of them.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...exclude, '**/*.emulator.test.ts', '**/*.deploy.test.ts', '**/*.limits.test.ts'],
          testTimeout: 30_000,
          isolate: false,
        },
      },
      // Projects start in the order of their names, and this file takes longest. It starts its own emulators.
      {
        test: {
          ...serverTestOptions,
          name: 'devStack',
          include: [DEV_STACK_TEST],
          globalSetup: [],
          setupFiles: 'dev/testing/reduceScryptCost.ts',
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['**/*.emulator.test.ts'],
          setupFiles: 'dev/testing/reduceScryptCost.ts',
          // Loading the Firebase SDKs takes seconds, so a worker keeps its modules between files.
          isolate: false,
          // The SDKs allocate many short-lived objects, which a larger young generation collects in fewer passes.
          execArgv: ['--max-semi-space-size=64'],
          ...serverTestOptions,
          exclude: [...exclude, DEV_STACK_TEST],
        },
      },
      { test: { name: 'deploy', include: ['**/*.deploy.test.ts'], ...serverTestOptions } },
      {
        test: {
          name: 'limits',
          include: ['**/*.limits.test.ts'],
          // The client and the functions share this heap in the test's own process.
          execArgv: ['--max-old-space-size=768'],
          ...serverTestOptions,
          testTimeout: 600_000,
        },
      },
    ],
  },
});
