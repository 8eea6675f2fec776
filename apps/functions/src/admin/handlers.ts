import type { adminOperations } from '@waxwing/core/admin/operations';
import { loadWorkspaceAccounts } from '../auth/accounts';
import { loadVerifiedDevices, revokeDevice } from '../auth/devices';
import { approveKeyReset, cancelKeyReset } from '../auth/keyReset';
import { checkMailDomain, setMailDomain } from '../domains/workspaceDomain';
import type { OperationContext, OperationHandlers } from '../feature';
import { loadMember } from '../workspace/members';
import { listAuditEntries, writeAuditEntry } from './auditLog';
import { inviteMember, resendInvitation } from './invitations';
import { cancelInvitation, eraseRemovedMember, removeMember, setMemberRole } from './membership';

async function revokeMemberDevice(
  context: OperationContext,
  device: { memberId: string; deviceId: string },
): Promise<void> {
  const { firestore } = context.services;
  await loadMember(firestore, context.caller.workspaceId, device.memberId);
  await firestore.runTransaction(async (transaction) => {
    const wasActive = await revokeDevice(firestore, transaction, device);
    if (wasActive) writeAuditEntry(context, transaction, 'device-revoked', device.memberId);
  });
}

export const adminHandlers: OperationHandlers<typeof adminOperations> = {
  inviteMember,
  resendInvitation: (context, { memberId }) => resendInvitation(context, memberId),
  cancelInvitation: (context, { memberId }) => cancelInvitation(context, memberId),
  setMemberRole,
  removeMember: (context, { memberId }) => removeMember(context, memberId),
  eraseRemovedMember: (context, { memberId }) => eraseRemovedMember(context, memberId),
  revokeMemberDevice,
  approveKeyReset,
  declineKeyReset: (context, { memberId }) => cancelKeyReset(context, memberId),
  setMailDomain: (context, { domain }) => setMailDomain(context, domain),
  checkMailDomain,
  listAuditEntries,

  listMemberAccounts: async ({ services, caller }) => ({
    accounts: await loadWorkspaceAccounts(services.firestore, caller.workspaceId),
  }),

  async listMemberDevices({ services, caller }, { memberId }) {
    await loadMember(services.firestore, caller.workspaceId, memberId);
    return { devices: await loadVerifiedDevices(services.firestore, memberId) };
  },
};
