import type { MailMessage } from '@waxwing/core/mail/schema';
import { UNDO_SEND_MS } from '@waxwing/core/mail/schema';

export const SENDER_WARNING_TITLE = 'Sender not verified';
export const NOT_SENT_LABEL = 'Not sent — retry';

export type GetName = (address: string) => string;

export function getSubjectText({ subject }: Pick<MailMessage, 'subject'>): string {
  return subject || '(No subject)';
}

export function getSenderName({ fromName, fromAddr }: Pick<MailMessage, 'fromName' | 'fromAddr'>): string {
  return fromName || fromAddr || 'Unknown sender';
}

export function getRecipientNames(
  { to, cc, bcc }: Pick<MailMessage, 'to' | 'cc' | 'bcc'>,
  getName: GetName,
): string {
  return [...to, ...cc, ...bcc].map(getName).join(', ');
}

/** The send time of a scheduled message, or null for one that is delayed only by the undo period. */
export function getScheduledTime({
  status,
  sendAt,
  receivedAt,
}: Pick<MailMessage, 'status' | 'sendAt' | 'receivedAt'>): number | null {
  return status === 'queued' && sendAt !== null && sendAt - receivedAt > 2 * UNDO_SEND_MS ? sendAt : null;
}
