import type { Draft } from '@waxwing/client/mail/drafts';
import { getErrorMessage } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import { useDialogs, useToast } from '@waxwing/ui';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { needsSaving } from './compose.model';

const AUTOSAVE_INTERVAL_MS = 5 * SECOND_MS;

export interface DraftAutosave {
  /** "Draft saved", the reason that saving failed, or nothing before the first save. */
  statusText: string;
  save(): Promise<void>;
  /** Runs `send` with saving paused, and keeps it paused unless that fails. */
  finishWith(send: () => Promise<void>): Promise<void>;
}

/** Saves every 5 s, when the app leaves the foreground and when the screen closes. `getDraft` is stable. */
export function useDraftAutosave(
  initialDraft: Draft,
  getDraft: () => Draft,
  isAttaching: boolean,
): DraftAutosave {
  const { mail } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const [statusText, setStatusText] = useState('');
  const savedDraft = useRef(initialDraft);
  const isFinished = useRef(false);

  const save = useCallback(async () => {
    const draft = getDraft();
    if (
      isFinished.current ||
      !needsSaving(draft, savedDraft.current, mail.messages.get(draft.id) !== undefined)
    )
      return;
    await mail.drafts.save(draft);
    savedDraft.current = draft;
    setStatusText('Draft saved');
  }, [mail, getDraft]);

  const autosaveDraft = useCallback(
    () => void save().catch((error: unknown) => setStatusText(`Draft not saved. ${getErrorMessage(error)}`)),
    [save],
  );

  useAppStateListener(autosaveDraft);
  useEffect(() => {
    const timer = setInterval(autosaveDraft, AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [autosaveDraft]);

  useEffect(() => {
    async function saveOrConfirmLoss(): Promise<boolean> {
      try {
        await save();
        return true;
      } catch (error) {
        const message = `This draft could not be saved. ${getErrorMessage(error)}`;
        return dialogs.confirm({
          title: 'Discard changes?',
          message,
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        });
      }
    }

    function confirmAttachmentLoss(): Promise<boolean> {
      return dialogs.confirm({
        title: 'Close without the attachment?',
        message: 'A file is still being added to this draft.',
        confirmLabel: 'Close anyway',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    }
    async function leaveEditor(close: () => void): Promise<void> {
      if (isAttaching && !(await confirmAttachmentLoss())) return;
      if (!(await saveOrConfirmLoss())) return;
      const { id, attachments } = getDraft();
      isFinished.current = true;
      close();
      // A forward that was closed untouched has copied attachments that no draft holds.
      if (!mail.messages.get(id)) return mail.drafts.releaseAttachments(id, attachments);
      const hasDiscardedEdits = needsSaving(getDraft(), savedDraft.current, true);
      if (savedDraft.current === initialDraft || hasDiscardedEdits) return;
      toast.show({
        message: 'Draft saved',
        action: { label: 'Discard', onPress: () => runAction(() => mail.deleteMessages([id])) },
      });
    }

    return navigation.addListener('beforeRemove', (event) => {
      if (isFinished.current) return;
      event.preventDefault();
      runAction(() => leaveEditor(() => navigation.dispatch(event.data.action)));
    });
  }, [navigation, dialogs, toast, runAction, mail, save, getDraft, initialDraft, isAttaching]);

  return {
    statusText,
    save,
    async finishWith(send) {
      isFinished.current = true;
      try {
        await send();
      } catch (error) {
        isFinished.current = false;
        throw error;
      }
    },
  };
}
