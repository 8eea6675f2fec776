import type { MoveTarget } from '@waxwing/client/mail/mailActions';
import type { ThreadSelection } from '@waxwing/client/mail/mailEditor';
import type { MailScope } from '@waxwing/client/mail/threadIndex';
import { useDialogs, useToast, type IconComponent, type SheetAction } from '@waxwing/ui';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useMemo } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useBlockOffer } from './blocks/useBlockOffer';
import { FOLDERS, getMoveTargets } from './folders';

export type ThreadAction = SheetAction & { icon: IconComponent };

interface ThreadState {
  isUnread: boolean;
  isStarred: boolean;
}

export interface ThreadActions {
  /** Archive, or back to the inbox. Drafts have none. */
  primaryMove: ThreadAction | undefined;
  /** Moves to Trash, or deletes permanently where that move does not apply. */
  deletion: ThreadAction;
  markAsSpam(): void;
  getMenuActions(state: ThreadState): ThreadAction[];
}

/** `onDone` runs once the threads have left the folder or were marked as unread. */
type GetThreadActions = (selection: ThreadSelection, onDone?: () => void) => ThreadActions;

function isDeletionPermanent(folder: MailScope): boolean {
  return folder === 'trash' || folder === 'spam' || folder === 'drafts';
}

function describeUnmoved(folder: MailScope, target: MoveTarget): string {
  return folder === 'labelled'
    ? `There is nothing here to move to ${FOLDERS[target].label}.`
    : 'A message that is waiting to be sent cannot be moved.';
}

/** The same actions serve a swipe, a selection and an open thread. */
export function useThreadActions(): GetThreadActions {
  const { mail } = useSession();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const offerBlock = useBlockOffer();

  return useMemo<GetThreadActions>(
    () => (selection, onDone) => {
      const { folder, threadIds } = selection;

      function moveTo(target: MoveTarget): void {
        runAction(async () => {
          const { movedCount, undo } = await mail.moveThreads(selection, target);
          if (movedCount === 0) return toast.show(describeUnmoved(folder, target));
          onDone?.();
          if (target === 'spam' && offerBlock(threadIds, () => runAction(undo))) return;
          toast.show({ message: `Moved to ${FOLDERS[target].label}`, onUndo: () => runAction(undo) });
        });
      }

      function deletePermanently(): void {
        runAction(async () => {
          const subject = mail.messagesByThread
            .getGroup(threadIds[0] ?? '')
            .find((message) => message.folder === folder)?.subject;
          const noun = folder === 'drafts' ? 'draft' : 'conversation';
          const name =
            threadIds.length > 1 ? `${threadIds.length} ${noun}s` : subject ? `“${subject}”` : `this ${noun}`;
          const isConfirmed = await dialogs.confirm({
            title: `Delete ${name}?`,
            message: 'This cannot be undone.',
            confirmLabel: 'Delete forever',
            isDestructive: true,
          });
          if (!isConfirmed) return;
          await mail.deleteThreads(selection);
          onDone?.();
          toast.show('Deleted forever');
        });
      }

      const getMoveAction = (target: MoveTarget, label = FOLDERS[target].label): ThreadAction => ({
        label,
        icon: FOLDERS[target].icon,
        onPress: () => moveTo(target),
      });
      const notSpam = { ...getMoveAction('inbox', 'Not spam'), icon: ShieldCheck };
      const primaryMoves: Record<MailScope, ThreadAction | undefined> = {
        inbox: getMoveAction('archive'),
        snoozed: getMoveAction('inbox', 'Unsnooze'),
        labelled: getMoveAction('archive'),
        sent: getMoveAction('archive'),
        drafts: undefined,
        archive: getMoveAction('inbox', 'Move to Inbox'),
        trash: getMoveAction('inbox', 'Move to Inbox'),
        spam: notSpam,
      };

      function getMenuActions({ isUnread, isStarred }: ThreadState): ThreadAction[] {
        const targets = getMoveTargets(folder);
        const star: ThreadAction = {
          label: isStarred ? 'Remove star' : 'Star',
          icon: isStarred ? StarOff : Star,
          onPress: () => runAction(() => mail.setThreadsStarred(selection, !isStarred)),
        };
        if (folder === 'drafts') return [star];
        return [
          star,
          {
            label: isUnread ? 'Mark as read' : 'Mark as unread',
            icon: isUnread ? MailOpen : Mail,
            onPress() {
              onDone?.();
              runAction(() => mail.setThreadsRead(selection, isUnread));
            },
          },
          {
            label: 'Move to…',
            icon: FolderInput,
            onPress: () =>
              dialogs.showActions(
                targets.map((target) => getMoveAction(target)),
                { title: 'Move to' },
              ),
          },
          ...(targets.includes('spam') ? [getMoveAction('spam', 'Mark as spam')] : []),
          ...(folder === 'spam' ? [notSpam] : []),
        ];
      }

      return {
        primaryMove: primaryMoves[folder],
        deletion: isDeletionPermanent(folder)
          ? { label: 'Delete forever', icon: FOLDERS.trash.icon, onPress: deletePermanently }
          : getMoveAction('trash', 'Delete'),
        markAsSpam: () => moveTo('spam'),
        getMenuActions,
      };
    },
    [mail, dialogs, toast, runAction, offerBlock],
  );
}
