import type { SessionContext } from '../sessionContext';

export type ChatFeature = Record<string, never>;

export function createChatFeature(_context: SessionContext): ChatFeature {
  return {};
}
