import { Resolver } from 'node:dns/promises';
import { SECOND_MS } from '@waxwing/core/limits';
import type { DnsResolver } from './serverServices';

/** `servers` are `host:port` entries. The default is the system's resolvers. */
export function createDnsResolver(servers?: string[]): DnsResolver {
  const resolver = new Resolver({ timeout: 3 * SECOND_MS, tries: 2 });
  if (servers) resolver.setServers(servers);
  return { resolve: (hostname, recordType) => resolver.resolve(hostname, recordType) };
}
