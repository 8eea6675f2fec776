import { EXPORT_STATE_HEADER, exportStateSchema, type ExportState } from '@waxwing/core/transfer/exportState';
import { decodeWords } from 'postal-mime';
import { getSourceFiling, type MessageState } from '../filing';
import { findHeader } from '../headerFields';

const MOZILLA_FLAGS = { read: 0x1, starred: 0x4, expunged: 0x8 };
const GMAIL_STATE_LABEL = /^(unread|opened|starred|important|category[ _].*|imap_.*)$/i;

/** Comma-separated, with double quotes around a label that has a comma. */
function parseGmailLabels(value: string): string[] {
  const labels = decodeWords(value).match(/\s*"(?:[^"]|"")*"|[^,]+/g) ?? [];
  return labels.map((label) =>
    label
      .trim()
      .replace(/^"(.*)"$/, '$1')
      .replaceAll('""', '"'),
  );
}

function readGmailState(value: string): MessageState {
  const labels = parseGmailLabels(value);
  return {
    ...getSourceFiling(labels.filter((label) => !GMAIL_STATE_LABEL.test(label))),
    read: !labels.includes('Unread'),
    starred: labels.includes('Starred'),
    isDeleted: false,
  };
}

function readMozillaState(value: string, folderName: string): MessageState {
  const flags = Number.parseInt(value, 16);
  return {
    ...getSourceFiling([folderName]),
    read: (flags & MOZILLA_FLAGS.read) !== 0,
    starred: (flags & MOZILLA_FLAGS.starred) !== 0,
    isDeleted: (flags & MOZILLA_FLAGS.expunged) !== 0,
  };
}

/** Without a Status header the file does not record read state, and old mail should not all turn unread. */
function readUnixState(headerBlock: string, folderName: string): MessageState {
  const extendedStatus = findHeader(headerBlock, 'x-status') ?? '';
  // A draft was never delivered, so this keeps a sender from writing one.
  const hasDraftFlag = extendedStatus.includes('T') && findHeader(headerBlock, 'received') === undefined;
  return {
    ...getSourceFiling(extendedStatus.includes('D') ? [folderName, 'Trash'] : [folderName], { hasDraftFlag }),
    read: findHeader(headerBlock, 'status')?.includes('R') ?? true,
    starred: extendedStatus.includes('F'),
    isDeleted: false,
  };
}

/** Reads Gmail Takeout's labels, Thunderbird's flags, or the Status headers of Apple Mail, Mutt and Dovecot. */
export function readMessageState(headerBlock: string, folderName: string): MessageState {
  // Gmail and Thunderbird write theirs above the trace headers. One below them is the sender's.
  const [localHeaders = ''] = headerBlock.split(/^received:/im, 1);
  const gmailLabels = findHeader(localHeaders, 'x-gmail-labels');
  if (gmailLabels !== undefined) return readGmailState(gmailLabels);
  const mozillaStatus = findHeader(localHeaders, 'x-mozilla-status');
  if (mozillaStatus !== undefined) return readMozillaState(mozillaStatus, folderName);
  return readUnixState(headerBlock, folderName);
}

export function toMessageState({ folder, labels, read, starred }: ExportState): MessageState {
  return { folder, labelNames: labels.map(({ name }) => name), read, starred, isDeleted: false };
}

/** Only the first header counts: one that a sender wrote follows the receiving server's trace headers. */
export function readExportState(headerBlock: string): ExportState | null {
  if (!headerBlock.startsWith(`${EXPORT_STATE_HEADER}:`)) return null;
  const json = Buffer.from(findHeader(headerBlock, EXPORT_STATE_HEADER) ?? '', 'base64').toString();
  try {
    return exportStateSchema.safeParse(JSON.parse(json)).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
