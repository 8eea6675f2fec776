import { getAuthoredId } from '@waxwing/core/chat/conversationId';
import {
  applyGroupChange,
  assertGroupFits,
  EMPTY_GROUP,
  groupChangeSchema,
  isConfirmingChange,
  type GroupChange,
  type GroupEventContent,
  type GroupForm,
  type GroupState,
} from '@waxwing/core/chat/group';
import { AppError } from '@waxwing/core/errors';
import { z } from 'zod';
import type { SessionContext } from '../sessionContext';
import { sealEnvelope } from './envelope';
import type { Membership } from './membership';

/** Each method queues a change, and resolves once that is durable. */
export interface Groups {
  /** Resolves with the conversation id. */
  createGroup(form: GroupForm): Promise<string>;
  renameGroup(conversationId: string, title: string): Promise<void>;
  addMembers(conversationId: string, memberIds: string[]): Promise<void>;
  removeMembers(conversationId: string, memberIds: string[]): Promise<void>;
  leaveGroup(conversationId: string): Promise<void>;
  /** Confirms `memberIds`, the unconfirmed members that the user was shown. */
  confirmMembers(conversationId: string, memberIds: string[]): Promise<void>;
}

const requestSchema = z.object({
  conversationId: z.string(),
  clientId: z.string(),
  change: groupChangeSchema,
});

export function createGroups(context: SessionContext, membership: Membership): Groups {
  const { api, sync, services, keyring } = context;
  const { memberId: ownId } = context.identity;
  const { conversations, groupEvents } = membership;

  function getEventReaderIds(conversationId: string, current: GroupState, change: GroupChange): string[] {
    const unconfirmedIds = membership.getUnconfirmedMemberIds(conversationId);
    if (!isConfirmingChange(change)) {
      // Nobody's changed key or unconfirmed membership may keep a member from leaving or removing them.
      const isReachable = (id: string): boolean =>
        !unconfirmedIds.includes(id) && ['verified', 'unverified'].includes(keyring.pins.getKeyStatus(id));
      return current.memberIds.filter((id) => id === ownId || isReachable(id));
    }
    if (unconfirmedIds.some((id) => !change.memberIds.includes(id))) {
      throw new AppError(
        'group-members-unconfirmed',
        `conversationId ${conversationId} has unconfirmed members`,
      );
    }
    return applyGroupChange(current, change).memberIds;
  }

  async function loadCurrentGroup(
    conversationId: string,
    change: GroupChange,
  ): Promise<GroupState & { eventCount: number }> {
    if (change.kind === 'created') return { ...EMPTY_GROUP, eventCount: 0 };
    await conversations.fetch(conversationId);
    return membership.loadConversation(conversationId);
  }

  const enqueueChange = sync.defineAction(
    'changeGroup',
    requestSchema,
    async ({ conversationId, clientId, change }) => {
      const id = getAuthoredId(ownId, clientId);
      if (await groupEvents.fetch(id)) return;
      const current = await loadCurrentGroup(conversationId, change);
      const sequence = current.eventCount + 1;
      const content: GroupEventContent = { sequence, change, group: applyGroupChange(current, change) };
      const readerIds = getEventReaderIds(conversationId, current, change);
      const sealed = await sealEnvelope(
        context,
        'chatGroupEvent',
        { id, conversationId, content },
        readerIds,
      );
      await api.callOperation('changeGroup', { conversationId, clientId, sequence, change, ...sealed });
      await groupEvents.fetch(id);
    },
  );

  function isUnblockingChange(conversationId: string, change: GroupChange): boolean {
    const unconfirmedIds = membership.getUnconfirmedMemberIds(conversationId);
    const isBlocking = (id: string): boolean =>
      unconfirmedIds.includes(id) || keyring.pins.getKeyStatus(id) === 'changed';
    return change.kind === 'confirmed' || (change.kind === 'removed' && change.memberIds.some(isBlocking));
  }

  async function changeGroup(conversationId: string, uncheckedChange: GroupChange): Promise<void> {
    const parsed = groupChangeSchema.safeParse(uncheckedChange);
    const change = parsed.data ?? uncheckedChange;
    const group = applyGroupChange(conversations.get(conversationId) ?? EMPTY_GROUP, change);
    assertGroupFits(group);
    if (!parsed.success)
      throw new AppError('invalid-input', `Invalid change for conversationId ${conversationId}`);
    const optimisticChange =
      change.kind === 'created'
        ? conversations.buildCreate({ ...group, kind: 'group', eventCount: 1 }, { id: conversationId })
        : conversations.buildUpdate(conversationId, group);
    // A change that resolves what queued messages wait for must not wait behind them.
    const dependencyKeys = isUnblockingChange(conversationId, change) ? [] : optimisticChange.dependencyKeys;
    await enqueueChange(
      { conversationId, clientId: services.crypto.createId(), change },
      { description: `Group “${group.title}”`, changes: [{ ...optimisticChange, dependencyKeys }] },
    );
  }

  return {
    async createGroup({ title, memberIds }) {
      const conversationId = getAuthoredId(ownId, services.crypto.createId());
      await changeGroup(conversationId, { kind: 'created', title, memberIds: [ownId, ...memberIds] });
      return conversationId;
    },
    renameGroup: (conversationId, title) => changeGroup(conversationId, { kind: 'renamed', title }),
    addMembers: (conversationId, memberIds) => changeGroup(conversationId, { kind: 'added', memberIds }),
    removeMembers: (conversationId, memberIds) => changeGroup(conversationId, { kind: 'removed', memberIds }),
    leaveGroup: (conversationId) => changeGroup(conversationId, { kind: 'removed', memberIds: [ownId] }),
    confirmMembers: (conversationId, memberIds) =>
      changeGroup(conversationId, { kind: 'confirmed', memberIds }),
  };
}
