import type { ChatMessage, ChatReceipt } from '@waxwing/core/chat/schema';

const PREFILL_TITLE_LENGTH = 100;

export interface RecipientSection {
  title: string;
  memberIds: string[];
}

/** Lists each recipient once, under the furthest status that they have reached. */
export function groupRecipients(
  { readerIds, senderId }: Pick<ChatMessage, 'readerIds' | 'senderId'>,
  receipt: Pick<ChatReceipt, 'deliveredTo' | 'readBy'> | undefined,
): RecipientSection[] {
  const getTitle = (memberId: string): string => {
    if (receipt?.readBy.includes(memberId)) return 'Read by';
    return receipt?.deliveredTo.includes(memberId) ? 'Delivered to' : 'Not delivered yet';
  };
  return ['Read by', 'Delivered to', 'Not delivered yet']
    .map((title) => ({
      title,
      memberIds: readerIds.filter((id) => id !== senderId && getTitle(id) === title),
    }))
    .filter(({ memberIds }) => memberIds.length > 0);
}

/** The title of a task or an event that is created from a message. */
export function getPrefillTitle(text: string): string {
  const [firstLine = ''] = text.split('\n');
  return Array.from(firstLine).slice(0, PREFILL_TITLE_LENGTH).join('').trim();
}
