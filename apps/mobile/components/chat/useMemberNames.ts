import type { ConversationSummary } from '@waxwing/client/chat/summaries';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMember } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import type { MemberNames } from './chatText.model';

const UNKNOWN_MEMBER_NAME = 'Former member';

export function useMemberNames(): MemberNames {
  const { members, identity } = useSession();
  const state = useStore(members.store);
  return useMemo(() => {
    const findName = (id: string): string | undefined =>
      id === identity.memberId ? 'You' : state.records.get(id)?.displayName;
    return {
      ownId: identity.memberId,
      getName: (id) => findName(id) ?? UNKNOWN_MEMBER_NAME,
      getFirstName: (id) => findName(id)?.split(' ')[0] ?? UNKNOWN_MEMBER_NAME,
    };
  }, [state, identity]);
}

export function useConversationTitle({
  peerId,
  title,
}: Pick<ConversationSummary, 'peerId' | 'title'>): string {
  const { memberId } = useSession().identity;
  const peer = useMember(peerId);
  if (peerId === null) return title || 'Group';
  return peerId === memberId ? 'Note to self' : (peer?.displayName ?? UNKNOWN_MEMBER_NAME);
}
