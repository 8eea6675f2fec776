import { generateKeyPairSync } from 'node:crypto';

import { cert, initializeApp, type App } from 'firebase-admin/app';

const { privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});

/**
 * The emulators accept any key. With default credentials the Admin SDK would look for the cloud
 * metadata server instead.
 */
export function initializeEmulatorAdminApp(projectId: string, appName?: string): App {
  const clientEmail = `emulator@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, credential: cert({ projectId, clientEmail, privateKey }) }, appName);
}
