import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  ALL_CALLERS,
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
  UNAUTHORIZED_CALLERS,
  WORKSPACE_ID,
} from '@waxwing/dev/testing/rulesTest';
import { deleteDoc, doc, getDoc, setDoc, updateDoc, type DocumentData } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FILE } from './validFields';

const SHARED = { readerIds: [OWNER_ID, OTHER_MEMBER_ID], sharedWith: [OTHER_MEMBER_ID] };

const rules = await startRulesTest();
afterAll(() => rules.stop());

function buildFile(fields: DocumentData = {}): DocumentData {
  return buildSyncedDocument({ ...FILE, wrappedKeys: { [OWNER_ID]: {} }, ...fields });
}

const createFilePath = (): string => `files/${randomUUID()}`;

async function seedFile(fields?: DocumentData): Promise<string> {
  const filePath = createFilePath();
  await rules.seedDocument(filePath, buildFile(fields));
  return filePath;
}

describe('files', () => {
  it('lets the owner create a file', async () => {
    await assertSucceeds(setDoc(doc(rules.callers.owner, createFilePath()), buildFile()));
  });

  it.each(NON_OWNER_CALLERS)("denies %s a file in the owner's name", async (caller) => {
    await assertFails(setDoc(doc(rules.callers[caller], createFilePath()), buildFile()));
  });

  it.each([
    { readerIds: SHARED.readerIds },
    { sharedWith: SHARED.sharedWith },
    { authorId: OTHER_MEMBER_ID },
    { needsReencryption: true },
    { name: 'plaintext.txt' },
    { parentId: 'a/b' },
    { sizeBytes: 2 ** 31 + 1 },
    { kind: 'folder' },
  ])('denies a new file with %j', async (fields) => {
    await assertFails(setDoc(doc(rules.callers.owner, createFilePath()), buildFile(fields)));
  });

  it('lets a member read a file that is shared with them', async () => {
    expect((await getDoc(doc(rules.callers.otherMember, await seedFile(SHARED)))).exists()).toBe(true);
  });

  it.each(NON_OWNER_CALLERS)('denies %s a read of a private file', async (caller) => {
    await assertFails(getDoc(doc(rules.callers[caller], await seedFile())));
  });

  it.each([{ trashedAt: 1 }, { cipherBody: 'renamed' }])('lets the owner write %j', async (fields) => {
    await assertSucceeds(
      updateDoc(doc(rules.callers.owner, await seedFile(SHARED)), buildSyncedUpdate(fields)),
    );
  });

  it.each(NON_OWNER_CALLERS)('denies %s a write to a shared file', async (caller) => {
    const update = updateDoc(
      doc(rules.callers[caller], await seedFile(SHARED)),
      buildSyncedUpdate({ trashedAt: 1 }),
    );

    await assertFails(update);
  });

  it.each([
    { sharedWith: SHARED.sharedWith },
    { readerIds: SHARED.readerIds },
    { wrappedKeys: { [OTHER_MEMBER_ID]: {} } },
    { parentId: 'folder-1' },
    { blobId: 'blob-2' },
    { sizeBytes: 0 },
    { needsReencryption: true },
    { authorId: OTHER_MEMBER_ID },
  ])('denies the owner an update of %j', async (fields) => {
    await assertFails(updateDoc(doc(rules.callers.owner, await seedFile()), buildSyncedUpdate(fields)));
  });

  it('denies the owner a tombstone, which would not release the blob', async () => {
    await assertFails(setDoc(doc(rules.callers.owner, await seedFile()), buildSyncedTombstone()));
  });

  it('denies the owner a deletion', async () => {
    await assertFails(deleteDoc(doc(rules.callers.owner, await seedFile())));
  });
});

describe('storage usage and blobs', () => {
  const usagePath = `storageUsage/${WORKSPACE_ID}`;

  beforeAll(async () => {
    await rules.seedDocument(usagePath, buildSyncedDocument({ readerIds: [WORKSPACE_ID], usedBytes: 10 }));
    await rules.seedDocument('blobs/blob-1', { uploaderId: OWNER_ID, holders: [] });
  });

  it('lets every member read the usage', async () => {
    expect((await getDoc(doc(rules.callers.otherMember, usagePath))).get('usedBytes')).toBe(10);
  });

  it.each(UNAUTHORIZED_CALLERS)('denies %s a read of the usage', async (caller) => {
    await assertFails(getDoc(doc(rules.callers[caller], usagePath)));
  });

  it.each(ALL_CALLERS)('denies %s a write to the usage', async (caller) => {
    await assertFails(updateDoc(doc(rules.callers[caller], usagePath), buildSyncedUpdate({ usedBytes: 0 })));
  });

  it('denies the uploader a read of a blob document', async () => {
    await assertFails(getDoc(doc(rules.callers.owner, 'blobs/blob-1')));
  });

  it('denies the uploader a write to a blob document', async () => {
    await assertFails(updateDoc(doc(rules.callers.owner, 'blobs/blob-1'), { holders: ['notes/a'] }));
  });
});
