import type { ServerFeature } from '../feature';
import { purgeTrash } from './deleteFiles';
import { removeMemberFromFiles } from './removeMember';

export const filesFeature: ServerFeature = {
  collections: ['files'],
  purgeExpiredData: purgeTrash,
  removeMember: removeMemberFromFiles,
};
