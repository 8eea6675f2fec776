import { afterAll, describe, expect, it } from 'vitest';

import { startTestBackend } from '../testing/testBackend';
import { addDevice, createTestWorkspace } from '../testing/testWorkspace';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const {
  devices: [maya, tomas],
} = await createTestWorkspace(backend, { subdomain: 'alder', members: ['Maya Okafor', 'Tomás Becker'] });

describe('createTestWorkspace', () => {
  it('makes each member known to the others', () => {
    expect(maya.session.members.get(tomas.account.memberId)).toMatchObject({
      email: 'tomas@alder.waxwing.example',
      status: 'active',
    });
  });

  it('adds a device with its own deviceId', async () => {
    const tablet = await addDevice(maya);

    expect(tablet.session.identity.deviceId).not.toBe(maya.session.identity.deviceId);
  });

  it('starts a new session on restart', async () => {
    const previousSession = tomas.session;

    await tomas.restart();

    expect(tomas.session).not.toBe(previousSession);
  });
});
