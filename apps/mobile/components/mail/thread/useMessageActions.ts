import type { ReplyKind } from '@waxwing/client/mail/replyFields';
import { parseMailtoUrl } from '@waxwing/core/mail/mailtoUrl';
import { getUrlHost } from '@waxwing/core/mail/links';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { useDialogs, useToast, type SheetAction } from '@waxwing/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Forward from 'lucide-react-native/icons/forward';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { containsRemoteImage } from '@waxwing/core/mail/mailHtml';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getSenderName } from '../message.model';
import type { ThreadAction } from '../useThreadActions';
import { getForeignReplyAddresses, hasOtherRecipients, isSenderTrusted } from './thread.model';

export interface MessageActions {
  replyActions: ThreadAction[];
  /** Shows `firstActions`, then what can be done with this message and its sender. */
  showMenu(firstActions: readonly SheetAction[]): void;
}

export function useMessageActions(message: MailMessage): MessageActions {
  const { mail, contacts } = useSession();
  const { links } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { id: messageId, threadId, fromAddr, fromName, subject, phishWarning } = message;

  async function startReply(kind: ReplyKind): Promise<void> {
    const foreignAddresses =
      kind === 'forward' ? [] : getForeignReplyAddresses(message, await mail.bodies.read(messageId));
    const isConfirmed =
      foreignAddresses.length === 0 ||
      (await dialogs.confirm({
        title: 'Reply to a different address?',
        message: `This came from ${fromAddr}, but your reply goes to ${foreignAddresses.join(', ')}.`,
        confirmLabel: 'Continue',
      }));
    if (isConfirmed) navigation.navigate('Compose', { reply: { messageId, kind } });
  }

  async function trustSender(name: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Add ${fromAddr} to ${name}?`,
      message: `Mail from this address will no longer be flagged. Check by phone or chat first that it is genuine.`,
      confirmLabel: 'Add address',
    });
    if (isConfirmed) await mail.senders.trustSender(message);
  }

  async function unsubscribeFrom({
    webUrl,
    mailtoUrl,
    isOneClick,
  }: NonNullable<MailBody['unsubscribe']>): Promise<void> {
    const mailto = parseMailtoUrl(mailtoUrl ?? '');
    const requestConfirmation = (explanation: string): Promise<boolean> =>
      dialogs.confirm({
        title: `Unsubscribe from ${getSenderName(message)}?`,
        message: explanation,
        confirmLabel: 'Unsubscribe',
      });
    if (webUrl !== null && isOneClick && isSenderTrusted(message)) {
      if (!(await requestConfirmation(`Waxwing asks ${getUrlHost(webUrl)} to stop sending you this mail.`)))
        return;
      await mail.senders.unsubscribe(webUrl);
      toast.show('Unsubscribed');
    } else if (mailto) {
      navigation.navigate('Compose', {
        to: mailto.to,
        subject: mailto.subject || 'Unsubscribe',
        bodyText: mailto.bodyText,
      });
    } else if (
      webUrl !== null &&
      (await requestConfirmation(`This opens ${getUrlHost(webUrl)} in your browser.`))
    ) {
      await links.openUrl(webUrl);
    }
  }

  function getContactActions(): SheetAction[] {
    if (message.status !== 'received' || fromAddr === '') return [];
    if (phishWarning !== null && message.isAuthenticated) {
      const name = phishWarning.kind === 'name' ? (phishWarning.expectedName ?? '') : 'your contacts';
      return [
        {
          label: `Add this address to ${name}`,
          icon: UserCheck,
          onPress: () => runAction(() => trustSender(name)),
        },
      ];
    }
    if (phishWarning !== null || message.authVerdict === 'fail') return [];
    const [entry] = contacts.addressIndex.getGroup(fromAddr);
    if (entry)
      return [
        {
          label: 'View contact',
          icon: User,
          onPress: () => navigation.navigate('ContactDetail', { contactId: entry.id }),
        },
      ];
    const prefill = { name: fromName, email: fromAddr };
    return [
      {
        label: 'Add to contacts',
        icon: UserPlus,
        onPress: () => navigation.navigate('ContactEditor', { prefill }),
      },
    ];
  }

  function getImageActions(body: MailBody | null): SheetAction[] {
    if (!body || !containsRemoteImage(body.bodyHtml) || !isSenderTrusted(message)) return [];
    const isAllowed = mail.senders.imageSenders.getGroup(fromAddr).length > 0;
    return [
      {
        label: isAllowed ? 'Ask before loading this sender’s images' : 'Always load this sender’s images',
        icon: isAllowed ? ImageOff : Image,
        onPress: () => runAction(() => mail.senders.setImagesAllowed(fromAddr, !isAllowed)),
      },
    ];
  }

  const getReplyAction = (label: string, icon: ThreadAction['icon'], kind: ReplyKind): ThreadAction => ({
    label,
    icon,
    onPress: () => runAction(() => startReply(kind)),
  });

  async function showMenu(firstActions: readonly SheetAction[]): Promise<void> {
    const body = await mail.bodies.readStored(messageId);
    const list = body?.unsubscribe;
    const prefill = { title: subject, source: { kind: 'mail', threadId, messageId } } as const;
    dialogs.showActions([
      ...firstActions,
      { label: 'Create task', icon: ListTodo, onPress: () => navigation.navigate('TaskEditor', { prefill }) },
      {
        label: 'Create event',
        icon: CalendarPlus,
        onPress: () => navigation.navigate('EventEditor', { prefill }),
      },
      ...getContactActions(),
      ...getImageActions(body),
      ...(list
        ? [{ label: 'Unsubscribe', icon: BellOff, onPress: () => runAction(() => unsubscribeFrom(list)) }]
        : []),
    ]);
  }

  return {
    replyActions: [
      getReplyAction('Reply', Reply, 'reply'),
      ...(hasOtherRecipients(message, mail.recipients.canSendAs)
        ? [getReplyAction('Reply all', ReplyAll, 'replyAll')]
        : []),
      getReplyAction('Forward', Forward, 'forward'),
    ],
    showMenu: (firstActions) => runAction(() => showMenu(firstActions)),
  };
}
