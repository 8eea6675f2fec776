import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { repositoryRoot } from '../support/paths';
import { LOOPBACK_HOST } from '../support/ports';
import { DEMO_PROJECT_ID } from './project';

export function readFirestoreRules(): string {
  return readFileSync(path.join(repositoryRoot, 'firestore.rules'), 'utf8');
}

export function createUniqueProjectId(): string {
  return `${DEMO_PROJECT_ID}-${randomUUID().slice(0, 8)}`;
}

const DROPPED_CLIENT_STATUSES = [499, 500];

async function callEmulatorApi(
  port: number,
  resource: string,
  init: RequestInit,
  acceptedErrorStatuses: number[] = [],
): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${resource}`, init);
  const body = await response.text();
  if (!response.ok && !acceptedErrorStatuses.includes(response.status)) {
    throw new Error(`${init.method} ${resource} returned status ${response.status}: ${body}`);
  }
}

export function loadFirestoreRules(
  firestorePort: number,
  projectId: string,
  content = readFirestoreRules(),
): Promise<void> {
  return callEmulatorApi(firestorePort, `${projectId}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });
}

/** Only frees memory. The emulator fails it when a dropped client's listener or transaction is still open. */
export function deleteFirestoreData(firestorePort: number, projectId: string): Promise<void> {
  return callEmulatorApi(
    firestorePort,
    `${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
    DROPPED_CLIENT_STATUSES,
  );
}
