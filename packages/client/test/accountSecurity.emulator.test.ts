import { limits } from '@waxwing/core/limits';
import {
  createMember,
  getAlertKinds,
  getKeyId,
  getStatus,
  getSubjects,
  loseNextResponse,
  resetBackend,
  startNewDevice,
  waitForStatus,
} from '@waxwing/dev/testing/accountSteps';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { startTestDevice, type MemberDevice } from '@waxwing/dev/testing/testDevice';
import {
  addDevice,
  createTestWorkspace,
  receiveLoginCode,
  startPendingDevice,
  TEST_PASSPHRASE,
} from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

const NEW_PASSPHRASE = 'lantern orchard velvet';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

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
    const phone = await createMember(backend);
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
  describe('a new device', () => {
    let phone: MemberDevice;
    let alertKinds: { phone: string[]; tablet: string[] };

    beforeAll(async () => {
      phone = await createMember(backend);
      const tablet = await addDevice(phone);
      await waitUntil(() => getAlertKinds(phone).length);
      alertKinds = { phone: getAlertKinds(phone), tablet: getAlertKinds(tablet) };
    });

    it('raises an alert on the other devices only', () => {
      expect(alertKinds).toEqual({ phone: ['device-verified'], tablet: [] });
    });

    it('is reported to the login address', async () => {
      await expect
        .poll(() => getSubjects(backend, phone.account.loginEmail))
        .toContain('A new device signed in to your Waxwing account');
    });
  });

  it('keeps a dismissed alert dismissed after a restart', async () => {
    const phone = await createMember(backend);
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
    const phone = await createMember(backend);
    const tablet = await addDevice(phone);

    await phone.session.api.callOperation('revokeDevice', { deviceId: tablet.session.identity.deviceId });

    expect(await waitForStatus(tablet, 'signedOut')).toMatchObject({ reason: 'revoked' });
    expect([...tablet.keyValueStore.entries.keys(), ...tablet.secureStore.entries.keys()]).toEqual([]);
  });
});

describe('changing the passphrase', () => {
  it('needs the current one', async () => {
    const { credentials } = (await createMember(backend)).client;

    await expect(credentials.changePassphrase('not the passphrase', NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
  });

  it('works after a pending device has used up its attempts', async () => {
    const phone = await createMember(backend);
    const { client } = await startNewDevice(backend, phone);
    for (let attemptCount = 0; attemptCount < limits.passphraseAttemptsPerHour; attemptCount++) {
      await expect(client.restoreKeys('not the passphrase')).rejects.toMatchObject({
        code: 'passphrase-incorrect',
      });
    }

    const changing = phone.client.credentials.changePassphrase(TEST_PASSPHRASE, NEW_PASSPHRASE);

    await expect(changing).resolves.toBeUndefined();
  });

  it('leaves only the new one working, even when the response is lost', async () => {
    const phone = await createMember(backend);
    loseNextResponse(phone, 'setPassphrase');
    await expect(
      phone.client.credentials.changePassphrase(TEST_PASSPHRASE, NEW_PASSPHRASE),
    ).rejects.toMatchObject({ code: 'offline' });
    const tablet = await startNewDevice(backend, phone);

    await expect(tablet.client.restoreKeys(TEST_PASSPHRASE)).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
    await tablet.client.restoreKeys(NEW_PASSPHRASE);

    expect(getKeyId(tablet)).toBe(getKeyId(phone));
  });

  it('lets a signed-in device set a forgotten one with a login code', async () => {
    const phone = await createMember(backend);
    const { credentials } = phone.client;
    const code = await receiveLoginCode(backend, phone.account.loginEmail, credentials.requestPassphraseCode);

    await credentials.resetPassphrase(code, NEW_PASSPHRASE);

    const tablet = await startNewDevice(backend, phone);
    await tablet.client.restoreKeys(NEW_PASSPHRASE);
    expect(getKeyId(tablet)).toBe(getKeyId(phone));
  });

  it('refuses a code that was sent for signing in', async () => {
    const { client, account } = await createMember(backend);
    const code = await receiveLoginCode(backend, account.loginEmail, () =>
      client.requestLoginCode(account.loginEmail),
    );

    await expect(client.credentials.resetPassphrase(code, NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });
});

describe('the recovery code', () => {
  describe('after Key Setup', () => {
    let phone: MemberDevice;
    let isOffered: boolean;
    let keyId: string;
    let recoveryCode: string;

    beforeAll(async () => {
      phone = await createMember(backend);
      isOffered = phone.client.credentials.recoveryOffer.getState().isOpen;
      keyId = getKeyId(phone);
      recoveryCode = await phone.client.credentials.createRecoveryCode();
    });

    it('is offered', () => {
      expect(isOffered).toBe(true);
    });

    it('restores the same key however it is typed', async () => {
      const tablet = await startNewDevice(backend, phone);

      await tablet.client.recoverKeys(recoveryCode.toLowerCase().replaceAll('-', ' '), NEW_PASSPHRASE);

      expect(getKeyId(tablet)).toBe(keyId);
    });
  });

  it('works once', async () => {
    const phone = await createMember(backend);
    const recoveryCode = await phone.client.credentials.createRecoveryCode();
    await (await startNewDevice(backend, phone)).client.recoverKeys(recoveryCode, NEW_PASSPHRASE);

    const { client } = await startNewDevice(backend, phone);

    await expect(client.recoverKeys(recoveryCode, NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'recovery-code-incorrect',
    });
  });

  it('needs the passphrase once the offer has closed', async () => {
    const { credentials } = (await createMember(backend)).client;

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

  describe('to a free address', () => {
    let previousAddress: string;

    beforeAll(async () => {
      const maya = await createMember(backend);
      previousAddress = maya.account.loginEmail;
      await changeAddress(maya, 'maya@moved.example');
    });

    it('starts sign-in at the new address', async () => {
      expect(getStatus(await startPendingDevice(backend, 'maya@moved.example'))).toBe('needsPassphrase');
    });

    it('ends sign-in at the previous address', async () => {
      await (await startTestDevice(backend)).client.requestLoginCode(previousAddress);

      expect(getSubjects(backend, previousAddress)).toContain('No Waxwing account uses this address');
    });

    it('notifies the previous address', async () => {
      await expect
        .poll(() => getSubjects(backend, previousAddress))
        .toContain('Your Waxwing sign-in email was changed');
    });
  });

  it('revokes a device that signed in with a code to the old address', async () => {
    const maya = await createMember(backend);
    const pendingDevice = await startNewDevice(backend, maya);

    await changeAddress(maya, 'maya@safe.example');

    expect(await waitForStatus(pendingDevice, 'signedOut')).toMatchObject({ reason: 'revoked' });
  });

  it('needs the passphrase', async () => {
    const { credentials } = (await createMember(backend)).client;

    await expect(
      credentials.requestLoginAddressCode('not the passphrase', 'x@moved.example'),
    ).rejects.toMatchObject({ code: 'passphrase-incorrect' });
  });

  it('refuses the address of another account', async () => {
    const [maya, stranger] = await Promise.all([createMember(backend), createMember(backend)]);

    await expect(changeAddress(maya, stranger.account.loginEmail)).rejects.toMatchObject({
      code: 'login-address-in-use',
    });
  });

  it('refuses an address that Waxwing hosts', async () => {
    const maya = await createMember(backend);

    await expect(changeAddress(maya, maya.account.email)).rejects.toMatchObject({
      code: 'login-address-hosted',
    });
  });
});
