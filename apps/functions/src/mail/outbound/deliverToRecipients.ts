import type { FailedRecipient } from '@waxwing/core/mail/schema';
import { deriveId } from '../../hashing';
import type { ServerServices } from '../../services/serverServices';
import { loadMember } from '../../workspace/members';
import { autoReplyToMember } from '../autoReply/replyToMember';
import { storeMessage } from '../mailbox';
import { notifyNewMail } from '../notifyNewMail';
import { chooseFiling } from '../organizing/chooseFiling';
import { composeMime } from './composeMime';
import type { OutboxEntry } from './outbox';
import { signMime } from './signMime';

/** Returns false when the member left, or reset their key, after the message was encrypted. */
async function storeMemberCopy(
  services: ServerServices,
  entry: OutboxEntry,
  { memberId, address: deliveredTo }: OutboxEntry['memberRecipients'][number],
): Promise<boolean> {
  const { workspaceId, mail, blobIds } = entry;
  const { references, ...headers } = entry.headers;
  const member = await loadMember(services.firestore, workspaceId, memberId);
  if (member.status !== 'active' || member.keyId !== mail.body.wrappedKeys[memberId]?.readerKeyId)
    return false;

  const filing = await chooseFiling(
    services.firestore,
    memberId,
    { ...headers, deliveredTo },
    { isFromMember: true },
  );
  const isNew = await storeMessage(
    services,
    { memberId, workspaceId },
    {
      fingerprint: deriveId(headers.providerMessageId),
      references,
      mail,
      blobIds,
      fields: {
        ...headers,
        ...filing,
        deliveredTo,
        bcc: [],
        status: 'received',
        receivedAt: services.clock.now(),
        read: false,
        authVerdict: 'pass',
        isAuthenticated: true,
        phishFlag: false,
        phishWarning: null,
      },
    },
  );
  if (isNew && filing.folder === 'inbox') await notifyNewMail(services, memberId);
  if (isNew) await autoReplyToMember(services, entry, memberId, { deliveredTo, folder: filing.folder });
  return true;
}

/** Stores the ciphertext in each member's mailbox, and returns those who did not get it. */
export async function deliverToMembers(
  services: ServerServices,
  entry: OutboxEntry,
): Promise<FailedRecipient[]> {
  const failures: FailedRecipient[] = [];
  for (const { address, memberId } of entry.memberRecipients) {
    try {
      if (!(await storeMemberCopy(services, entry, { address, memberId })))
        failures.push({ address, isPermanent: true });
    } catch (error) {
      services.logger.logError(`Storing a copy for memberId ${memberId} failed`, error);
      failures.push({ address, isPermanent: false });
    }
  }
  return failures;
}

/** Submits the signed message to the relay, and returns those whom it did not accept. */
export async function relayToOutside(
  services: ServerServices,
  entry: OutboxEntry,
): Promise<FailedRecipient[]> {
  const { outsideRecipients, headers } = entry;
  if (outsideRecipients.length === 0) return [];
  try {
    const raw = await signMime(services, headers.fromAddr, await composeMime(services, entry));
    const { refused } = await services.mailTransport.sendMessage({
      // RFC 3834: with an empty envelope sender, nothing answers or bounces to an automatic reply.
      from: entry.isAutoReply ? '' : headers.fromAddr,
      to: outsideRecipients,
      raw,
    });
    return refused;
  } catch (error) {
    services.logger.logError(`Relaying itemId ${entry.mail.itemId} failed`, error);
    return outsideRecipients.map((address) => ({ address, isPermanent: false }));
  }
}
