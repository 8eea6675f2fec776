import { getPeerId } from '@waxwing/core/chat/conversationId';
import { getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { shallow } from 'zustand/vanilla/shallow';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordSource } from '../sync/recordMap';
import type { ChatDraft, ChatDrafts } from './drafts';
import type { Membership } from './membership';
import type { MessageStore } from './messageStore';
import type { ReadState } from './readState';

export type ConversationFilter = 'all' | 'unread' | 'groups';

export interface ConversationSummary {
  id: string;
  /** The other member of a direct chat; null for a group. */
  peerId: string | null;
  /** Empty for a direct chat. */
  title: string;
  /** False for a group that the member has left or was removed from. Its history stays. */
  isMember: boolean;
  lastMessage: ChatMessage | undefined;
  lastActivityAt: number;
  unreadCount: number;
  isMuted: boolean;
  draft: ChatDraft | undefined;
}

export interface Summaries {
  summaries: RecordSource<ConversationSummary>;
  /** By `ConversationFilter`, latest activity first. */
  summariesByFilter: GroupIndex<ConversationSummary>;
}

type SummarySources = Membership & MessageStore & ReadState & { drafts: ChatDrafts };

function getFilters({ peerId, unreadCount }: ConversationSummary): ConversationFilter[] {
  const filters: ConversationFilter[] = ['all'];
  if (unreadCount > 0) filters.push('unread');
  if (peerId === null) filters.push('groups');
  return filters;
}

/** A change recomputes only its own conversation's summary, from the ends of the indexes. */
export function createSummaries(ownId: string, sources: SummarySources): Summaries {
  const { conversations, messagesByConversation, eventsByConversation, states, drafts } = sources;
  const { setRecords, ...summaries } = createRecordMap<ConversationSummary>();

  function buildSummary(id: string): ConversationSummary | undefined {
    const conversation = conversations.get(id);
    const peerId = getPeerId(id, ownId);
    const lastMessage = messagesByConversation.getGroup(id).at(-1);
    const lastEvent = eventsByConversation.getGroup(id).at(-1);
    const draft = drafts.get(id);
    const isListed = peerId === null ? (conversation ?? lastEvent) : (lastMessage ?? draft);
    if (!isListed) return undefined;
    const lastMessageAt = lastMessage
      ? getMessageTime(lastMessage)
      : (conversation?.updatedAt ?? lastEvent?.sentAt);
    return {
      id,
      peerId,
      title: conversation?.title ?? lastEvent?.content?.group.title ?? '',
      isMember: peerId !== null || (conversation?.memberIds.includes(ownId) ?? false),
      lastMessage,
      lastActivityAt: Math.max(lastMessageAt ?? 0, draft?.updatedAt ?? 0),
      unreadCount: sources.getUnreadCount(id),
      isMuted: sources.getState(id).isMuted,
      draft,
    };
  }

  function refreshSummaries(ids: readonly string[]): void {
    const entries = ids.map((id) => [id, buildSummary(id)] as const);
    setRecords(entries.filter(([id, summary]) => !shallow(summary, summaries.get(id))));
  }

  for (const index of [messagesByConversation, eventsByConversation]) {
    index.store.subscribe(({ changedKeys }) => refreshSummaries(changedKeys));
  }
  for (const source of [conversations, drafts]) {
    source.subscribe((changes: readonly { id: string }[]) => refreshSummaries(changes.map(({ id }) => id)));
  }
  states.subscribe((changes) =>
    refreshSummaries(changes.flatMap(({ previous, current }) => (current ?? previous)?.conversationId ?? [])),
  );
  states.status.subscribe(() => refreshSummaries(summaries.getAll().map(({ id }) => id)));

  return {
    summaries,
    summariesByFilter: createGroupIndex(summaries, {
      getKeys: getFilters,
      compare: (first, second) => second.lastActivityAt - first.lastActivityAt,
    }),
  };
}
