import type { DomainStatus } from '@waxwing/core/admin/schema';

import type { DnsZone } from '../fakes/dnsZone';
import type { TestDevice } from './testDevice';

/** Claims `domain` and resolves to the TXT record that would prove it. */
export async function claimDomain(
  { session }: TestDevice,
  domain: string,
): Promise<{ hostname: string; value: string }> {
  await session.admin.setMailDomain(domain);
  const record = (await session.admin.checkMailDomain()).records.find(
    ({ purpose }) => purpose === 'ownership',
  );
  if (!record) throw new Error(`domain ${domain} has no ownership record`);
  return record;
}

/** Claims `domain` and publishes its ownership record in place of any other. */
export async function proveDomain(admin: TestDevice, dns: DnsZone, domain: string): Promise<DomainStatus> {
  const { hostname, value } = await claimDomain(admin, domain);
  dns.setTxtRecords(hostname, value);
  return admin.session.admin.checkMailDomain();
}
