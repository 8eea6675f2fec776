import type { ConversationSummary } from '@waxwing/client/chat/summaries';
import {
  CountBadge,
  Icon,
  ListRow,
  Row,
  Text,
  useDialogs,
  useIsLargeText,
  type SheetAction,
} from '@waxwing/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getMessagePreview } from './chatText.model';
import { ConversationAvatar } from './ConversationAvatar';
import { MessageTick } from './MessageTick';
import { useConversationTitle, useMemberNames } from './useMemberNames';

function Preview({ summary }: { summary: ConversationSummary }): ReactElement {
  const { peerId, lastMessage, draft, unreadCount, isMember } = summary;
  const { ownId, getFirstName } = useMemberNames();
  const textProps = {
    variant: 'secondary',
    color: unreadCount > 0 ? 'textSecondary' : 'textTertiary',
    numberOfLines: useIsLargeText() ? 3 : 1,
  } as const;

  if (!isMember) return <Text {...textProps}>You are no longer a member</Text>;
  if (draft && unreadCount === 0) {
    return (
      <Text {...textProps}>
        <Text color="danger">Draft: </Text>
        {getMessagePreview(draft)}
      </Text>
    );
  }
  if (!lastMessage) return <Text {...textProps}>No messages yet</Text>;
  const { id, senderId, content } = lastMessage;
  const sender = peerId === null && senderId !== ownId ? `${getFirstName(senderId)}: ` : '';
  return (
    <Row gap="xs">
      {senderId === ownId && content?.isDeleted === false && <MessageTick messageId={id} />}
      <Text {...textProps}>{sender + getMessagePreview(content)}</Text>
    </Row>
  );
}

export const ConversationRow = memo(function ConversationRow({
  summary,
}: {
  summary: ConversationSummary;
}): ReactElement {
  const { id, peerId, unreadCount, isMuted } = summary;
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const { formatListTime } = useFormatters();
  const title = useConversationTitle(summary);

  function showMenu(): void {
    const actions: SheetAction[] = [
      {
        label: 'Mark as read',
        icon: CheckCheck,
        isDisabled: unreadCount === 0,
        onPress: () => runAction(() => chat.markRead(id)),
      },
      {
        label: isMuted ? 'Unmute' : 'Mute',
        icon: isMuted ? Bell : BellOff,
        isDisabled: chat.membership.conversations.get(id) === undefined,
        onPress: () => runAction(() => chat.setMuted(id, !isMuted)),
      },
    ];
    dialogs.showActions(actions, { title });
  }

  return (
    <ListRow
      title={title}
      subtitle={<Preview summary={summary} />}
      meta={formatListTime(summary.lastActivityAt)}
      leading={<ConversationAvatar peerId={peerId} title={title} />}
      trailing={
        <Row gap="xs">
          {isMuted && <Icon icon={BellOff} label="Muted" size={15} color="textTertiary" isInline />}
          {unreadCount > 0 && (
            <View accessible role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} isMuted={isMuted} />
            </View>
          )}
        </Row>
      }
      isEmphasized={unreadCount > 0}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      onLongPress={showMenu}
    />
  );
});
