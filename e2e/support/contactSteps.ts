import type { Page } from '@playwright/test';

/** Leads from the contact list to the import screen with this file chosen. */
export async function importContactFile(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Import or export' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Import contacts' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
