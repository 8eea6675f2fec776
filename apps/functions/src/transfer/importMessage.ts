import { limits } from '@waxwing/core/limits';
import type { ExportState } from '@waxwing/core/transfer/exportState';
import { addressParser } from 'postal-mime';
import { InboundRefusal } from '../mail/inbound/inboundRefusal';
import { ingestMail, type Mailbox } from '../mail/inbound/ingestMail';
import { getAddresses, parseMail, type ParsedMail } from '../mail/inbound/parseMail';
import type { MessageFields } from '../mail/mailbox';
import type { ServerServices } from '../services/serverServices';
import { readSubject } from './headerFields';
import { addLabels, type LabelResolver } from './importLabels';
import type { SkippedItem, SourceMessage } from './source';

const MAX_DESCRIPTION_LENGTH = 100;
/** Only a member's device can write an editable draft, so a draft is archived under this label. */
const DRAFTS_LABEL_NAME = 'Imported drafts';

export interface ImportTarget {
  mailbox: Mailbox;
  resolveLabelIds: LabelResolver;
}

export type MessageOutcome = 'imported' | 'duplicate' | SkippedItem;

function applyExportState(
  parsed: ParsedMail,
  { fingerprint, attachedMessageIndexes }: ExportState,
): ParsedMail {
  const attachments = parsed.attachments.map((attachment, index) =>
    attachedMessageIndexes.includes(index) ? { ...attachment, mime: 'message/rfc822' } : attachment,
  );
  return { ...parsed, fingerprint, attachments };
}

/** A date in the future would keep the message at the top of its list. */
function getReceivedAt(
  { exportState, fallbackDate }: SourceMessage,
  { sentAt }: ParsedMail,
  now: number,
): number {
  return (
    [exportState?.receivedAt, sentAt, fallbackDate].find((time) => time && time > 0 && time <= now) ?? now
  );
}

function buildFields(message: SourceMessage, parsed: ParsedMail, now: number): Partial<MessageFields> {
  const { folder, read, starred } = message.state;
  const isSent = message.exportState?.isSent ?? folder === 'sent';
  return {
    folder: folder === 'drafts' ? 'archive' : folder,
    status: isSent ? 'sent' : 'received',
    bcc: getAddresses(addressParser(parsed.headers.find(({ key }) => key === 'bcc')?.value ?? '')),
    receivedAt: getReceivedAt(message, parsed, now),
    read,
    starred,
  };
}

/** Sends no push, auto-reply or calendar update. Throws `storage-full`. */
export async function importMessage(
  services: ServerServices,
  { mailbox, resolveLabelIds }: ImportTarget,
  message: SourceMessage,
): Promise<MessageOutcome> {
  const { raw, state, exportState } = message;
  const createSkippedItem = (reason: SkippedItem['reason']): SkippedItem => ({
    reason,
    description: readSubject(raw, MAX_DESCRIPTION_LENGTH),
  });
  if (state.isDeleted) return createSkippedItem('deleted');
  if (raw.length > limits.inboundMessageBytes) return createSkippedItem('too-large');

  let parsed: ParsedMail;
  try {
    parsed = await parseMail(raw);
  } catch (error) {
    // A retry would fail the same way and never reach the messages after this one.
    if (!(error instanceof InboundRefusal))
      services.logger.logError('Parsing an imported message failed', error);
    return createSkippedItem('unreadable');
  }
  const labelIds = await resolveLabelIds([
    ...state.labelNames,
    ...(state.folder === 'drafts' ? [DRAFTS_LABEL_NAME] : []),
  ]);
  const { messageId, isNew } = await ingestMail(
    services,
    mailbox,
    exportState ? applyExportState(parsed, exportState) : parsed,
    {
      fields: { ...buildFields(message, parsed, services.clock.now()), labelIds },
      threadId: exportState?.threadId,
      isLive: false,
    },
  );
  if (isNew) return 'imported';
  await addLabels(services, messageId, labelIds);
  return 'duplicate';
}
