import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMPTY_RULE,
  MAX_RULE_SUBJECT_LENGTH,
  ruleFormSchema,
  type MailRule,
  type RuleFields,
} from '@waxwing/core/mail/rules';
import {
  Card,
  CardRow,
  FieldError,
  FormScreen,
  Header,
  Section,
  SegmentedControl,
  SwitchRow,
  useToast,
  type Option,
} from '@waxwing/ui';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useOpenedRecord } from '../../../hooks/useOpenedRecord';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FormTextField } from '../../shared/FormTextField';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from '../../shared/inputProps';
import { MissingRecordScreen } from '../../shared/MissingRecordScreen';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useFormSubmit } from '../../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';
import { RuleLabelRow } from './RuleLabelRow';
import { describeSavedRule } from './rules.model';

const DESTINATION_OPTIONS: Option<RuleFields['destination']>[] = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'archive', label: 'Archive' },
  { value: 'trash', label: 'Trash' },
];

const PATTERN_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  autoComplete: 'off',
  placeholder: 'Address or domain',
} as const;

interface RuleEditorProps {
  rule: MailRule | undefined;
  prefill: Partial<RuleFields> | undefined;
}

function RuleEditor({ rule, prefill }: RuleEditorProps): ReactElement {
  const { rules } = useSession().mail;
  const navigation = useAppNavigation();
  const toast = useToast();
  const runAction = useRunAction();
  const [appliesToInbox, setAppliesToInbox] = useState(false);
  const form = useForm({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: rule ?? { ...EMPTY_RULE, ...prefill },
  });
  const { control } = form;
  const destination = useController({ control, name: 'destination' });
  const { field: labelId } = useController({ control, name: 'labelId', rules: { deps: 'destination' } });
  const { field: starred } = useController({ control, name: 'starred', rules: { deps: 'destination' } });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, async (fields) => {
    await rules.save(fields, rule?.id);
    closeScreen();
    runAction(async () =>
      toast.show(describeSavedRule(appliesToInbox ? await rules.applyToInbox(fields) : null)),
    );
  });

  async function deleteRule(deletedRule: MailRule): Promise<void> {
    await rules.remove(deletedRule.id);
    closeScreen();
    toast.show({ message: 'Rule deleted', onUndo: () => runAction(() => rules.save(deletedRule)) });
  }

  return (
    <FormScreen
      header={<Header title={rule ? 'Edit rule' : 'New rule'} onClose={navigation.goBack} />}
      footer={<SubmitFooter {...submission} />}
    >
      <Section title="When mail matches all of these">
        <FormTextField
          {...PATTERN_INPUT_PROPS}
          control={control}
          name="sender"
          label="From"
          {...getNextFieldProps(form, 'recipient')}
        />
        <FormTextField
          {...PATTERN_INPUT_PROPS}
          control={control}
          name="recipient"
          label="To"
          onChangeText={() => form.clearErrors('sender')}
          {...getNextFieldProps(form, 'subject')}
        />
        <FormTextField
          control={control}
          name="subject"
          label="Subject has"
          placeholder="Any words"
          maxLength={MAX_RULE_SUBJECT_LENGTH}
          returnKeyType="done"
          onChangeText={() => form.clearErrors('sender')}
        />
      </Section>
      <Section title="Put it in">
        <SegmentedControl
          options={DESTINATION_OPTIONS}
          value={destination.field.value}
          onChange={destination.field.onChange}
        />
        <Card>
          <RuleLabelRow value={labelId.value} onChange={labelId.onChange} />
          <SwitchRow label="Star it" value={starred.value} onChange={starred.onChange} />
        </Card>
        <FieldError message={destination.fieldState.error?.message} />
      </Section>
      <Card>
        <SwitchRow label="Also apply to mail in Inbox" value={appliesToInbox} onChange={setAppliesToInbox} />
        {rule && (
          <CardRow
            icon={Trash}
            label="Delete rule"
            isDestructive
            onPress={() => runAction(() => deleteRule(rule))}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function RuleEditorScreen({ route }: ScreenProps<'MailRuleEditor'>): ReactElement {
  const { rules } = useSession().mail;
  const { ruleId, prefill } = route.params;
  const rule = useOpenedRecord(rules, ruleId);
  if (ruleId === undefined || rule) return <RuleEditor rule={rule} prefill={prefill} />;
  return (
    <MissingRecordScreen
      collection={rules}
      icon={ListFilter}
      title="Rule not found"
      message="It was deleted."
    />
  );
}
