import type { FileDocument } from '@waxwing/core/files/schema';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate, iterateDocuments } from '../sync/documents';
import { restrictReaders } from './fileAccess';
import { getFileReference, parseFile } from './fileTree';

/** `readerIds` lists the outermost share first, so a folder and its contents pass to the same member. */
function getNextOwnerId({ ownerId, readerIds }: FileDocument, removedId: string): string | undefined {
  return ownerId === removedId ? readerIds.find((id) => id !== removedId) : ownerId;
}

/** An item that parts from its folder keeps the readers that the folder gave it, as shares of its own. */
async function readNextShares(
  firestore: Firestore,
  transaction: Transaction,
  file: FileDocument,
  removedId: string,
): Promise<string[]> {
  if (file.ownerId !== removedId || file.parentId === null) return file.sharedWith;
  const parent = parseFile(await transaction.get(getFileReference(firestore, file.parentId)));
  const staysInParent =
    parent !== null && getNextOwnerId(parent, removedId) === getNextOwnerId(file, removedId);
  return staysInParent ? file.sharedWith : file.readerIds;
}

export async function removeMemberFromFiles(
  { firestore, clock }: ServerServices,
  { memberId }: MemberReference,
): Promise<void> {
  for await (const { ref } of iterateDocuments(
    firestore.collection('files').where('readerIds', 'array-contains', memberId),
  )) {
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      const file = parseFile(snapshot);
      if (file === null) return;
      const ownerId = getNextOwnerId(file, memberId);
      if (ownerId === undefined) {
        // Nobody else can read it, so the purge gives its quota back.
        if (file.trashedAt === null)
          transaction.update(ref, buildUpdate({ trashedAt: clock.now() }, clock.now()));
        return;
      }
      const shares = await readNextShares(firestore, transaction, file, memberId);
      const sharedWith = shares.filter((id) => id !== memberId && id !== ownerId);
      const readerIds = file.readerIds.filter((id) => id !== memberId);
      restrictReaders(transaction, snapshot, readerIds, { ownerId, sharedWith }, clock.now());
    });
  }
}
