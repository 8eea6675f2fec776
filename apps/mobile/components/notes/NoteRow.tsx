import { getNoteTitle, type Note } from '@waxwing/core/notes/schema';
import { IconButton, IconTile, ListRow, SwipeableRow, Tag, useIsLargeText } from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { NoteActions } from './useNoteActions';

type SwipeActions = Pick<ComponentProps<typeof SwipeableRow>, 'leftAction' | 'rightAction'>;

function getSwipeActions(note: Note, actions: NoteActions): SwipeActions {
  if (note.trashedAt !== null) {
    return {
      leftAction: {
        label: 'Restore',
        icon: RotateCcw,
        tone: 'success',
        onTrigger: () => actions.restore(note),
      },
    };
  }
  return {
    leftAction: {
      label: note.isPinned ? 'Unpin' : 'Pin',
      icon: note.isPinned ? PinOff : Pin,
      tone: 'warning',
      onTrigger: () => actions.togglePin(note),
    },
    rightAction: { label: 'Delete', icon: Trash, tone: 'danger', onTrigger: () => actions.moveToTrash(note) },
  };
}

export const NoteRow = memo(function NoteRow({
  note,
  actions,
}: {
  note: Note;
  actions: NoteActions;
}): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { formatListTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const title = getNoteTitle(note);
  const tile = note.isPinned ? <IconTile icon={Pin} tint="orange" /> : <IconTile icon={NotebookPen} />;

  return (
    <SwipeableRow {...getSwipeActions(note, actions)} onThreshold={haptics.playImpact}>
      <ListRow
        title={title}
        subtitle={note.preview || 'No text'}
        meta={formatListTime(note.editedAt)}
        leading={isLargeText ? undefined : tile}
        action={
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={`Options for ${title}`}
            onPress={() => actions.showMenu(note)}
          />
        }
        onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
        onLongPress={() => actions.showMenu(note)}
      >
        {note.originalTitle !== null && (
          <Tag
            icon={Copy}
            tone="warning"
            label={`Copy of “${getNoteTitle({ title: note.originalTitle })}”`}
            isTruncated
          />
        )}
      </ListRow>
    </SwipeableRow>
  );
});
