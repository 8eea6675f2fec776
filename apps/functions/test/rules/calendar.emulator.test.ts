import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { eventFieldsSchema } from '@waxwing/core/calendar/schema';
import { buildEvent } from '@waxwing/dev/testing/calendar';
import {
  buildSyncedDocument,
  buildSyncedTombstone,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OTHER_MEMBER_ID,
  OWNER_ID,
  startRulesTest,
  UNAUTHORIZED_CALLERS,
  type CallerName,
} from '@waxwing/dev/testing/rulesTest';
import { doc, getDoc, setDoc, updateDoc, type DocumentData } from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';

const SHARED = { readerIds: [OWNER_ID, OTHER_MEMBER_ID] };

const rules = await startRulesTest();
afterAll(() => rules.stop());

const createPath = (prefix = OWNER_ID): string => `events/${prefix}_${crypto.randomUUID()}`;
const buildDocument = (fields: DocumentData = {}): DocumentData =>
  buildSyncedDocument({ ...eventFieldsSchema.parse(buildEvent()), ...fields });
const createAs = (caller: CallerName, fields?: DocumentData, path = createPath()): Promise<void> =>
  setDoc(doc(rules.callers[caller], path), buildDocument(fields));

async function seedEvent(fields?: DocumentData): Promise<string> {
  const path = createPath();
  await rules.seedDocument(path, buildDocument(fields));
  return path;
}

describe('creating an event', () => {
  it('is allowed for its owner', () => assertSucceeds(createAs('owner')));

  it.each(NON_OWNER_CALLERS)('is denied to %s', (caller) => assertFails(createAs(caller)));

  it("is denied under another member's id", () =>
    assertFails(createAs('owner', {}, createPath(OTHER_MEMBER_ID))));

  it.each([
    SHARED,
    { invitees: { [OTHER_MEMBER_ID]: { email: 'dana@alder.example', reminderMin: null } } },
    { endAt: 0 },
    { reminderMin: 7 },
    { title: 'x'.repeat(501) },
    { unknownField: true },
  ])('is denied with invalid fields %#', (fields) => assertFails(createAs('owner', fields)));
});

describe('reading an event', () => {
  it('is allowed for an invited member', async () =>
    assertSucceeds(getDoc(doc(rules.callers.otherMember, await seedEvent(SHARED)))));

  it('is denied to a member who is not invited', async () =>
    assertFails(getDoc(doc(rules.callers.otherMember, await seedEvent()))));

  it.each(UNAUTHORIZED_CALLERS)('is denied to %s', async (caller) =>
    assertFails(getDoc(doc(rules.callers[caller], await seedEvent(SHARED)))),
  );
});

describe('changing a shared event', () => {
  const updateAs = async (caller: CallerName, fields: DocumentData): Promise<void> =>
    updateDoc(doc(rules.callers[caller], await seedEvent(SHARED)), buildSyncedUpdate(fields));
  const deleteAs = async (caller: CallerName): Promise<void> =>
    setDoc(doc(rules.callers[caller], await seedEvent(SHARED)), buildSyncedTombstone(SHARED));

  it('is allowed for its owner', () => assertSucceeds(updateAs('owner', { title: 'Renamed' })));

  it.each(NON_OWNER_CALLERS)('is denied to %s', (caller) =>
    assertFails(updateAs(caller, { title: 'Renamed' })),
  );

  it.each(['owner', 'otherMember'] as const)('does not let %s write a response', (caller) =>
    assertFails(updateAs(caller, { responses: { 'dana@alder.example': 'accepted' } })),
  );

  it('does not let the owner choose readers', () =>
    assertFails(updateAs('owner', { readerIds: [OWNER_ID] })));

  it('lets the owner delete it', () => assertSucceeds(deleteAs('owner')));

  it.each(NON_OWNER_CALLERS)('does not let %s delete it', (caller) => assertFails(deleteAs(caller)));
});

it("keeps the record of sent invitations from the event's owner", async () => {
  await rules.seedDocument('eventDeliveries/owner_1', { ownerId: OWNER_ID });
  await assertFails(getDoc(doc(rules.callers.owner, 'eventDeliveries/owner_1')));
});
