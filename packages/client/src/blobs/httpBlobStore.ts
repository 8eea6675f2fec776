import type { BlobStore } from '@waxwing/core/blobs/blobStore';
import { AppError, isErrorCode } from '@waxwing/core/errors';
import { MINUTE_MS } from '@waxwing/core/limits';
import type { Api } from '../api/api';
import { applyTimeout } from '../async';

/** The function's own timeout. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** The app's side of `handleBlobRequest`. `signal` cancels every request of the returned store. */
export function createHttpBlobStore(api: Api, signal?: AbortSignal): BlobStore {
  async function readResponse<Content>(content: Promise<Content>, path: string): Promise<Content> {
    try {
      return await content;
    } catch (cause) {
      throw new AppError(
        signal?.aborted ? 'cancelled' : 'offline',
        `The response body of ${path} was interrupted`,
        {},
        { cause },
      );
    }
  }

  async function sendBlobRequest(method: string, path: string, body?: Uint8Array): Promise<Uint8Array> {
    const response = await api.fetchAuthorized(`handleBlobRequest/${path}`, {
      method,
      signal,
      ...(body && {
        body: body as Uint8Array<ArrayBuffer>,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    });
    if (response.ok) return new Uint8Array(await readResponse(response.arrayBuffer(), path));
    // The platform sends this status itself, without JSON. It would otherwise count as a broken connection.
    if (response.status === 413 && !response.headers.get('Content-Type')?.includes('json'))
      throw new AppError('invalid-input', `${method} ${path} exceeds the platform's request size`);
    const { code, message } = (await readResponse(response.json(), path)) as {
      code?: string;
      message?: string;
    };
    throw new AppError(isErrorCode(code) ? code : 'internal', `${method} ${path}: ${message}`);
  }

  function fetchContent(method: string, path: string, body?: Uint8Array): Promise<Uint8Array> {
    return applyTimeout(sendBlobRequest(method, path, body), REQUEST_TIMEOUT_MS);
  }

  async function sendRequest(method: string, path: string, body?: Uint8Array): Promise<void> {
    await fetchContent(method, path, body);
  }

  return {
    putChunk: (blobId, chunkIndex, ciphertext) => sendRequest('PUT', `${blobId}/${chunkIndex}`, ciphertext),
    complete: (blobId) => sendRequest('POST', blobId),
    get: (blobId, chunkIndex) => fetchContent('GET', `${blobId}/${chunkIndex}`),
    delete: (blobId) => sendRequest('DELETE', blobId),
  };
}
