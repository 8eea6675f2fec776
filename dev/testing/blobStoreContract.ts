import { randomBytes, randomUUID } from 'node:crypto';

import type { BlobStore } from '@waxwing/core/blobs/blobStore';
import { getChunkCiphertextSize } from '@waxwing/core/crypto/blob';
import { limits } from '@waxwing/core/limits';
import { describe, expect, it } from 'vitest';

const SMALL_BLOB_BYTES = 100;

interface ContractSubject {
  getStore: () => BlobStore;
  /** For a store that accepts chunks only for a reserved blob. */
  reserveBlob?: (blobId: string, sizeBytes: number) => Promise<unknown>;
}

/** What the fakes, the S3 adapter and the app's HTTP client must all do. */
export function describeBlobStoreContract(name: string, { getStore, reserveBlob }: ContractSubject): void {
  async function createBlob(
    sizeBytes: number,
    blobId: string = randomUUID(),
  ): Promise<{ blobId: string; createChunk: (chunkIndex: number) => Buffer }> {
    await reserveBlob?.(blobId, sizeBytes);
    return {
      blobId,
      createChunk: (chunkIndex) => randomBytes(getChunkCiphertextSize(sizeBytes, chunkIndex)),
    };
  }

  async function storeSmallBlob(id?: string): Promise<{ blobId: string; chunk: Buffer }> {
    const { blobId, createChunk } = await createBlob(SMALL_BLOB_BYTES, id);
    const chunk = createChunk(0);
    await getStore().putChunk(blobId, 0, chunk);
    await getStore().complete(blobId, 1);
    return { blobId, chunk };
  }

  describe(`BlobStore contract: ${name}`, () => {
    it('returns each chunk of a blob that was stored out of order', async () => {
      const { blobId, createChunk } = await createBlob(limits.chunkBytes + 1);
      const [first, second] = [createChunk(0), createChunk(1)];

      await getStore().putChunk(blobId, 1, second);
      await getStore().putChunk(blobId, 0, first);
      await getStore().complete(blobId, 2);

      expect(first.equals(await getStore().get(blobId, 0))).toBe(true);
      expect(second.equals(await getStore().get(blobId, 1))).toBe(true);
    });

    it('accepts a chunk and a completion a second time', async () => {
      const { blobId, chunk } = await storeSmallBlob();

      await getStore().putChunk(blobId, 0, chunk);
      await getStore().complete(blobId, 1);

      expect(chunk.equals(await getStore().get(blobId, 0))).toBe(true);
    });

    it('refuses to complete a blob with a missing chunk', async () => {
      const { blobId, createChunk } = await createBlob(limits.chunkBytes + 1);
      await getStore().putChunk(blobId, 1, createChunk(1));

      await expect(getStore().complete(blobId, 2)).rejects.toThrow(blobId);
    });

    it('rejects a read of a chunk that was never stored', async () => {
      const { blobId } = await storeSmallBlob();

      await expect(getStore().get(blobId, 1)).rejects.toThrow(blobId);
    });

    it('rejects a read of a deleted blob', async () => {
      const { blobId } = await storeSmallBlob();

      await getStore().delete(blobId);

      await expect(getStore().get(blobId, 0)).rejects.toThrow(blobId);
    });

    it('keeps a blob whose id starts with the id of a deleted one', async () => {
      const deleted = await storeSmallBlob();
      const kept = await storeSmallBlob(`${deleted.blobId}-2`);

      await getStore().delete(deleted.blobId);

      expect(kept.chunk.equals(await getStore().get(kept.blobId, 0))).toBe(true);
    });

    it('deletes a missing blob without an error', async () => {
      await expect(getStore().delete(randomUUID())).resolves.toBeUndefined();
    });
  });
}
