import { storageUsageSchema } from '@waxwing/core/blobs/schema';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import { buildDocument, buildUpdate, parseRecord } from '../sync/documents';

export function loadUsage(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
): Promise<DocumentSnapshot> {
  return transaction.get(firestore.collection('storageUsage').doc(workspaceId));
}

export function getUsedBytes(usageSnapshot: DocumentSnapshot): number {
  return parseRecord(usageSnapshot, storageUsageSchema)?.usedBytes ?? 0;
}

export function addToUsage(
  transaction: Transaction,
  usageSnapshot: DocumentSnapshot,
  { workspaceId, memberId, byteCount }: MemberReference & { byteCount: number },
  editedAt: number,
): void {
  const usage = parseRecord(usageSnapshot, storageUsageSchema);
  const fields = {
    usedBytes: (usage?.usedBytes ?? 0) + byteCount,
    usedBytesByMember: {
      ...usage?.usedBytesByMember,
      [memberId]: (usage?.usedBytesByMember[memberId] ?? 0) + byteCount,
    },
  };
  const ownership = { workspaceId, ownerId: workspaceId, readerIds: [workspaceId] };
  if (usage) transaction.update(usageSnapshot.ref, buildUpdate(fields, editedAt));
  else transaction.set(usageSnapshot.ref, buildDocument(ownership, fields, editedAt));
}
