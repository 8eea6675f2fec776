import { hasSenderWarning } from '@waxwing/core/mail/schema';
import type { Firestore } from 'firebase-admin/firestore';
import { getUsedBytes } from '../../blobs/storageUsage';
import { applyReceivedCalendar } from '../../calendar/receivedCalendar';
import type { ServerServices } from '../../services/serverServices';
import { loadPublicKey, loadWorkspace } from '../../workspace/members';
import { autoReplyToOutsider } from '../autoReply/replyToOutsider';
import type { InboundEnvelope } from '../inboundProtocol';
import { chooseFiling, SPAM_FILING } from '../organizing/chooseFiling';
import { authenticateMail, type MailAuthentication } from './authenticateMail';
import { checkSender } from './checkSender';
import { InboundRefusal } from './inboundRefusal';
import { ingestMail, type Mailbox } from './ingestMail';
import { parseMimeMessage, type MimeMessage } from './parseMimeMessage';
import type { RecipientRoute } from './routeRecipient';

const MAX_QUOTA_RATIO = 1.1;
/** The score from which Rspamd itself marks a message as spam. */
const MIN_SPAM_SCORE = 6;

interface CheckedMail {
  parsed: MimeMessage;
  authentication: MailAuthentication;
  envelope: InboundEnvelope;
}

async function assertWithinQuota(firestore: Firestore, workspaceId: string): Promise<void> {
  const [{ storageQuotaBytes }, usage] = await Promise.all([
    loadWorkspace(firestore, workspaceId),
    firestore.collection('storageUsage').doc(workspaceId).get(),
  ]);
  if (getUsedBytes(usage) > storageQuotaBytes * MAX_QUOTA_RATIO)
    throw new InboundRefusal(503, 'The mailbox is full');
}

async function deliverToMailbox(
  services: ServerServices,
  mailbox: Mailbox,
  { parsed, authentication, envelope }: CheckedMail,
): Promise<void> {
  const { authVerdict, isAuthenticated, isRejectedByPolicy } = authentication;
  const { fromAddr, fromName } = parsed;
  const phishWarning = await checkSender(services.firestore, mailbox, {
    fromAddr,
    fromName,
    isAuthenticated,
  });
  const deliveredTo = envelope.recipient.trim().toLowerCase();
  const filing =
    isRejectedByPolicy || (envelope.spamScore ?? 0) >= MIN_SPAM_SCORE
      ? SPAM_FILING
      : await chooseFiling(
          services.firestore,
          mailbox.memberId,
          { ...parsed, deliveredTo },
          { isFromMember: false },
        );
  const verdicts = { authVerdict, isAuthenticated, phishFlag: phishWarning !== null, phishWarning };
  const { isNew } = await ingestMail(services, mailbox, parsed, {
    fields: { ...filing, ...verdicts, deliveredTo },
    isLive: true,
  });

  const isFlagged = hasSenderWarning(verdicts) || filing.folder === 'spam';
  if (isNew && !isFlagged) {
    await autoReplyToOutsider(services, mailbox, {
      parsed,
      deliveredTo,
      envelopeSender: envelope.sender,
      folder: filing.folder,
    });
  }
  if (parsed.body.calendar === null) return;
  await applyReceivedCalendar(services, {
    memberId: mailbox.memberId,
    workspaceId: mailbox.workspaceId,
    recipientAddress: deliveredTo,
    fromAddr,
    calendarText: parsed.body.calendar.text,
    isAuthenticated: authVerdict === 'pass',
    isFlagged,
  });
}

/** Stores one copy per routed member. A retry stores only the copies that are missing. */
export async function deliverInboundMail(
  services: ServerServices,
  { workspaceId, members }: RecipientRoute,
  envelope: InboundEnvelope,
  raw: Buffer,
): Promise<void> {
  const { firestore } = services;
  await assertWithinQuota(firestore, workspaceId);
  const parsed = await parseMimeMessage(raw);
  const authentication = await authenticateMail(services, raw, envelope, parsed.fromAddr);
  const mail = { parsed, authentication, envelope };

  let hasMemberWithoutKeys = false;
  for (const member of members) {
    const publicKey = await loadPublicKey(firestore, member);
    if (publicKey === null) hasMemberWithoutKeys = true;
    else await deliverToMailbox(services, { memberId: member.id, workspaceId, publicKey }, mail);
  }
  if (hasMemberWithoutKeys) throw new InboundRefusal(503, 'The mailbox is not set up yet');
}
