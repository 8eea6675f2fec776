import { zodResolver } from '@hookform/resolvers/zod';
import { contactFormSchema, toContactFormValues } from '@waxwing/core/contacts/contactForm';
import type { ContactFields } from '@waxwing/core/contacts/schema';
import { Button, FieldError, FormScreen, Header, Stack, useToast } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getChangedFields } from '../shared/changedFields';
import { FormTextField } from '../shared/FormTextField';
import { getNextFieldProps } from '../shared/inputProps';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { ContactValueFields } from './ContactValueFields';
import { MissingContactScreen } from './MissingContactScreen';

interface ContactFormProps {
  contactId?: string;
  initialFields: ContactFields;
}

function ContactForm({ contactId, initialFields }: ContactFormProps): ReactElement {
  const { records } = useSession().contacts;
  const navigation = useAppNavigation();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: toContactFormValues(initialFields),
  });
  const { control } = form;
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (fields) => {
    // A contact that another device deleted meanwhile is saved as a new one, so nothing typed is lost.
    if (contactId !== undefined && records.get(contactId))
      await records.update(contactId, getChangedFields(initialFields, fields));
    else await records.create(fields);
    allowLeaving();
    navigation.goBack();
    toast.show('Contact saved');
  });
  const saveButton = <Button label="Save" isLoading={isSubmitting} onPress={submit} />;

  return (
    <FormScreen
      header={
        <Header
          title={contactId ? 'Edit contact' : 'New contact'}
          onClose={navigation.goBack}
          actions={saveButton}
        />
      }
    >
      <FieldError message={submitError} />
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={!contactId && initialFields.name === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextFieldProps(form, 'company')}
        />
        <FormTextField
          control={control}
          name="company"
          label="Company"
          autoCapitalize="words"
          {...getNextFieldProps(form, 'emails.0.value')}
        />
      </Stack>
      <ContactValueFields control={control} name="emails" />
      <ContactValueFields control={control} name="phones" />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        hint="Contacts are not end-to-end encrypted."
      />
    </FormScreen>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const { contactId, prefill = {} } = route.params ?? {};
  const contact = useOpenedRecord(useSession().contacts.records, contactId);

  if (contactId === undefined) {
    const { name = '', email } = prefill;
    return (
      <ContactForm
        initialFields={{ name, company: '', emails: email ? [email] : [], phones: [], notes: '' }}
      />
    );
  }
  return contact ? <ContactForm contactId={contactId} initialFields={contact} /> : <MissingContactScreen />;
}
