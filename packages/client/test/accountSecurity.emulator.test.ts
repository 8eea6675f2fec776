import { DAY_MS, limits, MINUTE_MS } from '@waxwing/core/limits';
import {
  getStatus,
  getSubjects,
  loseNextResponse,
  resetBackend,
  waitForStatus,
} from '@waxwing/dev/testing/accountSteps';
import { readTextFile, uploadTextFile } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { startTestDevice, type MemberDevice, type TestDevice } from '@waxwing/dev/testing/testDevice';
import {
  addDevice,
  createTestWorkspace,
  receiveLoginCode,
  startPendingDevice,
  TEST_PASSPHRASE,
} from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const NEW_PASSPHRASE = 'lantern orchard velvet';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

async function createMember(): Promise<MemberDevice> {
  return (await createTestWorkspace(backend)).devices[0];
}

function startNewDevice({ account }: MemberDevice): Promise<TestDevice> {
  return startPendingDevice(backend, account.loginEmail, 'New phone');
}

function getAlertKinds({ session }: TestDevice): string[] {
  return session.settings.securityAlerts.store.getState().alerts.map(({ kind }) => kind);
}

const getKeyId = ({ session }: TestDevice): string => session.keyring.ownKey.keyId;

describe('settings', () => {
  it('syncs a display name that was changed offline', async () => {
    const {
      devices: [maya, dana],
    } = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
    maya.goOffline();
    await maya.session.settings.setDisplayName(' Maya Lind ');

    maya.goOnline();

    await expect.poll(() => dana.session.members.get(maya.account.memberId)?.displayName).toBe('Maya Lind');
  });

  it('merges preferences that two devices changed', async () => {
    const phone = await createMember();
    const tablet = await addDevice(phone);
    tablet.goOffline();
    await tablet.session.settings.update({ notifyChat: false });
    await phone.session.settings.update({ signature: 'Maya' });

    tablet.goOnline();

    await expect
      .poll(() => phone.session.settings.store.getState())
      .toEqual({ signature: 'Maya', notifyMail: true, notifyChat: false, notifyReminders: true });
  });
});

describe('devices', () => {
  it('announces a new device to the others and to the login address', async () => {
    const phone = await createMember();

    const tablet = await addDevice(phone);

    await expect.poll(() => getAlertKinds(phone)).toEqual(['device-verified']);
    await expect
      .poll(() => getSubjects(backend, phone.account.loginEmail))
      .toContain('A new device signed in to your Waxwing account');
    expect(getAlertKinds(tablet)).toEqual([]);
  });

  it('keeps a dismissed alert dismissed after a restart', async () => {
    const phone = await createMember();
    await addDevice(phone);
    const { securityAlerts } = phone.session.settings;
    await securityAlerts.dismiss((await waitUntil(() => securityAlerts.store.getState().alerts[0])).id);

    await phone.restart();
    await addDevice(phone, 'Third device');

    await expect
      .poll(() => phone.session.settings.securityAlerts.store.getState().alerts)
      .toMatchObject([{ deviceName: 'Third device' }]);
  });

  it('erases a device that another one revokes', async () => {
    const phone = await createMember();
    const tablet = await addDevice(phone);

    await phone.session.api.callOperation('revokeDevice', { deviceId: tablet.session.identity.deviceId });

    expect(await waitForStatus(tablet, 'signedOut')).toMatchObject({ reason: 'revoked' });
    expect([...tablet.keyValueStore.entries.keys(), ...tablet.secureStore.entries.keys()]).toEqual([]);
  });
});

describe('changing the passphrase', () => {
  it('needs the current one', async () => {
    const { credentials } = (await createMember()).client;

    await expect(credentials.changePassphrase('not the passphrase', NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
  });

  it('works after a pending device has used up its attempts', async () => {
    const phone = await createMember();
    const { client } = await startNewDevice(phone);
    for (let attemptCount = 0; attemptCount < limits.passphraseAttemptsPerHour; attemptCount++) {
      await expect(client.restoreKeys('not the passphrase')).rejects.toMatchObject({
        code: 'passphrase-incorrect',
      });
    }

    const changing = phone.client.credentials.changePassphrase(TEST_PASSPHRASE, NEW_PASSPHRASE);

    await expect(changing).resolves.toBeUndefined();
  });

  it('leaves only the new one working, even when the response is lost', async () => {
    const phone = await createMember();
    loseNextResponse(phone, 'setPassphrase');
    await expect(
      phone.client.credentials.changePassphrase(TEST_PASSPHRASE, NEW_PASSPHRASE),
    ).rejects.toMatchObject({ code: 'offline' });
    const tablet = await startNewDevice(phone);

    await expect(tablet.client.restoreKeys(TEST_PASSPHRASE)).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
    await tablet.client.restoreKeys(NEW_PASSPHRASE);

    expect(getKeyId(tablet)).toBe(getKeyId(phone));
  });

  it('lets a signed-in device set a forgotten one with a login code', async () => {
    const phone = await createMember();
    const { credentials } = phone.client;
    const code = await receiveLoginCode(backend, phone.account.loginEmail, credentials.requestPassphraseCode);

    await credentials.resetPassphrase(code, NEW_PASSPHRASE);

    const tablet = await startNewDevice(phone);
    await tablet.client.restoreKeys(NEW_PASSPHRASE);
    expect(getKeyId(tablet)).toBe(getKeyId(phone));
  });

  it('refuses a code that was sent for signing in', async () => {
    const { client, account } = await createMember();
    const code = await receiveLoginCode(backend, account.loginEmail, () =>
      client.requestLoginCode(account.loginEmail),
    );

    await expect(client.credentials.resetPassphrase(code, NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });
});

describe('the recovery code', () => {
  it('is offered after Key Setup, and restores the same key however it is typed', async () => {
    const phone = await createMember();
    expect(phone.client.credentials.recoveryOffer.getState().isOpen).toBe(true);
    const recoveryCode = await phone.client.credentials.createRecoveryCode();
    const tablet = await startNewDevice(phone);

    await tablet.client.recoverKeys(recoveryCode.toLowerCase().replaceAll('-', ' '), NEW_PASSPHRASE);

    expect(getKeyId(tablet)).toBe(getKeyId(phone));
  });

  it('works once', async () => {
    const phone = await createMember();
    const recoveryCode = await phone.client.credentials.createRecoveryCode();
    await (await startNewDevice(phone)).client.recoverKeys(recoveryCode, NEW_PASSPHRASE);

    const { client } = await startNewDevice(phone);

    await expect(client.recoverKeys(recoveryCode, NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'recovery-code-incorrect',
    });
  });

  it('needs the passphrase once the offer has closed', async () => {
    const { credentials } = (await createMember()).client;

    credentials.closeRecoveryOffer();

    await expect(credentials.createRecoveryCode()).rejects.toMatchObject({ code: 'passphrase-incorrect' });
  });
});

describe('changing the login address', () => {
  async function changeAddress({ client: { credentials } }: MemberDevice, loginEmail: string): Promise<void> {
    const code = await receiveLoginCode(backend, loginEmail, () =>
      credentials.requestLoginAddressCode(TEST_PASSPHRASE, loginEmail),
    );
    await credentials.changeLoginAddress(TEST_PASSPHRASE, loginEmail, code);
  }

  it('moves sign-in to the new address and tells the old one', async () => {
    const maya = await createMember();

    await changeAddress(maya, 'maya@moved.example');

    expect(getStatus(await startPendingDevice(backend, 'maya@moved.example'))).toBe('needsPassphrase');
    await (await startTestDevice(backend)).client.requestLoginCode(maya.account.loginEmail);
    await expect
      .poll(() => getSubjects(backend, maya.account.loginEmail).slice(1).sort())
      .toEqual(['No Waxwing account uses this address', 'Your Waxwing sign-in email was changed']);
  });

  it('revokes a device that signed in with a code to the old address', async () => {
    const maya = await createMember();
    const pendingDevice = await startNewDevice(maya);

    await changeAddress(maya, 'maya@safe.example');

    expect(await waitForStatus(pendingDevice, 'signedOut')).toMatchObject({ reason: 'revoked' });
  });

  it('needs the passphrase', async () => {
    const { credentials } = (await createMember()).client;

    await expect(
      credentials.requestLoginAddressCode('not the passphrase', 'x@moved.example'),
    ).rejects.toMatchObject({ code: 'passphrase-incorrect' });
  });

  it('refuses the address of another account', async () => {
    const [maya, stranger] = await Promise.all([createMember(), createMember()]);

    await expect(changeAddress(maya, stranger.account.loginEmail)).rejects.toMatchObject({
      code: 'login-address-in-use',
    });
  });

  it('refuses an address that Waxwing hosts', async () => {
    const maya = await createMember();

    await expect(changeAddress(maya, maya.account.email)).rejects.toMatchObject({
      code: 'login-address-hosted',
    });
  });
});

describe('a key reset', () => {
  async function requestReset(member: MemberDevice): Promise<TestDevice> {
    const device = await startNewDevice(member);
    await device.client.requestKeyReset();
    return device;
  }

  async function approveReset(
    { session: { api } }: MemberDevice,
    { account: { memberId } }: MemberDevice,
  ): Promise<void> {
    const { accounts } = await api.callOperation('listMemberAccounts', {});
    const deviceId = accounts.find((account) => account.memberId === memberId)?.keyReset?.deviceId ?? '';
    await api.callOperation('approveKeyReset', { memberId, deviceId });
  }

  async function createTeam(): Promise<{ maya: MemberDevice; dana: MemberDevice }> {
    const { devices } = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
    return { maya: devices[0], dana: devices[1] };
  }

  const isReady = async ({ client }: TestDevice): Promise<boolean | undefined> =>
    (await client.getKeyReset())?.isReady;

  it('waits 7 days where there is no other admin', async () => {
    const device = await requestReset(await createMember());

    await backend.advanceTime(limits.unapprovedKeyResetDelayMs - MINUTE_MS);
    await expect(device.client.completeKeyReset(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'key-reset-not-ready',
    });
    await backend.advanceTime(MINUTE_MS);

    expect(await isReady(device)).toBe(true);
  });

  it('sends a push to the member’s signed-in device', async () => {
    const phone = await createMember();
    await phone.session.chat.push.requestPermission();
    const device = backend.firestore.doc(`devices/${phone.session.identity.deviceId}`);
    const token = await waitUntil(async () => (await device.get()).get('pushToken') as string | null);

    await requestReset(phone);

    expect(backend.push.pushes.at(-1)).toMatchObject({ token, payload: { title: 'New message' } });
  });

  it('notifies the member and the admins, and never proceeds without approval', async () => {
    const { maya, dana } = await createTeam();

    const device = await requestReset(dana);
    await backend.advanceTime(30 * DAY_MS);

    await expect
      .poll(() => [getAlertKinds(dana), getAlertKinds(maya)])
      .toEqual([['key-reset-requested'], ['key-reset-requested']]);
    expect(await isReady(device)).toBe(false);
  });

  it('revokes the old devices and changes the key 24 hours after approval', async () => {
    const { maya, dana } = await createTeam();
    await maya.session.keyring.pins.ensurePin(dana.account.memberId);
    const device = await requestReset(dana);
    await approveReset(maya, dana);
    await backend.advanceTime(DAY_MS - MINUTE_MS);
    expect(await isReady(device)).toBe(false);
    await backend.advanceTime(MINUTE_MS);

    await device.client.completeKeyReset(NEW_PASSPHRASE);

    expect(await waitForStatus(dana, 'signedOut')).toMatchObject({ reason: 'revoked' });
    await expect.poll(() => maya.session.keyring.pins.getKeyStatus(dana.account.memberId)).toBe('changed');
  });

  it('lets an owner share a file again once they accept the new key', async () => {
    const { maya, dana } = await createTeam();
    const { memberId } = dana.account;
    const { files, keyring } = maya.session;
    const fileId = await uploadTextFile(maya, 'Plan.txt', 'The launch plan');
    await files.share(fileId, [memberId]);
    await maya.waitUntilReplayed();
    const device = Object.assign(await requestReset(dana), { account: dana.account });
    backend.clock.offsetMs = -DAY_MS;
    await approveReset(maya, dana);
    backend.clock.offsetMs = 0;
    await device.client.completeKeyReset(NEW_PASSPHRASE);
    await waitUntil(() => keyring.pins.getKeyStatus(memberId) === 'changed');

    await keyring.pins.acceptKey(memberId, getKeyId(device));
    await files.share(fileId, [memberId]);

    await waitUntil(() => device.session.files.records.get(fileId)?.blob);
    expect(await readTextFile(device, fileId)).toBe('The launch plan');
  });

  it('cannot be approved by the admin whose keys it resets', async () => {
    const maya = await createMember();
    await requestReset(maya);

    await expect(approveReset(maya, maya)).rejects.toMatchObject({ code: 'no-access' });
  });

  it('is cancelled by a signed-in device, which revokes the device that asked', async () => {
    const maya = await createMember();
    const device = await requestReset(maya);

    await maya.session.api.callOperation('cancelKeyReset', {});

    expect(await waitForStatus(device, 'signedOut')).toMatchObject({ reason: 'revoked' });
    expect((await maya.session.api.callOperation('getAccountSecurity', {})).keyReset).toBeNull();
  });

  it('cannot be completed by a device other than the one that asked', async () => {
    const maya = await createMember();
    await requestReset(maya);
    await backend.advanceTime(limits.unapprovedKeyResetDelayMs);

    const { client } = await startNewDevice(maya);

    await expect(client.completeKeyReset(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'key-reset-not-ready',
    });
  });
});
