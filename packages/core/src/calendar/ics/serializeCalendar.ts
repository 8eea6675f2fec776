import ICAL from 'ical.js';
import { removeDuplicates } from '../../arrays';
import { DAY_MS } from '../../limits';
import { getResponse, isSeries } from '../event';
import { getOccurrence, type Occurrence } from '../occurrences';
import { toIcalTime } from '../recurrence';
import type { AttendeeResponse, EventFields, Person, Recurrence } from '../schema';
import { toLocalTime } from '../timeZones';
import { createTimeZoneComponent } from './timeZoneComponent';

export type CalendarMethod = 'PUBLISH' | 'REQUEST' | 'REPLY' | 'CANCEL';

const STATUS_BY_RESPONSE: Record<AttendeeResponse, string> = {
  pending: 'NEEDS-ACTION',
  accepted: 'ACCEPTED',
  declined: 'DECLINED',
};

/** A single event is written in UTC, which every reader gets right. Only a series needs its zone. */
function getWrittenZone(event: EventFields): string {
  return isSeries(event) ? event.timeZone : 'UTC';
}

function createTime(timestamp: number, isDate: boolean, timeZone: string): ICAL.Time {
  const time = toIcalTime(isDate ? timestamp : toLocalTime(timestamp, timeZone));
  time.isDate = isDate;
  if (!isDate && timeZone === 'UTC') time.zone = ICAL.Timezone.utcTimezone;
  return time;
}

function addTime(
  component: ICAL.Component,
  name: string,
  timestamp: number,
  isDate: boolean,
  timeZone: string,
): void {
  const property = component.addPropertyWithValue(name, createTime(timestamp, isDate, timeZone));
  if (!isDate && timeZone !== 'UTC') property.setParameter('tzid', timeZone);
}

/** ical.js escapes a line feed but not a carriage return, which would end the line. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function addText(component: ICAL.Component, name: string, text: string): void {
  if (text !== '') component.addPropertyWithValue(name, normalizeLineBreaks(text));
}

function addPerson(component: ICAL.Component, name: string, person: Person): ICAL.Property {
  const property = component.addPropertyWithValue(name, `mailto:${person.email.replace(/\s/g, '')}`);
  if (person.name !== '') property.setParameter('cn', normalizeLineBreaks(person.name));
  return property;
}

function createRule({ rule, count, untilAt }: Recurrence, allDay: boolean): ICAL.Recur {
  const recur = ICAL.Recur.fromString(rule);
  if (count !== null) recur.count = count;
  else if (untilAt !== null) recur.until = createTime(untilAt, allDay, 'UTC');
  return recur;
}

function addReminder(component: ICAL.Component, reminderMin: number): void {
  const alarm = component.addSubcomponent(new ICAL.Component('valarm'));
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', 'Reminder');
  alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(-60 * reminderMin));
}

function createEventComponent(
  shown: Omit<Occurrence<EventFields>, 'originalStartAt'>,
  method: CalendarMethod,
  now: number,
): ICAL.Component {
  const { event, allDay } = shown;
  const component = new ICAL.Component('vevent');
  addText(component, 'uid', event.uid);
  addTime(component, 'dtstamp', now, false, 'UTC');
  component.addPropertyWithValue('sequence', event.sequence);
  addTime(component, 'dtstart', shown.startAt, allDay, getWrittenZone(event));
  addTime(component, 'dtend', shown.endAt + (allDay ? DAY_MS : 0), allDay, getWrittenZone(event));
  addText(component, 'summary', shown.title);
  addText(component, 'location', shown.location);
  addText(component, 'description', shown.description);
  addText(component, 'status', method === 'CANCEL' || event.isCancelled ? 'CANCELLED' : 'CONFIRMED');
  if (event.organizer) addPerson(component, 'organizer', event.organizer);
  for (const attendee of event.attendees) {
    const property = addPerson(component, 'attendee', attendee);
    property.setParameter('partstat', STATUS_BY_RESPONSE[getResponse(event, attendee.email)]);
    if (method === 'REQUEST') property.setParameter('rsvp', 'TRUE');
  }
  if (method === 'PUBLISH' && event.reminderMin !== null) addReminder(component, event.reminderMin);
  return component;
}

/** The VEVENTs of one record. A reply or a cancellation for a whole series needs only the first. */
export function serializeEvent(event: EventFields, method: CalendarMethod, now: number): string {
  const timeZone = getWrittenZone(event);
  const master = createEventComponent({ ...event, event }, method, now);
  if (event.recurrence) master.addPropertyWithValue('rrule', createRule(event.recurrence, event.allDay));
  for (const startAt of event.additionalStartAts) addTime(master, 'rdate', startAt, event.allDay, timeZone);
  for (const startAt of event.excludedStartAts) addTime(master, 'exdate', startAt, event.allDay, timeZone);

  const includesOverrides = event.isPartial || method === 'PUBLISH' || method === 'REQUEST';
  const overrides = (includesOverrides ? event.overrides : []).map(({ originalStartAt }) => {
    const component = createEventComponent(getOccurrence(event, originalStartAt), method, now);
    addTime(component, 'recurrence-id', originalStartAt, event.allDay, timeZone);
    return component;
  });
  return (event.isPartial ? overrides : [master, ...overrides])
    .map((component) => `${component.toString()}\r\n`)
    .join('');
}

/** Wraps the results of `serializeEvent` for `events`, which a large export produces in slices. */
export function wrapCalendar(
  events: readonly EventFields[],
  eventTexts: readonly string[],
  method: CalendarMethod,
  now: number,
): string {
  const zoneTexts = removeDuplicates(events.map(getWrittenZone))
    .filter((timeZone) => timeZone !== 'UTC')
    .map((timeZone) => `${createTimeZoneComponent(timeZone, new Date(now).getUTCFullYear()).toString()}\r\n`);
  const header = `BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Waxwing//Calendar//EN\r\nMETHOD:${method}\r\n`;
  return `${header}${zoneTexts.join('')}${eventTexts.join('')}END:VCALENDAR\r\n`;
}

export function serializeCalendar(event: EventFields, method: CalendarMethod, now: number): string {
  return wrapCalendar([event], [serializeEvent(event, method, now)], method, now);
}
