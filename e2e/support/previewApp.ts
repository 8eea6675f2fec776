import type { BrowserContext, Page } from '@playwright/test';
import type { PreviewConfig } from '@waxwing/dev/preview/previewConfig';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';

/** The app on one device: a browser context with its own storage and network. */
export interface PreviewApp {
  page: Page;
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Opens a route of the signed-in app directly. Flows that test navigation tap instead. */
  navigate(routeName: string, params?: object): Promise<void>;
  setFontScale(fontScale: number): Promise<void>;
}

export async function copyDeviceStorage(device: TestDevice): Promise<PreviewConfig['initialStorage']> {
  // Otherwise both copies would replay the same queue.
  if (device.client.store.getState().status === 'signedIn') await device.waitUntilReplayed();
  return {
    keyValueStore: Object.fromEntries(device.keyValueStore.entries),
    secureStore: Object.fromEntries(device.secureStore.entries),
  };
}

export async function openPreview(context: BrowserContext, config: PreviewConfig): Promise<PreviewApp> {
  const page = await context.newPage();
  await page.addInitScript((previewConfig) => {
    window.waxwingPreviewConfig = previewConfig;
  }, config);
  await page.goto('/');

  return {
    page,
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
    async navigate(routeName, params) {
      // The navigator ignores actions until it has mounted, which the tab bar shows.
      await page.locator('[role=tablist]').first().waitFor({ state: 'attached' });
      await page.evaluate((route) => window.waxwingPreview.navigate(route.routeName, route.params), {
        routeName,
        params,
      });
    },
    setFontScale: (fontScale) =>
      page.evaluate((scale) => window.waxwingPreview.setFontScale(scale), fontScale),
  };
}
