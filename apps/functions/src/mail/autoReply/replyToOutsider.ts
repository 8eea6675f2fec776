import { isValidAddress } from '@waxwing/core/emailAddress';
import type { MailFolder } from '@waxwing/core/mail/schema';
import type { MemberReference } from '../../feature';
import type { ServerServices } from '../../services/serverServices';
import type { MimeMessage } from '../inbound/parseMimeMessage';
import { sendMailAsMember } from '../outbound/sendAsMember';
import { isAutomaticMail } from './isAutomaticMail';
import { sendAutoReply } from './sendAutoReply';

interface InboundMessage {
  parsed: MimeMessage;
  envelopeSender: string;
  deliveredTo: string;
  folder: MailFolder;
}

/** RFC 3834, section 4: the reply goes to the envelope's sender, never to From or Reply-To. */
export async function autoReplyToOutsider(
  services: ServerServices,
  recipient: MemberReference,
  { parsed, envelopeSender, deliveredTo, folder }: InboundMessage,
): Promise<void> {
  const senderAddress = envelopeSender.trim();
  if (isAutomaticMail(senderAddress, parsed) || !isValidAddress(senderAddress)) return;
  const message = { ...parsed, references: parsed.body.references, senderAddress, deliveredTo, folder };
  await sendAutoReply(services, recipient, message, ({ fromAddr, fromName, subject, text, references }) =>
    sendMailAsMember(services, {
      id: `autoReply/${parsed.fingerprint}`,
      workspaceId: recipient.workspaceId,
      member: { id: recipient.memberId, email: fromAddr, displayName: fromName },
      to: [senderAddress],
      subject,
      text,
      autoReply: { references },
    }),
  );
}
