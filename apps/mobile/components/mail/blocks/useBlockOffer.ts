import { useDialogs, useToast, type SheetAction } from '@waxwing/ui';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { getBlockOptions, type BlockOption } from './blocks.model';

/** Returns false, and shows nothing, when the threads have no sender that can be blocked. */
type OfferBlock = (threadIds: readonly string[], undoMove: () => void) => boolean;

/** Follows "Mark as spam". Its sheet would cover a toast, so it offers Undo itself. */
export function useBlockOffer(): OfferBlock {
  const { mail } = useSession();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();

  return useCallback(
    (threadIds, undoMove) => {
      const toAction = ({ kind, label, senders }: BlockOption): SheetAction => ({
        label,
        icon: kind === 'domain' ? Globe : Ban,
        onPress: () =>
          runAction(async () => {
            await mail.blocks.block(senders);
            toast.show({
              message: 'Sender blocked',
              onUndo: () => runAction(() => mail.blocks.unblock(senders)),
            });
          }),
      });
      const options = getBlockOptions(
        threadIds
          .flatMap(mail.messagesByThread.getGroup)
          .filter((message) => message.folder === 'spam' && !mail.recipients.canSendAs(message.fromAddr))
          .filter((message) => mail.blocks.findBlockedSender(message) === undefined),
      );
      if (options.length === 0) return false;
      dialogs.showActions(
        [
          ...options.map(toAction),
          {
            label: 'Don’t block',
            icon: Check,
            onPress: () => toast.show({ message: 'Moved to Spam', onUndo: undoMove }),
          },
          { label: 'Undo', icon: Undo, onPress: undoMove },
        ],
        { title: 'Moved to Spam', message: 'Block the sender to send their future mail there too.' },
      );
      return true;
    },
    [mail, dialogs, toast, runAction],
  );
}
