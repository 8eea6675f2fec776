import { getReactionKey } from '@waxwing/client/chat/messageStore';
import { countReactions, type ReactionCount } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useGroup } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';

interface Reactions {
  counts: ReactionCount[];
  ownEmoji: string | undefined;
  toggleReaction: (emoji: string) => void;
}

export function useReactions({ id, conversationId }: ChatMessage): Reactions {
  const { chat, identity } = useSession();
  const { haptics } = useServices();
  const runAction = useRunAction();
  const reactions = useGroup(chat.reactionsByMessage, getReactionKey(conversationId, id));
  const verifiedReactions = useStore(
    chat.membership.store,
    useShallow(() => reactions.filter(chat.membership.isSenderVerified)),
  );
  const counts = countReactions(verifiedReactions);
  const ownEmoji = counts.find(({ senderIds }) => senderIds.includes(identity.memberId))?.emoji;
  return {
    counts,
    ownEmoji,
    toggleReaction(emoji) {
      haptics.playSelection();
      runAction(() => chat.setReaction(id, emoji === ownEmoji ? null : emoji));
    },
  };
}
