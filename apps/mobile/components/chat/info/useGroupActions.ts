import { groupTitleSchema } from '@waxwing/core/chat/group';
import { useDialogs } from '@waxwing/ui';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ConversationState } from '../useConversation';
import { useMemberNames } from '../useMemberNames';

interface GroupActions {
  renameGroup: () => void;
  addMembers: (memberIds: string[]) => void;
  leaveGroup: () => void;
  showMemberMenu: (memberId: string) => void;
}

export function useGroupActions({ id, title }: ConversationState): GroupActions {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const { getName } = useMemberNames();

  async function renameGroup(): Promise<void> {
    const newTitle = await dialogs.promptText({
      title: 'Rename group',
      label: 'Group name',
      initialValue: title,
      validate: (text) => groupTitleSchema.safeParse(text).error?.issues[0]?.message,
    });
    if (newTitle !== undefined && newTitle.trim() !== title) await chat.renameGroup(id, newTitle);
  }

  async function removeMember(memberId: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${getName(memberId)}?`,
      message: 'They keep the messages so far, and cannot read new ones.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await chat.removeMembers(id, [memberId]);
  }

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Leave “${title}”?`,
      message: 'You keep the messages so far. To come back, a member has to add you.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await chat.leaveGroup(id);
    navigation.popTo('Home', { screen: 'Chat' });
  }

  return {
    renameGroup: () => runAction(renameGroup),
    leaveGroup: () => runAction(leaveGroup),
    addMembers(memberIds) {
      if (memberIds.length > 0) runAction(() => chat.addMembers(id, memberIds));
    },
    showMemberMenu: (memberId) =>
      dialogs.showActions(
        [
          {
            label: 'View safety number',
            icon: Lock,
            onPress: () => navigation.navigate('SafetyNumber', { memberId }),
          },
          {
            label: 'Send a message',
            icon: MessageCircle,
            onPress: () => navigation.push('Conversation', { memberId }),
          },
          {
            label: 'Remove from group',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => runAction(() => removeMember(memberId)),
          },
        ],
        { title: getName(memberId) },
      ),
  };
}
