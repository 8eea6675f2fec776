import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { Backend } from '@waxwing/dev/testing/backend';
import { startTestBackend, type TestBackend } from '@waxwing/dev/testing/testBackend';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';

import { copyDeviceStorage, openPreview, type PreviewApp } from './previewApp';

interface OpenAppOptions {
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
  timezoneId?: string;
}

/**
 * Opens the app on a new browser device. Given a Node device, it starts from a copy of that
 * device's storage, so it is the same device to the server; the Node device keeps running.
 * Without one it starts signed out.
 */
export type OpenApp = (device?: TestDevice, options?: OpenAppOptions) => Promise<PreviewApp>;

export const test = baseTest.extend<{ backend: TestBackend; openApp: OpenApp }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  backend: async ({}, provide) => {
    const backend = await startTestBackend();
    await provide(backend);
    await backend.stop();
  },

  openApp: async ({ browser, backend }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (device, { fontScale, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const { address }: Backend = device?.backend ?? backend;
      const initialStorage = device && (await copyDeviceStorage(device));
      return openPreview(context, { backend: address, fontScale, initialStorage });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
