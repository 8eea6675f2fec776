import type { Locator, Page } from '@playwright/test';

import { chooseSheetAction } from './commonSteps';

/** The chat list stays mounted under the conversation, and shows the same texts and ticks. */
export function getConversation(page: Page): Locator {
  return page.getByTestId('conversation').filter({ visible: true }).last();
}

export function getBubble(page: Page, text: string): Locator {
  return getConversation(page).getByRole('button', { name: text, exact: true });
}

export async function startDirectChat(page: Page, displayName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('radio', { name: displayName }).click();
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function chooseMessageAction(page: Page, text: string, action: string): Promise<void> {
  await getBubble(page, text).click();
  await chooseSheetAction(page, action);
}
