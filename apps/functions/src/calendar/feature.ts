import { eventSchema } from '@waxwing/core/calendar/schema';
import type { ServerFeature } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { eraseDocuments, iterateDocuments, parseRecord, updateReaders } from '../sync/documents';
import { leaveEvent } from './attendance';
import { cancelInvitations, cancelInvitationsJob } from './cancelInvitations';
import { getEventReference, loadEvent } from './eventDocuments';

/** Removes an event from its invited members' calendars, since nobody could change or cancel it any more. */
function withdrawEvent({ firestore, clock }: ServerServices, eventId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { snapshot, event } = await loadEvent(transaction, getEventReference(firestore, eventId));
    if (event)
      updateReaders(transaction, snapshot, { readerIds: [event.ownerId], invitees: {} }, clock.now());
  });
}

export const calendarFeature: ServerFeature = {
  collections: ['events'],
  jobs: [cancelInvitationsJob],
  async removeMember(services, { memberId, workspaceId }) {
    const query = services.firestore.collection('events').where('readerIds', 'array-contains', memberId);
    for await (const snapshot of iterateDocuments(query)) {
      const event = parseRecord(snapshot, eventSchema);
      if (event === null || event.readerIds.length === 1) continue;
      if (event.ownerId === memberId) await withdrawEvent(services, event.id);
      else await leaveEvent(services, memberId, event.id);
    }
    await cancelInvitationsJob.schedule(services, { memberId, workspaceId });
  },
  async eraseMemberData(services, member) {
    // cancelInvitationsJob may run only after its input is erased. The erasure does not wait for the mail limit.
    await cancelInvitations(services, member);
    await eraseDocuments(
      services.firestore.collection('eventDeliveries').where('ownerId', '==', member.memberId),
    );
  },
};
