import type { MessageStatus } from '@waxwing/core/chat/message';
import type { ErrorCode } from '@waxwing/core/errors';
import { Icon, type IconComponent } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

const TICK_SIZE = 15;
const TICKS: Record<MessageStatus, { icon: IconComponent; label: string }> = {
  sending: { icon: Clock, label: 'Sending' },
  sent: { icon: Check, label: 'Sent' },
  delivered: { icon: CheckCheck, label: 'Delivered' },
  read: { icon: CheckCheck, label: 'Read' },
};

export function useSendError(messageId: string): ErrorCode | null {
  const { chat, sync } = useSession();
  return useStore(sync.replayer.store, () => chat.getSendError(messageId));
}

function useMessageStatus(messageId: string): MessageStatus {
  const { chat } = useSession();
  useRecord(chat.receipts, messageId);
  return useStore(chat.messages.store, () => chat.getMessageStatus(messageId));
}

export function MessageTick({ messageId }: { messageId: string }): ReactElement {
  const status = useMessageStatus(messageId);
  if (useSendError(messageId))
    return <Icon icon={CircleAlert} label="Not sent" size={TICK_SIZE} color="danger" isInline />;
  const isRead = status === 'read';
  return (
    <Icon
      {...TICKS[status]}
      size={TICK_SIZE}
      color={isRead ? 'accent' : 'textTertiary'}
      strokeWidth={isRead ? 2.25 : 1.75}
      isInline
    />
  );
}
