import type { ServerFeature } from '../feature';
import { eraseDocuments, iterateDocuments } from '../sync/documents';
import { cancelMail } from './outbound/cancelMail';
import { deliverOutgoingMailJob, resumeOverdueDeliveries } from './outbound/deliveryJob';

export const mailFeature: ServerFeature = {
  collections: ['mailMessages', 'mailBodies', 'mailImageSenders', 'mailLabels'],
  jobs: [deliverOutgoingMailJob],

  async purgeExpiredData(services) {
    const { firestore, clock } = services;
    await eraseDocuments(firestore.collection('mailOutbox').where('expiresAt', '<', clock.now()));
    await resumeOverdueDeliveries(services);
  },

  // Scheduled mail must not leave in the name of someone who has left.
  async removeMember(services, { memberId }) {
    const messages = services.firestore.collection('mailMessages').where('ownerId', '==', memberId);
    for await (const { id } of iterateDocuments(messages.where('status', '==', 'queued'))) {
      await cancelMail(services, memberId, id);
    }
  },

  eraseMemberData: ({ firestore }, { memberId }) =>
    eraseDocuments(firestore.collection('mailOutbox').where('ownerId', '==', memberId)),
};
