import { checkWebLink } from '@waxwing/core/mail/links';
import { parseMailtoUrl } from '@waxwing/core/mail/mailtoUrl';
import { hasSenderWarning, type MailMessage } from '@waxwing/core/mail/schema';
import { useDialogs } from '@waxwing/ui';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Asks first, naming the real host, when the link's text names another or the message is suspicious. */
export function useOpenMailLink(message: MailMessage, bodyHtml: string): (url: string) => void {
  const { links } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const runAction = useRunAction();

  function confirmLink(target: string, claimedHost: string | null): Promise<boolean> | boolean {
    const isSuspicious = hasSenderWarning(message) || message.folder === 'spam';
    if (claimedHost === null && !isSuspicious) return true;
    return dialogs.confirm({
      title: `Open ${target}?`,
      message:
        claimedHost === null
          ? `This link leads to ${target}. The sender may not be who they claim to be, so do not share a password or payment details.`
          : `This link shows ${claimedHost}, but it leads to ${target}.`,
      confirmLabel: 'Open anyway',
      isDestructive: true,
    });
  }

  async function openLink(url: string): Promise<void> {
    const mailto = parseMailtoUrl(url);
    if (mailto) {
      if (await confirmLink(mailto.to.join(', ') || 'a new message', null))
        navigation.navigate('Compose', mailto);
    } else if (/^tel:/i.test(url)) {
      if (await confirmLink(url.slice('tel:'.length), null)) await links.openUrl(url);
    } else if (/^https?:/i.test(url)) {
      const { host, claimedHost } = checkWebLink(bodyHtml, url);
      if (await confirmLink(host, claimedHost)) await links.openUrl(url);
    }
  }

  return (url) => runAction(() => openLink(url));
}
