import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { eventFieldsSchema } from '@waxwing/core/calendar/schema';
import { EMPTY_RULE } from '@waxwing/core/mail/rules';
import { defaultPreferences } from '@waxwing/core/settings/schema';
import { buildEvent } from '@waxwing/dev/testing/calendar';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import { buildTaskFields } from '@waxwing/dev/testing/tasks';
import { doc, setDoc, updateDoc, type DocumentData } from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';
import { DRAFT, FILE } from './validFields';

const rules = await startRulesTest();
afterAll(() => rules.stop());

const buildText = (length: number): string => 'x'.repeat(length);
const buildList = (length: number): string[] => Array.from({ length }, () => '');

const EVENT = eventFieldsSchema.parse(buildEvent());

interface FieldCases {
  collection: string;
  operation: 'create' | 'update';
  /** The default is a new id of the owner's. */
  id?: string;
  valid: DocumentData;
  /** Each entry breaks one condition of the rule, and no other. */
  invalid: [fieldName: string, value: unknown][];
}

const CASES: FieldCases[] = [
  {
    collection: 'settings',
    operation: 'update',
    id: OWNER_ID,
    valid: defaultPreferences,
    invalid: [
      ['notifyChat', 'yes'],
      ['notifyReminders', 'yes'],
    ],
  },
  {
    collection: 'mailMessages',
    operation: 'create',
    valid: DRAFT,
    invalid: [
      ['threadId', buildText(201)],
      ['subject', buildText(999)],
      ['to', buildList(101)],
      ['cc', buildList(101)],
      ['bcc', buildList(101)],
      ['receivedAt', 'today'],
      ['read', 'yes'],
      ['starred', 'yes'],
      ['cipherBody', buildText(750_001)],
    ],
  },
  {
    collection: 'mailMessages',
    operation: 'update',
    valid: DRAFT,
    invalid: [
      ['threadId', 'other-thread'],
      ['folder', 'inbox'],
    ],
  },
  {
    collection: 'mailMessages',
    operation: 'update',
    valid: { ...DRAFT, status: 'received', folder: 'inbox' },
    invalid: [
      ['read', 'yes'],
      ['starred', 'yes'],
    ],
  },
  {
    collection: 'mailImageSenders',
    operation: 'create',
    valid: { address: 'news@paper.example' },
    invalid: [['address', buildText(321)]],
  },
  {
    collection: 'mailLabels',
    operation: 'create',
    valid: { name: 'Tax', color: 'blue' },
    invalid: [['name', buildText(101)]],
  },
  {
    collection: 'mailRules',
    operation: 'create',
    valid: { ...EMPTY_RULE, sender: 'khan.example' },
    invalid: [
      ['sender', buildText(255)],
      ['recipient', buildText(255)],
      ['subject', buildText(201)],
      ['labelId', buildText(201)],
      ['starred', 'yes'],
    ],
  },
  {
    collection: 'mailBlocks',
    operation: 'create',
    valid: { sender: 'khan.example' },
    invalid: [['sender', buildText(321)]],
  },
  {
    collection: 'mailAutoReplies',
    operation: 'update',
    id: OWNER_ID,
    valid: { isEnabled: true, text: 'Away', startAt: 0, endAt: null },
    invalid: [
      ['isEnabled', 'yes'],
      ['text', buildText(2001)],
      ['startAt', 'today'],
      ['endAt', 'today'],
    ],
  },
  {
    collection: 'events',
    operation: 'create',
    valid: EVENT,
    invalid: [
      ['location', buildText(1001)],
      ['description', buildText(20_001)],
      ['allDay', 'yes'],
      ['isPartial', 'yes'],
      ['timeZone', buildText(101)],
      ['recurrence', { rule: buildText(501) }],
      ['additionalStartAts', buildList(5001)],
      ['excludedStartAts', buildList(5001)],
      ['overrides', buildList(1001)],
      ['attendees', buildList(101)],
      ['source', 'mail'],
      ['uid', buildText(1001)],
      ['organizer', { email: buildText(255) }],
      ['responses', []],
      ['responses', Object.fromEntries(buildList(102).map((_, index) => [`guest${index}`, 'accepted']))],
      ['sequence', 'first'],
      ['stampedAt', 'today'],
      ['isCancelled', 'yes'],
    ],
  },
  {
    collection: 'contacts',
    operation: 'create',
    valid: { ...buildContactFields(), nameKey: 'key' },
    invalid: [
      ['nameKey', buildText(201)],
      ['company', buildText(201)],
      ['notes', buildText(10_001)],
      ['emails', buildList(51)],
      ['emails', [buildText(50 * 254 + 1)]],
      ['phones', buildList(51)],
    ],
  },
  ...(['create', 'update'] as const).map((operation): FieldCases => ({
    collection: 'taskLists',
    operation,
    valid: { name: 'Launch', sharedWith: [] },
    invalid: [
      ['name', buildText(61)],
      ['readerIds', [OWNER_ID, OTHER_MEMBER_ID]],
    ],
  })),
  {
    collection: 'tasks',
    operation: 'update',
    valid: buildTaskFields(),
    invalid: [
      ['title', buildText(501)],
      ['dueAt', 0.5],
      ['dueAt', -1],
      ['dueAt', Date.UTC(10_000, 0, 1)],
      ['hasDueTime', 'yes'],
      ['priority', 'urgent'],
    ],
  },
  {
    collection: 'files',
    operation: 'create',
    valid: FILE,
    invalid: [
      ['blobId', null],
      ['sizeBytes', 0.5],
      ['sizeBytes', -1],
      ['cipherBody', buildText(100_001)],
      ['trashedAt', 'today'],
    ],
  },
  {
    collection: 'files',
    operation: 'create',
    valid: { ...FILE, kind: 'folder', blobId: null },
    invalid: [['kind', 'link']],
  },
];

describe.each(CASES)('$operation in $collection', ({ collection, operation, id, valid, invalid }) => {
  async function writeDocument(fields: DocumentData): Promise<void> {
    const reference = doc(rules.callers.owner, collection, id ?? `${OWNER_ID}_${randomUUID()}`);
    if (operation === 'create') return setDoc(reference, buildSyncedDocument({ ...valid, ...fields }));
    await rules.seedDocument(reference.path, buildSyncedDocument(valid));
    await updateDoc(reference, buildSyncedUpdate(fields));
  }

  it('is allowed with valid fields', () => assertSucceeds(writeDocument({})));

  it.each(invalid)('is denied with an invalid %s (case %#)', (fieldName, value) =>
    assertFails(writeDocument({ [fieldName]: value })),
  );
});

describe.each(['mailImageSenders', 'mailLabels', 'mailRules', 'mailBlocks'])(
  'a tombstone in %s',
  (collection) => {
    async function writeTombstone(caller: CallerName): Promise<void> {
      const documentPath = `${collection}/${randomUUID()}`;
      await rules.seedDocument(documentPath, buildSyncedDocument());
      await setDoc(doc(rules.callers[caller], documentPath), buildSyncedTombstone());
    }

    it('is allowed for the owner', () => assertSucceeds(writeTombstone('owner')));

    it('is denied to another member', () => assertFails(writeTombstone('otherMember')));
  },
);
