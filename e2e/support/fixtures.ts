import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { memoizedCrypto } from '@waxwing/dev/fakes/memoizedCrypto';
import { createReducedScrypt } from '@waxwing/dev/fakes/reducedScrypt';
import type { Backend } from '@waxwing/dev/testing/backend';
import { startTestBackend, type TestBackend } from '@waxwing/dev/testing/testBackend';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';

import { copyDeviceStorage, openPreview, type PreviewApp } from './previewApp';

export interface AppTestOptions {
  /** Applies to the test's Node devices and browser devices alike. */
  isScryptReduced: boolean;
}

interface OpenAppOptions {
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
  timezoneId?: string;
  /** By default the announcement of the member's other test device is closed, as the member would. */
  keepsNewDeviceAlert?: boolean;
}

/**
 * Opens the app on a new browser device. Given a Node device, it starts from a copy of that
 * device's storage, so it is the same device to the server; the Node device keeps running.
 * Without one it starts signed out.
 */
export type OpenApp = (device?: TestDevice, options?: OpenAppOptions) => Promise<PreviewApp>;

function closeNewDeviceAlerts(page: Page): Promise<void> {
  const alert = page
    .getByRole('dialog')
    .filter({ has: page.getByRole('heading', { name: 'A new device signed in' }) });
  return page.addLocatorHandler(alert, () => alert.getByRole('button', { name: 'Close' }).click(), {
    noWaitAfter: true,
  });
}

export const test = baseTest.extend<AppTestOptions & { backend: TestBackend; openApp: OpenApp }>({
  isScryptReduced: [false, { option: true }],

  backend: async ({ isScryptReduced }, provide) => {
    const realCrypto = { ...memoizedCrypto };
    if (isScryptReduced) memoizedCrypto.deriveScryptKey = createReducedScrypt(nodeCrypto);
    const backend = await startTestBackend();
    await provide(backend);
    Object.assign(memoizedCrypto, realCrypto);
    await backend.stop();
  },

  openApp: async ({ browser, backend, isScryptReduced }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (device, { fontScale, keepsNewDeviceAlert, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const { address }: Backend = device?.backend ?? backend;
      const initialStorage = device && (await copyDeviceStorage(device));
      const app = await openPreview(context, {
        backend: address,
        fontScale,
        initialStorage,
        isScryptReduced,
      });
      if (!keepsNewDeviceAlert) await closeNewDeviceAlerts(app.page);
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
