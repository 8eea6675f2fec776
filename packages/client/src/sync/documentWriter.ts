import { AppError, hasErrorCode } from '@waxwing/core/errors';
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
/** With the default of 5 attempts, an unreachable server is noticed only after about 10 s. */
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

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

type WritePlanner = (transaction: Transaction) => Promise<PlannedWrite[]>;

/** Writes changes to distinct documents atomically. Writing them a second time changes nothing. */
export type WriteChanges = (changes: readonly Change[]) => Promise<WriteResult[]>;

export function createDocumentWriter(
  { services, identity, connection }: SyncContext,
  getDefinition: (collection: string) => Definition,
): WriteChanges {
  const { auth, firestore } = services;
  const getReference = (collection: string, id: string): DocumentReference => doc(firestore, collection, id);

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

  // Unlike a batch, a transaction never waits in the SDK's own queue, from which it could not be withdrawn.
  function commitPlans(planWrites: WritePlanner, signal: AbortSignal): Promise<WriteResult[]> {
    function assertActive(): void {
      if (signal.aborted || !connection.isOnline())
        throw new AppError('offline', 'The write timed out or the connection ended before its commit');
    }

    return callFirebase(
      runTransaction(
        firestore,
        async (transaction) => {
          assertActive();
          await refreshIdToken();
          const plans = await planWrites(transaction);
          await refreshIdToken();
          assertActive();
          for (const { collection, version, write } of plans) {
            if (write?.method === 'set') transaction.set(getReference(collection, version.id), write.data);
            if (write?.method === 'update')
              transaction.update(getReference(collection, version.id), write.data);
          }
          return plans;
        },
        TRANSACTION_OPTIONS,
      ),
    );
  }

  // When the SDK's own refresh of an expired token fails inside a transaction, that transaction never settles.
  async function refreshIdToken(): Promise<void> {
    if (auth.currentUser) await callFirebase(auth.currentUser.getIdToken());
  }

  function isCreation({ kind, fieldTimes }: Change): boolean {
    return kind === 'put' && Object.keys(fieldTimes).length === 0;
  }

  async function writeChanges(changes: readonly Change[], signal: AbortSignal): Promise<WriteResult[]> {
    const planAsNewDocuments: WritePlanner = () =>
      Promise.all(changes.map((change) => planCreate(change, { stored: null, record: null })));
    const planAgainstServer: WritePlanner = async (transaction) =>
      (await Promise.all(changes.map((change) => planInTransaction(transaction, change)))).flat();

    // A creation saves the read: the rules refuse revision 1 over an existing document.
    if (changes.every(isCreation)) {
      try {
        return await commitPlans(planAsNewDocuments, signal);
      } catch (error) {
        if (!hasErrorCode(error, 'no-access')) throw error;
      }
    }
    return commitPlans(planAgainstServer, signal);
  }

  return (changes) => {
    const attempt = new AbortController();
    return applyTimeout(writeChanges(changes, attempt.signal), WRITE_TIMEOUT_MS).finally(() =>
      attempt.abort(),
    );
  };
}
