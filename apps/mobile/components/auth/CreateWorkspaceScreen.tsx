import { SectionTitle, SegmentedControl, type Option } from '@waxwing/ui';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { FormTextField } from '../shared/FormTextField';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from '../shared/inputProps';
import { suggestFieldValue } from '../shared/suggestFieldValue';
import { AuthForm } from './AuthForm';
import { suggestLocalPart, suggestSubdomain } from './CreateWorkspaceScreen.model';
import { useCreateWorkspace, type DomainKind } from './useCreateWorkspace';

const DOMAIN_OPTIONS: Option<DomainKind>[] = [
  { value: 'default', label: 'Waxwing domain' },
  { value: 'custom', label: 'My own domain' },
];
const ADDRESS_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, keyboardType: 'url' } as const;

export function CreateWorkspaceScreen({ navigation }: AuthScreenProps<'CreateWorkspace'>): ReactElement {
  const { form, submission, serviceDomain, domainKind, changeDomainKind } = useCreateWorkspace((values) =>
    navigation.navigate('WorkspaceCode', { form: values }),
  );
  const { control } = form;
  const [subdomain, localPart] = useWatch({ control, name: ['subdomain', 'localPart'] });
  const hasCustomDomain = domainKind === 'custom';
  const address =
    localPart &&
    subdomain &&
    serviceDomain &&
    `${localPart.trim()}@${subdomain.trim()}.${serviceDomain}`.toLowerCase();

  return (
    <AuthForm
      {...submission}
      icon={Building}
      title="Create workspace"
      message="You will be its admin, and can invite your team at any time."
      onBack={navigation.goBack}
    >
      <FormTextField
        {...getNextFieldProps(form, hasCustomDomain ? 'customDomain' : 'subdomain')}
        control={control}
        name="name"
        label="Workspace name"
        autoCapitalize="words"
        onChangeText={(name) => suggestFieldValue(form, 'subdomain', suggestSubdomain(name))}
      />
      <SegmentedControl options={DOMAIN_OPTIONS} value={domainKind} onChange={changeDomainKind} />
      {hasCustomDomain && (
        <FormTextField
          {...ADDRESS_INPUT_PROPS}
          {...getNextFieldProps(form, 'subdomain')}
          control={control}
          name="customDomain"
          label="Mail domain"
          placeholder="example.com"
          hint="You will prove that it is yours in Workspace admin."
        />
      )}
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        {...getNextFieldProps(form, 'displayName')}
        control={control}
        name="subdomain"
        label="Subdomain"
        suffix={serviceDomain && `.${serviceDomain}`}
        hint={hasCustomDomain ? 'Your mail uses it until your own domain is verified.' : undefined}
      />
      <SectionTitle title="About you" />
      <FormTextField
        {...getNextFieldProps(form, 'localPart')}
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={(name) => suggestFieldValue(form, 'localPart', suggestLocalPart(name))}
      />
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        {...getNextFieldProps(form, 'loginEmail')}
        control={control}
        name="localPart"
        label="Your address"
        hint={address || 'The part before the @.'}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="loginEmail"
        label="Sign-in email"
        hint="Your usual email. Sign-in codes go there."
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
