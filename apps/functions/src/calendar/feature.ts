import type { ServerFeature } from '../feature';

export const calendarFeature: ServerFeature = { collections: [] };
