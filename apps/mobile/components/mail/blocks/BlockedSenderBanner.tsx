import type { MailMessage } from '@waxwing/core/mail/schema';
import { Banner } from '@waxwing/ui';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';

export function BlockedSenderBanner({ message }: { message: MailMessage }): ReactElement | null {
  const { blocks } = useSession().mail;
  const runAction = useRunAction();
  const sender = useStore(blocks.store, () => blocks.findBlockedSender(message));
  if (sender === undefined || message.status !== 'received') return null;
  return (
    <Banner
      icon={Ban}
      message={`You blocked ${sender}`}
      actions={[{ label: 'Unblock', onPress: () => runAction(() => blocks.unblock([sender])) }]}
    />
  );
}
