import { limits } from '@waxwing/core/limits';
import { addressParser } from 'postal-mime';
import { InboundRefusal } from '../mail/inbound/inboundRefusal';
import { ingestMail, type IngestOptions, type Mailbox } from '../mail/inbound/ingestMail';
import { getAddresses, parseMimeMessage, type MimeMessage } from '../mail/inbound/parseMimeMessage';
import type { MessageFields } from '../mail/mailbox';
import { endSnoozes } from '../mail/organizing/snooze';
import type { ServerServices } from '../services/serverServices';
import { readSubject } from './headerFields';
import { buildImportedDraft } from './importedDraft';
import { addLabels, type LabelResolver } from './importLabels';
import { restoreContent, restoreFields } from './restoreExport';
import type { SkippedItem, SourceMessage } from './source';

/** A draft that a device could not save is archived under this label. */
const OVERSIZED_DRAFT_LABEL = { name: 'Imported drafts' };

export interface ImportTarget {
  mailbox: Mailbox;
  resolveLabelIds: LabelResolver;
}

export interface PreparedMessage extends Pick<IngestOptions, 'threadId' | 'draft'> {
  parsed: MimeMessage;
  fields: Partial<MessageFields>;
}

export type MessageOutcome = 'imported' | 'duplicate' | SkippedItem;

/** A date in the future would keep the message at the top of its list. */
function getReceivedAt(
  { exportState, fallbackDate }: SourceMessage,
  { sentAt }: MimeMessage,
  now: number,
): number {
  return (
    [exportState?.receivedAt, sentAt, fallbackDate].find((time) => time && time > 0 && time <= now) ?? now
  );
}

function getBccAddresses({ headers }: MimeMessage): string[] {
  return getAddresses(addressParser(headers.find(({ key }) => key === 'bcc')?.value ?? ''));
}

function buildFields(message: SourceMessage, parsed: MimeMessage, now: number): Partial<MessageFields> {
  const { folder, read, starred } = message.state;
  return {
    folder: folder === 'drafts' ? 'archive' : folder,
    status: folder === 'sent' ? 'sent' : 'received',
    bcc: getBccAddresses(parsed),
    receivedAt: getReceivedAt(message, parsed, now),
    read,
    starred,
    ...(message.exportState && restoreFields(message.exportState, now)),
  };
}

async function parseMessage(
  { logger }: ServerServices,
  { raw, state, exportState }: SourceMessage,
): Promise<MimeMessage | SkippedItem> {
  if (state.isDeleted) return { reason: 'deleted', description: readSubject(raw) };
  if (raw.length > limits.inboundMessageBytes) return { reason: 'too-large', description: readSubject(raw) };
  try {
    const parsed = await parseMimeMessage(raw);
    return exportState ? restoreContent(parsed, exportState) : parsed;
  } catch (error) {
    // A retry would fail the same way and never reach the messages after this one.
    if (!(error instanceof InboundRefusal)) logger.logError('Parsing an imported message failed', error);
    return { reason: 'unreadable', description: readSubject(raw) };
  }
}

/** Creates the message's labels, so call it for one message at a time. */
export async function prepareMessage(
  services: ServerServices,
  { mailbox, resolveLabelIds }: ImportTarget,
  message: SourceMessage,
): Promise<PreparedMessage | SkippedItem> {
  const { state, exportState } = message;
  const parsed = await parseMessage(services, message);
  if ('reason' in parsed) return parsed;

  const isDraft = state.folder === 'drafts';
  const draft = isDraft
    ? await buildImportedDraft(
        services.firestore,
        mailbox.memberId,
        { ...parsed, bcc: getBccAddresses(parsed) },
        exportState?.draft ?? null,
      )
    : null;
  const labels = exportState?.labels ?? state.labelNames.map((name) => ({ name }));
  const labelIds = await resolveLabelIds(isDraft && !draft ? [...labels, OVERSIZED_DRAFT_LABEL] : labels);
  return {
    parsed: draft?.parsed ?? parsed,
    fields: { ...buildFields(message, parsed, services.clock.now()), ...draft?.fields, labelIds },
    threadId: exportState?.threadId,
    draft: draft?.content,
  };
}

/** Sends no push, auto-reply or calendar update. Throws `storage-full`. */
export async function storeImportedMessage(
  services: ServerServices,
  mailbox: Mailbox,
  { parsed, ...options }: PreparedMessage,
): Promise<MessageOutcome> {
  const { snoozedUntil, labelIds = [] } = options.fields;
  // Scheduled first, so that no crash leaves a snoozed message without its job.
  if (snoozedUntil) await endSnoozes(services, mailbox.memberId, snoozedUntil);
  const { messageId, isNew } = await ingestMail(services, mailbox, parsed, { ...options, isLive: false });
  if (isNew) return 'imported';
  await addLabels(services, messageId, labelIds);
  return 'duplicate';
}
