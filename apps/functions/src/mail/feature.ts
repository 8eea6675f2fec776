import type { ServerFeature } from '../feature';
import { eraseDocuments, iterateDocuments } from '../sync/documents';
import { removeMemberFromAliases } from './organizing/aliases';
import { endSnoozesJob } from './organizing/snooze';
import { cancelMail } from './outbound/cancelMail';
import { deliverOutgoingMailJob, resumeOverdueDeliveries } from './outbound/deliveryJob';
import { parseActiveEntry } from './outbound/outbox';

export const mailFeature: ServerFeature = {
  collections: [
    'mailMessages',
    'mailBodies',
    'mailImageSenders',
    'mailLabels',
    'mailRules',
    'mailBlocks',
    'mailAutoReplies',
    'mailAliases',
  ],
  jobs: [deliverOutgoingMailJob, endSnoozesJob],

  async purgeExpiredData(services) {
    const { firestore, clock } = services;
    await eraseDocuments(firestore.collection('mailOutbox').where('expiresAt', '<', clock.now()));
    await resumeOverdueDeliveries(services);
  },

  async removeMember(services, member) {
    const { memberId } = member;
    await removeMemberFromAliases(services, member);
    // Scheduled mail must not be sent in the name of a removed member.
    const messages = services.firestore.collection('mailMessages').where('ownerId', '==', memberId);
    for await (const { id } of iterateDocuments(messages.where('status', '==', 'queued'))) {
      await cancelMail(services, memberId, id);
    }
  },

  async eraseMemberData({ firestore }, { memberId }) {
    const entries = firestore.collection('mailOutbox').where('ownerId', '==', memberId);
    for await (const snapshot of iterateDocuments(entries)) {
      const entry = parseActiveEntry(snapshot);
      // A calendar CANCEL must still be sent. Its content is erased when its delivery ends.
      const isCalendarMail = entry?.messageId === null && !entry.isAutoReply;
      if (!isCalendarMail) await snapshot.ref.delete();
    }
  },
};
