import { AppError } from '@waxwing/core/errors';
import type { RecordFields, SyncedRecord } from '@waxwing/core/sync/document';
import { createFieldTimes } from '@waxwing/core/sync/mergeFields';
import type { CollectionDefinition } from './collectionDefinition';
import { getRecordKey, type Change } from './mutation';
import type { RecordSource } from './recordMap';
import type { SyncContext } from './syncContext';

export interface CreateOptions {
  /** The default is a random id. Creating a record whose id exists changes nothing. */
  id?: string;
  /** The default is only this member. */
  readerIds?: string[];
}

/** Builds changes without queueing them, for `sync.commit` or as an action's optimistic changes. */
export interface ChangeBuilder<Item extends SyncedRecord> {
  buildCreate(fields: RecordFields<Item>, options?: CreateOptions): Change;
  /** Throws `not-found` unless the record is on this device. */
  buildUpdate(id: string, fields: Partial<RecordFields<Item>>): Change;
  /** Updates `fields`, in a record created from `defaults` if neither this device nor the server has it. */
  buildUpsert(id: string, defaults: RecordFields<Item>, fields: Partial<RecordFields<Item>>): Change;
  buildDelete(id: string): Change;
}

function getRecordFields(record: SyncedRecord): Record<string, unknown> {
  const { id: _id, ownerId: _ownerId, readerIds: _readerIds, updatedAt: _updatedAt, ...fields } = record;
  return fields;
}

export function createChangeBuilder<Item extends SyncedRecord>(
  { services, identity, connection }: SyncContext,
  definition: CollectionDefinition<Item>,
  records: RecordSource<Item>,
): ChangeBuilder<Item> {
  function requireRecord(id: string): Item {
    const record = records.get(id);
    if (record === undefined)
      throw new AppError('not-found', `${definition.name}/${id} is not on this device`);
    return record;
  }

  function createRecord(fields: RecordFields<Item>, options: CreateOptions): Item {
    const { id = services.crypto.createId(), readerIds = [identity.memberId] } = options;
    return { ...fields, id, ownerId: identity.memberId, readerIds, updatedAt: 0 } as Item;
  }

  function getEditedFields(record: Item, fields: Partial<RecordFields<Item>>): Record<string, unknown> {
    const groups = (definition.fieldGroups ?? []).filter((group) => group.some((name) => name in fields));
    return { ...Object.fromEntries(groups.flat().map((name) => [name, record[name]])), ...fields };
  }

  function buildChange(kind: Change['kind'], base: Item, fields: Partial<RecordFields<Item>>): Change {
    const record = { ...base, ...fields };
    const editedFields = getEditedFields(record, fields);
    // An edit is later than the version it was made on, however the two devices' clocks differ.
    const editedAt = connection.getEditTime(base.updatedAt);
    return {
      kind,
      collection: definition.name,
      id: record.id,
      readerIds: record.readerIds,
      fields: kind === 'put' ? getRecordFields(record) : editedFields,
      fieldTimes: createFieldTimes(editedFields, editedAt),
      editedAt,
      dependencyKeys: [
        getRecordKey(definition.name, record.id),
        ...(definition.getDependencyKeys?.(record) ?? []),
      ],
      description: definition.describe?.(record) ?? 'A change',
    };
  }

  return {
    buildCreate: (fields, options = {}) => buildChange('put', createRecord(fields, options), {}),
    buildUpdate: (id, fields) =>
      buildChange(definition.isRestoredByLaterEdit ? 'put' : 'patch', requireRecord(id), fields),
    buildUpsert: (id, defaults, fields) =>
      buildChange('put', records.get(id) ?? createRecord(defaults, { id }), fields),
    buildDelete: (id) => buildChange('delete', requireRecord(id), {}),
  };
}
