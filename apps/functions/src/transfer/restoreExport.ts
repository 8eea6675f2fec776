import { limits } from '@waxwing/core/limits';
import type { ExportState } from '@waxwing/core/transfer/exportState';
import { MIME_TYPE, type MimeMessage } from '../mail/inbound/parseMimeMessage';
import type { MessageFields } from '../mail/mailbox';

export function restoreContent(
  parsed: MimeMessage,
  { fingerprint, attachmentTypes }: ExportState,
): MimeMessage {
  // The counts differ when the parser attached the message's source.
  const types = attachmentTypes.length === parsed.attachments.length ? attachmentTypes : [];
  const attachments = parsed.attachments.map((attachment, index) => {
    const mime = types[index] ?? '';
    return attachment.contentId === null && MIME_TYPE.test(mime) ? { ...attachment, mime } : attachment;
  });
  return { ...parsed, fingerprint, attachments };
}

/** A snooze that ran out since the export ends at once, without a push. */
function restoreSnooze(state: ExportState, now: number): Partial<MessageFields> {
  const snoozeEndedAt = state.snoozeEndedAt && Math.min(state.snoozeEndedAt, now);
  if (state.folder !== 'snoozed') return { snoozeEndedAt };
  const snoozedUntil = Math.min(state.snoozedUntil ?? now, now + limits.scheduledSendMs);
  return snoozedUntil > now
    ? { snoozedUntil, snoozeEndedAt }
    : { folder: 'inbox', read: false, snoozeEndedAt: snoozedUntil };
}

/** Restores warnings, but never a passed check: the file proves nothing. */
export function restoreFields(state: ExportState, now: number): Partial<MessageFields> {
  const { status, deliveredTo, failedRecipients, phishWarning } = state;
  return {
    status,
    deliveredTo,
    failedRecipients: status === 'failed' ? failedRecipients.slice(0, limits.recipientsPerMessage) : [],
    authVerdict: state.hasFailedAuthentication ? 'fail' : 'none',
    phishFlag: phishWarning !== null,
    phishWarning,
    ...restoreSnooze(state, now),
  };
}
