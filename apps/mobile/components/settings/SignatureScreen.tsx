import { zodResolver } from '@hookform/resolvers/zod';
import { preferencesSchema } from '@waxwing/core/settings/schema';
import { FormScreen, Header } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { FormTextField } from '../shared/FormTextField';
import { SubmitFooter } from '../shared/SubmitFooter';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

const signatureFormSchema = preferencesSchema.pick({ signature: true });

export function SignatureScreen({ navigation }: ScreenProps<'Signature'>): ReactElement {
  const { settings } = useSession();
  const form = useForm({
    resolver: zodResolver(signatureFormSchema),
    defaultValues: { signature: settings.store.getState().signature },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ signature }) => {
    await settings.update({ signature: signature.trim() });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header title="Signature" onBack={navigation.goBack} />}
      footer={<SubmitFooter {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="signature"
        label="Signature"
        hint="Added to the end of the mail that you write. Leave it empty for none."
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
