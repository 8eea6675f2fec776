import { getNameKey } from '@waxwing/core/mail/nameKey';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, expect, it } from 'vitest';

const backend = await startTestBackend();
const [phone] = (await createTestWorkspace(backend)).devices;
const tablet = await addDevice(phone);

afterAll(() => backend.stop());

async function importCsv(device: MemberDevice, text: string): Promise<void> {
  const { contacts } = device.session;
  const preview = await contacts.previewImport(await device.createLocalFile('contacts.csv', text));
  await contacts.importContacts(preview.contacts);
}

function countAtCompany(device: MemberDevice, company: string): number {
  return device.session.contacts.records.getAll().filter((contact) => contact.company === company).length;
}

it('stores the key of a changed name for the look-alike check', async () => {
  const contactId = await phone.session.contacts.records.create(buildContactFields());
  await phone.waitUntilReplayed();

  await phone.session.contacts.records.update(contactId, { name: 'Ingrid Berg' });
  await phone.waitUntilReplayed();

  expect((await backend.firestore.doc(`contacts/${contactId}`).get()).get('nameKey')).toBe(
    getNameKey('Ingrid Berg'),
  );
});

it('syncs an import of several batches to another device', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `Person ${index},Fjord`);

  await importCsv(phone, ['Name,Company', ...rows].join('\n'));

  await expect.poll(() => countAtCompany(tablet, 'Fjord')).toBe(150);
});

it('makes no duplicates when two devices import one file before they sync', async () => {
  const text = 'Name,Company\nKofi Mensah,Acme';
  tablet.goOffline();
  await importCsv(tablet, text);
  await importCsv(phone, text);

  tablet.goOnline();
  await Promise.all([phone.waitUntilReplayed(), tablet.waitUntilReplayed()]);

  expect((await backend.firestore.collection('contacts').where('company', '==', 'Acme').get()).size).toBe(1);
});

it('imports a deleted contact again', async () => {
  const text = 'Name,Company,Email\nNoor Hassan,Blue Harbor,noor@example.test';
  const { records, addressIndex } = phone.session.contacts;
  await importCsv(phone, text);
  for (const { id } of addressIndex.getGroup('noor@example.test')) await records.remove(id);
  await phone.waitUntilReplayed();

  await importCsv(phone, text);
  await phone.waitUntilReplayed();

  expect(countAtCompany(phone, 'Blue Harbor')).toBe(1);
});

it('finds nothing new in its own export', async () => {
  const { contacts } = phone.session;
  await contacts.records.create(
    buildContactFields({ name: '', company: 'Harbor Legal', phones: ['555 0100'] }),
  );

  const preview = await contacts.previewImport(await contacts.exportFile());

  expect(preview.contacts).toEqual([]);
});
