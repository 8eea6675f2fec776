import { createStyles, EmptyState, IconButton, spacing, Text } from '@waxwing/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '../../../hooks/useSession';
import { List } from '../../shared/List';
import { ListState } from '../../shared/ListState';
import { MessageBubble, type BubbleHandlers } from '../bubble/MessageBubble';
import { MessageMenu } from '../bubble/MessageMenu';
import { Composer } from '../composer/Composer';
import type { ComposerHandle } from '../composer/useComposer';
import type { ConversationState } from '../useConversation';
import { ConversationBanner } from './ConversationBanner';
import type { TimelineRow } from './timeline.model';
import { TimelineMarker } from './TimelineMarker';
import { useMarkRead } from './useMarkRead';
import { useTimeline } from './useTimeline';
import { useTimelineScroll } from './useTimelineScroll';

const KEEP_POSITION = { startRenderingFromBottom: true };
const FOLLOW_LATEST = { ...KEEP_POSITION, autoscrollToBottomThreshold: 0.2 };

/**
 * FlashList first renders a prepended page at the old scroll offset, and then restores the visible rows
 * before either is drawn. A frozen cell keeps its content, which skips the first of these renders.
 */
const FreezableCell = memo(
  ({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode => children,
  (_previous, next) => next.isFrozen,
);

interface ConversationBodyProps {
  conversation: ConversationState;
  initialMessageId: string | undefined;
}

export function ConversationBody({ conversation, initialMessageId }: ConversationBodyProps): ReactElement {
  const styles = useStyles();
  const { chat, runInBackground } = useSession();
  const { id, peerId, memberIds, readOnlyReason, isStored } = conversation;
  const isGroup = peerId === null;
  const isWritable = readOnlyReason === undefined;
  const timeline = useTimeline(id, isGroup, initialMessageId);
  const { listRef, scrollToMessage, ...scroll } = useTimelineScroll(timeline, initialMessageId);
  const composerRef = useRef<ComposerHandle>(null);
  const [menu, setMenu] = useState<{ messageId: string; isVisible: boolean }>();
  useMarkRead(id, conversation.hasUnread);

  // The permission is requested once the member is in a stored conversation.
  useEffect(() => {
    if (isStored) runInBackground('Requesting the notification permission', chat.push.requestPermission);
  }, [isStored, chat, runInBackground]);

  const handlers = useMemo<BubbleHandlers>(
    () => ({
      onReply: (messageId) => composerRef.current?.startReply(messageId),
      onShowMenu: (messageId) => setMenu({ messageId, isVisible: true }),
      onShowQuoted: scrollToMessage,
    }),
    [scrollToMessage],
  );

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    if (row.kind !== 'message') return <TimelineMarker row={row} />;
    return (
      <FreezableCell isFrozen={(row.message.sentAt ?? Infinity) <= timeline.prependedUntil}>
        <MessageBubble
          message={row.message}
          isRunStart={row.isRunStart}
          isRunEnd={row.isRunEnd}
          isInGroup={isGroup}
          isWritable={isWritable}
          isHighlighted={row.key === scroll.highlightedMessageId}
          handlers={handlers}
        />
      </FreezableCell>
    );
  }

  const emptyState = (
    <EmptyState
      icon={Lock}
      title="No messages yet"
      message="Only the people in this chat can read what you send here."
    />
  );

  return (
    <>
      <View style={styles.timeline} onLayout={scroll.handleLayout}>
        <ListState
          collection={chat.messages}
          isEmpty={timeline.rows.length === 0}
          hasAvatars={false}
          emptyState={emptyState}
        >
          <List
            key={scroll.listKey}
            ref={listRef}
            data={timeline.rows}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={renderRow}
            initialScrollIndex={scroll.initialScrollIndex}
            maintainVisibleContentPosition={timeline.hasLaterMessages ? KEEP_POSITION : FOLLOW_LATEST}
            onStartReached={timeline.showEarlierMessages}
            onStartReachedThreshold={1}
            onEndReached={timeline.showLaterMessages}
            onEndReachedThreshold={1}
            onScroll={scroll.handleScroll}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          />
        </ListState>
        {!scroll.isNearEnd && (
          <IconButton
            icon={ChevronDown}
            label="Jump to latest"
            variant="secondary"
            onPress={scroll.scrollToLatest}
            style={styles.jumpButton}
          />
        )}
      </View>
      {isWritable ? (
        <>
          <ConversationBanner conversationId={id} memberIds={memberIds} />
          <Composer ref={composerRef} conversationId={id} onSent={scroll.scrollToLatest} />
        </>
      ) : (
        <Text variant="secondary" color="textSecondary" align="center" style={styles.readOnly}>
          {readOnlyReason}
        </Text>
      )}
      {menu && (
        <MessageMenu
          {...menu}
          isWritable={isWritable}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onReply={() => composerRef.current?.startReply(menu.messageId)}
          onEdit={() => composerRef.current?.startEdit(menu.messageId)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  readOnly: { flexShrink: 0, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
