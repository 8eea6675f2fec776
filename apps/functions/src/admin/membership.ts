import type { AuditEvent } from '@waxwing/core/admin/schema';
import { AppError } from '@waxwing/core/errors';
import type { Member } from '@waxwing/core/workspace/schema';
import type { Transaction } from 'firebase-admin/firestore';
import { getAccountReference, getLoginAddressReference, loadAccount } from '../auth/accounts';
import { loadActiveDevices, writeRevocations } from '../auth/devices';
import { loadMemberRoutes, writeRouteRemovals } from '../domains/addresses';
import type { OperationContext } from '../feature';
import { buildUpdate } from '../sync/documents';
import { loadMembers } from '../workspace/members';
import { writeAuditEntry } from './auditLog';
import { memberCleanupJob, writeCleanupRequest, type CleanupScope } from './memberCleanup';

interface Membership {
  member: Member;
  otherActiveMembers: Member[];
}

/** Reading every member in the transaction stops two admins from demoting each other at once. */
async function loadMembership(
  { services, caller }: OperationContext,
  transaction: Transaction,
  memberId: string,
): Promise<Membership> {
  const members = await loadMembers(services.firestore, caller.workspaceId, transaction);
  const member = members.find(({ id }) => id === memberId);
  if (!member)
    throw new AppError('not-found', `memberId ${memberId} is not in workspaceId ${caller.workspaceId}`);
  return {
    member,
    otherActiveMembers: members.filter(({ id, status }) => id !== memberId && status === 'active'),
  };
}

function assertAnotherAdminRemains({ member, otherActiveMembers }: Membership): void {
  if (otherActiveMembers.some(({ role }) => role === 'admin')) return;
  throw new AppError('last-admin', `memberId ${member.id} is the last admin`);
}

export async function setMemberRole(
  context: OperationContext,
  { memberId, role }: { memberId: string; role: Member['role'] },
): Promise<void> {
  const { firestore, clock } = context.services;
  await firestore.runTransaction(async (transaction) => {
    const membership = await loadMembership(context, transaction, memberId);
    if (membership.member.status === 'removed')
      throw new AppError('not-found', `memberId ${memberId} is removed`);
    if (membership.member.role === role) return;
    if (role === 'member') assertAnotherAdminRemains(membership);
    transaction.update(firestore.doc(`members/${memberId}`), buildUpdate({ role }, clock.now()));
    writeAuditEntry(context, transaction, role === 'admin' ? 'member-promoted' : 'member-demoted', memberId);
  });
}

/** Ends sign-in, device access and mail delivery at once. The cleanup job does the rest. */
async function writeRemoval(
  context: OperationContext,
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  const { firestore, clock } = context.services;
  const { loginEmail, invitedAt } = await loadAccount(firestore, memberId, transaction);
  const devices = await loadActiveDevices(firestore, memberId, transaction);
  const routes = await loadMemberRoutes(firestore, transaction, memberId);
  writeRevocations(firestore, transaction, devices);
  writeRouteRemovals(firestore, transaction, routes, memberId);
  transaction.delete(getAccountReference(firestore, memberId));
  if (invitedAt === null) transaction.delete(getLoginAddressReference(firestore, loginEmail));
  transaction.update(
    firestore.doc(`members/${memberId}`),
    buildUpdate({ status: 'removed', role: 'member' }, clock.now()),
  );
}

/** `chooseScope` throws to refuse. For a member who is already removed, the call resumes the cleanup. */
async function endMembership(
  context: OperationContext,
  memberId: string,
  auditKind: AuditEvent['kind'],
  chooseScope: (membership: Membership) => CleanupScope,
): Promise<void> {
  const { services, caller } = context;
  await services.firestore.runTransaction(async (transaction) => {
    const membership = await loadMembership(context, transaction, memberId);
    if (membership.member.status === 'removed') return;
    const scope = chooseScope(membership);
    await writeRemoval(context, transaction, memberId);
    writeCleanupRequest(services.firestore, transaction, {
      memberId,
      workspaceId: caller.workspaceId,
      scope,
    });
    writeAuditEntry(context, transaction, auditKind, memberId);
  });
  await memberCleanupJob.schedule(services, { memberId });
}

export function removeMember(context: OperationContext, memberId: string): Promise<void> {
  return endMembership(context, memberId, 'member-removed', (membership) => {
    assertAnotherAdminRemains(membership);
    return 'access';
  });
}

export function cancelInvitation(context: OperationContext, memberId: string): Promise<void> {
  return endMembership(context, memberId, 'invitation-cancelled', ({ member }) => {
    if (member.status !== 'invited')
      throw new AppError('invitation-accepted', `memberId ${memberId} has joined`);
    return 'access';
  });
}

/** For the last active member, it also deletes the workspace and its open invitations. */
export function deleteOwnAccount(context: OperationContext): Promise<void> {
  return endMembership(context, context.caller.memberId, 'account-deleted', (membership) => {
    if (membership.otherActiveMembers.length === 0) return 'workspace';
    assertAnotherAdminRemains(membership);
    return 'account';
  });
}

/** Frees the storage of a removed member, whose content nobody can decrypt. */
export async function eraseRemovedMember(context: OperationContext, memberId: string): Promise<void> {
  const { services, caller } = context;
  await services.firestore.runTransaction(async (transaction) => {
    const { member } = await loadMembership(context, transaction, memberId);
    if (member.status !== 'removed') throw new AppError('no-access', `memberId ${memberId} is not removed`);
    writeCleanupRequest(services.firestore, transaction, {
      memberId,
      workspaceId: caller.workspaceId,
      scope: 'content',
    });
    writeAuditEntry(context, transaction, 'member-data-erased', memberId);
  });
  await memberCleanupJob.schedule(services, { memberId });
}
