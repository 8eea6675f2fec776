import { removeDuplicates } from '@waxwing/core/arrays';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';

export type ReplyKind = 'reply' | 'replyAll' | 'forward';

type Original = Pick<MailMessage, 'status' | 'fromAddr' | 'fromName' | 'to' | 'cc' | 'subject'>;

/** A reply to one's own message goes to its recipients. Nobody is listed twice, and the user not at all. */
export function getReplyRecipients(
  original: Original,
  { replyTo }: Pick<MailBody, 'replyTo'>,
  kind: ReplyKind,
  isOwnAddress: (address: string) => boolean,
): { to: string[]; cc: string[] } {
  if (kind === 'forward') return { to: [], cc: [] };
  const senders = replyTo.length > 0 ? replyTo : [original.fromAddr].filter(Boolean);
  const primary = original.status === 'received' ? senders : original.to;
  if (kind === 'reply') return { to: removeDuplicates(primary), cc: [] };

  const to = removeDuplicates([...primary, ...original.to]).filter((address) => !isOwnAddress(address));
  const cc = removeDuplicates(original.cc).filter(
    (address) => !isOwnAddress(address) && !to.includes(address),
  );
  return to.length + cc.length > 0 ? { to, cc } : { to: removeDuplicates(primary), cc: [] };
}

/** The user's address that was written to, or that they wrote from. Empty for their main address. */
export function getReplyAddress(
  { status, fromAddr, deliveredTo, to, cc }: Original & Pick<MailMessage, 'deliveredTo'>,
  canSendAs: (address: string) => boolean,
): string {
  const candidates = status === 'received' ? [deliveredTo, ...to, ...cc] : [fromAddr];
  return candidates.find(canSendAs) ?? '';
}

export function getQuoteHeading(
  { fromAddr, fromName, to, cc, subject }: Original,
  kind: ReplyKind,
  dateText: string,
): string {
  const sender = fromName === '' ? fromAddr : `${fromName} <${fromAddr}>`;
  if (kind !== 'forward') return `On ${dateText}, ${sender} wrote:`;
  const ccLines = cc.length > 0 ? [`Cc: ${cc.join(', ')}`] : [];
  return [
    '---------- Forwarded message ----------',
    `From: ${sender}`,
    `Date: ${dateText}`,
    `Subject: ${subject}`,
    `To: ${to.join(', ')}`,
    ...ccLines,
  ].join('\n');
}
