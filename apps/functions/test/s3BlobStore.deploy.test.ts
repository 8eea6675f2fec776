import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startBackgroundProcess, type BackgroundProcess } from '@waxwing/dev/support/childProcess';
import { findFreePorts, LOOPBACK_HOST } from '@waxwing/dev/support/ports';
import { requireExecutable } from '@waxwing/dev/support/prerequisites';
import { describeBlobStoreContract } from '@waxwing/dev/testing/blobStoreContract';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { AwsClient } from 'aws4fetch';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createS3BlobStore, type S3Config } from '../src/services/s3BlobStore';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((server) => [
  `${server}.port`,
  `${server}.port.grpc`,
]);
const credentials = { region: 'us-east-1', accessKeyId: randomUUID(), secretAccessKey: randomUUID() };

let directory: string;
let server: BackgroundProcess | undefined;
let config: S3Config;

async function createBucket(): Promise<boolean> {
  const response = await new AwsClient({ ...credentials, service: 's3', retries: 0 }).fetch(
    config.bucketUrl,
    { method: 'PUT' },
  );
  return response.ok;
}

beforeAll(async () => {
  const executable = requireExecutable('weed', 'Install SeaweedFS, for example from conda-forge.');
  directory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-seaweedfs-'));
  const identitiesPath = path.join(directory, 's3.json');
  const identity = {
    name: 'waxwing',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(identitiesPath, JSON.stringify({ identities: [identity] }));
  const ports = await findFreePorts(PORT_FLAGS);
  server = await startBackgroundProcess(
    executable,
    [
      'server',
      '-s3',
      `-dir=${directory}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      `-s3.ip.bind=${LOOPBACK_HOST}`,
      `-s3.config=${identitiesPath}`,
      '-s3.port.iceberg=0',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=20',
      '-volume.preStopSeconds=0',
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    { cwd: directory, readyPattern: /Start Seaweed S3 API Server/ },
  );
  config = { ...credentials, bucketUrl: `http://${LOOPBACK_HOST}:${ports['s3.port']}/waxwing` };
  // The log line comes shortly before the port accepts connections.
  await waitUntil(() => createBucket().catch(() => false));
});

afterAll(async () => {
  await server?.stop();
  await rm(directory, { recursive: true, force: true });
});

describeBlobStoreContract('S3 on SeaweedFS', { getStore: () => createS3BlobStore(config) });

it('reports a lost chunk as chunk-missing', async () => {
  await expect(createS3BlobStore(config).get('lost', 0)).rejects.toMatchObject({ code: 'chunk-missing' });
});

it('is refused with a wrong secret key', async () => {
  const store = createS3BlobStore({ ...config, secretAccessKey: 'wrong' });

  await expect(store.putChunk('blob', 0, new Uint8Array(1))).rejects.toThrow('status 403');
});
