import type { searchOperations } from '@waxwing/core/search/operations';
import type { OperationHandlers } from '../feature';

export const searchHandlers: OperationHandlers<typeof searchOperations> = {};
