import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  ALL_CALLERS,
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OUTSIDER_ID,
  OWNER_ID,
  startRulesTest,
  UNAUTHORIZED_CALLERS,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';

const rules = await startRulesTest();
const memberIds = [OWNER_ID, OTHER_MEMBER_ID];
await rules.seedDocument('conversations/shared', buildSyncedDocument({ memberIds, readerIds: memberIds }));
await rules.seedDocument(
  'conversations/foreign',
  buildSyncedDocument({ memberIds: [OTHER_MEMBER_ID], readerIds: [OTHER_MEMBER_ID] }),
);

afterAll(() => rules.stop());

function buildEnvelope(collection: string, fields: DocumentData = {}): { path: string; data: DocumentData } {
  const clientId = randomUUID();
  const envelope = {
    conversationId: 'shared',
    senderId: OWNER_ID,
    clientId,
    sentAt: serverTimestamp(),
    cipherBody: 'AQ==',
    ciphertexts: { [OWNER_ID]: {}, [OTHER_MEMBER_ID]: {} },
  };
  return {
    path: `${collection}/${OWNER_ID}_${clientId}`,
    data: buildSyncedDocument({ ...envelope, readerIds: memberIds, ...fields }),
  };
}

async function seedEnvelope(collection: string, fields?: DocumentData): Promise<string> {
  const { path, data } = buildEnvelope(collection, fields);
  await rules.seedDocument(path, data);
  return path;
}

describe.each(['chatMessages', 'chatReactions'])('%s', (collection) => {
  function createAs(caller: CallerName, fields?: DocumentData): Promise<void> {
    const { path, data } = buildEnvelope(collection, fields);
    return setDoc(doc(rules.callers[caller], path), data);
  }

  it('lets a member of the conversation create one', () => assertSucceeds(createAs('owner')));

  it.each(NON_OWNER_CALLERS)("refuses one in the owner's name from %s", (caller) =>
    assertFails(createAs(caller)),
  );

  it.each<[string, DocumentData]>([
    ['a forged senderId', { senderId: OTHER_MEMBER_ID }],
    [
      'a conversation that the sender is not in',
      { conversationId: 'foreign', readerIds: [OTHER_MEMBER_ID], ciphertexts: {} },
    ],
    ['a missing conversation', { conversationId: 'missing' }],
    ['a reader outside the conversation', { readerIds: [...memberIds, OUTSIDER_ID] }],
    ['a member left out', { readerIds: [OWNER_ID], ciphertexts: {} }],
    ['a key for an outsider', { ciphertexts: { [OUTSIDER_ID]: {} } }],
    ['a time of its own', { sentAt: Timestamp.fromMillis(0) }],
    ['an id that is not its clientId', { clientId: randomUUID() }],
    ['a plaintext field', { text: 'hi' }],
    ['its own read receipts', { readBy: [OTHER_MEMBER_ID] }],
    ['an oversized body', { cipherBody: 'A'.repeat(400_001) }],
  ])('refuses %s', (_description, fields) => assertFails(createAs('owner', fields)));

  it('refuses a clientId that is not a UUID', () => {
    const { data } = buildEnvelope(collection, { clientId: 'chosen' });

    return assertFails(setDoc(doc(rules.callers.owner, collection, `${OWNER_ID}_chosen`), data));
  });

  it('lets a reader read it', async () => {
    await assertSucceeds(getDoc(doc(rules.callers.otherMember, await seedEnvelope(collection))));
  });

  it('hides it from a member who joined later', async () => {
    await assertFails(
      getDoc(doc(rules.callers.otherMember, await seedEnvelope(collection, { readerIds: [OWNER_ID] }))),
    );
  });

  it.each(UNAUTHORIZED_CALLERS)('hides it from %s', async (caller) => {
    await assertFails(getDoc(doc(rules.callers[caller], await seedEnvelope(collection))));
  });
});

describe('changing a chat message', () => {
  async function updateAs(
    caller: CallerName,
    fields: DocumentData,
    storedFields?: DocumentData,
  ): Promise<void> {
    await updateDoc(
      doc(rules.callers[caller], await seedEnvelope('chatMessages', storedFields)),
      buildSyncedUpdate(fields),
    );
  }

  it('lets the sender replace the ciphertext', () =>
    assertSucceeds(updateAs('owner', { cipherBody: 'Ag==' })));

  it.each(NON_OWNER_CALLERS)('refuses an edit by %s', (caller) =>
    assertFails(updateAs(caller, { cipherBody: 'Ag==' })),
  );

  it('refuses an edit by a sender who has left', () =>
    assertFails(updateAs('owner', { cipherBody: 'Ag==' }, { conversationId: 'foreign' })));

  it.each<DocumentData>([
    { sentAt: serverTimestamp() },
    { conversationId: 'foreign' },
    { readerIds: [...memberIds, OUTSIDER_ID] },
    { ciphertexts: { [OUTSIDER_ID]: {} } },
  ])('refuses the change %o', (fields) => assertFails(updateAs('owner', fields)));

  it('refuses a deletion', async () => {
    await assertFails(deleteDoc(doc(rules.callers.owner, await seedEnvelope('chatMessages'))));
  });

  it('refuses a tombstone', async () => {
    const reference = doc(rules.callers.owner, await seedEnvelope('chatMessages'));

    await assertFails(setDoc(reference, buildSyncedTombstone({ readerIds: memberIds })));
  });
});

describe.each(['conversations', 'chatGroupEvents', 'chatReceipts', 'chatStates'])('%s', (collection) => {
  async function seedOwnDocument(): Promise<string> {
    const path = `${collection}/${OWNER_ID}_${randomUUID()}`;
    await rules.seedDocument(path, buildSyncedDocument());
    return path;
  }

  it('lets its reader read it', async () => {
    await assertSucceeds(getDoc(doc(rules.callers.owner, await seedOwnDocument())));
  });

  it.each(NON_OWNER_CALLERS)('hides it from %s', async (caller) => {
    await assertFails(getDoc(doc(rules.callers[caller], await seedOwnDocument())));
  });

  it.each(ALL_CALLERS)('refuses an update by %s', async (caller) => {
    await assertFails(updateDoc(doc(rules.callers[caller], await seedOwnDocument()), buildSyncedUpdate({})));
  });

  it('refuses a creation by its owner', () =>
    assertFails(setDoc(doc(rules.callers.owner, `${collection}/${OWNER_ID}_new`), buildSyncedDocument())));
});

// Their ids follow from member ids, so an answer would reveal who has chatted with whom.
it.each(['conversations', 'chatStates'])('does not tell that a document in %s is missing', (collection) =>
  assertFails(getDoc(doc(rules.callers.owner, collection, 'missing'))),
);
