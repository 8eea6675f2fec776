import type { MailFilter, MailScope, MailThread } from '@waxwing/client/mail/threadIndex';
import {
  getRecipientNames,
  getScheduledTime,
  getSenderName,
  getSubjectText,
  NOT_SENT_LABEL,
  SENDER_WARNING_TITLE,
  type GetName,
} from '../message.model';

export const FILTER_OPTIONS: { value: MailFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'starred', label: 'Starred' },
  { value: 'attachments', label: 'Attachments' },
];

export interface RowTag {
  kind: 'warning' | 'failed' | 'queued' | 'snoozed' | 'draft' | 'attachment';
  label: string;
}

export interface ThreadRowContent {
  name: string;
  avatarName: string;
  subject: string;
  snippet: string;
  time: string;
  tags: RowTag[];
  accessibilityLabel: string;
}

interface RowFormatters {
  getName: GetName;
  formatListTime(time: number): string;
  formatDateTime(time: number): string;
}

function getTags(thread: MailThread, { formatDateTime }: RowFormatters): RowTag[] {
  const { latest, hasWarning, unsent, hasDraft, folder, firstAttachmentName } = thread;
  const tags: RowTag[] = [];
  if (hasWarning) tags.push({ kind: 'warning', label: SENDER_WARNING_TITLE });
  if (unsent?.status === 'failed') tags.push({ kind: 'failed', label: NOT_SENT_LABEL });
  if (unsent?.status === 'queued') {
    const scheduledTime = getScheduledTime(unsent);
    tags.push({
      kind: 'queued',
      label: scheduledTime === null ? 'Queued' : `Scheduled: ${formatDateTime(scheduledTime)}`,
    });
  }
  if (latest.folder === 'snoozed' && latest.snoozedUntil !== null)
    tags.push({ kind: 'snoozed', label: `Snoozed: ${formatDateTime(latest.snoozedUntil)}` });
  if (folder === 'inbox' && latest.snoozeEndedAt !== null && !latest.read)
    tags.push({ kind: 'snoozed', label: 'Back from snooze' });
  if (hasDraft && folder !== 'drafts') tags.push({ kind: 'draft', label: 'Draft' });
  // The attachment name of a suspicious message is not shown.
  if (firstAttachmentName !== null && !hasWarning)
    tags.push({ kind: 'attachment', label: firstAttachmentName });
  return tags;
}

export function getThreadRowContent(
  thread: MailThread,
  labelNames: string[],
  formatters: RowFormatters,
): ThreadRowContent {
  const { latest, isUnread, isStarred, messageCount } = thread;
  const isOwn = latest.status !== 'received';
  const recipientNames = getRecipientNames(latest, formatters.getName);
  const ownName = recipientNames === '' ? 'No recipients' : `To: ${recipientNames}`;
  const name = isOwn ? ownName : getSenderName(latest);
  const subject = getSubjectText(latest);
  const time = formatters.formatListTime(latest.receivedAt);
  const tags = getTags(thread, formatters);
  const labelParts = [
    isUnread && 'Unread',
    ...tags.map(({ label }) => label),
    name,
    subject,
    messageCount > 1 && `${messageCount} messages`,
    isStarred && 'Starred',
    ...labelNames,
    time,
    latest.snippet,
  ];
  return {
    name,
    avatarName: isOwn ? (recipientNames.split(',')[0] ?? '') : name,
    subject,
    snippet: latest.snippet,
    time,
    tags,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}

export function getEmptyMessage(
  folder: MailScope,
  filter: MailFilter,
  ownAddress: string | undefined,
): string {
  if (filter === 'unread') return 'You have read everything here.';
  if (filter === 'starred') return 'Nothing here has a star.';
  if (filter === 'attachments') return 'Nothing here has an attachment.';
  return {
    inbox: `Mail sent to ${ownAddress ?? 'you'} arrives here.`,
    snoozed: 'Mail that you snooze waits here until its time.',
    labelled: 'Mail that you or your rules give this label shows here.',
    sent: 'Mail that you send is kept here.',
    drafts: 'Mail that you have not finished waits here.',
    archive: 'Swipe a message to the left to keep it here.',
    spam: 'Junk, forged mail and mail from blocked senders goes here.',
    trash: 'Deleted mail stays here until you empty Trash.',
  }[folder];
}
