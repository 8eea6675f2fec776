import { getDay } from '@waxwing/core/calendar/days';
import { toLocalTime, toTimestamp } from '@waxwing/core/calendar/timeZones';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { createDueDateOnDay, getDueDay, type DueDate } from '@waxwing/core/tasks/dueDate';

const DEFAULT_DUE_TIME_MS = 17 * HOUR_MS;

export const NO_DUE_DATE: DueDate = { dueAt: null, hasDueTime: false };

/** Keeps the time of day, across a daylight-saving change too. */
export function moveToDay({ dueAt, hasDueTime }: DueDate, day: number, timeZone: string): DueDate {
  if (dueAt === null || !hasDueTime) return createDueDateOnDay(day);
  return { dueAt: toTimestamp(day * DAY_MS + (toLocalTime(dueAt, timeZone) % DAY_MS), timeZone), hasDueTime };
}

export function toggleDueTime(dueDate: DueDate, timeZone: string): DueDate {
  const day = getDueDay(dueDate, timeZone);
  if (day === null) return dueDate;
  return dueDate.hasDueTime
    ? createDueDateOnDay(day)
    : { dueAt: toTimestamp(day * DAY_MS + DEFAULT_DUE_TIME_MS, timeZone), hasDueTime: true };
}

export function applyPickedInstant({ hasDueTime }: DueDate, instant: number, timeZone: string): DueDate {
  return hasDueTime ? { dueAt: instant, hasDueTime } : createDueDateOnDay(getDay(instant, timeZone));
}
