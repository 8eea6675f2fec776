import type { DnsResolver } from '@waxwing/functions/services/serverServices';

/** Answers as `dns.promises.resolve` returns them, by hostname and record type. */
export type DnsRecords = Record<string, Record<string, unknown[]>>;

export interface DnsZone extends DnsResolver {
  records: DnsRecords;
  /** Replaces the records of one type. An empty list removes them. */
  setRecords(hostname: string, recordType: string, answers: unknown[]): void;
  setTxtRecords(hostname: string, ...values: string[]): void;
  /** Each value is `<priority> <exchange>`, or an exchange alone. */
  setMxRecords(hostname: string, ...values: string[]): void;
  /** While true, every lookup rejects with ETIMEOUT. */
  isTimingOut: boolean;
}

function createDnsError(code: string, hostname: string): Error {
  return Object.assign(new Error(`${code} ${hostname}`), { code });
}

function normalizeHostname(hostname: string): string {
  return hostname.toLowerCase().replace(/\.$/, '');
}

function parseMxValue(value: string): { exchange: string; priority: number } {
  const [exchange = '', priority = '10'] = value.trim().split(/\s+/).reverse();
  return { exchange, priority: Number(priority) };
}

export function createDnsZone(records: DnsRecords = {}): DnsZone {
  const zone: DnsZone = {
    records,
    isTimingOut: false,
    setRecords(hostname, recordType, answers) {
      const name = normalizeHostname(hostname);
      records[name] = { ...records[name], [recordType]: answers };
    },
    setTxtRecords(hostname, ...values) {
      // A TXT record is a list of strings of at most 255 bytes.
      zone.setRecords(
        hostname,
        'TXT',
        values.map((value) => value.match(/.{1,255}/g) ?? []),
      );
    },
    setMxRecords: (hostname, ...values) => zone.setRecords(hostname, 'MX', values.map(parseMxValue)),
    async resolve(hostname, recordType) {
      if (zone.isTimingOut) throw createDnsError('ETIMEOUT', hostname);
      const name = normalizeHostname(hostname);
      const recordsByType = records[name] ?? records[name.replace(/^[^.]+/, '*')];
      const answers = recordsByType?.[recordType];
      if (!answers?.length) throw createDnsError(recordsByType ? 'ENODATA' : 'ENOTFOUND', hostname);
      return answers;
    },
  };
  return zone;
}
