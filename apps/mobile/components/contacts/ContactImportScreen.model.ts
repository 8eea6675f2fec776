import type { ImportPreview } from '@waxwing/client/contacts/importPreview';
import type { SkippedRecord, SkipReason } from '@waxwing/core/contacts/files/fileRecord';
import { getContactName } from '@waxwing/core/contacts/schema';
import { getErrorMessage, hasErrorCode } from '@waxwing/core/errors';
import { abbreviateList } from '../shared/text';

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  existing: 'Already in your contacts',
  repeated: 'Repeated in the file',
  empty: 'No name, address or number',
  unreadable: 'Damaged or incomplete',
  'extra-cells': 'More cells than headings',
  'too-long': 'A detail is too long to keep',
};

export interface SkipSummary {
  label: string;
  count: number;
  examples: string;
}

export function summarizeSkipped({
  skipped,
  format,
}: Pick<ImportPreview, 'skipped' | 'format'>): SkipSummary[] {
  const describeRecord = ({ name, position, reason }: SkippedRecord): string =>
    reason === 'existing' || reason === 'repeated'
      ? name
      : `${format === 'csv' ? 'Row' : 'Card'} ${position}`;
  return Object.entries(SKIP_REASON_LABELS).flatMap(([reason, label]) => {
    const records = skipped.filter((record) => record.reason === reason);
    return records.length === 0
      ? []
      : { label, count: records.length, examples: abbreviateList(records.map(describeRecord)) };
  });
}

/** What the import leaves out of, or changes in, the contacts that it adds. */
export function getImportWarnings({ contacts, format, ignoredColumns }: ImportPreview): string[] {
  const adjustedNames = contacts
    .filter(({ hasInvalidValues }) => hasInvalidValues)
    .map(({ fields }) => getContactName(fields));
  return [
    adjustedNames.length > 0 &&
      `An invalid address or number goes into the notes of ${abbreviateList(adjustedNames)}.`,
    ignoredColumns.length > 0 && `Columns left out: ${ignoredColumns.join(', ')}.`,
    format === 'vcard' && 'Photos, postal addresses, job titles and birthdays are left out.',
  ].filter((remark) => remark !== false);
}

export function getImportErrorMessage(error: unknown): string {
  const message = getErrorMessage(error);
  return hasErrorCode(error, 'contact-file-bad-quotes')
    ? `Row ${String(error.details.rowNumber)}: ${message}`
    : message;
}
