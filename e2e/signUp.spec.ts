import { choosePassphrase, createWorkspace } from './support/authSteps';
import { expect, test } from './support/fixtures';

test('a sign-up that is interrupted at Key Setup resumes there and ends at Home', async ({
  openApp,
  backend,
}) => {
  const { page } = await openApp();
  await createWorkspace(page, backend);
  await expect(page.getByText('Choose a recovery passphrase')).toBeVisible();

  await page.reload();
  await choosePassphrase(page);
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText(/^maya@alder-works\./)).toBeVisible();
});
