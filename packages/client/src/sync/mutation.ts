import { removeDuplicates } from '@waxwing/core/arrays';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { isInFuture } from '@waxwing/core/sync/mergeFields';
import { z } from 'zod';

export const MUTATION_FORMAT_VERSION = 1;

const changeSchema = z.object({
  /** `put` creates a missing document from `fields`; otherwise it acts as `patch`, which never creates. */
  kind: z.enum(['put', 'patch', 'delete']),
  collection: z.string(),
  id: z.string(),
  readerIds: z.array(z.string()),
  /** Plaintext. It is encrypted at replay, against the current document and readers. */
  fields: z.record(z.string(), z.unknown()),
  /** Names the fields that were edited, as opposed to those that only a creation needs. */
  fieldTimes: z.record(z.string(), z.number()),
  editedAt: z.number(),
  /** The change waits for every earlier mutation that shares one of these. */
  dependencyKeys: z.array(z.string()),
  /** Names the item for the user, in the list of unsynced changes. */
  description: z.string(),
});

export const mutationSchema = z.object({
  formatVersion: z.literal(MUTATION_FORMAT_VERSION),
  id: z.string(),
  sequence: z.number(),
  createdAt: z.number(),
  description: z.string(),
  /** Shown at once. Replay writes them in one transaction, or runs `action` in their place. */
  changes: z.array(changeSchema),
  action: z.object({ name: z.string(), payload: z.unknown() }).nullable(),
  dependencyKeys: z.array(z.string()),
  notBefore: z.number(),
});

export type Change = z.infer<typeof changeSchema>;
export type Mutation = z.infer<typeof mutationSchema>;

/** The dependency key that every change to this record has. */
export function getRecordKey(collection: string, id: string): string {
  return `${collection}/${id}`;
}

/** The corrected edit time of an action that has one change, for the operation that applies it. */
export function getActionEditTime([change]: readonly Change[]): number {
  return change?.editedAt ?? 0;
}

function getEditedFields({ fields, fieldTimes }: Change): Record<string, unknown> {
  return Object.fromEntries(Object.keys(fieldTimes).map((name) => [name, fields[name]]));
}

/** Returns the record as it will be once the change is replayed. */
export function applyChange<Item extends SyncedRecord>(
  record: Item | undefined,
  change: Change,
  ownerId: string,
): Item | undefined {
  if (change.kind === 'delete') return undefined;
  if (record)
    return { ...record, ...getEditedFields(change), updatedAt: Math.max(record.updatedAt, change.editedAt) };
  if (change.kind === 'patch') return undefined;
  return {
    ...change.fields,
    id: change.id,
    ownerId,
    readerIds: change.readerIds,
    updatedAt: change.editedAt,
  } as Item;
}

/** Replaces each of the change's times that is in the future with `editedAt`. */
export function replaceFutureTimes(change: Change, serverTime: number, editedAt: number): Change {
  const correctTime = (time: number): number => (isInFuture(time, serverTime) ? editedAt : time);
  const fieldTimes = Object.entries(change.fieldTimes).map(
    ([name, time]) => [name, correctTime(time)] as const,
  );
  return { ...change, editedAt: correctTime(change.editedAt), fieldTimes: Object.fromEntries(fieldTimes) };
}

function getSoleEdit({ action, changes }: Mutation): Change | undefined {
  return action === null && changes.length === 1 && changes[0]?.kind !== 'delete' ? changes[0] : undefined;
}

/** Joins two successive edits of one record, so that typing queues one mutation. Null if they differ. */
export function coalesceMutations(earlier: Mutation, later: Mutation): Mutation | null {
  const first = getSoleEdit(earlier);
  const second = getSoleEdit(later);
  if (!first || !second || first.collection !== second.collection || first.id !== second.id) return null;
  const change: Change = {
    ...second,
    kind: first.kind === 'put' ? 'put' : second.kind,
    fields: { ...second.fields, ...first.fields, ...getEditedFields(second) },
    fieldTimes: { ...first.fieldTimes, ...second.fieldTimes },
  };
  const dependencyKeys = removeDuplicates([...earlier.dependencyKeys, ...later.dependencyKeys]);
  return { ...earlier, description: later.description, changes: [change], dependencyKeys };
}
