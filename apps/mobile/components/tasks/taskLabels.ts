import { getDay } from '@waxwing/core/calendar/days';
import { getDueInstant, type DueDate } from '@waxwing/core/tasks/dueDate';
import type { TaskFilter, TaskViewer } from '@waxwing/core/tasks/filters';
import type { TaskList } from '@waxwing/core/tasks/schema';
import type { Formatters } from '../shared/formatters';
import { formatCount } from '../shared/text';

const WEEKDAY_NAME_DISTANCE = 6;

export const FILTER_LABELS: Record<TaskFilter, string> = {
  all: 'All',
  mine: 'Mine',
  dueToday: 'Due today',
  overdue: 'Overdue',
};

/** `17:00`, `Today`, `Friday, 09:00` or `21 Jan`. Empty without a due date. */
export function formatDueDate(
  { dueAt, hasDueTime }: DueDate,
  { now, timeZone }: Pick<TaskViewer, 'now' | 'timeZone'>,
  formatters: Formatters,
): string {
  if (dueAt === null) return '';
  const instant = getDueInstant(dueAt, hasDueTime, timeZone);
  const dayDistance = Math.abs(getDay(instant, timeZone) - getDay(now, timeZone));
  if (dayDistance === 0 && hasDueTime) return formatters.formatTime(instant);

  let dayText = formatters.formatDate(instant);
  if (dayDistance <= 1) dayText = formatters.formatDay(instant);
  else if (dayDistance <= WEEKDAY_NAME_DISTANCE)
    dayText = formatters.formatWithOptions(instant, { weekday: 'long' });
  return hasDueTime ? `${dayText}, ${formatters.formatTime(instant)}` : dayText;
}

export function describeSharing({ sharedWith }: TaskList): string {
  if (sharedWith.length === 0) return 'Only you';
  return `You and ${formatCount(sharedWith.length, 'other')}`;
}
