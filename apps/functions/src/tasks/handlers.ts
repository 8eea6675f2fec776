import type { tasksOperations } from '@waxwing/core/tasks/operations';
import type { OperationHandlers } from '../feature';
import { deleteTaskList, shareTaskList } from './taskLists';
import { createTask, deleteTask, updateTask } from './tasks';

export const tasksHandlers: OperationHandlers<typeof tasksOperations> = {
  createTask,
  updateTask,
  deleteTask: (context, { taskId }) => deleteTask(context, taskId),
  shareTaskList,
  deleteTaskList: (context, { listId }) => deleteTaskList(context, listId),
};
