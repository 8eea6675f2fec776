import type { Page } from '@playwright/test';
import type { ImapAccount } from '@waxwing/core/transfer/schema';

import { pickFiles } from './commonSteps';

export async function submitImapAccount(page: Page, { user, password, host }: ImapAccount): Promise<void> {
  await page.getByRole('button', { name: /^A mail account/ }).click();
  await page.getByLabel('Email or username').fill(user);
  await page.getByLabel('App password', { exact: true }).fill(password);
  await page.getByLabel('IMAP server', { exact: true }).fill(host);
  await page.getByRole('button', { name: 'Start import' }).click();
}

export async function chooseMailFile(page: Page, name: string, content: string): Promise<void> {
  await page.getByRole('button', { name: /mbox or \.eml/ }).click();
  await pickFiles(page.getByRole('dialog').getByRole('button', { name: 'Inbox' }), {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
