import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';

async function openNewChat(page: Page, expectedButton: string): Promise<void> {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('button', { name: expectedButton }).waitFor();
}

defineScreens('home', [
  {
    name: 'more',
    async open({ page }) {
      await page.getByRole('tab', { name: 'More' }).click();
      await page.getByText('Workspace admin').waitFor();
    },
  },
  { name: 'member-picker', open: ({ page }) => openNewChat(page, 'New group') },
  { name: 'member-picker-empty', account: 'empty', open: ({ page }) => openNewChat(page, 'Invite by email') },
]);
