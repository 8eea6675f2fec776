import type { FileDocument } from '@waxwing/core/files/schema';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { MemberReference } from '../feature';
import { defineJob } from '../jobs/job';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate, iterateDocuments } from '../sync/documents';
import { restrictReaders } from './fileAccess';
import { getFileReference, parseFile } from './fileTree';

/** `readerIds` lists the outermost share first, so a folder and its contents pass to the same member. */
function getNextOwnerId({ ownerId, readerIds }: FileDocument, removedId: string): string | undefined {
  return ownerId === removedId ? readerIds.find((id) => id !== removedId) : ownerId;
}

/** An item whose folder gets another owner keeps the readers that the folder gave it, as shares of its own. */
async function loadNextShares(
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

async function removeReader(
  { firestore, clock }: ServerServices,
  fileId: string,
  memberId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getFileReference(firestore, fileId));
    const file = parseFile(snapshot);
    if (file === null) return;
    const ownerId = getNextOwnerId(file, memberId);
    if (ownerId === undefined) {
      // Nobody else can read it, so the purge releases its quota.
      if (file.trashedAt === null)
        transaction.update(snapshot.ref, buildUpdate({ trashedAt: clock.now() }, clock.now()));
      return;
    }
    const shares = await loadNextShares(firestore, transaction, file, memberId);
    const sharedWith = shares.filter((id) => id !== memberId && id !== ownerId);
    const readerIds = file.readerIds.filter((id) => id !== memberId);
    restrictReaders(transaction, snapshot, readerIds, { ownerId, sharedWith }, clock.now());
  });
}

export async function removeMemberFromFiles(
  services: ServerServices,
  { memberId }: MemberReference,
): Promise<void> {
  const readable = services.firestore.collection('files').where('readerIds', 'array-contains', memberId);
  for await (const { id } of iterateDocuments(readable)) await removeReader(services, id, memberId);
}

/** After a key reset an owner can neither open nor unshare their earlier items, which are transferred as a removed member's are. */
export const transferUnreadableFilesJob = defineJob(
  'transferUnreadableFiles',
  z.object({ memberId: z.string() }),
  async (services, { memberId }) => {
    const { firestore } = services;
    const keyId: unknown = (await firestore.doc(`members/${memberId}`).get()).get('keyId');
    for await (const snapshot of iterateDocuments(
      firestore.collection('files').where('ownerId', '==', memberId),
    )) {
      const readerKeyId: unknown = snapshot.get(new FieldPath('wrappedKeys', memberId, 'readerKeyId'));
      if (readerKeyId !== keyId) await removeReader(services, snapshot.id, memberId);
    }
  },
);
