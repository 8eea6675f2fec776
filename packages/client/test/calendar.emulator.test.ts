import { createEventForm, type EventForm } from '@waxwing/core/calendar/eventForm';
import { parseCalendarMessage, type CalendarMessage } from '@waxwing/core/calendar/imip';
import { getOccurrence } from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent, Person } from '@waxwing/core/calendar/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/core/limits';
import type { OutsideMail } from '@waxwing/dev/smtp/outsideSender';
import { buildCalendarText, buildEventForm } from '@waxwing/dev/testing/calendar';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, assert, beforeAll, describe, expect, it } from 'vitest';

const ORGANIZER = 'noor@harbor.example';

const backend = await startTestBackend();
const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
  .devices;
afterAll(() => backend.stop());

const toPerson = ({ account }: MemberDevice): Person => ({ email: account.email, name: account.displayName });
const getEvent = (device: MemberDevice, id: string): CalendarEvent | undefined =>
  device.session.calendar.events.get(id);
const createOutsider = (): Person => ({ email: `${crypto.randomUUID()}@harbor.example`, name: '' });

function requireEvent(device: MemberDevice, id: string): CalendarEvent {
  const event = getEvent(device, id);
  assert(event, `eventId ${id} is not on the device`);
  return event;
}

async function createEvent(values: Partial<EventForm>, device = maya): Promise<string> {
  const id = await device.session.calendar.createEvent(buildEventForm(values));
  await device.waitUntilReplayed();
  return id;
}

async function editEvent(id: string, values: Partial<EventForm>): Promise<void> {
  const event = requireEvent(maya, id);
  const occurrence = getOccurrence(event, event.startAt);
  await maya.session.calendar.editEvent(
    occurrence,
    { ...createEventForm(occurrence, 'UTC'), ...values },
    'all',
  );
  await maya.waitUntilReplayed();
}

async function deleteEvent(id: string): Promise<void> {
  const event = requireEvent(maya, id);
  await maya.session.calendar.deleteEvent(getOccurrence(event, event.startAt), 'all');
  await maya.waitUntilReplayed();
}

async function postponeEvent(id: string): Promise<void> {
  const { startAt, endAt } = requireEvent(maya, id);
  await editEvent(id, { startAt: startAt + HOUR_MS, endAt: endAt + HOUR_MS });
}

async function readMailedMessages(address: string): Promise<(CalendarMessage | null)[]> {
  await backend.jobs.runDueJobs();
  return backend.smtpSink.getMessagesTo(address).map(({ parsed }) => {
    const content = parsed.attachments.find(({ mimeType }) => mimeType === 'text/calendar')?.content ?? '';
    return parseCalendarMessage(
      typeof content === 'string' ? content : new TextDecoder().decode(content),
      'UTC',
    );
  });
}

async function deliverCalendar(
  method: string,
  lines: string[],
  mail: Partial<OutsideMail> = {},
): Promise<void> {
  const icalEvent = { method, content: buildCalendarText(method, lines) };
  await backend.deliverMail({
    from: ORGANIZER,
    to: maya.account.email,
    subject: 'Meeting',
    text: 'Hello',
    icalEvent,
    ...mail,
  });
}

describe('an invited member', () => {
  async function inviteDana(): Promise<string> {
    const id = await createEvent({ attendees: [toPerson(dana)], reminderMin: 15 });
    await waitUntil(() => getEvent(dana, id));
    return id;
  }

  async function acceptAsDana(id: string): Promise<void> {
    await dana.session.calendar.respond(id, 'accepted');
    await waitUntil(() => getEvent(maya, id)?.responses[dana.account.email] === 'accepted');
  }

  it('gets the invitation in the app', async () => {
    const id = await inviteDana();

    expect(dana.session.calendar.unansweredIndex.getGroup('unanswered').map((event) => event.id)).toContain(
      id,
    );
  });

  it('gets no mail', async () => {
    await inviteDana();

    expect(await readMailedMessages(dana.account.email)).toEqual([]);
  });

  it('answers offline, and the organizer sees it after reconnecting', async () => {
    const id = await inviteDana();
    dana.goOffline();
    await dana.session.calendar.respond(id, 'declined');
    dana.goOnline();
    await expect.poll(() => getEvent(maya, id)?.responses).toEqual({ [dana.account.email]: 'declined' });
  });

  it('keeps the response when the title changes', async () => {
    const id = await inviteDana();
    await acceptAsDana(id);
    await editEvent(id, { title: 'Renamed' });
    expect(requireEvent(maya, id).responses).toEqual({ [dana.account.email]: 'accepted' });
  });

  it('has the response reset when the time changes', async () => {
    const id = await inviteDana();
    await acceptAsDana(id);
    await postponeEvent(id);
    await expect.poll(() => getEvent(dana, id)?.responses).toEqual({});
  });

  it("sets a reminder without changing the organizer's", async () => {
    const id = await inviteDana();
    await dana.session.calendar.setReminder(id, 60);
    await expect
      .poll(() => getEvent(maya, id))
      .toMatchObject({ reminderMin: 15, invitees: { [dana.account.memberId]: { reminderMin: 60 } } });
  });

  it('loses the event when removed from its attendees', async () => {
    const id = await inviteDana();
    await editEvent(id, { attendees: [] });
    await expect.poll(() => getEvent(dana, id)).toBeUndefined();
  });

  it('loses the event when it is deleted', async () => {
    const id = await inviteDana();
    await deleteEvent(id);
    await expect.poll(() => getEvent(dana, id)).toBeUndefined();
  });

  it('is not invited again by a rename after removing the event', async () => {
    const id = await inviteDana();
    await dana.session.calendar.removeInvitation(id);
    await dana.waitUntilReplayed();
    await editEvent(id, { title: 'Renamed' });
    expect(requireEvent(maya, id).readerIds).toEqual([maya.account.memberId]);
  });

  it("cannot publish the organizer's event", async () => {
    const eventId = await inviteDana();
    await expect(dana.session.api.callOperation('publishEvent', { eventId })).rejects.toMatchObject({
      code: 'no-access',
    });
  });

  it('loses the events of an organizer who is removed', async () => {
    const priya = await addMember(maya, 'Priya Raman');
    const id = await createEvent({ attendees: [toPerson(dana)] }, priya);
    await waitUntil(() => getEvent(dana, id));
    await maya.session.api.callOperation('removeMember', { memberId: priya.account.memberId });
    await expect.poll(() => getEvent(dana, id)).toBeUndefined();
  });
});

it('ignores an answer from a member who was not invited', async () => {
  const eventId = await createEvent({});
  await dana.session.api.callOperation('respondToEvent', {
    eventId,
    response: 'accepted',
    requestId: 'request',
    editedAt: Date.now(),
  });
  expect((await maya.session.calendar.events.fetch(eventId))?.responses).toEqual({});
});

describe('an outside attendee', () => {
  async function replyAndReadResponses(
    id: string,
    attendee: Person,
    mail: Partial<OutsideMail> = {},
  ): Promise<object | undefined> {
    const lines = [
      `UID:${requireEvent(maya, id).uid}`,
      'SEQUENCE:0',
      `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${attendee.email}`,
    ];
    await deliverCalendar('REPLY', lines, { from: attendee.email, ...mail });
    return (await maya.session.calendar.events.fetch(id))?.responses;
  }

  async function inviteAndRemoveOrganizer(name: string, startAt: number): Promise<Person> {
    const attendee = createOutsider();
    const organizer = await addMember(maya, name);
    await createEvent({ attendees: [attendee], startAt, endAt: startAt + HOUR_MS }, organizer);
    await backend.jobs.runDueJobs();
    await maya.session.api.callOperation('removeMember', { memberId: organizer.account.memberId });
    return attendee;
  }

  it('gets the update from an editor that was opened before they were invited', async () => {
    const attendee = createOutsider();
    const event = requireEvent(maya, await createEvent({}));
    const occurrence = getOccurrence(event, event.startAt);
    await editEvent(event.id, { attendees: [attendee] });
    await readMailedMessages(attendee.email);

    const form = { ...createEventForm(occurrence, 'UTC'), title: 'Site visit' };
    await maya.session.calendar.editEvent(occurrence, form, 'all');

    await expect
      .poll(async () => (await readMailedMessages(attendee.email)).at(-1)?.main.title)
      .toBe('Site visit');
  });

  it('gets a CANCEL when the organizer is removed', async () => {
    const { email } = await inviteAndRemoveOrganizer('Kofi Mensah', Date.now() + DAY_MS);

    await expect
      .poll(() => readMailedMessages(email))
      .toMatchObject([{ method: 'REQUEST' }, { method: 'CANCEL', main: { sequence: 1 } }]);
  });

  it('gets no CANCEL for a removed organizer’s past event', async () => {
    const { email } = await inviteAndRemoveOrganizer('Lena Berg', Date.now() - DAY_MS);

    expect(await readMailedMessages(email)).toMatchObject([{ method: 'REQUEST' }]);
  });

  it('gets a REQUEST, an update and a CANCEL with one UID and a rising SEQUENCE', async () => {
    const attendee = createOutsider();
    const id = await createEvent({ attendees: [attendee] });
    const main = { uid: requireEvent(maya, id).uid, organizer: toPerson(maya) };
    await readMailedMessages(attendee.email);
    await postponeEvent(id);
    await readMailedMessages(attendee.email);
    await deleteEvent(id);
    await expect
      .poll(() => readMailedMessages(attendee.email))
      .toMatchObject([
        { method: 'REQUEST', main: { ...main, sequence: 0 } },
        { method: 'REQUEST', main: { ...main, sequence: 1 } },
        { method: 'CANCEL', main: { ...main, sequence: 2 } },
      ]);
  });

  it("gets no mail for a change of the organizer's reminder", async () => {
    const attendee = createOutsider();
    await editEvent(await createEvent({ attendees: [attendee] }), { reminderMin: 60 });
    expect(await readMailedMessages(attendee.email)).toHaveLength(1);
  });

  it('updates the event with a REPLY', async () => {
    const attendee = createOutsider();
    const id = await createEvent({ attendees: [attendee] });
    expect(await replyAndReadResponses(id, attendee)).toEqual({ [attendee.email]: 'accepted' });
  });

  it('cannot be answered for by another sender', async () => {
    const attendee = createOutsider();
    const id = await createEvent({ attendees: [attendee] });
    expect(await replyAndReadResponses(id, attendee, { from: 'other@elsewhere.example' })).toEqual({});
  });

  it('does not accept a new time with a reply to the old one', async () => {
    const attendee = createOutsider();
    const id = await createEvent({ attendees: [attendee] });
    await postponeEvent(id);
    expect(await replyAndReadResponses(id, attendee)).toEqual({});
  });
});

describe('an invitation by mail', () => {
  const buildLines = (uid: string, sequence: number, organizer = ORGANIZER): string[] => [
    `UID:${uid}`,
    `SEQUENCE:${sequence}`,
    `SUMMARY:Version ${sequence}`,
    'DTSTART:20300107T090000Z',
    `ORGANIZER:mailto:${organizer}`,
  ];

  async function receiveInvitation(organizer = ORGANIZER): Promise<CalendarEvent> {
    const uid = crypto.randomUUID();
    await deliverCalendar('REQUEST', buildLines(uid, 0, organizer), { from: organizer });
    return waitUntil(() => maya.session.calendar.uidIndex.getGroup(uid)[0]);
  }

  it('is answered with a REPLY to its organizer', async () => {
    const { email } = createOutsider();
    const { id, uid } = await receiveInvitation(email);
    await maya.session.calendar.respond(id, 'accepted');
    await expect
      .poll(() => readMailedMessages(email))
      .toMatchObject([{ method: 'REPLY', main: { uid, responses: { [maya.account.email]: 'accepted' } } }]);
  });

  it('follows an update from the organizer', async () => {
    const { id, uid } = await receiveInvitation();
    await deliverCalendar('REQUEST', buildLines(uid, 1));
    await expect.poll(() => getEvent(maya, id)?.title).toBe('Version 1');
  });

  it('follows a cancellation from the organizer', async () => {
    const { id, uid } = await receiveInvitation();
    await deliverCalendar('CANCEL', buildLines(uid, 1));
    await expect.poll(() => getEvent(maya, id)?.isCancelled).toBe(true);
  });

  it.each([
    ['another sender', { from: 'other@elsewhere.example' }],
    ['a flagged mail', { authentication: 'fail' }],
  ] as const)('ignores a cancellation from %s', async (_sender, mail) => {
    const { id, uid } = await receiveInvitation();
    await deliverCalendar('CANCEL', buildLines(uid, 1), mail);
    expect((await maya.session.calendar.events.fetch(id))?.isCancelled).toBe(false);
  });

  it('stays out of the calendar when its sender is unverified', async () => {
    const uid = crypto.randomUUID();
    const from = 'sam@unverified.example';
    await deliverCalendar('REQUEST', buildLines(uid, 0, from), { from, authentication: 'none' });
    expect((await backend.firestore.collection('events').where('uid', '==', uid).get()).size).toBe(0);
  });
});

describe('reminders', () => {
  let tablet: MemberDevice;
  beforeAll(async () => {
    tablet = await addDevice(maya);
  });

  const startAt = Math.ceil(Date.now() / DAY_MS) * DAY_MS + DAY_MS;
  const listFireTimes = (id: string): number[] =>
    [...tablet.notifications.scheduled.values()]
      .filter(({ data }) => data.eventId === id)
      .map(({ fireAt }) => fireAt);

  async function createRemindedEvent(values: Partial<EventForm> = {}): Promise<string> {
    const id = await createEvent({ startAt, reminderMin: 5, ...values });
    await waitUntil(() => listFireTimes(id).length > 0);
    return id;
  }

  it('follow a change on another device', async () => {
    const id = await createRemindedEvent();
    await postponeEvent(id);
    await expect.poll(() => listFireTimes(id)).toEqual([startAt + 55 * MINUTE_MS]);
  });

  it('end with a deletion on another device', async () => {
    const id = await createRemindedEvent();
    await deleteEvent(id);
    await expect.poll(() => listFireTimes(id)).toEqual([]);
  });

  it('are refilled to 64 as time passes', async () => {
    const id = await createRemindedEvent({ repeat: 'daily' });
    tablet.clock.offsetMs = 10.5 * DAY_MS;
    await tablet.session.calendar.reminders.refresh();
    tablet.clock.offsetMs = 0;
    expect(listFireTimes(id).filter((fireAt) => fireAt > Date.now() + 10 * DAY_MS)).toHaveLength(64);
  });

  it('end when they are turned off in Settings', async () => {
    await createRemindedEvent();
    await tablet.session.settings.update({ notifyReminders: false });
    await expect.poll(() => tablet.notifications.scheduled.size).toBe(0);
  });
});

it('restores a deleted event', async () => {
  const id = await createEvent({ title: 'Restored' });
  const event = requireEvent(maya, id);
  await deleteEvent(id);
  await maya.session.calendar.restoreEvent(event);
  await maya.waitUntilReplayed();
  expect((await maya.session.calendar.events.fetch(id))?.title).toBe('Restored');
});
