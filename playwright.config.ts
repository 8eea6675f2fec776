import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import { getChromiumPath } from '@waxwing/dev/support/prerequisites';

import type { AppTestOptions, AppWorkerOptions } from './e2e/support/fixtures';

const launchOptions = {
  executablePath: getChromiumPath(),
  // No host name resolves, so neither Chromium nor a message's content can leave loopback.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
};

/** A flow's page is closed before optimizing SQLite's WebAssembly repays its cost. */
const BASELINE_WASM_FLAGS = '--js-flags=--no-wasm-dynamic-tiering --no-wasm-tier-up';
/** See e2e/support/contextPool.ts. */
const PROCESS_REUSE_FLAG = '--process-per-site';

export default defineConfig<AppTestOptions, AppWorkerOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  // The Firestore emulator can fail a write with CANCELLED when a listener has just disconnected.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions,
  },
  projects: [
    // With the acceptance checks, because each project starts workers and browsers of its own.
    {
      name: 'flows',
      testMatch: '*.spec.ts',
      use: {
        isScryptReduced: true,
        reusesContexts: true,
        launchOptions: {
          ...launchOptions,
          args: [...launchOptions.args, BASELINE_WASM_FLAGS, PROCESS_REUSE_FLAG],
        },
      },
    },
    { name: 'timings', testDir: 'bench/screens', testMatch: '*.timings.ts', timeout: 600_000 },
    { name: 'layout', testMatch: 'screens/*.screens.ts' },
    { name: 'screenshots', testMatch: 'screens/*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
});
