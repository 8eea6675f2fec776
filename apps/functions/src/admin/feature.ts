import type { ServerFeature } from '../feature';
import { memberCleanupJob, resumeMemberCleanups } from './memberCleanup';

export const adminFeature: ServerFeature = {
  collections: [],
  jobs: [memberCleanupJob],
  purgeExpiredData: resumeMemberCleanups,
};
