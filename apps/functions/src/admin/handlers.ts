import type { adminOperations } from '@waxwing/core/admin/operations';
import type { OperationHandlers } from '../feature';
import { inviteMember } from './invitations';

export const adminHandlers: OperationHandlers<typeof adminOperations> = {
  async inviteMember(context, invitation) {
    await inviteMember(context, invitation);
    return {};
  },
};
