import { removeAddressTag } from '@waxwing/core/emailAddress';
import { hasErrorCode } from '@waxwing/core/errors';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { autoReplySchema, getAutoReplyState } from '@waxwing/core/mail/autoReply';
import { toHeaderText } from '@waxwing/core/mail/headerText';
import type { MailDocument } from '@waxwing/core/mail/schema';
import { trimReferences } from '@waxwing/core/mail/threading';
import { consumeRateLimit } from '../../dispatch/rateLimit';
import type { MemberReference } from '../../feature';
import type { ServerServices } from '../../services/serverServices';
import { parseRecord } from '../../sync/documents';
import { loadAddressRoute, loadMember } from '../../workspace/members';

const SENDER_LIMIT = { name: 'autoRepliesPerSender', maxCount: 1, windowMs: 7 * DAY_MS };
/** Keeps auto-replies from using more than a fifth of the member's hourly sending limit. */
const MEMBER_LIMIT = { name: 'autoReplies', maxCount: 100, windowMs: HOUR_MS };

export interface OriginalMessage extends Pick<
  MailDocument,
  'to' | 'cc' | 'deliveredTo' | 'subject' | 'providerMessageId' | 'folder'
> {
  references: string[];
  /** Where the reply goes. */
  senderAddress: string;
}

export interface AutoReplyMail {
  fromAddr: string;
  fromName: string;
  subject: string;
  text: string;
  references: string[];
}

async function isAddressedPersonally(
  { firestore }: ServerServices,
  { deliveredTo, to, cc }: OriginalMessage,
): Promise<boolean> {
  const isNamed = [...to, ...cc].map(removeAddressTag).includes(removeAddressTag(deliveredTo));
  return isNamed && (await loadAddressRoute(firestore, deliveredTo))?.groupName === undefined;
}

/** Returns null when no reply is due. Throws `rate-limited` for a sender who had one this week. */
async function claimAutoReply(
  services: ServerServices,
  { memberId, workspaceId }: MemberReference,
  message: OriginalMessage,
): Promise<AutoReplyMail | null> {
  const { firestore, clock } = services;
  if (message.folder === 'spam' || message.folder === 'trash') return null;
  const autoReply = parseRecord(await firestore.doc(`mailAutoReplies/${memberId}`).get(), autoReplySchema);
  if (autoReply === null || getAutoReplyState(autoReply, clock.now()) !== 'active') return null;
  if (!(await isAddressedPersonally(services, message))) return null;

  const sender = removeAddressTag(message.senderAddress.toLowerCase());
  await consumeRateLimit(services, SENDER_LIMIT, `${memberId}/${sender}`);
  await consumeRateLimit(services, MEMBER_LIMIT, memberId);
  return {
    fromAddr: message.deliveredTo,
    fromName: (await loadMember(firestore, workspaceId, memberId)).displayName,
    subject: toHeaderText(`Auto: ${message.subject || 'Automatic reply'}`),
    text: autoReply.text,
    references: trimReferences([...message.references, message.providerMessageId]),
  };
}

/** Calls `deliver` if the member's auto-reply is due. It never throws, since the message is already stored. */
export async function sendAutoReply(
  services: ServerServices,
  member: MemberReference,
  message: OriginalMessage,
  deliver: (reply: AutoReplyMail) => Promise<void>,
): Promise<void> {
  try {
    const reply = await claimAutoReply(services, member, message);
    if (reply !== null) await deliver(reply);
  } catch (error) {
    if (!hasErrorCode(error, 'rate-limited', 'mail-hourly-limit'))
      services.logger.logError(`The auto-reply of memberId ${member.memberId} failed`, error);
  }
}
