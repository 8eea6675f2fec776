import { getMemberResponse } from '@waxwing/core/calendar/event';
import {
  getReplyResponse,
  isFromOrganizer,
  isOutdated,
  type CalendarMessage,
} from '@waxwing/core/calendar/imip';
import { alignToSeries } from '@waxwing/core/calendar/ics/readEvent';
import { getOccurrence, getRelevantOccurrence, type Occurrence } from '@waxwing/core/calendar/occurrences';
import type { AttendeeResponse, EventFields } from '@waxwing/core/calendar/schema';
import type { Tone } from '@waxwing/ui';

export interface InvitationState {
  tag: { label: string; tone: Tone };
  /** Why the calendar does not follow this mail. */
  warning: string | null;
  /** What the card describes: the calendar's version once the mail has been applied. */
  event: EventFields | null;
  /** Null when the card offers no answer. */
  response: AttendeeResponse | null;
  canAdd: boolean;
}

interface InvitationInput {
  message: CalendarMessage;
  /** The event with the message's UID, if the calendar has it. */
  current: EventFields | null;
  fromAddress: string;
  isFlagged: boolean;
  memberId: string;
}

const REPLY_TAGS: Record<AttendeeResponse, InvitationState['tag']> = {
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  pending: { label: 'Might attend', tone: 'neutral' },
};

function getTag({ message, fromAddress }: InvitationInput): InvitationState['tag'] {
  if (message.method === 'CANCEL') return { label: 'Cancelled', tone: 'danger' };
  if (message.method === 'REQUEST')
    return { label: message.main.sequence > 0 ? 'Updated invitation' : 'Invitation', tone: 'accent' };
  const response = getReplyResponse(message, fromAddress);
  return response
    ? REPLY_TAGS[response]
    : { label: message.method === 'REPLY' ? 'Reply' : 'Event', tone: 'neutral' };
}

export function getInvitationState(input: InvitationInput): InvitationState {
  const { message, current, fromAddress, isFlagged, memberId } = input;
  const { method } = message;
  const state: InvitationState = {
    tag: getTag(input),
    warning: null,
    event: message.event,
    response: null,
    canAdd: false,
  };
  if (isFlagged)
    return { ...state, warning: 'This mail is not trusted, so it did not change your calendar.' };
  if (method !== 'REQUEST' && method !== 'CANCEL') {
    return {
      ...state,
      event: current ?? message.event,
      canAdd: method === 'PUBLISH' && !current && message.event !== null,
    };
  }
  if (current === null) {
    const isAddable = method === 'REQUEST' && message.event !== null;
    const hasOrganizer = message.main.organizer !== null;
    return {
      ...state,
      response: isAddable && hasOrganizer ? 'pending' : null,
      canAdd: isAddable && !hasOrganizer,
    };
  }

  const response = method === 'REQUEST' && !current.isCancelled ? getMemberResponse(current, memberId) : null;
  // The member answered this very invitation, which someone forwarded or a calendar service sent.
  const isSameVersion =
    method === 'REQUEST' &&
    message.main.sequence === current.sequence &&
    message.main.stampedAt === current.stampedAt;
  if (!isSameVersion && !isFromOrganizer(message, current, fromAddress)) {
    return { ...state, warning: 'This mail is not from the organizer, so it did not change your calendar.' };
  }
  let warning = isOutdated(message.main, current)
    ? 'The event has changed since this mail. These are its current details.'
    : null;
  if (current.isCancelled && method === 'REQUEST') warning = 'The organizer has since cancelled this event.';
  return { ...state, warning, event: current, response };
}

/** The occurrence that the mail is about, or the next one of its series. */
export function getMailedOccurrence(
  event: EventFields,
  { main }: CalendarMessage,
  today: number,
  timeZone: string,
): Occurrence<EventFields> {
  return main.recurrenceId
    ? getOccurrence(event, alignToSeries(main.recurrenceId, event))
    : getRelevantOccurrence(event, today, timeZone);
}
