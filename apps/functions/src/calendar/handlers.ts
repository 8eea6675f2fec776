import type { calendarOperations } from '@waxwing/core/calendar/operations';
import type { OperationHandlers } from '../feature';

export const calendarHandlers: OperationHandlers<typeof calendarOperations> = {};
