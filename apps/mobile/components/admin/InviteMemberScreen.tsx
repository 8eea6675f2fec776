import { zodResolver } from '@hookform/resolvers/zod';
import { invitationFormSchema, type InvitationForm } from '@waxwing/core/admin/schema';
import { getErrorMessage, hasErrorCode } from '@waxwing/core/errors';
import { Card, FormScreen, Header, SwitchRow, useToast } from '@waxwing/ui';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useWorkspace } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { suggestLocalPart } from '../auth/CreateWorkspaceScreen.model';
import { useRefreshAccountQueries } from '../settings/useOperationQuery';
import { FormTextField } from '../shared/FormTextField';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from '../shared/inputProps';
import { SubmitFooter } from '../shared/SubmitFooter';
import { suggestFieldValue } from '../shared/suggestFieldValue';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

const EMPTY_FORM: InvitationForm = { displayName: '', loginEmail: '', localPart: '', role: 'member' };

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactElement {
  const { admin, services } = useSession();
  const toast = useToast();
  const refreshQueries = useRefreshAccountQueries();
  const mailDomain = useWorkspace()?.mailDomain ?? '';
  const [memberId] = useState(() => services.crypto.createId());
  const form = useForm({ resolver: zodResolver(invitationFormSchema), defaultValues: EMPTY_FORM });
  const { control } = form;
  const localPart = useWatch({ control, name: 'localPart' }).trim().toLowerCase();
  const { field: role } = useController({ control, name: 'role' });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  async function sendInvitation(values: InvitationForm): Promise<void> {
    try {
      await admin.inviteMember(values, memberId);
      toast.show(`Invitation sent to ${values.loginEmail}`);
    } catch (error) {
      if (!hasErrorCode(error, 'invitation-not-delivered')) throw error;
      toast.show({ message: getErrorMessage(error), tone: 'danger' });
    }
    refreshQueries();
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, sendInvitation, {
    'address-taken': 'localPart',
    'already-invited': 'loginEmail',
    'login-address-hosted': 'loginEmail',
  });

  return (
    <FormScreen
      header={<Header title="Invite by email" onClose={navigation.goBack} />}
      footer={<SubmitFooter {...submission} label="Send invitation" />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoFocus
        autoCapitalize="words"
        onChangeText={(name) => suggestFieldValue(form, 'localPart', suggestLocalPart(name))}
        {...getNextFieldProps(form, 'loginEmail')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={control}
        name="loginEmail"
        label="Their current email"
        hint="The invitation and their sign-in codes go there."
        {...getNextFieldProps(form, 'localPart')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={control}
        name="localPart"
        label="Their new address"
        hint={localPart ? `${localPart}@${mailDomain}` : `The part before @${mailDomain}`}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <Card>
        <SwitchRow
          label="Admin"
          description="Manages members and the mail domain"
          value={role.value === 'admin'}
          onChange={(isAdmin) => role.onChange(isAdmin ? 'admin' : 'member')}
        />
      </Card>
    </FormScreen>
  );
}
