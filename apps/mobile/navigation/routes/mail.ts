import type { FeatureRoutes } from '../types';

export type MailParamList = {
  MailThread: { threadId: string; messageId?: string };
  Compose:
    | { draftId?: string; to?: string[]; cc?: string[]; bcc?: string[]; subject?: string; bodyText?: string }
    | undefined;
};

export const mailRoutes: FeatureRoutes<keyof MailParamList> = {
  screens: {},
};
