import type { ServerFeature } from '../feature';

export const chatFeature: ServerFeature = { collections: [] };
