import { idSchema } from '@waxwing/core/ids';
import { mailDocumentSchema } from '@waxwing/core/mail/schema';
import { assertSchedulable } from '@waxwing/core/mail/sendLimits';
import { getSnoozeEndings, type SnoozedMessage } from '@waxwing/core/mail/snooze';
import type { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineJob } from '../../jobs/job';
import type { ServerServices } from '../../services/serverServices';
import { buildUpdate, iterateDocuments, parseRecord } from '../../sync/documents';
import { getMessageReference } from '../mailbox';
import { notifyNewMail } from '../notifyNewMail';

/** Throws when the member changes a message meanwhile. The retry then reads it again. */
async function endDueSnoozes(services: ServerServices, memberId: string, dueAt: number): Promise<void> {
  const { firestore, clock } = services;
  const messages: SnoozedMessage[] = [];
  const updateTimes = new Map<string, Timestamp>();
  const snoozed = firestore
    .collection('mailMessages')
    .where('ownerId', '==', memberId)
    .where('folder', '==', 'snoozed');
  for await (const snapshot of iterateDocuments(snoozed)) {
    const message = parseRecord(snapshot, mailDocumentSchema);
    if (message) messages.push(message);
    updateTimes.set(snapshot.id, snapshot.updateTime);
  }

  const endings = getSnoozeEndings(messages, dueAt);
  for (const { id, fields } of endings) {
    await getMessageReference(firestore, id).update(buildUpdate(fields, clock.now()), {
      lastUpdateTime: updateTimes.get(id),
    });
  }
  if (endings.length > 0) await notifyNewMail(services, memberId);
}

export const endSnoozesJob = defineJob(
  'endSnoozes',
  z.object({ memberId: idSchema, endAt: z.number() }),
  // The scheduler's clock may be ahead of this one.
  (services, { memberId, endAt }) => endDueSnoozes(services, memberId, Math.max(endAt, services.clock.now())),
);

export async function endSnoozes(services: ServerServices, memberId: string, endAt: number): Promise<void> {
  const now = services.clock.now();
  assertSchedulable(endAt, now);
  if (endAt <= now) await endDueSnoozes(services, memberId, now);
  else await endSnoozesJob.schedule(services, { memberId, endAt }, endAt);
}
