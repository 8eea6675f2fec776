import type { CheckedRecord, DomainStatus } from '@waxwing/core/admin/schema';
import type { Tone } from '@waxwing/ui';

export const RECORD_TEXTS: Record<CheckedRecord['purpose'], { label: string; description: string }> = {
  ownership: { label: 'Ownership', description: 'Proves that the domain is yours' },
  mx: { label: 'MX', description: 'Delivers your mail here' },
  spf: { label: 'SPF', description: 'Who may send for your domain' },
  dkim: { label: 'DKIM', description: 'Signs the mail you send' },
  dmarc: { label: 'DMARC', description: 'Stops others from forging it' },
};

export const STATUS_TAGS: Record<CheckedRecord['status'], { label: string; tone: Tone }> = {
  verified: { label: 'Verified', tone: 'success' },
  missing: { label: 'Missing', tone: 'danger' },
  mismatch: { label: 'Wrong value', tone: 'danger' },
  unknown: { label: 'No answer', tone: 'warning' },
};

/** DNS providers take the name relative to the domain, with `@` for the domain itself. */
function getRelativeHostname(hostname: string, domain: string): string {
  if (hostname === domain) return '@';
  return hostname.endsWith(`.${domain}`) ? hostname.slice(0, -domain.length - 1) : hostname;
}

/** DNS providers have a field of its own for an MX record's priority. */
export function getRecordInstruction(
  record: CheckedRecord,
  domain: string,
): { instruction: string; value: string } {
  const hostname = getRelativeHostname(record.hostname, domain);
  const [priority, mailHost = ''] = record.value.split(' ');
  const isReplacement = record.status === 'mismatch' && record.purpose !== 'ownership';
  if (record.type === 'MX') {
    const action = isReplacement ? 'Replace every MX record' : 'Add an MX record';
    return { instruction: `${action} at ${hostname}, priority ${priority}`, value: mailHost };
  }
  const action = isReplacement ? `Keep one ${RECORD_TEXTS[record.purpose].label} record` : 'Add a TXT record';
  return { instruction: `${action} at ${hostname}`, value: record.value };
}

export function getDomainNote({ state }: DomainStatus, currentDomain: string): string {
  if (state === 'default') return 'Waxwing manages these records.';
  if (state === 'proven')
    return 'DNS changes can take a few hours to show. Earlier addresses keep receiving mail.';
  if (state === 'contested') {
    return 'Another workspace uses this domain. Remove its ownership record from your DNS, then check again.';
  }
  return `Your addresses stay at ${currentDomain} until ownership is verified. The MX record follows after that.`;
}

export function hasMxBlockers({ memberIdsWithoutKeys, memberIdsWithLoginOnDomain }: DomainStatus): boolean {
  return memberIdsWithoutKeys.length + memberIdsWithLoginOnDomain.length > 0;
}
