import { AppError } from '@waxwing/core/errors';
import {
  DOCUMENT_FORMAT_VERSION,
  type DocumentMetadata,
  type FieldTimes,
  type RecordFields,
  type SyncedRecord,
} from '@waxwing/core/sync/document';
import type { DocumentSnapshot, Query, Timestamp } from 'firebase/firestore';
import type { Change } from './mutation';

export type StoredDocument = DocumentMetadata & { id: string; syncedAt: Timestamp } & Record<string, unknown>;

export interface RecordWrite<Item extends SyncedRecord> {
  /** The whole record after the change. */
  record: Item;
  /** The fields that won the merge; every field when the document is new. */
  changedFields: Partial<RecordFields<Item>>;
  stored: StoredDocument | null;
}

/** What a feature gives the sync engine. Records are JSON: times are numbers, and no value is `undefined`. */
export interface CollectionDefinition<Item extends SyncedRecord> {
  /** The top-level Firestore collection. */
  name: string;
  /** Whose id is in `readerIds`. The default is `member`. */
  audience?: 'member' | 'workspace';
  /** The number field by which the first sync pages, highest first. The default is `updatedAt`. */
  backfillField?: string;
  /** What the app opens on. The first sync stores a page of it before anything else of the collection. */
  getFirstScreenQuery?(): Query;
  /** Fields that are valid only together, and so change as one. */
  fieldGroups?: (keyof RecordFields<Item>)[][];
  /** Fields besides the owner and the readers whose values repeat, so that records share them in memory. */
  repeatedFields?: (keyof Item)[];
  /** The later of an edit and a deletion wins. Otherwise a deletion is final. */
  isRestoredByLaterEdit?: boolean;
  /** The device keeps a record even when the server deletes it. */
  isAppendOnly?: boolean;
  /** Validates and decrypts. After `offline` the sync retries; after another error it skips the document. */
  decode(document: StoredDocument): Item | Promise<Item>;
  /** Returns the document fields to write, at replay. The default is `changedFields`. */
  encode?(write: RecordWrite<Item>): Promise<Record<string, unknown>>;
  /** Replaces a change at replay, knowing the server's record: null when missing or deleted. */
  resolveChange?(change: Change, current: Item | null, currentTimes: FieldTimes): Change[];
  /** What a change waits for besides earlier changes to the same record. See `getRecordKey`. */
  getDependencyKeys?(record: Item): string[];
  /** Names the record for the user, in the list of unsynced changes. */
  describe?(record: Item): string;
}

/** Returns null for a missing document. */
export function toStoredDocument(snapshot: DocumentSnapshot): StoredDocument | null {
  return snapshot.exists() ? ({ ...snapshot.data(), id: snapshot.id } as StoredDocument) : null;
}

export async function decodeDocument<Item extends SyncedRecord>(
  definition: CollectionDefinition<Item>,
  document: StoredDocument,
): Promise<Item> {
  if (document.formatVersion !== DOCUMENT_FORMAT_VERSION) {
    const message = `${definition.name}/${document.id} has formatVersion ${document.formatVersion}`;
    throw new AppError('unsupported-format', message);
  }
  return definition.decode(document);
}
