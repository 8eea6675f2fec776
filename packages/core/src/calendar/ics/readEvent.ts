import ICAL from 'ical.js';
import { emailAddressSchema } from '../../emailAddress';
import { AppError } from '../../errors';
import { DAY_MS, SECOND_MS } from '../../limits';
import { getModulo } from '../days';
import { createEventFields } from '../event';
import { getUntilAt } from '../eventForm';
import { createRecurrence, fromIcalTime } from '../recurrence';
import {
  eventLimits,
  REMINDER_MINUTES,
  type AttendeeResponse,
  type EventFields,
  type EventTimes,
  type Person,
  type Recurrence,
  type ReminderMinutes,
} from '../schema';
import { toLocalTime, toTimestamp } from '../timeZones';
import type { ResolvedTime, ResolveTime } from './resolveTimeZone';

export interface ReadContext {
  resolveTime: ResolveTime;
  /** The zone of a time that names none. */
  defaultZone: string;
}

export interface EventTime extends ResolvedTime {
  isDate: boolean;
}

/** One VEVENT. A reply or a cancellation may have no times. */
export interface EventComponent extends Pick<
  EventFields,
  'uid' | 'title' | 'organizer' | 'attendees' | 'responses' | 'sequence' | 'stampedAt' | 'isCancelled'
> {
  recurrenceId: EventTime | null;
  /** RANGE=THISANDFUTURE on the RECURRENCE-ID. */
  includesFollowing: boolean;
  fields: EventFields | null;
}

const RESPONSES_BY_STATUS: Record<string, AttendeeResponse> = { ACCEPTED: 'accepted', DECLINED: 'declined' };

function readText(component: ICAL.Component, name: string, maxLength: number): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? value.trim().slice(0, maxLength) : '';
}

function readParameter(property: ICAL.Property, name: string): string {
  const value: unknown = property.getFirstParameter(name);
  return typeof value === 'string' ? value : '';
}

/** Reads jCal text, since ical.js would silently turn 31 February into March and an unknown zone into none. */
function parseTime(text: string, tzid: string, context: ReadContext): EventTime {
  // ical.js leaves "T::" behind a date that lacks VALUE=DATE.
  const match = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/i.exec(text);
  const [, date = '', time, second = '00', utcMark] = match ?? [];
  const localTime = Date.parse(`${date}T${time ?? '00:00'}:${second}Z`);
  if (Number.isNaN(localTime) || !new Date(localTime).toISOString().startsWith(date)) {
    throw new AppError('event-unreadable', 'A date is not a valid DATE or DATE-TIME');
  }
  if (time === undefined || utcMark)
    return { timestamp: localTime, timeZone: 'UTC', isDate: time === undefined };
  if (tzid !== '') return { ...context.resolveTime(localTime, tzid), isDate: false };
  return {
    timestamp: toTimestamp(localTime, context.defaultZone),
    timeZone: context.defaultZone,
    isDate: false,
  };
}

function readTimes(component: ICAL.Component, name: string, context: ReadContext): EventTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    // A value of RDATE can be a period: its start and its end.
    const values = (property.toJSON() as unknown[]).slice(3).map((value) => String([value].flat()[0]));
    return values.map((value) => parseTime(value, readParameter(property, 'tzid'), context));
  });
}

/** The start of the series' occurrence that an EXDATE, RDATE or RECURRENCE-ID names, whatever its value type. */
export function alignToSeries(
  time: EventTime,
  series: Pick<EventFields, 'startAt' | 'allDay' | 'timeZone'>,
): number {
  if (series.allDay) return Math.floor(toLocalTime(time.timestamp, time.timeZone) / DAY_MS) * DAY_MS;
  if (!time.isDate) return time.timestamp;
  const timeOfDay = getModulo(toLocalTime(series.startAt, series.timeZone), DAY_MS);
  return toTimestamp(time.timestamp + timeOfDay, series.timeZone);
}

function readEventTimes(component: ICAL.Component, start: EventTime, context: ReadContext): EventTimes {
  const [end] = readTimes(component, 'dtend', context);
  const duration = component.getFirstPropertyValue('duration');
  const durationMs = duration instanceof ICAL.Duration ? duration.toSeconds() * SECOND_MS : 0;
  const endAt = end?.timestamp ?? start.timestamp + durationMs;
  if (endAt < start.timestamp) throw new AppError('event-unreadable', 'DTEND is before DTSTART');

  // Outlook can write an all-day event as midnight to midnight in the organizer's zone.
  const allDay =
    start.isDate || readText(component, 'x-microsoft-cdo-alldayevent', 10).toUpperCase() === 'TRUE';
  if (!allDay) return { startAt: start.timestamp, endAt, allDay };
  const startAt = Math.round(toLocalTime(start.timestamp, start.timeZone) / DAY_MS) * DAY_MS;
  const dayCount = Math.max(1, Math.round((endAt - start.timestamp) / DAY_MS));
  return { startAt, endAt: startAt + (dayCount - 1) * DAY_MS, allDay };
}

function readRecurrence(component: ICAL.Component, event: EventFields): Recurrence | null {
  const rule = component.getFirstPropertyValue('rrule');
  if (!(rule instanceof ICAL.Recur)) return null;
  if (!rule.freq || component.getAllProperties('rrule').length > 1 || component.hasProperty('exrule')) {
    throw new AppError('event-repeat-unsupported', 'The event has no FREQ, a second RRULE or an EXRULE');
  }
  const { count, until } = rule;
  let untilAt: number | null = null;
  if (until && (until.isDate || event.allDay)) {
    untilAt = getUntilAt(Math.floor(fromIcalTime(until) / DAY_MS), event.allDay, event.timeZone);
  } else if (until) {
    untilAt = toTimestamp(
      fromIcalTime(until),
      until.zone === ICAL.Timezone.utcTimezone ? 'UTC' : event.timeZone,
    );
  }
  rule.count = null;
  rule.until = null;
  return createRecurrence({ rule: rule.toString(), count: count || null, untilAt }, event);
}

/** The first alarm that is relative to the start, rounded to the nearest reminder that the app offers. */
function readReminder(component: ICAL.Component): ReminderMinutes {
  const trigger = component
    .getAllSubcomponents('valarm')
    .map((alarm) => alarm.getFirstPropertyValue('trigger'))
    .find((value) => value instanceof ICAL.Duration);
  if (trigger === undefined) return null;
  const getDistance = (minutes: number): number => Math.abs(minutes + trigger.toSeconds() / 60);
  return REMINDER_MINUTES.reduce((nearest, minutes) =>
    getDistance(minutes) < getDistance(nearest) ? minutes : nearest,
  );
}

/** Returns null for a room or another participant without a mail address. */
function readPerson(property: ICAL.Property): Person | null {
  const address = String(property.getFirstValue()).replace(/^mailto:/i, '');
  const email =
    emailAddressSchema.safeParse(address).data ??
    emailAddressSchema.safeParse(readParameter(property, 'email')).data;
  if (email === undefined) return null;
  const name = readParameter(property, 'cn').trim().slice(0, 200);
  return { email, name: name.toLowerCase() === email ? '' : name };
}

function readAttendees(component: ICAL.Component): Pick<EventFields, 'attendees' | 'responses'> {
  const attendees = new Map<string, Person>();
  const responses: EventFields['responses'] = {};
  for (const property of component.getAllProperties('attendee').slice(0, eventLimits.attendeeCount)) {
    const person = readPerson(property);
    if (person === null) continue;
    attendees.set(person.email, person);
    const response = RESPONSES_BY_STATUS[readParameter(property, 'partstat').toUpperCase()];
    if (response) responses[person.email] = response;
  }
  return { attendees: [...attendees.values()], responses };
}

export function readEventComponent(component: ICAL.Component, context: ReadContext): EventComponent {
  const [start] = readTimes(component, 'dtstart', context);
  const organizer = component.getFirstProperty('organizer');
  const recurrenceIdProperty = component.getFirstProperty('recurrence-id');
  const title = readText(component, 'summary', eventLimits.titleLength);
  const stamp = component.getFirstProperty('dtstamp')?.toJSON() as unknown[] | undefined;
  const header = {
    // Without a UID, the start and the title recognize the event in a second import.
    uid: readText(component, 'uid', eventLimits.uidLength) || `${start?.timestamp}-${title}`,
    title,
    organizer: organizer && readPerson(organizer),
    ...readAttendees(component),
    sequence: Number(component.getFirstPropertyValue('sequence')) || 0,
    stampedAt: Date.parse(String(stamp?.[3])) || 0,
    isCancelled: readText(component, 'status', 20).toUpperCase() === 'CANCELLED',
  };
  const identity = {
    recurrenceId: readTimes(component, 'recurrence-id', context)[0] ?? null,
    includesFollowing: recurrenceIdProperty !== null && readParameter(recurrenceIdProperty, 'range') !== '',
  };
  if (start === undefined) return { ...header, ...identity, fields: null };

  const times = readEventTimes(component, start, context);
  const event = createEventFields({
    ...header,
    ...times,
    timeZone: times.allDay ? 'UTC' : start.timeZone,
    location: readText(component, 'location', eventLimits.locationLength),
    description: readText(component, 'description', eventLimits.descriptionLength),
    reminderMin: readReminder(component),
  });
  const readStarts = (name: string): number[] =>
    readTimes(component, name, context).map((time) => alignToSeries(time, event));
  const fields = {
    ...event,
    recurrence: identity.recurrenceId ? null : readRecurrence(component, event),
    additionalStartAts: readStarts('rdate').filter((startAt) => startAt !== event.startAt),
    excludedStartAts: readStarts('exdate'),
  };
  return { ...header, ...identity, fields };
}
