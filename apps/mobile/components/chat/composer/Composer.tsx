import { FieldError, IconButton, PillField, Row, spacing, Stack } from '@waxwing/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AttachmentTile } from '../../blobs/AttachmentTile';
import { Quote } from '../bubble/Quote';
import { useComposer, type ComposerHandle } from './useComposer';
import { useDraftAttachments } from './useDraftAttachments';

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  conversationId: string;
  onSent: () => void;
}

export function Composer({ ref, conversationId, onSent }: ComposerProps): ReactElement {
  const { inputRef, draft, updateDraft, editedMessageId, ...composer } = useComposer(
    conversationId,
    ref,
    onSent,
  );
  const { showAttachMenu, removeAttachment, filesPicker } = useDraftAttachments(
    draft.attachments,
    updateDraft,
  );
  const isEditing = editedMessageId !== undefined;
  const quotedId = editedMessageId ?? draft.replyToId;

  return (
    <Stack gap="xs" paddingY="sm">
      {quotedId !== null && (
        <Row style={styles.quote}>
          <Stack flex={1}>
            <Quote
              conversationId={conversationId}
              messageId={quotedId}
              title={isEditing ? 'Edit message' : undefined}
            />
          </Stack>
          <IconButton
            icon={X}
            iconSize={20}
            label={isEditing ? 'Cancel edit' : 'Cancel reply'}
            onPress={isEditing ? composer.cancelEdit : () => updateDraft(() => ({ replyToId: null }))}
          />
        </Row>
      )}
      {!isEditing && draft.attachments.length > 0 && (
        <ScrollView
          style={styles.attachments}
          contentContainerStyle={styles.attachmentList}
          keyboardShouldPersistTaps="handled"
        >
          {draft.attachments.map((attachment) => (
            <AttachmentTile
              key={attachment.blob.blobId}
              attachment={attachment}
              onRemove={() => removeAttachment(attachment)}
            />
          ))}
        </ScrollView>
      )}
      {composer.error && (
        <Stack paddingX="gutter">
          <FieldError message={composer.error} />
        </Stack>
      )}
      <Row align="flex-end" style={styles.bar}>
        <IconButton icon={Plus} label="Attach" isDisabled={isEditing} onPress={showAttachMenu} />
        <PillField
          ref={inputRef}
          placeholder="Message"
          multiline
          value={composer.text}
          onChangeText={composer.setText}
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton
          icon={isEditing ? Check : ArrowUp}
          label={isEditing ? 'Save edit' : 'Send'}
          variant="primary"
          isDisabled={!composer.canSubmit}
          onPress={composer.submit}
        />
      </Row>
      {filesPicker}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { paddingStart: spacing.gutter, paddingEnd: spacing.gutter },
  attachments: { maxHeight: 152 },
  attachmentList: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  bar: { paddingStart: spacing.sm, paddingEnd: spacing.gutter },
  field: { flex: 1, marginEnd: spacing.sm },
  input: { maxHeight: 140 },
});
