import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { getStatus, resetBackend, waitForStatus } from '@waxwing/dev/testing/accountSteps';
import { buildEventForm } from '@waxwing/dev/testing/calendar';
import { listDeviceFiles } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice, TestAccount, TestDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace, receiveLoginCode } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { loadPreferences } from '@waxwing/functions/settings/preferences';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

async function createMember(): Promise<MemberDevice> {
  return (await createTestWorkspace(backend)).devices[0];
}

function getStoredKeys({ keyValueStore, secureStore }: TestDevice): string[] {
  return [...keyValueStore.entries.keys(), ...secureStore.entries.keys()];
}

async function signIn({ client }: TestDevice, { loginEmail, passphrase }: TestAccount): Promise<void> {
  const code = await receiveLoginCode(backend, loginEmail, () => client.requestLoginCode(loginEmail));
  await client.verifyLoginCode(loginEmail, code);
  await client.restoreKeys(passphrase);
}

/** Queues a signature offline, then restarts without the stored Firebase user. */
async function loseSessionWithQueuedChange(device: MemberDevice): Promise<void> {
  device.goOffline();
  await device.session.settings.update({ signature: 'Written offline' });
  await device.client.stop();
  await device.keyValueStore.multiRemove(getStoredKeys(device).filter((key) => key.startsWith('firebase:')));
  await device.restart();
}

describe('start-up', () => {
  it('opens offline on local data', async () => {
    const maya = await createMember();
    await maya.session.settings.update({ signature: 'Maya' });
    maya.goOffline();

    await maya.restart();

    await maya.session.settings.waitUntilLoaded();
    expect(maya.session.settings.store.getState().signature).toBe('Maya');
  });

  it('reports an unreadable keychain and recovers without erasing', async () => {
    const maya = await createMember();
    maya.secureStore.shouldFail = () => true;
    await maya.restart();
    expect(getStatus(maya)).toBe('failed');

    maya.secureStore.shouldFail = () => false;
    await maya.client.start();

    expect(getStatus(maya)).toBe('signedIn');
  });

  it('drops keychain entries that outlived a reinstall', async () => {
    const maya = await createMember();
    await maya.client.stop();
    maya.keyValueStore.entries.clear();

    await maya.restart();

    expect([getStatus(maya), getStoredKeys(maya)]).toEqual(['signedOut', []]);
  });

  it('erases data and the Firebase user that came from a backup without the keychain', async () => {
    const maya = await createMember();
    await maya.client.stop();
    maya.secureStore.entries.clear();

    await maya.restart();

    expect([getStatus(maya), getStoredKeys(maya)]).toEqual(['signedOut', []]);
  });
});

describe('a lost session', () => {
  it('asks the same member to sign in again', async () => {
    const maya = await createMember();

    await loseSessionWithQueuedChange(maya);

    expect(maya.client.store.getState()).toEqual({
      status: 'signedOut',
      reason: 'sessionExpired',
      loginEmail: maya.account.loginEmail,
    });
  });

  it('follows a 401 that a refreshed token does not resolve', async () => {
    const maya = await createMember();
    maya.fetch = async () => new Response('{}', { status: 401 });

    await expect(maya.session.api.callOperation('listDevices', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(await waitForStatus(maya, 'signedOut')).toMatchObject({ reason: 'sessionExpired' });
  });

  it('replays the queued changes when the same member signs in, as one device', async () => {
    const maya = await createMember();
    await loseSessionWithQueuedChange(maya);
    maya.goOnline();

    await signIn(maya, maya.account);

    await maya.waitUntilReplayed();
    expect((await loadPreferences(backend.firestore, maya.account.memberId)).signature).toBe(
      'Written offline',
    );
    expect((await maya.session.api.callOperation('listDevices', {})).devices).toHaveLength(1);
  });

  it('erases the data when another member signs in', async () => {
    const [maya, stranger] = await Promise.all([createMember(), createMember()]);
    await loseSessionWithQueuedChange(maya);
    maya.goOnline();

    await signIn(maya, stranger.account);

    expect(getStoredKeys(maya).filter((key) => key.includes(maya.account.memberId))).toEqual([]);
  });

  it('still erases a device that was revoked meanwhile', async () => {
    const maya = await createMember();
    const { deviceId } = maya.session.identity;
    await loseSessionWithQueuedChange(maya);
    await backend.firestore.doc(`devices/${deviceId}`).update({ status: 'revoked' });

    maya.goOnline();

    await expect.poll(() => maya.client.store.getState()).toMatchObject({ reason: 'revoked' });
    expect(getStoredKeys(maya)).toEqual([]);
  });
});

describe('a refused request', () => {
  it('erases nothing while the device is not marked revoked', async () => {
    const maya = await createMember();
    await backend.firestore.doc(`devices/${maya.session.identity.deviceId}`).delete();

    await expect(maya.session.api.callOperation('listDevices', {})).rejects.toMatchObject({
      code: 'no-access',
    });
    await maya.restart();

    expect(getStatus(maya)).toBe('signedIn');
  });
});

describe('signing out', () => {
  it('revokes the device on the server', async () => {
    const maya = await createMember();
    const { deviceId } = maya.session.identity;

    await maya.client.signOut();

    expect((await backend.firestore.doc(`devices/${deviceId}`).get()).get('status')).toBe('revoked');
    expect(maya.client.store.getState()).toEqual({ status: 'signedOut', reason: null, loginEmail: null });
  });

  describe('while offline', () => {
    async function signOutOffline(): Promise<{ maya: MemberDevice; deviceId: string }> {
      const maya = await createMember();
      const { deviceId } = maya.session.identity;
      maya.goOffline();
      await maya.client.signOut();
      return { maya, deviceId };
    }

    it('erases everything but the sign-out token', async () => {
      const { maya, deviceId } = await signOutOffline();

      expect(getStoredKeys(maya)).toEqual([`waxwing.signOutToken.${deviceId}`]);
    });

    it('revokes the device when the network returns after a restart', async () => {
      const { maya, deviceId } = await signOutOffline();
      await maya.restart();

      maya.goOnline();

      await waitUntil(() => getStoredKeys(maya).length === 0);
      expect((await backend.firestore.doc(`devices/${deviceId}`).get()).get('status')).toBe('revoked');
    });
  });

  it('erases cached files and reminders', async () => {
    const maya = await createMember();
    const startAt = Date.now() + DAY_MS;
    await maya.session.calendar.createEvent(
      buildEventForm({ startAt, endAt: startAt + HOUR_MS, reminderMin: 5 }),
    );
    maya.goOffline();
    await maya.session.files.uploadFile(await maya.createLocalFile('Plan.txt', 'The launch plan'));
    await waitUntil(
      () => maya.notifications.scheduled.size > 0 && listDeviceFiles(maya, 'documents').length > 0,
    );

    await maya.client.signOut();

    expect([maya.notifications.scheduled.size, listDeviceFiles(maya, 'documents')]).toEqual([0, []]);
  });

  it('is finished by the next start after a crash', async () => {
    const maya = await createMember();
    maya.keyValueStore.shouldFail = (operation, key) => operation === 'write' && key.startsWith('waxwing/');
    await maya.client.signOut();
    maya.keyValueStore.shouldFail = () => false;

    await maya.restart();

    expect([getStatus(maya), getStoredKeys(maya)]).toEqual(['signedOut', []]);
  });
});
