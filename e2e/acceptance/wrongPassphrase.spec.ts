import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import type { Page } from '@playwright/test';

import { enterPassphrase, signIn } from '../support/authSteps';
import { expect, test } from '../support/fixtures';

/** The keys of the preview's key-value store, where a session keeps each record that it decrypted. */
function getStoredKeys(page: Page): Promise<readonly string[]> {
  return page.evaluate(() => window.waxwingPreview.getStoredKeys());
}

test.use({ isScryptReduced: false });

test('acceptance 10: a wrong recovery passphrase shows "Passphrase incorrect" and decrypts nothing', async ({
  openApp,
  backend,
}) => {
  const { account } = (await createTestWorkspace(backend)).devices[0];
  const memberDataKey = expect.stringContaining(`waxwing/${account.memberId}/`);
  const { page } = await openApp();
  await signIn(page, backend, account.loginEmail);

  await enterPassphrase(page, 'not the right passphrase');

  await expect(page.getByText('Passphrase incorrect')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await getStoredKeys(page)).not.toContainEqual(memberDataKey);

  await test.step('the right passphrase then opens the account', async () => {
    await enterPassphrase(page, account.passphrase);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByText(account.email, { exact: true })).toBeVisible();
    await expect.poll(() => getStoredKeys(page)).toContainEqual(memberDataKey);
  });
});
