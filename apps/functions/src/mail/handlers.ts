import type { mailOperations } from '@waxwing/core/mail/operations';
import type { OperationHandlers } from '../feature';

export const mailHandlers: OperationHandlers<typeof mailOperations> = {};
