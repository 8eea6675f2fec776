import type { ServerFeature } from '../feature';

export const adminFeature: ServerFeature = { collections: [] };
