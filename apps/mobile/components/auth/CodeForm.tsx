import { zodResolver } from '@hookform/resolvers/zod';
import { loginCodeFormSchema } from '@waxwing/core/auth/forms';
import { limits } from '@waxwing/core/limits';
import { Button, useToast } from '@waxwing/ui';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { usePendingAction } from '../../hooks/useRunAction';
import { FormTextField } from '../shared/FormTextField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';

interface CodeFormProps {
  message: ReactNode;
  verifyCode: (code: string) => Promise<void>;
  requestCode: () => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ message, verifyCode, requestCode, onBack }: CodeFormProps): ReactElement {
  const toast = useToast();
  const { runAction, isPending: isResending } = usePendingAction();
  const form = useForm({ resolver: zodResolver(loginCodeFormSchema), defaultValues: { code: '' } });
  const submission = useFormSubmit(form, ({ code }) => verifyCode(code), {
    'code-incorrect': 'code',
    'code-expired': 'code',
    'code-attempts-exceeded': 'code',
  });

  function handleCodeChange(text: string): void {
    // A pasted code often comes with spaces, which `maxLength` would count.
    const code = text.replace(/\D/g, '').slice(0, limits.loginCodeLength);
    form.setValue('code', code);
    if (code.length === limits.loginCodeLength && text.replace(/\D/g, '') === code) submission.submit();
  }

  async function resendCode(): Promise<void> {
    await requestCode();
    form.reset();
    toast.show('We sent a new code');
  }

  return (
    <AuthForm {...submission} icon={MailOpen} title="Check your email" message={message} onBack={onBack}>
      <FormTextField
        control={form.control}
        name="code"
        label={`${limits.loginCodeLength}-digit code`}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onChangeText={handleCodeChange}
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="plain"
        size="medium"
        label="Send a new code"
        isLoading={isResending}
        onPress={() => runAction(resendCode)}
      />
    </AuthForm>
  );
}
