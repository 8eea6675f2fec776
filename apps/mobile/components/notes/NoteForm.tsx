import { getMessageForCode } from '@waxwing/core/errors';
import { getNoteTitle, type Note } from '@waxwing/core/notes/schema';
import {
  Banner,
  createStyles,
  Header,
  Icon,
  IconButton,
  Input,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  useTextStyle,
} from '@waxwing/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RichTextEditor, useRichTextController } from '../shared/RichTextEditor';
import { RichTextToolbar } from '../shared/RichTextToolbar';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { useNoteActions } from './useNoteActions';
import { useNoteEditor } from './useNoteEditor';

const FORMATS = ['h2', 'bold', 'italic', 'unorderedList', 'orderedList', 'checkboxList'] as const;
const MAX_TITLE_LENGTH = 200;

interface NoteFormProps {
  noteId: string;
  /** Undefined until a new note is first saved. */
  note: Note | undefined;
}

export function NoteForm({ noteId, note }: NoteFormProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const actions = useNoteActions();
  const runAction = useRunAction();
  const controller = useRichTextController();
  const editor = useNoteEditor(noteId);
  const title = useStore(editor.store, (state) => state.title);
  const reloadCount = useStore(editor.store, (state) => state.reloadCount);
  const saveErrorCode = useStore(editor.store, (state) => state.saveErrorCode);
  useUnsavedChangesGuard(saveErrorCode !== null);

  // The native editor reports its own serialization of the initial HTML after each reload, which is not an edit.
  const touchedReloadCount = useRef<number>(null);

  function markBodyTouched(): void {
    touchedReloadCount.current = reloadCount;
  }

  function trashAndClose(savedNote: Note): void {
    runAction(async () => {
      await editor.save();
      actions.moveToTrash(savedNote);
      navigation.goBack();
    });
  }

  const headerActions = note?.trashedAt === null && (
    <>
      <IconButton
        icon={Pin}
        label={note.isPinned ? 'Unpin' : 'Pin'}
        isFilled={note.isPinned}
        onPress={() => actions.togglePin(note)}
      />
      <IconButton icon={Trash} label="Move to Trash" onPress={() => trashAndClose(note)} />
    </>
  );

  return (
    <Screen
      avoidsKeyboard
      header={<Header onBack={navigation.goBack} actions={headerActions} />}
      footer={<RichTextToolbar controller={controller} formats={FORMATS} />}
    >
      <Stack paddingX="gutter" gap="xs">
        {saveErrorCode !== null && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title="Not saved"
            message={getMessageForCode(saveErrorCode)}
            actions={[{ label: 'Retry', onPress: () => void editor.save() }]}
          />
        )}
        {note && note.trashedAt !== null && (
          <Banner
            icon={Trash}
            message="This note is in Trash"
            actions={[{ label: 'Restore', onPress: () => actions.restore(note) }]}
          />
        )}
        {note && note.originalTitle !== null && (
          <Banner
            tone="warning"
            icon={Copy}
            message={`The earlier of two edits to “${getNoteTitle({ title: note.originalTitle })}”`}
          />
        )}
        <Input
          aria-label="Title"
          placeholder="Title"
          value={title}
          wrapsText
          submitBehavior="submit"
          returnKeyType="next"
          autoFocus={note === undefined}
          maxLength={MAX_TITLE_LENGTH}
          style={[useTextStyle('heading'), styles.title]}
          onChangeText={(text) => editor.edit({ title: text })}
          onSubmitEditing={() => controller.inputRef.current?.focus()}
          onFocus={() => editor.setFocused(true)}
          onBlur={() => editor.setFocused(false)}
        />
        <Row gap="xs">
          <Icon icon={Lock} size={12} color="textTertiary" isInline />
          <Text variant="caption" color="textTertiary" style={styles.status}>
            {note ? `Saved · ${formatDateTime(note.editedAt)}` : 'Only you can read this'}
          </Text>
        </Row>
      </Stack>
      <View style={styles.body} onTouchStart={markBodyTouched}>
        <RichTextEditor
          key={reloadCount}
          controller={controller}
          label="Note text"
          placeholder="Start writing"
          initialHtml={editor.store.getState().bodyHtml}
          style={styles.editor}
          onChangeHtml={(bodyHtml) => touchedReloadCount.current === reloadCount && editor.edit({ bodyHtml })}
          onFocus={() => {
            markBodyTouched();
            editor.setFocused(true);
          }}
          onBlur={() => editor.setFocused(false)}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  title: { paddingVertical: spacing.sm },
  status: { flexShrink: 1 },
  body: { flex: 1 },
  editor: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
