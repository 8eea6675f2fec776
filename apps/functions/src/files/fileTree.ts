import { AppError } from '@waxwing/core/errors';
import { fileDocumentSchema, type FileDocument } from '@waxwing/core/files/schema';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { iterateDocuments, parseRecord } from '../sync/documents';

export function getFileReference(firestore: Firestore, fileId: string): DocumentReference {
  return firestore.collection('files').doc(fileId);
}

export function parseFile(snapshot: DocumentSnapshot): FileDocument | null {
  return parseRecord(snapshot, fileDocumentSchema);
}

/** Returns null for a deleted item, so that an operation queued before the deletion is a no-op. */
export function parseOwnFile(snapshot: DocumentSnapshot, memberId: string): FileDocument | null {
  const file = parseFile(snapshot);
  if (file && file.ownerId !== memberId)
    throw new AppError('no-access', `memberId ${memberId} does not own fileId ${file.id}`);
  return file;
}

/** The folders above an item, outermost first. The chain ends at a parent that is deleted or another member's. */
export async function loadAncestors(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, parentId }: Pick<FileDocument, 'ownerId' | 'parentId'>,
): Promise<FileDocument[]> {
  const ancestors: FileDocument[] = [];
  const visitedIds = new Set<string>();
  for (let id = parentId; id !== null && !visitedIds.has(id);) {
    visitedIds.add(id);
    const folder = parseFile(await transaction.get(getFileReference(firestore, id)));
    if (folder?.ownerId !== ownerId || folder.kind !== 'folder') break;
    ancestors.unshift(folder);
    id = folder.parentId;
  }
  return ancestors;
}

export async function* iterateChildren(
  firestore: Firestore,
  folder: FileDocument,
): AsyncGenerator<FileDocument> {
  if (folder.kind !== 'folder') return;
  const children = firestore
    .collection('files')
    .where('ownerId', '==', folder.ownerId)
    .where('parentId', '==', folder.id);
  for await (const snapshot of iterateDocuments(children)) {
    const child = parseFile(snapshot);
    if (child) yield child;
  }
}
