import { getLocalPart } from '@waxwing/core/emailAddress';
import type { MimeMessage } from '../inbound/parseMimeMessage';

const AUTOMATIC_LOCAL_PART =
  /^(mailer-daemon|postmaster|listserv|majordomo)$|^owner-|-(request|owner)$|(^|[-._+])(bounces?|(no|do[-._]?not)[-._]?reply)($|[-._+=])/i;

function isAutomaticHeader({ key, value }: MimeMessage['headers'][number]): boolean {
  switch (key) {
    case 'auto-submitted':
      return !/^\s*no\b/i.test(value);
    case 'precedence':
      return /bulk|junk|list|auto_reply/i.test(value);
    case 'x-auto-response-suppress':
      return /\b(all|oof|autoreply)\b/i.test(value);
    case 'content-type':
      return /^\s*multipart\/report/i.test(value);
    default:
      return key.startsWith('list-') || key === 'x-autoreply' || key === 'x-autorespond';
  }
}

/** RFC 3834, section 2: bounces, lists and other programs' mail get no automatic reply. */
export function isAutomaticMail(
  envelopeSender: string,
  { fromAddr, headers }: Pick<MimeMessage, 'fromAddr' | 'headers'>,
): boolean {
  return (
    envelopeSender === '' ||
    [envelopeSender, fromAddr].some((address) => AUTOMATIC_LOCAL_PART.test(getLocalPart(address))) ||
    headers.some(isAutomaticHeader)
  );
}
