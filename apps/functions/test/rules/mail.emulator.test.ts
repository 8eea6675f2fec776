import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  ALL_CALLERS,
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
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
import { afterAll, describe, expect, it } from 'vitest';
import { DRAFT } from './validFields';

const RECEIVED = {
  ...DRAFT,
  status: 'received',
  folder: 'inbox',
  authorId: 'server',
  authVerdict: 'fail',
  phishFlag: true,
};

const rules = await startRulesTest();
let documentCount = 0;

afterAll(() => rules.stop());

function createReference(caller: CallerName, collection: string): DocumentReference {
  return doc(rules.callers[caller], `${collection}/${OWNER_ID}_${++documentCount}`);
}

async function seedDocument(
  caller: CallerName,
  collection: string,
  fields: DocumentData,
): Promise<DocumentReference> {
  const reference = createReference(caller, collection);
  await rules.seedDocument(reference.path, buildSyncedDocument(fields));
  return reference;
}

describe.each(['mailMessages', 'mailBodies', 'mailImageSenders'])('reading %s', (collection) => {
  it('is allowed to the owner', async () => {
    expect((await getDoc(await seedDocument('owner', collection, {}))).exists()).toBe(true);
  });

  it.each(NON_OWNER_CALLERS)('is denied to %s', async (caller) => {
    await assertFails(getDoc(await seedDocument(caller, collection, {})));
  });
});

describe('a draft', () => {
  it('is created by its owner', async () => {
    await assertSucceeds(setDoc(createReference('owner', 'mailMessages'), buildSyncedDocument(DRAFT)));
  });

  it('is edited by its owner', async () => {
    await assertSucceeds(
      updateDoc(
        await seedDocument('owner', 'mailMessages', DRAFT),
        buildSyncedUpdate({ subject: 'Hi', cipherBody: 'AQ==' }),
      ),
    );
  });

  it.each(NON_OWNER_CALLERS)('is not created in the owner’s name by %s', async (caller) => {
    await assertFails(setDoc(createReference(caller, 'mailMessages'), buildSyncedDocument(DRAFT)));
  });

  it('does not occupy an id of another member', async () => {
    await assertFails(
      setDoc(doc(rules.callers.owner, 'mailMessages/other-member_1'), buildSyncedDocument(DRAFT)),
    );
  });

  it.each([
    { status: 'sent' },
    { folder: 'inbox' },
    { authVerdict: 'pass' },
    { fromAddr: 'ceo@x.example' },
    { authorId: 'server' },
    { readerIds: [OWNER_ID, 'other-member'] },
  ])('is not created with %j', async (fields) => {
    await assertFails(
      setDoc(createReference('owner', 'mailMessages'), buildSyncedDocument({ ...DRAFT, ...fields })),
    );
  });

  it('that was imported passes to its owner with an edit', async () => {
    const reference = await seedDocument('owner', 'mailMessages', { ...DRAFT, authorId: 'server' });

    await assertSucceeds(updateDoc(reference, buildSyncedUpdate({ authorId: OWNER_ID, cipherBody: 'AQ==' })));
  });

  it.each([{ status: 'queued' }, { status: 'sent' }, { folder: 'sent' }, { authorId: 'other-member' }])(
    'is not updated with %j',
    async (fields) => {
      await assertFails(
        updateDoc(await seedDocument('owner', 'mailMessages', DRAFT), buildSyncedUpdate(fields)),
      );
    },
  );
});

describe('a received message', () => {
  const filing = { folder: 'archive', read: false, starred: true };

  it('is filed and flagged by its owner', async () => {
    await assertSucceeds(
      updateDoc(await seedDocument('owner', 'mailMessages', RECEIVED), buildSyncedUpdate(filing)),
    );
  });

  it.each(NON_OWNER_CALLERS)('is not filed by %s', async (caller) => {
    await assertFails(
      updateDoc(await seedDocument(caller, 'mailMessages', RECEIVED), buildSyncedUpdate(filing)),
    );
  });

  it.each([
    { authVerdict: 'pass' },
    { phishFlag: false },
    { status: 'draft' },
    { authorId: OWNER_ID },
    { subject: 'Other' },
    { cipherBody: 'AQ==' },
    { folder: 'drafts' },
  ])('is not updated with %j', async (fields) => {
    await assertFails(
      updateDoc(await seedDocument('owner', 'mailMessages', RECEIVED), buildSyncedUpdate(fields)),
    );
  });

  it('is deleted only through the server', async () => {
    await assertFails(setDoc(await seedDocument('owner', 'mailMessages', RECEIVED), buildSyncedTombstone()));
  });
});

describe('an image sender', () => {
  const sender = { address: 'news@paper.example' };

  it('is added by its owner', async () => {
    await assertSucceeds(setDoc(createReference('owner', 'mailImageSenders'), buildSyncedDocument(sender)));
  });

  it.each(NON_OWNER_CALLERS)('is not added by %s', async (caller) => {
    await assertFails(setDoc(createReference(caller, 'mailImageSenders'), buildSyncedDocument(sender)));
  });
});

describe('server-only documents', () => {
  it.each(ALL_CALLERS)('do not let %s write a body', async (caller) => {
    await assertFails(
      setDoc(createReference(caller, 'mailBodies'), buildSyncedDocument({ cipherBody: 'AA==' })),
    );
  });

  it.each(ALL_CALLERS)('do not let %s read the outbox', async (caller) => {
    await assertFails(getDoc(await seedDocument(caller, 'mailOutbox', {})));
  });
});
