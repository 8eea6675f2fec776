import { hasErrorCode } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import {
  createDocumentMetadata,
  createTombstoneMetadata,
  type SyncedRecord,
} from '@waxwing/core/sync/document';
import { mergeFields } from '@waxwing/core/sync/mergeFields';
import {
  doc,
  runTransaction,
  serverTimestamp,
  writeBatch,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import { callFirebase } from '../api/firebaseErrors';
import { applyTimeout } from '../async';
import {
  decodeDocument,
  toStoredDocument,
  type CollectionDefinition,
  type RecordWrite,
  type StoredDocument,
} from './collectionDefinition';
import type { RecordVersion } from './confirmedRecords';
import { applyChange, type Change } from './mutation';
import type { SyncContext } from './syncContext';

const WRITE_TIMEOUT_MS = 30 * SECOND_MS;
/** Covers the error of the measured clock offset. */
const FUTURE_TOLERANCE_MS = 5 * SECOND_MS;

type Definition = CollectionDefinition<SyncedRecord>;

interface CurrentDocument {
  stored: StoredDocument | null;
  /** Null when the document is missing or a tombstone. */
  record: SyncedRecord | null;
}

export interface WriteResult {
  collection: string;
  /** The record on the server after the write. */
  version: RecordVersion<SyncedRecord>;
}

interface PlannedWrite extends WriteResult {
  /** Null when the change lost to the stored document. */
  write: { method: 'set' | 'update'; data: Record<string, unknown> } | null;
}

/** Writes changes to distinct documents atomically. Writing them a second time changes nothing. */
export type WriteChanges = (changes: readonly Change[]) => Promise<WriteResult[]>;

export function createDocumentWriter(
  { services, identity, connection }: SyncContext,
  getDefinition: (collection: string) => Definition,
): WriteChanges {
  const { firestore } = services;
  const getReference = (collection: string, id: string): DocumentReference => doc(firestore, collection, id);

  function clampEditTimes(change: Change): Change {
    const now = connection.getEditTime();
    const clamp = (time: number): number => (time > now + FUTURE_TOLERANCE_MS ? now : time);
    const fieldTimes = Object.entries(change.fieldTimes).map(([name, time]): [string, number] => [
      name,
      clamp(time),
    ]);
    return { ...change, editedAt: clamp(change.editedAt), fieldTimes: Object.fromEntries(fieldTimes) };
  }

  async function encodeFields(collection: string, write: RecordWrite<SyncedRecord>): Promise<object> {
    return (await getDefinition(collection).encode?.(write)) ?? write.changedFields;
  }

  function planNoWrite({ collection, id }: Change, { stored, record }: CurrentDocument): PlannedWrite {
    return { collection, version: { id, revision: stored?.revision ?? 0, record }, write: null };
  }

  function planWrite(
    { collection, id }: Change,
    record: SyncedRecord | null,
    method: 'set' | 'update',
    data: { revision: number },
  ): PlannedWrite {
    return {
      collection,
      version: { id, revision: data.revision, record, isProvisional: true },
      write: { method, data: { ...data, syncedAt: serverTimestamp() } },
    };
  }

  async function planCreate(change: Change, current: CurrentDocument): Promise<PlannedWrite> {
    const record = applyChange(undefined, change, identity.memberId);
    if (!record || change.editedAt <= (current.stored?.deletedAt ?? 0)) return planNoWrite(change, current);
    const ownership = {
      workspaceId: identity.workspaceId,
      ownerId: record.ownerId,
      readerIds: record.readerIds,
    };
    const data = {
      ...(await encodeFields(change.collection, { record, changedFields: change.fields, stored: null })),
      ...createDocumentMetadata(ownership, change.editedAt),
      fieldTimes: change.fieldTimes,
      revision: (current.stored?.revision ?? 0) + 1,
    };
    return planWrite(change, record, 'set', data);
  }

  async function planChange(change: Change, current: CurrentDocument): Promise<PlannedWrite> {
    const { stored } = current;
    if (stored === null || current.record === null) return planCreate(change, current);
    if (change.kind === 'delete') {
      const losesToEdit =
        getDefinition(change.collection).isRestoredByLaterEdit && stored.updatedAt > change.editedAt;
      if (losesToEdit) return planNoWrite(change, current);
      return planWrite(change, null, 'set', createTombstoneMetadata(stored, change.editedAt));
    }
    const merged = mergeFields(stored, change);
    if (merged === null) return planNoWrite(change, current);
    const record = { ...current.record, ...merged.winningFields, updatedAt: merged.metadata.updatedAt };
    const fields = await encodeFields(change.collection, {
      record,
      changedFields: merged.winningFields,
      stored,
    });
    return planWrite(change, record, 'update', {
      ...fields,
      ...merged.metadata,
      revision: stored.revision + 1,
    });
  }

  async function readCurrent(transaction: Transaction, { collection, id }: Change): Promise<CurrentDocument> {
    const stored = toStoredDocument(await transaction.get(getReference(collection, id)));
    const record =
      stored && !stored.deletedAt ? await decodeDocument(getDefinition(collection), stored) : null;
    return { stored, record };
  }

  async function planInTransaction(transaction: Transaction, change: Change): Promise<PlannedWrite[]> {
    const current = await readCurrent(transaction, change);
    const resolvedChanges = getDefinition(change.collection).resolveChange?.(
      change,
      current.record,
      current.stored?.fieldTimes ?? {},
    ) ?? [change];
    const plans = await Promise.all(
      resolvedChanges.map(async (resolved) =>
        planChange(resolved, resolved.id === change.id ? current : await readCurrent(transaction, resolved)),
      ),
    );
    return [planNoWrite(change, current), ...plans];
  }

  function writeInTransaction(changes: readonly Change[]): Promise<WriteResult[]> {
    return runTransaction(firestore, async (transaction) => {
      const plans = (
        await Promise.all(changes.map((change) => planInTransaction(transaction, change)))
      ).flat();
      for (const { collection, version, write } of plans) {
        if (write?.method === 'set') transaction.set(getReference(collection, version.id), write.data);
        if (write?.method === 'update') transaction.update(getReference(collection, version.id), write.data);
      }
      return plans;
    });
  }

  /** Saves the transaction's read. The rules refuse revision 1 over an existing document. */
  async function writeAsNewDocuments(changes: readonly Change[]): Promise<WriteResult[]> {
    const plans = await Promise.all(
      changes.map((change) => planCreate(change, { stored: null, record: null })),
    );
    const batch = writeBatch(firestore);
    for (const { collection, version, write } of plans) {
      if (write) batch.set(getReference(collection, version.id), write.data);
    }
    await batch.commit();
    return plans;
  }

  function isCreation({ kind, fieldTimes }: Change): boolean {
    return kind === 'put' && Object.keys(fieldTimes).length === 0;
  }

  async function writeChanges(changes: readonly Change[]): Promise<WriteResult[]> {
    if (changes.every(isCreation)) {
      try {
        return await callFirebase(writeAsNewDocuments(changes));
      } catch (error) {
        if (!hasErrorCode(error, 'no-access')) throw error;
      }
    }
    return callFirebase(writeInTransaction(changes));
  }

  return (changes) => applyTimeout(writeChanges(changes.map(clampEditTimes)), WRITE_TIMEOUT_MS);
}
