import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { mailDomainSchema, workspaceFormSchema, type WorkspaceForm } from '@waxwing/core/auth/forms';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useClient } from '../../hooks/useClient';
import { useFormSubmit, type FormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

export type DomainKind = 'default' | 'custom';

const EMPTY_FORM: WorkspaceForm = {
  name: '',
  subdomain: '',
  customDomain: '',
  displayName: '',
  localPart: '',
  loginEmail: '',
};
const customDomainFormSchema = workspaceFormSchema.extend({ customDomain: mailDomainSchema });

interface CreateWorkspace {
  form: UseFormReturn<WorkspaceForm>;
  submission: FormSubmit;
  /** Undefined until the server has named it. */
  serviceDomain: string | undefined;
  domainKind: DomainKind;
  changeDomainKind: (domainKind: DomainKind) => void;
}

export function useCreateWorkspace(onCodeSent: (form: WorkspaceForm) => void): CreateWorkspace {
  const client = useClient();
  const [domainKind, setDomainKind] = useState<DomainKind>('default');
  const { data: serviceDomain } = useQuery({
    queryKey: ['serviceDomain'],
    queryFn: () => client.getServiceDomain(),
  });
  const form = useForm<WorkspaceForm>({
    resolver: zodResolver(domainKind === 'custom' ? customDomainFormSchema : workspaceFormSchema),
    defaultValues: EMPTY_FORM,
  });
  useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmit(
    form,
    async (values) => {
      await client.requestWorkspaceCode(values);
      onCodeSent(values);
    },
    {
      'subdomain-taken': 'subdomain',
      'login-address-hosted': 'loginEmail',
      'login-address-in-use': 'loginEmail',
      'mail-not-delivered': 'loginEmail',
      'code-limit-reached': 'loginEmail',
    },
  );

  return {
    form,
    submission,
    serviceDomain,
    domainKind,
    changeDomainKind(nextKind) {
      if (nextKind === 'default') form.resetField('customDomain');
      setDomainKind(nextKind);
    },
  };
}
