import { removeDuplicates } from '../arrays';

const DIRECT_PREFIX = 'direct_';

/** Both members compute the same id, so two who start a chat at once get one conversation. */
export function getDirectConversationId(firstMemberId: string, secondMemberId: string): string {
  return DIRECT_PREFIX + [firstMemberId, secondMemberId].sort().join('_');
}

/** Returns null for a group. The id is authenticated with each message, unlike the server's `memberIds`. */
export function getDirectMemberIds(conversationId: string): string[] | null {
  if (!conversationId.startsWith(DIRECT_PREFIX)) return null;
  return removeDuplicates(conversationId.slice(DIRECT_PREFIX.length).split('_'));
}

/** Returns null for a group, and `ownId` for the member's chat with themselves. */
export function getPeerId(conversationId: string, ownId: string): string | null {
  const memberIds = getDirectMemberIds(conversationId);
  return memberIds && (memberIds.find((id) => id !== ownId) ?? ownId);
}

/** The id of a message, reaction or group. Its prefix keeps other members from occupying it. */
export function getAuthoredId(authorId: string, clientId: string): string {
  return `${authorId}_${clientId}`;
}

export function getChatStateId(memberId: string, conversationId: string): string {
  return `${memberId}_${conversationId}`;
}
