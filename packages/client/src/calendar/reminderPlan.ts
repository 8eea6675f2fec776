import { getDay } from '@waxwing/core/calendar/days';
import { getMemberReminder, getMemberResponse, isAttending } from '@waxwing/core/calendar/event';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent, ReminderMinutes } from '@waxwing/core/calendar/schema';
import { toTimestamp } from '@waxwing/core/calendar/timeZones';
import { HOUR_MS, MINUTE_MS } from '@waxwing/core/limits';
import type { ScheduledNotification } from '../services';
import { expandGroups, type EventIndex } from './eventIndex';

export const REMINDER_ID_PREFIX = 'event-reminder:';
/** A reminder of an all-day event counts back from this local time. */
const ALL_DAY_START_MS = 9 * HOUR_MS;
/** Widening windows, so that a full calendar expands only the next days. */
const WINDOW_DAY_COUNTS = [8, 24, 96, 272];
/** The longest reminder is one day. */
const LEAD_DAY_COUNT = 2;

const START_TEXTS: Record<NonNullable<ReminderMinutes>, string> = {
  0: 'Starts now',
  5: 'In 5 minutes',
  15: 'In 15 minutes',
  30: 'In 30 minutes',
  60: 'In 1 hour',
  1440: 'Tomorrow',
};

interface PlanOptions {
  memberId: string;
  now: number;
  timeZone: string;
  maxCount: number;
}

function hasReminder(event: CalendarEvent, memberId: string): boolean {
  // Otherwise any sender could trigger a notification by mailing an invitation.
  const isUnansweredMail = event.organizer !== null && getMemberResponse(event, memberId) === 'pending';
  return getMemberReminder(event, memberId) !== null && !isUnansweredMail && isAttending(event, memberId);
}

function createReminder(occurrence: Occurrence, { memberId, timeZone }: PlanOptions): ScheduledNotification {
  const { event, allDay, startAt, originalStartAt } = occurrence;
  const reminderMin = getMemberReminder(event, memberId) ?? 0;
  const leadMs = reminderMin * MINUTE_MS;
  const startText = allDay && reminderMin < 1440 ? 'Today' : START_TEXTS[reminderMin];
  return {
    id: `${REMINDER_ID_PREFIX}${event.id}:${originalStartAt}`,
    title: occurrence.title || 'Event',
    body: [startText, occurrence.location].filter(Boolean).join(', '),
    fireAt: allDay ? toTimestamp(startAt + ALL_DAY_START_MS - leadMs, timeZone) : startAt - leadMs,
    data: { eventId: event.id, originalStartAt: String(originalStartAt) },
  };
}

/** The nearest `maxCount` reminders within the next 400 days, earliest first. */
export function planReminders(index: EventIndex, options: PlanOptions): ScheduledNotification[] {
  const { memberId, now, timeZone, maxCount } = options;
  const reminders = new Map<string, ScheduledNotification>();
  let firstDay = getDay(now, timeZone);
  for (const dayCount of WINDOW_DAY_COUNTS) {
    const range = { firstDay, lastDay: firstDay + dayCount - 1 };
    const events = index
      .getGroups(range)
      .flat()
      .filter((event) => hasReminder(event, memberId));
    for (const occurrence of expandGroups([events], range, timeZone)) {
      const reminder = createReminder(occurrence, options);
      if (reminder.fireAt > now) reminders.set(reminder.id, reminder);
    }
    firstDay += dayCount;
    // An event of the next window can have its reminder in the last days of this one.
    const finalReminders = [...reminders.values()].filter(
      ({ fireAt }) => getDay(fireAt, timeZone) < firstDay - LEAD_DAY_COUNT,
    );
    if (finalReminders.length >= maxCount) break;
  }
  return [...reminders.values()].sort((first, second) => first.fireAt - second.fireAt).slice(0, maxCount);
}
