import type { NetworkInterfaceInfo } from 'node:os';

import { SetupError } from '../support/setupError';

/** Containers, virtual machines and VPNs: a phone on the same Wi-Fi has no route to them. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale)/i;
const LINK_LOCAL_PREFIX = '169.254.';

type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>[]>;

/** The address at which a phone reaches this computer. `requestedAddress` is that of `--lan-address`. */
export function selectLanAddress(interfaces: Interfaces, requestedAddress?: string): string {
  const candidates = Object.entries(interfaces).flatMap(([name, assignments = []]) =>
    assignments
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const selected = candidates.find(({ name, address }) =>
    requestedAddress === undefined
      ? !VIRTUAL_INTERFACE_PATTERN.test(name) && !address.startsWith(LINK_LOCAL_PREFIX)
      : address === requestedAddress,
  );
  if (selected) return selected.address;

  const problem =
    requestedAddress === undefined
      ? '--lan found no Wi-Fi or Ethernet interface with an IPv4 address.'
      : `No network interface has --lan-address ${requestedAddress}.`;
  const choices = candidates.map(({ name, address }) => `${address} (${name})`).join(', ');
  throw new SetupError(choices ? `${problem} Choose one with --lan-address: ${choices}` : problem);
}
