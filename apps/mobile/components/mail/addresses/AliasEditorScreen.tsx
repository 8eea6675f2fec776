import { zodResolver } from '@hookform/resolvers/zod';
import { aliasFormSchema, type AliasForm, type MailAlias } from '@waxwing/core/mail/aliases';
import { Card, CardRow, FormScreen, Header, SegmentedControl, useToast, type Option } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useWorkspace } from '../../../hooks/useDirectory';
import { useOpenedRecord } from '../../../hooks/useOpenedRecord';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAccountAction } from '../../settings/useAccountAction';
import { FormTextField } from '../../shared/FormTextField';
import { EMAIL_INPUT_PROPS } from '../../shared/inputProps';
import { MissingRecordScreen } from '../../shared/MissingRecordScreen';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useFormSubmit } from '../../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';
import { AliasMembersField } from './AliasMembersField';

const EMPTY_FORM: AliasForm = { kind: 'group', localPart: '', groupName: '', memberIds: [] };
const KIND_OPTIONS: Option<AliasForm['kind']>[] = [
  { value: 'group', label: 'Group' },
  { value: 'alias', label: 'Alias' },
];

interface AliasEditorProps {
  alias: MailAlias | undefined;
  prefill: Partial<AliasForm> | undefined;
}

function AliasEditor({ alias, prefill }: AliasEditorProps): ReactElement {
  const { mail, services } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { runAccountAction, isPending } = useAccountAction();
  const mailDomain = useWorkspace()?.mailDomain ?? '';
  const [aliasId] = useState(() => alias?.id ?? services.crypto.createId());
  const form = useForm({
    resolver: zodResolver(aliasFormSchema),
    defaultValues: alias ?? { ...EMPTY_FORM, ...prefill },
  });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind', rules: { deps: 'memberIds' } });
  const members = useController({ control, name: 'memberIds' });
  const localPart = useWatch({ control, name: 'localPart' }).trim().toLowerCase();
  const address = `${localPart}@${mailDomain}`;
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(
    form,
    async (values) => {
      await mail.aliases.save(aliasId, values);
      closeScreen();
      toast.show(`Saved ${address}`);
    },
    { 'address-taken': 'localPart' },
  );

  const deleteAlias = (): void =>
    runAccountAction({
      confirmation: {
        title: `Delete ${address}?`,
        message: 'New mail to this address is refused. Mail that has arrived stays.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      run: () => mail.aliases.remove(aliasId).then(closeScreen),
      successMessage: 'Address deleted',
    });

  return (
    <FormScreen
      header={<Header title={alias ? 'Edit address' : 'New address'} onClose={navigation.goBack} />}
      footer={<SubmitFooter {...submission} />}
    >
      <SegmentedControl options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      {alias ? (
        <Card>
          <CardRow icon={AtSign} label={address} />
        </Card>
      ) : (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="localPart"
          label="Address"
          hint={localPart ? address : `The part before @${mailDomain}`}
          autoFocus={prefill?.localPart === undefined}
          returnKeyType="done"
        />
      )}
      {(kind.value === 'group' || form.formState.errors.groupName) && (
        <FormTextField
          control={control}
          name="groupName"
          label="Name"
          hint="Shown as the sender of mail from this address."
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <AliasMembersField
        isGroup={kind.value === 'group'}
        value={members.field.value}
        error={members.fieldState.error?.message}
        onChange={members.field.onChange}
      />
      {alias && (
        <Card>
          <CardRow
            icon={Trash}
            label="Delete address"
            isDestructive
            isDisabled={isPending}
            onPress={deleteAlias}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function AliasEditorScreen({ route }: ScreenProps<'MailAliasEditor'>): ReactElement {
  const { records } = useSession().mail.aliases;
  const { aliasId, prefill } = route.params;
  const alias = useOpenedRecord(records, aliasId);
  if (aliasId === undefined || alias) return <AliasEditor alias={alias} prefill={prefill} />;
  return (
    <MissingRecordScreen
      collection={records}
      icon={AtSign}
      title="Address not found"
      message="It was deleted."
    />
  );
}
