import {
  CONFLICT_COPY_TITLE,
  descendsFrom,
  noteTextSchema,
  type Note,
  type NoteText,
} from '@waxwing/core/notes/schema';
import type { FieldTimes } from '@waxwing/core/sync/document';
import { createFieldTimes } from '@waxwing/core/sync/mergeFields';
import type { Change } from '../sync/mutation';

function keepStoredText(change: Change): Change {
  const fieldTimes = Object.entries(change.fieldTimes).filter(([name]) => !(name in noteTextSchema.shape));
  return { ...change, fieldTimes: Object.fromEntries(fieldTimes) };
}

function replaceStoredText(change: Change, storedTimes: FieldTimes): Change {
  const editedAt = Math.max(change.fieldTimes.bodyHtml ?? 0, (storedTimes.bodyHtml ?? 0) + 1);
  return {
    ...change,
    fieldTimes: { ...change.fieldTimes, ...createFieldTimes(noteTextSchema.shape, editedAt) },
  };
}

function buildConflictCopy(change: Change, ownerId: string, text: NoteText): Change {
  const fields = {
    ...text,
    title: CONFLICT_COPY_TITLE,
    originalTitle: text.title,
    isPinned: false,
    trashedAt: null,
  };
  return { ...change, kind: 'put', id: `${ownerId}_${text.textId}`, fields, fieldTimes: {} };
}

function resolveTextEdit(change: Change, record: Note, fieldTimes: FieldTimes): Change[] {
  const editedText = noteTextSchema.parse(change.fields);
  if (descendsFrom(record.textVersion, editedText.textVersion)) return [keepStoredText(change)];

  const isSameContent = record.title === editedText.title && record.bodyHtml === editedText.bodyHtml;
  if (isSameContent || descendsFrom(editedText.textVersion, record.textVersion)) {
    return [replaceStoredText(change, fieldTimes)];
  }
  return (change.fieldTimes.bodyHtml ?? 0) > (fieldTimes.bodyHtml ?? 0)
    ? [change, buildConflictCopy(change, record.ownerId, noteTextSchema.parse(record))]
    : [keepStoredText(change), buildConflictCopy(change, record.ownerId, editedText)];
}

/** Decides a queued change against the server's note so that no text is lost. */
export function resolveNoteChange(
  change: Change,
  current: Note | null,
  currentTimes: FieldTimes,
  now: number,
): Change[] {
  if (change.kind === 'delete') {
    // A deletion does not remove text that the deleting device never showed.
    return current && change.fields.textId !== current.textId ? [] : [change];
  }
  if (!('bodyHtml' in change.fieldTimes)) return [change];
  // As an edit made now, it also wins against a later deletion.
  return current === null ? [{ ...change, editedAt: now }] : resolveTextEdit(change, current, currentTimes);
}
