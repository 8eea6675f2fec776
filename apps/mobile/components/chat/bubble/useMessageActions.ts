import type { ChatMessage } from '@waxwing/core/chat/schema';
import type { MessageSource } from '@waxwing/core/messageSource';
import { useDialogs, type SheetAction } from '@waxwing/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useCopyText } from '../../../hooks/useCopyText';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getMessagePreview } from '../chatText.model';
import { useSendError } from '../MessageTick';
import { getPrefillTitle } from './messageDetails.model';

export interface MessageActionOptions {
  isWritable: boolean;
  onReply: () => void;
  onEdit: () => void;
  onShowDetails: () => void;
}

export function useMessageActions(
  { id, conversationId, senderId, sentAt, content }: ChatMessage,
  { isWritable, onReply, onEdit, onShowDetails }: MessageActionOptions,
): SheetAction[] {
  const { chat, identity } = useSession();
  const copyText = useCopyText();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const hasFailed = useSendError(id) !== null;
  const isOwn = senderId === identity.memberId;
  const text = content?.text ?? '';
  const title = getPrefillTitle(text || getMessagePreview(content));
  const source: MessageSource = { kind: 'chat', conversationId, messageId: id };

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: sentAt === null ? 'Delete this message?' : 'Delete for everyone?',
      message: `“${title}” will be removed from this chat.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await chat.deleteMessage(id);
  }

  const actions: (SheetAction | false)[] = [
    hasFailed && { label: 'Retry', icon: RefreshCw, onPress: () => chat.retrySend(id) },
    isWritable && { label: 'Reply', icon: Reply, onPress: onReply },
    text !== '' && { label: 'Copy', icon: Copy, onPress: () => copyText(text) },
    isOwn && isWritable && { label: 'Edit', icon: Pencil, onPress: onEdit },
    isOwn && { label: 'Info', icon: Info, onPress: onShowDetails },
    {
      label: 'Create task',
      icon: ListTodo,
      onPress: () => navigation.navigate('TaskEditor', { prefill: { title, source } }),
    },
    {
      label: 'Create event',
      icon: CalendarPlus,
      onPress: () => navigation.navigate('EventEditor', { prefill: { title, source } }),
    },
    isOwn &&
      (isWritable || sentAt === null) && {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => runAction(deleteMessage),
      },
  ];
  return actions.filter((action) => action !== false);
}
