import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createUniqueProjectId } from '../emulators/firestoreProject';
import { startBackgroundProcess } from '../support/childProcess';
import { VALID_SERVER_ENVIRONMENT } from '../testing/serverEnvironment';
import { bundleFunctions } from './bundleFunctions';

const INSTALL_TIMEOUT_MS = 600_000;
// express is a dependency of firebase-functions.
const SERVE_RECEIVE_MAIL = `
  const server = require('express')().use(require('.').receiveMail).listen(0, '127.0.0.1', () =>
    console.log('Serving at http://127.0.0.1:' + server.address().port + '/'));`;

interface Manifest {
  params: { name: string; type: string }[];
  endpoints: Record<string, { region: unknown; secretEnvironmentVariables: { key: string }[] }>;
}

const runFile = promisify(execFile);
const projectId = createUniqueProjectId();
let directory: string;

/** With a key file, and without detection, the Admin SDK does not look for the cloud metadata server. */
function getProcessOptions(environment: object): { cwd: string; env: NodeJS.ProcessEnv } {
  const env = {
    PATH: process.env.PATH,
    NODE_ENV: 'production' as const,
    FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    GCLOUD_PROJECT: projectId,
    GOOGLE_APPLICATION_CREDENTIALS: path.join(directory, 'key.json'),
    METADATA_SERVER_DETECTION: 'none',
    ...environment,
  };
  return { cwd: directory, env };
}

async function writeGeneratedKey(): Promise<void> {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = {
    type: 'service_account',
    project_id: projectId,
    client_email: `emulator@${projectId}.iam.gserviceaccount.com`,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  await writeFile(path.join(directory, 'key.json'), JSON.stringify(key));
}

/** Runs the function discovery of `firebase deploy`, which has no settings. */
async function discoverManifest(): Promise<Manifest> {
  const manifestPath = path.join(directory, 'manifest.json');
  const environment = { FUNCTIONS_CONTROL_API: 'true', FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath };
  await runFile('node_modules/.bin/firebase-functions', ['.'], getProcessOptions(environment));
  return JSON.parse(await readFile(manifestPath, 'utf8')) as Manifest;
}

let manifest: Manifest;

beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-functions-'));
  await bundleFunctions('apps/functions/index.ts', directory);
  await runFile('npm', ['install', '--prefer-offline', '--no-audit', '--ignore-scripts'], { cwd: directory });
  await writeGeneratedKey();
  manifest = await discoverManifest();
}, INSTALL_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true, force: true }));

describe('the functions bundle, installed outside the repository', () => {
  it('declares the six functions', () => {
    expect(Object.keys(manifest.endpoints).sort()).toEqual([
      'dispatchOperation',
      'handleBlobRequest',
      'purgeExpiredData',
      'receiveMail',
      'runJob',
      'sendChatPush',
    ]);
  });

  it('declares every setting as a parameter', () => {
    expect(manifest.params.map(({ name }) => name)).toEqual(Object.keys(VALID_SERVER_ENVIRONMENT));
  });

  it('gives every function the region and the secrets', () => {
    const secrets = manifest.params
      .filter(({ type }) => type === 'secret')
      .map(({ name }) => ({ key: name }));

    expect(Object.values(manifest.endpoints)).toMatchObject(
      Array<object>(6).fill({ region: '{{ params.REGION }}', secretEnvironmentVariables: secrets }),
    );
  });

  it('fails at start-up and names a missing secret', async () => {
    const environment = { ...VALID_SERVER_ENVIRONMENT, FUNCTION_TARGET: 'runJob', SMTP_RELAY_URL: undefined };

    await expect(runFile(process.execPath, ['.'], getProcessOptions(environment))).rejects.toMatchObject({
      stderr: expect.stringContaining('SMTP_RELAY_URL is missing'),
    });
  });

  it('answers a recipient lookup from Firestore', async () => {
    const readyPattern = /Serving at (\S+\/)\n/;
    const server = await startBackgroundProcess(process.execPath, ['--eval', SERVE_RECEIVE_MAIL], {
      ...getProcessOptions({ ...VALID_SERVER_ENVIRONMENT, FUNCTION_TARGET: 'receiveMail' }),
      readyPattern,
    });
    onTestFinished(() => server.stop());

    const response = await fetch(
      `${readyPattern.exec(server.getOutput())?.[1]}?recipient=nobody@alder.example`,
      {
        headers: { Authorization: `Bearer ${VALID_SERVER_ENVIRONMENT.INBOUND_MAIL_SECRET}` },
      },
    );

    expect([response.status, await response.text()]).toEqual([404, 'The recipient is unknown']);
  });
});
