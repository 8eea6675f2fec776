import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { Draft } from '@waxwing/client/mail/drafts';
import type { LocalFile } from '@waxwing/client/services';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { getTotalBytes } from '@waxwing/core/mail/body';
import { composeFormSchema, type ComposeForm } from '@waxwing/core/mail/composeForm';
import { UNDO_SEND_MS, type MailAttachment } from '@waxwing/core/mail/schema';
import { useToast } from '@waxwing/ui';
import { useCallback, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePendingAction, useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { navigationRef } from '../../../navigation/navigationRef';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAttachFromFiles, type FilesAttacher } from '../../blobs/useAttachFromFiles';
import { applyComposeForm, toComposeForm } from './compose.model';
import { useDraftAutosave } from './useDraftAutosave';

export interface Compose {
  form: UseFormReturn<ComposeForm>;
  saveStatusText: string;
  isSending: boolean;
  /** A picked file is being encrypted, and is not in the draft yet. */
  isAttaching: boolean;
  /** Without `sendAt` the message is sent after the undo period. */
  send(sendAt?: number): void;
  attachFiles(files: LocalFile[]): Promise<void>;
  filesAttacher: FilesAttacher;
  removeAttachment(attachment: MailAttachment): void;
}

export function useCompose(initialDraft: Draft): Compose {
  const { mail, connection } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { formatDateTime } = useFormatters();
  const runAction = useRunAction();
  const sending = usePendingAction();
  const [isEncrypting, setIsEncrypting] = useState(false);
  const form = useForm<ComposeForm>({
    defaultValues: toComposeForm(initialDraft),
    resolver: zodResolver(composeFormSchema),
    // A partly typed name is not an error.
    reValidateMode: 'onSubmit',
  });
  const { getValues, setValue } = form;
  const attachments = useWatch({ control: form.control, name: 'attachments' });
  const getDraft = useCallback(() => applyComposeForm(initialDraft, getValues()), [initialDraft, getValues]);
  const filesAttacher = useAttachFromFiles(
    (copies) => addAttachments(copies.map((copy) => ({ ...copy, contentId: null }))),
    { maxBytes: limits.attachmentBytesPerMessage - getTotalBytes(attachments) },
  );
  const isAttaching = isEncrypting || filesAttacher.isPending;
  const autosave = useDraftAutosave(initialDraft, getDraft, isAttaching);

  // This screen has closed by the time Undo is pressed, and another Compose may be open.
  async function undoSend(): Promise<void> {
    await mail.outbox.cancel(initialDraft.id);
    navigationRef.dispatch(StackActions.push('Compose', { draftId: initialDraft.id }));
  }

  function describeSend(sendAt: number | undefined): string {
    if (sendAt !== undefined) return `Scheduled: ${formatDateTime(sendAt)}`;
    return connection.store.getState().status === 'offline'
      ? 'Queued. It will be sent when you are online.'
      : 'Sending mail…';
  }

  async function sendDraft(sendAt: number | undefined): Promise<void> {
    // The outbox ignores a message that another device has sent, which would drop the edits made here.
    const status = mail.messages.get(initialDraft.id)?.status ?? 'draft';
    if (status !== 'draft')
      throw new AppError('mail-already-sent', `messageId ${initialDraft.id} has status ${status}`);
    await autosave.finishWith(() => mail.outbox.send(getDraft(), { sendAt }));
    navigation.goBack();
    toast.show({
      message: describeSend(sendAt),
      durationMs: UNDO_SEND_MS,
      onUndo: () => runAction(undoSend),
    });
  }

  // Saving immediately stores each upload's reference, in case the app is terminated.
  function addAttachments(added: MailAttachment[]): Promise<void> {
    setValue('attachments', [...getValues('attachments'), ...added]);
    return autosave.save();
  }

  return {
    form,
    saveStatusText: autosave.statusText,
    isSending: sending.isPending,
    isAttaching,
    send: (sendAt) => sending.runAction(() => form.handleSubmit(() => sendDraft(sendAt))()),

    async attachFiles(files) {
      setIsEncrypting(true);
      await addAttachments(
        await mail.drafts.uploadAttachments(getDraft(), files).finally(() => setIsEncrypting(false)),
      );
    },

    filesAttacher,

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
