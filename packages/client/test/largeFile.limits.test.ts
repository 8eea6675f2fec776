import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';

import type { LocalFile } from '@waxwing/client/services';
import { GB, KB, limits, MINUTE_MS } from '@waxwing/core/limits';
import { createDiskBlobStore } from '@waxwing/dev/fakes/blobStore';
import { createSparseFile } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, expect, it } from 'vitest';

/** For both devices and the functions. The heap limit does not count buffers, which hold the chunks. */
const MAX_RESIDENT_BYTES = GB;

const blobDirectory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-blobs-'));
const backend = await startTestBackend({ services: { blobStore: createDiskBlobStore(blobDirectory) } });
afterAll(async () => {
  await backend.stop();
  await rm(blobDirectory, { recursive: true, force: true });
});

const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [maya, dana] = workspace.devices;

/** Every chunk differs, so that a repeated or misplaced one changes the digest. */
async function createMarkedFile(sizeBytes: number): Promise<LocalFile> {
  const file = await createSparseFile(maya, sizeBytes);
  const handle = await open(fileURLToPath(file.uri), 'r+');
  for (let offset = 0; offset < sizeBytes; offset += limits.chunkBytes)
    await handle.write(randomUUID(), offset);
  await handle.close();
  return file;
}

async function computeDigest({ uri }: LocalFile): Promise<string> {
  const hash = createHash('sha1');
  await pipeline(createReadStream(fileURLToPath(uri), { highWaterMark: limits.chunkBytes }), hash);
  return hash.digest('hex');
}

it(
  'carries a file just under the limit to another member in bounded memory',
  { timeout: 20 * MINUTE_MS },
  async () => {
    const original = await createMarkedFile(limits.fileBytes - 1);
    const expectedDigest = await computeDigest(original);

    const fileId = await maya.session.files.uploadFile(original);
    await maya.session.files.share(fileId, [dana.account.memberId]);
    await maya.session.blobs.waitForUpload(maya.session.files.records.get(fileId)?.blobId ?? '');
    const blob = await waitUntil(() => dana.session.files.records.get(fileId)?.blob);
    const download = await dana.session.blobs.downloadFile({
      name: original.name,
      mime: original.mime,
      blob,
    });

    expect(await computeDigest(download)).toBe(expectedDigest);
    expect(process.resourceUsage().maxRSS * KB).toBeLessThan(MAX_RESIDENT_BYTES);
  },
);

it('refuses a file of ten times the limit on the device', async () => {
  const file = await createSparseFile(maya, 10 * limits.fileBytes);

  await expect(maya.session.files.uploadFile(file)).rejects.toMatchObject({ code: 'file-too-large' });
});

it('refuses a file of ten times the limit on the server', async () => {
  const input = { blobId: randomUUID(), sizeBytes: 10 * limits.fileBytes, replacedBlobId: null };

  await expect(maya.session.api.callOperation('reserveBlob', input)).rejects.toMatchObject({
    code: 'invalid-input',
    details: { paths: ['sizeBytes'] },
  });
});
