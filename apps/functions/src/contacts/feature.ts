import type { ServerFeature } from '../feature';

export const contactsFeature: ServerFeature = { collections: ['contacts'] };
