import type { adminOperations } from '@waxwing/core/admin/operations';
import type { OperationHandlers } from '../feature';

export const adminHandlers: OperationHandlers<typeof adminOperations> = {};
