import { AppError } from '@waxwing/core/errors';
import {
  createTaskInputSchema,
  deleteTaskInputSchema,
  deleteTaskListInputSchema,
  shareTaskListInputSchema,
  updateTaskInputSchema,
} from '@waxwing/core/tasks/operations';
import {
  createPersonalList,
  getListMemberIds,
  PERSONAL_LIST_ID,
  TASK_DEFAULTS,
  taskEditSchema,
  taskListNameSchema,
  taskListSchema,
  taskSchema,
  type Task,
  type TaskEdit,
  type TaskFields,
  type TaskList,
} from '@waxwing/core/tasks/schema';
import type { SessionContext } from '../sessionContext';
import { toActionOptions } from '../sync/actionOptions';
import type { Collection } from '../sync/collection';
import { getActionEditTime, getRecordKey, type Change } from '../sync/mutation';
import { createTaskIndex, getTaskGroupKey, type TaskIndex } from './taskIndex';

export type NewTask = Pick<TaskFields, 'title'> & Partial<Omit<TaskFields, 'createdAt'>>;

/** Write through the methods: they decide between a direct write and a server operation. */
export interface TasksFeature extends TaskIndex {
  records: Collection<Task>;
  /** Without the personal list, which has no document. */
  lists: Collection<TaskList>;
  getList(listId: string): TaskList | undefined;
  /** Resolves with the task's id. */
  createTask(task: NewTask): Promise<string>;
  updateTask(taskId: string, fields: Partial<TaskEdit>): Promise<void>;
  deleteTask(taskId: string): Promise<void>;
  /** Resolves with the list's id. */
  createList(name: string): Promise<string>;
  renameList(listId: string, name: string): Promise<void>;
  /** Tasks assigned to a member who is no longer in `sharedWith` become unassigned. */
  shareList(listId: string, sharedWith: string[]): Promise<void>;
  leaveList(listId: string): Promise<void>;
  deleteList(listId: string): Promise<void>;
}

export function createTasksFeature({ sync, api, identity, connection }: SessionContext): TasksFeature {
  const { memberId } = identity;
  const personalList = createPersonalList(memberId);
  const lists = sync.addCollection<TaskList>({
    name: 'taskLists',
    decode: (document) => taskListSchema.parse(document),
    describe: ({ name }) => `Task list “${name}”`,
  });
  const records = sync.addCollection<Task>({
    name: 'tasks',
    fieldGroups: [['dueAt', 'hasDueTime']],
    decode: (document) => taskSchema.parse(document),
    // Always depending on the list would let one refused task block all others in it.
    getDependencyKeys: ({ listId }) =>
      lists.hasPendingChanges(listId) ? [getRecordKey('taskLists', listId)] : [],
    describe: ({ title }) => `Task “${title}”`,
  });
  const taskIndex = createTaskIndex(records);

  const enqueueCreateTask = sync.defineAction(
    'createTask',
    createTaskInputSchema.omit({ editedAt: true }),
    (input, changes) => api.callOperation('createTask', { ...input, editedAt: getActionEditTime(changes) }),
  );
  const enqueueUpdateTask = sync.defineAction(
    'updateTask',
    updateTaskInputSchema.omit({ editedAt: true }),
    (input, changes) => api.callOperation('updateTask', { ...input, editedAt: getActionEditTime(changes) }),
  );
  const enqueueDeleteTask = sync.defineAction('deleteTask', deleteTaskInputSchema, (input) =>
    api.callOperation('deleteTask', input),
  );
  const enqueueShareList = sync.defineAction('shareTaskList', shareTaskListInputSchema, (input) =>
    api.callOperation('shareTaskList', input),
  );
  const enqueueDeleteList = sync.defineAction('deleteTaskList', deleteTaskListInputSchema, (input) =>
    api.callOperation('deleteTaskList', input),
  );

  function getList(listId: string): TaskList | undefined {
    return listId === PERSONAL_LIST_ID ? personalList : lists.get(listId);
  }

  function requireList(listId: string): TaskList {
    const list = getList(listId);
    if (!list) throw new AppError('task-list-deleted', `listId ${listId} is not on this device`);
    return list;
  }

  function requireTask(taskId: string): Task {
    const task = records.get(taskId);
    if (!task) throw new AppError('not-found', `taskId ${taskId} is not on this device`);
    return task;
  }

  function assertCanBeAssigned(assigneeId: string | null, list: TaskList): void {
    if (assigneeId === null || getListMemberIds(list).includes(assigneeId)) return;
    throw new AppError(
      'assignee-without-access',
      `assigneeId ${assigneeId} is not a member of listId ${list.id}`,
    );
  }

  function isOwnTask({ listId }: Task): boolean {
    return getList(listId)?.ownerId === memberId;
  }

  function buildTaskDeletions(listId: string): Change[] {
    return [getTaskGroupKey('open', listId), getTaskGroupKey('done', listId)]
      .flatMap((key) => taskIndex.listIndex.getGroup(key))
      .map(({ id }) => records.buildDelete(id));
  }

  return {
    ...taskIndex,
    records,
    lists,
    getList,
    async createTask(task) {
      const fields = createTaskInputSchema.shape.fields.parse({
        ...TASK_DEFAULTS,
        source: null,
        ...task,
        createdAt: connection.getEditTime(),
      });
      assertCanBeAssigned(fields.assigneeId, requireList(fields.listId));
      const change = records.buildCreate(fields);
      await enqueueCreateTask({ taskId: change.id, fields }, toActionOptions(change));
      return change.id;
    },
    async updateTask(taskId, editedFields) {
      const task = requireTask(taskId);
      const fields = taskEditSchema.partial().parse(editedFields);
      assertCanBeAssigned(fields.assigneeId ?? null, requireList(fields.listId ?? task.listId));
      if (Object.keys(fields).length === 0) return;
      const change = records.buildUpdate(taskId, fields);
      if (isOwnTask(task) && fields.listId === undefined) return sync.commit([change]);
      await enqueueUpdateTask({ taskId, fields: change.fields }, toActionOptions(change));
    },
    async deleteTask(taskId) {
      if (isOwnTask(requireTask(taskId))) return records.remove(taskId);
      await enqueueDeleteTask({ taskId }, toActionOptions(records.buildDelete(taskId)));
    },
    createList: async (name) => lists.create({ name: taskListNameSchema.parse(name), sharedWith: [] }),
    renameList: async (listId, name) => lists.update(listId, { name: taskListNameSchema.parse(name) }),
    async shareList(listId, sharedWith) {
      const previousIds = requireList(listId).sharedWith;
      const addedIds = sharedWith.filter((id) => !previousIds.includes(id));
      const removedIds = previousIds.filter((id) => !sharedWith.includes(id));
      await enqueueShareList(
        { listId, addedIds, removedIds },
        toActionOptions(lists.buildUpdate(listId, { sharedWith })),
      );
    },
    async leaveList(listId) {
      const options = toActionOptions(lists.buildDelete(listId), ...buildTaskDeletions(listId));
      await enqueueShareList({ listId, addedIds: [], removedIds: [memberId] }, options);
    },
    async deleteList(listId) {
      await enqueueDeleteList(
        { listId },
        toActionOptions(lists.buildDelete(listId), ...buildTaskDeletions(listId)),
      );
    },
  };
}
