import { zodResolver } from '@hookform/resolvers/zod';
import type { PendingState } from '@waxwing/client/auth/client';
import { newPassphraseFormSchema } from '@waxwing/core/auth/forms';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from './NewPassphraseFields';
import { useReturnToSignIn } from './useReturnToSignIn';

export function KeySetupScreen({ state }: { state: PendingState }): ReactElement {
  const client = useClient();
  const returnToSignIn = useReturnToSignIn(state.loginEmail);
  const form = useForm({
    resolver: zodResolver(newPassphraseFormSchema),
    defaultValues: EMPTY_NEW_PASSPHRASE,
  });
  const submission = useFormSubmit(form, (values) => client.setUpKeys(values.passphrase));

  return (
    <AuthForm
      {...submission}
      icon={KeyRound}
      title="Choose a recovery passphrase"
      message={`It unlocks your messages and files in ${state.workspaceName} on a new device. Nobody can recover it for you.`}
      onBack={returnToSignIn}
    >
      <FormProvider {...form}>
        <NewPassphraseFields label="Passphrase" onSubmit={submission.submit} />
      </FormProvider>
    </AuthForm>
  );
}
