import { limits } from '@waxwing/core/limits';
import type { ServerFeature } from '../feature';
import { eraseDocuments } from '../sync/documents';
import { securityMailJob } from './securityAlerts';

export const authFeature: ServerFeature = {
  collections: ['securityAlerts'],
  jobs: [securityMailJob],
  async purgeExpiredData({ firestore, clock }) {
    const alertCutoff = clock.now() - limits.tombstoneRetentionMs;
    await eraseDocuments(firestore.collection('loginCodes').where('expiresAt', '<', clock.now()));
    await eraseDocuments(firestore.collection('securityAlerts').where('createdAt', '<', alertCutoff));
  },
};
