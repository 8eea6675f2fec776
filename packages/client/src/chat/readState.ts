import { splitIntoBatches } from '@waxwing/core/arrays';
import { getChatStateId } from '@waxwing/core/chat/conversationId';
import { findFirstIndexAfter } from '@waxwing/core/chat/message';
import {
  acknowledgementSchema,
  chatOperations,
  MAX_ACKNOWLEDGED_IDS,
  type Acknowledgement,
} from '@waxwing/core/chat/operations';
import {
  chatStateSchema,
  createChatStateFields,
  type ChatState,
  type ChatStateFields,
} from '@waxwing/core/chat/schema';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { getActionEditTime, type Change } from '../sync/mutation';
import type { RecordChange } from '../sync/recordMap';
import type { MessageStore } from './messageStore';

/** Messages that arrive within this time share one delivery acknowledgement. */
const DELIVERY_BATCH_MS = 300;

export interface ReadState {
  states: Collection<ChatState>;
  getState(conversationId: string): ChatStateFields;
  getUnreadCount(conversationId: string): number;
  /** Marks every message on the device as read, for its sender and on the member's other devices. */
  markRead(conversationId: string): Promise<void>;
  setMuted(conversationId: string, isMuted: boolean): Promise<void>;
}

export function createReadState(
  context: SessionContext,
  { messages, incomingByConversation }: MessageStore,
): ReadState {
  const { api, sync, identity, services, connection, runInBackground } = context;
  const states = sync.addCollection<ChatState>({
    name: 'chatStates',
    describe: () => 'Chat',
    decode: (document) => chatStateSchema.parse(document),
  });
  const changedConversationIds = new Set<string>();
  const runDeliveryExclusively = pLimit(1);
  const runReadExclusively = pLimit(1);
  let deliveryTimer: ReturnType<typeof setTimeout> | undefined;

  const getStateId = (conversationId: string): string => getChatStateId(identity.memberId, conversationId);
  const getState = (conversationId: string): ChatStateFields =>
    states.get(getStateId(conversationId)) ?? createChatStateFields(conversationId);
  const buildStateChange = (conversationId: string, fields: Partial<ChatStateFields>): Change =>
    states.buildUpsert(getStateId(conversationId), createChatStateFields(conversationId), fields);

  function getUnreadCount(conversationId: string): number {
    // Until the markers have synced, every message would count.
    if (!states.status.getState().isComplete) return 0;
    const incoming = incomingByConversation.getGroup(conversationId);
    return incoming.length - findFirstIndexAfter(incoming, getState(conversationId).readUntil);
  }

  function buildAcknowledgements(
    conversationId: string,
    status: Acknowledgement['status'],
    since: number,
  ): Acknowledgement[] {
    const incoming = incomingByConversation.getGroup(conversationId);
    return splitIntoBatches(incoming.slice(findFirstIndexAfter(incoming, since)), MAX_ACKNOWLEDGED_IDS).map(
      (batch) => ({
        conversationId,
        status,
        messageIds: batch.filter(({ content }) => content !== null).map(({ id }) => id),
        until: batch.at(-1)?.sentAt ?? since,
      }),
    );
  }

  async function sendAcknowledgements(acknowledgements: Acknowledgement[]): Promise<void> {
    for (const acknowledgement of acknowledgements)
      await api.callOperation('acknowledgeChatMessages', acknowledgement);
  }

  // Not queued: the synced marker says what is still unacknowledged after a restart.
  async function acknowledgeDeliveries(): Promise<void> {
    await Promise.all([messages.waitUntilSynced(), states.waitUntilSynced()]);
    for (const conversationId of changedConversationIds) {
      changedConversationIds.delete(conversationId);
      const { deliveredUntil, readUntil } = getState(conversationId);
      await sendAcknowledgements(
        buildAcknowledgements(conversationId, 'delivered', Math.max(deliveredUntil, readUntil)),
      );
    }
  }

  function scheduleDeliveries(conversationIds: Iterable<string>): void {
    for (const conversationId of conversationIds) changedConversationIds.add(conversationId);
    deliveryTimer ??= setTimeout(() => {
      deliveryTimer = undefined;
      runInBackground('Acknowledging chat messages', () => runDeliveryExclusively(acknowledgeDeliveries));
    }, DELIVERY_BATCH_MS);
  }

  const enqueueRead = sync.defineAction('markChatRead', z.array(acknowledgementSchema), sendAcknowledgements);
  const enqueueMute = sync.defineAction(
    'setConversationMuted',
    chatOperations.setConversationMuted.input.omit({ editedAt: true }),
    (input, changes) =>
      api.callOperation('setConversationMuted', { ...input, editedAt: getActionEditTime(changes) }),
  );

  async function markRead(conversationId: string): Promise<void> {
    await Promise.all([messages.waitUntilLoaded(), states.waitUntilLoaded()]);
    if (getUnreadCount(conversationId) === 0) return;
    const acknowledgements = buildAcknowledgements(
      conversationId,
      'read',
      getState(conversationId).readUntil,
    );
    const change = buildStateChange(conversationId, { readUntil: acknowledgements.at(-1)?.until });
    await enqueueRead(acknowledgements, { description: 'Read receipts', changes: [change] });
  }

  /** Reading on any of the member's devices clears this device's notifications. */
  function dismissReadNotifications(changes: readonly RecordChange<ChatState>[]): void {
    // Stored markers that load at start-up say nothing about the notifications that arrived since.
    if (!states.status.getState().isLoaded) return;
    const readIds = changes
      .filter(({ previous, current }) => (current?.readUntil ?? 0) > (previous?.readUntil ?? 0))
      .flatMap(({ current }) => current?.conversationId ?? [])
      .filter((conversationId) => getUnreadCount(conversationId) === 0);
    if (readIds.length === 0) return;
    runInBackground('Dismissing chat notifications', () =>
      services.notifications.dismiss(({ conversationId = '' }) => readIds.includes(conversationId)),
    );
  }

  states.subscribe(dismissReadNotifications);
  incomingByConversation.store.subscribe(({ changedKeys }) => scheduleDeliveries(changedKeys));
  connection.store.subscribe(({ status }) => {
    if (status === 'online') scheduleDeliveries(incomingByConversation.store.getState().groups.keys());
  });
  context.onStop(() => clearTimeout(deliveryTimer));

  return {
    states,
    getState,
    getUnreadCount,
    markRead: (conversationId) => runReadExclusively(markRead, conversationId),
    async setMuted(conversationId, isMuted) {
      await enqueueMute(
        { conversationId, isMuted },
        {
          description: isMuted ? 'Mute chat' : 'Unmute chat',
          changes: [buildStateChange(conversationId, { isMuted })],
        },
      );
    },
  };
}
