import { zodResolver } from '@hookform/resolvers/zod';
import { signInFormSchema } from '@waxwing/core/auth/forms';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { FormTextField } from '../shared/FormTextField';
import { EMAIL_INPUT_PROPS } from '../shared/inputProps';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>): ReactElement {
  const client = useClient();
  const form = useForm({ resolver: zodResolver(signInFormSchema), defaultValues: route.params });
  const submission = useFormSubmit(
    form,
    async ({ loginEmail }) => {
      await client.requestLoginCode(loginEmail);
      navigation.navigate('LoginCode', { loginEmail });
    },
    { 'code-limit-reached': 'loginEmail' },
  );

  return (
    <AuthForm
      {...submission}
      icon={Mail}
      title="Sign in"
      message="Enter the address that you signed up or were invited with, and we will send you a code."
      submitLabel="Send code"
      onBack={navigation.goBack}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="loginEmail"
        label="Sign-in email"
        hint="Your usual email, not your Waxwing address."
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
