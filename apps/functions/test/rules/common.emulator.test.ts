import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MINUTE_MS } from '@waxwing/core/limits';
import { readFirestoreRules } from '@waxwing/dev/emulators/firestoreProject';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  OTHER_MEMBER_ID,
  OTHER_WORKSPACE_ID,
  OWNER_ID,
  startRulesTest,
  WORKSPACE_ID,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import { doc, getDoc, setDoc, Timestamp, type DocumentData } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

/** The first section of the rules file. */
const COMMON_RULES = readFirestoreRules().split(/^ *\/\/ --- .* ---$/m)[1] ?? '';
/** Collections that use the helpers and nothing else, so that no other condition explains a denial. */
const PROBE_RULES = `
  match /items/{id} {
    allow read: if canRead();
    allow create, update: if isPrivateWrite(['title']) || isOwnersTombstone();
  }
  match /texts/{id} { allow create: if isText(request.resource.data.value, 2); }
  match /lists/{id} { allow create: if isList(request.resource.data.value, 2); }
  match /ciphertexts/{id} { allow create: if isEncryptedItem(request.resource.data, 2); }`;

function addProbeRules(commonRules: string): string {
  return `rules_version = '2';
    service cloud.firestore { match /databases/{database}/documents {\n${commonRules}\n${PROBE_RULES}\n} }`;
}

const rules = await startRulesTest();
afterAll(() => rules.stop());

const BOTH_READERS = { readerIds: [OWNER_ID, OTHER_MEMBER_ID] };
const PUBLISHED = { readerIds: [WORKSPACE_ID] };
const ENCRYPTED = { cipherBody: 'AQ', wrappedKeys: {} };
const DELETED = { deletedAt: 1 };
const FIELD_TIMES_51 = Object.fromEntries(Array.from({ length: 51 }, (_, index) => [`field${index}`, 1]));

interface RequestOptions {
  caller?: CallerName;
  collection?: string;
  idPrefix?: string;
  /** The existing document's fields, or null for none. */
  stored?: DocumentData | null;
  /** Without it, the request is a read. */
  written?: DocumentData;
  merge?: boolean;
}

type SendRequest = () => Promise<unknown>;

function buildRequest({
  caller = 'owner',
  collection = 'items',
  idPrefix = '',
  stored,
  written,
  merge = false,
}: RequestOptions): SendRequest {
  return async () => {
    const documentPath = `${collection}/${idPrefix}${randomUUID()}`;
    if (stored) await rules.seedDocument(documentPath, buildSyncedDocument(stored));
    const reference = doc(rules.callers[caller], documentPath);
    return written ? setDoc(reference, written, { merge }) : getDoc(reference);
  };
}

const buildRead = (caller: CallerName, collection: string, stored: DocumentData | null): SendRequest =>
  buildRequest({ caller, collection, stored });
const buildCreate = (fields: DocumentData, options: RequestOptions = {}): SendRequest =>
  buildRequest({ written: buildSyncedDocument(fields), ...options });
const buildUpdate = (fields: DocumentData, options: RequestOptions = {}): SendRequest =>
  buildRequest({ stored: {}, written: buildSyncedUpdate(fields), merge: true, ...options });
const buildDelete = (fields: DocumentData, options: RequestOptions = {}): SendRequest =>
  buildRequest({ stored: {}, written: buildSyncedTombstone(fields), ...options });
const buildPin = (fields: DocumentData, idPrefix = `${OWNER_ID}_`): SendRequest =>
  buildCreate({ ...ENCRYPTED, ...fields }, { collection: 'keyPins', idPrefix });

/** By the function or collection that holds it: each condition, and a request that only it denies. */
const DENIED_REQUESTS = {
  isVerifiedDevice: {
    "get(/databases/$(database)/documents/devices/$(request.auth.token.deviceId)).data.status == 'verified'":
      buildRead('revokedDevice', 'items', {}),
  },
  canRead: {
    'isVerifiedDevice()': buildRead('pendingDevice', 'items', {}),
    'resource == null': buildRead('otherMember', 'items', {}),
    'request.auth.uid in resource.data.readerIds': buildRead('otherMember', 'items', {}),
  },
  canReadAsWorkspaceMember: {
    'isVerifiedDevice()': buildRead('pendingDevice', 'members', PUBLISHED),
    'request.auth.token.workspaceId in resource.data.readerIds': buildRead(
      'otherWorkspace',
      'members',
      PUBLISHED,
    ),
  },
  isOwnersWrite: {
    'isVerifiedDevice()': buildCreate({}, { caller: 'revokedDevice' }),
    'data.ownerId == request.auth.uid': buildCreate({ ownerId: OTHER_MEMBER_ID }),
    'data.workspaceId == request.auth.token.workspaceId': buildCreate({ workspaceId: OTHER_WORKSPACE_ID }),
    'data.formatVersion == 1': buildCreate({ formatVersion: 2 }),
    'data.syncedAt == request.time': buildCreate({ syncedAt: Timestamp.fromMillis(0) }),
    'data.updatedAt <= request.time.toMillis() + 60000': () =>
      buildCreate({ updatedAt: Date.now() + 2 * MINUTE_MS })(),
    'data.fieldTimes is map': buildCreate({ fieldTimes: 'none' }),
    'data.fieldTimes.size() <= 50': buildCreate({ fieldTimes: FIELD_TIMES_51 }),
  },
  isNextRevisionByOwner: {
    'isOwnersWrite()': buildUpdate({}, { caller: 'revokedDevice' }),
    'resource.data.ownerId == request.auth.uid': buildDelete(
      { ownerId: OTHER_MEMBER_ID },
      { caller: 'otherMember' },
    ),
    'request.resource.data.revision == resource.data.revision + 1': buildUpdate({ revision: 3 }),
  },
  isOwnersCreate: {
    'resource == null': buildCreate({}, { stored: {} }),
    'isOwnersWrite()': buildCreate({ ownerId: OTHER_MEMBER_ID }),
    'data.revision == 1': buildCreate({ revision: 2 }),
    'isNextRevisionByOwner()': buildCreate({}, { stored: DELETED }),
    'resource.data.deletedAt != null': buildCreate({ revision: 2 }, { stored: BOTH_READERS }),
    'data.deletedAt == null': buildCreate(DELETED),
    'data.readerIds == readerIds': buildCreate(BOTH_READERS),
    'data.keys().hasOnly(getMetadataFields().concat(fields))': buildCreate({ role: 'admin' }),
  },
  isOwnersUpdate: {
    'isNextRevisionByOwner()': buildUpdate(
      { title: 'Taken' },
      { caller: 'otherMember', stored: BOTH_READERS },
    ),
    'resource.data.deletedAt == null': buildUpdate({ title: 'Back' }, { stored: DELETED }),
    "request.resource.data.diff(resource.data).affectedKeys() .hasOnly(['revision', 'updatedAt', 'fieldTimes', 'syncedAt'].concat(fields))":
      buildUpdate(BOTH_READERS),
  },
  isOwnersTombstone: {
    'isNextRevisionByOwner()': buildDelete({}, { caller: 'otherMember' }),
    'request.resource.data.deletedAt == request.resource.data.updatedAt': buildDelete(DELETED),
    'request.resource.data.readerIds == resource.data.readerIds': buildDelete({ readerIds: [] }),
    'request.resource.data.keys().hasOnly(getMetadataFields())': buildDelete({ title: 'Kept' }),
  },
  isPrivateWrite: {
    'isOwnersCreate(fields, [request.auth.uid])': buildCreate(BOTH_READERS),
    'isOwnersUpdate(fields)': buildUpdate(BOTH_READERS),
  },
  isText: {
    'value is string': buildCreate({ value: [] }, { collection: 'texts' }),
    'value.size() <= maxLength': buildCreate({ value: 'abc' }, { collection: 'texts' }),
  },
  isList: {
    'value is list': buildCreate({ value: '' }, { collection: 'lists' }),
    'value.size() <= maxLength': buildCreate({ value: [1, 2, 3] }, { collection: 'lists' }),
  },
  isEncryptedItem: {
    'isText(data.cipherBody, maxLength)': buildCreate(
      { ...ENCRYPTED, cipherBody: 'AQA' },
      { collection: 'ciphertexts' },
    ),
    'data.wrappedKeys.keys().hasOnly(data.readerIds)': buildCreate(
      { ...ENCRYPTED, wrappedKeys: { [OTHER_MEMBER_ID]: {} } },
      { collection: 'ciphertexts' },
    ),
  },
  workspaces: { 'canReadAsWorkspaceMember()': buildRead('otherWorkspace', 'workspaces', PUBLISHED) },
  members: { 'canReadAsWorkspaceMember()': buildRead('otherWorkspace', 'members', PUBLISHED) },
  publicKeys: {
    'canReadAsWorkspaceMember()': buildRead('signedOut', 'publicKeys', PUBLISHED),
    'resource == null': buildRead('otherWorkspace', 'publicKeys', PUBLISHED),
    'isVerifiedDevice()': buildRead('pendingDevice', 'publicKeys', null),
  },
  devices: { 'request.auth.token.deviceId == deviceId': buildRead('otherMember', 'devices', {}) },
  revocations: { 'canRead()': buildRead('otherMember', 'revocations', {}) },
  keyPins: {
    'canRead()': buildRead('otherMember', 'keyPins', {}),
    "isPrivateWrite(['cipherBody', 'wrappedKeys'])": buildPin(BOTH_READERS),
    "pinId.split('_')[0] == request.auth.uid": buildPin({}, `${OTHER_MEMBER_ID}_`),
    'isEncryptedItem(request.resource.data, 10000)': buildPin({ cipherBody: 'A'.repeat(10_001) }),
  },
};

/** Without one of these the next condition raises an error, which also denies, so no request tells them apart. */
const TYPE_GUARDS: [scope: string, condition: string][] = [
  ['isVerifiedDevice', 'request.auth != null'],
  ['isOwnersWrite', 'data.updatedAt is number'],
  ['isOwnersUpdate', 'resource != null'],
  ['isEncryptedItem', 'data.wrappedKeys is map'],
  ['devices', 'request.auth != null'],
];

const cases = Object.entries(DENIED_REQUESTS).flatMap(([scope, requests]) =>
  Object.entries(requests).map(([condition, sendRequest]) => ({ scope, condition, sendRequest })),
);
const oneLineRules = COMMON_RULES.replace(/^\s*\/\/.*$/gm, '').replace(/\s+/g, ' ');

function loosenCondition(source: string, scope: string, condition: string): string {
  const scopeIndex = source.search(new RegExp(`function ${scope}\\(|match /${scope}/`));
  const conditionIndex = source.indexOf(condition, scopeIndex);
  if (scopeIndex < 0 || conditionIndex < 0) throw new Error(`${scope} has no condition ${condition}`);
  return `${source.slice(0, conditionIndex)}true${source.slice(conditionIndex + condition.length)}`;
}

describe('the shared rules', () => {
  beforeAll(() => rules.replaceRules(addProbeRules(COMMON_RULES)));

  it.each(cases)('deny a request that fails $condition in $scope', ({ sendRequest }) =>
    assertFails(sendRequest()),
  );
});

describe('a loosened condition', () => {
  it.each(cases)(
    'lets the request for $condition in $scope pass',
    async ({ scope, condition, sendRequest }) => {
      await rules.replaceRules(addProbeRules(loosenCondition(oneLineRules, scope, condition)));

      await assertSucceeds(sendRequest());
    },
  );

  it('is tried for every condition', () => {
    const conditions = [...cases.map(({ scope, condition }) => [scope, condition] as const), ...TYPE_GUARDS];

    const remainder = conditions.reduce(
      (source, [scope, condition]) => loosenCondition(source, scope, condition),
      oneLineRules,
    );

    expect(
      remainder.match(/.{30}([=!<>]=|[<>]| in | is |\.has|(?<!function )\b(is|can)[A-Z]).{30}/g),
    ).toBeNull();
  });
});
