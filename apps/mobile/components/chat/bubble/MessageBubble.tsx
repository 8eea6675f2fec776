import type { ChatMessage } from '@waxwing/core/chat/schema';
import {
  createStyles,
  getTintForKey,
  IconButton,
  Row,
  spacing,
  Stack,
  SwipeableRow,
  Text,
  useIsLargeText,
} from '@waxwing/ui';
import Reply from 'lucide-react-native/icons/reply';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { useMemberNames } from '../useMemberNames';
import { ChatMessageBody } from './ChatMessageBody';
import { MessageFooter } from './MessageFooter';

const AVATAR_SIZE = 28;

export interface BubbleHandlers {
  onReply(messageId: string): void;
  onShowMenu(messageId: string): void;
  onShowQuoted(messageId: string): void;
}

interface MessageBubbleProps {
  message: ChatMessage;
  isRunStart: boolean;
  isRunEnd: boolean;
  isInGroup: boolean;
  isWritable: boolean;
  isHighlighted: boolean;
  handlers: BubbleHandlers;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isRunStart,
  isRunEnd,
  isInGroup,
  isWritable,
  isHighlighted,
  handlers,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { ownId, getName } = useMemberNames();
  const isLargeText = useIsLargeText();
  const { id, senderId, content } = message;
  const isOwn = senderId === ownId;
  const showsSender = isInGroup && !isOwn;
  const senderName = getName(senderId);

  function showMenu(): void {
    haptics.playImpact();
    handlers.onShowMenu(id);
  }

  return (
    <SwipeableRow
      rightAction={{ label: 'Reply', icon: Reply, onTrigger: () => handlers.onReply(id) }}
      onThreshold={haptics.playImpact}
      isDisabled={!isWritable || content?.isDeleted !== false}
    >
      <Row
        testID="message"
        gap="sm"
        align="flex-start"
        style={[
          styles.row,
          isOwn && styles.ownRow,
          isRunEnd && styles.runEnd,
          isHighlighted && styles.highlighted,
        ]}
      >
        {showsSender && !isLargeText && (
          <View style={styles.avatar}>
            {isRunStart && <MemberAvatar memberId={senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <Stack
          align={isOwn ? 'flex-end' : 'flex-start'}
          style={isLargeText ? styles.wideColumn : styles.column}
        >
          {showsSender && isRunStart && (
            <Text variant="caption" weight="semibold" tint={getTintForKey(senderName)} style={styles.sender}>
              {senderName}
            </Text>
          )}
          <ChatMessageBody
            message={message}
            isOwn={isOwn}
            isRunStart={isRunStart}
            isRunEnd={isRunEnd}
            onShowMenu={showMenu}
            onShowQuoted={handlers.onShowQuoted}
          />
          <MessageFooter message={message} isOwn={isOwn} isRunEnd={isRunEnd} onShowMenu={showMenu} />
        </Stack>
        {content?.text === '' && !content.isDeleted && (
          <IconButton
            icon={SmilePlus}
            label="Message actions"
            color="textTertiary"
            iconSize={20}
            onPress={showMenu}
          />
        )}
      </Row>
    </SwipeableRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 1 },
  ownRow: { flexDirection: 'row-reverse' },
  runEnd: { paddingBottom: spacing.sm },
  highlighted: { backgroundColor: colors.accentSurface },
  avatar: { width: AVATAR_SIZE, paddingTop: spacing.xl },
  column: { maxWidth: '80%', flexShrink: 1 },
  wideColumn: { maxWidth: '92%', flexShrink: 1 },
  sender: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
}));
