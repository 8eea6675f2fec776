import { encodeUtf8 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { getNotePreview } from '@waxwing/core/notes/noteHtml';
import {
  getNoteTitle,
  notePrivateSchema,
  notePublicSchema,
  type Note,
  type NoteText,
  type TextVersion,
} from '@waxwing/core/notes/schema';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { resolveNoteChange } from './resolveNoteChange';

export type NoteList = 'notes' | 'trash';
export type NoteContent = Pick<Note, 'title' | 'bodyHtml'>;

export interface NotesFeature {
  records: Collection<Note>;
  /** By `NoteList`: pinned notes first, then the latest edit first. */
  lists: GroupIndex<Note>;
  /** Creates or updates a note. `baseVersion` is that of the text which the user edited: `{}` for a new one. */
  saveText(noteId: string, content: NoteContent, baseVersion: TextVersion): Promise<TextVersion>;
  setPinned(noteId: string, isPinned: boolean): Promise<void>;
  moveToTrash(noteId: string): Promise<void>;
  restore(noteId: string): Promise<void>;
  deletePermanently(notes: readonly Note[]): Promise<void>;
}

export function createNotesFeature({
  services,
  identity,
  sync,
  keyring,
  connection,
}: SessionContext): NotesFeature {
  const records = sync.addCollection<Note>({
    name: 'notes',
    isRestoredByLaterEdit: true,
    describe: (note) => `Note: ${getNoteTitle(note)}`,
    resolveChange: (change, current, currentTimes) =>
      resolveNoteChange(change, current, currentTimes, connection.getEditTime()),
    ...keyring.createPrivateCodec({
      kind: 'note',
      publicSchema: notePublicSchema,
      privateSchema: notePrivateSchema,
    }),
  });

  const lists = createGroupIndex(records, {
    getKeys: ({ trashedAt }): NoteList[] => [trashedAt === null ? 'notes' : 'trash'],
    compare: (first, second) =>
      Number(second.isPinned) - Number(first.isPinned) || second.editedAt - first.editedAt,
  });

  async function saveText(
    noteId: string,
    { title, bodyHtml }: NoteContent,
    baseVersion: TextVersion,
  ): Promise<TextVersion> {
    const sizeBytes = encodeUtf8(JSON.stringify([title, bodyHtml])).length;
    if (sizeBytes > limits.noteBytes) {
      throw new AppError(
        'note-too-large',
        `sizeBytes ${sizeBytes} of noteId ${noteId} exceeds ${limits.noteBytes}`,
      );
    }
    const editedAt = connection.getEditTime();
    // The counter exceeds this device's earlier saves, including one that the edited text does not descend from.
    const storedCounter = records.get(noteId)?.textVersion[identity.deviceId] ?? 0;
    const counter = Math.max(editedAt, storedCounter + 1, (baseVersion[identity.deviceId] ?? 0) + 1);
    const text: NoteText = {
      title,
      bodyHtml,
      preview: getNotePreview(bodyHtml),
      editedAt,
      textId: services.crypto.createId(),
      textVersion: { ...baseVersion, [identity.deviceId]: counter },
    };
    const edit = { ...text, trashedAt: null };
    await records.upsert(noteId, { ...edit, isPinned: false, originalTitle: null }, edit);
    return text.textVersion;
  }

  return {
    records,
    lists,
    saveText,
    setPinned: (noteId, isPinned) => records.update(noteId, { isPinned }),
    moveToTrash: (noteId) => records.update(noteId, { trashedAt: connection.getServerTime() }),
    restore: (noteId) => records.update(noteId, { trashedAt: null }),
    deletePermanently: (notes) =>
      sync.commit(notes.map(({ id, textId }) => ({ ...records.buildDelete(id), fields: { textId } }))),
  };
}
