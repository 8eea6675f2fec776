import { zodResolver } from '@hookform/resolvers/zod';
import { passphraseFormSchema, signInFormSchema } from '@waxwing/core/auth/forms';
import { useToast } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useClient } from '../../hooks/useClient';
import type { ScreenProps } from '../../navigation/types';
import { AuthForm } from '../auth/AuthForm';
import { CodeForm } from '../auth/CodeForm';
import { mapPassphraseErrors, PASSPHRASE_INPUT_PROPS } from '../auth/passphraseInput';
import { FormTextField } from '../shared/FormTextField';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from '../shared/inputProps';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useOperationQuery, useRefreshAccountQueries } from './useOperationQuery';

const loginAddressFormSchema = signInFormSchema.extend(passphraseFormSchema.shape);
type LoginAddressForm = z.infer<typeof loginAddressFormSchema>;

/** Both steps are one screen, so that the passphrase stays out of the navigation state. */
export function LoginAddressScreen({ navigation }: ScreenProps<'LoginAddress'>): ReactElement {
  const { credentials } = useClient();
  const toast = useToast();
  const refreshQueries = useRefreshAccountQueries();
  const currentAddress = useOperationQuery('getAccountSecurity', {}).data?.loginEmail ?? 'this address';
  const [request, setRequest] = useState<LoginAddressForm | null>(null);
  const form = useForm({
    resolver: zodResolver(loginAddressFormSchema),
    defaultValues: { loginEmail: '', passphrase: '' },
  });

  async function requestCode(values: LoginAddressForm): Promise<void> {
    await credentials.requestLoginAddressCode(values.passphrase, values.loginEmail);
    setRequest(values);
  }

  async function changeAddress({ passphrase, loginEmail }: LoginAddressForm, code: string): Promise<void> {
    await credentials.changeLoginAddress(passphrase, loginEmail, code);
    refreshQueries();
    toast.show('Sign-in email changed');
    navigation.goBack();
  }

  const submission = useFormSubmit(form, requestCode, {
    ...mapPassphraseErrors('passphrase'),
    'login-address-hosted': 'loginEmail',
    'mail-not-delivered': 'loginEmail',
    'code-limit-reached': 'loginEmail',
  });

  if (request) {
    return (
      <CodeForm
        message={`Enter the code that we sent to ${request.loginEmail}.`}
        verifyCode={(code) => changeAddress(request, code)}
        requestCode={() => requestCode(request)}
        onBack={() => setRequest(null)}
      />
    );
  }
  return (
    <AuthForm
      {...submission}
      icon={AtSign}
      title="Change sign-in email"
      message={`Your sign-in codes and security alerts go to ${currentAddress}. Your Waxwing address stays the same.`}
      submitLabel="Send code"
      onBack={navigation.goBack}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="loginEmail"
        label="New sign-in email"
        {...getNextFieldProps(form, 'passphrase')}
      />
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={form.control}
        name="passphrase"
        label="Passphrase"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
