import { getDay, getWeekStart } from '@waxwing/core/calendar/days';
import type { EventForm } from '@waxwing/core/calendar/eventForm';
import { serializeCalendar } from '@waxwing/core/calendar/ics/serializeCalendar';
import type { Person } from '@waxwing/core/calendar/schema';
import { getDeviceTimeZone, toTimestamp } from '@waxwing/core/calendar/timeZones';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { buildEvent, buildEventForm } from '../testing/calendar';
import type { MemberDevice } from '../testing/testDevice';
import { waitUntil } from '../testing/waitUntil';
import type { Company } from './company';

const MONDAY = 1;

function toPerson({ account }: MemberDevice): Person {
  return { name: account.displayName, email: account.email };
}

export async function seedCalendar({ backend, maya, dana, priya, tomas, yuki }: Company): Promise<void> {
  const timeZone = getDeviceTimeZone();
  const today = getDay(backend.clock.now(), timeZone);
  const monday = getWeekStart(today, MONDAY);

  function getTimes(day: number, startHour: number, endHour: number): { startAt: number; endAt: number } {
    const getTime = (hour: number): number => toTimestamp(day * DAY_MS + hour * HOUR_MS, timeZone);
    return { startAt: getTime(startHour), endAt: getTime(endHour) };
  }

  function getDates(firstDay: number, lastDay: number): Partial<EventForm> {
    return { allDay: true, startAt: firstDay * DAY_MS, endAt: lastDay * DAY_MS, reminderMin: null };
  }

  function createEvent(organizer: MemberDevice, title: string, values: Partial<EventForm>): Promise<string> {
    return organizer.session.calendar.createEvent(
      buildEventForm({ title, timeZone, reminderMin: 15, ...values }),
    );
  }

  async function sendResponse(
    attendee: MemberDevice,
    eventId: string,
    response: 'accepted' | 'declined',
  ): Promise<void> {
    await waitUntil(() => attendee.session.calendar.events.get(eventId));
    await attendee.session.calendar.respond(eventId, response);
  }

  await createEvent(maya, 'Team stand-up', {
    ...getTimes(monday - 28, 9, 9.75),
    repeat: 'weekdays',
    reminderMin: 5,
  });
  await createEvent(maya, 'One-to-one with Dana', { ...getTimes(monday - 27, 15, 15.5), repeat: 'weekly' });
  await createEvent(maya, 'Product demo', {
    ...getTimes(monday - 24, 16, 17),
    repeat: 'biweekly',
    location: 'Studio',
  });
  await createEvent(maya, 'Close the books', { ...getTimes(monday - 21, 13, 15), repeat: 'monthly' });
  await createEvent(maya, 'Call with Harbor Legal', {
    ...getTimes(today, 11, 12),
    attendees: [toPerson(priya)],
  });
  await createEvent(maya, 'Lunch with Yuki', { ...getTimes(today, 12.5, 13.5), location: 'Café Linden' });
  await createEvent(maya, 'Interview: finance lead', {
    ...getTimes(today + 1, 10, 11.5),
    location: 'Room 2',
  });
  await createEvent(maya, 'Board preparation', getTimes(today + 2, 13, 14.5));
  await createEvent(maya, 'Dentist', getTimes(today - 2, 11, 12));
  await createEvent(maya, 'Lisbon trade fair', {
    ...getDates(today + 3, today + 5),
    location: 'FIL, Lisbon',
  });
  await createEvent(maya, 'Press date', getDates(today + 12, today + 12));

  const forecastId = await createEvent(maya, 'Forecast review', {
    ...getTimes(today, 10.5, 12),
    location: 'Room 1',
    description:
      'Bring the latest numbers for the quarter.\nJoin from elsewhere: https://meet.alder.example/forecast',
    attendees: [dana, priya, tomas].map(toPerson),
  });
  await sendResponse(dana, forecastId, 'accepted');
  await sendResponse(tomas, forecastId, 'declined');
  await createEvent(tomas, 'Supplier review', {
    ...getTimes(today, 14, 15),
    attendees: [maya, yuki].map(toPerson),
  });

  const organizer = { name: 'Noor Haddad', email: 'noor@harborlegal.example' };
  const signing = buildEvent({
    ...getTimes(today + 1, 11, 12),
    uid: 'contract-signing@harborlegal.example',
    title: 'Contract signing',
    location: '14 Quay Street',
    organizer,
    attendees: [toPerson(maya)],
  });
  await backend.deliverMail({
    from: `${organizer.name} <${organizer.email}>`,
    to: maya.account.email,
    subject: 'Invitation: Contract signing',
    text: 'Hello Maya, the final copies are ready. Does this time suit you?',
    icalEvent: { method: 'REQUEST', content: serializeCalendar(signing, 'REQUEST', backend.clock.now()) },
  });
}
