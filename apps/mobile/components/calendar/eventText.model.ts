import { getCoveredDays, getDay } from '@waxwing/core/calendar/days';
import {
  getRepeatOption,
  parseRule,
  WEEKDAY_CODES,
  type RepeatOption,
} from '@waxwing/core/calendar/repeatOptions';
import {
  REMINDER_MINUTES,
  type EventFields,
  type EventTimes,
  type Person,
  type ReminderMinutes,
} from '@waxwing/core/calendar/schema';
import { DAY_MS } from '@waxwing/core/limits';
import type { Option } from '@waxwing/ui';
import type { Formatters } from '../shared/formatters';
import { formatCount } from '../shared/text';

/** 4 January 1970. */
const FIRST_SUNDAY = 3;

export const REPEAT_LABELS: Record<RepeatOption, string> = {
  none: 'Does not repeat',
  daily: 'Every day',
  weekdays: 'Every weekday',
  weekly: 'Every week',
  biweekly: 'Every 2 weeks',
  monthly: 'Every month',
  yearly: 'Every year',
  custom: 'Custom',
};

const UNIT_NAMES: Record<string, string> = {
  SECONDLY: 'second',
  MINUTELY: 'minute',
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};

const POSITION_NAMES: Record<string, string> = {
  '1': 'the first ',
  '2': 'the second ',
  '3': 'the third ',
  '4': 'the fourth ',
  '5': 'the fifth ',
  '-1': 'the last ',
};

export function getEventTitle({ title }: { title: string }): string {
  return title || 'No title';
}

export function getPersonName({ name, email }: Person): string {
  return name || email;
}

export function formatCalendarDay(
  formatters: Formatters,
  day: number,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatters.formatWithOptions(day * DAY_MS, { ...options, timeZone: 'UTC' });
}

export function formatLongDay(formatters: Formatters, day: number): string {
  return formatCalendarDay(formatters, day, { weekday: 'long', day: 'numeric', month: 'long' });
}

function formatFullDay(formatters: Formatters, day: number, length: 'long' | 'short'): string {
  return formatCalendarDay(formatters, day, {
    weekday: length,
    day: 'numeric',
    month: length,
    year: 'numeric',
  });
}

/** The date and the time of an event, as two lines. */
export function describeTimes(times: EventTimes, formatters: Formatters): [string, string] {
  const { timeZone } = formatters.locale;
  const { firstDay, lastDay } = getCoveredDays(times, timeZone);
  const [startTime, endTime] = [times.startAt, times.endAt].map(formatters.formatTime);
  if (firstDay === lastDay) {
    const timeText = times.startAt === times.endAt ? `${startTime}` : `${startTime} to ${endTime}`;
    return [formatFullDay(formatters, firstDay, 'long'), times.allDay ? 'All day' : timeText];
  }
  const firstDate = formatFullDay(formatters, firstDay, 'short');
  if (times.allDay) return [`${firstDate} to ${formatFullDay(formatters, lastDay, 'short')}`, 'All day'];
  const endDate = formatFullDay(formatters, getDay(times.endAt, timeZone), 'short');
  return [`From ${firstDate}, ${startTime}`, `to ${endDate}, ${endTime}`];
}

function describeRule(rule: string, formatters: Formatters): string {
  const { freq, interval, parts } = parseRule(rule);
  const unit = UNIT_NAMES[freq] ?? 'time';
  const period = `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
  const { BYDAY: codes = [], BYSETPOS: positions = [] } = parts;
  if (codes.length === 0 || (positions.length > 0 && codes.length > 1)) return period;
  const weekdays = codes.map((code) => {
    const day = FIRST_SUNDAY + WEEKDAY_CODES.indexOf(code.slice(-2));
    const position = POSITION_NAMES[String(positions[0] ?? Number(code.slice(0, -2)))] ?? '';
    return position + formatCalendarDay(formatters, day, { weekday: codes.length > 1 ? 'short' : 'long' });
  });
  return `${period} on ${weekdays.join(', ')}`;
}

/** Returns null for a single event. */
export function describeRepeat(event: EventFields, formatters: Formatters): string | null {
  const option = getRepeatOption(event);
  if (option === 'none') return null;
  if (event.recurrence === null) return 'On chosen dates';
  return option === 'custom' ? describeRule(event.recurrence.rule, formatters) : REPEAT_LABELS[option];
}

export function describeRepeatEnd(
  { recurrence, allDay }: EventFields,
  formatters: Formatters,
): string | null {
  if (recurrence?.count) return formatCount(recurrence.count, 'time');
  if (recurrence === null || recurrence.untilAt === null) return null;
  const day = getDay(recurrence.untilAt, allDay ? 'UTC' : formatters.locale.timeZone);
  return `Until ${formatFullDay(formatters, day, 'short')}`;
}

function describeReminder(reminderMin: ReminderMinutes, allDay: boolean, formatters: Formatters): string {
  if (reminderMin === null) return 'None';
  if (allDay) {
    const time = formatters.formatTime(new Date(2000, 0, 1, 9, -reminderMin));
    return `${reminderMin === 1440 ? 'The day before' : 'On the day'} at ${time}`;
  }
  if (reminderMin === 0) return 'At the start';
  if (reminderMin === 1440) return '1 day before';
  return reminderMin === 60 ? '1 hour before' : `${reminderMin} minutes before`;
}

export function listReminderOptions(allDay: boolean, formatters: Formatters): Option<ReminderMinutes>[] {
  return [null, ...REMINDER_MINUTES].map((value) => ({
    value,
    label: describeReminder(value, allDay, formatters),
  }));
}
