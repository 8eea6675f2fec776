import type { MxRecord } from 'node:dns';
import type { CheckedRecord, DnsRecord } from '@waxwing/core/admin/schema';
import type { DnsResolver } from '../services/serverServices';

const NO_RECORD_CODES = ['ENOTFOUND', 'ENODATA'];

interface RecordRule {
  /** Selects the records of this purpose among the others at the same hostname. */
  pattern: RegExp;
  isSatisfied(foundValues: string[], expectedValue: string): boolean;
}

function getTagValue(record: string, tagName: string): string | undefined {
  const tags = record.replace(/\s/g, '').split(';');
  return tags.find((tag) => tag.startsWith(`${tagName}=`))?.slice(tagName.length + 1);
}

const getSecondTerm = (value: string): string => value.split(' ')[1] ?? '';

/** Receivers treat more than one SPF, DKIM or DMARC record as an error. */
function requireSingleValue(
  matches: (value: string, expectedValue: string) => boolean,
): RecordRule['isSatisfied'] {
  return (foundValues, expectedValue) =>
    foundValues.length === 1 && foundValues.every((value) => matches(value, expectedValue));
}

const rulesByPurpose: Record<DnsRecord['purpose'], RecordRule> = {
  ownership: {
    pattern: /./,
    isSatisfied: (foundValues, expectedValue) => foundValues.includes(expectedValue),
  },
  mx: {
    pattern: /./,
    isSatisfied: (foundValues, expectedValue) =>
      foundValues.every((value) => getSecondTerm(value) === getSecondTerm(expectedValue)),
  },
  spf: {
    pattern: /^v=spf1(\s|$)/i,
    isSatisfied: requireSingleValue((value, expectedValue) =>
      value
        .toLowerCase()
        .split(/\s+\+?/)
        .includes(getSecondTerm(expectedValue)),
    ),
  },
  dkim: {
    pattern: /./,
    isSatisfied: requireSingleValue(
      (value, expectedValue) => getTagValue(value, 'p') === getTagValue(expectedValue, 'p'),
    ),
  },
  dmarc: {
    pattern: /^v=DMARC1/i,
    isSatisfied: requireSingleValue((value) =>
      /^(none|quarantine|reject)$/i.test(getTagValue(value, 'p') ?? ''),
    ),
  },
};

/** Returns null when DNS gave no answer, which says nothing about the record. */
async function resolveValues(resolver: DnsResolver, { hostname, type }: DnsRecord): Promise<string[] | null> {
  try {
    const answers = await resolver.resolve(hostname, type);
    if (type === 'TXT') return (answers as string[][]).map((strings) => strings.join('').trim());
    return (answers as MxRecord[]).map(
      ({ priority, exchange }) => `${priority} ${exchange.toLowerCase().replace(/\.$/, '')}`,
    );
  } catch (error) {
    return NO_RECORD_CODES.includes((error as NodeJS.ErrnoException).code ?? '') ? [] : null;
  }
}

/** Replacing a domain's SPF record would stop its other senders, so Waxwing is added to it instead. */
function extendSpfRecord(foundValue: string, expectedValue: string): string {
  const include = getSecondTerm(expectedValue);
  const otherTerms = foundValue
    .split(/\s+/)
    .slice(1)
    .filter((term) => term.toLowerCase() !== include);
  return ['v=spf1', include, ...otherTerms].join(' ');
}

export async function checkRecord(resolver: DnsResolver, record: DnsRecord): Promise<CheckedRecord> {
  const { pattern, isSatisfied } = rulesByPurpose[record.purpose];
  const foundValues = (await resolveValues(resolver, record))?.filter((value) => pattern.test(value));
  if (foundValues === undefined) return { ...record, status: 'unknown', foundValues: [] };
  const [firstValue] = foundValues;
  if (firstValue === undefined) return { ...record, status: 'missing', foundValues };
  if (isSatisfied(foundValues, record.value)) return { ...record, status: 'verified', foundValues };
  const value = record.purpose === 'spf' ? extendSpfRecord(firstValue, record.value) : record.value;
  return { ...record, value, status: 'mismatch', foundValues };
}
