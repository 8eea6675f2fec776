import type { ServerFeature } from '../feature';
import { removeMemberFromLists } from './taskLists';

export const tasksFeature: ServerFeature = {
  collections: ['taskLists', 'tasks'],
  removeMember: removeMemberFromLists,
};
