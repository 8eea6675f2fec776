import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import {
  doc,
  getDoc,
  setDoc,
  updateDoc,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';
import { ENCRYPTED } from './validFields';

const rules = await startRulesTest();
afterAll(() => rules.stop());

function buildNote(fields: DocumentData = {}): DocumentData {
  return buildSyncedDocument({ ...ENCRYPTED, isPinned: false, trashedAt: null, ...fields });
}

async function seedNote(caller: CallerName): Promise<DocumentReference> {
  const documentPath = `notes/${randomUUID()}`;
  await rules.seedDocument(documentPath, buildNote());
  return doc(rules.callers[caller], documentPath);
}

describe.each<[string, (caller: CallerName) => Promise<unknown>]>([
  ['read', async (caller) => getDoc(await seedNote(caller))],
  ['create', (caller) => setDoc(doc(rules.callers[caller], 'notes', randomUUID()), buildNote())],
  ['update', async (caller) => updateDoc(await seedNote(caller), buildSyncedUpdate({ isPinned: true }))],
  ['delete', async (caller) => setDoc(await seedNote(caller), buildSyncedTombstone())],
])('%s a note', (_title, request) => {
  it('is allowed for the owner', () => assertSucceeds(request('owner')));

  it.each(NON_OWNER_CALLERS)('is denied for %s', (caller) => assertFails(request(caller)));
});

describe('a new note', () => {
  it.each([
    ['a plaintext title', { title: 'Plans' }],
    ['a second reader', { readerIds: [OWNER_ID, OTHER_MEMBER_ID] }],
    ['a key for another member', { wrappedKeys: { [OTHER_MEMBER_ID]: {} } }],
    ['an oversized cipherBody', { cipherBody: 'A'.repeat(720_001) }],
    ['a text as isPinned', { isPinned: 'yes' }],
    ['a text as trashedAt', { trashedAt: 'today' }],
  ])('is denied with %s', async (_title, fields) => {
    const request = setDoc(doc(rules.callers.owner, 'notes', randomUUID()), buildNote(fields));

    await assertFails(request);
  });

  it("is denied the id of another member's conflict copy", async () => {
    const request = setDoc(
      doc(rules.callers.owner, 'notes', `${OTHER_MEMBER_ID}_${randomUUID()}`),
      buildNote(),
    );

    await assertFails(request);
  });
});
