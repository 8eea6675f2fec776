import type { FileChooser, Locator, Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

export type PickedFiles = Parameters<FileChooser['setFiles']>[0];

/** Opens a route from Home and waits until it shows `expectedText`. */
export async function openRoute(
  app: PreviewApp,
  routeName: string,
  expectedText: string,
  params?: object,
): Promise<void> {
  await app.page.getByRole('tab', { name: 'More' }).waitFor();
  await app.navigate(routeName, params);
  await app.page.getByText(expectedText, { exact: true }).last().waitFor();
}

export async function openFromMore(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

export function getSheetAction(page: Page, label: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name: label, exact: true });
}

export function chooseSheetAction(page: Page, label: string): Promise<void> {
  return getSheetAction(page, label).click();
}

export function getRichTextEditor(page: Page): Locator {
  return page.locator('[contenteditable=true]');
}

/** Presses `button`, and answers the file chooser that it opens with `files`. */
export async function pickFiles(button: Locator, files: PickedFiles): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

/** Playwright's touchscreen can only tap. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (box === null) throw new Error('target is not visible');
  const client = await page.context().newCDPSession(page);
  const getPoints = (distance: number): { x: number; y: number }[] => [
    { x: box.x + box.width - 40 - distance, y: box.y + box.height / 2 },
  ];
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  for (let distance = 20; distance <= 200; distance += 20) {
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getPoints(distance) });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
