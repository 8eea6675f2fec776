import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { NoteForm } from './NoteForm';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { notes } = useSession();
  const { crypto } = useServices();
  const [newNoteId] = useState(() => crypto.createId());
  const noteId = route.params?.noteId ?? newNoteId;
  const note = useRecord(notes.records, noteId);

  // The form stays when another device deletes the note, so that typing restores it.
  const [openedNoteId, setOpenedNoteId] = useState(newNoteId);
  if (note && openedNoteId !== noteId) setOpenedNoteId(noteId);
  if (openedNoteId === noteId) return <NoteForm key={noteId} noteId={noteId} note={note} />;

  return (
    <MissingRecordScreen
      collection={notes.records}
      icon={NotebookPen}
      title="Note not found"
      message="It may have been deleted."
    />
  );
}
