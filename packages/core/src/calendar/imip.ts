import { hasErrorCode } from '../errors';
import { isRescheduled, validateEventFields } from './event';
import {
  applyOccurrenceComponent,
  assembleEvent,
  isSkippedEvent,
  openCalendarFile,
  readEventText,
} from './ics/parseCalendar';
import { alignToSeries, type EventComponent } from './ics/readEvent';
import { getOccurrence } from './occurrences';
import type { AttendeeResponse, EventFields } from './schema';
import { deleteOccurrence } from './seriesEdits';

/** A mail carries one event, so these are far above what a real one needs. */
const MAX_MESSAGE_LENGTH = 1_000_000;
const MAX_MESSAGE_COMPONENTS = 200;
const DEFAULT_REMINDER_MIN = 15;

/** The text/calendar part of a mail (RFC 6047): the VEVENTs of one UID. */
export interface CalendarMessage {
  method: string;
  /** The series' own VEVENT if the message has it, or else the first. */
  main: EventComponent;
  components: EventComponent[];
  /** Null when the message has no times, as replies and cancellations may. */
  event: EventFields | null;
}

export interface Recipient {
  memberId: string;
  email: string;
}

/** Returns null when the text holds no readable event. */
export function parseCalendarMessage(text: string, defaultZone: string): CalendarMessage | null {
  if (text.length > MAX_MESSAGE_LENGTH) return null;
  try {
    const { method, eventTexts, context } = openCalendarFile(text, defaultZone);
    // Only a series' own VEVENT has a rule to expand, and a mail has one series.
    const isOccurrence = (eventText: string): boolean => /^RECURRENCE-ID[;:]/im.test(eventText);
    const seriesText = eventTexts.find((eventText) => !isOccurrence(eventText));
    const readable = [...(seriesText ? [seriesText] : []), ...eventTexts.filter(isOccurrence)]
      .slice(0, MAX_MESSAGE_COMPONENTS)
      .map((eventText) => readEventText(eventText, context))
      .flatMap((result) => (isSkippedEvent(result) ? [] : [result]));
    const components = readable.filter(({ uid }) => uid === readable[0]?.uid);
    const main = components.find(({ recurrenceId }) => recurrenceId === null) ?? components[0];
    if (main === undefined) return null;
    const event = assembleEvent(components);
    return { method: method ?? 'PUBLISH', main, components, event: isSkippedEvent(event) ? null : event };
  } catch (error) {
    if (hasErrorCode(error, 'calendar-file-unreadable')) return null;
    throw error;
  }
}

/** The record for a first REQUEST. The organizer cannot answer for the recipient or set the reminder. */
export function createInvitedEvent(event: EventFields, { memberId, email }: Recipient): EventFields {
  return {
    ...event,
    reminderMin: null,
    responses: { ...event.responses, [email]: 'pending' },
    invitees: { [memberId]: { email, reminderMin: event.allDay ? null : DEFAULT_REMINDER_MIN } },
  };
}

/** Once an event is known, only its recorded organizer counts, whoever a later message names. */
export function isFromOrganizer(
  message: CalendarMessage,
  current: EventFields | null,
  fromAddress: string,
): boolean {
  return (current ?? message.main).organizer?.email === fromAddress.toLowerCase();
}

/** Whether the calendar already holds a later version of what the component describes. */
export function isOutdated(component: EventComponent, current: EventFields): boolean {
  if (component.recurrenceId === null) {
    if (current.isPartial) return false;
    return (component.sequence - current.sequence || component.stampedAt - current.stampedAt) < 0;
  }
  const originalStartAt = alignToSeries(component.recurrenceId, current);
  const override = current.overrides.find((candidate) => candidate.originalStartAt === originalStartAt);
  return component.sequence < (override?.sequence ?? (current.isPartial ? 0 : current.sequence));
}

function applyCancellation(current: EventFields, component: EventComponent): EventFields {
  const { recurrenceId, sequence, stampedAt } = component;
  const cancelled = { ...current, isCancelled: true, sequence, stampedAt };
  if (recurrenceId === null) return cancelled;
  const occurrence = getOccurrence(current, alignToSeries(recurrenceId, current));
  const isWholeEvent = current.isPartial
    ? current.overrides.every(({ originalStartAt }) => originalStartAt === occurrence.originalStartAt)
    : component.includesFollowing && occurrence.originalStartAt <= current.startAt;
  if (isWholeEvent) return cancelled;
  return deleteOccurrence(occurrence, component.includesFollowing ? 'following' : 'this') ?? cancelled;
}

function applySeriesRequest(current: EventFields, update: EventFields, recipient: Recipient): EventFields {
  const invited = createInvitedEvent(update, recipient);
  const invitee = current.invitees[recipient.memberId];
  if (invitee === undefined) return { ...invited, organizer: current.organizer };
  const keepsResponse = !current.isCancelled && !isRescheduled(current, update);
  const response = (keepsResponse && current.responses[invitee.email]) || 'pending';
  // Outlook sends changed occurrences in mails of their own, and leaves them out of a later series update.
  const separateOverrides = current.overrides.filter(
    ({ originalStartAt }) =>
      keepsResponse &&
      !update.overrides.some((other) => other.originalStartAt === originalStartAt) &&
      originalStartAt <= (update.recurrence?.untilAt ?? Infinity),
  );
  return {
    ...update,
    organizer: current.organizer,
    reminderMin: current.reminderMin,
    invitees: current.invitees,
    responses: { ...update.responses, [invitee.email]: response },
    overrides: [...update.overrides, ...separateOverrides],
  };
}

/** Applies the organizer's REQUEST or CANCEL to a known event. Returns null when it is outdated. */
export function applyOrganizerMessage(
  current: EventFields,
  message: CalendarMessage,
  recipient: Recipient,
): EventFields | null {
  const isForSeries = message.main.recurrenceId === null;
  const components = (isForSeries ? [message.main] : message.components).filter(
    (component) => !isOutdated(component, current),
  );
  if (components.length === 0) return null;
  if (message.method === 'CANCEL') return components.reduce(applyCancellation, current);
  if (message.method !== 'REQUEST' || message.event === null) return null;
  if (!isForSeries) return validateEventFields(components.reduce(applyOccurrenceComponent, current));
  // A cancellation that repeats the SEQUENCE and DTSTAMP of its invitation stays in force.
  const isSameVersion =
    message.main.sequence === current.sequence && message.main.stampedAt === current.stampedAt;
  if (current.isCancelled && isSameVersion) return null;
  return validateEventFields(applySeriesRequest(current, message.event, recipient));
}

/** The answer that a REPLY gives for its own sender. Tentative counts as no answer yet. */
export function getReplyResponse(
  { method, main }: CalendarMessage,
  fromAddress: string,
): AttendeeResponse | null {
  const email = fromAddress.toLowerCase();
  if (method !== 'REPLY' || !main.attendees.some((attendee) => attendee.email === email)) return null;
  return main.responses[email] ?? 'pending';
}
