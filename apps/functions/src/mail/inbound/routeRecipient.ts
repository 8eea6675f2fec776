import type { Member } from '@waxwing/core/workspace/schema';
import type { Firestore } from 'firebase-admin/firestore';
import { loadAddressRoute, loadMember } from '../../workspace/members';

export interface RecipientRoute {
  workspaceId: string;
  /** Active and invited members; never empty. */
  members: Member[];
}

/** Returns null for an address that Waxwing does not host, or whose members were all removed. */
export async function routeRecipient(firestore: Firestore, address: string): Promise<RecipientRoute | null> {
  const route = await loadAddressRoute(firestore, address.trim().toLowerCase());
  if (route === null) return null;
  const { workspaceId, memberIds } = route;
  const routedMembers = await Promise.all(
    memberIds.map((memberId) => loadMember(firestore, workspaceId, memberId)),
  );
  const members = routedMembers.filter(({ status }) => status !== 'removed');
  return members.length > 0 ? { workspaceId, members } : null;
}
