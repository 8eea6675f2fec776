import { FirebaseAuthError } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getLoginAddressReference, loadWorkspaceAccounts } from '../auth/accounts';
import { writeRevocations } from '../auth/devices';
import { authFeature } from '../auth/feature';
import { contentFeatures } from '../contentFeatures';
import { getClaimReference } from '../domains/mailDomains';
import type { MemberReference } from '../feature';
import { defineJob } from '../jobs/job';
import type { ServerServices } from '../services/serverServices';
import { settingsFeature } from '../settings/feature';
import {
  buildTombstone,
  buildUpdate,
  eraseDocuments,
  getMetadata,
  iterateDocuments,
} from '../sync/documents';
import { buildNameFields, loadMembers } from '../workspace/members';

/** Each scope includes the ones before it. `account` also erases the member's name and address. */
export type CleanupScope = 'access' | 'content' | 'account' | 'workspace';

/** `memberCleanups/{memberId}`. It exists until the cleanup is complete. */
type CleanupRequest = MemberReference & { scope: CleanupScope };

const DELETED_MEMBER_FIELDS = { ...buildNameFields('Deleted account'), email: '' };

function getSyncedCollections(): string[] {
  return [authFeature, settingsFeature, ...contentFeatures].flatMap(({ collections }) => collections);
}

function getCleanupReference(firestore: Firestore, memberId: string): DocumentReference {
  return firestore.collection('memberCleanups').doc(memberId);
}

export function writeCleanupRequest(
  firestore: Firestore,
  transaction: Transaction,
  request: CleanupRequest,
): void {
  transaction.set(getCleanupReference(firestore, request.memberId), request);
}

/** An invited member who never signed in has no Firebase user. */
async function ignoreMissingUser(request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

async function endAccess(services: ServerServices, member: MemberReference): Promise<void> {
  await ignoreMissingUser(services.auth.revokeRefreshTokens(member.memberId));
  for (const feature of contentFeatures) await feature.removeMember?.(services, member);
}

/** A document that others still sync becomes a tombstone, so that their devices drop it too. */
async function eraseOwnedDocuments(
  { firestore, clock }: ServerServices,
  collection: string,
  memberId: string,
): Promise<void> {
  const owned = firestore.collection(collection).where('ownerId', '==', memberId);
  await eraseDocuments(owned.where('readerIds', '==', [memberId]));
  for await (const snapshot of iterateDocuments(owned)) {
    if (getMetadata(snapshot).deletedAt === null)
      await snapshot.ref.set(buildTombstone(snapshot, clock.now()));
  }
}

async function eraseContent(services: ServerServices, member: MemberReference): Promise<void> {
  for (const feature of contentFeatures) await feature.eraseMemberData?.(services, member);
  for (const collection of getSyncedCollections())
    await eraseOwnedDocuments(services, collection, member.memberId);
  await ignoreMissingUser(services.auth.deleteUser(member.memberId));
}

/** Invited members can still sign in, and one may have joined since the deletion was requested. */
async function closeRemainingAccounts(firestore: Firestore, workspaceId: string): Promise<void> {
  for (const { loginEmail, invitedAt } of await loadWorkspaceAccounts(firestore, workspaceId)) {
    if (invitedAt === null) await getLoginAddressReference(firestore, loginEmail).delete();
  }
  await eraseDocuments(firestore.collection('accounts').where('workspaceId', '==', workspaceId));
  const devices = firestore.collection('devices').where('workspaceId', '==', workspaceId);
  await firestore.runTransaction(async (transaction) => {
    const result = await transaction.get(devices.where('status', 'in', ['pending', 'verified']));
    writeRevocations(firestore, transaction, result.docs);
  });
}

async function eraseWorkspace(services: ServerServices, workspaceId: string): Promise<void> {
  const { firestore } = services;
  await closeRemainingAccounts(firestore, workspaceId);
  for (const { id: memberId } of await loadMembers(firestore, workspaceId)) {
    await endAccess(services, { memberId, workspaceId });
    await eraseContent(services, { memberId, workspaceId });
  }
  for (const collection of [...getSyncedCollections(), 'mailAddresses', 'publicKeys', 'members']) {
    await eraseDocuments(firestore.collection(collection).where('workspaceId', '==', workspaceId));
  }
  // The default subdomain stays reserved, or another workspace could claim it and receive the members' mail.
  const domains = await firestore.collection('mailDomains').where('workspaceId', '==', workspaceId).get();
  for (const domain of domains.docs) if (domain.get('ownershipToken')) await domain.ref.delete();
  await getClaimReference(firestore, workspaceId).delete();
  await firestore.recursiveDelete(firestore.doc(`workspaces/${workspaceId}`));
}

async function runCleanup(services: ServerServices, { scope, ...member }: CleanupRequest): Promise<void> {
  if (scope === 'workspace') return eraseWorkspace(services, member.workspaceId);
  await endAccess(services, member);
  if (scope === 'access') return;
  await eraseContent(services, member);
  if (scope === 'content') return;
  const update = buildUpdate(DELETED_MEMBER_FIELDS, services.clock.now());
  await services.firestore.doc(`members/${member.memberId}`).update(update);
}

/** Every step skips what is already done, so after a crash the job can run again from its first step. */
export const memberCleanupJob = defineJob(
  'cleanUpMember',
  z.object({ memberId: z.string() }),
  async (services, { memberId }) => {
    const reference = getCleanupReference(services.firestore, memberId);
    const request = (await reference.get()).data() as CleanupRequest | undefined;
    if (request === undefined) return;
    await runCleanup(services, request);
    // A wider request that arrived meanwhile has a job of its own.
    await services.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).get('scope') === request.scope) transaction.delete(reference);
    });
  },
);

/** Covers a crash between the removal and the scheduling of its job, and a job that ran out of retries. */
export async function resumeMemberCleanups(services: ServerServices): Promise<void> {
  for await (const { id } of iterateDocuments(services.firestore.collection('memberCleanups'))) {
    await memberCleanupJob.schedule(services, { memberId: id });
  }
}
