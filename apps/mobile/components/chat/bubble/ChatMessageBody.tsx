import type { ChatMessage } from '@waxwing/core/chat/schema';
import { createStyles, Icon, radii, Row, spacing, Text, Touchable } from '@waxwing/ui';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkedText } from '../../shared/LinkedText';
import { getMessagePreview } from '../chatText.model';
import { MessageAttachments } from './MessageAttachments';
import { Quote, useQuotedMessage } from './Quote';

const JOINED_RADIUS = 6;

interface ChatMessageBodyProps {
  message: ChatMessage;
  isOwn: boolean;
  isRunStart: boolean;
  isRunEnd: boolean;
  onShowMenu: () => void;
  onShowQuoted: (messageId: string) => void;
}

export function ChatMessageBody({
  message,
  isOwn,
  isRunStart,
  isRunEnd,
  onShowMenu,
  onShowQuoted,
}: ChatMessageBodyProps): ReactElement {
  const styles = useStyles();
  const { conversationId, content } = message;
  const quoted = useQuotedMessage(conversationId, content?.replyToId);

  if (content === null || content.isDeleted) {
    return (
      <Row gap="sm" style={[styles.bubble, styles.text, styles.placeholder]}>
        <Icon
          icon={content ? Ban : ShieldAlert}
          size={16}
          color={content ? 'textTertiary' : 'warning'}
          isInline
        />
        <Text variant="secondary" color="textTertiary">
          {getMessagePreview(content)}
        </Text>
      </Row>
    );
  }

  const { text, attachments, replyToId } = content;
  const topRadius = isRunStart ? radii.bubble : JOINED_RADIUS;
  const bottomRadius = isRunEnd ? radii.bubble : JOINED_RADIUS;
  const corners = isOwn
    ? { borderTopEndRadius: topRadius, borderBottomEndRadius: bottomRadius }
    : { borderTopStartRadius: topRadius, borderBottomStartRadius: bottomRadius };
  return (
    <>
      {attachments.length > 0 && <MessageAttachments attachments={attachments} onLongPress={onShowMenu} />}
      {(text !== '' || replyToId !== null) && (
        <View style={[styles.bubble, isOwn && styles.ownBubble, corners]}>
          {replyToId !== null && (
            <Touchable
              onPress={() => (quoted ? onShowQuoted(replyToId) : onShowMenu())}
              onLongPress={onShowMenu}
              style={[styles.text, text !== '' && styles.quote]}
            >
              <Quote
                conversationId={conversationId}
                messageId={replyToId}
                color={isOwn ? 'textInverse' : undefined}
              />
            </Touchable>
          )}
          {text !== '' && (
            <Touchable
              accessibilityHint="Opens the message actions"
              onPress={onShowMenu}
              onLongPress={onShowMenu}
              style={[styles.text, replyToId !== null && styles.reply]}
            >
              <LinkedText
                text={text}
                color={isOwn ? 'textInverse' : 'textPrimary'}
                linkColor={isOwn ? 'textInverse' : 'accent'}
                onLinkLongPress={onShowMenu}
              />
            </Touchable>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', borderRadius: radii.bubble, backgroundColor: colors.surface },
  ownBubble: { backgroundColor: colors.textPrimary },
  placeholder: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  text: { justifyContent: 'center', paddingHorizontal: 14, paddingVertical: spacing.sm + spacing.xxs },
  quote: { paddingBottom: 0 },
  reply: { paddingTop: 6 },
}));
