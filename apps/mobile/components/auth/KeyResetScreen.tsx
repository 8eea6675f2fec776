import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { newPassphraseFormSchema } from '@waxwing/core/auth/forms';
import type { OwnKeyReset } from '@waxwing/core/auth/operations';
import { getErrorMessage } from '@waxwing/core/errors';
import { Banner, ErrorState, Header, Screen, SkeletonRows, Text, useDialogs } from '@waxwing/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { useFormatters } from '../../hooks/useFormatters';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { BulletList } from '../shared/BulletList';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from './NewPassphraseFields';

interface StepProps {
  query: UseQueryResult<OwnKeyReset | null>;
  onBack: () => void;
}

export function useKeyResetQuery(): StepProps['query'] {
  const client = useClient();
  return useQuery({ queryKey: ['keyReset'], queryFn: () => client.getKeyReset(), gcTime: 0 });
}

function DataLossBanner(): ReactElement {
  return (
    <Banner tone="warning" title="What becomes unreadable">
      <BulletList
        items={[
          'The text and attachments of all your mail',
          'Your chat history',
          'All your notes',
          'All your files',
        ]}
      />
      <Text variant="secondary">
        Contacts, events and tasks stay, and others can share their files with you again.
      </Text>
    </Banner>
  );
}

function RequestStep({ query, onBack }: StepProps): ReactElement {
  const client = useClient();
  const dialogs = useDialogs();
  const request = useMutation({
    mutationFn: () => client.requestKeyReset(),
    onSuccess: () => query.refetch(),
  });

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Ask to reset your keys?',
      message:
        'Your devices, your sign-in email and your admins are told. Any signed-in device of yours can cancel it.',
      confirmLabel: 'Ask for a reset',
      isDestructive: true,
    });
    if (isConfirmed) request.mutate();
  }

  return (
    <AuthForm
      icon={RotateCcwKey}
      title="Reset keys"
      message="You get new keys, and your other devices are signed out. To stop an intruder from doing this, it takes 24 hours after another admin approves, or 7 days if there is no other admin."
      submitLabel="Reset keys"
      isDestructive
      submit={() => void confirmRequest()}
      isSubmitting={request.isPending}
      submitError={request.error ? getErrorMessage(request.error) : undefined}
      onBack={onBack}
    >
      <DataLossBanner />
    </AuthForm>
  );
}

function WaitingStep({
  query,
  effectiveAt,
  onBack,
}: StepProps & { effectiveAt: number | null }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <AuthForm
      icon={Hourglass}
      title={effectiveAt === null ? 'Waiting for an admin' : 'Your reset is scheduled'}
      message={
        effectiveAt === null
          ? 'Ask an admin of your workspace to approve the reset. You can finish it here 24 hours after that.'
          : `Come back to finish it from ${formatDateTime(effectiveAt)}.`
      }
      submitLabel="Check again"
      submit={() => void query.refetch()}
      isSubmitting={query.isFetching}
      submitError={query.error ? getErrorMessage(query.error) : undefined}
      onBack={onBack}
    >
      <Banner message="Only this device can finish the reset. Going back to sign-in, or entering your passphrase, cancels it." />
    </AuthForm>
  );
}

function CompletionStep({ onBack }: Pick<StepProps, 'onBack'>): ReactElement {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(newPassphraseFormSchema),
    defaultValues: EMPTY_NEW_PASSPHRASE,
  });
  const submission = useFormSubmit(form, ({ passphrase }) => client.completeKeyReset(passphrase));
  return (
    <AuthForm
      {...submission}
      icon={RotateCcwKey}
      title="Finish the reset"
      message="Choose a passphrase for your new keys. This cannot be undone."
      submitLabel="Reset keys now"
      isDestructive
      onBack={onBack}
    >
      <FormProvider {...form}>
        <NewPassphraseFields onSubmit={submission.submit} />
      </FormProvider>
      <DataLossBanner />
    </AuthForm>
  );
}

export function KeyResetScreen({ navigation }: AuthScreenProps<'KeyReset'>): ReactElement {
  const query = useKeyResetQuery();
  const reset = query.data;
  const onBack = navigation.goBack;
  if (reset === null) return <RequestStep query={query} onBack={onBack} />;
  if (reset?.isReady) return <CompletionStep onBack={onBack} />;
  if (reset) return <WaitingStep query={query} effectiveAt={reset.effectiveAt} onBack={onBack} />;
  return (
    <Screen header={<Header title="Reset keys" onBack={onBack} />}>
      {query.isError ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
      ) : (
        <SkeletonRows rowCount={3} hasAvatar={false} />
      )}
    </Screen>
  );
}
