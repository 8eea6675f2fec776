import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@waxwing/client/mail/drafts';
import type { LocalFile } from '@waxwing/client/services';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { composeFormSchema, type ComposeForm } from '@waxwing/core/mail/composeForm';
import { UNDO_SEND_MS, type MailAttachment } from '@waxwing/core/mail/schema';
import { useToast } from '@waxwing/ui';
import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePendingAction, useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { navigationRef } from '../../../navigation/navigationRef';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { applyComposeForm, toComposeForm } from './compose.model';
import { useDraftAutosave } from './useDraftAutosave';

export interface Compose {
  form: UseFormReturn<ComposeForm>;
  saveStatusText: string;
  isSending: boolean;
  /** A picked file is being encrypted, and is not in the draft yet. */
  isAttaching: boolean;
  /** Without `sendAt` the message leaves after the undo period. */
  send(sendAt?: number): void;
  attachFiles(files: LocalFile[]): Promise<void>;
  attachUploads(attachments: Attachment[]): Promise<void>;
  removeAttachment(attachment: MailAttachment): void;
}

export function useCompose(initialDraft: Draft): Compose {
  const { mail, connection } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { formatDateTime } = useFormatters();
  const runAction = useRunAction();
  const sending = usePendingAction();
  const [isAttaching, setIsAttaching] = useState(false);
  const form = useForm<ComposeForm>({
    defaultValues: toComposeForm(initialDraft),
    resolver: zodResolver(composeFormSchema),
    // A name that is being typed is not an error yet.
    reValidateMode: 'onSubmit',
  });
  const { getValues, setValue } = form;
  const getDraft = useCallback(() => applyComposeForm(initialDraft, getValues()), [initialDraft, getValues]);
  const autosave = useDraftAutosave(initialDraft, getDraft);

  // This screen has closed by the time Undo is pressed.
  async function undoSend(): Promise<void> {
    await mail.outbox.cancel(initialDraft.id);
    navigationRef.navigate('Compose', { draftId: initialDraft.id });
  }

  function describeSend(sendAt: number | undefined): string {
    if (sendAt !== undefined) return `Scheduled: ${formatDateTime(sendAt)}`;
    return connection.store.getState().status === 'offline'
      ? 'Queued. It will be sent when you are online.'
      : 'Sending…';
  }

  async function sendDraft(sendAt: number | undefined): Promise<void> {
    await autosave.finishWith(() => mail.outbox.send(getDraft(), { sendAt }));
    navigation.goBack();
    toast.show({
      message: describeSend(sendAt),
      durationMs: UNDO_SEND_MS,
      onUndo: () => runAction(undoSend),
    });
  }

  // Saving at once ties each upload to the draft, in case the app is closed.
  function addAttachments(attachments: MailAttachment[]): Promise<void> {
    setValue('attachments', [...getValues('attachments'), ...attachments]);
    return autosave.save();
  }

  return {
    form,
    saveStatusText: autosave.statusText,
    isSending: sending.isPending,
    isAttaching,
    send: (sendAt) => sending.runAction(() => form.handleSubmit(() => sendDraft(sendAt))()),

    async attachFiles(files) {
      setIsAttaching(true);
      await addAttachments(
        await mail.drafts.uploadAttachments(getDraft(), files).finally(() => setIsAttaching(false)),
      );
    },

    attachUploads: (attachments) =>
      addAttachments(attachments.map((attachment) => ({ ...attachment, contentId: null }))),

    removeAttachment(attachment) {
      setValue(
        'attachments',
        getValues('attachments').filter(({ blob }) => blob.blobId !== attachment.blob.blobId),
      );
      runAction(() =>
        autosave.save().then(() => mail.drafts.releaseAttachments(initialDraft.id, [attachment])),
      );
    },
  };
}
