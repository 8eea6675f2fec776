import type { ConversationFilter, ConversationSummary } from '@waxwing/client/chat/summaries';
import { EmptyState, FilterChips, FloatingButton, ListRow, Screen, sizes } from '@waxwing/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HomeHeader } from '../shared/HomeHeader';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { MemberPicker } from '../shared/MemberPicker';
import { useTabListRef } from '../shared/useTabListRef';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationRow } from './ConversationRow';

const FILTERS: { value: ConversationFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'groups', label: 'Groups' },
];

export function ChatTab(): ReactElement {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const summaries = useGroup(chat.summariesByFilter, filter);
  const listRef = useTabListRef<ConversationSummary>();

  function openNewGroup(): void {
    setIsPickerVisible(false);
    navigation.navigate('NewGroup');
  }

  const emptyStates = {
    all: {
      icon: MessageCircle,
      title: 'No conversations',
      message: 'Chats are end-to-end encrypted. Only the people in them can read them.',
      action: { label: 'Start a chat', onPress: () => setIsPickerVisible(true) },
    },
    unread: {
      icon: CheckCheck,
      title: 'All caught up',
      message: 'You have read every message.',
      action: { label: 'Show all chats', onPress: () => setFilter('all') },
    },
    groups: {
      icon: Users,
      title: 'No groups',
      message: 'Bring a team or a project into one chat.',
      action: { label: 'Start a group', onPress: openNewGroup },
    },
  };

  return (
    <Screen header={<HomeHeader title="Chat" />}>
      {(summaries.length > 0 || filter !== 'all') && (
        <FilterChips options={FILTERS} value={filter} onChange={setFilter} />
      )}
      <ListState
        collection={chat.messages}
        isEmpty={summaries.length === 0}
        hasAvatars
        emptyState={<EmptyState {...emptyStates[filter]} />}
      >
        <List
          ref={listRef}
          data={summaries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow summary={item} />}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </ListState>
      <FloatingButton icon={Plus} label="New chat" onPress={() => setIsPickerVisible(true)} />
      <MemberPicker
        visible={isPickerVisible}
        title="New chat"
        onConfirm={([memberId]) => memberId && navigation.navigate('Conversation', { memberId })}
        onClose={() => setIsPickerVisible(false)}
      >
        <ListRow
          title="New group"
          leading={<ConversationAvatar peerId={null} title="New group" />}
          onPress={openNewGroup}
        />
      </MemberPicker>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: sizes.floatingButtonClearance } });
