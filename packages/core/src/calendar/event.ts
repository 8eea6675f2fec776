import type { CryptoProvider } from '../crypto/cryptoProvider';
import { AppError } from '../errors';
import { deriveOwnedId } from '../ids';
import {
  eventFieldsSchema,
  eventLimits,
  type AttendeeResponse,
  type CalendarEvent,
  type EventFields,
  type ReminderMinutes,
} from './schema';

export function createEventFields(
  fields: Pick<EventFields, 'uid' | 'startAt' | 'endAt'> & Partial<EventFields>,
): EventFields {
  return {
    title: '',
    location: '',
    description: '',
    allDay: false,
    timeZone: 'UTC',
    recurrence: null,
    additionalStartAts: [],
    excludedStartAts: [],
    overrides: [],
    isPartial: false,
    reminderMin: null,
    source: null,
    attendees: [],
    organizer: null,
    responses: {},
    invitees: {},
    sequence: 0,
    stampedAt: 0,
    isCancelled: false,
    ...fields,
  };
}

/** Throws before a record is queued that the rules or other devices would refuse. */
export function validateEventFields(fields: EventFields): EventFields {
  const result = eventFieldsSchema.safeParse(fields);
  const issues = result.error?.issues ?? [];
  const isTooLong = issues.some((issue) => issue.code === 'too_big' && issue.origin === 'array');
  if (isTooLong || JSON.stringify(fields).length > eventLimits.jsonLength) {
    throw new AppError('event-too-large', 'The event exceeds eventLimits');
  }
  if (!result.success) throw new AppError('event-unreadable', `Invalid field ${issues[0]?.path.join('.')}`);
  return result.data;
}

/** The id follows from the UID, so an import, a mail and a second device all reach the same document. */
export function deriveEventId(crypto: CryptoProvider, memberId: string, uid: string): Promise<string> {
  return deriveOwnedId(crypto, memberId, uid);
}

export function isSeries(event: EventFields): boolean {
  return event.recurrence !== null || event.additionalStartAts.length > 0 || event.overrides.length > 1;
}

export function isEditableBy(event: CalendarEvent, memberId: string): boolean {
  return event.ownerId === memberId && event.invitees[memberId] === undefined;
}

/** Whether saving or deleting the event tells its attendees. */
export function sendsInvitations(event: EventFields): boolean {
  return event.organizer === null && event.attendees.length > 0;
}

export function getResponse(event: EventFields, email: string): AttendeeResponse {
  return event.responses[email] ?? 'pending';
}

/** Returns null when the member was not invited, as for the organizer. */
export function getMemberResponse(event: EventFields, memberId: string): AttendeeResponse | null {
  const invitee = event.invitees[memberId];
  return invitee ? getResponse(event, invitee.email) : null;
}

export function getMemberReminder(event: EventFields, memberId: string): ReminderMinutes {
  return (event.invitees[memberId] ?? event).reminderMin;
}

/** Whether the event counts as busy time for the member. */
export function isAttending(event: EventFields, memberId: string): boolean {
  return !event.isCancelled && getMemberResponse(event, memberId) !== 'declined';
}

/** Such a change invalidates earlier responses. Shortening a series does not count. */
export function isRescheduled(previous: EventFields, current: EventFields): boolean {
  return (
    previous.startAt !== current.startAt ||
    previous.endAt !== current.endAt ||
    previous.recurrence?.rule !== current.recurrence?.rule
  );
}
