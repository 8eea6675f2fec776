import type { ServerFeature } from '../feature';

export const tasksFeature: ServerFeature = { collections: [] };
