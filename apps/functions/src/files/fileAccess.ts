import { splitIntoBatches } from '@waxwing/core/arrays';
import { getAllowedReaderIds } from '@waxwing/core/files/readers';
import type { FileDocument } from '@waxwing/core/files/schema';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { updateReaders } from '../sync/documents';
import { getFileReference, iterateChildren, loadAncestors, parseFile, parseOwnFile } from './fileTree';

/** A file's document can take 130 KB, and one commit 10 MiB. */
const FILES_PER_TRANSACTION = 50;

/** Keeps only the readers in `allowedIds`. If one is dropped, marks the item for its owner's device to re-encrypt. */
export function restrictReaders(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  allowedIds: readonly string[],
  fields: Partial<FileDocument>,
  editedAt: number,
): void {
  const previousIds = snapshot.get('readerIds') as string[];
  const readerIds = previousIds.filter((id) => allowedIds.includes(id));
  const wrappedKeys = Object.entries(snapshot.get('wrappedKeys') as object).filter(([id]) =>
    readerIds.includes(id),
  );
  const hasLostReader = readerIds.length < previousIds.length;
  if (!hasLostReader && Object.keys(fields).length === 0) return;
  updateReaders(
    transaction,
    snapshot,
    {
      ...fields,
      readerIds,
      wrappedKeys: Object.fromEntries(wrappedKeys),
      ...(hasLostReader && { needsReencryption: true }),
    },
    editedAt,
  );
}

async function restrictChildren(
  firestore: Firestore,
  folder: FileDocument,
  childIds: string[],
  editedAt: number,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const ancestors = await loadAncestors(firestore, transaction, {
      ownerId: folder.ownerId,
      parentId: folder.id,
    });
    for (const snapshot of await transaction.getAll(
      ...childIds.map((id) => getFileReference(firestore, id)),
    )) {
      const child = parseFile(snapshot);
      if (child?.parentId === folder.id)
        restrictReaders(transaction, snapshot, getAllowedReaderIds(child, ancestors), {}, editedAt);
    }
  });
}

/** Ends, for everything in a folder, the access that no share gives any more. */
export async function restrictDescendants(
  firestore: Firestore,
  root: FileDocument,
  editedAt: number,
): Promise<void> {
  // A Map's iterator also visits the entries that the loop adds, each id once.
  const folders = new Map([[root.id, root]]);
  for (const folder of folders.values()) {
    const sharedChildIds: string[] = [];
    for await (const child of iterateChildren(firestore, folder)) {
      if (child.kind === 'folder') folders.set(child.id, child);
      if (child.readerIds.length > 1) sharedChildIds.push(child.id);
    }
    for (const childIds of splitIntoBatches(sharedChildIds, FILES_PER_TRANSACTION)) {
      await restrictChildren(firestore, folder, childIds, editedAt);
    }
  }
}

export async function unshareFile(
  firestore: Firestore,
  { fileId, ownerId, memberId }: { fileId: string; ownerId: string; memberId: string },
  editedAt: number,
): Promise<void> {
  const file = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getFileReference(firestore, fileId));
    const current = parseOwnFile(snapshot, ownerId);
    if (current === null) return null;
    const sharedWith = current.sharedWith.filter((id) => id !== memberId);
    const allowedIds = getAllowedReaderIds(
      { ownerId, sharedWith },
      await loadAncestors(firestore, transaction, current),
    );
    restrictReaders(transaction, snapshot, allowedIds, { sharedWith }, editedAt);
    return current;
  });
  if (file) await restrictDescendants(firestore, file, editedAt);
}
