import { useQuery } from '@tanstack/react-query';
import type { Draft } from '@waxwing/client/mail/drafts';
import { getErrorMessage } from '@waxwing/core/errors';
import { getListedAttachments } from '@waxwing/core/mail/body';
import { MAX_HEADER_LENGTH } from '@waxwing/core/mail/headerText';
import {
  Banner,
  Button,
  createStyles,
  ErrorState,
  Header,
  IconButton,
  Input,
  Screen,
  SkeletonRows,
  spacing,
  Spinner,
  Stack,
} from '@waxwing/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { ScrollView, type TextInput } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { AttachmentTile } from '../../blobs/AttachmentTile';
import { RichTextEditor, useRichTextController } from '../../shared/RichTextEditor';
import { getSenderName } from '../message.model';
import { getComposeTitle } from './compose.model';
import { ComposeFooter } from './ComposeFooter';
import { FromField } from './FromField';
import { RecipientField } from './RecipientField';
import { useCompose } from './useCompose';

const EDITOR_STYLE = { minHeight: 200 };

function QuoteNotice({ messageId }: { messageId: string }): ReactElement {
  const quoted = useRecord(useSession().mail.messages, messageId);
  const text = quoted
    ? `The message from ${getSenderName(quoted)} is included below yours.`
    : 'The original message was deleted and is not included.';
  return <Banner icon={TextQuote} tone={quoted ? 'neutral' : 'warning'} message={text} />;
}

function DraftEditor({ draft, onClose }: { draft: Draft; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const compose = useCompose(draft);
  const { control, setValue } = compose.form;
  const editor = useRichTextController();
  const subjectRef = useRef<TextInput>(null);
  const attachments = getListedAttachments(useWatch({ control, name: 'attachments' }));
  const [hasCopyFields, setHasCopyFields] = useState(draft.cc.length + draft.bcc.length > 0);
  const focusSubject = (): void => subjectRef.current?.focus();

  const sendButton = (
    <Button
      label="Send"
      icon={ArrowUp}
      iconPosition="end"
      isLoading={compose.isSending}
      isDisabled={compose.isAttaching}
      onPress={() => compose.send()}
    />
  );
  return (
    <Screen
      avoidsKeyboard
      header={<Header title={getComposeTitle(draft)} onClose={onClose} actions={sendButton} />}
      footer={<ComposeFooter compose={compose} editor={editor} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
        <FromField control={control} initialAddress={draft.fromAddr} />
        <RecipientField
          form={compose.form}
          name="to"
          label="To"
          autoFocus={draft.to.length === 0}
          onDone={focusSubject}
          action={
            !hasCopyFields && (
              <IconButton
                icon={ChevronDown}
                iconSize={20}
                color="textSecondary"
                label="Add Cc and Bcc"
                onPress={() => setHasCopyFields(true)}
              />
            )
          }
        />
        {hasCopyFields && <RecipientField form={compose.form} name="cc" label="Cc" onDone={focusSubject} />}
        {hasCopyFields && <RecipientField form={compose.form} name="bcc" label="Bcc" onDone={focusSubject} />}
        <Controller
          control={control}
          name="subject"
          render={({ field }) => (
            <Input
              ref={subjectRef}
              aria-label="Subject"
              placeholder="Subject"
              value={field.value}
              maxLength={MAX_HEADER_LENGTH}
              wrapsText
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={field.onChange}
              onSubmitEditing={() => editor.inputRef.current?.focus()}
              style={styles.subject}
            />
          )}
        />
        <Stack gap="md" paddingX="gutter" paddingY="lg">
          <RichTextEditor
            controller={editor}
            label="Message"
            placeholder="Write your message"
            initialHtml={draft.bodyHtml}
            autoFocus={draft.to.length > 0 && draft.subject !== ''}
            scrollEnabled={false}
            onChangeHtml={(html) => setValue('bodyHtml', html)}
            style={EDITOR_STYLE}
          />
          {attachments.map((attachment) => (
            <AttachmentTile
              key={attachment.blob.blobId}
              attachment={attachment}
              onRemove={() => compose.removeAttachment(attachment)}
            />
          ))}
          {compose.isAttaching && <Spinner label="Preparing attachments" />}
          {draft.quote && <QuoteNotice messageId={draft.quote.messageId} />}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>): ReactElement {
  const { drafts, messages } = useSession().mail;
  const { formatWithOptions } = useFormatters();
  const { draftId, reply, ...fields } = route.params ?? {};

  function loadDraft(): Promise<Draft> {
    if (draftId !== undefined) return drafts.open(draftId);
    if (reply === undefined) return drafts.create(fields);
    const dateText = formatWithOptions(messages.get(reply.messageId)?.receivedAt ?? 0, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
    return drafts.createReply(reply.messageId, reply.kind, dateText);
  }

  const {
    data: draft,
    error,
    refetch,
  } = useQuery({
    queryKey: ['mailDraft', route.key],
    queryFn: loadDraft,
    staleTime: 'static',
    gcTime: 0,
  });

  if (draft) return <DraftEditor key={draft.id} draft={draft} onClose={navigation.goBack} />;
  return (
    <Screen header={<Header onClose={navigation.goBack} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <SkeletonRows rowCount={3} hasAvatar={false} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  subject: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 15,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
