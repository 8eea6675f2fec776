import type { ServerFeature } from '../feature';
import { purgeTrash } from './deleteFiles';
import { handOverUnreadableFilesJob, removeMemberFromFiles } from './removeMember';

export const filesFeature: ServerFeature = {
  collections: ['files'],
  jobs: [handOverUnreadableFilesJob],
  purgeExpiredData: purgeTrash,
  removeMember: removeMemberFromFiles,
};
