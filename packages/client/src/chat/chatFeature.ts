import { createPushRegistration, type PushRegistration } from '../push/pushRegistration';
import type { SessionContext } from '../sessionContext';

export interface ChatFeature {
  push: PushRegistration;
}

export function createChatFeature(context: SessionContext): ChatFeature {
  return { push: createPushRegistration(context) };
}
