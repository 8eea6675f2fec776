import { EmptyState, Screen } from '@waxwing/ui';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { HomeHeader } from '../shared/HomeHeader';

export function ChatTab(): ReactElement {
  return (
    <Screen header={<HomeHeader title="Chat" />}>
      <EmptyState icon={MessageCircle} title="No conversations" />
    </Screen>
  );
}
