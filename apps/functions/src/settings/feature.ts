import type { ServerFeature } from '../feature';

export const settingsFeature: ServerFeature = { collections: ['settings'] };
