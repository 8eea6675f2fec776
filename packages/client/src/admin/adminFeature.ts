import type { DomainStatus, InvitationForm } from '@waxwing/core/admin/schema';
import type { Member } from '@waxwing/core/workspace/schema';
import type { SessionContext } from '../sessionContext';

/**
 * The admin operations that change the directory. Each needs a connection, and resolves once this
 * device shows the change. The others are plain calls of `api.callOperation`.
 */
export interface AdminFeature {
  /** Resolves with the new member's id. Pass the same `memberId` to repeat a request that timed out. */
  inviteMember(form: InvitationForm, memberId?: string): Promise<string>;
  cancelInvitation(memberId: string): Promise<void>;
  setMemberRole(memberId: string, role: Member['role']): Promise<void>;
  removeMember(memberId: string): Promise<void>;
  setMailDomain(domain: string): Promise<void>;
  checkMailDomain(): Promise<DomainStatus>;
}

export function createAdminFeature({
  api,
  services,
  identity,
  members,
  workspaces,
}: SessionContext): AdminFeature {
  async function changeMember(memberId: string, request: Promise<unknown>): Promise<void> {
    await request;
    await members.fetch(memberId);
  }

  return {
    async inviteMember(form, memberId = services.crypto.createId()) {
      await changeMember(memberId, api.callOperation('inviteMember', { ...form, memberId }));
      return memberId;
    },
    cancelInvitation: (memberId) =>
      changeMember(memberId, api.callOperation('cancelInvitation', { memberId })),
    setMemberRole: (memberId, role) =>
      changeMember(memberId, api.callOperation('setMemberRole', { memberId, role })),
    removeMember: (memberId) => changeMember(memberId, api.callOperation('removeMember', { memberId })),
    async setMailDomain(domain) {
      await api.callOperation('setMailDomain', { domain });
      await workspaces.fetch(identity.workspaceId);
    },
    async checkMailDomain() {
      const status = await api.callOperation('checkMailDomain', {});
      await workspaces.fetch(identity.workspaceId);
      return status;
    },
  };
}
