import { getMessageForCode, isErrorCode } from '@waxwing/core/errors';
import type { MailImport, SkipReason } from '@waxwing/core/transfer/schema';
import { formatCount } from '../shared/text';

const STORAGE_FULL_MESSAGE =
  'Storage full. Free some space, then import again. Mail that is already here stays and is not copied twice.';

export const PAUSED_MESSAGE =
  'Your provider limits how much mail can be downloaded in a day. The import carries on by itself.';

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  'too-large': 'Skipped: over 36 MB',
  unreadable: 'Skipped: unreadable',
  deleted: 'Skipped: marked as deleted',
  'folder-unreadable': 'Skipped: folder would not open',
};

export function describeImport(mailImport: MailImport): string {
  const { status, importedCount } = mailImport;
  const countText = formatCount(importedCount, 'message');
  switch (status) {
    case 'uploading':
      return 'Starting';
    case 'running':
      if (isPaused(mailImport)) return `Paused after ${countText}`;
      return importedCount === 0 ? 'Importing' : `Importing, ${countText} so far`;
    case 'done':
      return importedCount === 0 ? 'Nothing new to import' : `${countText} imported`;
    case 'failed':
      return `Stopped after ${countText}`;
    case 'cancelled':
      return `Cancelled after ${countText}`;
  }
}

/** A running import with an error waits for its provider and continues by itself. */
export function isPaused({ status, errorCode }: MailImport): boolean {
  return status === 'running' && errorCode !== null;
}

export function describeFailure(errorCode: string | null): string {
  if (errorCode === 'storage-full') return STORAGE_FULL_MESSAGE;
  return getMessageForCode(isErrorCode(errorCode) ? errorCode : 'internal');
}

export function listExamples(
  { count, examples }: MailImport['skipped'][number],
  formatNumber: (value: number) => string,
): string {
  const unlistedCount = count - examples.length;
  const hasRemainder = examples.length > 0 && unlistedCount > 0;
  return [...examples, ...(hasRemainder ? [`and ${formatNumber(unlistedCount)} more`] : [])].join('\n');
}
