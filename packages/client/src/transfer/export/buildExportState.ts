import type { MailMessage } from '@waxwing/core/mail/schema';
import type { ExportState } from '@waxwing/core/transfer/exportState';
import { convertEditorHtml } from '../../mail/outgoingBody';

const EXPORTED_STATUSES: Record<MailMessage['status'], ExportState['status']> = {
  draft: 'received',
  queued: 'sent',
  sent: 'sent',
  failed: 'failed',
  received: 'received',
};

function getFingerprint(ownerId: string, messageId: string): string {
  return messageId.replace(`${ownerId}_`, '');
}

function buildDraftState({ ownerId, to, cc, bcc, draft }: MailMessage): ExportState['draft'] {
  if (draft === null) return null;
  const { fromAddr, bodyHtml, quote } = draft;
  return {
    to,
    cc,
    bcc,
    fromAddr,
    ownHtmlLength: convertEditorHtml(bodyHtml).length,
    quote: quote && {
      fingerprint: getFingerprint(ownerId, quote.messageId),
      kind: quote.kind,
      heading: quote.heading,
    },
  };
}

export function buildExportState(
  message: MailMessage,
  details: Pick<ExportState, 'labels' | 'attachmentTypes'>,
): ExportState {
  const { threadId, receivedAt, read, starred, deliveredTo, snoozedUntil, snoozeEndedAt } = message;
  return {
    ...details,
    fingerprint: getFingerprint(message.ownerId, message.id),
    threadId,
    // A scheduled message becomes a draft, so that no import sends it a second time.
    folder: message.draft ? 'drafts' : message.folder,
    status: EXPORTED_STATUSES[message.status],
    receivedAt,
    read,
    starred,
    deliveredTo,
    snoozedUntil,
    snoozeEndedAt,
    failedRecipients: message.failedRecipients,
    hasFailedAuthentication: message.authVerdict === 'fail',
    phishWarning: message.phishWarning,
    draft: buildDraftState(message),
  };
}
