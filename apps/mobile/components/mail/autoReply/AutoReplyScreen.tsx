import { zodResolver } from '@hookform/resolvers/zod';
import { autoReplyFormSchema, type AutoReply } from '@waxwing/core/mail/autoReply';
import { Card, FormScreen, Header, Screen, Section, SwitchRow, Text } from '@waxwing/ui';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCollectionState } from '../../../hooks/useCollectionState';
import { useNow } from '../../../hooks/useNow';
import { useOpenedRecord } from '../../../hooks/useOpenedRecord';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DateTimeField } from '../../shared/DateTimeField';
import { FormTextField } from '../../shared/FormTextField';
import { ListState } from '../../shared/ListState';
import { SubmitFooter } from '../../shared/SubmitFooter';
import { useFormSubmit } from '../../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';
import { getDefaultEndTime, toAutoReplyForm } from './autoReply.model';

function AutoReplyEditor({ autoReply }: { autoReply: AutoReply | undefined }): ReactElement {
  const { autoReplies } = useSession().mail;
  const navigation = useAppNavigation();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(autoReplyFormSchema),
    defaultValues: toAutoReplyForm(autoReply, now),
  });
  const { control } = form;
  const { field: isEnabled } = useController({ control, name: 'isEnabled' });
  const { field: startAt } = useController({ control, name: 'startAt', rules: { deps: 'endAt' } });
  const { field: endAt, fieldState: endState } = useController({ control, name: 'endAt' });
  const earliestEndTime = Math.max(startAt.value, startOfDay(now).getTime());
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await autoReplies.save(values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header title="Auto-reply" onBack={navigation.goBack} />}
      footer={<SubmitFooter {...submission} />}
    >
      <Card>
        <SwitchRow label="Send auto-replies" value={isEnabled.value} onChange={isEnabled.onChange} />
      </Card>
      {(isEnabled.value || form.formState.errors.text) && (
        <>
          <FormTextField
            control={control}
            name="text"
            label="Message"
            placeholder="I am away and will answer when I am back."
            hint="Anyone who writes to you can read this. It is not encrypted."
            multiline
          />
          <Section title="Dates">
            <DateTimeField
              label="First day"
              mode="date"
              value={startAt.value}
              onChange={(time) => startAt.onChange(startOfDay(time).getTime())}
            />
            {endAt.value !== null && (
              <DateTimeField
                label="Last day"
                mode="date"
                value={endAt.value}
                minimum={earliestEndTime}
                error={endState.error?.message}
                onChange={(time) => endAt.onChange(endOfDay(time).getTime())}
              />
            )}
            <Card>
              <SwitchRow
                label="Until I turn it off"
                value={endAt.value === null}
                onChange={(isOpenEnded) =>
                  endAt.onChange(isOpenEnded ? null : getDefaultEndTime(earliestEndTime))
                }
              />
            </Card>
          </Section>
        </>
      )}
      <Text variant="footnote" color="textTertiary">
        Each sender gets one reply a week. Mailing lists, spam, automatic mail and mail to a group address get
        none.
      </Text>
    </FormScreen>
  );
}

export function AutoReplyScreen({ navigation }: ScreenProps<'MailAutoReply'>): ReactElement {
  const { mail, identity } = useSession();
  const autoReply = useOpenedRecord(mail.autoReplies, identity.memberId);
  const { status } = useCollectionState(mail.autoReplies);
  if (autoReply || (status !== 'loading' && status !== 'error'))
    return <AutoReplyEditor autoReply={autoReply} />;
  return (
    <Screen header={<Header title="Auto-reply" onBack={navigation.goBack} />}>
      <ListState collection={mail.autoReplies} isEmpty emptyState={null} hasAvatars={false} />
    </Screen>
  );
}
