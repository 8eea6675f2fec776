import type { settingsOperations } from '@waxwing/core/settings/operations';
import type { OperationHandlers } from '../feature';

export const settingsHandlers: OperationHandlers<typeof settingsOperations> = {};
