import type { ClientServices } from '@waxwing/client/services';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createDeviceEnvironment, type DeviceEnvironment } from '../testing/deviceEnvironment';
import { startTestBackend } from '../testing/testBackend';

const backend = await startTestBackend();
afterAll(() => backend.stop());

describe('createDeviceEnvironment', () => {
  let environment: DeviceEnvironment;
  let services: ClientServices;

  beforeEach(async () => {
    environment = await createDeviceEnvironment(backend.address);
    services = await environment.createServices();
    const token = await backend.services.auth.createCustomToken('member-1', { deviceId: 'device-1' });
    await signInWithCustomToken(services.auth, token);
  });
  afterEach(() => environment.dispose());

  it('stays signed in across a restart without a network', async () => {
    environment.goOffline();

    const { auth } = await environment.createServices();
    await auth.authStateReady();

    expect(auth.currentUser?.uid).toBe('member-1');
  });

  it('cuts the connection to Firestore while offline', async () => {
    environment.goOffline();

    const read = getDocFromServer(doc(services.firestore, 'devices/device-1'));

    await expect(read).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('cuts the connection to the functions while offline', async () => {
    environment.goOffline();

    await expect(services.fetch(`${services.functionsUrl}/dispatchOperation`)).rejects.toThrow(
      'fetch failed',
    );
  });
});
