import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { chooseSheetAction } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 12: a deleted contact disappears on a second device within 10 s', async ({
  backend,
  openApp,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await maya.session.contacts.records.create(buildContactFields({ name: 'Ingrid Larsen' }));
  await maya.waitUntilReplayed();
  const phone = await openApp(maya);
  const tablet = await openApp(await addDevice(maya));
  await tablet.navigate('Contacts');
  await expect(tablet.page.getByText('Ingrid Larsen')).toBeVisible();

  await phone.navigate('Contacts');
  await phone.page.getByRole('button', { name: 'Ingrid Larsen' }).click();
  await phone.page.getByRole('button', { name: 'Delete contact' }).click();
  await expect(phone.page.getByText('Delete Ingrid Larsen?')).toBeVisible();
  await chooseSheetAction(phone.page, 'Delete');

  await expect(tablet.page.getByText('Ingrid Larsen')).toBeHidden({ timeout: 10_000 });
});
