import { EmptyState, Screen } from '@waxwing/ui';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { HomeHeader } from '../shared/HomeHeader';

export function MailTab(): ReactElement {
  return (
    <Screen header={<HomeHeader title="Inbox" />}>
      <EmptyState icon={Inbox} title="No messages" />
    </Screen>
  );
}
