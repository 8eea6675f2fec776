import { mailDocumentSchema } from '@waxwing/core/mail/schema';
import type { OperationContext } from '../feature';
import { buildUpdate, iterateDocuments, parseRecord } from '../sync/documents';
import { checkSender } from './inbound/checkSender';

export async function recheckMailSender(
  { services, caller }: OperationContext,
  address: string,
): Promise<void> {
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
}
