import type { authOperations } from '@waxwing/core/auth/operations';
import type { OperationHandlers } from '../feature';

export const authHandlers: OperationHandlers<typeof authOperations> = {};
