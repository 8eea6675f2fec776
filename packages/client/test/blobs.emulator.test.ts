import { randomBytes, randomUUID } from 'node:crypto';

import { CHUNK_OVERHEAD_BYTES, type BlobReference } from '@waxwing/core/crypto/blob';
import { DAY_MS, GB, limits, MB } from '@waxwing/core/limits';
import { describeBlobStoreContract } from '@waxwing/dev/testing/blobStoreContract';
import { addUsedBytes, listDeviceFiles, loadUsedBytes } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { addBlobHolders, releaseBlobHolder } from '@waxwing/functions/blobs/holders';
import { readBlob, storeBlob } from '@waxwing/functions/blobs/serverBlobs';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createHttpBlobStore } from '../src/blobs/httpBlobStore';

const TWO_CHUNKS_AND_A_BYTE = 2 * limits.chunkBytes + 1;

const backend = await startTestBackend();
const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
  .devices;
afterAll(() => backend.stop());
afterEach(() => {
  Object.assign(backend.blobStore, { mode: 'accept', beforeRequest: () => undefined });
  backend.clock.offsetMs = 0;
});

function waitForUploadStatus(
  device: MemberDevice,
  { blobId }: BlobReference,
  status: string,
): Promise<unknown> {
  return waitUntil(() => device.session.blobs.uploads.get(blobId)?.status === status);
}

function reserveBlob(device: MemberDevice, blobId: string, sizeBytes: number): Promise<unknown> {
  return device.session.api.callOperation('reserveBlob', { blobId, sizeBytes, replacedBlobId: null });
}

async function createHolder(readers: MemberDevice[]): Promise<string> {
  const holder = `holders/${randomUUID()}`;
  const readerIds = readers.map(({ account }) => account.memberId);
  await backend.firestore.doc(holder).set({ ownerId: maya.account.memberId, readerIds, deletedAt: null });
  return holder;
}

async function storeHeldBlob(
  content: Uint8Array,
  readers = [maya, dana],
): Promise<{ blob: BlobReference; holder: string }> {
  const blob = await storeBlob(backend.services, maya.account, content, { isInbound: false });
  const holder = await createHolder(readers);
  await addBlobHolders(backend.services, [blob.blobId], [holder]);
  return { blob, holder };
}

async function createNearlyFullWorkspace(freeBytes: number): Promise<MemberDevice> {
  const [device] = (await createTestWorkspace(backend)).devices;
  await addUsedBytes(backend, device, limits.defaultQuotaBytes - freeBytes);
  return device;
}

/** Fails the store's request for one chunk until `afterEach`, and records the index of each chunk that it accepts. */
function interruptAtChunk(failingIndex: number): {
  acceptedIndexes: number[];
  hasFailed: boolean;
  resume(): void;
} {
  let isInterrupted = true;
  const interruption = {
    acceptedIndexes: [] as number[],
    hasFailed: false,
    resume: () => void (isInterrupted = false),
  };
  backend.blobStore.beforeRequest = ({ method, chunkIndex = -1 }) => {
    if (method !== 'putChunk') return;
    if (isInterrupted && chunkIndex === failingIndex) {
      interruption.hasFailed = true;
      throw new Error(`Simulated failure of chunkIndex ${chunkIndex}`);
    }
    interruption.acceptedIndexes.push(chunkIndex);
  };
  return interruption;
}

describeBlobStoreContract('HTTP client', {
  getStore: () => createHttpBlobStore(maya.session.api),
  reserveBlob: (blobId, sizeBytes) => reserveBlob(maya, blobId, sizeBytes),
});

describe('upload queue', () => {
  it('resumes at the next chunk after a restart', async () => {
    const content = randomBytes(TWO_CHUNKS_AND_A_BYTE);
    const interruption = interruptAtChunk(1);
    const blob = await maya.session.blobs.uploadBytes(content);
    await waitUntil(() => interruption.hasFailed);

    await maya.restart();
    interruption.resume();
    await waitForUploadStatus(maya, blob, 'uploaded');

    expect(interruption.acceptedIndexes).toEqual([0, 1, 2]);
    expect(content.equals(await readBlob(backend.services, blob))).toBe(true);
  });

  it('resumes at the next chunk after a lost network', async () => {
    const interruption = interruptAtChunk(2);
    const blob = await maya.session.blobs.uploadBytes(randomBytes(TWO_CHUNKS_AND_A_BYTE));
    await waitUntil(() => interruption.hasFailed);

    maya.goOffline();
    interruption.resume();
    maya.goOnline();
    await waitForUploadStatus(maya, blob, 'uploaded');

    expect(interruption.acceptedIndexes).toEqual([0, 1, 2]);
  });

  it('uploads a large file that was picked offline, after the cache was cleared', async () => {
    const content = randomBytes(limits.attachmentBytesPerMessage + 1);
    maya.goOffline();
    const { blob } = await maya.session.blobs.uploadFile(await maya.createLocalFile('video.mp4', content));
    await waitForUploadStatus(maya, blob, 'waiting');

    await maya.fileSystem.remove(maya.fileSystem.getUri('cache'));
    await maya.restart();
    maya.goOnline();
    await waitForUploadStatus(maya, blob, 'uploaded');

    expect(content.equals(await readBlob(backend.services, blob))).toBe(true);
  });

  it("deletes the picker's plaintext copy once it is encrypted", async () => {
    const file = await maya.createLocalFile('plan.txt', 'secret plan');

    await maya.session.blobs.uploadFile(file);

    expect(await maya.fileSystem.getSize(file.uri)).toBeNull();
  });

  describe('a cancelled upload', () => {
    let device: MemberDevice;
    let blobId: string;

    beforeAll(async () => {
      [device] = (await createTestWorkspace(backend)).devices;
      const interruption = interruptAtChunk(1);
      ({ blobId } = await device.session.blobs.uploadBytes(randomBytes(limits.chunkBytes + 1)));
      await waitUntil(() => interruption.hasFailed && device.session.blobs.usage.getAll().length > 0);
      await device.session.blobs.cancelUpload(blobId);
    });

    it('leaves no chunk on the server', async () => {
      await expect.poll(() => backend.blobStore.blobs.has(blobId)).toBe(false);
    });

    it('releases its quota', async () => {
      await expect.poll(() => loadUsedBytes(backend, device)).toBe(0);
    });

    it('leaves no chunk on the device', () => {
      expect(listDeviceFiles(device, 'documents')).toEqual([]);
    });
  });

  it('fails with storage-full when the store refuses', async () => {
    backend.blobStore.mode = 'refuse';

    const blob = await maya.session.blobs.uploadBytes(randomBytes(10));
    await waitForUploadStatus(maya, blob, 'failed');

    await expect(maya.session.blobs.holdBlobs('notes/refused', [blob])).rejects.toMatchObject({
      code: 'storage-full',
    });
  });

  it('uploads again a blob that was purged before a document held it', async () => {
    const blob = await maya.session.blobs.uploadBytes(randomBytes(10));
    await waitForUploadStatus(maya, blob, 'uploaded');
    await createHttpBlobStore(maya.session.api).delete(blob.blobId);
    const holder = await createHolder([maya, dana]);

    await expect(maya.session.blobs.holdBlobs(holder, [blob])).rejects.toMatchObject({
      code: 'upload-pending',
    });
    await waitForUploadStatus(maya, blob, 'uploaded');
    await maya.session.blobs.holdBlobs(holder, [blob]);

    expect(await dana.session.blobs.downloadBytes(blob)).toHaveLength(10);
  });
});

describe('quota', () => {
  it('admits only as many parallel reservations as fit', async () => {
    const device = await createNearlyFullWorkspace(250 * MB);

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => reserveBlob(device, randomUUID(), 100 * MB)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'storage-full' } },
    ]);
    expect(await loadUsedBytes(backend, device)).toBe(15 * GB - 50 * MB);
  });

  it.each([
    ['larger than the declared size', 0, 11],
    ['past the declared size', 1, 10],
  ])('refuses a chunk %s', async (_description, chunkIndex, byteCount) => {
    const blobId = randomUUID();
    await reserveBlob(maya, blobId, 10);

    const request = createHttpBlobStore(maya.session.api).putChunk(
      blobId,
      chunkIndex,
      randomBytes(byteCount + CHUNK_OVERHEAD_BYTES),
    );

    await expect(request).rejects.toMatchObject({ code: 'invalid-input' });
    expect(backend.blobStore.blobs.has(blobId)).toBe(false);
  });

  it('refuses a reservation over 2 GB', async () => {
    await expect(reserveBlob(maya, randomUUID(), 2 * GB + 1)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  describe('10 bytes short of 110%', () => {
    let device: MemberDevice;
    const storeBytes = (byteCount: number, isInbound: boolean): Promise<unknown> =>
      storeBlob(backend.services, device.account, randomBytes(byteCount), { isInbound });

    beforeAll(async () => {
      device = await createNearlyFullWorkspace(-1.5 * GB + 10);
    });

    it('refuses a blob that is not inbound mail', async () => {
      await expect(storeBytes(1, false)).rejects.toMatchObject({ code: 'storage-full' });
    });

    it('refuses inbound mail past 110%', async () => {
      await expect(storeBytes(11, true)).rejects.toMatchObject({ code: 'storage-full' });
    });

    it('accepts inbound mail up to 110%', async () => {
      await expect(storeBytes(10, true)).resolves.toMatchObject({ sizeBytes: 10 });
    });
  });
});

describe('access', () => {
  it("ends with a member's access to the holder", async () => {
    const { blob, holder } = await storeHeldBlob(randomBytes(10));
    const store = createHttpBlobStore(dana.session.api);
    await store.get(blob.blobId, 0);

    await backend.firestore.doc(holder).update({ readerIds: [maya.account.memberId] });

    await expect(store.get(blob.blobId, 0)).rejects.toMatchObject({ code: 'no-access' });
  });

  it('refuses a request without an ID token', async () => {
    const { blob } = await storeHeldBlob(randomBytes(10));

    const response = await fetch(`${backend.functionsUrl}/handleBlobRequest/${blob.blobId}/0`);

    expect(response.status).toBe(401);
  });

  it("refuses a chunk for another member's upload", async () => {
    const blobId = randomUUID();
    await reserveBlob(maya, blobId, 0);

    const request = createHttpBlobStore(dana.session.api).putChunk(
      blobId,
      0,
      randomBytes(CHUNK_OVERHEAD_BYTES),
    );

    await expect(request).rejects.toMatchObject({ code: 'no-access' });
  });

  it('does not let a reader hold a blob with a document of their own', async () => {
    const { blob } = await storeHeldBlob(randomBytes(10));

    await expect(dana.session.blobs.holdBlobs('notes/danas-note', [blob])).rejects.toMatchObject({
      code: 'no-access',
    });
  });

  it("does not let a reader release the owner's holder", async () => {
    const { holder } = await storeHeldBlob(randomBytes(10));

    await expect(dana.session.api.callOperation('releaseBlobs', { holder })).rejects.toMatchObject({
      code: 'no-access',
    });
  });
});

describe('download', () => {
  type Chunks = [Uint8Array, Uint8Array, Uint8Array];

  it.each<[string, (chunks: Chunks) => Uint8Array[]]>([
    ['reordered', ([first, second, third]) => [second, first, third]],
    ['repeated', ([first, , third]) => [first, first, third]],
    ['truncated', ([first, second, third]) => [first, second.subarray(0, -1), third]],
    ['altered', ([first, second, third]) => [first, second, third.map((byte) => byte ^ 1)]],
  ])('fails and leaves no file when a chunk is %s', async (_description, damageChunks) => {
    const { blob } = await storeHeldBlob(randomBytes(TWO_CHUNKS_AND_A_BYTE));
    const chunks = [...(backend.blobStore.blobs.get(blob.blobId)?.values() ?? [])] as Chunks;
    backend.blobStore.blobs.set(blob.blobId, new Map(damageChunks(chunks).entries()));

    const download = dana.session.blobs.downloadFile({ name: 'a.bin', mime: '', blob });

    await expect(download).rejects.toMatchObject({ code: 'decryption-failed' });
    expect(listDeviceFiles(dana, 'temporary')).toEqual([]);
  });

  it('names the cause when the store has lost a chunk', async () => {
    const { blob } = await storeHeldBlob(randomBytes(10));
    backend.blobStore.blobs.delete(blob.blobId);

    await expect(dana.session.blobs.downloadBytes(blob)).rejects.toMatchObject({ code: 'chunk-missing' });
  });

  it('leaves no file when it is cancelled', async () => {
    const { blob } = await storeHeldBlob(randomBytes(limits.chunkBytes + 1));
    const controller = new AbortController();

    const download = dana.session.blobs.downloadFile(
      { name: 'a.bin', mime: '', blob },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(listDeviceFiles(dana, 'temporary')).toEqual([]);
  });

  it('keeps a name with path separators inside the temporary directory', async () => {
    const { blob } = await storeHeldBlob(randomBytes(10));

    const file = await dana.session.blobs.downloadFile({ name: '../../a/b.txt', mime: '', blob });

    expect(listDeviceFiles(dana, 'temporary')).toEqual([expect.stringMatching(/\/__\.\._a_b\.txt$/)]);
    await file.remove();
  });
});

describe('reference counting', () => {
  it('deletes a blob with its last holder', async () => {
    const { blob, holder } = await storeHeldBlob(randomBytes(10));
    const secondHolder = await createHolder([dana]);
    await addBlobHolders(backend.services, [blob.blobId], [secondHolder]);

    await releaseBlobHolder(backend.services, holder);
    await releaseBlobHolder(backend.services, holder);
    expect(backend.blobStore.blobs.has(blob.blobId)).toBe(true);
    await releaseBlobHolder(backend.services, secondHolder);
    expect(backend.blobStore.blobs.has(blob.blobId)).toBe(false);
  });

  it('purges an abandoned upload after two days', async () => {
    const [device] = (await createTestWorkspace(backend)).devices;
    await reserveBlob(device, randomUUID(), GB);

    await backend.advanceTime(2 * DAY_MS);
    await backend.purgeExpiredData();

    expect(await loadUsedBytes(backend, device)).toBe(0);
  });

  it('purges only a blob whose holder was deleted without a release', async () => {
    const kept = await storeHeldBlob(randomBytes(10));
    const orphaned = await storeHeldBlob(randomBytes(10));
    await backend.firestore.doc(orphaned.holder).update({ deletedAt: Date.now() });

    await backend.advanceTime(30 * DAY_MS);
    await backend.purgeExpiredData();

    expect([kept, orphaned].map(({ blob }) => backend.blobStore.blobs.has(blob.blobId))).toEqual([
      true,
      false,
    ]);
  });

  it('purges the chunks of a blob that was released while the store was failing', async () => {
    const { blob, holder } = await storeHeldBlob(randomBytes(10));
    backend.blobStore.mode = 'fail';
    await releaseBlobHolder(backend.services, holder);
    backend.blobStore.mode = 'accept';

    await backend.purgeExpiredData();

    expect(backend.blobStore.blobs.has(blob.blobId)).toBe(false);
  });
});
