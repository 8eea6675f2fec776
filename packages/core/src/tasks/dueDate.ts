import { getDay } from '../calendar/days';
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
