import type { AuditEvent } from '@waxwing/core/admin/schema';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';

/** A subcollection, so that reading it newest first needs no composite index. */
export function getAuditLog(firestore: Firestore, workspaceId: string): CollectionReference {
  return firestore.collection(`workspaces/${workspaceId}/auditLog`);
}

/** Written in the transaction of the change that it records, so neither exists without the other. */
export function writeAuditEntry(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  workspaceId: string,
  event: AuditEvent,
): void {
  transaction.create(getAuditLog(firestore, workspaceId).doc(), { ...event, createdAt: clock.now() });
}
