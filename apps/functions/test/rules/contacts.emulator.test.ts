import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
} from '@waxwing/dev/testing/rulesTest';
import { deleteDoc, doc, getDoc, setDoc, updateDoc, type DocumentData } from 'firebase/firestore';
import { afterAll, beforeEach, describe, it } from 'vitest';

const rules = await startRulesTest();
const { owner } = rules.callers;
let contactPath: string;

function buildContactDocument(fields: DocumentData = {}): DocumentData {
  return buildSyncedDocument({ ...buildContactFields(), nameKey: 'key', ...fields });
}

beforeEach(async () => {
  contactPath = `contacts/${randomUUID()}`;
  await rules.seedDocument(contactPath, buildContactDocument());
});
afterAll(() => rules.stop());

describe('the owner', () => {
  it('reads a contact', () => assertSucceeds(getDoc(doc(owner, contactPath))));

  it('creates a contact with a derived id', () =>
    assertSucceeds(setDoc(doc(owner, `contacts/${OWNER_ID}_digest`), buildContactDocument())));

  it('edits a contact', () =>
    assertSucceeds(updateDoc(doc(owner, contactPath), buildSyncedUpdate({ company: 'Fjord' }))));

  it('deletes a contact with a tombstone', () =>
    assertSucceeds(setDoc(doc(owner, contactPath), buildSyncedTombstone())));

  it('cannot delete a contact without a tombstone', () => assertFails(deleteDoc(doc(owner, contactPath))));

  it('cannot occupy an id that another member derives', () =>
    assertFails(setDoc(doc(owner, `contacts/${OTHER_MEMBER_ID}_${randomUUID()}`), buildContactDocument())));

  it.each([
    ['another reader', { readerIds: [OWNER_ID, OTHER_MEMBER_ID] }],
    ['an unknown field', { isTrusted: true }],
    ['a name over the limit', { name: 'a'.repeat(201) }],
    ['addresses that are not a list', { emails: 'a@example.test' }],
    ['numbers over the size limit', { phones: ['1'.repeat(5001)] }],
  ])('cannot create a contact with %s', (_fault, fields) =>
    assertFails(setDoc(doc(owner, `contacts/${randomUUID()}`), buildContactDocument(fields))),
  );
});

describe.each(NON_OWNER_CALLERS)('%s', (callerName) => {
  const caller = rules.callers[callerName];

  it('cannot read a contact', () => assertFails(getDoc(doc(caller, contactPath))));

  it('cannot create a contact for the owner', () =>
    assertFails(setDoc(doc(caller, `contacts/${randomUUID()}`), buildContactDocument())));

  it('cannot edit a contact', () =>
    assertFails(updateDoc(doc(caller, contactPath), buildSyncedUpdate({ company: 'Fjord' }))));

  it('cannot delete a contact', () => assertFails(setDoc(doc(caller, contactPath), buildSyncedTombstone())));
});
