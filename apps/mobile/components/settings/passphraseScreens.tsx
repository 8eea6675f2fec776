import { zodResolver } from '@hookform/resolvers/zod';
import { currentPassphraseSchema, loginCodeSchema, newPassphraseFormSchema } from '@waxwing/core/auth/forms';
import { limits } from '@waxwing/core/limits';
import { Button, useToast } from '@waxwing/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { usePendingAction } from '../../hooks/useRunAction';
import type { ScreenProps } from '../../navigation/types';
import { AuthForm } from '../auth/AuthForm';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from '../auth/NewPassphraseFields';
import { mapPassphraseErrors, PASSPHRASE_INPUT_PROPS } from '../auth/passphraseInput';
import { FormTextField } from '../shared/FormTextField';
import { getNextFieldProps } from '../shared/inputProps';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useAccountAction } from './useAccountAction';
import { useDeviceAuthentication } from './useDeviceAuthentication';
import { useOperationQuery } from './useOperationQuery';

const changeFormSchema = newPassphraseFormSchema.safeExtend({ currentPassphrase: currentPassphraseSchema });
const resetFormSchema = newPassphraseFormSchema.safeExtend({ code: loginCodeSchema });

export function ChangePassphraseScreen({ navigation }: ScreenProps<'ChangePassphrase'>): ReactElement {
  const { credentials } = useClient();
  const toast = useToast();
  const authenticate = useDeviceAuthentication();
  const { runAction, isPending } = usePendingAction();
  const form = useForm({
    resolver: zodResolver(changeFormSchema),
    defaultValues: { currentPassphrase: '', ...EMPTY_NEW_PASSPHRASE },
  });
  const submission = useFormSubmit(
    form,
    async ({ currentPassphrase, passphrase }) => {
      await credentials.changePassphrase(currentPassphrase, passphrase);
      toast.show('Passphrase changed');
      navigation.goBack();
    },
    mapPassphraseErrors('currentPassphrase'),
  );

  async function startReset(): Promise<void> {
    if (!(await authenticate('Set a new passphrase'))) return;
    await credentials.requestPassphraseCode();
    navigation.replace('ResetPassphrase');
  }

  return (
    <AuthForm
      {...submission}
      icon={KeyRound}
      title="Change passphrase"
      message="Your devices stay signed in, and your recovery code keeps working."
      submitLabel="Change passphrase"
      onBack={navigation.goBack}
    >
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={form.control}
        name="currentPassphrase"
        label="Current passphrase"
        {...getNextFieldProps(form, 'passphrase')}
      />
      <FormProvider {...form}>
        <NewPassphraseFields onSubmit={submission.submit} />
      </FormProvider>
      <Button
        variant="plain"
        size="medium"
        label="I forgot my passphrase"
        isLoading={isPending}
        onPress={() => runAction(startReset)}
      />
    </AuthForm>
  );
}

/** Reached only after device authentication, so it has no link path. */
export function ResetPassphraseScreen({ navigation }: ScreenProps<'ResetPassphrase'>): ReactElement {
  const { credentials } = useClient();
  const toast = useToast();
  const { runAccountAction, isPending } = useAccountAction();
  const loginEmail = useOperationQuery('getAccountSecurity', {}).data?.loginEmail ?? 'your sign-in email';
  const form = useForm({
    resolver: zodResolver(resetFormSchema),
    defaultValues: { code: '', ...EMPTY_NEW_PASSPHRASE },
  });
  const submission = useFormSubmit(
    form,
    async ({ code, passphrase }) => {
      await credentials.resetPassphrase(code, passphrase);
      toast.show('Passphrase changed');
      navigation.goBack();
    },
    { 'code-incorrect': 'code', 'code-expired': 'code', 'code-attempts-exceeded': 'code' },
  );

  return (
    <AuthForm
      {...submission}
      icon={KeyRound}
      title="Set a new passphrase"
      message={`Enter the code that we sent to ${loginEmail}. This device has your keys, so nothing is lost.`}
      submitLabel="Set passphrase"
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={`${limits.loginCodeLength}-digit code`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
      />
      <FormProvider {...form}>
        <NewPassphraseFields onSubmit={submission.submit} />
      </FormProvider>
      <Button
        variant="plain"
        size="medium"
        label="Send a new code"
        isLoading={isPending}
        onPress={() =>
          runAccountAction({ run: credentials.requestPassphraseCode, successMessage: 'We sent a new code' })
        }
      />
    </AuthForm>
  );
}
