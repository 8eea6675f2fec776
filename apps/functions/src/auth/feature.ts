import type { ServerFeature } from '../feature';

export const authFeature: ServerFeature = { collections: [] };
