import { getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { getMessageForCode } from '@waxwing/core/errors';
import { createStyles, radii, Row, spacing, Stack, Tag, Text, Touchable } from '@waxwing/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { joinNames } from '../chatText.model';
import { MessageTick, useSendError } from '../MessageTick';
import { useMemberNames } from '../useMemberNames';
import { useReactions } from './useReactions';

const TIME_HEIGHT = 20;

function ReactionChips({
  reactions: { counts, ownEmoji },
  isOwn,
  onPress,
}: {
  reactions: ReturnType<typeof useReactions>;
  isOwn: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { getName } = useMemberNames();
  const label = counts
    .map(({ emoji, senderIds }) => `${emoji} from ${joinNames(senderIds.map(getName))}`)
    .join('; ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.reactions, isOwn && styles.ownReactions]}>
      {counts.map(({ emoji, senderIds }) => (
        <View key={emoji} style={[styles.reaction, emoji === ownEmoji && styles.selectedReaction]}>
          <Text variant="secondary" color="textSecondary">
            {senderIds.length > 1 ? `${emoji} ${senderIds.length}` : emoji}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

interface MessageFooterProps {
  message: ChatMessage;
  isOwn: boolean;
  isRunEnd: boolean;
  onShowMenu: () => void;
}

/** The content below a bubble: reactions, warnings, the time and the tick. */
export function MessageFooter({ message, isOwn, isRunEnd, onShowMenu }: MessageFooterProps): ReactElement {
  const styles = useStyles();
  const { membership } = useSession().chat;
  const { formatTime } = useFormatters();
  const { id, content } = message;
  const sendError = useSendError(id);
  const isVerified = useStore(
    membership.store,
    () => content === null || membership.isSenderVerified(message),
  );
  const hasContent = content?.isDeleted === false;
  const reactions = useReactions(message);
  const hasReactions = hasContent && reactions.counts.length > 0;
  const isEdited = hasContent && content.editedAt !== null;
  const align = isOwn ? 'flex-end' : 'flex-start';

  return (
    <Stack align={align}>
      {hasReactions && <ReactionChips reactions={reactions} isOwn={isOwn} onPress={onShowMenu} />}
      {!isVerified && (
        <Tag label="Sender not verified" icon={ShieldAlert} tone="warning" style={styles.meta} />
      )}
      {(isRunEnd || isEdited || hasReactions || sendError) && (
        <Row gap="xs" style={styles.meta}>
          <Text variant="caption" color={sendError ? 'danger' : 'textTertiary'}>
            {sendError
              ? `Not sent. ${getMessageForCode(sendError)}`
              : `${isEdited ? 'Edited · ' : ''}${formatTime(getMessageTime(message))}`}
          </Text>
          {isOwn && hasContent && <MessageTick messageId={id} />}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meta: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xxs,
    pointerEvents: 'none',
  },
  // The touch target reaches over the time below it, which is therefore always shown with reactions.
  reactions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingBottom: TIME_HEIGHT,
    marginBottom: -TIME_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  ownReactions: { justifyContent: 'flex-end' },
  reaction: {
    marginTop: -spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedReaction: { backgroundColor: colors.accentSurface },
}));
