import Papa from 'papaparse';
import { AppError } from '../../errors';
import type { ContactFields } from '../schema';
import { getColumnKind, isLabelColumn, type ColumnKind } from './csvColumns';
import { cleanLine, type ContactFile, type SkipReason } from './fileRecord';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
/** Google Contacts joins the values of one label with this. */
const VALUE_SEPARATOR = ':::';
const ADDRESS_SEPARATOR = /:::|;|,(?=\s*[^\s,<]+@)/;

type ColumnKinds = readonly (ColumnKind | undefined)[];

interface Header {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  knownColumnCount: number;
}

/** The row and delimiter that give the most known headings. Papa's own guess fails below a title row. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (headings, rowIndex) => ({
        delimiter,
        rowIndex,
        headings,
        knownColumnCount: new Set(headings.map(getColumnKind).filter(Boolean)).size,
      }),
    ),
  );
  const header = candidates.reduce((best, candidate) =>
    candidate.knownColumnCount > best.knownColumnCount ? candidate : best,
  );
  if (header.knownColumnCount === 0) {
    throw new AppError(
      'contact-file-without-header',
      `No known heading in the first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }
  return header;
}

function hasText(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

function readName(getCells: (kind: ColumnKind) => string[], kinds: ColumnKinds): string {
  // Beside a first name, and without a last name, a column `Name` holds the last name.
  const isNameFamilyName = kinds.includes('givenName') && !kinds.includes('familyName');
  const [fullName = ''] = getCells('fullName');
  const nameParts = cleanLine(
    (['givenName', 'middleName', 'familyName'] as const).flatMap(getCells).join(' '),
  );
  if (isNameFamilyName && !fullName.includes(nameParts)) return `${nameParts} ${fullName}`;
  return fullName || nameParts;
}

function readRow(row: readonly string[], kinds: ColumnKinds): ContactFields | SkipReason {
  // An unquoted delimiter has shifted the cells after it into the wrong columns.
  if (row.slice(kinds.length).some(hasText)) return 'extra-cells';
  const getCells = (kind: ColumnKind): string[] =>
    row.filter((cell, index) => kinds[index] === kind && hasText(cell));
  return {
    name: readName(getCells, kinds),
    company: getCells('company')[0] ?? '',
    emails: getCells('email').flatMap((cell) => cell.split(ADDRESS_SEPARATOR)),
    // A leading apostrophe keeps a spreadsheet from reading `+1 202` as a formula.
    phones: getCells('phone').flatMap((cell) => cell.replace(/^'/, '').split(VALUE_SEPARATOR)),
    notes: getCells('notes').join('\n'),
  };
}

export function openCsv(text: string): ContactFile {
  const { delimiter, rowIndex, headings } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new AppError('contact-file-bad-quotes', `${quoteError.code} at rowNumber ${rowNumber}`, {
      rowNumber,
    });
  }

  const kinds = headings.map(getColumnKind);
  const headerText = headings.join();
  const rows = data
    .map((cells, index) => ({ cells, position: index + 1 }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some(hasText) && cells.join() !== headerText);
  const isIgnored = (heading: string, index: number): boolean =>
    !kinds[index] && !isLabelColumn(heading) && rows.some(({ cells }) => hasText(cells[index]));

  return {
    format: 'csv',
    records: rows.map(({ cells, position }) => ({ position, read: () => readRow(cells, kinds) })),
    ignoredColumns: headings.filter(isIgnored).map(cleanLine).filter(Boolean),
  };
}
