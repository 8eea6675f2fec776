import { startBackgroundProcess, type BackgroundProcess } from '../support/childProcess';
import { DEFAULT_PORTS, getBackendAddress, type DevPorts } from '../server/options';
import { repositoryRoot } from '../support/paths';
import { findFreePorts, LOOPBACK_HOST } from '../support/ports';
import type { Backend } from './backend';

export interface DevStack extends Backend, BackgroundProcess {
  consoleUrl: string;
}

export function findFreeDevPorts(): Promise<DevPorts> {
  return findFreePorts(Object.keys(DEFAULT_PORTS) as (keyof DevPorts)[]);
}

/** Runs the real `npm run dev`, and resolves when Expo serves. `stop` is a Ctrl-C. */
export async function startDevStack(dataDirectory: string, ports: DevPorts): Promise<DevStack> {
  const portArguments = Object.entries(ports).map(([name, port]) => `--port=${name}=${port}`);
  const stackProcess = await startBackgroundProcess(
    'npm',
    ['run', 'dev', '--', `--data-directory=${dataDirectory}`, ...portArguments],
    {
      cwd: repositoryRoot,
      // Without the test runner's settings, as in a developer's terminal.
      env: {
        ...process.env,
        FIRESTORE_EMULATOR_HOST: undefined,
        FIREBASE_AUTH_EMULATOR_HOST: undefined,
        NODE_ENV: 'development',
        // The sample company's members without their content, which the browser tests seed.
        WAXWING_SEED: '',
        // Otherwise Expo tries to download React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      readyPattern: /Waiting on http/,
    },
  );
  const consoleUrl = `http://${LOOPBACK_HOST}:${ports.console}`;
  const devices: Backend['devices'] = new Set();

  return {
    ...stackProcess,
    address: getBackendAddress(ports),
    consoleUrl,
    devices,
    async getLoginCodes(loginEmail) {
      const response = await fetch(`${consoleUrl}/login-codes/${encodeURIComponent(loginEmail)}`);
      return (await response.json()) as string[];
    },
    async stop() {
      await Promise.all([...devices].map((device) => device.stop()));
      await stackProcess.stop();
    },
  };
}
