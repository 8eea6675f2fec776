import type { ServerFeature } from '../feature';

export const blobsFeature: ServerFeature = { collections: [] };
