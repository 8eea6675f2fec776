import { mailDocumentSchema } from '@waxwing/core/mail/schema';
import { releaseBlobHolder } from '../../blobs/holders';
import type { ServerServices } from '../../services/serverServices';
import { buildUpdate, parseRecord } from '../../sync/documents';
import { getMessageReference } from '../mailbox';
import { endEntry, getOutboxReference, parseActiveEntry } from './outbox';

const DRAFT_FIELDS = { status: 'draft', folder: 'drafts', sendAt: null, providerMessageId: '' };

/** Returns whether the member's message is a draft afterwards. */
export async function cancelMail(
  services: ServerServices,
  memberId: string,
  messageId: string,
): Promise<boolean> {
  const { firestore, clock } = services;
  const { isDraft, releasedHolder } = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getMessageReference(firestore, messageId));
    const message = parseRecord(snapshot, mailDocumentSchema);
    if (message?.ownerId !== memberId) return { isDraft: false };
    // The first attempt clears `sendAt`, in a transaction on this same document.
    if (message.status !== 'queued' || message.sendAt === null)
      return { isDraft: message.status === 'draft' };

    const entrySnapshot = await transaction.get(
      getOutboxReference(firestore, snapshot.get('outboxId') as string),
    );
    if (parseActiveEntry(entrySnapshot)) endEntry(transaction, entrySnapshot, clock.now());
    transaction.update(snapshot.ref, buildUpdate(DRAFT_FIELDS, clock.now()));
    return { isDraft: true, releasedHolder: entrySnapshot.ref.path };
  });
  if (releasedHolder) await releaseBlobHolder(services, releasedHolder);
  return isDraft;
}
