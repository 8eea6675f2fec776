/** Stores encrypted chunks. Every method is idempotent. */
export interface BlobStore {
  putChunk(blobId: string, chunkIndex: number, ciphertext: Uint8Array): Promise<void>;
  /** Rejects unless all `chunkCount` chunks are stored. */
  complete(blobId: string, chunkCount: number): Promise<void>;
  /** Rejects with `chunk-missing` when the store has lost the chunk. */
  get(blobId: string, chunkIndex: number): Promise<Uint8Array>;
  delete(blobId: string): Promise<void>;
}
