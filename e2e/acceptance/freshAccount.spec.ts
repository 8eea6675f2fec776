import { choosePassphrase, createWorkspace } from '../support/authSteps';
import { expect, test } from '../support/fixtures';

test.use({ isScryptReduced: false });

test('acceptance 1: a fresh account has an Inbox with "No messages" and every count at 0', async ({
  openApp,
  backend,
}) => {
  const { page } = await openApp();
  await createWorkspace(page, backend);

  await choosePassphrase(page);
  // A tab's name includes its unread count unless that is 0.
  await page.getByRole('tab', { name: 'Mail', exact: true }).click();

  await expect(page.getByText('No messages', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: /unread/ })).toHaveCount(0);
  await page.getByRole('button', { name: 'Inbox, choose folder' }).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(
    ['Inbox', 'Sent', 'Drafts', 'Archive', 'Spam', 'Trash'].map((folder) => `${folder}0`),
  );
});
