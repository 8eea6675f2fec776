import { splitIntoBatches } from '@waxwing/core/arrays';
import { hasErrorCode } from '@waxwing/core/errors';
import type { Logger } from '@waxwing/core/logger';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { waitForMacrotask } from '../async';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { createSegmentStore } from '../storage/segmentStore';
import { decodeDocument, type CollectionDefinition, type StoredDocument } from './collectionDefinition';
import { shareEqualValues } from './shareEqualValues';

const DECODE_BATCH_SIZE = 10;
/** Each report of new records makes their list render, so a burst is reported a few times a second. */
const REPORT_INTERVAL_MS = 250;
/** The first report replaces the visible rows, so it is small, and reports double up to this size. */
const MAX_REPORTED_COUNT = 150;

export interface RecordVersion<Item> {
  id: string;
  revision: number;
  /** Null when the document was deleted, or access to it ended, at this revision. */
  record: Item | null;
  /** Computed by this device from its own write. The server's copy of the same revision replaces it. */
  isProvisional?: true;
}

/** The persisted records that the server has. Revisions make the order of arrival irrelevant. */
export interface ConfirmedRecords<Item> {
  load(): Promise<void>;
  get(id: string): Item | undefined;
  /**
   * Resolves when the versions are durable. It does not wait for `load`: a version that the server has
   * just returned is at least as new as a stored one, and the listener repeats it after the load.
   */
  applyVersions(versions: readonly RecordVersion<Item>[]): Promise<void>;
  applyDocuments(documents: readonly StoredDocument[]): Promise<void>;
  clear(): Promise<void>;
}

interface ConfirmedRecordsOptions<Item extends SyncedRecord> {
  definition: CollectionDefinition<Item>;
  storage: EncryptedStorage;
  logger: Logger;
  onChange(ids: string[]): void;
}

export function createConfirmedRecords<Item extends SyncedRecord>(
  options: ConfirmedRecordsOptions<Item>,
): ConfirmedRecords<Item> {
  const { definition, storage, logger, onChange } = options;
  const segments = createSegmentStore<Omit<RecordVersion<Item>, 'id'>>(storage, `records/${definition.name}`);
  const repeatedFields: (keyof Item)[] = ['ownerId', 'readerIds', ...(definition.repeatedFields ?? [])];
  // Keeps a response that was already under way, or a segment that loads later, from restoring a removed record.
  const removedRevisions = new Map<string, number>();

  function isNewer({ id, revision, isProvisional }: Omit<RecordVersion<Item>, 'record'>): boolean {
    const stored = segments.get(id);
    if (stored === undefined) return revision > (removedRevisions.get(id) ?? 0);
    return (
      revision > stored.revision ||
      (revision === stored.revision && stored.isProvisional === true && !isProvisional)
    );
  }

  function applyVersion({ id, ...version }: RecordVersion<Item>): boolean {
    if (version.record !== null) {
      if (!isNewer({ id, ...version })) return false;
      segments.set(id, version);
      return true;
    }
    if (definition.isAppendOnly || version.revision < (segments.get(id)?.revision ?? 0)) return false;
    removedRevisions.set(id, Math.max(version.revision, removedRevisions.get(id) ?? 0));
    segments.delete(id);
    return true;
  }

  /** Returns the ids of the changed records. */
  function applyInMemory(versions: readonly RecordVersion<Item>[]): string[] {
    shareEqualValues(
      versions.flatMap(({ record }) => record ?? []),
      repeatedFields,
    );
    return versions.filter(applyVersion).map(({ id }) => id);
  }

  function publishLoaded(ids: string[]): void {
    for (const id of ids) {
      const revision = removedRevisions.get(id);
      if (revision !== undefined) applyVersion({ id, revision, record: null });
    }
    const records = ids.flatMap((id) => {
      const record = segments.get(id)?.record;
      // The parsed record has its own copy of the string that the maps hold as its key.
      return record ? Object.assign(record, { id }) : [];
    });
    shareEqualValues(records, repeatedFields);
    onChange(ids);
  }

  async function decodeVersion(document: StoredDocument): Promise<RecordVersion<Item>[]> {
    const { id, revision } = document;
    if (document.deletedAt) return [{ id, revision, record: null }];
    try {
      return [{ id, revision, record: await decodeDocument(definition, document) }];
    } catch (error) {
      if (hasErrorCode(error, 'offline', 'unauthenticated', 'cancelled', 'device-storage-failed'))
        throw error;
      logger.logError(`Skipping unreadable ${definition.name}/${id}`, error);
      return [];
    }
  }

  async function applyDocuments(documents: readonly StoredDocument[]): Promise<void> {
    await segments.open();
    const newerDocuments = documents.filter(({ id, revision }) => isNewer({ id, revision }));
    const decoded: RecordVersion<Item>[] = [];
    let reportAt = Date.now() + REPORT_INTERVAL_MS;
    let reportSize = DECODE_BATCH_SIZE;
    const batches = splitIntoBatches(newerDocuments, DECODE_BATCH_SIZE);
    for (const batch of batches) {
      // Also before the first batch, since the caller has just converted all of the documents.
      if (batches.length > 1) await waitForMacrotask();
      decoded.push(...(await Promise.all(batch.map(decodeVersion))).flat());
      if (Date.now() < reportAt && decoded.length < reportSize) continue;
      await waitForMacrotask();
      reportSize = Math.min(2 * decoded.length, MAX_REPORTED_COUNT);
      onChange(applyInMemory(decoded.splice(0)));
      reportAt = Date.now() + REPORT_INTERVAL_MS;
    }
    onChange(applyInMemory(decoded));
    await segments.flush();
  }

  return {
    load: () => segments.load(publishLoaded),
    get: (id) => segments.get(id)?.record ?? undefined,
    async applyVersions(versions) {
      await segments.open();
      onChange(applyInMemory(versions));
      await segments.flush();
    },
    applyDocuments,
    clear() {
      const ids = segments.getIds();
      segments.clear();
      onChange(ids);
      return segments.flush();
    },
  };
}
