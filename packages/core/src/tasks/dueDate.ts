import { getDay } from '../calendar/days';
import { toTimestamp } from '../calendar/timeZones';
import { DAY_MS } from '../limits';
import type { TaskFields } from './schema';

export type DueDate = Pick<TaskFields, 'dueAt' | 'hasDueTime'>;

/** The date on which a viewer in `timeZone` sees the task, in days since 1970. Null without a due date. */
export function getDueDay({ dueAt, hasDueTime }: DueDate, timeZone: string): number | null {
  return dueAt === null ? null : getDay(dueAt, hasDueTime ? timeZone : 'UTC');
}

export function isDueToday(dueDate: DueDate, now: number, timeZone: string): boolean {
  return getDueDay(dueDate, timeZone) === getDay(now, timeZone);
}

/** A task without a time is overdue from the next day. */
export function isPastDue({ dueAt, hasDueTime }: DueDate, now: number, timeZone: string): boolean {
  if (dueAt === null) return false;
  return hasDueTime ? dueAt < now : getDay(dueAt, 'UTC') < getDay(now, timeZone);
}

export function createDueDateOnDay(day: number): DueDate {
  return { dueAt: day * DAY_MS, hasDueTime: false };
}

/** An instant on the due date in `timeZone`, for formatters and pickers. Without a time it is noon. */
export function getDueInstant(dueAt: number, hasDueTime: boolean, timeZone: string): number {
  return hasDueTime ? dueAt : toTimestamp(dueAt + DAY_MS / 2, timeZone);
}
