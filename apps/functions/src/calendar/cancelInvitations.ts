import { getEventBounds } from '@waxwing/core/calendar/occurrences';
import { hasErrorCode } from '@waxwing/core/errors';
import { idSchema } from '@waxwing/core/ids';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { z } from 'zod';
import type { MemberReference } from '../feature';
import { defineJob, type SchedulableJob } from '../jobs/job';
import type { ServerServices } from '../services/serverServices';
import { iterateDocuments } from '../sync/documents';
import { loadMember } from '../workspace/members';
import type { EventDelivery } from './eventDocuments';
import { publishEvent } from './publishEvent';

/** The margin covers the last date of an all-day event in any time zone. */
function hasEnded({ publishedEvent }: EventDelivery, now: number): boolean {
  return (
    publishedEvent !== null &&
    getEventBounds(publishedEvent).endAt + (publishedEvent.allDay ? 2 * DAY_MS : 0) < now
  );
}

async function publishCancellations(services: ServerServices, organizer: MemberReference): Promise<void> {
  const { firestore, clock } = services;
  const deliveries = firestore.collection('eventDeliveries').where('ownerId', '==', organizer.memberId);
  for await (const snapshot of iterateDocuments(deliveries)) {
    if (hasEnded(snapshot.data() as EventDelivery, clock.now())) continue;
    const member = await loadMember(firestore, organizer.workspaceId, organizer.memberId);
    await publishEvent(services, { ...organizer, member }, snapshot.id);
  }
}

/** Resolves with false when the hourly mail limit left cancellations unsent. */
export async function cancelInvitations(
  services: ServerServices,
  organizer: MemberReference,
): Promise<boolean> {
  try {
    await publishCancellations(services, organizer);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'mail-hourly-limit')) throw error;
    return false;
  }
}

/**
 * Mails a CANCEL for each of a removed member's events that has not ended. It is a job of its own, so that
 * the hourly mail limit cannot delay the rest of the removal.
 */
export const cancelInvitationsJob: SchedulableJob<MemberReference> = defineJob(
  'cancelInvitations',
  z.object({ memberId: idSchema, workspaceId: idSchema }),
  async (services, organizer) => {
    if (await cancelInvitations(services, organizer)) return;
    await cancelInvitationsJob.schedule(services, organizer, services.clock.now() + HOUR_MS);
  },
);
