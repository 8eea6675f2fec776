import { getDirectConversationId } from '@waxwing/core/chat/conversationId';
import { EmptyState, Header, IconButton, Screen, SkeletonRows } from '@waxwing/ui';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { ListState } from '../../shared/ListState';
import { formatCount } from '../../shared/text';
import { ConversationAvatar } from '../ConversationAvatar';
import { useConversation } from '../useConversation';
import { ConversationBody } from './ConversationBody';

const AVATAR_SIZE = 36;

export function ConversationScreen({
  navigation,
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  const { chat, identity } = useSession();
  const { conversationId, messageId } =
    'memberId' in params
      ? { conversationId: getDirectConversationId(identity.memberId, params.memberId), messageId: undefined }
      : params;
  const conversation = useConversation(conversationId);
  const { peerId, title, memberIds, exists } = conversation;
  const hasMessages = useStore(chat.messages.status, ({ isLoaded }) => isLoaded);
  const hasMarkers = useStore(chat.states.status, ({ isLoaded }) => isLoaded);
  const hasDrafts = useStore(chat.drafts.status, ({ isLoaded }) => isLoaded);

  const openInfo = (): void => navigation.navigate('ConversationInfo', { conversationId });
  const isGroupMember = peerId === null && memberIds.length > 0;
  const header = (
    <Header
      title={title}
      subtitle={
        isGroupMember
          ? `${formatCount(memberIds.length, 'member')}, end-to-end encrypted`
          : 'End-to-end encrypted'
      }
      leading={<ConversationAvatar peerId={peerId} title={title} size={AVATAR_SIZE} />}
      onBack={navigation.goBack}
      onTitlePress={memberIds.length > 0 ? openInfo : undefined}
      hasDivider
      actions={
        memberIds.length > 1 && (
          <IconButton
            icon={Lock}
            label={peerId === null ? 'Safety numbers' : 'Safety number'}
            onPress={() =>
              peerId === null ? openInfo() : navigation.navigate('SafetyNumber', { memberId: peerId })
            }
          />
        )
      }
    />
  );

  const missingState = (
    <EmptyState
      icon={MessageCircleOff}
      title="Conversation not available"
      message="It has not reached this device, or you are not in it."
      action={{ label: 'Go to Chat', onPress: () => navigation.popTo('Home', { screen: 'Chat' }) }}
    />
  );

  return (
    <Screen
      testID="conversation"
      header={exists ? header : <Header title="Chat" onBack={navigation.goBack} />}
      avoidsKeyboard
    >
      <ListState collection={chat.membership.conversations} isEmpty={!exists} emptyState={missingState}>
        {hasMessages && hasMarkers && hasDrafts ? (
          <ConversationBody
            key={`${conversationId}/${messageId}`}
            conversation={conversation}
            initialMessageId={messageId}
          />
        ) : (
          <SkeletonRows hasAvatar={false} />
        )}
      </ListState>
    </Screen>
  );
}
