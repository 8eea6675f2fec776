import { BlockList } from 'node:net';
import { AppError } from '@waxwing/core/errors';
import type { ImapAccount } from '@waxwing/core/transfer/schema';
import { z } from 'zod';
import type { ImapConnection } from '../../services/imapConnector';
import type { DnsResolver, ServerServices } from '../../services/serverServices';

const PORTS = { tls: 993, starttls: 143 };

/** Private, shared, loopback, link-local, protocol, benchmarking, multicast and reserved ranges (RFC 6890). */
const NON_PUBLIC_SUBNETS: [network: string, prefixLength: number][] = [
  ['0.0.0.0', 8],
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['172.16.0.0', 12],
  ['192.0.0.0', 24],
  ['192.168.0.0', 16],
  ['198.18.0.0', 15],
  ['224.0.0.0', 3],
];

const nonPublicAddresses = new BlockList();
for (const [network, prefixLength] of NON_PUBLIC_SUBNETS) nonPublicAddresses.addSubnet(network, prefixLength);

const addressesSchema = z.tuple([z.ipv4()], z.ipv4());

/** Only A records, so no IPv6 address is ever connected to. */
async function resolveAddresses(dnsResolver: DnsResolver, host: string): Promise<[string, ...string[]]> {
  try {
    return addressesSchema.parse(await dnsResolver.resolve(host, 'A'));
  } catch (cause) {
    throw new AppError('imap-unreachable', 'The IMAP host has no A record', {}, { cause });
  }
}

/** Connects to the address that it checked: a second lookup could return a private one. */
export async function connectToAccount(
  { dnsResolver, imapConnector }: Pick<ServerServices, 'dnsResolver' | 'imapConnector'>,
  account: ImapAccount,
): Promise<ImapConnection> {
  const addresses = await resolveAddresses(dnsResolver, account.host);
  if (addresses.some((address) => nonPublicAddresses.check(address))) {
    throw new AppError('imap-host-private', 'The IMAP host resolves to a non-public address');
  }
  return imapConnector.connect({ ...account, address: addresses[0], port: PORTS[account.security] });
}
