import { getRelevantOccurrence } from '@waxwing/core/calendar/occurrences';
import { getDay } from '@waxwing/core/calendar/days';
import { serializeCalendar } from '@waxwing/core/calendar/ics/serializeCalendar';
import { isSeries } from '@waxwing/core/calendar/event';
import type { EventFields } from '@waxwing/core/calendar/schema';
import type { CalendarMail } from './eventDocuments';

const MAIL_KINDS = {
  invitation: { method: 'REQUEST', subject: 'Invitation', sentence: 'invites you to' },
  update: { method: 'REQUEST', subject: 'Updated invitation', sentence: 'changed' },
  cancellation: { method: 'CANCEL', subject: 'Cancelled', sentence: 'cancelled' },
  accepted: { method: 'REPLY', subject: 'Accepted', sentence: 'accepted' },
  declined: { method: 'REPLY', subject: 'Declined', sentence: 'declined' },
} as const;

export type CalendarMailKind = keyof typeof MAIL_KINDS;

interface CalendarMailRequest {
  id: string;
  kind: CalendarMailKind;
  senderName: string;
  to: string[];
  event: EventFields;
  now: number;
}

function formatEventTime(event: EventFields, now: number): string {
  const { startAt, endAt, allDay } = isSeries(event)
    ? getRelevantOccurrence(event, getDay(now, event.timeZone), event.timeZone)
    : event;
  const timeZone = allDay ? 'UTC' : event.timeZone;
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'full',
    timeStyle: allDay ? undefined : 'short',
  });
  return [
    formatter.formatRange(startAt, endAt),
    allDay ? '' : ` (${timeZone})`,
    isSeries(event) ? ', repeating' : '',
  ].join('');
}

/** An iMIP message, with a plain text part for mail programs that have no calendar. */
export function buildCalendarMail({
  id,
  kind,
  senderName,
  to,
  event,
  now,
}: CalendarMailRequest): CalendarMail {
  const { method, subject, sentence } = MAIL_KINDS[kind];
  const title = event.title.replace(/\s+/g, ' ');
  const lines = [`${senderName} ${sentence} "${title}".`, '', `When: ${formatEventTime(event, now)}`];
  if (event.location !== '') lines.push(`Where: ${event.location}`);
  if (method === 'REQUEST' && event.description !== '') lines.push('', event.description);
  return {
    id,
    to,
    subject: `${subject}: ${title}`,
    text: lines.join('\n'),
    icalEvent: { method, content: serializeCalendar(event, method, now) },
  };
}
