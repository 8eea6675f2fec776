import { getAddressDomain } from '@waxwing/core/emailAddress';
import {
  hasSenderWarning,
  type MailBody,
  type MailFolder,
  type MailMessage,
} from '@waxwing/core/mail/schema';
import { getRegistrableDomain } from '@waxwing/core/mail/links';

/** Each expanded message is a web view. */
const MAX_EXPANDED_UNREAD_COUNT = 3;
/** Fewer messages are no taller than the button that would show them. */
const MIN_FOLDED_COUNT = 3;

/** The folder whose view of the thread opens, when the route names none. */
export function chooseFolder(messages: readonly MailMessage[], messageId: string | undefined): MailFolder {
  const target = messages.find(({ id }) => id === messageId);
  const preferredFolders: MailFolder[] = ['inbox', 'snoozed', 'archive', 'sent', 'drafts', 'spam', 'trash'];
  return (
    target?.folder ??
    preferredFolders.find((folder) => messages.some((message) => message.folder === folder)) ??
    'inbox'
  );
}

export interface InitialLayout {
  expandedIds: string[];
  /** The number of oldest messages that are hidden at first, so that the thread opens at the new ones. */
  foldedCount: number;
}

export function getInitialLayout(
  messages: readonly MailMessage[],
  messageId: string | undefined,
): InitialLayout {
  const nonDrafts = messages.filter(({ status }) => status !== 'draft');
  const target = nonDrafts.find(({ id }) => id === messageId);
  const unread = nonDrafts.filter(({ read }) => !read).slice(0, MAX_EXPANDED_UNREAD_COUNT);
  const expanded = target ? [target] : [...unread, ...nonDrafts.slice(-1)];
  // The message before stays in view, as context.
  const firstIndex = messages.findIndex((message) => expanded.includes(message)) - 1;
  return {
    expandedIds: expanded.map(({ id }) => id),
    foldedCount: firstIndex >= MIN_FOLDED_COUNT ? firstIndex : 0,
  };
}

/** The address is really the sender's, and nothing about it is suspicious. */
export function isSenderTrusted(message: MailMessage): boolean {
  return message.isAuthenticated && !hasSenderWarning(message) && message.folder !== 'spam';
}

/** The Reply-To addresses that belong to another organization than the sender. */
export function getForeignReplyAddresses(
  { fromAddr }: Pick<MailMessage, 'fromAddr'>,
  { replyTo }: Pick<MailBody, 'replyTo'>,
): string[] {
  return replyTo.filter(
    (address) =>
      getRegistrableDomain(getAddressDomain(address)) !== getRegistrableDomain(getAddressDomain(fromAddr)),
  );
}

/** Whether to offer Reply all. A mailing list is often a message's only recipient. */
export function hasOtherRecipients(
  { status, to, cc }: Pick<MailMessage, 'status' | 'to' | 'cc'>,
  isOwnAddress: (address: string) => boolean,
): boolean {
  if (status !== 'received') return to.length + cc.length > 1;
  return [...to, ...cc].some((address) => !isOwnAddress(address));
}

export function describeFailedRecipients({
  failedRecipients,
  to,
  cc,
  bcc,
}: Pick<MailMessage, 'failedRecipients' | 'to' | 'cc' | 'bcc'>): string {
  const listAddresses = (isPermanent: boolean): string =>
    failedRecipients
      .filter((recipient) => recipient.isPermanent === isPermanent)
      .map(({ address }) => address)
      .join(', ');
  const [refused, unreached] = [listAddresses(true), listAddresses(false)];
  const hasReachedOthers = new Set([...to, ...cc, ...bcc]).size > failedRecipients.length;
  return [
    refused && `The message was refused for ${refused}. Check the address.`,
    unreached && `The message could not be delivered to ${unreached} after several attempts.`,
    hasReachedOthers && 'Everyone else has it, and will not get it again.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeProtection({
  isEndToEndEncrypted,
  status,
  authVerdict,
  isAuthenticated,
}: MailMessage): string {
  if (isEndToEndEncrypted) return 'Text and files end-to-end encrypted';
  if (status !== 'received') return 'Not end-to-end encrypted. Stored encrypted.';
  if (authVerdict === 'fail') return 'The sender’s domain did not confirm this message. Stored encrypted.';
  return isAuthenticated
    ? 'Confirmed by the sender’s domain. Stored encrypted.'
    : 'The sender has not been confirmed. Stored encrypted.';
}
