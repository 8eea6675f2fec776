import type { Attachment } from '@waxwing/core/blobs/schema';
import { decryptChunk, getChunkIndexes, getChunkRange, type BlobReference } from '@waxwing/core/crypto/blob';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { toSafeFileName } from '@waxwing/core/files/fileName';
import { limits } from '@waxwing/core/limits';
import { assertNotCancelled, type ProgressOptions } from '../async';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import type { BlobCache } from './blobCache';
import { createHttpBlobStore } from './httpBlobStore';
import type { LocalChunks } from './localChunks';

export interface TemporaryFile extends LocalFile {
  /** Call it when the plaintext is no longer shown. What remains is deleted at the next start. */
  remove(): Promise<void>;
}

/** Each reads the device's copy when there is one, so a blob that is still uploading opens too. */
export interface Downloads {
  /** For blobs of at most 36 MB. */
  downloadBytes(blob: BlobReference, options?: ProgressOptions): Promise<Uint8Array>;
  /** Streams to a decrypted temporary file. A failure leaves no file. */
  downloadFile(attachment: Attachment, options?: ProgressOptions): Promise<TemporaryFile>;
  /** Keeps the ciphertext on the device until `evict`. */
  pin(blob: BlobReference, options?: ProgressOptions): Promise<void>;
  readChunk(blob: BlobReference, chunkIndex: number, signal?: AbortSignal): Promise<Uint8Array>;
}

export function createDownloads(
  { services, api, identity, connection, onErase }: SessionContext,
  chunks: LocalChunks,
  cache: BlobCache,
): Downloads {
  const { crypto, fileSystem, logger } = services;
  const getTemporaryUri = (...segments: string[]): string =>
    fileSystem.getUri('temporary', identity.memberId, ...segments);
  onErase(() => fileSystem.remove(getTemporaryUri()));

  async function readLocalChunk(blob: BlobReference, chunkIndex: number): Promise<Uint8Array | null> {
    if (!(await chunks.has(blob, chunkIndex))) return null;
    try {
      return await decryptChunk(crypto, blob, chunkIndex, await chunks.read(blob, chunkIndex));
    } catch (error) {
      logger.logError(`The local chunkIndex ${chunkIndex} of blobId ${blob.blobId} is unreadable`, error);
      return null;
    }
  }

  async function readChunk(
    blob: BlobReference,
    chunkIndex: number,
    signal?: AbortSignal,
  ): Promise<Uint8Array> {
    assertNotCancelled(signal);
    const localPlaintext = await readLocalChunk(blob, chunkIndex);
    if (localPlaintext) return localPlaintext;
    if (connection.store.getState().status === 'offline') {
      throw new AppError(
        'offline',
        `chunkIndex ${chunkIndex} of blobId ${blob.blobId} is not on this device`,
      );
    }
    const ciphertext = await createHttpBlobStore(api, signal).get(blob.blobId, chunkIndex);
    const plaintext = await decryptChunk(crypto, blob, chunkIndex, ciphertext);
    if (cache.entries.get(blob.blobId)) await chunks.write(blob, chunkIndex, ciphertext);
    return plaintext;
  }

  async function streamBlob(
    blob: BlobReference,
    { signal, onProgress }: ProgressOptions,
    consumeChunk: (plaintext: Uint8Array, offset: number) => void | Promise<void>,
  ): Promise<void> {
    const chunkIndexes = getChunkIndexes(blob.sizeBytes);
    try {
      for (const chunkIndex of chunkIndexes) {
        await consumeChunk(
          await readChunk(blob, chunkIndex, signal),
          getChunkRange(blob.sizeBytes, chunkIndex).offset,
        );
        onProgress?.((chunkIndex + 1) / chunkIndexes.length);
      }
    } catch (error) {
      if (hasErrorCode(error, 'no-access') && cache.entries.get(blob.blobId)) await cache.evict(blob.blobId);
      throw error;
    }
    assertNotCancelled(signal);
  }

  async function appendPlaintext(uri: string, plaintext: Uint8Array): Promise<void> {
    try {
      await fileSystem.appendBytes(uri, plaintext);
    } catch (cause) {
      throw new AppError('device-storage-failed', 'Writing a temporary file failed', {}, { cause });
    }
  }

  // The size comes from the blob's author, who may be another member.
  function assertSize({ blobId, sizeBytes }: BlobReference, maxBytes: number): void {
    if (sizeBytes > maxBytes)
      throw new AppError('decryption-failed', `blobId ${blobId} exceeds maxBytes ${maxBytes}`);
  }

  return {
    readChunk,

    async downloadBytes(blob, options = {}) {
      assertSize(blob, limits.inboundMessageBytes);
      await cache.admit(blob);
      const bytes = new Uint8Array(blob.sizeBytes);
      await streamBlob(blob, options, (plaintext, offset) => bytes.set(plaintext, offset));
      return bytes;
    },

    async downloadFile({ name, mime, blob }, options = {}) {
      assertSize(blob, limits.fileBytes);
      await cache.admit(blob);
      const directoryName = crypto.createId();
      const safeName = toSafeFileName(name);
      const uri = getTemporaryUri(directoryName, safeName);
      const remove = (): Promise<void> => fileSystem.remove(getTemporaryUri(directoryName));
      try {
        await streamBlob(blob, options, (plaintext) => appendPlaintext(uri, plaintext));
      } catch (error) {
        await remove();
        throw error;
      }
      return { uri, name: safeName, mime, sizeBytes: blob.sizeBytes, remove };
    },

    async pin(blob, options = {}) {
      assertSize(blob, limits.fileBytes);
      await cache.admit(blob, { isPinned: true });
      await streamBlob(blob, options, () => undefined);
    },
  };
}
