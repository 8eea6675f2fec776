import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { defaultPreferences } from '@waxwing/core/settings/schema';
import {
  ALL_CALLERS,
  buildSyncedDocument,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
  WORKSPACE_ID,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';

const rules = await startRulesTest();
afterAll(() => rules.stop());

const DENIED = { code: 'permission-denied' };

async function getAllowedCallers(request: (firestore: Firestore) => Promise<unknown>): Promise<CallerName[]> {
  const results = await Promise.allSettled(ALL_CALLERS.map((caller) => request(rules.callers[caller])));
  for (const result of results) if (result.status === 'rejected') expect(result.reason).toMatchObject(DENIED);
  return ALL_CALLERS.filter((_caller, index) => results[index]?.status === 'fulfilled');
}

function getReaders(documentPath: string): Promise<CallerName[]> {
  return getAllowedCallers((firestore) => getDoc(doc(firestore, documentPath)));
}

/** Those who can create a sibling of the document, update it or delete it. */
async function getWriters(documentPath: string, data: DocumentData): Promise<CallerName[]> {
  return [
    ...(await getAllowedCallers((firestore) => setDoc(doc(firestore, `${documentPath}-new`), data))),
    ...(await getAllowedCallers((firestore) =>
      updateDoc(doc(firestore, documentPath), buildSyncedUpdate({})),
    )),
    ...(await getAllowedCallers((firestore) => deleteDoc(doc(firestore, documentPath)))),
  ];
}

describe.each<[string, string[], CallerName[]]>([
  [`workspaces/${WORKSPACE_ID}`, [WORKSPACE_ID], ['owner', 'otherMember']],
  [`members/${OWNER_ID}`, [WORKSPACE_ID], ['owner', 'otherMember']],
  ['publicKeys/key-1', [WORKSPACE_ID], ['owner', 'otherMember']],
  ['revocations/revocation-1', [OWNER_ID], ['owner']],
  ['securityAlerts/alert-1', [OWNER_ID], ['owner']],
  ...[
    `accounts/${OWNER_ID}`,
    'loginAddresses/hash',
    'loginCodes/hash',
    'rateLimits/hash',
    'mailAddresses/address',
    'mailDomains/alder.example',
    `domainClaims/${WORKSPACE_ID}`,
    'dkimKeys/waxwing.example',
    `memberCleanups/${OWNER_ID}`,
    `workspaces/${WORKSPACE_ID}/auditLog/entry-1`,
  ].map((documentPath): [string, string[], CallerName[]] => [documentPath, [OWNER_ID, WORKSPACE_ID], []]),
])('%s', (documentPath, readerIds, expectedReaders) => {
  const data = buildSyncedDocument({ readerIds });

  it(`is read by ${expectedReaders.join(' and ') || 'nobody'}`, async () => {
    await rules.seedDocument(documentPath, data);

    expect(await getReaders(documentPath)).toEqual(expectedReaders);
  });

  it('is written by nobody', async () => {
    await rules.seedDocument(documentPath, data);

    expect(await getWriters(documentPath, data)).toEqual([]);
  });
});

describe('privileges', () => {
  it.each([
    ['become admin', `members/${OWNER_ID}`, { role: 'member' }, { role: 'admin' }],
    ['raise the quota', `workspaces/${WORKSPACE_ID}`, { storageQuotaBytes: 1 }, { storageQuotaBytes: 2 }],
  ])('a member cannot %s', async (_title, documentPath, storedFields, changedFields) => {
    await rules.seedDocument(
      documentPath,
      buildSyncedDocument({ readerIds: [WORKSPACE_ID], ...storedFields }),
    );

    const update = updateDoc(doc(rules.callers.owner, documentPath), buildSyncedUpdate(changedFields));

    await assertFails(update);
  });
});

describe('devices', () => {
  it.each(['owner', 'pendingDevice', 'revokedDevice'])(
    '%s alone reads its own document',
    async (deviceId) => {
      expect(await getReaders(`devices/${deviceId}`)).toEqual([deviceId]);
    },
  );

  it('cannot be listed', async () => {
    expect(await getAllowedCallers((firestore) => getDocs(collection(firestore, 'devices')))).toEqual([]);
  });

  it.each(['pendingDevice', 'revokedDevice'])('nobody marks %s as verified', async (deviceId) => {
    const writeVerification = (firestore: Firestore): Promise<void> =>
      updateDoc(doc(firestore, 'devices', deviceId), { status: 'verified' });

    expect(await getAllowedCallers(writeVerification)).toEqual([]);
  });
});

describe.each([
  ['settings', OWNER_ID, OTHER_MEMBER_ID, defaultPreferences, { notifyChat: false }],
  [
    'keyPins',
    `${OWNER_ID}_pin`,
    `${OTHER_MEMBER_ID}_pin`,
    { cipherBody: 'AQ==', wrappedKeys: {} },
    { cipherBody: 'Ag==' },
  ],
])('%s', (collectionName, ownId, otherMembersId, fields, changedFields) => {
  const documentPath = `${collectionName}/${ownId}`;

  it('is created by its owner alone', async () => {
    const createAsCaller = (caller: CallerName): Promise<void> =>
      setDoc(doc(rules.callers[caller], documentPath), buildSyncedDocument(fields));

    for (const caller of NON_OWNER_CALLERS) await assertFails(createAsCaller(caller));
    await assertSucceeds(createAsCaller('owner'));
  });

  it('is read by its owner alone', async () => {
    await rules.seedDocument(documentPath, buildSyncedDocument(fields));

    expect(await getReaders(documentPath)).toEqual(['owner']);
  });

  it('is updated by its owner alone', async () => {
    await rules.seedDocument(documentPath, buildSyncedDocument(fields));
    const updateAsCaller = (caller: CallerName): Promise<void> =>
      updateDoc(doc(rules.callers[caller], documentPath), buildSyncedUpdate(changedFields));

    for (const caller of NON_OWNER_CALLERS) await assertFails(updateAsCaller(caller));
    await assertSucceeds(updateAsCaller('owner'));
  });

  it('cannot occupy the id of another member', async () => {
    const creation = setDoc(
      doc(rules.callers.owner, collectionName, otherMembersId),
      buildSyncedDocument(fields),
    );

    await assertFails(creation);
  });
});

describe('settings fields', () => {
  it.each([
    ['an unknown field', { role: 'admin' }],
    ['a signature over 2,000 characters', { signature: 'x'.repeat(2001) }],
    ['a toggle that is not a boolean', { notifyMail: 'yes' }],
    ['another reader', { readerIds: [OWNER_ID, OTHER_MEMBER_ID] }],
  ])('refuses %s', async (_title, fields) => {
    await rules.seedDocument(`settings/${OWNER_ID}`, buildSyncedDocument(defaultPreferences));

    const update = updateDoc(doc(rules.callers.owner, 'settings', OWNER_ID), buildSyncedUpdate(fields));

    await assertFails(update);
  });
});
