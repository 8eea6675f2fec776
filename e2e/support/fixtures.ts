import { test as baseTest, expect, type Page, type WebError } from '@playwright/test';
import { memoizedCrypto } from '@waxwing/dev/fakes/memoizedCrypto';
import { createReducedScrypt } from '@waxwing/dev/fakes/reducedScrypt';
import type { Backend } from '@waxwing/dev/testing/backend';
import { startTestBackend, type TestBackend } from '@waxwing/dev/testing/testBackend';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';

import {
  createReusingContextPool,
  createSingleUseContextPool,
  type ContextPool,
  type PooledContext,
} from './contextPool';
import { copyDeviceStorage, openPreview, type PreviewApp } from './previewApp';

export interface AppTestOptions {
  /** Applies to the test's Node devices and browser devices alike. */
  isScryptReduced: boolean;
}

export interface AppWorkerOptions {
  /** A test's browser contexts are reset and serve later tests. */
  reusesContexts: boolean;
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

export const test = baseTest.extend<
  AppTestOptions & { backend: TestBackend; openApp: OpenApp },
  AppWorkerOptions & { contextPool: ContextPool }
>({
  isScryptReduced: [false, { option: true }],

  reusesContexts: [false, { option: true, scope: 'worker' }],

  contextPool: [
    ({ browser, reusesContexts }, provide) =>
      provide(reusesContexts ? createReusingContextPool(browser) : createSingleUseContextPool(browser)),
    { scope: 'worker' },
  ],

  backend: async ({ isScryptReduced }, provide) => {
    const realCrypto = { ...memoizedCrypto };
    if (isScryptReduced) memoizedCrypto.deriveScryptKey = createReducedScrypt(nodeCrypto);
    const backend = await startTestBackend();
    await provide(backend);
    Object.assign(memoizedCrypto, realCrypto);
    await backend.stop();
  },

  openApp: async ({ contextPool, backend, isScryptReduced }, provide) => {
    const contexts: PooledContext[] = [];
    const uncaughtErrors: Error[] = [];
    const recordError = (webError: WebError): void => void uncaughtErrors.push(webError.error());
    await provide(async (device, { fontScale, keepsNewDeviceAlert, ...contextOptions } = {}) => {
      const pooledContext = await contextPool.acquireContext(contextOptions);
      contexts.push(pooledContext);
      const context = pooledContext.context.on('weberror', recordError);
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
    for (const { context, release } of contexts) {
      context.off('weberror', recordError);
      await release();
    }
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
