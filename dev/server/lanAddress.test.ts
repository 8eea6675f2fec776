import { describe, expect, it } from 'vitest';

import { selectLanAddress } from './lanAddress';

const buildIpv4 = (address: string) => ({ address, family: 'IPv4', internal: false }) as const;

const lo = [{ ...buildIpv4('127.0.0.1'), internal: true }];
const docker0 = [buildIpv4('172.17.0.1')];
const wlan0 = [buildIpv4('192.168.1.20')];

describe('selectLanAddress', () => {
  it.each([
    ['loopback', { lo }],
    ['a container bridge', { docker0 }],
    ['a VPN tunnel', { utun3: [buildIpv4('10.8.0.2')] }],
    ['a link-local address', { eth0: [buildIpv4('169.254.7.9')] }],
    ['an IPv6 address', { eth0: [{ address: 'fd00::2', family: 'IPv6' as const, internal: false }] }],
  ])('skips %s', (_description, skippedInterfaces) => {
    expect(selectLanAddress({ ...skippedInterfaces, wlan0 })).toBe('192.168.1.20');
  });

  it('selects the requested address, also on a virtual interface', () => {
    expect(selectLanAddress({ wlan0, docker0 }, '172.17.0.1')).toBe('172.17.0.1');
  });

  it('refuses a requested address that no interface has, and lists the others', () => {
    expect(() => selectLanAddress({ lo, wlan0 }, '192.168.1.99')).toThrow(
      'No network interface has --lan-address 192.168.1.99. Choose one with --lan-address: 192.168.1.20 (wlan0)',
    );
  });

  it('reports a computer without a network', () => {
    expect(() => selectLanAddress({ lo })).toThrow('--lan found no Wi-Fi or Ethernet interface');
  });
});
