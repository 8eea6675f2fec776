import { AppError } from '../errors';
import { MINUTE_MS, SECOND_MS } from '../limits';
import type { DocumentMetadata, FieldTimes } from './document';

/** Covers the error of a device's measured clock offset. */
const FUTURE_TOLERANCE_MS = 5 * SECOND_MS;
/** As in `firestore.rules`. */
const MAX_ACCEPTED_LEAD_MS = MINUTE_MS;

export interface FieldEdit<Fields> {
  fields: Partial<Fields>;
  fieldTimes: FieldTimes;
}

export interface MergeResult<Fields> {
  winningFields: Partial<Fields>;
  metadata: Pick<DocumentMetadata, 'fieldTimes' | 'updatedAt'>;
}

/** Such a time came from a wrong clock, and would win against every later edit. */
export function isInFuture(editedAt: number, serverTime: number): boolean {
  return editedAt > serverTime + FUTURE_TOLERANCE_MS;
}

/**
 * For an operation that applies a queued edit. It refuses a time as far ahead as the rules do, which makes the
 * device store a corrected one. Replacing it here would make each repeated replay a later edit.
 */
export function resolveEditTime(editedAt: number, now: number): number {
  if (editedAt > now + MAX_ACCEPTED_LEAD_MS)
    throw new AppError('no-access', `editedAt ${editedAt} is in the future`);
  return isInFuture(editedAt, now) ? now : editedAt;
}

export function createFieldTimes(fields: object, editedAt: number): FieldTimes {
  return Object.fromEntries(Object.keys(fields).map((name) => [name, editedAt]));
}

/**
 * Last writer wins, per field. An edit loses a tie, so replaying it changes nothing.
 * Returns null when no field wins.
 */
export function mergeFields<Fields>(
  current: Pick<DocumentMetadata, 'fieldTimes' | 'updatedAt'>,
  edit: FieldEdit<Fields>,
): MergeResult<Fields> | null {
  const winningTimes = Object.entries(edit.fieldTimes).filter(
    ([name, editedAt]) => editedAt > (current.fieldTimes[name] ?? 0),
  );
  if (winningTimes.length === 0) return null;

  const winningNames = new Set(winningTimes.map(([name]) => name));
  const winningEntries = Object.entries(edit.fields).filter(([name]) => winningNames.has(name));
  return {
    winningFields: Object.fromEntries(winningEntries) as Partial<Fields>,
    metadata: {
      fieldTimes: { ...current.fieldTimes, ...Object.fromEntries(winningTimes) },
      updatedAt: Math.max(current.updatedAt, ...winningTimes.map(([, editedAt]) => editedAt)),
    },
  };
}
