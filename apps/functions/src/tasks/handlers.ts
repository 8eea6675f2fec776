import type { tasksOperations } from '@waxwing/core/tasks/operations';
import type { OperationHandlers } from '../feature';

export const tasksHandlers: OperationHandlers<typeof tasksOperations> = {};
