import {
  DAYS_PER_WEEK,
  getDay,
  getDayOfMonth,
  getMonthIndex,
  getMonthStart,
  getWeekStart,
  type DayRange,
} from '@waxwing/core/calendar/days';
import { toLocalTime, toTimestamp } from '@waxwing/core/calendar/timeZones';
import { DAY_MS, MINUTE_MS } from '@waxwing/core/limits';
import type { Formatters } from '../shared/formatters';
import { formatCalendarDay } from './eventText.model';

export type CalendarView = 'day' | 'week' | 'month';

export interface DaySelection {
  selectedDay: number;
  today: number;
  onSelectDay: (day: number) => void;
}

export const SLOT_MINUTES = 30;
const DEFAULT_START_MINUTE = 9 * 60;

/** Numbers the pages of a view, so that adjacent pages differ by 1. */
export function getPageIndex(view: CalendarView, day: number, firstWeekday: number): number {
  if (view === 'month') return getMonthIndex(day);
  return view === 'day'
    ? day
    : (getWeekStart(day, firstWeekday) - getWeekStart(0, firstWeekday)) / DAYS_PER_WEEK;
}

export function getPageRange(view: CalendarView, pageIndex: number, firstWeekday: number): DayRange {
  if (view === 'day') return { firstDay: pageIndex, lastDay: pageIndex };
  if (view === 'month')
    return { firstDay: getMonthStart(pageIndex), lastDay: getMonthStart(pageIndex + 1) - 1 };
  const firstDay = getWeekStart(0, firstWeekday) + pageIndex * DAYS_PER_WEEK;
  return { firstDay, lastDay: firstDay + DAYS_PER_WEEK - 1 };
}

/** The day to select after paging: the same weekday, or the same date as far as the month has it. */
export function getDayOnPage(
  view: CalendarView,
  pageIndex: number,
  selectedDay: number,
  firstWeekday: number,
): number {
  const { firstDay, lastDay } = getPageRange(view, pageIndex, firstWeekday);
  const offset =
    view === 'month' ? getDayOfMonth(selectedDay) - 1 : selectedDay - getWeekStart(selectedDay, firstWeekday);
  return Math.min(firstDay + offset, lastDay);
}

export function getMonthTitle(day: number, today: number, formatters: Formatters): string {
  const getYear = (value: number): number => Math.floor(getMonthIndex(value) / 12);
  return formatCalendarDay(
    formatters,
    day,
    getYear(day) === getYear(today) ? { month: 'long' } : { month: 'short', year: 'numeric' },
  );
}

export function getSlotStart(day: number, minute: number, timeZone: string): number {
  return toTimestamp(day * DAY_MS + minute * MINUTE_MS, timeZone);
}

/** The next half hour today, and 9:00 on any other day. */
export function getDefaultStart(day: number, now: number, timeZone: string): number {
  if (day !== getDay(now, timeZone)) return getSlotStart(day, DEFAULT_START_MINUTE, timeZone);
  const slotMs = SLOT_MINUTES * MINUTE_MS;
  return now + slotMs - (toLocalTime(now, timeZone) % slotMs);
}
