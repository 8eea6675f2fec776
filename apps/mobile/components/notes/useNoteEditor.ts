import { createNoteEditor, type NoteEditor } from '@waxwing/client/notes/noteEditor';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../hooks/useSession';

/** Also saves when the screen closes and when the app leaves the foreground. */
export function useNoteEditor(noteId: string): NoteEditor {
  const { notes } = useSession();
  const [editor] = useState(() => createNoteEditor(notes, noteId));

  useEffect(() => {
    const stopFollowing = editor.followRemoteEdits();
    const subscription = AppState.addEventListener('change', () => void editor.save());
    return () => {
      stopFollowing();
      subscription.remove();
      void editor.save();
    };
  }, [editor]);

  return editor;
}
