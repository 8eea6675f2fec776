import { expect, type Browser, type Page } from '@playwright/test';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';

import { waitUntilSettled } from './auditScreen';
import { copyDeviceStorage, openPreview, type PreviewApp } from './previewApp';

const VIEWPORT = { width: 390, height: 844 };

/** Runs `visit` on the app's first screen. */
export type WithSharedApp = (visit: (app: PreviewApp) => Promise<void>) => Promise<void>;

/** Closes a sheet that belongs to no screen, or confirms discarding an edited form. */
async function closeDialog(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog');
  if ((await dialog.count()) === 0) return;
  const discardButton = dialog.getByRole('button', { name: 'Discard', exact: true });
  await ((await discardButton.isVisible()) ? discardButton.click() : page.keyboard.press('Escape'));
  await waitUntilSettled(page);
}

/** Resolves to false if a dialog or a toast outlives its screen, which leaves the app unfit for reuse. */
async function resetApp({ page, goOnline, setFontScale }: PreviewApp): Promise<boolean> {
  await page.evaluate(() => window.waxwingPreview.resetNavigation());
  await Promise.all([
    goOnline(),
    page.emulateMedia({ colorScheme: 'light' }),
    page.setViewportSize(VIEWPORT),
    setFontScale(1),
  ]);
  await waitUntilSettled(page);
  await closeDialog(page);
  return (await page.locator('[role=dialog], [role=status]').count()) === 0;
}

/** Keeps the app of `device` running between screens, because starting it costs more than most screens do. */
export function createSharedApp(browser: Browser, device: TestDevice): WithSharedApp {
  const uncaughtErrors: Error[] = [];
  let app: PreviewApp | undefined;

  async function startApp(): Promise<PreviewApp> {
    const context = await browser.newContext();
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    const initialStorage = await copyDeviceStorage(device);
    return openPreview(context, { backend: device.backend.address, initialStorage });
  }

  return async (visit) => {
    app ??= await startApp();
    await visit(app);
    if (!(await resetApp(app))) {
      await app.page.context().close();
      app = undefined;
    }
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  };
}
