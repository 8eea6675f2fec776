import type { FrameLocator, Locator, Page } from '@playwright/test';

export function getThreadRow(page: Page, subject: string): Locator {
  return page.getByRole('button', { name: subject });
}

export function getMessageBody(page: Page): FrameLocator {
  return page.locator('iframe[title^="Message from"]').last().contentFrame();
}

export async function openFolder(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: /choose folder/ }).click();
  await page.getByRole('radio', { name: label }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function writeMessage(
  page: Page,
  { to, subject, text }: Record<'to' | 'subject' | 'text', string>,
): Promise<void> {
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('textbox', { name: 'To', exact: true }).fill(to);
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.locator('[contenteditable=true]').fill(text);
}

/** Playwright's touchscreen can only tap. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const box = await row.boundingBox();
  if (box === null) throw new Error('row is not visible');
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
