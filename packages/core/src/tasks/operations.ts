import { z } from 'zod';
import { idSchema } from '../ids';
import { editTimeSchema } from '../sync/document';
import { emptySchema, type OperationContracts } from '../operationContract';
import { taskEditSchema, taskFieldsSchema, taskTitleSchema } from './schema';

const memberIdsSchema = z.array(idSchema).max(1000);

export const createTaskInputSchema = z.object({
  taskId: idSchema,
  fields: taskFieldsSchema.extend({ title: taskTitleSchema }),
  editedAt: editTimeSchema,
});
export const updateTaskInputSchema = z.object({
  taskId: idSchema,
  fields: taskEditSchema.partial(),
  editedAt: editTimeSchema,
});
export const deleteTaskInputSchema = z.object({ taskId: idSchema });
/** Differences, so that changes from two devices combine. */
export const shareTaskListInputSchema = z.object({
  listId: idSchema,
  addedIds: memberIdsSchema,
  removedIds: memberIdsSchema,
});
export const deleteTaskListInputSchema = z.object({ listId: idSchema });

export const tasksOperations = {
  createTask: { access: 'member', input: createTaskInputSchema, output: emptySchema },
  updateTask: { access: 'member', input: updateTaskInputSchema, output: emptySchema },
  deleteTask: { access: 'member', input: deleteTaskInputSchema, output: emptySchema },
  shareTaskList: { access: 'member', input: shareTaskListInputSchema, output: emptySchema },
  deleteTaskList: { access: 'member', input: deleteTaskListInputSchema, output: emptySchema },
} satisfies OperationContracts;
