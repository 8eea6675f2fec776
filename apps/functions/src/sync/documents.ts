import {
  createDocumentMetadata,
  createTombstoneMetadata,
  type DocumentMetadata,
  type DocumentOwnership,
} from '@waxwing/core/sync/document';
import { createFieldTimes, mergeFields } from '@waxwing/core/sync/mergeFields';
import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

const PAGE_SIZE = 200;

/** The data of a new synced document. Every server write to a synced collection uses this module. */
export function buildDocument(ownership: DocumentOwnership, fields: object, editedAt: number): DocumentData {
  return {
    ...fields,
    ...createDocumentMetadata(ownership, editedAt),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

/** The data for `update`. Without `revision` and `syncedAt` no device would learn of the change. */
export function buildUpdate(fields: object, editedAt: number): DocumentData {
  return {
    updatedAt: editedAt,
    ...fields,
    revision: FieldValue.increment(1),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

/**
 * Applies a member's queued edit by the rule of every other edit, the last writer wins. Without it a late or
 * repeated replay would undo what the member has done on another device since.
 */
export function applyQueuedEdit(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  fields: object,
  editedAt: number,
): void {
  const merged = mergeFields(getMetadata(snapshot), {
    fields,
    fieldTimes: createFieldTimes(fields, editedAt),
  });
  if (merged)
    transaction.update(snapshot.ref, buildUpdate({ ...merged.winningFields, ...merged.metadata }, editedAt));
}

/** The data for `set` that deletes a document on every device. */
export function buildTombstone(snapshot: DocumentSnapshot, deletedAt: number): DocumentData {
  return {
    ...createTombstoneMetadata(getMetadata(snapshot), deletedAt),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

export function getMetadata(snapshot: DocumentSnapshot): DocumentMetadata {
  return snapshot.data() as DocumentMetadata;
}

/** Returns null for a missing document and for a tombstone. */
export function parseRecord<Item>(snapshot: DocumentSnapshot, schema: z.ZodType<Item>): Item | null {
  if (!snapshot.exists || snapshot.get('deletedAt')) return null;
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Replaces a document's readers, with other `fields`, and tells each former reader that access ended. */
export function updateReaders(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  fields: { readerIds: string[] } & DocumentData,
  editedAt: number,
): void {
  const { workspaceId, readerIds, revision } = getMetadata(snapshot);
  transaction.update(snapshot.ref, buildUpdate(fields, editedAt));
  for (const memberId of readerIds.filter((readerId) => !fields.readerIds.includes(readerId))) {
    const revocation = {
      collection: snapshot.ref.parent.id,
      documentId: snapshot.id,
      documentRevision: revision + 1,
    };
    transaction.create(
      snapshot.ref.firestore.collection('revocations').doc(),
      buildDocument({ workspaceId, ownerId: memberId, readerIds: [memberId] }, revocation, editedAt),
    );
  }
}

/** Yields a query's documents page by page, so memory stays flat. They may be changed meanwhile. */
export async function* iterateDocuments(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield* page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** Removes documents without tombstones: only for data that no device still syncs. */
export async function eraseDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    // Not a batch: Firestore counts each deleted document's size against the 10 MiB of one commit.
    await Promise.all(page.docs.map(({ ref }) => ref.delete()));
  }
}
