import type { ChatMessage } from '@waxwing/core/chat/schema';
import { ActionSheet, createStyles, radii, Row, spacing, Stack, Text, Touchable } from '@waxwing/ui';
import { useState, type ReactElement } from 'react';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { joinNames } from '../chatText.model';
import { useMemberNames } from '../useMemberNames';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { Quote } from './Quote';
import { useMessageActions, type MessageActionOptions } from './useMessageActions';
import { useReactions } from './useReactions';

const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '🙏', '✅'];

interface MessageMenuProps extends Omit<MessageActionOptions, 'onShowDetails'> {
  messageId: string;
  isVisible: boolean;
  onClose: () => void;
}

function MenuSheets({
  message,
  isVisible,
  onClose,
  ...options
}: Omit<MessageMenuProps, 'messageId'> & { message: ChatMessage }): ReactElement {
  const styles = useStyles();
  const { getName } = useMemberNames();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const { counts, ownEmoji, toggleReaction } = useReactions(message);
  const actions = useMessageActions(message, { ...options, onShowDetails: () => setAreDetailsVisible(true) });

  function selectReaction(emoji: string): void {
    onClose();
    toggleReaction(emoji);
  }

  return (
    <>
      <ActionSheet visible={isVisible} onClose={onClose} actions={actions}>
        <Stack gap="md" style={styles.heading}>
          <Quote conversationId={message.conversationId} messageId={message.id} />
          {options.isWritable && (
            <Row justify="space-between">
              {REACTION_EMOJIS.map((emoji) => (
                <Touchable
                  key={emoji}
                  aria-label={emoji === ownEmoji ? `Remove reaction ${emoji}` : `React with ${emoji}`}
                  onPress={() => selectReaction(emoji)}
                  style={[styles.emoji, emoji === ownEmoji && styles.selectedEmoji]}
                >
                  <Text variant="heading" maxScale={1.3}>
                    {emoji}
                  </Text>
                </Touchable>
              ))}
            </Row>
          )}
          {counts.map(({ emoji, senderIds }) => (
            <Text key={emoji} variant="secondary" color="textSecondary">
              {`${emoji} ${joinNames(senderIds.map(getName))}`}
            </Text>
          ))}
        </Stack>
      </ActionSheet>
      <MessageDetailsSheet
        message={message}
        visible={areDetailsVisible}
        onClose={() => setAreDetailsVisible(false)}
      />
    </>
  );
}

export function MessageMenu({ messageId, isVisible, ...menuProps }: MessageMenuProps): ReactElement | null {
  const message = useRecord(useSession().chat.messages, messageId);
  if (!message) return null;
  return (
    <MenuSheets
      {...menuProps}
      message={message}
      isVisible={isVisible && message.content?.isDeleted === false}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  emoji: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedEmoji: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.accent },
}));
