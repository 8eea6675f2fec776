import { TASK_DEFAULTS, type Task, type TaskFields, type TaskList } from '@waxwing/core/tasks/schema';

const METADATA = { ownerId: 'maya', readerIds: ['maya'], updatedAt: 1 };

export function buildTaskFields(fields: Partial<TaskFields> = {}): TaskFields {
  return { ...TASK_DEFAULTS, title: 'Send the press kit', source: null, createdAt: 1, ...fields };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return { id: 'task-1', ...METADATA, ...buildTaskFields(), ...fields };
}

export function buildTaskList(fields: Partial<TaskList> = {}): TaskList {
  return { id: 'launch', ...METADATA, name: 'Launch', sharedWith: [], ...fields };
}
