import { getChunkCiphertextSize, type BlobReference } from '@waxwing/core/crypto/blob';
import { AppError } from '@waxwing/core/errors';
import pLimit from 'p-limit';
import type { FileSystem } from '../services';

/** Ciphertext on this device, exactly as the server stores it: chunks to upload, and cached ones. */
export interface LocalChunks {
  /** False for a chunk that a crash left incomplete. */
  has(blob: BlobReference, chunkIndex: number): Promise<boolean>;
  read(blob: BlobReference, chunkIndex: number): Promise<Uint8Array>;
  write(blob: BlobReference, chunkIndex: number, ciphertext: Uint8Array): Promise<void>;
  remove(blobId: string): Promise<void>;
  removeAll(): Promise<void>;
}

export function createLocalChunks(fileSystem: FileSystem, memberId: string): LocalChunks {
  const getUri = (...segments: string[]): string =>
    fileSystem.getUri('documents', 'blobs', memberId, ...segments);
  const getChunkUri = ({ blobId }: BlobReference, chunkIndex: number): string =>
    getUri(blobId, String(chunkIndex));
  // Two downloads of one blob would otherwise append to the same file.
  const runExclusively = pLimit(1);

  async function writeChunk(uri: string, ciphertext: Uint8Array): Promise<void> {
    try {
      await fileSystem.remove(uri);
      await fileSystem.appendBytes(uri, ciphertext);
    } catch (cause) {
      throw new AppError(
        'device-storage-failed',
        `Writing ${ciphertext.length} bytes of a chunk failed`,
        {},
        { cause },
      );
    }
  }

  return {
    has: async (blob, chunkIndex) =>
      (await fileSystem.getSize(getChunkUri(blob, chunkIndex))) ===
      getChunkCiphertextSize(blob.sizeBytes, chunkIndex),
    read: (blob, chunkIndex) =>
      fileSystem.readBytes(
        getChunkUri(blob, chunkIndex),
        0,
        getChunkCiphertextSize(blob.sizeBytes, chunkIndex),
      ),
    write: (blob, chunkIndex, ciphertext) =>
      runExclusively(writeChunk, getChunkUri(blob, chunkIndex), ciphertext),
    remove: (blobId) => runExclusively(() => fileSystem.remove(getUri(blobId))),
    removeAll: () => runExclusively(() => fileSystem.remove(getUri())),
  };
}
