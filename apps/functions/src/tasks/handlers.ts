import type { tasksOperations } from '@waxwing/core/tasks/operations';
import type { OperationHandlers } from '../feature';
import { deleteTaskList, shareTaskList } from './taskLists';
import { createTask, deleteTask, updateTask } from './tasks';

export const tasksHandlers: OperationHandlers<typeof tasksOperations> = {
  async createTask(context, input) {
    await createTask(context, input);
    return {};
  },
  async updateTask(context, input) {
    await updateTask(context, input);
    return {};
  },
  async deleteTask(context, { taskId }) {
    await deleteTask(context, taskId);
    return {};
  },
  async shareTaskList(context, input) {
    await shareTaskList(context, input);
    return {};
  },
  async deleteTaskList(context, { listId }) {
    await deleteTaskList(context, listId);
    return {};
  },
};
