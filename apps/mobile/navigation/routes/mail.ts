import type { ReplyKind } from '@waxwing/client/mail/replyFields';
import { parseMailtoUrl, type MailtoFields } from '@waxwing/core/mail/mailtoUrl';
import type { MailFolder } from '@waxwing/core/mail/schema';
import { ComposeScreen } from '../../components/mail/compose/ComposeScreen';
import { MailThreadScreen } from '../../components/mail/thread/MailThreadScreen';
import { useMailNotifications } from '../../components/mail/useMailNotifications';
import type { FeatureRoutes } from '../types';

export type MailParamList = {
  /** `folder` is the list that the thread was opened from. `messageId` is expanded and shown first. */
  MailThread: { threadId: string; messageId?: string; folder?: MailFolder };
  Compose:
    | (Partial<MailtoFields> & { draftId?: string; reply?: { messageId: string; kind: ReplyKind } })
    | undefined;
};

export const mailRoutes: FeatureRoutes<keyof MailParamList> = {
  screens: {
    MailThread: { component: MailThreadScreen, path: 'mail/:threadId' },
    Compose: { component: ComposeScreen, isModal: true },
  },
  useSessionEffects: useMailNotifications,
  getRouteForUrl(url) {
    const params = parseMailtoUrl(url);
    return params === null ? undefined : { name: 'Compose', params };
  },
};
