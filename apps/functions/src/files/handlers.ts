import type { filesOperations } from '@waxwing/core/files/operations';
import type { OperationHandlers } from '../feature';

export const filesHandlers: OperationHandlers<typeof filesOperations> = {};
