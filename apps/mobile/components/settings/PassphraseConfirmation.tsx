import { zodResolver } from '@hookform/resolvers/zod';
import { passphraseFormSchema } from '@waxwing/core/auth/forms';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthForm } from '../auth/AuthForm';
import { mapPassphraseErrors, PASSPHRASE_INPUT_PROPS } from '../auth/passphraseInput';
import { FormTextField } from '../shared/FormTextField';
import { useFormSubmit } from '../shared/useFormSubmit';

interface PassphraseConfirmationProps extends Pick<
  ComponentProps<typeof AuthForm>,
  'icon' | 'title' | 'message' | 'submitLabel' | 'isDestructive' | 'onBack'
> {
  onConfirm: (passphrase: string) => Promise<void>;
  children?: ReactNode;
}

/** A screen that explains an action and runs it with the member's passphrase. */
export function PassphraseConfirmation({
  onConfirm,
  children,
  ...frameProps
}: PassphraseConfirmationProps): ReactElement {
  const form = useForm({ resolver: zodResolver(passphraseFormSchema), defaultValues: { passphrase: '' } });
  const submission = useFormSubmit(
    form,
    ({ passphrase }) => onConfirm(passphrase),
    mapPassphraseErrors('passphrase'),
  );
  return (
    <AuthForm {...frameProps} {...submission}>
      {children}
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={form.control}
        name="passphrase"
        label="Passphrase"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
