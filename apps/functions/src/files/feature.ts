import type { ServerFeature } from '../feature';
import { purgeTrash } from './deleteFiles';
import { transferUnreadableFilesJob, removeMemberFromFiles } from './removeMember';

export const filesFeature: ServerFeature = {
  collections: ['files'],
  jobs: [transferUnreadableFilesJob],
  purgeExpiredData: purgeTrash,
  removeMember: removeMemberFromFiles,
};
