import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { receiveMail } from '@waxwing/dev/testing/mail';
import { getContacts, getFailures, getQueue, reconnectInOrder } from '@waxwing/dev/testing/syncState';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());
afterEach(() => Promise.all([...backend.devices].map((device) => device.stop())));

async function startPhone(): Promise<MemberDevice> {
  const { devices } = await createTestWorkspace(backend);
  await getContacts(devices[0]).waitUntilSynced();
  return devices[0];
}

/** Two devices of one member, both offline, that hold the same contact. */
async function startOfflineDevices(): Promise<{ phone: MemberDevice; tablet: MemberDevice; id: string }> {
  const phone = await startPhone();
  const tablet = await addDevice(phone);
  const id = await getContacts(phone).create(buildContactFields({ name: 'Lena' }));
  await phone.waitUntilReplayed();
  await waitUntil(() => getContacts(tablet).get(id));
  phone.goOffline();
  tablet.goOffline();
  return { phone, tablet, id };
}

async function loadServerContact(id: string): Promise<Record<string, unknown> | undefined> {
  return (await backend.firestore.doc(`contacts/${id}`).get()).data();
}

describe('offline', () => {
  it('opens on local data', async () => {
    const { phone, id } = await startOfflineDevices();

    await phone.restart();

    await getContacts(phone).waitUntilLoaded();
    expect(getContacts(phone).get(id)?.name).toBe('Lena');
  });

  it('replays a change that was queued before a restart', async () => {
    const phone = await startPhone();
    phone.goOffline();
    const id = await getContacts(phone).create(buildContactFields({ name: 'Amir' }));
    await phone.restart();

    await reconnectInOrder(phone);

    expect((await loadServerContact(id))?.name).toBe('Amir');
  });

  it('queues successive edits of one record as one mutation', async () => {
    const { phone, id } = await startOfflineDevices();

    for (const notes of ['a', 'ab', 'abc']) await getContacts(phone).update(id, { notes });

    expect(getQueue(phone)).toHaveLength(1);
  });

  it('goes offline when the server is unreachable although the device has a network', async () => {
    const phone = await startPhone();
    phone.goOffline({ isReported: false });

    await phone.session.connection.connect();

    expect(phone.session.connection.store.getState().status).toBe('offline');
  });

  it('does not show a change that could not be stored', async () => {
    const phone = await startPhone();
    phone.keyValueStore.shouldFail = (operation) => operation === 'write';

    await expect(getContacts(phone).create(buildContactFields({ name: 'Lena' }))).rejects.toMatchObject({
      code: 'device-storage-failed',
    });

    expect(getContacts(phone).getAll()).toEqual([]);
  });

  it('reports a failed read as an error', async () => {
    const { phone } = await startOfflineDevices();
    phone.keyValueStore.shouldFail = (operation, key) =>
      operation === 'read' && key.includes('records/contacts');

    await phone.restart();

    await waitUntil(() => getContacts(phone).status.getState().errorCode);
    expect(getContacts(phone).status.getState().isLoaded).toBe(false);
  });
});

describe('conflicts', () => {
  it('keeps the later edit when the earlier one replays last', async () => {
    const { phone, tablet, id } = await startOfflineDevices();
    await getContacts(phone).update(id, { company: 'Earlier' });
    tablet.clock.offsetMs = 1000;
    await getContacts(tablet).update(id, { company: 'Later' });

    await reconnectInOrder(tablet, phone);

    expect(getContacts(phone).get(id)?.company).toBe('Later');
  });

  it('merges edits of different fields', async () => {
    const { phone, tablet, id } = await startOfflineDevices();
    await getContacts(phone).update(id, { company: 'Alder' });
    await getContacts(tablet).update(id, { notes: 'Met in Lyon' });

    await reconnectInOrder(tablet, phone);

    expect(await loadServerContact(id))?.toMatchObject({ company: 'Alder', notes: 'Met in Lyon' });
  });

  it('stores no edit time in the future', async () => {
    const { phone, id } = await startOfflineDevices();
    phone.clock.offsetMs = 5 * HOUR_MS;
    await getContacts(phone).update(id, { company: 'Alder' });

    await reconnectInOrder(phone);

    expect((await backend.firestore.doc(`contacts/${id}`).get()).get('fieldTimes.company')).toBeLessThan(
      Date.now() + HOUR_MS,
    );
  });
});

describe('catching up', () => {
  it('removes a record that another device deleted', async () => {
    const { phone, tablet, id } = await startOfflineDevices();
    await getContacts(phone).remove(id);

    await reconnectInOrder(phone, tablet);

    await getContacts(tablet).waitUntilSynced();
    expect(getContacts(tablet).get(id)).toBeUndefined();
  });

  it('pages through more records than the first page holds', async () => {
    const phone = await startPhone();
    const changes = Array.from({ length: 120 }, () =>
      getContacts(phone).buildCreate(buildContactFields({ name: 'Lena' })),
    );
    await phone.session.sync.commit(changes);
    await phone.waitUntilReplayed();

    const tablet = await addDevice(phone);

    await getContacts(tablet).waitUntilSynced();
    expect(getContacts(tablet).getAll()).toHaveLength(120);
  });

  it('stores the inbox first on a new device, although a page of archived mail is newer', async () => {
    const phone = await startPhone();
    const { id, receivedAt } = await receiveMail(backend, phone, {
      from: 'amir@khan.example',
      subject: 'Old',
    });
    const reference = backend.firestore.doc(`mailMessages/${id}`);
    // With an early `syncedAt`, the new device's listener delivers none of them.
    await reference.update({ syncedAt: new Date(0) });
    const archived = { ...(await reference.get()).data(), folder: 'archive', receivedAt: receivedAt + 1 };
    const batch = backend.firestore.batch();
    for (let index = 0; index < 50; index++) batch.set(reference.parent.doc(`${id}-${index}`), archived);
    await batch.commit();

    const { messages } = (await addDevice(phone)).session.mail;

    await messages.waitUntilSynced();
    expect(messages.getAll()[0]?.id).toBe(id);
  });

  it('resyncs in full when tombstones may have been purged', async () => {
    const { phone, id } = await startOfflineDevices();
    await phone.session.storage.write('progress/contacts', {
      cursor: Date.now() - 91 * DAY_MS,
      backfillPosition: 'complete',
    });
    await phone.restart();
    await backend.firestore.doc(`contacts/${id}`).delete();

    phone.goOnline();

    await getContacts(phone).waitUntilSynced();
    expect(getContacts(phone).get(id)).toBeUndefined();
  });

  it('syncs damaged local records again', async () => {
    const { phone, id } = await startOfflineDevices();
    const segmentKey = [...phone.keyValueStore.entries.keys()].find((key) =>
      key.endsWith('records/contacts/0'),
    );
    phone.keyValueStore.entries.set(segmentKey ?? '', '1:AAAA');
    await phone.restart();

    phone.goOnline();

    await getContacts(phone).waitUntilSynced();
    expect(getContacts(phone).get(id)?.name).toBe('Lena');
  });
});

describe('a damaged queue segment', () => {
  async function restartWithDamagedQueue(): Promise<MemberDevice['client']> {
    const phone = await startPhone();
    phone.goOffline();
    await getContacts(phone).create(buildContactFields({ name: 'Lena' }));
    await phone.client.stop();
    const segmentKey = [...phone.keyValueStore.entries.keys()].find((key) => key.endsWith('/mutations/0'));
    phone.keyValueStore.entries.set(segmentKey ?? '', '1:AAAA');
    await phone.client.start();
    return phone.client;
  }

  it('is reported at start-up', async () => {
    const client = await restartWithDamagedQueue();

    expect(client.store.getState()).toEqual({ status: 'failed', errorCode: 'queue-damaged' });
  });

  it('does not prevent signing out', async () => {
    const client = await restartWithDamagedQueue();

    await client.signOut();

    expect(client.store.getState().status).toBe('signedOut');
  });
});

describe('a refused mutation', () => {
  async function queueRefusedContact(): Promise<{ phone: MemberDevice; id: string }> {
    const phone = await startPhone();
    const id = await getContacts(phone).create(buildContactFields({ name: 'Lena' }), {
      readerIds: ['someone-else'],
    });
    await waitUntil(() => getFailures(phone).length > 0);
    return { phone, id };
  }

  it('stays queued with its cause', async () => {
    const { phone } = await queueRefusedContact();

    expect(getFailures(phone)).toMatchObject([{ code: 'no-access' }]);
  });

  it('does not block an unrelated change', async () => {
    const { phone } = await queueRefusedContact();

    const id = await getContacts(phone).create(buildContactFields({ name: 'Amir' }));

    expect((await waitUntil(() => loadServerContact(id))).name).toBe('Amir');
  });

  it('is undone on the device when it is discarded', async () => {
    const { phone, id } = await queueRefusedContact();

    await waitUntil(() => phone.session.sync.queue.discard(getQueue(phone)[0]?.id ?? ''));

    expect(getContacts(phone).get(id)).toBeUndefined();
  });
});
