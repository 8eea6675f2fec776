import { zodResolver } from '@hookform/resolvers/zod';
import { newPassphraseFormSchema } from '@waxwing/core/auth/forms';
import { recoveryCodeSchema } from '@waxwing/core/auth/recoveryCode';
import { Card, CardRow, Header, ScrollScreen, Section, Stack, Text } from '@waxwing/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { FormTextField } from '../shared/FormTextField';
import { getNextFieldProps } from '../shared/inputProps';
import { useFormSubmit } from '../shared/useFormSubmit';
import { AuthForm } from './AuthForm';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from './NewPassphraseFields';

const recoveryFormSchema = newPassphraseFormSchema.safeExtend({ recoveryCode: recoveryCodeSchema });

export function ForgotPassphraseScreen({ navigation }: AuthScreenProps<'ForgotPassphrase'>): ReactElement {
  return (
    <ScrollScreen header={<Header onBack={navigation.goBack} />}>
      <Stack gap="sm">
        <Text role="heading" variant="title">
          Forgot your passphrase?
        </Text>
        <Text color="textSecondary">Nobody can look it up for you, but you can set a new one.</Text>
      </Stack>
      <Section title="Keep all your data">
        <Card>
          <CardRow
            icon={Smartphone}
            label="On a device that is signed in"
            description="Open Settings, then Change passphrase, then “I forgot my passphrase”."
          />
          <CardRow
            icon={LifeBuoy}
            label="Use your recovery code"
            description="The one that you printed or wrote down"
            hasChevron
            onPress={() => navigation.navigate('RecoverKeys')}
          />
        </Card>
      </Section>
      <Section title="If you have neither">
        <Card>
          <CardRow
            icon={RotateCcwKey}
            label="Reset keys"
            description="Keep your address and lose your encrypted data"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('KeyReset')}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}

export function RecoverKeysScreen({ navigation }: AuthScreenProps<'RecoverKeys'>): ReactElement {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(recoveryFormSchema),
    defaultValues: { recoveryCode: '', ...EMPTY_NEW_PASSPHRASE },
  });
  const submission = useFormSubmit(
    form,
    ({ recoveryCode, passphrase }) => client.recoverKeys(recoveryCode, passphrase),
    {
      'recovery-code-incorrect': 'recoveryCode',
    },
  );
  return (
    <AuthForm
      {...submission}
      icon={LifeBuoy}
      title="Use your recovery code"
      message="It unlocks your data and works once. You can create a new one afterwards."
      submitLabel="Unlock"
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="recoveryCode"
        label="Recovery code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...getNextFieldProps(form, 'passphrase')}
      />
      <FormProvider {...form}>
        <NewPassphraseFields onSubmit={submission.submit} />
      </FormProvider>
    </AuthForm>
  );
}
