import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { findFreePorts, LOOPBACK_HOST } from '../support/ports';
import { EMULATOR_PORT_NAMES, startEmulators, type EmulatorPorts } from './startEmulators';

/** Points the Admin SDK, in this process and its children, at the emulators. */
export function setEmulatorHosts(ports: Pick<EmulatorPorts, 'auth' | 'firestore'>): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
}

/**
 * Starts the Auth and Firestore emulators on free ports, unless the environment already names a
 * running pair, and publishes their addresses to child processes. Resolves to the teardown.
 */
export async function ensureTestEmulators(
  environment?: Record<string, string>,
): Promise<() => Promise<void>> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    return () => Promise.resolve();
  }

  const workingDirectory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-emulators-'));
  const ports = await findFreePorts(EMULATOR_PORT_NAMES);
  const emulators = await startEmulators({ workingDirectory, ports, environment });
  setEmulatorHosts(ports);

  return async () => {
    await emulators.stop();
    await rm(workingDirectory, { recursive: true, force: true });
  };
}

function readEmulatorPort(variableName: string): number {
  const address = process.env[variableName];
  if (!address) {
    throw new Error(`${variableName} is not set; name the test file *.emulator.test.ts`);
  }
  return Number(new URL(`http://${address}`).port);
}

export function getTestEmulatorPorts(): { auth: number; firestore: number } {
  return {
    auth: readEmulatorPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: readEmulatorPort('FIRESTORE_EMULATOR_HOST'),
  };
}
