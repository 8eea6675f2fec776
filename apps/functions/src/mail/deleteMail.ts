import { splitIntoBatches } from '@waxwing/core/arrays';
import { releaseBlobHolder } from '../blobs/holders';
import type { OperationContext } from '../feature';
import { buildTombstone } from '../sync/documents';
import { getBodyReference, getMessageReference } from './mailbox';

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

export async function deleteMail(context: OperationContext, messageIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(messageIds, MESSAGES_PER_TRANSACTION)) {
    for (const path of await tombstoneMessages(context, batch))
      await releaseBlobHolder(context.services, path);
  }
}
