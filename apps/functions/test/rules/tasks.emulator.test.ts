import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OUTSIDER_ID,
  OWNER_ID,
  startRulesTest,
  UNAUTHORIZED_CALLERS,
} from '@waxwing/dev/testing/rulesTest';
import { buildTaskFields } from '@waxwing/dev/testing/tasks';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, beforeEach, describe, it } from 'vitest';

const readerIds = [OWNER_ID, OTHER_MEMBER_ID];
const PRIVATE_LIST = { name: 'Launch', sharedWith: [] };
const rules = await startRulesTest();
const { owner, otherMember } = rules.callers;
let listPath: string;
let taskPath: string;

beforeEach(async () => {
  const listId = randomUUID();
  listPath = `taskLists/${listId}`;
  taskPath = `tasks/${randomUUID()}`;
  await Promise.all([
    rules.seedDocument(
      listPath,
      buildSyncedDocument({ name: 'Launch', sharedWith: [OTHER_MEMBER_ID], readerIds }),
    ),
    rules.seedDocument(taskPath, buildSyncedDocument({ ...buildTaskFields({ listId }), readerIds })),
  ]);
});
afterAll(() => rules.stop());

describe('the owner', () => {
  it('creates a private list', () =>
    assertSucceeds(setDoc(doc(owner, `taskLists/${randomUUID()}`), buildSyncedDocument(PRIVATE_LIST))));

  it('cannot create a list that is already shared', () =>
    assertFails(
      setDoc(
        doc(owner, `taskLists/${randomUUID()}`),
        buildSyncedDocument({ ...PRIVATE_LIST, sharedWith: [OTHER_MEMBER_ID] }),
      ),
    ));

  it('cannot create a document for the personal list', () =>
    assertFails(setDoc(doc(owner, 'taskLists/personal'), buildSyncedDocument(PRIVATE_LIST))));

  it('renames a list', () =>
    assertSucceeds(updateDoc(doc(owner, listPath), buildSyncedUpdate({ name: 'Release' }))));

  it('cannot change sharing without the server', () =>
    assertFails(updateDoc(doc(owner, listPath), buildSyncedUpdate({ sharedWith: [OUTSIDER_ID] }))));

  it('cannot create a task without the server', () =>
    assertFails(setDoc(doc(owner, `tasks/${randomUUID()}`), buildSyncedDocument(buildTaskFields()))));

  it('assigns a task to a reader', () =>
    assertSucceeds(updateDoc(doc(owner, taskPath), buildSyncedUpdate({ assigneeId: OTHER_MEMBER_ID }))));

  it('deletes a task', () =>
    assertSucceeds(setDoc(doc(owner, taskPath), buildSyncedTombstone({ readerIds }))));

  it.each([
    ['an assignee who is not a reader', { assigneeId: OUTSIDER_ID }],
    ['another list', { listId: 'other-list' }],
    ['other readers', { readerIds: [OWNER_ID, OUTSIDER_ID] }],
    ['an unknown status', { status: 'archived' }],
    ['a due date that is not a number', { dueAt: 'tomorrow' }],
  ])('cannot give a task %s', (_fault, fields) =>
    assertFails(updateDoc(doc(owner, taskPath), buildSyncedUpdate(fields))),
  );
});

describe('another member', () => {
  it('reads a shared list', () => assertSucceeds(getDoc(doc(otherMember, listPath))));

  it('reads a task in a shared list', () => assertSucceeds(getDoc(doc(otherMember, taskPath))));

  it('cannot read a private task', async () => {
    await rules.seedDocument(taskPath, buildSyncedDocument(buildTaskFields()));

    await assertFails(getDoc(doc(otherMember, taskPath)));
  });
});

describe.each(UNAUTHORIZED_CALLERS)('%s', (callerName) => {
  it('cannot read a list', () => assertFails(getDoc(doc(rules.callers[callerName], listPath))));

  it('cannot read a task', () => assertFails(getDoc(doc(rules.callers[callerName], taskPath))));
});

describe.each(NON_OWNER_CALLERS)('%s', (callerName) => {
  const caller = rules.callers[callerName];

  it('cannot rename a list', () =>
    assertFails(updateDoc(doc(caller, listPath), buildSyncedUpdate({ name: 'Release' }))));

  it('cannot edit a task', () =>
    assertFails(updateDoc(doc(caller, taskPath), buildSyncedUpdate({ status: 'done' }))));

  it('cannot delete a task', () =>
    assertFails(setDoc(doc(caller, taskPath), buildSyncedTombstone({ readerIds }))));
});
