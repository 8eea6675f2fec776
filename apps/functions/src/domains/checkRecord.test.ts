import type { DnsRecord } from '@waxwing/core/admin/schema';
import { createDnsZone } from '@waxwing/dev/fakes/dnsZone';
import { describe, expect, it } from 'vitest';
import { checkRecord } from './checkRecord';

const hostname = 'alder.example';
const DKIM_KEY = 'A'.repeat(392);
const expectedValues = {
  mx: '10 mx.waxwing.example',
  spf: 'v=spf1 include:_spf.waxwing.example ~all',
  dkim: `v=DKIM1; k=rsa; p=${DKIM_KEY}`,
  dmarc: 'v=DMARC1; p=quarantine',
};

function checkPublished(
  purpose: keyof typeof expectedValues,
  values: string[],
  isTimingOut = false,
): ReturnType<typeof checkRecord> {
  const record: DnsRecord = {
    purpose,
    hostname,
    type: purpose === 'mx' ? 'MX' : 'TXT',
    value: expectedValues[purpose],
  };
  const zone = Object.assign(createDnsZone(), { isTimingOut });
  if (purpose === 'mx') zone.setMxRecords(hostname, ...values);
  else zone.setTxtRecords(hostname, ...values);
  return checkRecord(zone, record);
}

describe('checkRecord', () => {
  it.each<[string, keyof typeof expectedValues, string[], string]>([
    ['MX at another priority', 'mx', ['5 MX.waxwing.example.'], 'verified'],
    ['MX beside another provider', 'mx', ['10 mx.waxwing.example', '20 mx.old.example'], 'mismatch'],
    ['SPF with other senders', 'spf', ['site=1', 'v=spf1 mx include:_spf.waxwing.example -all'], 'verified'],
    ['only unrelated TXT records', 'spf', ['site=1'], 'missing'],
    ['SPF with a look-alike include', 'spf', ['v=spf1 include:_spf.waxwing.example.net ~all'], 'mismatch'],
    ['two SPF records', 'spf', [expectedValues.spf, 'v=spf1 mx -all'], 'mismatch'],
    ['a DKIM key split into strings', 'dkim', [`p=${DKIM_KEY};v=DKIM1`], 'verified'],
    ['a truncated DKIM key', 'dkim', [expectedValues.dkim.slice(0, 255)], 'mismatch'],
    ['another DMARC policy', 'dmarc', ['v=DMARC1; p=reject; rua=mailto:d@alder.example'], 'verified'],
    ['DMARC without a policy', 'dmarc', ['v=DMARC1; sp=reject'], 'mismatch'],
  ])('rates %s', async (_title, purpose, values, expectedStatus) => {
    expect((await checkPublished(purpose, values)).status).toBe(expectedStatus);
  });

  it('adds Waxwing to an existing SPF record instead of replacing it', async () => {
    expect(await checkPublished('spf', ['v=spf1 include:old.example -all'])).toMatchObject({
      value: 'v=spf1 include:_spf.waxwing.example include:old.example -all',
      foundValues: ['v=spf1 include:old.example -all'],
    });
  });

  it('does not report a timeout as a missing record', async () => {
    expect((await checkPublished('spf', [expectedValues.spf], true)).status).toBe('unknown');
  });
});
