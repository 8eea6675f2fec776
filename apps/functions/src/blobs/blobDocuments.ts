import { AppError } from '@waxwing/core/errors';
import { DAY_MS } from '@waxwing/core/limits';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';

/** How long an upload may pause, and a complete blob may wait for its first holder. */
export const UNHELD_LIFETIME_MS = 2 * DAY_MS;

/** `blobs/{blobId}`. No client can read or write it. */
export interface BlobDocument {
  workspaceId: string;
  /** The member whose usage includes the blob. */
  uploaderId: string;
  /** Of the plaintext. */
  sizeBytes: number;
  /** A `deleting` blob no longer counts as used, and waits for the store to remove its chunks. */
  status: 'uploading' | 'complete' | 'deleting';
  receivedChunkIndexes: number[];
  holders: string[];
  /** When the daily purge next checks that a live document holds it. */
  checkAt: number;
}

export function getBlobDocumentReference(firestore: Firestore, blobId: string): DocumentReference {
  return firestore.collection('blobs').doc(blobId);
}

/** Returns null for a blob that is missing or being deleted. */
export function parseBlobDocument(snapshot: DocumentSnapshot): BlobDocument | null {
  const blob = snapshot.data() as BlobDocument | undefined;
  return blob && blob.status !== 'deleting' ? blob : null;
}

export function requireOwnBlob(snapshot: DocumentSnapshot, { memberId }: MemberReference): BlobDocument {
  const blob = parseBlobDocument(snapshot);
  if (blob === null)
    throw new AppError('not-found', `blobId ${snapshot.id} is not reserved`, { blobId: snapshot.id });
  if (blob.uploaderId !== memberId) {
    throw new AppError('no-access', `memberId ${memberId} did not upload blobId ${snapshot.id}`);
  }
  return blob;
}

/** The holders that exist and are not tombstones, with only the fields that concern a blob. */
export async function loadLiveHolders(firestore: Firestore, holders: string[]): Promise<DocumentSnapshot[]> {
  if (holders.length === 0) return [];
  const snapshots = await firestore.getAll(...holders.map((holder) => firestore.doc(holder)), {
    fieldMask: ['ownerId', 'readerIds', 'deletedAt', 'needsReencryption'],
  });
  return snapshots.filter((snapshot) => snapshot.exists && !snapshot.get('deletedAt'));
}

/** Reads the holders on every request, so that access to a blob ends with access to its documents. */
export async function loadReadableBlob(
  firestore: Firestore,
  { memberId, workspaceId }: MemberReference,
  blobId: string,
): Promise<BlobDocument> {
  const blob = parseBlobDocument(await getBlobDocumentReference(firestore, blobId).get());
  if (blob?.workspaceId === workspaceId) {
    if (blob.uploaderId === memberId) return blob;
    const holders = await loadLiveHolders(firestore, blob.holders);
    if (holders.some((holder) => (holder.get('readerIds') as string[] | undefined)?.includes(memberId)))
      return blob;
  }
  throw new AppError('no-access', `memberId ${memberId} cannot read blobId ${blobId}`);
}
