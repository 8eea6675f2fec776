import { loadExpectedDnsRecords } from '@waxwing/functions/domains/dnsRecords';
import type { ServerServices } from '@waxwing/functions/services/serverServices';

import { LOOPBACK_HOST } from '../support/ports';
import type { DnsZone } from './dnsZone';

/** Publishes the MX, SPF, DKIM and DMARC records that the product expects for a proven domain. */
export async function publishMailRecords(
  dns: DnsZone,
  services: ServerServices,
  domain: string,
): Promise<void> {
  for (const { type, hostname, value } of await loadExpectedDnsRecords(services, domain)) {
    if (type === 'MX') dns.setMxRecords(hostname, value);
    else dns.setTxtRecords(hostname, value);
  }
}

/** Publishes what the operator does, which covers every default subdomain. */
export async function publishOperatorRecords(dns: DnsZone, services: ServerServices): Promise<void> {
  const { serviceDomain } = services.config;
  dns.setTxtRecords(`_spf.${serviceDomain}`, `v=spf1 ip4:${LOOPBACK_HOST} -all`);
  await publishMailRecords(dns, services, serviceDomain);
  await publishMailRecords(dns, services, `*.${serviceDomain}`);
}
