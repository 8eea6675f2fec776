import type { ClientState } from '@waxwing/client/auth/client';
import { DAY_MS, limits, MINUTE_MS } from '@waxwing/core/limits';
import {
  createMember,
  getAlertKinds,
  getKeyId,
  resetBackend,
  startNewDevice,
  waitForStatus,
} from '@waxwing/dev/testing/accountSteps';
import { readTextFile, uploadTextFile } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice, TestDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

const NEW_PASSPHRASE = 'lantern orchard velvet';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

describe('a key reset', () => {
  async function requestReset(member: MemberDevice): Promise<TestDevice> {
    const device = await startNewDevice(backend, member);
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
    const device = await requestReset(await createMember(backend));

    await backend.advanceTime(limits.unapprovedKeyResetDelayMs - MINUTE_MS);
    await expect(device.client.completeKeyReset(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'key-reset-not-ready',
    });
    await backend.advanceTime(MINUTE_MS);

    expect(await isReady(device)).toBe(true);
  });

  it('sends a push to the member’s signed-in device', async () => {
    const phone = await createMember(backend);
    await phone.session.chat.push.requestPermission();
    const device = backend.firestore.doc(`devices/${phone.session.identity.deviceId}`);
    const token = await waitUntil(async () => (await device.get()).get('pushToken') as string | null);

    await requestReset(phone);

    expect(backend.push.pushes.at(-1)).toMatchObject({ token, payload: { title: 'New message' } });
  });

  describe('without approval', () => {
    let alertKinds: string[][];
    let isReadyAfterAMonth: boolean | undefined;

    beforeAll(async () => {
      const { maya, dana } = await createTeam();
      const device = await requestReset(dana);
      await backend.advanceTime(30 * DAY_MS);
      await waitUntil(() => getAlertKinds(dana).length && getAlertKinds(maya).length);
      alertKinds = [dana, maya].map(getAlertKinds);
      isReadyAfterAMonth = await isReady(device);
    });

    it('notifies the member and the admins', () => {
      expect(alertKinds).toEqual([['key-reset-requested'], ['key-reset-requested']]);
    });

    it('never proceeds', () => {
      expect(isReadyAfterAMonth).toBe(false);
    });
  });

  describe('with approval', () => {
    let isReadyEarly: boolean | undefined;
    let oldDeviceState: ClientState;
    let keyStatus: string;

    beforeAll(async () => {
      const { maya, dana } = await createTeam();
      const { memberId } = dana.account;
      await maya.session.keyring.pins.ensurePin(memberId);
      const device = await requestReset(dana);
      await approveReset(maya, dana);
      await backend.advanceTime(DAY_MS - MINUTE_MS);
      isReadyEarly = await isReady(device);
      await backend.advanceTime(MINUTE_MS);
      await device.client.completeKeyReset(NEW_PASSPHRASE);
      oldDeviceState = await waitForStatus(dana, 'signedOut');
      await maya.session.members.fetch(memberId);
      keyStatus = maya.session.keyring.pins.getKeyStatus(memberId);
    });

    it('waits 24 hours', () => {
      expect(isReadyEarly).toBe(false);
    });

    it('revokes the old devices', () => {
      expect(oldDeviceState).toMatchObject({ reason: 'revoked' });
    });

    it('shows other members a changed key', () => {
      expect(keyStatus).toBe('changed');
    });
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
    const maya = await createMember(backend);
    await requestReset(maya);

    await expect(approveReset(maya, maya)).rejects.toMatchObject({ code: 'no-access' });
  });

  describe('that a signed-in device cancels', () => {
    let requesterState: ClientState;
    let keyReset: unknown;

    beforeAll(async () => {
      const maya = await createMember(backend);
      const device = await requestReset(maya);
      await maya.session.api.callOperation('cancelKeyReset', {});
      requesterState = await waitForStatus(device, 'signedOut');
      keyReset = (await maya.session.api.callOperation('getAccountSecurity', {})).keyReset;
    });

    it('is no longer pending', () => {
      expect(keyReset).toBeNull();
    });

    it('revokes the device that requested it', () => {
      expect(requesterState).toMatchObject({ reason: 'revoked' });
    });
  });

  it('cannot be completed by a device other than the one that asked', async () => {
    const maya = await createMember(backend);
    await requestReset(maya);
    await backend.advanceTime(limits.unapprovedKeyResetDelayMs);

    const { client } = await startNewDevice(backend, maya);

    await expect(client.completeKeyReset(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'key-reset-not-ready',
    });
  });
});
