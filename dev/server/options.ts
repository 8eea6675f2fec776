import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEMO_PROJECT_ID } from '../emulators/project';
import type { BackendAddress } from '../fakes/emulatorFirebase';
import { repositoryRoot } from '../support/paths';
import { isPortInUse, LOOPBACK_HOST } from '../support/ports';
import { SetupError } from '../support/setupError';

export const DEFAULT_PORTS = {
  app: 8081,
  console: 8025,
  inboundSmtp: 2525,
  sinkSmtp: 2526,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type DevPorts = typeof DEFAULT_PORTS;

export interface DevOptions {
  isLan: boolean;
  requestedLanAddress: string | undefined;
  shouldReset: boolean;
  shouldSeed: boolean;
  dataDirectory: string;
  ports: DevPorts;
}

function parsePortAssignment(assignment: string): [string, number] {
  const [name = '', portText] = assignment.split('=');
  const port = Number(portText);
  if (!Object.hasOwn(DEFAULT_PORTS, name) || !Number.isInteger(port) || port < 1 || port > 65_535) {
    const names = Object.keys(DEFAULT_PORTS).join(', ');
    throw new SetupError(`--port ${assignment} is not <name>=<1 to 65535>. Names: ${names}`);
  }
  return [name, port];
}

export function parseDevOptions(commandArguments: string[]): DevOptions {
  const { values } = parseArgs({
    args: commandArguments,
    options: {
      lan: { type: 'boolean', default: false },
      'lan-address': { type: 'string' },
      reset: { type: 'boolean', default: false },
      'no-seed': { type: 'boolean', default: false },
      'data-directory': { type: 'string', default: path.join(repositoryRoot, '.dev-data') },
      port: { type: 'string', multiple: true, default: [] },
    },
  });
  return {
    isLan: values.lan || values['lan-address'] !== undefined,
    requestedLanAddress: values['lan-address'],
    shouldReset: values.reset,
    shouldSeed: !values['no-seed'],
    dataDirectory: path.resolve(values['data-directory']),
    ports: { ...DEFAULT_PORTS, ...Object.fromEntries(values.port.map(parsePortAssignment)) },
  };
}

export async function requireFreePorts(ports: DevPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port, LOOPBACK_HOST)) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it, or run: npm run dev -- --port ${name}=<number>`,
      );
    }
  }
}

export function getBackendAddress(ports: DevPorts, host = LOOPBACK_HOST): BackendAddress {
  return {
    projectId: DEMO_PROJECT_ID,
    host,
    ports: { auth: ports.auth, firestore: ports.firestore, functions: ports.functions },
    functionsPath: `/${DEMO_PROJECT_ID}/us-central1`,
  };
}
