import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { describeGroupEvent } from '../chatText.model';
import { useMemberNames } from '../useMemberNames';
import { buildKeyNotices } from './notices.model';
import type { Notice } from './timeline.model';

/** Group changes, and the members' key changes since the conversation began. */
export function useNotices(conversationId: string, isGroup: boolean): Notice[] {
  const { chat, publicKeys, keyring } = useSession();
  const names = useMemberNames();
  const keys = useRecords(publicKeys);
  const roster = useStore(chat.membership.store, () => chat.membership.getRoster(conversationId));
  const firstMessageAt = useStore(
    chat.messagesByConversation.store,
    ({ groups }) => groups.get(conversationId)?.[0]?.sentAt,
  );

  return useMemo(() => {
    const groupNotices = roster.acceptedEvents.map(({ id, sentAt, senderId, content }): Notice => ({
      kind: 'notice',
      key: id,
      time: sentAt ?? 0,
      topic: 'group',
      text: describeGroupEvent(senderId, content, names),
    }));
    const startedAt = groupNotices[0]?.time ?? firstMessageAt ?? Infinity;
    const keyNotices = roster.memberIds
      .filter((memberId) => memberId !== names.ownId)
      .flatMap((memberId) =>
        buildKeyNotices({
          name: isGroup ? names.getName(memberId) : undefined,
          keys: keys.filter(({ ownerId }) => ownerId === memberId),
          verifiedKeyId: keyring.pins.getPin(memberId)?.verifiedKeyId,
        }),
      );
    return [...groupNotices, ...keyNotices.filter(({ time }) => time > startedAt)];
  }, [roster, names, keys, keyring, isGroup, firstMessageAt]);
}
