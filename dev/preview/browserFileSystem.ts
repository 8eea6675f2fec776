import type { FileSystem } from '@waxwing/client/services';
import { createStore, promisifyRequest } from 'idb-keyval';

export interface BrowserFileSystem extends FileSystem {
  readBlob(uri: string): Promise<Blob>;
  appendBlob(uri: string, blob: Blob): Promise<void>;
}

/** A file is its appended parts, under the keys `[uri, partIndex]`, so an append copies nothing. */
export function createBrowserFileSystem(): BrowserFileSystem {
  const store = createStore('waxwing-files', 'parts');
  const getPartRange = (uri: string): IDBKeyRange => IDBKeyRange.bound([uri, 0], [uri, Infinity]);

  async function findBlob(uri: string): Promise<Blob | null> {
    const parts = await store('readonly', (files) =>
      promisifyRequest<Blob[]>(files.getAll(getPartRange(uri))),
    );
    return parts.length > 0 ? new Blob(parts) : null;
  }

  async function readBlob(uri: string): Promise<Blob> {
    const blob = await findBlob(uri);
    if (blob === null) throw new Error(`No file exists at uri ${uri}`);
    return blob;
  }

  function appendBlob(uri: string, blob: Blob): Promise<void> {
    return store('readwrite', (files) => {
      const countRequest = files.count(getPartRange(uri));
      countRequest.onsuccess = () => files.put(blob, [uri, countRequest.result]);
      return promisifyRequest(files.transaction);
    });
  }

  return {
    readBlob,
    appendBlob,
    getUri: (directory, ...pathSegments) =>
      [`file:///${directory}`, ...pathSegments.map(encodeURIComponent)].join('/'),
    getSize: async (uri) => (await findBlob(uri))?.size ?? null,
    async readBytes(uri, offset, byteCount) {
      const blob = await readBlob(uri);
      return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
    },
    appendBytes: (uri, bytes) => appendBlob(uri, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    remove: (uri) =>
      store('readwrite', (files) => {
        files.delete(getPartRange(uri));
        files.delete(IDBKeyRange.bound([`${uri}/`], [`${uri}/\uffff`]));
        return promisifyRequest(files.transaction);
      }),
  };
}
