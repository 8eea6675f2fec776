import type { ChatDraft } from '@waxwing/client/chat/drafts';
import { isBlankMessage } from '@waxwing/core/chat/message';
import { getMessageForCode } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useRecord } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { EMPTY_DRAFT, useChatDraft, type UpdateDraft } from './useChatDraft';

export interface ComposerHandle {
  startReply(messageId: string): void;
  startEdit(messageId: string): void;
}

interface ComposerController {
  inputRef: RefObject<TextInput | null>;
  draft: ChatDraft;
  updateDraft: UpdateDraft;
  /** An edit has its own text, so that the draft is still there afterwards. */
  editedMessageId: string | undefined;
  text: string;
  error: string | undefined;
  canSubmit: boolean;
  setText: (text: string) => void;
  cancelEdit: () => void;
  submit: () => void;
}

export function useComposer(
  conversationId: string,
  handleRef: Ref<ComposerHandle>,
  onSent: () => void,
): ComposerController {
  const { chat } = useSession();
  const runAction = useRunAction();
  const inputRef = useRef<TextInput>(null);
  const [draft, updateDraft] = useChatDraft(conversationId);
  const [edit, setEdit] = useState<{ messageId: string; text: string }>();
  const editedContent = useRecord(chat.messages, edit?.messageId)?.content;
  const text = edit?.text ?? draft.text;
  const isTooLong = text.length > limits.chatMessageLength;

  useImperativeHandle(handleRef, () => ({
    startReply(messageId) {
      setEdit(undefined);
      updateDraft(() => ({ replyToId: messageId }));
      inputRef.current?.focus();
    },
    startEdit(messageId) {
      setEdit({ messageId, text: chat.messages.get(messageId)?.content?.text ?? '' });
      inputRef.current?.focus();
    },
  }));

  // The field empties at once, so that the next message can be typed while this one is stored.
  async function sendDraft(): Promise<void> {
    updateDraft(() => EMPTY_DRAFT);
    try {
      await chat.sendMessage(conversationId, draft);
    } catch (error) {
      updateDraft((current) => ({ ...draft, text: draft.text + current.text }));
      throw error;
    }
    onSent();
  }

  async function saveEdit(messageId: string): Promise<void> {
    await chat.editMessage(messageId, text);
    setEdit(undefined);
  }

  return {
    inputRef,
    draft,
    updateDraft,
    editedMessageId: edit?.messageId,
    text,
    error: isTooLong ? getMessageForCode('chat-message-too-long') : undefined,
    canSubmit: !isTooLong && !isBlankMessage({ text, attachments: (editedContent ?? draft).attachments }),
    setText: (newText) =>
      edit ? setEdit({ ...edit, text: newText }) : updateDraft(() => ({ text: newText })),
    cancelEdit: () => setEdit(undefined),
    submit: () => runAction(() => (edit ? saveEdit(edit.messageId) : sendDraft())),
  };
}
