import { z } from 'zod';

export const DOCUMENT_FORMAT_VERSION = 1;

/** Every record that a device holds has these fields. The sync engine sets them. */
export const recordSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** Member ids, or the workspace id for a document that every member reads. */
  readerIds: z.array(z.string()),
  updatedAt: z.number(),
});

export type SyncedRecord = z.infer<typeof recordSchema>;
export type RecordFields<Item extends SyncedRecord> = Omit<Item, keyof SyncedRecord>;

/** When the user made a queued edit that an operation applies. */
export const editTimeSchema = z.number().min(0);

/** The edit time of each field that was changed since the document was created. */
export type FieldTimes = Record<string, number>;

/**
 * The sync fields of a Firestore document. Its id is the document id, and it also holds `syncedAt`,
 * a server timestamp whose type differs between the client and Admin SDKs.
 */
export interface DocumentMetadata {
  formatVersion: number;
  workspaceId: string;
  ownerId: string;
  readerIds: string[];
  /** Starts at 1 and increases by 1 with each write. */
  revision: number;
  updatedAt: number;
  fieldTimes: FieldTimes;
  /** Set on a tombstone, which has no other fields than these. */
  deletedAt: number | null;
}

export type DocumentOwnership = Pick<DocumentMetadata, 'workspaceId' | 'ownerId' | 'readerIds'>;

export function createDocumentMetadata(ownership: DocumentOwnership, editedAt: number): DocumentMetadata {
  return {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    workspaceId: ownership.workspaceId,
    ownerId: ownership.ownerId,
    readerIds: ownership.readerIds,
    revision: 1,
    updatedAt: editedAt,
    fieldTimes: {},
    deletedAt: null,
  };
}

export function createTombstoneMetadata(current: DocumentMetadata, deletedAt: number): DocumentMetadata {
  return { ...createDocumentMetadata(current, deletedAt), revision: current.revision + 1, deletedAt };
}

/** Tells a member's devices that a document left their query at `documentRevision`. */
export const revocationSchema = recordSchema.extend({
  collection: z.string(),
  documentId: z.string(),
  documentRevision: z.number(),
});

export type Revocation = z.infer<typeof revocationSchema>;
