import type { ReplyKind } from '@waxwing/client/mail/replyFields';
import type { AliasForm } from '@waxwing/core/mail/aliases';
import { parseMailtoUrl, type MailtoFields } from '@waxwing/core/mail/mailtoUrl';
import type { RuleFields } from '@waxwing/core/mail/rules';
import type { MailFolder } from '@waxwing/core/mail/schema';
import { AliasEditorScreen } from '../../components/mail/addresses/AliasEditorScreen';
import { AliasesScreen } from '../../components/mail/addresses/AliasesScreen';
import { OwnAddressesScreen } from '../../components/mail/addresses/OwnAddressesScreen';
import { AutoReplyScreen } from '../../components/mail/autoReply/AutoReplyScreen';
import { BlockedSendersScreen } from '../../components/mail/blocks/BlockedSendersScreen';
import { ComposeScreen } from '../../components/mail/compose/ComposeScreen';
import { LabelEditorScreen } from '../../components/mail/labels/LabelEditorScreen';
import { LabelsScreen } from '../../components/mail/labels/LabelsScreen';
import { RuleEditorScreen } from '../../components/mail/rules/RuleEditorScreen';
import { RulesScreen } from '../../components/mail/rules/RulesScreen';
import { MailThreadScreen } from '../../components/mail/thread/MailThreadScreen';
import { useMailNotifications } from '../../components/mail/useMailNotifications';
import type { FeatureRoutes } from '../types';

export type MailParamList = {
  /** `folder` is the list that the thread was opened from. `messageId` is expanded and shown first. */
  MailThread: { threadId: string; messageId?: string; folder?: MailFolder };
  Compose:
    | (Partial<MailtoFields> & { draftId?: string; reply?: { messageId: string; kind: ReplyKind } })
    | undefined;
  MailAddresses: undefined;
  MailAliases: undefined;
  MailAliasEditor: { aliasId?: string; prefill?: Partial<AliasForm> };
  MailAutoReply: undefined;
  MailBlockedSenders: undefined;
  MailLabels: undefined;
  MailLabelEditor: { labelId?: string };
  MailRules: undefined;
  MailRuleEditor: { ruleId?: string; prefill?: Partial<RuleFields> };
};

export const mailRoutes: FeatureRoutes<keyof MailParamList> = {
  screens: {
    MailThread: { component: MailThreadScreen, path: 'mail/:threadId' },
    Compose: { component: ComposeScreen, isModal: true },
    MailAddresses: { component: OwnAddressesScreen },
    MailAliases: { component: AliasesScreen },
    MailAliasEditor: { component: AliasEditorScreen, isModal: true },
    MailAutoReply: { component: AutoReplyScreen },
    MailBlockedSenders: { component: BlockedSendersScreen },
    MailLabels: { component: LabelsScreen },
    MailLabelEditor: { component: LabelEditorScreen, isModal: true },
    MailRules: { component: RulesScreen },
    MailRuleEditor: { component: RuleEditorScreen, isModal: true },
  },
  useSessionEffects: useMailNotifications,
  getRouteForUrl(url) {
    const params = parseMailtoUrl(url);
    return params === null ? undefined : { name: 'Compose', params };
  },
};
