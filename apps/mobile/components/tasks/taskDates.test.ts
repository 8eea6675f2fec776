import { createTaskIndex } from '@waxwing/client/tasks/taskIndex';
import { createRecordMap } from '@waxwing/client/sync/recordMap';
import { toTimestamp } from '@waxwing/core/calendar/timeZones';
import { createDueDateOnDay, type DueDate } from '@waxwing/core/tasks/dueDate';
import type { TaskFilter } from '@waxwing/core/tasks/filters';
import type { Task } from '@waxwing/core/tasks/schema';
import { parseDay } from '@waxwing/dev/testing/calendar';
import { buildTask } from '@waxwing/dev/testing/tasks';
import { describe, expect, it } from 'vitest';
import { moveToDay, toggleDueTime } from './DueDateField.model';
import { buildTaskListItems } from './TaskListScreen.model';

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'in %s',
  (timeZone) => {
    const getInstant = (localTime: string): number => toTimestamp(Date.parse(`${localTime}Z`), timeZone);
    const getDueTime = (localTime: string): DueDate => ({ dueAt: getInstant(localTime), hasDueTime: true });
    const getDueDate = (date: string): DueDate => createDueDateOnDay(parseDay(date));

    function listItems(tasks: Task[], localNow: string, filter: TaskFilter = 'all'): string[] {
      const viewer = {
        memberId: 'maya',
        now: getInstant(localNow),
        timeZone,
        isListShared: (id: string) => id === 'shared',
      };
      return buildTaskListItems(tasks, [], filter, viewer).map((item) =>
        typeof item === 'string' ? item : item.id,
      );
    }

    it.each([
      ['2027-03-13T23:59', 'Later'],
      ['2027-03-14T00:00', 'Today'],
      ['2027-03-14T23:59', 'Today'],
      ['2027-03-15T00:00', 'Overdue'],
    ])('lists a task for 14 March at %s under %s', (localNow, expectedSection) => {
      expect(listItems([buildTask(getDueDate('2027-03-14'))], localNow)).toEqual([expectedSection, 'task-1']);
    });

    it('lists a task as overdue once its time has passed', () => {
      expect(listItems([buildTask(getDueTime('2027-03-14T09:00'))], '2027-03-14T09:01', 'overdue')).toEqual([
        'Overdue',
        'task-1',
      ]);
    });

    it('orders a date’s timed tasks before its others', () => {
      const tasks = [
        buildTask({ id: 'date', ...getDueDate('2027-03-14') }),
        buildTask({ id: 'timed', ...getDueTime('2027-03-14T23:00') }),
      ];

      expect(listItems(tasks, '2027-03-14T08:00', 'dueToday')).toEqual(['Today', 'timed', 'date']);
    });

    it('counts as mine the tasks assigned to me and those in a private list', () => {
      const tasks = [
        buildTask({ id: 'assigned', listId: 'shared', assigneeId: 'maya' }),
        buildTask({ id: 'unassigned', listId: 'shared' }),
        buildTask({ id: 'private' }),
      ];

      expect(listItems(tasks, '2027-03-14T08:00', 'mine')).toEqual(['No due date', 'assigned', 'private']);
    });

    it.each([
      ['2027-03-01', '2027-04-15'],
      ['2027-09-15', '2027-11-15'],
    ])('keeps the time of day when a task moves from %s to %s', (fromDate, toDate) => {
      expect(moveToDay(getDueTime(`${fromDate}T09:30`), parseDay(toDate), timeZone)).toEqual(
        getDueTime(`${toDate}T09:30`),
      );
    });

    it('keeps the date when the time is removed', () => {
      expect(toggleDueTime(getDueTime('2027-03-14T23:30'), timeZone)).toEqual(getDueDate('2027-03-14'));
    });

    it('gives the calendar the open tasks of a local date', () => {
      const tasks = [
        buildTask({ id: 'early', ...getDueTime('2027-03-14T00:00') }),
        buildTask({ id: 'late', ...getDueTime('2027-03-14T23:59') }),
        buildTask({ id: 'next', ...getDueTime('2027-03-15T00:00') }),
        buildTask({ id: 'done', ...getDueDate('2027-03-14'), status: 'done' }),
      ];
      const records = createRecordMap<Task>();
      records.setRecords(tasks.map((task) => [task.id, task]));

      const dueTasks = createTaskIndex(records).getTasksDueOn(parseDay('2027-03-14'), timeZone);

      expect(dueTasks.map(({ id }) => id)).toEqual(['early', 'late']);
    });
  },
);
