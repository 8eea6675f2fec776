import { getNoteTitle, type Note } from '@waxwing/core/notes/schema';
import { useDialogs, useToast } from '@waxwing/ui';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';

export interface NoteActions {
  togglePin(note: Note): void;
  moveToTrash(note: Note): void;
  restore(note: Note): void;
  deletePermanently(notes: readonly Note[]): void;
  showMenu(note: Note): void;
}

export function useNoteActions(): NoteActions {
  const { notes } = useSession();
  const runAction = useRunAction();
  const dialogs = useDialogs();
  const toast = useToast();

  return useMemo(() => {
    const togglePin = ({ id, isPinned }: Note): void => runAction(() => notes.setPinned(id, !isPinned));
    const restore = ({ id }: Note): void => runAction(() => notes.restore(id));

    function moveToTrash(note: Note): void {
      runAction(async () => {
        await notes.moveToTrash(note.id);
        toast.show({ message: 'Moved to Trash', onUndo: () => restore(note) });
      });
    }

    function deletePermanently(deletedNotes: readonly Note[]): void {
      const [first, second] = deletedNotes;
      const name = first && !second ? `“${getNoteTitle(first)}”` : `${deletedNotes.length} notes`;
      runAction(async () => {
        const isConfirmed = await dialogs.confirm({
          title: `Delete ${name} forever?`,
          message: 'This cannot be undone.',
          confirmLabel: 'Delete forever',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await notes.deletePermanently(deletedNotes);
        toast.show(`${name} deleted`);
      });
    }

    function showMenu(note: Note): void {
      const actions =
        note.trashedAt === null
          ? [
              {
                label: note.isPinned ? 'Unpin' : 'Pin',
                icon: note.isPinned ? PinOff : Pin,
                onPress: () => togglePin(note),
              },
              { label: 'Move to Trash', icon: Trash, isDestructive: true, onPress: () => moveToTrash(note) },
            ]
          : [
              { label: 'Restore', icon: RotateCcw, onPress: () => restore(note) },
              {
                label: 'Delete forever',
                icon: Trash,
                isDestructive: true,
                onPress: () => deletePermanently([note]),
              },
            ];
      dialogs.showActions(actions, { title: getNoteTitle(note) });
    }

    return { togglePin, moveToTrash, restore, deletePermanently, showMenu };
  }, [notes, runAction, dialogs, toast]);
}
