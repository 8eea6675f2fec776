import { zodResolver } from '@hookform/resolvers/zod';
import { domainFormSchema } from '@waxwing/core/admin/schema';
import { removeDuplicates } from '@waxwing/core/arrays';
import { Card, CardRow, Section } from '@waxwing/ui';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWorkspace } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { AuthForm } from '../auth/AuthForm';
import { useRefreshAccountQueries } from '../settings/useOperationQuery';
import { FormTextField } from '../shared/FormTextField';
import { useFormSubmit } from '../shared/useFormSubmit';

export function MailDomainScreen({ navigation, route }: ScreenProps<'MailDomain'>): ReactElement {
  const { admin } = useSession();
  const workspace = useWorkspace();
  const refreshQueries = useRefreshAccountQueries();
  const form = useForm({ resolver: zodResolver(domainFormSchema), defaultValues: { domain: '' } });
  const ownDomains = workspace ? removeDuplicates([workspace.mailDomain, workspace.defaultMailDomain]) : [];
  const otherDomains = ownDomains.filter((domain) => domain !== route.params.domain);
  const submission = useFormSubmit(
    form,
    async ({ domain }) => {
      await admin.setMailDomain(domain);
      refreshQueries();
      navigation.goBack();
    },
    { 'domain-not-allowed': 'domain' },
  );

  return (
    <AuthForm
      {...submission}
      icon={Globe}
      title="Mail domain"
      message="Enter a domain that you own, then prove it with a DNS record. Every member gets an address there, and their earlier addresses keep working."
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="domain"
        label="Domain"
        placeholder="example.com"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      {otherDomains.length > 0 && (
        <Section title="Or go back to">
          <Card>
            {otherDomains.map((domain) => (
              <CardRow
                key={domain}
                icon={Globe}
                label={domain}
                onPress={() => form.setValue('domain', domain, { shouldValidate: true })}
              />
            ))}
          </Card>
        </Section>
      )}
    </AuthForm>
  );
}
