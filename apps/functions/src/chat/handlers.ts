import type { chatOperations } from '@waxwing/core/chat/operations';
import type { OperationHandlers } from '../feature';

export const chatHandlers: OperationHandlers<typeof chatOperations> = {};
