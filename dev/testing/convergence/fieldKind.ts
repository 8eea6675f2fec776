import type { Session } from '@waxwing/client/session';
import type { RecordSource } from '@waxwing/client/sync/recordMap';
import type { SyncedRecord } from '@waxwing/core/sync/document';

import type { EditContext } from './editContext';

/** What a device shows of one value that devices write concurrently. */
export interface Field {
  id: string;
  value: string;
  updatedAt: number;
}

export interface FieldKind {
  /** The fields that the device's member can edit. */
  getFields(context: EditContext): Field[];
  /** For a field with few values. Any other field gets a value that no other edit writes. */
  values?: readonly string[];
  /** A removal gives way to a concurrent edit. Otherwise it is final. */
  isRestoredByEdit?: boolean;
  /** Resolves with the field's id. */
  create?(context: EditContext, value: string): Promise<string>;
  update?(context: EditContext, id: string, value: string): Promise<unknown>;
  remove?(context: EditContext, id: string): Promise<unknown>;
}

export const BOOLEAN_VALUES = ['false', 'true'];

/** One field for each record for which `getValue` does not return null. */
export function mapRecords<Item extends SyncedRecord>(
  getRecords: (session: Session) => Pick<RecordSource<Item>, 'getAll'>,
  getValue: (record: Item, context: EditContext) => string | null,
): FieldKind['getFields'] {
  return (context) =>
    getRecords(context.device.session)
      .getAll()
      .flatMap((record) => {
        const value = getValue(record, context);
        return value === null ? [] : { id: record.id, value, updatedAt: record.updatedAt };
      });
}

/** As `mapRecords`, for the records that the member owns. */
export function mapOwnRecords<Item extends SyncedRecord>(
  getRecords: (session: Session) => Pick<RecordSource<Item>, 'getAll'>,
  getValue: (record: Item, context: EditContext) => string | null,
): FieldKind['getFields'] {
  return mapRecords(getRecords, (record, context) =>
    record.ownerId === context.device.account.memberId ? getValue(record, context) : null,
  );
}

/** One field, of which each member has their own. */
export function mapMember(getValue: (context: EditContext) => string): FieldKind['getFields'] {
  return (context) => [{ id: context.device.account.memberId, value: getValue(context), updatedAt: 0 }];
}
