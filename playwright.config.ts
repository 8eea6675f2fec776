import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import { getChromiumPath } from '@waxwing/dev/support/prerequisites';

export default defineConfig({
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
    launchOptions: {
      executablePath: getChromiumPath(),
      // No host name resolves, so neither Chromium nor a message's content can leave loopback.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: 'acceptance/**' },
    { name: 'acceptance', testMatch: 'acceptance/*.spec.ts' },
    { name: 'timings', testDir: 'bench/screens', testMatch: '*.timings.ts', timeout: 600_000 },
    { name: 'layout', testMatch: 'screens/*.screens.ts' },
    { name: 'screenshots', testMatch: 'screens/*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
});
