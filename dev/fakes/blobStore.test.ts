import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { describeBlobStoreContract } from '../testing/blobStoreContract';
import { createDiskBlobStore, createMemoryBlobStore } from './blobStore';

const directory = mkdtempSync(path.join(os.tmpdir(), 'waxwing-blobs-'));
afterAll(() => rmSync(directory, { recursive: true }));
const memoryStore = createMemoryBlobStore();

describeBlobStoreContract('memory', { getStore: () => memoryStore });
describeBlobStoreContract('disk', { getStore: () => createDiskBlobStore(directory) });
