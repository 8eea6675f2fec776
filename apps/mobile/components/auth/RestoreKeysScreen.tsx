import { zodResolver } from '@hookform/resolvers/zod';
import type { PendingState } from '@waxwing/client/auth/client';
import { passphraseFormSchema } from '@waxwing/core/auth/forms';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { FormTextField } from '../shared/FormTextField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';
import { ForgotPassphraseButton } from './ForgotPassphraseButton';
import { mapPassphraseErrors, PASSPHRASE_INPUT_PROPS } from './passphraseInput';
import { useReturnToSignIn } from './useReturnToSignIn';

export function RestoreKeysScreen({ state }: { state: PendingState }): ReactElement {
  const client = useClient();
  const returnToSignIn = useReturnToSignIn(state.loginEmail);
  const form = useForm({ resolver: zodResolver(passphraseFormSchema), defaultValues: { passphrase: '' } });
  const submission = useFormSubmit(
    form,
    ({ passphrase }) => client.restoreKeys(passphrase),
    mapPassphraseErrors('passphrase'),
  );

  return (
    <AuthForm
      {...submission}
      icon={KeyRound}
      title="Enter your recovery passphrase"
      message={`It unlocks your messages and files in ${state.workspaceName} on this device.`}
      submitLabel="Unlock"
      onBack={returnToSignIn}
    >
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={form.control}
        name="passphrase"
        label="Passphrase"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <ForgotPassphraseButton />
    </AuthForm>
  );
}
