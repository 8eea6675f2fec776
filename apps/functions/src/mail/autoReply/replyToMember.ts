import { getAddressDomain } from '@waxwing/core/emailAddress';
import { createMailBody } from '@waxwing/core/mail/body';
import { convertTextToHtml } from '@waxwing/core/mail/mailHtml';
import type { MailDocument } from '@waxwing/core/mail/schema';
import { deriveId } from '../../hashing';
import type { ServerServices } from '../../services/serverServices';
import { loadMember, loadPublicKey } from '../../workspace/members';
import { ingestMail } from '../inbound/ingestMail';
import { chooseFiling } from '../organizing/chooseFiling';
import type { OutboxEntry } from '../outbound/outbox';
import { sendAutoReply, type AutoReplyMail } from './sendAutoReply';

/** Stores the reply in the sender's mailbox directly, where it causes no reply in turn. */
async function storeReply(
  services: ServerServices,
  { ownerId, workspaceId, headers }: OutboxEntry,
  { text, references, ...replyHeaders }: AutoReplyMail,
): Promise<void> {
  const { firestore } = services;
  const sender = await loadMember(firestore, workspaceId, ownerId);
  const publicKey = await loadPublicKey(firestore, sender);
  if (sender.status !== 'active' || publicKey === null) return;

  const fingerprint = deriveId(`autoReply/${replyHeaders.fromAddr}/${headers.providerMessageId}`);
  const deliveredTo = headers.fromAddr;
  const reply = {
    ...replyHeaders,
    fingerprint,
    providerMessageId: `${fingerprint}@${getAddressDomain(replyHeaders.fromAddr)}`,
    to: [deliveredTo],
    cc: [],
    sentAt: null,
    headers: [],
    body: createMailBody({ bodyHtml: convertTextToHtml(text), references }),
    attachments: [],
  };
  const filing = await chooseFiling(firestore, ownerId, { ...reply, deliveredTo }, { isFromMember: true });
  await ingestMail(services, { memberId: ownerId, workspaceId, publicKey }, reply, {
    fields: { ...filing, deliveredTo, authVerdict: 'pass', isAuthenticated: true },
    isLive: true,
  });
}

export async function autoReplyToMember(
  services: ServerServices,
  entry: OutboxEntry,
  memberId: string,
  copy: Pick<MailDocument, 'deliveredTo' | 'folder'>,
): Promise<void> {
  const { ownerId, workspaceId, headers } = entry;
  if (ownerId === memberId) return;
  const message = { ...headers, ...copy, senderAddress: headers.fromAddr };
  await sendAutoReply(services, { memberId, workspaceId }, message, (reply) =>
    storeReply(services, entry, reply),
  );
}
