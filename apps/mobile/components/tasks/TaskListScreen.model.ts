import type { NewTask } from '@waxwing/client/tasks/tasksFeature';
import { getDay } from '@waxwing/core/calendar/days';
import { createDueDateOnDay, getDueDay, isDueToday, isPastDue } from '@waxwing/core/tasks/dueDate';
import { matchesFilter, type TaskFilter, type TaskViewer } from '@waxwing/core/tasks/filters';
import type { Task } from '@waxwing/core/tasks/schema';

const OPEN_SECTION_TITLES = ['Overdue', 'Today', 'Later', 'No due date'] as const;

type SectionTitle = (typeof OPEN_SECTION_TITLES)[number] | 'Done';

export type TaskListItem = SectionTitle | Task;

export const EMPTY_STATES: Record<TaskFilter, { title: string; message: string }> = {
  all: { title: 'No tasks', message: 'Add the first one below.' },
  mine: { title: 'Nothing assigned to you', message: 'Tasks that are assigned to you appear here.' },
  dueToday: { title: 'Nothing due today', message: 'A task that you add here is due today.' },
  overdue: { title: 'Nothing overdue', message: 'Tasks appear here once their due date has passed.' },
};

function getSectionTitle(task: Task, { now, timeZone }: TaskViewer): SectionTitle {
  if (task.dueAt === null) return 'No due date';
  if (isPastDue(task, now, timeZone)) return 'Overdue';
  return isDueToday(task, now, timeZone) ? 'Today' : 'Later';
}

/** By the viewer's date, and within a date the tasks with a time first. Ties keep the index's order. */
function sortByDueDay(tasks: Task[], timeZone: string): Task[] {
  return tasks.sort(
    (first, second) =>
      (getDueDay(first, timeZone) ?? 0) - (getDueDay(second, timeZone) ?? 0) ||
      Number(second.hasDueTime) - Number(first.hasDueTime),
  );
}

/** Section titles, each followed by its tasks. */
export function buildTaskListItems(
  openTasks: readonly Task[],
  doneTasks: readonly Task[],
  filter: TaskFilter,
  viewer: TaskViewer,
): TaskListItem[] {
  const isShown = (task: Task): boolean => matchesFilter(task, filter, viewer);
  const buildSection = (title: SectionTitle, tasks: Task[]): TaskListItem[] =>
    tasks.length > 0 ? [title, ...tasks] : [];
  const shownTasks = sortByDueDay(openTasks.filter(isShown), viewer.timeZone);
  return [
    ...OPEN_SECTION_TITLES.flatMap((title) =>
      buildSection(
        title,
        shownTasks.filter((task) => getSectionTitle(task, viewer) === title),
      ),
    ),
    ...buildSection('Done', doneTasks.filter(isShown)),
  ];
}

/** What a quickly added task needs in order to match the filter. */
export function getQuickAddFields(
  filter: TaskFilter,
  { memberId, now, timeZone }: TaskViewer,
): Partial<NewTask> {
  if (filter === 'mine') return { assigneeId: memberId };
  return filter === 'dueToday' ? createDueDateOnDay(getDay(now, timeZone)) : {};
}
