import type { BlobStore } from '@waxwing/core/blobs/blobStore';
import { AppError } from '@waxwing/core/errors';
import { MINUTE_MS } from '@waxwing/core/limits';
import { AwsClient } from 'aws4fetch';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_COUNT = 2;

export interface S3Config {
  /** The bucket's address, such as `https://s3.example.com/waxwing`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Stores each chunk as the object `{blobId}/{chunkIndex}` on any server that implements the S3 protocol. */
export function createS3BlobStore({ bucketUrl, ...credentials }: S3Config): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  async function sendRequest(method: string, path: string, body?: Uint8Array): Promise<ArrayBuffer> {
    const response = await client.fetch(baseUrl + path, {
      method,
      body: body as Uint8Array<ArrayBuffer> | undefined,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const content = await response.arrayBuffer();
    if (response.status === 404 && new TextDecoder().decode(content).includes('<Code>NoSuchKey</Code>'))
      throw new AppError('chunk-missing', `S3 has no object at path ${path}`);
    if (!response.ok) throw new Error(`S3 responded to ${method} ${path} with status ${response.status}`);
    return content;
  }

  // A blob has at most 256 chunks, which one page of 1,000 keys holds, and its keys need no XML unescaping.
  async function listChunkIndexes(blobId: string): Promise<number[]> {
    const listing = await sendRequest('GET', `?list-type=2&prefix=${blobId}%2F`);
    const matches = new TextDecoder().decode(listing).matchAll(/<Key>[^<]+\/(\d+)<\/Key>/g);
    return Array.from(matches, ([, chunkIndex]) => Number(chunkIndex));
  }

  return {
    async putChunk(blobId, chunkIndex, ciphertext) {
      await sendRequest('PUT', `/${blobId}/${chunkIndex}`, ciphertext);
    },
    async complete(blobId, chunkCount) {
      const storedCount = (await listChunkIndexes(blobId)).filter(
        (chunkIndex) => chunkIndex < chunkCount,
      ).length;
      if (storedCount < chunkCount)
        throw new Error(`blobId ${blobId} has ${storedCount} of chunkCount ${chunkCount} chunks`);
    },
    get: async (blobId, chunkIndex) => new Uint8Array(await sendRequest('GET', `/${blobId}/${chunkIndex}`)),
    async delete(blobId) {
      for (const chunkIndex of await listChunkIndexes(blobId))
        await sendRequest('DELETE', `/${blobId}/${chunkIndex}`);
    },
  };
}
