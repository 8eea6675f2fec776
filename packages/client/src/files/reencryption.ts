import type { BlobReference } from '@waxwing/core/crypto/blob';
import { hasErrorCode } from '@waxwing/core/errors';
import type { FileItem } from '@waxwing/core/files/schema';
import { assertNotCancelled } from '../async';
import { createStoredRecords } from '../storage/storedRecords';
import type { Collection } from '../sync/collection';
import { getFileKey, type FilesContext } from './fileCodec';
import type { FileRewriter } from './fileRewriter';
import { findAncestors, type FileTree } from './fileTree';
import { createFileWorker } from './fileWorker';

/** A copy of a file's blob under a new key, from the start of its upload until one of the two is released. */
interface BlobReplacement {
  fileId: string;
  sourceBlobId: string;
  blob: BlobReference;
}

/**
 * Keeps this member's items encrypted to exactly their chosen readers, and replaces a blob whose key a former
 * reader knows. The server cannot do either, as it has no keys.
 */
export function startReencryption(
  context: FilesContext,
  records: Collection<FileItem>,
  tree: FileTree,
  rewriter: FileRewriter,
): void {
  const { blobs, identity, keyring, storage, runInBackground } = context;
  const replacements = createStoredRecords<BlobReplacement>(storage, 'blobReplacements');

  function getOwnFile(fileId: string): FileItem | undefined {
    const file = records.getConfirmed(fileId);
    return file?.ownerId === identity.memberId ? file : undefined;
  }

  function isOutdated(fileId: string): boolean {
    const file = getOwnFile(fileId);
    return file !== undefined && rewriter.isOutdated(file, findAncestors(file, getOwnFile));
  }

  function getCompromisedBlob(fileId: string): BlobReference | null {
    const file = getOwnFile(fileId);
    return file?.needsReencryption ? file.blob : null;
  }

  async function startReplacement(fileId: string): Promise<BlobReplacement | undefined> {
    const source = getCompromisedBlob(fileId);
    if (source === null) return undefined;
    const blob = await blobs.reencrypt(source, { isReplacement: true });
    const replacement = { fileId, sourceBlobId: source.blobId, blob };
    await replacements.save(fileId, replacement);
    return replacement;
  }

  /** Another of the owner's devices may have replaced the blob first. */
  async function endReplacement(
    { fileId, sourceBlobId, blob }: BlobReplacement,
    currentBlobId: string | null,
  ): Promise<void> {
    const unusedBlobIds = [sourceBlobId, blob.blobId].filter((blobId) => blobId !== currentBlobId);
    await blobs.cancelUpload(blob.blobId);
    await context.api.callOperation('releaseBlobs', { holder: getFileKey(fileId), blobIds: unusedBlobIds });
    await replacements.save(fileId, undefined);
  }

  async function replaceBlob(fileId: string, signal: AbortSignal): Promise<void> {
    await Promise.all([replacements.waitUntilLoaded(), records.waitUntilSynced()]);
    const replacement = replacements.get(fileId) ?? (await startReplacement(fileId));
    if (replacement === undefined) return;
    const { sourceBlobId, blob } = replacement;
    await blobs.waitForUpload(blob.blobId);
    assertNotCancelled(signal);

    const currentBlobId = (await records.fetch(fileId))?.blobId ?? null;
    if (currentBlobId !== sourceBlobId) return endReplacement(replacement, currentBlobId);
    try {
      await blobs.holdBlobs(getFileKey(fileId), [blob]);
    } catch (error) {
      // Neither the server nor this device has the copy any more, so the next attempt makes another.
      if (hasErrorCode(error, 'not-found')) await endReplacement(replacement, currentBlobId);
      throw error;
    }
    const file = await rewriter.rewrite(fileId, ({ blobId }) => (blobId === sourceBlobId ? { blob } : {}));
    await endReplacement(replacement, file?.blobId ?? null);
  }

  // Two workers, so that a share does not wait behind the re-encryption of a large file.
  const readerWorker = createFileWorker(context, 'Updating readers', async (fileId) => {
    await records.waitUntilSynced();
    if (isOutdated(fileId)) await rewriter.rewrite(fileId);
  });
  const blobWorker = createFileWorker(context, 'Replacing a blob', async (fileId, signal) => {
    await replaceBlob(fileId, signal);
    await records.fetch(fileId);
  });

  function checkFiles(fileIds: readonly string[]): void {
    readerWorker.add(fileIds.filter(isOutdated));
    blobWorker.add(fileIds.filter(getCompromisedBlob));
  }

  records.subscribe((changes) => checkFiles(changes.flatMap(({ id }) => [id, ...tree.getDescendantIds(id)])));
  keyring.pins.records.subscribe((changes) => {
    const hasNewKey = changes.some(({ previous, current }) => previous?.keyId !== current?.keyId);
    if (hasNewKey)
      checkFiles(
        records
          .getAll()
          .filter(({ readerIds }) => readerIds.length > 1)
          .map(({ id }) => id),
      );
  });
  runInBackground('Resuming blob replacements', async () => {
    await replacements.waitUntilLoaded();
    blobWorker.add(replacements.getAll().map(({ fileId }) => fileId));
  });
}
