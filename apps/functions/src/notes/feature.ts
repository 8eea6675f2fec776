import type { ServerFeature } from '../feature';

export const notesFeature: ServerFeature = { collections: [] };
