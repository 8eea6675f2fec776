import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { EMPTY_RULE } from '@waxwing/core/mail/rules';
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
import { doc, getDoc, setDoc, updateDoc, type DocumentData } from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';

const LABEL = { name: 'Tax', color: 'blue' };
const RULE = { ...EMPTY_RULE, sender: 'khan.example', starred: true };
const BLOCK = { sender: 'khan.example' };
const AUTO_REPLY = { isEnabled: true, text: 'Away', startAt: 0, endAt: null };
const ALIAS = { kind: 'group', localPart: 'info', groupName: 'Info', memberIds: [OTHER_MEMBER_ID] };

const rules = await startRulesTest();
const { owner } = rules.callers;
afterAll(() => rules.stop());

async function seedDocument(path: string, fields: DocumentData): Promise<string> {
  await rules.seedDocument(path, buildSyncedDocument(fields));
  return path;
}

describe.each([
  ['mailLabels', 'label', LABEL, { name: 'Taxes' }],
  ['mailRules', 'rule', RULE, { destination: 'trash' }],
  ['mailBlocks', 'block', BLOCK, { sender: 'other.example' }],
  ['mailAutoReplies', OWNER_ID, AUTO_REPLY, { text: 'Back soon' }],
])('%s', (collection, id, fields, change) => {
  const seedRecord = (): Promise<string> => seedDocument(`${collection}/${id}`, fields);

  it('lets the owner read', async () => assertSucceeds(getDoc(doc(owner, await seedRecord()))));

  it('lets the owner edit', async () =>
    assertSucceeds(updateDoc(doc(owner, await seedRecord()), buildSyncedUpdate(change))));

  it('refuses an unknown field', async () =>
    assertFails(updateDoc(doc(owner, await seedRecord()), buildSyncedUpdate({ forwardTo: 'x' }))));

  it.each(NON_OWNER_CALLERS)('does not let %s read', async (caller) =>
    assertFails(getDoc(doc(rules.callers[caller], await seedRecord()))),
  );

  it.each(NON_OWNER_CALLERS)('does not let %s edit', async (caller) =>
    assertFails(updateDoc(doc(rules.callers[caller], await seedRecord()), buildSyncedUpdate(change))),
  );

  it.each(NON_OWNER_CALLERS)('does not let %s create one for the owner', (caller) =>
    assertFails(setDoc(doc(rules.callers[caller], collection, randomUUID()), buildSyncedDocument(fields))),
  );
});

describe('the owner', () => {
  const records = [
    ['mailLabels', LABEL],
    ['mailRules', RULE],
    ['mailBlocks', BLOCK],
  ] as const;

  it.each(records)('creates in %s', (collection, fields) =>
    assertSucceeds(setDoc(doc(owner, collection, randomUUID()), buildSyncedDocument(fields))),
  );

  it.each(records)('deletes in %s with a tombstone', async (collection, fields) =>
    assertSucceeds(
      setDoc(doc(owner, await seedDocument(`${collection}/${randomUUID()}`, fields)), buildSyncedTombstone()),
    ),
  );

  it.each([
    ['a label with an unknown colour', 'mailLabels', { ...LABEL, color: 'red' }],
    ['a rule without a condition', 'mailRules', { ...RULE, sender: '' }],
    ['a rule with an unknown destination', 'mailRules', { ...RULE, destination: 'sent' }],
  ])('cannot create %s', (_name, collection, fields) =>
    assertFails(setDoc(doc(owner, collection, randomUUID()), buildSyncedDocument(fields))),
  );

  it('cannot occupy another member’s auto-reply', () =>
    assertFails(setDoc(doc(owner, 'mailAutoReplies', OTHER_MEMBER_ID), buildSyncedDocument(AUTO_REPLY))));
});

describe('a received message', () => {
  async function updateMessage(fields: DocumentData): Promise<void> {
    const message = { status: 'received', folder: 'inbox', read: true, starred: false };
    const path = await seedDocument(`mailMessages/${OWNER_ID}_${randomUUID()}`, message);
    await updateDoc(doc(owner, path), buildSyncedUpdate(fields));
  }

  it.each([{ labelIds: ['tax'] }, { folder: 'snoozed', snoozedUntil: 1 }])('accepts %o', (fields) =>
    assertSucceeds(updateMessage(fields)),
  );

  it.each([{ labelIds: 'tax' }, { snoozedUntil: 'later' }, { deliveredTo: 'ceo@alder.example' }])(
    'refuses %o',
    (fields) => assertFails(updateMessage(fields)),
  );
});

describe('mailAliases', () => {
  const seedAlias = (): Promise<string> =>
    seedDocument('mailAliases/info', { ...ALIAS, readerIds: [WORKSPACE_ID] });

  it('lets any member read', async () =>
    assertSucceeds(getDoc(doc(rules.callers.otherMember, await seedAlias()))));

  it.each(UNAUTHORIZED_CALLERS)('does not let %s read', async (caller) =>
    assertFails(getDoc(doc(rules.callers[caller], await seedAlias()))),
  );

  it.each(ALL_CALLERS)('does not let %s change the members', async (caller) =>
    assertFails(
      updateDoc(doc(rules.callers[caller], await seedAlias()), buildSyncedUpdate({ memberIds: [OWNER_ID] })),
    ),
  );

  it('does not let a member create one', () =>
    assertFails(setDoc(doc(owner, 'mailAliases', randomUUID()), buildSyncedDocument(ALIAS))));
});
