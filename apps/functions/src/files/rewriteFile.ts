import { AppError } from '@waxwing/core/errors';
import { getAllowedReaderIds } from '@waxwing/core/files/readers';
import type { FileDocument } from '@waxwing/core/files/schema';
import type { OperationInput } from '@waxwing/core/operations';
import type { Transaction } from 'firebase-admin/firestore';
import { getBlobDocumentReference, parseBlobDocument } from '../blobs/blobDocuments';
import { releaseBlobHolder } from '../blobs/holders';
import type { OperationContext } from '../feature';
import { getMetadata, updateReaders } from '../sync/documents';
import { restrictDescendants } from './fileAccess';
import { getFileReference, loadAncestors, parseOwnFile } from './fileTree';

const MAX_REQUEST_ID_COUNT = 50;

type Rewrite = OperationInput<'rewriteFile'>;

/** Reading the members in the transaction serializes a share with a concurrent removal of its member. */
async function assertActiveMembers(
  { services, caller }: OperationContext,
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const references = memberIds.map((id) => services.firestore.collection('members').doc(id));
  for (const member of await transaction.getAll(...references)) {
    if (member.get('workspaceId') !== caller.workspaceId || member.get('status') !== 'active') {
      throw new AppError(
        'not-found',
        `memberId ${member.id} is not active in workspaceId ${caller.workspaceId}`,
      );
    }
  }
}

async function assertReplacementBlob(
  { services }: OperationContext,
  transaction: Transaction,
  file: FileDocument,
  blobId: string | null,
): Promise<void> {
  const blob =
    blobId && parseBlobDocument(await transaction.get(getBlobDocumentReference(services.firestore, blobId)));
  if (!blob || !blob.holders.includes(`files/${file.id}`) || blob.sizeBytes !== file.sizeBytes) {
    throw new AppError('invalid-input', `blobId ${blobId} cannot replace the blob of fileId ${file.id}`);
  }
}

/** The transaction reads every folder above the destination, so of two moves that form a cycle one fails. */
async function loadNewReaderIds(
  context: OperationContext,
  transaction: Transaction,
  file: FileDocument,
  rewrite: Rewrite,
): Promise<string[]> {
  const moved = { ownerId: file.ownerId, parentId: rewrite.parentId, sharedWith: rewrite.sharedWith };
  const ancestors = await loadAncestors(context.services.firestore, transaction, moved);
  if (ancestors.some(({ id }) => id === file.id)) {
    throw new AppError('folder-cycle', `parentId ${rewrite.parentId} is inside fileId ${file.id}`);
  }
  const readerIds = getAllowedReaderIds(moved, ancestors).filter((id) => id in rewrite.wrappedKeys);
  if (![file.ownerId, ...rewrite.sharedWith].every((id) => readerIds.includes(id))) {
    throw new AppError(
      'invalid-input',
      `wrappedKeys of fileId ${file.id} lacks the owner or a member of sharedWith`,
    );
  }
  if (readerIds.length < Object.keys(rewrite.wrappedKeys).length) {
    throw new AppError('file-changed', `wrappedKeys of fileId ${file.id} has a member that no share names`);
  }
  await assertActiveMembers(context, transaction, readerIds);
  return readerIds;
}

export async function rewriteFile(context: OperationContext, rewrite: Rewrite): Promise<void> {
  const { services, caller } = context;
  const { fileId, baseRevision, requestId, ...fields } = rewrite;
  const editedAt = services.clock.now();

  const result = await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getFileReference(services.firestore, fileId));
    const file = parseOwnFile(snapshot, caller.memberId);
    if (file === null || getMetadata(snapshot).revision !== baseRevision) {
      throw new AppError('file-changed', `fileId ${fileId} is not at baseRevision ${baseRevision}`);
    }
    // A repeat after a lost response must not undo what another device has changed since.
    const earlierRequestIds = (snapshot.get('appliedRequestIds') as string[] | undefined) ?? [];
    if (requestId !== undefined && earlierRequestIds.includes(requestId)) return null;
    const appliedRequestIds = earlierRequestIds.concat(requestId ?? []).slice(-MAX_REQUEST_ID_COUNT);

    const readerIds = await loadNewReaderIds(context, transaction, file, rewrite);
    const hasNewBlob = fields.blobId !== file.blobId;
    if (hasNewBlob) await assertReplacementBlob(context, transaction, file, fields.blobId);

    const isNarrowed = file.readerIds.some((id) => !readerIds.includes(id));
    const needsReencryption = file.kind === 'file' && !hasNewBlob && (file.needsReencryption || isNarrowed);
    updateReaders(
      transaction,
      snapshot,
      { ...fields, readerIds, authorId: caller.memberId, needsReencryption, appliedRequestIds },
      editedAt,
    );
    return { previous: file, hasLostReader: isNarrowed };
  });

  if (result === null) return;
  const { previous, hasLostReader } = result;
  if (hasLostReader) await restrictDescendants(services.firestore, previous, editedAt);
  if (previous.blobId !== null && previous.blobId !== fields.blobId) {
    await releaseBlobHolder(services, `files/${fileId}`, [previous.blobId]);
  }
}
