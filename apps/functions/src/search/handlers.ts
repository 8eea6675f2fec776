import type { searchOperations } from '@waxwing/core/search/operations';
import type { OperationHandlers } from '../feature';
import { searchMail } from './searchMail';

export const searchHandlers: OperationHandlers<typeof searchOperations> = { searchMail };
