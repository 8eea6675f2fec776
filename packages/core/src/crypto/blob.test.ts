import { nodeCrypto as crypto } from '@waxwing/functions/services/nodeCrypto';
import { describe, expect, it } from 'vitest';
import { decodeBase64, decodeUtf8, encodeBase64 } from '../encoding';
import { MB } from '../limits';
import { decryptChunk, getChunkCount } from './blob';

const blob = { blobId: 'blob-1', key: encodeBase64(new Uint8Array(32).fill(7)), sizeBytes: 5 };
const storedChunk = decodeBase64('X5+oYMMQeddGLYY5c1+Rr9tesLU9StH0F1zo4lOtRwQJ');

describe('decryptChunk', () => {
  it('decrypts the stored vector', async () => {
    expect(decodeUtf8(await decryptChunk(crypto, blob, 0, storedChunk))).toBe('hello');
  });

  it.each([
    ['at another index', blob, 1, storedChunk],
    ['of another blob', { ...blob, blobId: 'blob-2' }, 0, storedChunk],
    ['of a blob with another chunk count', { ...blob, sizeBytes: 9 * MB }, 0, storedChunk],
    ['that is truncated', blob, 0, storedChunk.subarray(0, -1)],
    ['that is empty', blob, 0, new Uint8Array()],
  ])('rejects a chunk %s', async (_title, reference, chunkIndex, ciphertext) => {
    await expect(decryptChunk(crypto, reference, chunkIndex, ciphertext)).rejects.toMatchObject({
      code: 'decryption-failed',
    });
  });
});

describe('getChunkCount', () => {
  it.each([
    [0, 1],
    [8 * MB, 1],
    [8 * MB + 1, 2],
  ])('splits %i bytes into %i chunks', (sizeBytes, expectedCount) => {
    expect(getChunkCount(sizeBytes)).toBe(expectedCount);
  });
});
