import type { ClientState } from '@waxwing/client/auth/client';
import type { OperationName } from '@waxwing/core/operations';

import type { TestBackend } from './testBackend';
import type { MemberDevice, TestDevice } from './testDevice';
import { createTestWorkspace, startPendingDevice } from './testWorkspace';
import { waitUntil } from './waitUntil';

export function getStatus({ client }: TestDevice): ClientState['status'] {
  return client.store.getState().status;
}

export async function waitForStatus(device: TestDevice, status: ClientState['status']): Promise<ClientState> {
  await waitUntil(() => getStatus(device) === status);
  return device.client.store.getState();
}

/** Stops the backend's devices and resets its clock offset. */
export async function resetBackend(backend: TestBackend): Promise<void> {
  await Promise.all([...backend.devices].map((device) => device.stop()));
  backend.clock.offsetMs = 0;
}

/** The server runs the next call of `name`, and the response never reaches the device. */
export function loseNextResponse(device: TestDevice, name: OperationName): void {
  device.fetch = async (input, init) => {
    const response = await fetch(input, init);
    if (typeof init?.body !== 'string' || !init.body.includes(`"name":"${name}"`)) return response;
    device.fetch = fetch;
    throw new TypeError('Network request failed');
  };
}

export function getSubjects({ smtpSink }: TestBackend, address: string): string[] {
  return smtpSink.getMessagesTo(address).map(({ parsed }) => parsed.subject ?? '');
}

/** Signs up the only member of a new workspace. */
export async function createMember(backend: TestBackend): Promise<MemberDevice> {
  return (await createTestWorkspace(backend)).devices[0];
}

/** Resolves with a pending device of the same member. */
export function startNewDevice(backend: TestBackend, { account }: MemberDevice): Promise<TestDevice> {
  return startPendingDevice(backend, account.loginEmail, 'New phone');
}

export function getAlertKinds({ session }: TestDevice): string[] {
  return session.settings.securityAlerts.store.getState().alerts.map(({ kind }) => kind);
}

export function getKeyId({ session }: TestDevice): string {
  return session.keyring.ownKey.keyId;
}
