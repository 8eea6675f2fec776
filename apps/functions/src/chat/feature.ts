import type { ServerFeature } from '../feature';
import { removeFromConversations } from './conversations';

export const chatFeature: ServerFeature = {
  collections: [
    'conversations',
    'chatMessages',
    'chatReactions',
    'chatGroupEvents',
    'chatReceipts',
    'chatStates',
  ],
  removeMember: removeFromConversations,
};
