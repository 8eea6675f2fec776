import { getChatStateId, getDirectMemberIds, getPeerId } from '@waxwing/core/chat/conversationId';
import { getMessageForCode } from '@waxwing/core/errors';
import { useMember } from '../../hooks/useDirectory';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useConversationTitle } from './useMemberNames';

export interface ConversationState {
  id: string;
  /** Null for a group. */
  peerId: string | null;
  title: string;
  memberIds: readonly string[];
  /** A direct chat with any member exists, also before its first message. */
  exists: boolean;
  isStored: boolean;
  isMuted: boolean;
  hasUnread: boolean;
  /** Why the user cannot write here. */
  readOnlyReason: string | undefined;
}

export function useConversation(id: string): ConversationState {
  const { chat, identity } = useSession();
  const peerId = getPeerId(id, identity.memberId);
  const peer = useMember(peerId);
  const summary = useRecord(chat.summaries, id);
  const conversation = useRecord(chat.membership.conversations, id);
  const title = useConversationTitle({ peerId, title: summary?.title ?? '' });
  const memberIds = getDirectMemberIds(id) ?? conversation?.memberIds ?? [];
  const isMember = memberIds.includes(identity.memberId);

  function getReadOnlyReason(): string | undefined {
    if (!isMember) return getMessageForCode('not-in-conversation');
    if (peerId === null) return undefined;
    if (!peer || peer.status === 'removed') return getMessageForCode('recipient-removed');
    return peer.keyId === null ? getMessageForCode('member-without-keys') : undefined;
  }

  return {
    id,
    peerId,
    title,
    memberIds,
    exists: summary !== undefined || (isMember && peer !== undefined),
    isStored: conversation !== undefined,
    isMuted: useRecord(chat.states, getChatStateId(identity.memberId, id))?.isMuted ?? false,
    hasUnread: (summary?.unreadCount ?? 0) > 0,
    readOnlyReason: getReadOnlyReason(),
  };
}
