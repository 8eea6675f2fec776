import type { FeatureRoutes } from '../types';

export type ChatParamList = {
  Conversation: { conversationId: string; messageId?: string } | { memberId: string };
  SafetyNumber: { memberId: string };
};

export const chatRoutes: FeatureRoutes<keyof ChatParamList> = {
  screens: {},
};
