import { zodResolver } from '@hookform/resolvers/zod';
import type { PendingState } from '@waxwing/client/auth/client';
import { newPassphraseFormSchema } from '@waxwing/core/auth/forms';
import { limits } from '@waxwing/core/limits';
import { StrengthMeter } from '@waxwing/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { FormTextField } from '../shared/FormTextField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';
import { estimateStrength } from './passphraseStrength';
import { useReturnToSignIn } from './useReturnToSignIn';

export function KeySetupScreen({ state }: { state: PendingState }): ReactElement {
  const client = useClient();
  const returnToSignIn = useReturnToSignIn(state.loginEmail);
  const form = useForm({
    resolver: zodResolver(newPassphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const submission = useFormSubmit(form, (values) => client.setUpKeys(values.passphrase));
  const passphrase = useWatch({ control: form.control, name: 'passphrase' });

  return (
    <AuthForm
      {...submission}
      icon={KeyRound}
      title="Choose a recovery passphrase"
      message="It unlocks your messages and files on a new device. Nobody can recover it for you."
      onBack={returnToSignIn}
    >
      <FormTextField
        control={form.control}
        name="passphrase"
        label="Passphrase"
        hint={
          passphrase
            ? undefined
            : `At least ${limits.passphraseMinLength} characters. A few unrelated words work well.`
        }
        isSecure
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      {passphrase !== '' && <StrengthMeter {...estimateStrength(passphrase)} />}
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Passphrase again"
        isSecure
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
