import { readFile } from 'node:fs/promises';

import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { importContactFile } from './support/contactSteps';
import { expect, test } from './support/fixtures';

test('importing a file a second time adds nothing', async ({ backend, openApp }) => {
  const csv = 'Name;Email\nIngrid Larsen;ingrid@fjord.example\nKofi Mensah;kofi@mail.example';
  const { page, navigate } = await openApp((await createTestWorkspace(backend)).devices[0]);
  await navigate('Contacts');
  await importContactFile(page, 'contacts.csv', csv);
  await page.getByRole('button', { name: 'Import 2 contacts' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Kofi Mensah' })).toBeVisible();

  await importContactFile(page, 'contacts.csv', csv);

  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await expect(page.getByText('Already in your contacts')).toBeVisible();
});

test('exporting shares a vCard file', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await maya.session.contacts.records.create(buildContactFields({ name: 'Ingrid Larsen' }));
  const { page, navigate } = await openApp(maya);
  await navigate('Contacts');
  await expect(page.getByText('Ingrid Larsen')).toBeVisible();

  await page.getByRole('button', { name: 'Import or export' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export contacts' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('FN:Ingrid Larsen');
});
