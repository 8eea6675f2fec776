import { limits } from '@waxwing/core/limits';
import { adminFeature } from '../admin/feature';
import { authFeature } from '../auth/feature';
import { contentFeatures } from '../contentFeatures';
import type { JobRequest, ServerServices } from '../services/serverServices';
import { settingsFeature } from '../settings/feature';
import { eraseDocuments } from '../sync/documents';

const features = [authFeature, adminFeature, settingsFeature, ...contentFeatures];

export async function runRequestedJob(
  services: ServerServices,
  { name, payload, deferredUntil }: JobRequest,
): Promise<void> {
  if (deferredUntil !== undefined) return services.jobScheduler.scheduleJob({ name, payload }, deferredUntil);
  const job = features.flatMap((feature) => feature.jobs ?? []).find((candidate) => candidate.name === name);
  if (job === undefined) throw new Error(`No job is named ${name}`);
  await job.run(services, payload);
}

export async function purgeAllExpiredData(services: ServerServices): Promise<void> {
  const { firestore, clock } = services;
  const tombstoneCutoff = clock.now() - limits.tombstoneRetentionMs;
  for (const feature of features) {
    await feature.purgeExpiredData?.(services);
    for (const collection of feature.collections) {
      await eraseDocuments(firestore.collection(collection).where('deletedAt', '<', tombstoneCutoff));
    }
  }
  await eraseDocuments(firestore.collection('revocations').where('updatedAt', '<', tombstoneCutoff));
  await eraseDocuments(firestore.collection('rateLimits').where('expiresAt', '<', clock.now()));
}
