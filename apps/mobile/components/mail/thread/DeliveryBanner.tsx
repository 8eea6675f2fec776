import { emailAddressSchema } from '@waxwing/core/emailAddress';
import { getMessageForCode } from '@waxwing/core/errors';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { Banner, useDialogs, type ButtonAction } from '@waxwing/ui';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePendingAction, useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EMAIL_INPUT_PROPS } from '../../shared/inputProps';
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
    // The thread may have no message left. `replace` acts on the top screen, even after this one has closed.
    if (navigation.isFocused()) navigation.replace('Compose', { draftId: message.id });
    else navigation.navigate('Compose', { draftId: message.id });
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

function FailedBanner({ message }: { message: MailMessage }): ReactElement {
  const { outbox } = useSession().mail;
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const retrying = usePendingAction();
  const refusedRecipients = message.failedRecipients.filter(({ isPermanent }) => isPermanent);

  async function correctAddresses(): Promise<void> {
    const corrections = new Map<string, string>();
    for (const { address } of refusedRecipients) {
      const correctedAddress = await dialogs.promptText({
        title: 'Correct the address',
        message: `The message was refused for ${address}.`,
        label: 'Address',
        initialValue: address,
        confirmLabel: corrections.size + 1 < refusedRecipients.length ? 'Next' : 'Send',
        validate: (text) => emailAddressSchema.safeParse(text).error?.issues[0]?.message,
        inputProps: EMAIL_INPUT_PROPS,
      });
      if (correctedAddress === undefined) return;
      corrections.set(address, emailAddressSchema.parse(correctedAddress));
    }
    await outbox.retry(message.id, corrections);
  }

  const actions: ButtonAction[] = [
    {
      label: 'Retry',
      isLoading: retrying.isPending,
      onPress: () => retrying.runAction(() => outbox.retry(message.id)),
    },
  ];
  // An outside address would end the protection that Compose named.
  if (refusedRecipients.length > 0 && !message.isEndToEndEncrypted)
    actions.push({ label: 'Edit address', onPress: () => runAction(correctAddresses) });
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={NOT_SENT_LABEL}
      message={describeFailedRecipients(message)}
      actions={actions}
    />
  );
}

export function DeliveryBanner({ message }: { message: MailMessage }): ReactElement | null {
  if (message.status === 'queued') return <QueuedBanner message={message} />;
  return message.status === 'failed' ? <FailedBanner message={message} /> : null;
}
