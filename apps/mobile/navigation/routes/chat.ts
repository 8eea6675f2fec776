import { idSchema } from '@waxwing/core/ids';
import { ConversationInfoScreen } from '../../components/chat/info/ConversationInfoScreen';
import { NewGroupScreen } from '../../components/chat/info/NewGroupScreen';
import { SafetyNumberScreen } from '../../components/chat/info/SafetyNumberScreen';
import { ConversationScreen } from '../../components/chat/conversation/ConversationScreen';
import { usePushEffects } from '../../components/chat/usePushEffects';
import type { FeatureRoutes } from '../types';

export type ChatParamList = {
  Conversation: { conversationId: string; messageId?: string } | { memberId: string };
  ConversationInfo: { conversationId: string };
  NewGroup: undefined;
  SafetyNumber: { memberId: string };
};

export const chatRoutes: FeatureRoutes<keyof ChatParamList> = {
  screens: {
    Conversation: { component: ConversationScreen, path: 'chat/:conversationId' },
    ConversationInfo: { component: ConversationInfoScreen },
    NewGroup: { component: NewGroupScreen, isModal: true },
    SafetyNumber: { component: SafetyNumberScreen },
  },
  useSessionEffects: usePushEffects,
  getRouteForNotification(data) {
    const conversationId = idSchema.safeParse(data.conversationId).data;
    return conversationId ? { name: 'Conversation', params: { conversationId } } : undefined;
  },
};
