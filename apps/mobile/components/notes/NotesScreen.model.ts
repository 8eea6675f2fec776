import type { NoteList } from '@waxwing/client/notes/notesFeature';
import type { Note } from '@waxwing/core/notes/schema';

/** A note, or the title of the section that follows. */
export type NoteListItem = Note | string;

/** `notes` has its pinned notes first. Only a list that has one gets section titles. */
export function buildNoteListItems(list: NoteList, notes: readonly Note[]): readonly NoteListItem[] {
  const pinnedNotes = notes.filter(({ isPinned }) => isPinned);
  if (list === 'trash' || pinnedNotes.length === 0) return notes;
  const otherNotes = notes.slice(pinnedNotes.length);
  return ['Pinned', ...pinnedNotes, ...(otherNotes.length > 0 ? ['Recent', ...otherNotes] : [])];
}
