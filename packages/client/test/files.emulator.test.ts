import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@waxwing/core/limits';
import { listDeviceFiles, loadUsedBytes, readTextFile, uploadTextFile } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { ROOT_LISTINGS } from '../src/files/fileTree';

const backend = await startTestBackend();
const [phone] = (await createTestWorkspace(backend)).devices;
const tablet = await addDevice(phone);
afterAll(() => backend.stop());
afterEach(() => {
  backend.blobStore.mode = 'accept';
  backend.clock.offsetMs = 0;
});

function listNames({ session }: MemberDevice, listingKey: string): string[] {
  return session.files
    .getListings({ field: 'name', isDescending: false })
    .getGroup(listingKey)
    .map(({ name }) => name);
}

async function createFolder(parentId: string | null = null): Promise<string> {
  const folderId = await phone.session.files.createFolder(randomUUID(), parentId);
  await waitUntil(() => tablet.session.files.entries.get(folderId));
  return folderId;
}

async function loadField(fileId: string, field: string): Promise<unknown> {
  return (await backend.firestore.doc(`files/${fileId}`).get()).get(field) as unknown;
}

describe('upload', () => {
  it.each([
    ['an empty file', 'empty.txt', ''],
    ['a name with a slash, dots and an emoji', '../Q1/Q2 🎉.txt', 'totals'],
  ])('opens %s on another device', async (_description, name, text) => {
    const fileId = await uploadTextFile(phone, name, text);

    await expect.poll(() => tablet.session.files.entries.get(fileId)?.name).toBe(name);
    expect(await readTextFile(tablet, fileId)).toBe(text);
  });

  it('stores neither the name, the type nor the content in plaintext', async () => {
    const fileId = await uploadTextFile(phone, 'merger.txt', 'confidential offer');

    const document = (await backend.firestore.doc(`files/${fileId}`).get()).data();
    const chunk = backend.blobStore.blobs.get(String(document?.blobId))?.get(0) ?? [];

    expect(JSON.stringify(document)).not.toMatch(/merger|text\/plain/);
    expect(chunk).toHaveLength('confidential offer'.length + 28);
    expect(Buffer.from(chunk).includes('confidential')).toBe(false);
  });

  it('numbers a duplicate name', async () => {
    const folderId = await createFolder();

    await uploadTextFile(phone, 'Report.txt', 'first', folderId);
    await uploadTextFile(phone, 'report.txt', 'second', folderId);

    expect(listNames(phone, folderId).sort()).toEqual(['Report.txt', 'report (2).txt']);
  });

  it('does not block other queued changes', async () => {
    backend.blobStore.mode = 'fail';
    const fileId = await phone.session.files.uploadFile(await phone.createLocalFile('stalled.txt', 'text'));

    const folderId = await createFolder();

    expect(tablet.session.files.entries.get(folderId)).toBeDefined();
    expect(phone.session.files.records.getConfirmed(fileId)).toBeUndefined();
    await phone.session.files.cancelUpload(fileId);
  });

  it('removes a cancelled file, its queued edits and its reservation', async () => {
    const [device] = (await createTestWorkspace(backend)).devices;
    backend.blobStore.mode = 'fail';
    const fileId = await device.session.files.uploadFile(
      await device.createLocalFile('cancelled.txt', 'text'),
    );
    await device.session.files.move([fileId], await device.session.files.createFolder('Archive'));
    await waitUntil(() => loadUsedBytes(backend, device));

    await device.session.files.cancelUpload(fileId);

    await expect.poll(() => loadUsedBytes(backend, device)).toBe(0);
    await device.waitUntilReplayed();
    expect(device.session.files.entries.get(fileId)).toBeUndefined();
  });

  it('saves an attachment as a blob with a key of its own', async () => {
    const attachment = await phone.session.files.createAttachment(
      await uploadTextFile(phone, 'invoice.txt', '42'),
    );

    const fileId = await phone.session.files.saveAttachment(attachment, { parentId: await createFolder() });

    expect((await waitUntil(() => tablet.session.files.entries.get(fileId))).blob?.key).not.toBe(
      attachment.blob.key,
    );
    expect(await readTextFile(tablet, fileId)).toBe('42');
  });
});

describe('move', () => {
  it('refuses to move a folder into its own subfolder', async () => {
    const outerId = await createFolder();
    const innerId = await createFolder(outerId);

    await expect(phone.session.files.move([outerId], innerId)).rejects.toMatchObject({
      code: 'folder-cycle',
    });
  });

  it('keeps one of two moves from two devices that form a cycle', async () => {
    const [firstId, secondId] = [await createFolder(), await createFolder()];
    for (const device of [phone, tablet]) device.goOffline();
    await phone.session.files.move([firstId], secondId);
    await tablet.session.files.move([secondId], firstId);

    for (const device of [phone, tablet]) device.goOnline();
    await Promise.all([phone.waitUntilReplayed(), tablet.waitUntilReplayed()]);

    const parentIds = [await loadField(firstId, 'parentId'), await loadField(secondId, 'parentId')];
    expect([
      [secondId, null],
      [null, firstId],
    ]).toContainEqual(parentIds);
  });

  it('keeps a rename from another device', async () => {
    const [folderId, destinationId] = [await createFolder(), await createFolder()];
    tablet.goOffline();
    await tablet.session.files.move([folderId], destinationId);
    await phone.session.files.rename(folderId, 'Renamed');
    await phone.waitUntilReplayed();

    tablet.goOnline();

    await expect.poll(() => listNames(phone, destinationId)).toEqual(['Renamed']);
  });
});

describe('trash', () => {
  it('restores an item to the top level while its folder is in the trash', async () => {
    const folderId = await createFolder();
    const fileId = await uploadTextFile(phone, 'rescued.txt', 'text', folderId);
    await phone.session.files.trash([fileId, folderId]);

    await phone.session.files.restore([fileId]);

    await expect.poll(() => listNames(tablet, ROOT_LISTINGS.own)).toContain('rescued.txt');
  });

  it('deletes a folder permanently with its files, their blobs and their quota', async () => {
    const usedBytes = await loadUsedBytes(backend, phone);
    const folderId = await createFolder();
    const fileId = await uploadTextFile(phone, 'nested.txt', 'text', await createFolder(folderId));
    const blobId = String(await loadField(fileId, 'blobId'));
    await phone.session.files.trash([folderId]);

    await phone.session.files.deletePermanently([folderId]);
    await phone.waitUntilReplayed();

    expect(backend.blobStore.blobs.has(blobId)).toBe(false);
    expect(await loadUsedBytes(backend, phone)).toBe(usedBytes);
    await expect.poll(() => tablet.session.files.entries.get(fileId)).toBeUndefined();
  });

  it('keeps an item that another device restored before the deletion arrived', async () => {
    const folderId = await createFolder();
    await phone.session.files.trash([folderId]);
    await waitUntil(() => tablet.session.files.entries.get(folderId)?.isInTrash);
    tablet.goOffline();
    await tablet.session.files.deletePermanently([folderId]);
    await phone.session.files.restore([folderId]);
    await phone.waitUntilReplayed();

    tablet.goOnline();
    await tablet.waitUntilReplayed();

    expect(tablet.session.files.entries.get(folderId)?.listingKey).toBe(ROOT_LISTINGS.own);
  });

  it('purges a file and its blob after 30 days, not before', async () => {
    const fileId = await uploadTextFile(phone, 'old.txt', 'text');
    const blobId = String(await loadField(fileId, 'blobId'));
    await phone.session.files.trash([fileId]);
    await phone.waitUntilReplayed();

    await backend.advanceTime(29 * DAY_MS);
    await backend.purgeExpiredData();
    expect(backend.blobStore.blobs.has(blobId)).toBe(true);

    await backend.advanceTime(2 * DAY_MS);
    await backend.purgeExpiredData();
    expect(backend.blobStore.blobs.has(blobId)).toBe(false);
    await expect.poll(() => phone.session.files.entries.get(fileId)).toBeUndefined();
  });
});

describe('available offline', () => {
  async function pinOnTablet(text: string): Promise<string> {
    const fileId = await uploadTextFile(phone, 'ticket.txt', text);
    await waitUntil(() => tablet.session.files.entries.get(fileId));
    await tablet.session.files.offline.pin(fileId);
    await waitUntil(() => tablet.session.files.offline.pins.get(fileId)?.downloadedBlobId);
    return fileId;
  }

  it('opens a pinned file after a restart without a network', async () => {
    const fileId = await pinOnTablet('gate 12');

    tablet.goOffline();
    await tablet.restart();

    expect(await readTextFile(tablet, fileId)).toBe('gate 12');
    tablet.goOnline();
  });

  it('deletes the copy of a file that is unpinned', async () => {
    const fileId = await pinOnTablet('gate 14');

    await tablet.session.files.offline.unpin(fileId);

    expect(listDeviceFiles(tablet, 'documents').join()).not.toContain(await loadField(fileId, 'blobId'));
  });
});
