import type { Page } from '@playwright/test';

import { pickFiles } from './commonSteps';

/** From the contact list to the import preview of this file. */
export async function importContactFile(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Import or export' }).click();
  await pickFiles(page.getByRole('dialog').getByRole('button', { name: 'Import contacts' }), {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}
