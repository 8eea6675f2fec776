import { AppError } from '@waxwing/core/errors';
import type { OperationContext } from '../../feature';
import { loadAddressRoute } from '../../workspace/members';
import type { OutgoingHeaders } from './outbox';

/** A member may send as any address whose mail they receive. An empty `fromAddr` is their main address. */
export async function resolveSender(
  { services, caller }: OperationContext,
  fromAddr: string,
): Promise<Pick<OutgoingHeaders, 'fromAddr' | 'fromName'>> {
  const { email, displayName } = caller.member;
  if (fromAddr === '') return { fromAddr: email, fromName: displayName };
  const route = await loadAddressRoute(services.firestore, fromAddr);
  if (!route?.memberIds.includes(caller.memberId)) {
    throw new AppError('mail-sender-not-allowed', `fromAddr has no route to memberId ${caller.memberId}`);
  }
  return { fromAddr, fromName: route.groupName ?? displayName };
}
