import type { Client } from '@waxwing/client/auth/client';
import { createClient } from '@waxwing/client/auth/createClient';
import type { Session } from '@waxwing/client/session';

import type { Backend } from './backend';
import { createDeviceEnvironment, type DeviceEnvironment } from './deviceEnvironment';
import { waitUntil } from './waitUntil';

/** The real client in Node. */
export interface TestDevice extends DeviceEnvironment {
  backend: Backend;
  /** Replaced by `restart`. */
  readonly client: Client;
  /** The client's current session. Throws unless it is signed in. */
  readonly session: Session;
  /** Ends the app's process and starts it again on the same storage. */
  restart(): Promise<void>;
  /** Resolves when every queued change has reached the server. */
  waitUntilReplayed(): Promise<void>;
  stop(): Promise<void>;
}

export interface TestAccount {
  memberId: string;
  workspaceId: string;
  displayName: string;
  /** The address that Waxwing hosts. */
  email: string;
  loginEmail: string;
  passphrase: string;
}

export interface MemberDevice extends TestDevice {
  account: TestAccount;
}

export function getSession(client: Client): Session {
  const state = client.store.getState();
  if (state.status !== 'signedIn') throw new Error(`The client has status ${state.status}, not signedIn`);
  return state.session;
}

async function waitUntilReplayed({ sync }: Session): Promise<void> {
  try {
    await waitUntil(() => sync.queue.store.getState().mutations.length === 0);
  } catch (cause) {
    const descriptions = sync.queue.store.getState().mutations.map(({ description }) => description);
    const { failures } = sync.replayer.store.getState();
    throw new Error(`Mutations are still queued: ${JSON.stringify({ descriptions, failures })}`, { cause });
  }
}

/** Starts the app on a new device, signed out. The backend stops it. */
export async function startTestDevice(backend: Backend, deviceName?: string): Promise<TestDevice> {
  const environment = await createDeviceEnvironment(backend.address, deviceName);
  let client = createClient(await environment.createServices());

  // Extends the environment itself, whose services read the replaceable `fetch` from it.
  const device = Object.defineProperties(
    Object.assign(environment, {
      backend,
      async restart() {
        await client.stop();
        client = createClient(await environment.createServices());
        await client.start();
      },
      waitUntilReplayed: () => waitUntilReplayed(getSession(client)),
      async stop() {
        if (!backend.devices.delete(device)) return;
        await client.stop();
        await environment.dispose();
      },
    }),
    { client: { get: () => client }, session: { get: () => getSession(client) } },
  ) as TestDevice;

  backend.devices.add(device);
  await client.start();
  return device;
}
