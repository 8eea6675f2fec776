import { storageUsageSchema, type Attachment, type StorageUsage } from '@waxwing/core/blobs/schema';
import type { BlobReference } from '@waxwing/core/crypto/blob';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { z } from 'zod';
import { PICKED_DIRECTORY_NAME, type LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import type { RecordSource } from '../sync/recordMap';
import { createBlobCache } from './blobCache';
import { createDownloads, type Downloads } from './downloads';
import { createLocalChunks } from './localChunks';
import { createUploadQueue, type Upload } from './uploadQueue';
import { removePickerCopy } from './uploadSteps';

export interface BlobsFeature extends Omit<Downloads, 'readChunk'> {
  /** One record, whose id is the workspace id. It is missing until the first upload. */
  usage: Collection<StorageUsage>;
  /** By blob id. */
  uploads: RecordSource<Upload>;
  /**
   * Queues a durable upload, also offline. A picker's copy in the cache directory is deleted once it is
   * encrypted or refused. Throws `file-too-large`, `file-unreadable` or `storage-full`.
   */
  uploadFile(file: LocalFile): Promise<Attachment>;
  /** Deletes the pickers' plaintext copies, except those that an upload still has to encrypt. */
  discardPickedFiles(files: readonly LocalFile[]): Promise<void>;
  uploadBytes(bytes: Uint8Array): Promise<BlobReference>;
  /**
   * Queues a copy under a new id and key. The source must stay readable until the copy has uploaded. Throws
   * `storage-full`, except for a replacement, for which the server allows the source's size over the quota.
   */
  reencrypt(blob: BlobReference, options?: { isReplacement: boolean }): Promise<BlobReference>;
  /** Resolves when the upload has ended in any way. One that failed earlier starts again first. */
  waitForUpload(blobId: string): Promise<void>;
  retryUpload(blobId: string): void;
  /** Releases the quota. It does nothing once a document holds the blob. */
  cancelUpload(blobId: string): Promise<void>;
  /**
   * Lets the document `holder` (`collection/id`) keep the blobs stored, and its readers read them. A mutation's
   * replay calls it before writing that document. Throws `upload-pending` while one of the blobs uploads, or the
   * code with which one failed. The replayer tries again when an upload ends.
   */
  holdBlobs(holder: string, blobs: readonly BlobReference[]): Promise<void>;
  /** Queues the release of `blobIds`, or of all that `holder` holds, after the queued changes to that document. */
  releaseBlobs(holder: string, blobIds?: string[]): Promise<void>;
  /** Removes the device's copy, pinned or not, unless it has yet to upload. */
  evict(blobId: string): Promise<void>;
}

const releaseSchema = z.object({ holder: z.string(), blobIds: z.array(z.string()).optional() });

export function createBlobsFeature(context: SessionContext): BlobsFeature {
  const { services, identity, api, sync, workspaces } = context;
  const chunks = createLocalChunks(services.fileSystem, identity.memberId);
  const cache = createBlobCache(context, chunks, isUploading);
  const downloads = createDownloads(context, chunks, cache);
  const queue = createUploadQueue(context, chunks, downloads);
  const { uploads } = queue;
  const usage = sync.addCollection({
    name: 'storageUsage',
    audience: 'workspace',
    decode: (document) => storageUsageSchema.parse(document),
  });
  const enqueueRelease = sync.defineAction('releaseBlobs', releaseSchema, (input) =>
    api.callOperation('releaseBlobs', input),
  );

  async function isUploading(blobId: string): Promise<boolean> {
    await queue.waitUntilLoaded();
    return uploads.get(blobId) !== undefined;
  }

  function getFreeBytes(): number {
    const quotaBytes = workspaces.get(identity.workspaceId)?.storageQuotaBytes ?? Infinity;
    return quotaBytes - (usage.get(identity.workspaceId)?.usedBytes ?? 0);
  }

  /** Refuses at once what the server would refuse after the whole file is encrypted. */
  function assertFits(sizeBytes: number): void {
    if (sizeBytes > limits.fileBytes)
      throw new AppError('file-too-large', `sizeBytes ${sizeBytes} exceeds the file limit`);
    if (sizeBytes > getFreeBytes())
      throw new AppError('storage-full', `sizeBytes ${sizeBytes} exceeds the free quota`);
  }

  function restartUploadsThatFit(): void {
    for (const { id, blob, errorCode } of uploads.getAll()) {
      if (errorCode === 'storage-full' && blob.sizeBytes <= getFreeBytes()) queue.restart(id);
    }
  }

  async function assertUploaded(blobs: readonly BlobReference[]): Promise<void> {
    await queue.waitUntilLoaded();
    const unfinished = blobs
      .flatMap(({ blobId }) => uploads.get(blobId) ?? [])
      .filter(({ status }) => status !== 'uploaded');
    const upload = unfinished.find(({ status }) => status === 'failed') ?? unfinished[0];
    if (upload) {
      throw new AppError(
        upload.errorCode ?? 'upload-pending',
        `blobId ${upload.id} has status ${upload.status}`,
        { blobId: upload.id },
      );
    }
  }

  async function holdBlobs(holder: string, blobs: readonly BlobReference[]): Promise<void> {
    if (blobs.length === 0) return;
    await assertUploaded(blobs);
    const ownUploads = blobs.filter(({ blobId }) => uploads.get(blobId));
    try {
      await api.callOperation('holdBlobs', { holder, blobIds: blobs.map(({ blobId }) => blobId) });
    } catch (error) {
      const purgedBlobId = hasErrorCode(error, 'not-found') ? String(error.details.blobId) : '';
      if (!uploads.get(purgedBlobId)) throw error;
      queue.restart(purgedBlobId);
      throw new AppError(
        'upload-pending',
        `blobId ${purgedBlobId} was purged before it was held, and uploads again`,
      );
    }
    for (const blob of ownUploads) {
      await queue.finish(blob.blobId);
      if (!(await cache.admit(blob))) await chunks.remove(blob.blobId);
    }
  }

  usage.subscribe(restartUploadsThatFit);
  workspaces.subscribe(restartUploadsThatFit);
  context.onErase(chunks.removeAll);
  context.onErase(async () => {
    const { fileSystem } = services;
    await fileSystem.remove(fileSystem.getUri('cache', PICKED_DIRECTORY_NAME));
    await fileSystem.remove(fileSystem.getUri('temporary'));
  });

  return {
    usage,
    uploads,
    downloadBytes: downloads.downloadBytes,
    downloadFile: downloads.downloadFile,
    pin: downloads.pin,
    evict: cache.evict,
    async uploadFile({ uri, name, mime }) {
      // A picker's reported size can be missing, or be that of the photo before its conversion.
      const sizeBytes = await services.fileSystem.getSize(uri);
      if (sizeBytes === null) throw new AppError('file-unreadable', 'The file to upload does not exist');
      try {
        assertFits(sizeBytes);
        return { name, mime, blob: await queue.addFile({ uri, sizeBytes }) };
      } catch (error) {
        await removePickerCopy(services.fileSystem, uri);
        throw error;
      }
    },
    async discardPickedFiles(files) {
      for (const { uri } of files) {
        if (!queue.isSource(uri)) await removePickerCopy(services.fileSystem, uri);
      }
    },
    async uploadBytes(bytes) {
      assertFits(bytes.length);
      return queue.addBytes(bytes);
    },
    async reencrypt(blob, options) {
      if (!options?.isReplacement) assertFits(blob.sizeBytes);
      return queue.addBlob(blob);
    },
    async waitForUpload(blobId) {
      await queue.waitUntilLoaded();
      if (uploads.get(blobId)?.status === 'failed') queue.restart(blobId);
      await queue.waitForRun(blobId);
    },
    retryUpload: queue.restart,
    cancelUpload: queue.cancel,
    holdBlobs,
    async releaseBlobs(holder, blobIds) {
      await enqueueRelease(
        { holder, blobIds },
        { description: 'Removed attachment', dependencyKeys: [holder] },
      );
    },
  };
}
