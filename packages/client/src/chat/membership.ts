import { getDirectMemberIds } from '@waxwing/core/chat/conversationId';
import { groupEventContentSchema, type GroupEventContent } from '@waxwing/core/chat/group';
import { computeRoster, type Roster } from '@waxwing/core/chat/roster';
import {
  conversationSchema,
  type Conversation,
  type Envelope,
  type GroupEvent,
} from '@waxwing/core/chat/schema';
import { AppError } from '@waxwing/core/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { mergeEnvelope, openEnvelope } from './envelope';

export type ReadableGroupEvent = GroupEvent & { content: GroupEventContent };

/** Compares the server's member lists with what the members themselves have authenticated. */
export interface Membership {
  conversations: Collection<Conversation>;
  groupEvents: Collection<GroupEvent>;
  eventsByConversation: GroupIndex<GroupEvent>;
  /** Changes whenever a result of the methods below may have changed. */
  store: StoreApi<{ version: number }>;
  getRoster(conversationId: string): Roster<ReadableGroupEvent>;
  /** The members that the server lists in a group and that no member added. */
  getUnconfirmedMemberIds(conversationId: string): string[];
  /** False for an unaccepted key, and for a sender whom no member added. */
  isSenderVerified(envelope: Envelope<unknown>): boolean;
  /** Resolves with the server's conversation once the device knows every membership change. */
  loadConversation(conversationId: string): Promise<Conversation>;
  /** The members to encrypt to. Rejects while a group has an unconfirmed member. */
  loadRecipientIds(conversationId: string): Promise<string[]>;
}

export function createMembership(context: SessionContext): Membership {
  const { sync, identity } = context;
  const { pins } = context.keyring;
  const conversations = sync.addCollection<Conversation>({
    name: 'conversations',
    decode: (document) => conversationSchema.parse(document),
  });
  const groupEvents: Collection<GroupEvent> = sync.addCollection<GroupEvent>({
    name: 'chatGroupEvents',
    // A server that could delete an event could undo a removal.
    isAppendOnly: true,
    async decode(document) {
      const received = await openEnvelope(context, 'chatGroupEvent', document, groupEventContentSchema);
      return mergeEnvelope(groupEvents.getConfirmed(document.id), received);
    },
  });
  const eventsByConversation = createGroupIndex(groupEvents, {
    getKeys: ({ conversationId, content }) => (content ? [conversationId] : []),
    compare: (first, second) => (first.sentAt ?? 0) - (second.sentAt ?? 0),
  });
  const store = createStore(() => ({ version: 0 }));
  const rosters = new Map<string, Roster<ReadableGroupEvent>>();

  function hasAcceptedKey({ senderId, authorKeyId }: Envelope<unknown>): boolean {
    return authorKeyId !== null && pins.isKeyAccepted(senderId, authorKeyId);
  }

  function buildRoster(conversationId: string): Roster<ReadableGroupEvent> {
    const memberIds = getDirectMemberIds(conversationId);
    if (memberIds) return { memberIds, authorIds: new Set(memberIds), acceptedEvents: [] };
    const events = eventsByConversation
      .getGroup(conversationId)
      .filter((event): event is ReadableGroupEvent => hasAcceptedKey(event));
    return computeRoster(events, identity.memberId);
  }

  function getRoster(conversationId: string): Roster<ReadableGroupEvent> {
    const roster = rosters.get(conversationId) ?? buildRoster(conversationId);
    rosters.set(conversationId, roster);
    return roster;
  }

  function getUnconfirmedMemberIds(conversationId: string): string[] {
    if (getDirectMemberIds(conversationId)) return [];
    const { memberIds } = getRoster(conversationId);
    const listedIds = conversations.getConfirmed(conversationId)?.memberIds ?? [];
    return listedIds.filter((id) => id !== identity.memberId && !memberIds.includes(id));
  }

  async function loadConversation(conversationId: string): Promise<Conversation> {
    await Promise.all([
      conversations.requireSynced(),
      groupEvents.requireSynced(),
      pins.records.waitUntilLoaded(),
    ]);
    const conversation = conversations.getConfirmed(conversationId);
    if (conversation?.memberIds.includes(identity.memberId)) return conversation;
    throw new AppError('not-in-conversation', `This member is not in conversationId ${conversationId}`);
  }

  async function loadRecipientIds(conversationId: string): Promise<string[]> {
    const { memberIds } = await loadConversation(conversationId);
    const directMemberIds = getDirectMemberIds(conversationId);
    if (directMemberIds?.some((id) => !memberIds.includes(id))) {
      throw new AppError(
        'recipient-removed',
        `The other member of conversationId ${conversationId} was removed`,
      );
    }
    if (getUnconfirmedMemberIds(conversationId).length > 0) {
      throw new AppError(
        'group-members-unconfirmed',
        `conversationId ${conversationId} has unconfirmed members`,
      );
    }
    return directMemberIds ?? memberIds;
  }

  function invalidateRosters(): void {
    rosters.clear();
    store.setState(({ version }) => ({ version: version + 1 }));
  }

  conversations.subscribe(invalidateRosters);
  pins.records.subscribe(invalidateRosters);
  eventsByConversation.store.subscribe(() => {
    invalidateRosters();
    // A send can be refused between the arrival of a member list and of the event that confirms it.
    sync.replayer.retry();
  });

  return {
    conversations,
    groupEvents,
    eventsByConversation,
    store,
    getRoster,
    getUnconfirmedMemberIds,
    isSenderVerified: (envelope) =>
      hasAcceptedKey(envelope) && getRoster(envelope.conversationId).authorIds.has(envelope.senderId),
    loadConversation,
    loadRecipientIds,
  };
}
