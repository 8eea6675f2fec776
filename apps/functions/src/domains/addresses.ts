import { removeDuplicates } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import type { MailAddressRoute, Workspace } from '@waxwing/core/workspace/schema';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import { getAddressReference } from '../workspace/members';

/** A member receives at the default subdomain and at the current mail domain. */
export function getMemberAddresses(
  { mailDomain, defaultMailDomain }: Pick<Workspace, 'mailDomain' | 'defaultMailDomain'>,
  localPart: string,
): string[] {
  return removeDuplicates([mailDomain, defaultMailDomain]).map((domain) => `${localPart}@${domain}`);
}

export async function assertAddressesAvailable(
  firestore: Firestore,
  transaction: Transaction,
  addresses: string[],
): Promise<void> {
  const routes = await transaction.getAll(
    ...addresses.map((address) => getAddressReference(firestore, address)),
  );
  if (routes.some((route) => route.exists))
    throw new AppError('address-taken', 'localPart already has a route');
}

export function writeAddressRoute(
  firestore: Firestore,
  transaction: Transaction,
  address: string,
  { memberId, workspaceId }: MemberReference,
): void {
  const route: MailAddressRoute = { address, workspaceId, memberIds: [memberId] };
  transaction.set(getAddressReference(firestore, address), route);
}
