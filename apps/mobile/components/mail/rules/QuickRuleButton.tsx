import { addressPatternSchema } from '@waxwing/core/mail/addressPattern';
import { EMPTY_RULE, type RuleFields } from '@waxwing/core/mail/rules';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { IconButton, useDialogs, useToast, type SheetAction } from '@waxwing/ui';
import ListFilterPlus from 'lucide-react-native/icons/list-filter-plus';
import Settings from 'lucide-react-native/icons/settings-2';
import Star from 'lucide-react-native/icons/star';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FOLDERS } from '../folders';
import { useLabels } from '../labels/useLabels';

const MAX_OFFERED_LABEL_COUNT = 3;

/** Creates a rule for the message's sender in two taps: this button, then the rule's action. */
export function QuickRuleButton({ message }: { message: MailMessage }): ReactElement | null {
  const { rules } = useSession().mail;
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const allLabels = useLabels();
  const ownLabels = useLabels(message.labelIds);
  const sender = addressPatternSchema.safeParse(message.fromAddr).data;
  if (!sender) return null;

  async function createRule(actions: Partial<RuleFields>): Promise<void> {
    const ruleId = await rules.save({ ...EMPTY_RULE, sender: message.fromAddr, ...actions });
    toast.show({ message: 'Rule created for new mail', onUndo: () => runAction(() => rules.remove(ruleId)) });
  }

  const buildAction = (
    label: string,
    icon: SheetAction['icon'],
    actions: Partial<RuleFields>,
  ): SheetAction => ({
    label,
    icon,
    onPress: () => runAction(() => createRule(actions)),
  });

  function showOptions(): void {
    const labels = (ownLabels.length > 0 ? ownLabels : allLabels).slice(0, MAX_OFFERED_LABEL_COUNT);
    dialogs.showActions(
      [
        ...labels.map(({ id, name }) => buildAction(`Label “${name}”`, TagIcon, { labelId: id })),
        buildAction('Star it', Star, { starred: true }),
        buildAction('Archive it', FOLDERS.archive.icon, { destination: 'archive' }),
        buildAction('Move it to Trash', FOLDERS.trash.icon, { destination: 'trash' }),
        {
          label: 'More options…',
          icon: Settings,
          onPress: () => navigation.navigate('MailRuleEditor', { prefill: { sender } }),
        },
      ],
      { title: 'Create rule', message: `For all new mail from ${sender}` },
    );
  }

  return <IconButton icon={ListFilterPlus} label="Create rule" onPress={showOptions} />;
}
