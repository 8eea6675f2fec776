import { isDueToday, isPastDue } from './dueDate';
import type { Task } from './schema';

export const TASK_FILTERS = ['all', 'mine', 'dueToday', 'overdue'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

export interface TaskViewer {
  memberId: string;
  now: number;
  timeZone: string;
  isListShared(listId: string): boolean;
}

export function matchesFilter(
  task: Task,
  filter: TaskFilter,
  { memberId, now, timeZone, isListShared }: TaskViewer,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'mine':
      // Nobody else can do a task in a private list.
      return task.assigneeId === memberId || !isListShared(task.listId);
    case 'dueToday':
      return isDueToday(task, now, timeZone);
    case 'overdue':
      return task.status !== 'done' && isPastDue(task, now, timeZone);
  }
}
