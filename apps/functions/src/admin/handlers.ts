import type { adminOperations } from '@waxwing/core/admin/operations';
import { loadWorkspaceAccounts } from '../auth/accounts';
import { withEmptyOutput, type CallerContext } from '../auth/callerContext';
import { loadVerifiedDevices, revokeDevice } from '../auth/devices';
import { approveKeyReset, cancelKeyReset } from '../auth/keyReset';
import { checkMailDomain, setMailDomain } from '../domains/workspaceDomain';
import type { OperationHandlers } from '../feature';
import { loadMember } from '../workspace/members';
import { listAuditEntries, writeAuditEntry } from './auditLog';
import { inviteMember, resendInvitation } from './invitations';
import { cancelInvitation, eraseRemovedMember, removeMember, setMemberRole } from './membership';

async function revokeMemberDevice(
  context: CallerContext,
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
  inviteMember: withEmptyOutput(inviteMember),
  resendInvitation: withEmptyOutput((context, { memberId }) => resendInvitation(context, memberId)),
  cancelInvitation: withEmptyOutput((context, { memberId }) => cancelInvitation(context, memberId)),
  setMemberRole: withEmptyOutput(setMemberRole),
  removeMember: withEmptyOutput((context, { memberId }) => removeMember(context, memberId)),
  eraseRemovedMember: withEmptyOutput((context, { memberId }) => eraseRemovedMember(context, memberId)),
  revokeMemberDevice: withEmptyOutput(revokeMemberDevice),
  approveKeyReset: withEmptyOutput(approveKeyReset),
  declineKeyReset: withEmptyOutput((context, { memberId }) => cancelKeyReset(context, memberId)),
  setMailDomain: withEmptyOutput((context, { domain }) => setMailDomain(context, domain)),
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
