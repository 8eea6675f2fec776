import { randomUUID } from 'node:crypto';

import type { BlobReference } from '@waxwing/core/crypto/blob';
import { limits } from '@waxwing/core/limits';
import { getMemberIds } from '@waxwing/dev/testing/chatBuilders';
import {
  addUsedBytes,
  listDeviceFiles,
  loadUsedBytes,
  readTextFile,
  uploadTextFile,
} from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { readBlob } from '@waxwing/functions/blobs/serverBlobs';
import { transferUnreadableFilesJob } from '@waxwing/functions/files/removeMember';
import { buildUpdate } from '@waxwing/functions/sync/documents';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createHttpBlobStore } from '../src/blobs/httpBlobStore';
import { ROOT_LISTINGS } from '../src/files/fileTree';

interface StoredFile {
  ownerId: string;
  authorId: string;
  readerIds: string[];
  wrappedKeys: object;
  blobId: string;
  trashedAt: number | null;
  needsReencryption: boolean;
}

const backend = await startTestBackend();
const members = ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'] as const;
const [maya, dana, priya] = (await createTestWorkspace(backend, { members })).devices;
afterAll(() => backend.stop());
afterEach(() => void (backend.blobStore.mode = 'accept'));

/** The emulator evaluates every running device's listeners on each write. */
async function stopAddedDevices(): Promise<void> {
  const sharedDevices = new Set<object>([maya, dana, priya]);
  for (const device of backend.devices) if (!sharedDevices.has(device)) await device.stop();
}

async function loadStoredFile(fileId: string): Promise<StoredFile> {
  return (await backend.firestore.doc(`files/${fileId}`).get()).data() as StoredFile;
}

/** What a key reset looks like to the server and to other members. */
async function replaceKeyId({ account }: MemberDevice): Promise<void> {
  await backend.firestore
    .doc(`members/${account.memberId}`)
    .update(buildUpdate({ keyId: randomUUID() }, Date.now()));
}

/** Resolves with the blob reference that the reader learns. */
function waitForAccess(reader: MemberDevice, fileId: string): Promise<BlobReference> {
  return waitUntil(() => reader.session.files.entries.get(fileId)?.blob);
}

function waitForNewBlob(fileId: string, { blobId }: BlobReference): Promise<boolean> {
  return waitUntil(
    async () => (await loadStoredFile(fileId)).blobId !== blobId && !backend.blobStore.blobs.has(blobId),
  );
}

async function shareFile(
  owner: MemberDevice,
  ...readers: MemberDevice[]
): Promise<{ fileId: string; blob: BlobReference }> {
  const fileId = await uploadTextFile(owner, `${randomUUID()}.txt`, 'budget');
  await owner.session.files.share(fileId, getMemberIds(...readers));
  await Promise.all(readers.map((reader) => waitForAccess(reader, fileId)));
  return { fileId, blob: await waitForAccess(owner, fileId) };
}

/** Shares a folder that holds a subfolder with one file. */
async function shareFolder(
  owner: MemberDevice,
  ...readers: MemberDevice[]
): Promise<{ folderId: string; fileId: string; blob: BlobReference }> {
  const folderId = await owner.session.files.createFolder(randomUUID());
  const fileId = await uploadTextFile(
    owner,
    'nested.txt',
    'budget',
    await owner.session.files.createFolder('Q1', folderId),
  );
  await owner.session.files.share(folderId, getMemberIds(...readers));
  for (const { session } of readers)
    await waitUntil(() => session.files.getDescendantIds(folderId).length === 2);
  return { folderId, fileId, blob: await waitForAccess(owner, fileId) };
}

describe('sharing', () => {
  it('lists a shared file under "Shared with me"', async () => {
    const { fileId } = await shareFile(maya, dana);

    expect(dana.session.files.entries.get(fileId)?.listingKey).toBe(ROOT_LISTINGS.shared);
  });

  it('lets the reader open a shared file', async () => {
    const { fileId } = await shareFile(maya, dana);

    expect(await readTextFile(dana, fileId)).toBe('budget');
  });

  it('shares a file that is added to a shared folder later', async () => {
    const { folderId } = await shareFolder(maya, dana);

    const fileId = await uploadTextFile(maya, 'later.txt', 'minutes', folderId);
    await waitForAccess(dana, fileId);

    expect(await readTextFile(dana, fileId)).toBe('minutes');
  });

  it('does not encrypt to a reader whom only the server lists', async () => {
    const { fileId } = await shareFile(maya, dana);
    const forgedLists = { sharedWith: getMemberIds(dana, priya), readerIds: getMemberIds(maya, dana, priya) };
    await backend.firestore.doc(`files/${fileId}`).update(buildUpdate(forgedLists, Date.now()));

    await maya.session.files.rename(fileId, 'renamed.txt');
    await maya.waitUntilReplayed();

    expect(Object.keys((await loadStoredFile(fileId)).wrappedKeys).sort()).toEqual(
      getMemberIds(maya, dana).sort(),
    );
  });

  it('does not share a file that only the server placed in a shared folder', async () => {
    const { folderId } = await shareFolder(maya, dana);
    const fileId = await uploadTextFile(maya, 'private.txt', 'salaries');
    await backend.firestore.doc(`files/${fileId}`).update(buildUpdate({ parentId: folderId }, Date.now()));

    await maya.session.files.share(fileId, getMemberIds(priya));
    await maya.waitUntilReplayed();

    expect((await loadStoredFile(fileId)).readerIds).toEqual(getMemberIds(maya, priya));
  });

  it.each(['unshareFile', 'deleteFile'] as const)('refuses %s from a reader', async (operation) => {
    const { fileId } = await shareFile(maya, dana);

    const request = dana.session.api.callOperation(operation, { fileId, memberId: dana.account.memberId });

    await expect(request).rejects.toMatchObject({ code: 'no-access' });
  });

  it('refuses a rewrite from a reader', async () => {
    const { fileId, blob } = await shareFile(maya, dana);
    const rewrite = {
      fileId,
      baseRevision: 2,
      parentId: null,
      sharedWith: [],
      blobId: blob.blobId,
      cipherBody: '',
      wrappedKeys: {},
    };

    await expect(dana.session.api.callOperation('rewriteFile', rewrite)).rejects.toMatchObject({
      code: 'no-access',
    });
  });
});

describe('unsharing', () => {
  it("ends access to a folder's contents before they are re-encrypted", async () => {
    const { folderId, blob } = await shareFolder(maya, dana);
    backend.blobStore.mode = 'fail';

    await maya.session.files.unshare(folderId, dana.account.memberId);
    await maya.waitUntilReplayed();

    await expect(createHttpBlobStore(dana.session.api).get(blob.blobId, 0)).rejects.toMatchObject({
      code: 'no-access',
    });
  });

  describe('a file that its reader keeps offline', () => {
    let fileId: string;
    let blob: BlobReference;

    beforeAll(async () => {
      ({ fileId, blob } = await shareFile(maya, dana));
      await dana.session.files.offline.pin(fileId);
      await waitUntil(() => dana.session.files.offline.pins.get(fileId)?.downloadedBlobId);
      await maya.session.files.unshare(fileId, dana.account.memberId);
      await maya.waitUntilReplayed();
    });

    it('no longer opens', async () => {
      await expect(dana.session.files.openFile(fileId)).rejects.toMatchObject({ code: 'no-access' });
    });

    it('is deleted from their device', async () => {
      await expect.poll(() => listDeviceFiles(dana, 'documents').join()).not.toContain(blob.blobId);
    });
  });

  describe('a file with a rename that was queued offline', () => {
    let owner: MemberDevice;
    let fileId: string;
    let blob: BlobReference;

    beforeAll(async () => {
      const { devices } = await createTestWorkspace(backend, { members: ['Owen Lee', 'Rita Moss'] });
      const reader = devices[1];
      owner = devices[0];
      ({ fileId, blob } = await shareFile(owner, reader));
      const tablet = await addDevice(owner);
      await waitForAccess(tablet, fileId);
      tablet.goOffline();
      await tablet.session.files.rename(fileId, 'renamed.txt');
      await owner.session.files.unshare(fileId, reader.account.memberId);
      await waitForNewBlob(fileId, blob);
      tablet.goOnline();
      await tablet.waitUntilReplayed();
    });
    afterAll(stopAddedDevices);

    it('has no key for the former reader', async () => {
      expect(Object.keys((await loadStoredFile(fileId)).wrappedKeys)).toEqual(getMemberIds(owner));
    });

    it('has a blob that the old key does not open', async () => {
      const { blobId } = await loadStoredFile(fileId);

      await expect(readBlob(backend.services, { ...blob, blobId })).rejects.toMatchObject({
        code: 'decryption-failed',
      });
    });

    it('keeps the rename', async () => {
      await expect.poll(() => owner.session.files.entries.get(fileId)?.name).toBe('renamed.txt');
    });

    it('still opens for its owner', async () => {
      await owner.session.files.records.fetch(fileId);

      expect(await readTextFile(owner, fileId)).toBe('budget');
    });
  });

  it("keeps a remaining reader's offline copy current", async () => {
    const { fileId, blob } = await shareFile(maya, dana, priya);
    await priya.session.files.offline.pin(fileId);

    await maya.session.files.unshare(fileId, dana.account.memberId);
    await waitForNewBlob(fileId, blob);

    const { blobId } = await loadStoredFile(fileId);
    await expect.poll(() => priya.session.files.offline.pins.get(fileId)?.downloadedBlobId).toBe(blobId);
    expect(await readTextFile(priya, fileId)).toBe('budget');
  });

  it('resumes re-encryption after a restart', async () => {
    const { fileId, blob } = await shareFile(maya, dana);
    backend.blobStore.mode = 'fail';
    await maya.session.files.unshare(fileId, dana.account.memberId);
    await maya.waitUntilReplayed();
    await waitUntil(() => maya.session.blobs.uploads.getAll().length > 0);

    await maya.restart();
    backend.blobStore.mode = 'accept';
    await waitForNewBlob(fileId, blob);

    expect((await loadStoredFile(fileId)).needsReencryption).toBe(false);
  });

  it('re-encrypts in a workspace whose storage is full', async () => {
    onTestFinished(stopAddedDevices);
    const [owner, reader] = (await createTestWorkspace(backend, { members: ['Owen Lee', 'Rita Moss'] }))
      .devices;
    const { fileId, blob } = await shareFile(owner, reader);
    await addUsedBytes(backend, owner, limits.defaultQuotaBytes - blob.sizeBytes);

    await owner.session.files.unshare(fileId, reader.account.memberId);
    await waitForNewBlob(fileId, blob);

    expect(await loadUsedBytes(backend, owner)).toBe(limits.defaultQuotaBytes);
  });

  it('ends access to a file that is moved out of a shared folder', async () => {
    const { fileId, blob } = await shareFolder(maya, dana);

    await maya.session.files.move([fileId], null);
    await waitForNewBlob(fileId, blob);

    await expect.poll(() => dana.session.files.entries.get(fileId)).toBeUndefined();
  });

  it("ends access while a rename waits for the reader's changed key", async () => {
    onTestFinished(stopAddedDevices);
    const reader = await addMember(maya, 'Yuki Sato');
    const { fileId } = await shareFile(maya, reader);
    await replaceKeyId(reader);
    await waitUntil(() => maya.session.keyring.pins.getKeyStatus(reader.account.memberId) === 'changed');
    await maya.session.files.rename(fileId, 'blocked.txt');

    await maya.session.files.unshare(fileId, reader.account.memberId);
    await maya.waitUntilReplayed();

    expect((await loadStoredFile(fileId)).readerIds).toEqual(getMemberIds(maya));
  });

  it('keeps access that a share of the file itself gives', async () => {
    const { folderId, fileId } = await shareFolder(maya, dana);
    await maya.session.files.share(fileId, getMemberIds(dana));

    await maya.session.files.unshare(folderId, dana.account.memberId);

    await expect.poll(() => dana.session.files.entries.get(fileId)?.listingKey).toBe(ROOT_LISTINGS.shared);
    expect(await readTextFile(dana, fileId)).toBe('budget');
  });
});

describe('removing a member', () => {
  let receivedFile: Awaited<ReturnType<typeof shareFile>>;
  let sharedFolder: Awaited<ReturnType<typeof shareFolder>>;
  let privateFileId: string;

  beforeAll(async () => {
    const tomas = await addMember(maya, 'Tomas Becker');
    receivedFile = await shareFile(maya, tomas);
    sharedFolder = await shareFolder(tomas, dana, priya);
    privateFileId = await uploadTextFile(tomas, 'own.txt', 'text');
    await maya.session.admin.removeMember(tomas.account.memberId);
    await backend.jobs.runDueJobs();
  });

  it('re-encrypts what was shared with them', async () => {
    await waitForNewBlob(receivedFile.fileId, receivedFile.blob);

    expect((await loadStoredFile(receivedFile.fileId)).readerIds).toEqual(getMemberIds(maya));
  });

  it('transfers what they shared to a reader, who re-encrypts it for the others', async () => {
    await waitForNewBlob(sharedFolder.fileId, sharedFolder.blob);

    const { memberId } = dana.account;
    expect(await loadStoredFile(sharedFolder.fileId)).toMatchObject({
      ownerId: memberId,
      authorId: memberId,
      readerIds: getMemberIds(dana, priya),
    });
    expect(await readTextFile(priya, sharedFolder.fileId)).toBe('budget');
  });

  it('moves what only they could read to the trash', async () => {
    await expect
      .poll(async () => (await loadStoredFile(privateFileId)).trashedAt)
      .toEqual(expect.any(Number));
  });
});

it('transfers a shared file to its reader after the owner resets their keys', async () => {
  onTestFinished(stopAddedDevices);
  const owner = await addMember(maya, 'Noor Haddad');
  const { fileId } = await shareFile(owner, dana);
  await replaceKeyId(owner);

  await transferUnreadableFilesJob.run(backend.services, { memberId: owner.account.memberId });

  expect(await loadStoredFile(fileId)).toMatchObject({
    ownerId: dana.account.memberId,
    readerIds: getMemberIds(dana),
  });
});

describe('a share whose response was lost', () => {
  it('does not override a later unshare from another device', async () => {
    const tablet = await addDevice(maya);
    const fileId = await uploadTextFile(maya, `${randomUUID()}.txt`, 'budget');
    maya.fetch = async (input, init) => {
      const response = await fetch(input, init);
      if (typeof init?.body !== 'string' || !init.body.includes('"name":"rewriteFile"')) return response;
      maya.fetch = fetch;
      maya.goOffline();
      throw new TypeError('Network request failed');
    };
    await maya.session.files.share(fileId, getMemberIds(dana));
    await waitUntil(() => tablet.session.files.entries.get(fileId)?.sharedWith.length === 1);
    await tablet.session.files.unshare(fileId, dana.account.memberId);
    await tablet.waitUntilReplayed();

    maya.goOnline();
    await maya.waitUntilReplayed();

    expect((await loadStoredFile(fileId)).readerIds).toEqual(getMemberIds(maya));
  });
});
