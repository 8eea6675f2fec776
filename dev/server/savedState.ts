import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DnsRecords } from '../fakes/dnsZone';
import type { PendingJob } from '../fakes/jobQueue';

/** Relative to the data directory. */
export const EXPORT_DIRECTORY = 'emulator-export';
export const BLOB_DIRECTORY = 'blobs';
const STATE_FILE = 'state.json';

/** What the fakes keep across restarts, beside the emulators' export and the blobs. */
export interface SavedState {
  dnsRecords: DnsRecords;
  pendingJobs: PendingJob[];
  testLogins: { displayName: string; loginEmail: string; email: string; passphrase: string }[];
}

/** Returns null on the first run, and after a first run that ended before seeding and exporting. */
export function loadState(dataDirectory: string): SavedState | null {
  const statePath = path.join(dataDirectory, STATE_FILE);
  const exportPath = path.join(dataDirectory, EXPORT_DIRECTORY, 'firebase-export-metadata.json');
  if (!existsSync(statePath) || !existsSync(exportPath)) return null;
  return JSON.parse(readFileSync(statePath, 'utf8')) as SavedState;
}

export function saveState(dataDirectory: string, state: SavedState): void {
  const statePath = path.join(dataDirectory, STATE_FILE);
  writeFileSync(`${statePath}.tmp`, JSON.stringify(state, null, 2));
  renameSync(`${statePath}.tmp`, statePath);
}

export function resetState(dataDirectory: string): void {
  mkdirSync(dataDirectory, { recursive: true });
  for (const name of [STATE_FILE, EXPORT_DIRECTORY, BLOB_DIRECTORY]) {
    rmSync(path.join(dataDirectory, name), { recursive: true, force: true });
  }
}
