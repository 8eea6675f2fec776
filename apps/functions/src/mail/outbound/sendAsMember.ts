import { getAddressDomain } from '@waxwing/core/emailAddress';
import { encodeBase64 } from '@waxwing/core/encoding';
import { createMailBody, summarizeBody } from '@waxwing/core/mail/body';
import { convertTextToHtml } from '@waxwing/core/mail/mailHtml';
import type { Member } from '@waxwing/core/workspace/schema';
import { deriveId } from '../../hashing';
import type { ServerServices } from '../../services/serverServices';
import { encryptMail } from '../encryptMail';
import { deliverOutgoingMailJob } from './deliveryJob';
import { getOutboxReference, type OutboxEntry } from './outbox';
import { consumeOutsideLimit } from './outsideLimit';

export interface MemberMail {
  /** Any text. A member's second call with the same id sends nothing. */
  id: string;
  workspaceId: string;
  member: Pick<Member, 'id' | 'email' | 'displayName'>;
  to: string[];
  subject: string;
  text: string;
  icalEvent?: { method: string; content: string };
  /** Marks it as an automatic reply to the last of `references`. */
  autoReply?: { references: string[] };
}

async function buildEntry(itemId: string, mailToSend: MemberMail, now: number): Promise<OutboxEntry> {
  const { workspaceId, member, to, subject, text, icalEvent, autoReply } = mailToSend;
  const body = createMailBody({
    bodyHtml: convertTextToHtml(text),
    calendar: icalEvent ? { method: icalEvent.method, text: icalEvent.content } : null,
  });
  const { mail, bodyKey } = await encryptMail(itemId, { summary: summarizeBody(body), body }, {});
  return {
    state: 'active',
    ownerId: member.id,
    workspaceId,
    messageId: null,
    dueAt: now,
    attemptCount: 0,
    headers: {
      fromAddr: member.email,
      fromName: member.displayName,
      to,
      cc: [],
      subject,
      providerMessageId: `${itemId}@${getAddressDomain(member.email)}`,
      references: autoReply?.references ?? [],
    },
    isAutoReply: autoReply !== undefined,
    mail,
    bodyKey: encodeBase64(bodyKey),
    blobIds: [],
    memberRecipients: [],
    outsideRecipients: to,
    failedRecipients: [],
  };
}

/**
 * Queues mail that the server wrote in a member's name: DKIM-signed, through the relay, with the usual
 * retries, and without a copy in Sent. Throws `mail-hourly-limit`.
 */
export async function sendMailAsMember(services: ServerServices, mail: MemberMail): Promise<void> {
  const { firestore, clock } = services;
  const itemId = deriveId(`${mail.member.id}/${mail.id}`);
  const reference = getOutboxReference(firestore, `${mail.member.id}_${itemId}`);
  if (!(await reference.get()).exists) {
    await consumeOutsideLimit(services, mail.member.id, mail.to.length);
    const entry = await buildEntry(itemId, mail, clock.now());
    await firestore.runTransaction(async (transaction) => {
      if (!(await transaction.get(reference)).exists) transaction.create(reference, entry);
    });
  }
  await deliverOutgoingMailJob.schedule(services, { outboxId: reference.id });
}
