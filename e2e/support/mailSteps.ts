import type { FrameLocator, Locator, Page } from '@playwright/test';
import { UNDO_SEND_MS } from '@waxwing/core/mail/schema';
import type { TestBackend } from '@waxwing/dev/testing/testBackend';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';

import { getRichTextEditor } from './commonSteps';

export function getThreadRow(page: Page, subject: string): Locator {
  return page.getByRole('button', { name: subject });
}

export function getMessageBody(page: Page): FrameLocator {
  return page.locator('iframe[title^="Message from"]').last().contentFrame();
}

export async function openThread(page: Page, subject: string): Promise<void> {
  await getThreadRow(page, subject).click();
  await getMessageBody(page).locator('#mail').waitFor();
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
  await getRichTextEditor(page).fill(text);
}

/** Waits until the server holds a sent message, then moves its clock to the end of the undo period. */
export async function endUndoPeriod(backend: TestBackend): Promise<void> {
  await waitUntil(async () => !(await backend.firestore.collection('mailOutbox').get()).empty);
  await backend.advanceTime(UNDO_SEND_MS);
}
