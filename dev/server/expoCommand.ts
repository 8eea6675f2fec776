import { expoCliPath } from '../support/expo';
import { getBackendAddress, type DevOptions } from './options';

/** Node's arguments and the additional environment of `expo start`. The app reaches this computer at `host`. */
export function buildExpoCommand(
  { isLan, ports }: DevOptions,
  host: string,
): { nodeArguments: string[]; environment: Record<string, string> } {
  return {
    nodeArguments: [
      // "localhost" must be the IPv4 loopback address that the summary prints.
      '--dns-result-order=ipv4first',
      expoCliPath,
      'start',
      '--dev-client',
      isLan ? '--lan' : '--localhost',
      `--port=${ports.app}`,
    ],
    environment: {
      EXPO_PUBLIC_BACKEND_ADDRESS: JSON.stringify(getBackendAddress(ports, host)),
      // Otherwise Expo selects an address of its own for the QR code.
      ...(isLan && { EXPO_PACKAGER_PROXY_URL: `http://${host}:${ports.app}` }),
    },
  };
}
