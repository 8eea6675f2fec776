import { DELETING_TRASHED_AT, type FileDocument } from '@waxwing/core/files/schema';
import { limits } from '@waxwing/core/limits';
import { releaseBlobHolder } from '../blobs/holders';
import type { ServerServices } from '../services/serverServices';
import { buildTombstone, buildUpdate, iterateDocuments } from '../sync/documents';
import { getFileReference, iterateChildren, parseFile, parseOwnFile } from './fileTree';

/** Children go first, so that an interruption leaves the rest reachable from the trashed item. */
async function deleteTree(
  services: ServerServices,
  file: FileDocument,
  visitedIds = new Set<string>(),
): Promise<void> {
  const { firestore, clock } = services;
  visitedIds.add(file.id);
  for await (const child of iterateChildren(firestore, file)) {
    if (!visitedIds.has(child.id)) await deleteTree(services, child, visitedIds);
  }
  const reference = getFileReference(firestore, file.id);
  const isDeleted = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const current = parseFile(snapshot);
    if (current === null) return true;
    // It was moved out after the listing.
    if (current.parentId !== file.parentId) return false;
    transaction.set(reference, buildTombstone(snapshot, clock.now()));
    return true;
  });
  if (isDeleted && file.kind === 'file') await releaseBlobHolder(services, reference.path);
}

/** Deletes an item with its contents, if it is still in the trash and has been since `trashedBefore` or earlier. */
export async function deleteTrashedFile(
  services: ServerServices,
  { fileId, ownerId, trashedBefore }: { fileId: string; ownerId: string; trashedBefore: number },
): Promise<void> {
  const { firestore, clock } = services;
  const file = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getFileReference(firestore, fileId));
    const current = parseOwnFile(snapshot, ownerId);
    if (current === null || current.trashedAt === null || current.trashedAt > trashedBefore) return null;
    transaction.update(snapshot.ref, buildUpdate({ trashedAt: DELETING_TRASHED_AT }, clock.now()));
    return current;
  });
  if (file) await deleteTree(services, file);
}

export async function purgeTrash(services: ServerServices): Promise<void> {
  const trashedBefore = services.clock.now() - limits.trashRetentionMs;
  const expired = services.firestore.collection('files').where('trashedAt', '<=', trashedBefore);
  for await (const snapshot of iterateDocuments(expired)) {
    await deleteTrashedFile(services, {
      fileId: snapshot.id,
      ownerId: snapshot.get('ownerId') as string,
      trashedBefore,
    });
  }
}
