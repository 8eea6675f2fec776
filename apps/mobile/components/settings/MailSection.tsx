import type { AutoReplyState } from '@waxwing/core/mail/autoReply';
import { Card, CardRow, Section } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Signature from 'lucide-react-native/icons/signature';
import TagIcon from 'lucide-react-native/icons/tag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOwnAddresses } from '../mail/addresses/useAddresses';
import { useAutoReply } from '../mail/autoReply/useAutoReply';

const AUTO_REPLY_TEXTS: Record<AutoReplyState, string> = { off: 'Off', scheduled: 'Scheduled', active: 'On' };

function formatListLength({ length }: readonly unknown[]): string {
  return length > 0 ? String(length) : 'None';
}

export function MailSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const { mail, settings } = useSession();
  const hasSignature = useStore(settings.store, ({ signature }) => signature !== '');
  const rows = [
    { icon: AtSign, label: 'Addresses', value: formatListLength(useOwnAddresses()), route: 'MailAddresses' },
    { icon: Signature, label: 'Signature', value: hasSignature ? 'On' : 'None', route: 'Signature' },
    {
      icon: TreePalm,
      label: 'Auto-reply',
      value: AUTO_REPLY_TEXTS[useAutoReply().state],
      route: 'MailAutoReply',
    },
    { icon: TagIcon, label: 'Labels', value: formatListLength(useRecords(mail.labels)), route: 'MailLabels' },
    { icon: ListFilter, label: 'Rules', value: formatListLength(useRecords(mail.rules)), route: 'MailRules' },
    {
      icon: Ban,
      label: 'Blocked senders',
      value: formatListLength(useRecords(mail.blocks)),
      route: 'MailBlockedSenders',
    },
  ] as const;
  return (
    <Section title="Mail">
      <Card>
        {rows.map(({ route, ...row }) => (
          <CardRow key={route} {...row} hasChevron onPress={() => navigate(route)} />
        ))}
      </Card>
    </Section>
  );
}
