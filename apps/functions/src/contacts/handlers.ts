import type { contactsOperations } from '@waxwing/core/contacts/operations';
import type { OperationHandlers } from '../feature';

export const contactsHandlers: OperationHandlers<typeof contactsOperations> = {};
