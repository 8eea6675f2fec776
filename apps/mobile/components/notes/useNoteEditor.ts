import { createNoteEditor, type NoteEditor } from '@waxwing/client/notes/noteEditor';
import { useEffect, useState } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useSession } from '../../hooks/useSession';

/** Also saves when the screen closes and when the app leaves the foreground. */
export function useNoteEditor(noteId: string): NoteEditor {
  const { notes } = useSession();
  const [editor] = useState(() => createNoteEditor(notes, noteId));

  useAppStateListener(() => void editor.save());
  useEffect(() => {
    const stopFollowing = editor.followRemoteEdits();

    return () => {
      stopFollowing();

      void editor.save();
    };
  }, [editor]);

  return editor;
}
