import { auditEntrySchema, type AuditEntry, type AuditEvent } from '@waxwing/core/admin/schema';
import { AppError } from '@waxwing/core/errors';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { OperationContext } from '../feature';
import type { ServerServices } from '../services/serverServices';

const PAGE_SIZE = 50;

export interface ActorContext {
  services: ServerServices;
  /** `memberId` is null when nobody in the workspace acted. */
  caller: { workspaceId: string; memberId: string | null };
}

/** A subcollection, so that reading it newest first needs no composite index. */
function getAuditLog(firestore: Firestore, workspaceId: string): CollectionReference {
  return firestore.collection(`workspaces/${workspaceId}/auditLog`);
}

/** Written in the transaction of the change that it records, so neither exists without the other. */
export function writeAuditEntry(
  { services, caller }: ActorContext,
  transaction: Transaction,
  kind: AuditEvent['kind'],
  subject: string,
): void {
  const entry = { kind, subject, actorId: caller.memberId, createdAt: services.clock.now() };
  transaction.create(getAuditLog(services.firestore, caller.workspaceId).doc(), entry);
}

export async function listAuditEntries(
  { services, caller }: OperationContext,
  { afterId }: { afterId: string | null },
): Promise<{ entries: AuditEntry[]; hasMore: boolean }> {
  const auditLog = getAuditLog(services.firestore, caller.workspaceId);
  const query = auditLog.orderBy('createdAt', 'desc').limit(PAGE_SIZE + 1);
  const cursor = afterId === null ? null : await auditLog.doc(afterId).get();
  if (cursor && !cursor.exists) throw new AppError('not-found', `afterId ${afterId} is not an audit entry`);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return {
    entries: docs
      .slice(0, PAGE_SIZE)
      .map((entry) => auditEntrySchema.parse({ ...entry.data(), id: entry.id })),
    hasMore: docs.length > PAGE_SIZE,
  };
}
