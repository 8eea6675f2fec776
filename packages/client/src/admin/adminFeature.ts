import type { InvitationForm } from '@waxwing/core/admin/schema';
import type { SessionContext } from '../sessionContext';

export interface AdminFeature {
  /** Resolves with the new member's id. Pass the same `memberId` to repeat a request that timed out. */
  inviteMember(form: InvitationForm, memberId?: string): Promise<string>;
}

export function createAdminFeature({ api, services, members }: SessionContext): AdminFeature {
  return {
    async inviteMember(form, memberId = services.crypto.createId()) {
      await api.callOperation('inviteMember', { ...form, memberId });
      await members.fetch(memberId);
      return memberId;
    },
  };
}
