import type { notesOperations } from '@waxwing/core/notes/operations';
import type { OperationHandlers } from '../feature';

export const notesHandlers: OperationHandlers<typeof notesOperations> = {};
