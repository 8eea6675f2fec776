import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { choosePassphrase, createWorkspace, signIn, submitNewPassphrase } from './support/authSteps';
import { chooseSheetAction, openFromMore } from './support/commonSteps';
import { expect, test } from './support/fixtures';

test('an invited member joins, and is signed out when the admin removes them', async ({
  backend,
  openApp,
}) => {
  const { devices } = await createTestWorkspace(backend);
  const { page: adminPage } = await openApp(devices[0]);
  await openFromMore(adminPage, /Workspace admin/);
  await adminPage.getByRole('button', { name: 'Invite by email' }).click();
  await adminPage.getByLabel('Name', { exact: true }).fill('Lena Moreau');
  await adminPage.getByLabel('Their current email').fill('lena@moreau.example');
  await adminPage.getByRole('button', { name: 'Send invitation' }).click();
  await expect(adminPage.getByText('Invited', { exact: true })).toBeVisible();

  const { page: memberPage } = await openApp();
  await signIn(memberPage, backend, 'lena@moreau.example');
  await choosePassphrase(memberPage);
  await expect(adminPage.getByText('Invited', { exact: true })).toBeHidden();

  await adminPage.getByRole('button', { name: /Lena Moreau/ }).click();
  await adminPage.getByRole('button', { name: 'Remove from workspace' }).click();
  await chooseSheetAction(adminPage, 'Remove');

  await expect(memberPage.getByText('This device was signed out')).toBeVisible();
});

test('a member is alerted to a new device and revokes it', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya, { keepsNewDeviceAlert: true });
  const newDevice = await addDevice(maya, 'Pixel 9');

  await page.getByRole('button', { name: 'Review devices' }).click();
  await page.getByRole('button', { name: 'Revoke Pixel 9' }).click();
  await chooseSheetAction(page, 'Revoke');

  await expect
    .poll(() => newDevice.client.store.getState())
    .toMatchObject({ status: 'signedOut', reason: 'revoked' });
});

test('the recovery code from Key Setup opens the account on another device', async ({ backend, openApp }) => {
  const { page: firstPage } = await openApp();
  await createWorkspace(firstPage, backend);
  await submitNewPassphrase(firstPage);
  await firstPage.getByRole('button', { name: 'Create recovery code' }).click();
  const recoveryCode = await firstPage.getByTestId('recovery-code').innerText();

  const { page } = await openApp();
  await signIn(page, backend, 'maya@okafor.example');
  await page.getByRole('button', { name: 'I forgot my passphrase' }).click();
  await page.getByRole('button', { name: /Use your recovery code/ }).click();
  await page.getByLabel('Recovery code', { exact: true }).fill(recoveryCode);
  await page.getByLabel('New passphrase', { exact: true }).fill('lantern orchard velvet');
  await page.getByLabel('New passphrase again', { exact: true }).fill('lantern orchard velvet');
  await page.getByRole('button', { name: 'Unlock' }).last().click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});
