import { removeDuplicates } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import { mailAliasSchema, type AliasForm } from '@waxwing/core/mail/aliases';
import type { MailAddressRoute } from '@waxwing/core/workspace/schema';
import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../admin/auditLog';
import type { MemberReference, OperationContext } from '../../feature';
import type { ServerServices } from '../../services/serverServices';
import { buildDocument, buildTombstone, buildUpdate, parseRecord } from '../../sync/documents';
import { getAddressReference, loadWorkspace } from '../../workspace/members';

function queryAliasRoutes(firestore: Firestore, aliasId: string): Query {
  return firestore.collection('mailAddresses').where('aliasId', '==', aliasId);
}

/** An alias of another workspace is reported like one that does not exist. */
async function loadAlias(
  { services, caller }: OperationContext,
  transaction: Transaction,
  aliasId: string,
): Promise<DocumentSnapshot> {
  const snapshot = await transaction.get(services.firestore.collection('mailAliases').doc(aliasId));
  if (snapshot.exists && snapshot.get('workspaceId') !== caller.workspaceId) {
    throw new AppError('not-found', `aliasId ${aliasId} is not in workspaceId ${caller.workspaceId}`);
  }
  return snapshot;
}

/** A member without keys would make the MTA defer, and finally bounce, the whole group's mail. */
async function assertMembersActive(
  { services, caller }: OperationContext,
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const members = await transaction.getAll(...memberIds.map((id) => services.firestore.doc(`members/${id}`)));
  for (const member of members) {
    if (member.get('workspaceId') !== caller.workspaceId || member.get('status') === 'removed') {
      throw new AppError('mail-recipient-unavailable', `memberId ${member.id} is not in the workspace`);
    }
    if (member.get('keyId') === null)
      throw new AppError('member-without-keys', `memberId ${member.id} has no keyId`);
  }
}

/** The address at each of the workspace's domains. Throws `address-taken`. */
async function loadAvailableAddresses(
  { services: { firestore }, caller }: OperationContext,
  transaction: Transaction,
  aliasId: string,
  localPart: string,
): Promise<string[]> {
  const domains = await transaction.get(
    firestore.collection('mailDomains').where('workspaceId', '==', caller.workspaceId),
  );
  const addresses = domains.docs.map(({ id: domain }) => `${localPart}@${domain}`);
  const routes = await transaction.getAll(
    ...addresses.map((address) => getAddressReference(firestore, address)),
  );
  if (routes.some((route) => route.exists && route.get('aliasId') !== aliasId))
    throw new AppError('address-taken', 'localPart already has a route');
  return addresses;
}

export async function saveMailAlias(
  context: OperationContext,
  aliasId: string,
  form: AliasForm,
): Promise<void> {
  const { firestore, clock } = context.services;
  const { workspaceId } = context.caller;
  const { mailDomain } = await loadWorkspace(firestore, workspaceId);
  const { kind, localPart } = form;
  const memberIds = removeDuplicates(form.memberIds);
  const groupName = kind === 'group' ? form.groupName : '';

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await loadAlias(context, transaction, aliasId);
    if (snapshot.get('deletedAt')) throw new AppError('not-found', `aliasId ${aliasId} is deleted`);
    if (snapshot.exists && snapshot.get('localPart') !== localPart)
      throw new AppError('invalid-input', `localPart of aliasId ${aliasId} cannot change`);
    await assertMembersActive(context, transaction, memberIds);

    for (const address of await loadAvailableAddresses(context, transaction, aliasId, localPart)) {
      const route: MailAddressRoute = { address, workspaceId, memberIds, aliasId };
      transaction.set(getAddressReference(firestore, address), groupName ? { ...route, groupName } : route);
    }
    const fields = { kind, localPart, groupName, memberIds };
    // The workspace owns it, so that it outlives the admin who created it.
    const ownership = { workspaceId, ownerId: workspaceId, readerIds: [workspaceId] };
    if (snapshot.exists) transaction.update(snapshot.ref, buildUpdate(fields, clock.now()));
    else transaction.create(snapshot.ref, buildDocument(ownership, fields, clock.now()));
    const auditKind = snapshot.exists ? 'address-changed' : 'address-added';
    writeAuditEntry(context, transaction, auditKind, `${localPart}@${mailDomain}`);
  });
}

export async function deleteMailAlias(context: OperationContext, aliasId: string): Promise<void> {
  const { firestore, clock } = context.services;
  const { mailDomain } = await loadWorkspace(firestore, context.caller.workspaceId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await loadAlias(context, transaction, aliasId);
    const alias = parseRecord(snapshot, mailAliasSchema);
    if (alias === null) return;
    const routes = await transaction.get(queryAliasRoutes(firestore, aliasId));
    for (const route of routes.docs) transaction.delete(route.ref);
    transaction.set(snapshot.ref, buildTombstone(snapshot, clock.now()));
    writeAuditEntry(context, transaction, 'address-deleted', `${alias.localPart}@${mailDomain}`);
  });
}

/** The removal itself has already taken the member out of every route. */
export function removeMemberFromAliases(
  { firestore, clock }: ServerServices,
  { memberId }: MemberReference,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const aliases = await transaction.get(
      firestore.collection('mailAliases').where('memberIds', 'array-contains', memberId),
    );
    for (const snapshot of aliases.docs) {
      const memberIds = (snapshot.get('memberIds') as string[]).filter((id) => id !== memberId);
      if (memberIds.length > 0) transaction.update(snapshot.ref, buildUpdate({ memberIds }, clock.now()));
      else transaction.set(snapshot.ref, buildTombstone(snapshot, clock.now()));
    }
  });
}
