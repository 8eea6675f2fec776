import { createDnsZone } from '@waxwing/dev/fakes/dnsZone';
import { createFakeImapServer, FAKE_IMAP_ACCOUNT, FAKE_IMAP_ADDRESS } from '@waxwing/dev/fakes/imapServer';
import { describe, expect, it } from 'vitest';
import { connectToAccount } from './connectToAccount';

function createServices(addresses: string[]) {
  const dnsResolver = createDnsZone({ [FAKE_IMAP_ACCOUNT.host]: { A: addresses } });
  return { dnsResolver, imapConnector: createFakeImapServer() };
}

describe('connectToAccount', () => {
  it.each([
    ['10.1.2.3'],
    ['172.31.0.1'],
    ['192.168.1.1'],
    ['127.0.0.1'],
    ['169.254.1.1'],
    ['100.64.0.1'],
    ['0.0.0.0'],
    [FAKE_IMAP_ADDRESS, '10.1.2.3'],
  ])('refuses a host at %s before any connection', async (...addresses) => {
    const services = createServices(addresses);

    await expect(connectToAccount(services, FAKE_IMAP_ACCOUNT)).rejects.toMatchObject({
      code: 'imap-host-private',
    });
    expect(services.imapConnector.targets).toEqual([]);
  });

  it('connects to the address that it checked', async () => {
    const services = createServices([FAKE_IMAP_ADDRESS]);

    await connectToAccount(services, FAKE_IMAP_ACCOUNT);

    expect(services.imapConnector.targets).toEqual([
      { ...FAKE_IMAP_ACCOUNT, address: FAKE_IMAP_ADDRESS, port: 993 },
    ]);
  });
});
