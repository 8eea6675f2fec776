import { removeDuplicates } from '@waxwing/core/arrays';
import { getAddressDomain, getLocalPart } from '@waxwing/core/emailAddress';
import { AppError } from '@waxwing/core/errors';
import { mailAliasSchema, type MailAlias } from '@waxwing/core/mail/aliases';
import type { MailAddressRoute, Workspace } from '@waxwing/core/workspace/schema';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate, iterateDocuments, parseRecord } from '../sync/documents';
import { getAddressReference, loadMembers, loadWorkspace } from '../workspace/members';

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

export async function loadMemberRoutes(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<MailAddressRoute[]> {
  const result = await transaction.get(
    firestore.collection('mailAddresses').where('memberIds', 'array-contains', memberId),
  );
  return result.docs.map((snapshot) => snapshot.data() as MailAddressRoute);
}

/** An address that reaches nobody else is freed. */
export function writeRouteRemovals(
  firestore: Firestore,
  transaction: Transaction,
  routes: MailAddressRoute[],
  memberId: string,
): void {
  for (const route of routes) {
    const reference = getAddressReference(firestore, route.address);
    const memberIds = route.memberIds.filter((id) => id !== memberId);
    if (memberIds.length > 0) transaction.update(reference, { memberIds });
    else transaction.delete(reference);
  }
}

async function moveMemberAddress(
  { firestore, clock }: ServerServices,
  member: MemberReference,
  email: string,
): Promise<void> {
  const memberReference = firestore.doc(`members/${member.memberId}`);
  await firestore.runTransaction(async (transaction) => {
    const isRemoved = (await transaction.get(memberReference)).get('status') === 'removed';
    const snapshot = await transaction.get(getAddressReference(firestore, email));
    const route = snapshot.data() as MailAddressRoute | undefined;
    if (isRemoved || (route && !route.memberIds.includes(member.memberId))) return;
    if (!route) writeAddressRoute(firestore, transaction, email, member);
    transaction.update(memberReference, buildUpdate({ email }, clock.now()));
  });
}

/** Copies an alias's route at the default subdomain, which every alias has, to the mail domain. */
async function moveAlias(firestore: Firestore, alias: MailAlias, workspace: Workspace): Promise<void> {
  const address = `${alias.localPart}@${workspace.mailDomain}`;
  const target = getAddressReference(firestore, address);
  await firestore.runTransaction(async (transaction) => {
    const source = await transaction.get(
      getAddressReference(firestore, `${alias.localPart}@${workspace.defaultMailDomain}`),
    );
    if (source.get('aliasId') !== alias.id || (await transaction.get(target)).exists) return;
    transaction.create(target, { ...source.data(), address });
  });
}

/** Gives each member and alias an address at the workspace's mail domain. Their earlier routes stay. */
export async function moveAddressesToMailDomain(
  services: ServerServices,
  workspaceId: string,
): Promise<void> {
  const workspace = await loadWorkspace(services.firestore, workspaceId);
  const { mailDomain } = workspace;
  const members = await loadMembers(services.firestore, workspaceId);
  const moves = members
    .filter(({ email, status }) => status !== 'removed' && getAddressDomain(email) !== mailDomain)
    .map(({ id, email }) =>
      moveMemberAddress(services, { memberId: id, workspaceId }, `${getLocalPart(email)}@${mailDomain}`),
    );
  await Promise.all(moves);
  const aliases = services.firestore.collection('mailAliases').where('workspaceId', '==', workspaceId);
  for await (const snapshot of iterateDocuments(aliases)) {
    const alias = parseRecord(snapshot, mailAliasSchema);
    if (alias) await moveAlias(services.firestore, alias, workspace);
  }
}
