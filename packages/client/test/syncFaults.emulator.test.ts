import { getReactionKey } from '@waxwing/client/chat/messageStore';
import type { Session } from '@waxwing/client/session';
import { countReactions } from '@waxwing/core/chat/message';
import type { ChatReaction } from '@waxwing/core/chat/schema';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { getOccurrence } from '@waxwing/core/calendar/occurrences';
import { buildEventForm } from '@waxwing/dev/testing/calendar';
import { getChatId, receiveMessage, sendText } from '@waxwing/dev/testing/chatBuilders';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { endFaults } from '@waxwing/dev/testing/convergence/faults';
import { writeDraft } from '@waxwing/dev/testing/mail';
import { getContacts, getFailures, getQueue } from '@waxwing/dev/testing/syncState';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, assert, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [phone, dana] = workspace.devices;
const tablet = await addDevice(phone);
const conversationId = getChatId(phone, dana);

const loadDocument = async (documentPath: string): Promise<Record<string, unknown> | undefined> =>
  (await backend.firestore.doc(documentPath).get()).data();

afterEach(async () => {
  for (const device of [phone, tablet]) {
    device.clock.offsetMs = 0;
    device.keyValueStore.shouldFail = () => false;
    endFaults(device);
    await device.session.connection.connect();
    await device.waitUntilReplayed();
  }
});

async function createSyncedContact(): Promise<string> {
  const id = await getContacts(phone).create(buildContactFields());
  await phone.waitUntilReplayed();
  await waitUntil(() => getContacts(tablet).get(id));
  return id;
}

describe('a device clock that is set hours ahead', () => {
  it('does not keep an edit queued while the device stays online', async () => {
    const id = await createSyncedContact();
    phone.clock.offsetMs = 5 * HOUR_MS;

    await getContacts(phone).update(id, { company: 'Alder' });

    await expect.poll(() => loadDocument(`contacts/${id}`)).toMatchObject({ company: 'Alder' });
  });

  it('does not keep an edit queued after the clock is set right again', async () => {
    const id = await createSyncedContact();
    phone.goOffline();
    phone.clock.offsetMs = 5 * HOUR_MS;
    await getContacts(phone).update(id, { company: 'Alder' });
    phone.clock.offsetMs = 0;

    phone.goOnline();

    await expect.poll(() => loadDocument(`contacts/${id}`)).toMatchObject({ company: 'Alder' });
  });

  it("does not make the device skip other devices' changes", async () => {
    const id = await createSyncedContact();
    phone.clock.offsetMs = 5 * HOUR_MS;
    getContacts(phone).retrySync();
    await getContacts(phone).waitUntilSynced();
    await phone.restart();

    await getContacts(tablet).update(id, { company: 'Alder' });

    await expect.poll(() => getContacts(phone).get(id)?.company).toBe('Alder');
  });

  it('does not let a repeated replay undo a later edit', async () => {
    const id = await createSyncedContact();
    phone.goOffline();
    phone.clock.offsetMs = 5 * HOUR_MS;
    await getContacts(phone).update(id, { company: 'Earlier' });
    phone.keyValueStore.shouldFail = (operation, key) =>
      operation === 'write' && key.includes('records/contacts');
    phone.goOnline();
    await waitUntil(() => getContacts(tablet).get(id)?.company === 'Earlier');
    await getContacts(tablet).update(id, { company: 'Later' });
    await tablet.waitUntilReplayed();

    phone.keyValueStore.shouldFail = () => false;
    await phone.waitUntilReplayed();

    expect((await loadDocument(`contacts/${id}`))?.company).toBe('Later');
  });

  it('does not let a repeated operation undo a later edit', async () => {
    const getName = ({ session, account }: MemberDevice) =>
      session.members.get(account.memberId)?.displayName;
    phone.clock.offsetMs = 5 * HOUR_MS;
    phone.fetch = async (input, init) => {
      const response = await fetch(input, init);
      if (!response.ok || !JSON.stringify(init).includes('setDisplayName')) return response;
      phone.goOffline();
      throw new TypeError('Simulated loss of a response');
    };
    await phone.session.settings.setDisplayName('Ahead');
    await waitUntil(() => getName(tablet) === 'Ahead');
    await tablet.session.settings.setDisplayName('On time');
    await tablet.waitUntilReplayed();

    endFaults(phone);
    await phone.waitUntilReplayed();

    expect(getName(phone)).toBe('On time');
  });

  it('does not hide a later edit of a chat message from its readers', async () => {
    const messageId = await sendText(phone, conversationId, 'Original');
    await receiveMessage(tablet, messageId);
    tablet.goOffline();
    phone.goOffline();
    phone.clock.offsetMs = 5 * HOUR_MS;
    await phone.session.chat.editMessage(messageId, 'Earlier');
    phone.goOnline();
    await waitUntil(() => dana.session.chat.messages.get(messageId)?.content?.text === 'Earlier');
    tablet.clock.offsetMs = 2000;
    await tablet.session.chat.editMessage(messageId, 'Later');

    tablet.goOnline();

    await expect.poll(() => dana.session.chat.messages.get(messageId)?.content?.text).toBe('Later');
  });
});

it('replaces a reaction that was made on a device whose clock was ahead', async () => {
  const messageId = await sendText(phone, conversationId, 'Lunch?');
  const getReactions = ({ session }: MemberDevice): readonly ChatReaction[] =>
    session.chat.reactionsByMessage.getGroup(getReactionKey(conversationId, messageId));
  phone.clock.offsetMs = 5 * HOUR_MS;
  await phone.session.chat.setReaction(messageId, '👍');
  await receiveMessage(tablet, messageId);
  await waitUntil(() => getReactions(tablet).length === 1);

  await tablet.session.chat.setReaction(messageId, '🎉');

  expect(countReactions(getReactions(tablet))).toMatchObject([{ emoji: '🎉' }]);
});

describe('an operation that is replayed after a later edit on another device', () => {
  const { memberId, email } = phone.account;

  async function editInTurn<const Value>(
    edit: (session: Session, value: NoInfer<Value>) => Promise<void>,
    earlierValue: Value,
    laterValue: Value,
  ): Promise<void> {
    phone.goOffline();
    await edit(phone.session, earlierValue);
    tablet.clock.offsetMs = 2000;
    await edit(tablet.session, laterValue);
    await tablet.waitUntilReplayed();
    phone.goOnline();
    await phone.waitUntilReplayed();
  }

  async function receiveInvitation() {
    const form = buildEventForm({ attendees: [{ name: 'Maya', email }] });
    const eventId = await dana.session.calendar.createEvent(form);
    await waitUntil(() => [phone, tablet].every(({ session }) => session.calendar.events.get(eventId)));
    return eventId;
  }

  it('keeps the later display name', async () => {
    await editInTurn(({ settings }, name) => settings.setDisplayName(name), 'Earlier', 'Later');

    expect(phone.session.members.get(memberId)?.displayName).toBe('Later');
  });

  it('keeps the later mute setting', async () => {
    await sendText(phone, conversationId, 'Hello');

    await editInTurn(({ chat }, isMuted) => chat.setMuted(conversationId, isMuted), false, true);

    expect(phone.session.chat.getState(conversationId).isMuted).toBe(true);
  });

  it('keeps the later response to an invitation', async () => {
    const eventId = await receiveInvitation();

    await editInTurn(({ calendar }, response) => calendar.respond(eventId, response), 'declined', 'accepted');

    expect(phone.session.calendar.events.get(eventId)?.responses[email]).toBe('accepted');
  });

  it('keeps the later reminder of an invitation', async () => {
    const eventId = await receiveInvitation();

    await editInTurn(({ calendar }, reminderMin) => calendar.setReminder(eventId, reminderMin), 5, 60);

    expect(phone.session.calendar.events.get(eventId)?.invitees[memberId]?.reminderMin).toBe(60);
  });
});

it('restores a deleted event on a device whose clock was set back', async () => {
  const { calendar } = phone.session;
  const event = calendar.events.get(await calendar.createEvent(buildEventForm()));
  assert(event);
  await phone.waitUntilReplayed();
  await tablet.restart();
  await waitUntil(() => tablet.session.calendar.events.get(event.id));
  tablet.goOffline();
  tablet.clock.offsetMs = -5 * HOUR_MS;
  await tablet.session.calendar.deleteEvent(getOccurrence(event, event.startAt), 'all');
  await tablet.session.calendar.restoreEvent(event);

  tablet.goOnline();
  await tablet.waitUntilReplayed();

  expect((await loadDocument(`events/${event.id}`))?.deletedAt).toBeNull();
});

it('deletes a chat message although another device edited it later', async () => {
  const messageId = await sendText(phone, conversationId, 'Original');
  await receiveMessage(tablet, messageId);
  phone.goOffline();
  await phone.session.chat.deleteMessage(messageId);
  tablet.clock.offsetMs = 2000;
  await tablet.session.chat.editMessage(messageId, 'Edited');
  await tablet.waitUntilReplayed();

  phone.goOnline();

  await expect.poll(() => dana.session.chat.messages.get(messageId)?.content?.isDeleted).toBe(true);
});

it('keeps the queued edit of a chat message whose deletion could not be stored', async () => {
  const messageId = await sendText(phone, conversationId, 'Original');
  await phone.waitUntilReplayed();
  phone.goOffline();
  await phone.session.chat.editMessage(messageId, 'Edited');
  await getContacts(phone).create(buildContactFields());
  let queueWriteCount = 0;
  phone.keyValueStore.shouldFail = (operation, key) =>
    operation === 'write' && key.includes('mutations') && ++queueWriteCount > 1;

  await Promise.allSettled([phone.session.chat.deleteMessage(messageId)]);

  expect(phone.session.chat.messages.get(messageId)?.content?.text).not.toBe('Original');
});

it('replays other changes past one that always times out', async () => {
  phone.fetch = async (input, init) =>
    typeof init?.body === 'string' && init.body.includes('createTask')
      ? new Response(null, { status: 504 })
      : fetch(input, init);
  await phone.session.tasks.createTask({ title: 'Book the venue' });

  const id = await getContacts(phone).create(buildContactFields({ name: 'Amir' }));

  await expect.poll(() => loadDocument(`contacts/${id}`)).toMatchObject({ name: 'Amir' });
  expect(getFailures(phone)).toMatchObject([{ code: 'offline' }]);
});

it('never sends a creation that was discarded after its first attempt', async () => {
  phone.goOffline({ isReported: false });
  const discardedId = await getContacts(phone).create(buildContactFields());
  await waitUntil(() => phone.session.sync.queue.discard(getQueue(phone)[0]?.id ?? ''));

  phone.goOnline();
  await createSyncedContact();

  expect(await loadDocument(`contacts/${discardedId}`))?.toBeUndefined();
});

it("undoes offline a send whose replay could not get the members' current keys", async () => {
  const draft = await writeDraft(phone, { to: [dana.account.email], subject: 'Too soon' });
  phone.keyValueStore.shouldFail = (operation, key) =>
    operation === 'write' && key.includes('records/members');
  await dana.session.settings.setDisplayName('Dana W.');
  await waitUntil(() => phone.session.members.status.getState().errorCode);
  await phone.session.mail.outbox.send(draft);
  await waitUntil(() => phone.session.mail.messages.getConfirmed(draft.id));
  phone.goOffline();

  await phone.session.mail.outbox.cancel(draft.id);

  expect(phone.session.mail.messages.get(draft.id)?.status).toBe('draft');
});

it('keeps a key pin that the server dropped, also in a full resync', async () => {
  await sendText(phone, conversationId, 'Hello');
  await phone.waitUntilReplayed();
  const pin = phone.session.keyring.pins.getPin(dana.account.memberId);
  assert(pin);
  phone.goOffline();
  await phone.session.storage.write('progress/keyPins', {
    cursor: Date.now() - 91 * DAY_MS,
    backfillPosition: 'complete',
  });
  await backend.firestore.doc(`keyPins/${pin.id}`).delete();
  await phone.restart();

  phone.goOnline();
  await phone.session.keyring.pins.records.waitUntilSynced();

  expect(phone.session.keyring.pins.records.getConfirmed(pin.id)?.keyId).toBe(pin.keyId);
});
