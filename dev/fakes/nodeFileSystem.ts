import { statSync } from 'node:fs';
import { appendFile, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '@waxwing/client/services';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const rootUri = pathToFileURL(rootDirectory).href;
  return {
    getUri: (directory, ...pathSegments) =>
      [rootUri, directory, ...pathSegments.map(encodeURIComponent)].join('/'),
    getSize: async (uri) => statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    async readBytes(uri, offset, byteCount) {
      const file = await open(fileURLToPath(uri));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(byteCount), 0, byteCount, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    async appendBytes(uri, bytes) {
      const filePath = fileURLToPath(uri);
      await mkdir(path.dirname(filePath), { recursive: true });
      await appendFile(filePath, bytes);
    },
    remove: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
  };
}
