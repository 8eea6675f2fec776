import { getDay } from '@waxwing/core/calendar/days';
import { getDueDay } from '@waxwing/core/tasks/dueDate';
import { taskLimits, type Task } from '@waxwing/core/tasks/schema';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import type { RecordSource } from '../sync/recordMap';

const PRIORITY_ORDER = { high: 0, normal: 1, low: 2 };

export interface TaskIndex {
  /** Keyed by `getTaskGroupKey`. Open tasks are in order of due date, done ones by latest change. */
  listIndex: GroupIndex<Task>;
  /** Open tasks by the UTC date of `dueAt`. Its store reports when `getTasksDueOn` can have changed. */
  dueIndex: GroupIndex<Task>;
  /** The open tasks that a viewer in `timeZone` sees on `day`, in days since 1970. */
  getTasksDueOn(day: number, timeZone: string): Task[];
}

/** Without `listId`, the group of all lists. `open` includes tasks in progress. */
export function getTaskGroupKey(state: 'open' | 'done', listId?: string): string {
  return listId === undefined ? state : `${state}/${listId}`;
}

function compareTasks(first: Task, second: Task): number {
  if (first.status === 'done') return second.updatedAt - first.updatedAt;
  return (
    (first.dueAt ?? taskLimits.dueAtEnd) - (second.dueAt ?? taskLimits.dueAtEnd) ||
    PRIORITY_ORDER[first.priority] - PRIORITY_ORDER[second.priority] ||
    first.createdAt - second.createdAt
  );
}

export function createTaskIndex(tasks: RecordSource<Task>): TaskIndex {
  const listIndex = createGroupIndex(tasks, {
    getKeys({ status, listId }) {
      const state = status === 'done' ? 'done' : 'open';
      return [getTaskGroupKey(state), getTaskGroupKey(state, listId)];
    },
    compare: compareTasks,
  });
  const dueIndex = createGroupIndex(tasks, {
    getKeys: ({ status, dueAt }) =>
      status === 'done' || dueAt === null ? [] : [String(getDay(dueAt, 'UTC'))],
    compare: compareTasks,
  });

  return {
    listIndex,
    dueIndex,
    getTasksDueOn: (day, timeZone) =>
      [day - 1, day, day + 1]
        .flatMap((utcDay) => dueIndex.getGroup(String(utcDay)))
        .filter((task) => getDueDay(task, timeZone) === day),
  };
}
