import { splitIntoBatches } from '@waxwing/core/arrays';
import type { mailOperations } from '@waxwing/core/mail/operations';
import { mailDocumentSchema } from '@waxwing/core/mail/schema';
import { releaseBlobHolder } from '../blobs/holders';
import type { OperationContext, OperationHandlers } from '../feature';
import { buildTombstone, buildUpdate, iterateDocuments, parseRecord } from '../sync/documents';
import { checkSender } from './inbound/checkSender';
import { getBodyReference, getMessageReference } from './mailbox';
import { deleteMailAlias, saveMailAlias } from './organizing/aliases';
import { endSnoozes } from './organizing/snooze';
import { cancelMail } from './outbound/cancelMail';
import { sendMail } from './outbound/sendMail';

/** Firestore counts each deleted body, of up to 700 KB, against the 10 MiB of one commit. */
const MESSAGES_PER_TRANSACTION = 10;

/** Returns the paths of the caller's messages among `messageIds`, earlier tombstones included. */
function tombstoneMessages({ services, caller }: OperationContext, messageIds: string[]): Promise<string[]> {
  const { firestore, clock } = services;
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...messageIds.map((messageId) => getMessageReference(firestore, messageId)),
    );
    const ownSnapshots = snapshots.filter((snapshot) => snapshot.get('ownerId') === caller.memberId);
    for (const snapshot of ownSnapshots.filter((own) => !own.get('deletedAt'))) {
      transaction.set(snapshot.ref, buildTombstone(snapshot, clock.now()));
      transaction.delete(getBodyReference(firestore, snapshot.id));
    }
    return ownSnapshots.map(({ ref }) => ref.path);
  });
}

export const mailHandlers: OperationHandlers<typeof mailOperations> = {
  sendMail,

  async cancelMail({ services, caller }, { messageId }) {
    return { isDraft: await cancelMail(services, caller.memberId, messageId) };
  },

  async deleteMail(context, { messageIds }) {
    for (const batch of splitIntoBatches(messageIds, MESSAGES_PER_TRANSACTION)) {
      for (const path of await tombstoneMessages(context, batch))
        await releaseBlobHolder(context.services, path);
    }
  },

  endSnoozes: ({ services, caller }, { endAt }) => endSnoozes(services, caller.memberId, endAt),

  saveMailAlias: (context, { aliasId, alias }) => saveMailAlias(context, aliasId, alias),

  deleteMailAlias: (context, { aliasId }) => deleteMailAlias(context, aliasId),

  async recheckMailSender({ services, caller }, { address }) {
    const { firestore, clock } = services;
    const flaggedMessages = firestore
      .collection('mailMessages')
      .where('ownerId', '==', caller.memberId)
      .where('fromAddr', '==', address)
      .where('phishFlag', '==', true);
    for await (const snapshot of iterateDocuments(flaggedMessages)) {
      const message = parseRecord(snapshot, mailDocumentSchema);
      if (message === null || (await checkSender(firestore, caller, message)) !== null) continue;
      const update = buildUpdate({ phishFlag: false, phishWarning: null }, clock.now());
      await snapshot.ref.update(update, { lastUpdateTime: snapshot.updateTime });
    }
  },
};
