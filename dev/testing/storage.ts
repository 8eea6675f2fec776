import { readdirSync, statSync } from 'node:fs';
import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { FileDirectory, LocalFile } from '@waxwing/client/services';
import { addToUsage, getUsedBytes, loadUsage } from '@waxwing/functions/blobs/storageUsage';

import type { TestBackend } from './testBackend';
import type { MemberDevice } from './testDevice';

export async function loadUsedBytes({ firestore }: TestBackend, { account }: MemberDevice): Promise<number> {
  return getUsedBytes(await firestore.doc(`storageUsage/${account.workspaceId}`).get());
}

/** Counts `byteCount` as used by the member, without storing anything. */
export async function addUsedBytes(
  { firestore }: TestBackend,
  { account }: MemberDevice,
  byteCount: number,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const usage = await loadUsage(firestore, transaction, account.workspaceId);
    addToUsage(transaction, usage, { ...account, byteCount }, Date.now());
  });
}

/** The paths of the files under one of a device's directories. */
export function listDeviceFiles({ fileSystem }: MemberDevice, directory: FileDirectory): string[] {
  const root = fileURLToPath(fileSystem.getUri(directory));
  if (!statSync(root, { throwIfNoEntry: false })) return [];
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`);
}

/** Uploads a text file and resolves with its id once the server has it. */
export async function uploadTextFile(
  device: MemberDevice,
  name: string,
  text: string,
  parentId: string | null = null,
): Promise<string> {
  const file = await device.createLocalFile(name, text, 'text/plain');
  const fileId = await device.session.files.uploadFile(file, { parentId });
  await device.waitUntilReplayed();
  return fileId;
}

/** Opens a file as the viewer does, and resolves with its text. */
export async function readTextFile({ session, fileSystem }: MemberDevice, fileId: string): Promise<string> {
  const file = await session.files.openFile(fileId);
  const bytes = await fileSystem.readBytes(file.uri, 0, file.sizeBytes);
  await file.remove();
  return new TextDecoder().decode(bytes);
}

/** A file of zeros that needs neither memory nor disk, even at 20 GB. */
export async function createSparseFile(device: MemberDevice, sizeBytes: number): Promise<LocalFile> {
  const file = await device.createLocalFile('Large.bin', '');
  await truncate(fileURLToPath(file.uri), sizeBytes);
  return { ...file, sizeBytes };
}
