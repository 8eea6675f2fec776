import { zodResolver } from '@hookform/resolvers/zod';
import { imapAccountSchema, type ImapAccount } from '@waxwing/core/transfer/schema';
import { Banner, Card, FormScreen, Header, RadioRow, Section } from '@waxwing/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { FormTextField } from '../shared/FormTextField';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from '../shared/inputProps';
import { SubmitFooter } from '../shared/SubmitFooter';
import { suggestFieldValue } from '../shared/suggestFieldValue';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { suggestHost } from './ImapImportScreen.model';

const EMPTY_FORM: ImapAccount = { user: '', password: '', host: '', security: 'tls' };
const SECURITY_OPTIONS = [
  { value: 'tls', label: 'SSL/TLS, port 993' },
  { value: 'starttls', label: 'STARTTLS, port 143' },
] as const;

export function ImapImportScreen({ navigation }: ScreenProps<'ImapImport'>): ReactElement {
  const { transfer } = useSession();
  const form = useForm({ resolver: zodResolver(imapAccountSchema), defaultValues: EMPTY_FORM });
  const { control } = form;
  const { field: security } = useController({ control, name: 'security' });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  async function startImport(account: ImapAccount): Promise<void> {
    await transfer.importAccount(account);
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, startImport, {
    'imap-login-refused': 'password',
    'imap-unreachable': 'host',
    'imap-host-private': 'host',
    'imap-insecure': 'host',
  });

  return (
    <FormScreen
      header={<Header title="Import from an account" onClose={navigation.goBack} />}
      footer={<SubmitFooter {...submission} label="Start import" />}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="user"
        label="Email or username"
        autoFocus
        onChangeText={(user) => suggestFieldValue(form, 'host', suggestHost(user))}
        {...getNextFieldProps(form, 'password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="App password"
        hint="Create one in that account’s security settings."
        isSecure
        autoCapitalize="none"
        autoComplete="off"
        {...getNextFieldProps(form, 'host')}
      />
      <FormTextField
        control={control}
        name="host"
        label="IMAP server"
        placeholder="imap.example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Section title="Connection">
        <Card>
          {SECURITY_OPTIONS.map(({ value, label }) => (
            <RadioRow
              key={value}
              label={label}
              isSelected={security.value === value}
              onPress={() => security.onChange(value)}
            />
          ))}
        </Card>
      </Section>
      <Banner
        tone="neutral"
        icon={Lock}
        title="The password is erased when the import ends"
        message="Waxwing’s server reads each message to encrypt it for you. Nothing in the old account is changed."
      />
    </FormScreen>
  );
}
