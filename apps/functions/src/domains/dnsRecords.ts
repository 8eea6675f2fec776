import type { DnsRecord } from '@waxwing/core/admin/schema';
import type { ServerServices } from '../services/serverServices';
import { loadDkimKey, type DkimKey, type DomainClaim } from './mailDomains';

/** The operator publishes an SPF record at this name that lists the relay. */
function getSpfInclude({ config }: ServerServices): string {
  return `include:_spf.${config.serviceDomain}`;
}

export function buildOwnershipRecord({ domain, ownershipToken }: DomainClaim): DnsRecord {
  const value = `waxwing-verification=${ownershipToken}`;
  return { purpose: 'ownership', type: 'TXT', hostname: `_waxwing.${domain}`, value };
}

export function buildMailRecords(services: ServerServices, domain: string, dkimKey: DkimKey): DnsRecord[] {
  const { selector, signingDomain, publicKey } = dkimKey;
  return [
    { purpose: 'mx', type: 'MX', hostname: domain, value: `10 ${services.config.mailHost}` },
    { purpose: 'spf', type: 'TXT', hostname: domain, value: `v=spf1 ${getSpfInclude(services)} ~all` },
    {
      purpose: 'dkim',
      type: 'TXT',
      hostname: `${selector}._domainkey.${signingDomain}`,
      value: `v=DKIM1; k=rsa; p=${publicKey}`,
    },
    { purpose: 'dmarc', type: 'TXT', hostname: `_dmarc.${signingDomain}`, value: 'v=DMARC1; p=quarantine' },
  ];
}

/** `domain` is a proven custom domain, the service domain, a default subdomain, or `*.<serviceDomain>`. */
export async function loadExpectedDnsRecords(services: ServerServices, domain: string): Promise<DnsRecord[]> {
  return buildMailRecords(services, domain, await loadDkimKey(services, domain));
}
