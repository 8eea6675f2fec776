import type { GroupEventContent } from '@waxwing/core/chat/group';
import type { MessageContent } from '@waxwing/core/chat/schema';

const UNREADABLE_TEXT = 'This message could not be decrypted';
const DELETED_TEXT = 'This message was deleted';

export interface MemberNames {
  ownId: string;
  /** `You` for the current member. */
  getName(memberId: string): string;
  getFirstName(memberId: string): string;
}

export function joinNames(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** The one-line summary of a message, for the list and for a quote. */
export function getMessagePreview(
  content: (Pick<MessageContent, 'text' | 'attachments'> & { isDeleted?: boolean }) | null,
): string {
  if (content === null) return UNREADABLE_TEXT;
  if (content.isDeleted) return DELETED_TEXT;
  const attachmentNames = content.attachments.map(({ name, aspectRatio }) =>
    aspectRatio === null ? name : 'Photo',
  );
  return content.text.trim().replace(/\s+/g, ' ') || attachmentNames.join(', ');
}

export function describeGroupEvent(
  senderId: string,
  { change }: GroupEventContent,
  { ownId, getName }: MemberNames,
): string {
  const sender = getName(senderId);
  if (change.kind === 'created') return `${sender} created the group`;
  if (change.kind === 'renamed') return `${sender} renamed the group to “${change.title}”`;
  if (change.kind === 'removed' && change.memberIds.every((id) => id === senderId))
    return `${sender} left the group`;
  return `${sender} ${change.kind} ${joinNames(change.memberIds.map((id) => (id === ownId ? 'you' : getName(id))))}`;
}
