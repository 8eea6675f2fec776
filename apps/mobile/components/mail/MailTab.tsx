import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { MailThread } from '@waxwing/client/mail/threadIndex';
import { FilterChips, FloatingButton, Screen, sizes, useTheme } from '@waxwing/ui';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { useTabListRef } from '../shared/useTabListRef';
import { AutoReplyNotice } from './autoReply/AutoReplyNotice';
import { EmptyFolder } from './list/EmptyFolder';
import { FolderNotice } from './list/FolderNotice';
import { MailListHeader } from './list/MailListHeader';
import { FILTER_OPTIONS } from './list/mailList.model';
import { ThreadRow } from './list/ThreadRow';
import { useMailList } from './list/useMailList';

/**
 * The list keeps the key of its first visible row in place. With a fixed key for index 0, a list at its top
 * stays there and shows new mail, instead of following the old first row down and scrolling back.
 */
function getThreadKey({ id }: MailThread, index: number): string {
  return index === 0 ? 'first' : id;
}

export function MailTab(): ReactElement {
  const { mail } = useSession();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const list = useMailList();
  const listRef = useTabListRef<MailThread>();
  const { filter, threads, today } = list;
  const { selectedIds, isSelecting, toggleId } = list.selection;

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<MailThread>) => (
      <ThreadRow
        // Ends a swipe of the first row when another thread takes its cell.
        key={index === 0 ? item.id : undefined}
        thread={item}
        today={today}
        isSelected={selectedIds.has(item.threadId)}
        isSelecting={isSelecting}
        onToggle={toggleId}
      />
    ),
    [today, selectedIds, isSelecting, toggleId],
  );

  const refreshControl = (
    <RefreshControl refreshing={list.isRefreshing} onRefresh={list.refresh} tintColor={colors.textTertiary} />
  );

  return (
    <Screen header={<MailListHeader list={list} />}>
      {(!list.isFolderEmpty || filter !== 'all') && (
        <FilterChips options={FILTER_OPTIONS} value={filter} onChange={list.setFilter} />
      )}
      <FolderNotice list={list} />
      {list.folder === 'inbox' && <AutoReplyNotice />}
      <ListState
        collection={mail.messages}
        isEmpty={threads.length === 0}
        emptyState={<EmptyFolder list={list} refreshControl={refreshControl} />}
        hasAvatars
      >
        <List
          ref={listRef}
          key={list.listKey}
          data={threads}
          keyExtractor={getThreadKey}
          renderItem={renderRow}
          contentContainerStyle={styles.list}
          refreshControl={refreshControl}
        />
      </ListState>
      {!isSelecting && (
        <FloatingButton icon={SquarePen} label="New message" onPress={() => navigation.navigate('Compose')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: sizes.floatingButtonClearance } });
