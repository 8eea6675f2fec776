import { getDay } from '@waxwing/core/calendar/days';
import { createEventFields } from '@waxwing/core/calendar/event';
import { createEventForm, type EventForm } from '@waxwing/core/calendar/eventForm';
import { expandEvent, getOccurrence, type Occurrence } from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent, EventFields } from '@waxwing/core/calendar/schema';
import { toLocalTime, toTimestamp } from '@waxwing/core/calendar/timeZones';
import { HOUR_MS } from '@waxwing/core/limits';

/** `2027-03-14` as a day number. */
export function parseDay(date: string): number {
  return getDay(Date.parse(date), 'UTC');
}

/** `2027-03-14T09:00` on the wall clock of `timeZone`. */
export function parseLocalTime(text: string, timeZone = 'UTC'): number {
  return toTimestamp(Date.parse(`${text}Z`), timeZone);
}

export function formatLocalTime(timestamp: number, timeZone = 'UTC'): string {
  return new Date(toLocalTime(timestamp, timeZone)).toISOString().slice(0, 16);
}

/** An hour from 9:00 UTC on Monday 7 January 2030, unless `fields` says otherwise. */
export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  const { startAt = parseLocalTime('2030-01-07T09:00'), id = 'event-1', ownerId = 'owner' } = fields;
  const event = createEventFields({ uid: id, title: 'Planning', startAt, endAt: startAt + HOUR_MS });
  return { ...event, id, ownerId, readerIds: [ownerId], updatedAt: 0, ...fields };
}

export function buildSeries(rule: string, fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return buildEvent({ recurrence: { rule, count: null, untilAt: null }, ...fields });
}

/** The editor's values for `buildEvent()`, with `values` over them. */
export function buildEventForm(values: Partial<EventForm> = {}): EventForm {
  const event = buildEvent(values.startAt === undefined ? {} : { startAt: values.startAt });
  return { ...createEventForm(getOccurrence(event, event.startAt), 'UTC'), ...values };
}

/** The occurrences from `firstDate` to `lastDate`, earliest first. */
export function listOccurrences<Event extends EventFields>(
  event: Event,
  firstDate: string,
  lastDate: string,
  timeZone = 'UTC',
): Occurrence<Event>[] {
  const range = { firstDay: parseDay(firstDate), lastDay: parseDay(lastDate) };
  return expandEvent(event, range, timeZone).sort((first, second) => first.startAt - second.startAt);
}

export function listLocalStarts(
  event: EventFields,
  firstDate: string,
  lastDate: string,
  timeZone = 'UTC',
): string[] {
  return listOccurrences(event, firstDate, lastDate, timeZone).map(({ startAt }) =>
    formatLocalTime(startAt, timeZone),
  );
}

/** An iCalendar file with one VEVENT for each list of property lines. */
export function buildCalendarText(method: string, ...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', `METHOD:${method}`, ...eventLines, 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}
