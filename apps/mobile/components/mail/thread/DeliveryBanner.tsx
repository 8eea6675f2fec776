import { getMessageForCode } from '@waxwing/core/errors';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { Banner, type ButtonAction } from '@waxwing/ui';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePendingAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getScheduledTime, NOT_SENT_LABEL } from '../message.model';
import { describeFailedRecipients } from './thread.model';

function QueuedBanner({ message }: { message: MailMessage }): ReactElement {
  const { mail, sync } = useSession();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { formatDateTime } = useFormatters();
  const { runAction, isPending } = usePendingAction();
  const failure = useStore(sync.replayer.store, () => mail.outbox.getFailure(message.id));
  const scheduledTime = getScheduledTime(message);

  function getExplanation(): string {
    if (failure) return getMessageForCode(failure.code);
    if (scheduledTime !== null) return `It will be sent: ${formatDateTime(scheduledTime)}.`;
    return isOffline ? 'It will be sent when you are back online.' : 'It is on its way.';
  }

  async function editMessage(): Promise<void> {
    await mail.outbox.cancel(message.id);
    navigation.navigate('Compose', { draftId: message.id });
  }

  const actions: ButtonAction[] = [];
  if (failure?.code === 'key-changed') {
    actions.push({
      label: 'Review key',
      onPress: () => navigation.navigate('SafetyNumber', { memberId: String(failure.details.memberId) }),
    });
  }
  if (message.draft !== null)
    actions.push({ label: 'Cancel and edit', isLoading: isPending, onPress: () => runAction(editMessage) });
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={scheduledTime === null ? 'Queued' : 'Scheduled'}
      message={getExplanation()}
      actions={actions}
    />
  );
}

export function DeliveryBanner({ message }: { message: MailMessage }): ReactElement | null {
  const { outbox } = useSession().mail;
  const { runAction, isPending } = usePendingAction();
  if (message.status === 'queued') return <QueuedBanner message={message} />;
  if (message.status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={NOT_SENT_LABEL}
      message={describeFailedRecipients(message)}
      actions={[
        { label: 'Retry', isLoading: isPending, onPress: () => runAction(() => outbox.retry(message.id)) },
      ]}
    />
  );
}
