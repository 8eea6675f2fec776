import { randomUUID } from 'node:crypto';
import type { WorkspaceForm } from '@waxwing/core/auth/forms';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import { publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import { getStatus, getSubjects, loseNextResponse, resetBackend } from '@waxwing/dev/testing/accountSteps';
import { startDirectCaller } from '@waxwing/dev/testing/directCaller';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { startTestDevice, type TestDevice } from '@waxwing/dev/testing/testDevice';
import { receiveLoginCode, startPendingDevice, TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';
import { authenticate } from 'mailauth';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

function buildForm(fields: Partial<WorkspaceForm> = {}): WorkspaceForm {
  const subdomain = `alder-${randomUUID().slice(0, 8)}`;
  const profile = { displayName: 'Maya Okafor', localPart: 'maya', loginEmail: `maya@${subdomain}.example` };
  return { name: 'Alder Works', subdomain, customDomain: '', ...profile, ...fields };
}

async function requestWorkspace(
  form = buildForm(),
): Promise<{ device: TestDevice; form: WorkspaceForm; code: string }> {
  const device = await startTestDevice(backend);
  const code = await receiveLoginCode(backend, form.loginEmail, () =>
    device.client.requestWorkspaceCode(form),
  );
  return { device, form, code };
}

/** Leaves the creator's device at Key Setup. */
async function createWorkspace(
  fields?: Partial<WorkspaceForm>,
): Promise<{ device: TestDevice; form: WorkspaceForm }> {
  const { device, form, code } = await requestWorkspace(buildForm(fields));
  await device.client.createWorkspace(form, code);
  return { device, form };
}

async function requestCode(): Promise<{
  device: TestDevice;
  loginEmail: string;
  code: string;
  wrongCode: string;
}> {
  const { loginEmail } = (await createWorkspace()).form;
  const device = await startTestDevice(backend);
  const code = await receiveLoginCode(backend, loginEmail, () => device.client.requestLoginCode(loginEmail));
  return { device, loginEmail, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function countErrorCodes(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(requests)) {
    const code = result.status === 'fulfilled' ? 'ok' : (result.reason as { code: string }).code;
    counts[code] = (counts[code] ?? 0) + 1;
  }
  return counts;
}

describe('creating a workspace', () => {
  it('makes the creator an admin at the default subdomain, even with an own domain', async () => {
    const { device, form } = await createWorkspace({ customDomain: 'alder.example' });

    await device.client.setUpKeys(TEST_PASSPHRASE);

    const { members, identity } = device.session;
    expect(await members.fetch(identity.memberId)).toMatchObject({
      role: 'admin',
      status: 'active',
      email: `maya@${form.subdomain}.waxwing.example`,
    });
  });

  it.each(['', '   ', 'x'.repeat(61)])('refuses the name "%s"', async (name) => {
    const { client } = await startTestDevice(backend);

    await expect(client.requestWorkspaceCode(buildForm({ name }))).rejects.toMatchObject({
      code: 'invalid-input',
      details: { paths: ['name'] },
    });
  });

  it.each([
    ['subdomain-taken', { subdomain: 'support' }],
    ['login-address-hosted', { loginEmail: 'maya@birch.waxwing.example' }],
    ['domain-not-allowed', { customDomain: 'birch.waxwing.example' }],
  ])('refuses with %s', async (code, fields) => {
    const { client } = await startTestDevice(backend);

    await expect(client.requestWorkspaceCode(buildForm(fields))).rejects.toMatchObject({ code });
  });

  it('refuses a taken subdomain', async () => {
    const { subdomain } = (await createWorkspace()).form;

    await expect(requestWorkspace(buildForm({ subdomain }))).rejects.toMatchObject({
      code: 'subdomain-taken',
    });
  });

  it('gives a subdomain that two people asked for to one of them', async () => {
    const first = await requestWorkspace();
    const second = await requestWorkspace(buildForm({ subdomain: first.form.subdomain }));

    const counts = await countErrorCodes(
      [first, second].map(({ device, form, code }) => device.client.createWorkspace(form, code)),
    );

    expect(counts).toEqual({ ok: 1, 'subdomain-taken': 1 });
  });

  it('reveals that a login address has an account only after its code', async () => {
    const { loginEmail } = (await createWorkspace()).form;

    const { device, form, code } = await requestWorkspace(buildForm({ loginEmail }));

    await expect(device.client.createWorkspace(form, code)).rejects.toMatchObject({
      code: 'login-address-in-use',
    });
  });

  it('repeats a request whose response was lost', async () => {
    const { device, form, code } = await requestWorkspace();
    loseNextResponse(device, 'createWorkspace');
    await expect(device.client.createWorkspace(form, code)).rejects.toMatchObject({ code: 'offline' });

    await device.client.createWorkspace(form, code);

    expect(getStatus(device)).toBe('needsKeySetup');
  });

  it('leads to Key Setup through sign-in when the app ended before storing the account', async () => {
    const { device, form, code } = await requestWorkspace();
    device.secureStore.shouldFail = (operation) => operation === 'write';
    await expect(device.client.createWorkspace(form, code)).rejects.toMatchObject({
      code: 'device-storage-failed',
    });

    expect(getStatus(await startPendingDevice(backend, form.loginEmail))).toBe('needsKeySetup');
  });
});

describe('login codes', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const { device, loginEmail, code } = await requestCode();

    await device.client.verifyLoginCode(`  ${loginEmail.toUpperCase()} `, code);

    expect(device.client.store.getState()).toEqual({
      status: 'needsKeySetup',
      loginEmail,
      workspaceName: 'Alder Works',
    });
  });

  it('accepts the right code after a wrong one', async () => {
    const { device, loginEmail, code, wrongCode } = await requestCode();
    await expect(device.client.verifyLoginCode(loginEmail, wrongCode)).rejects.toMatchObject({
      code: 'code-incorrect',
    });

    await device.client.verifyLoginCode(loginEmail, code);

    expect(getStatus(device)).toBe('needsKeySetup');
  });

  it('refuses a code after ten minutes', async () => {
    const { device, loginEmail, code } = await requestCode();

    await backend.advanceTime(limits.loginCodeLifetimeMs);

    await expect(device.client.verifyLoginCode(loginEmail, code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  it('refuses a code that another device used', async () => {
    const { device, loginEmail, code } = await requestCode();
    await device.client.verifyLoginCode(loginEmail, code);

    const { client } = await startTestDevice(backend);

    await expect(client.verifyLoginCode(loginEmail, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  describe('after seven parallel guesses', () => {
    let loginEmail: string;
    let code: string;
    let counts: Record<string, number>;

    beforeAll(async () => {
      const { device, wrongCode, ...request } = await requestCode();
      ({ loginEmail, code } = request);
      counts = await countErrorCodes(
        Array.from({ length: 7 }, () => device.client.verifyLoginCode(loginEmail, wrongCode)),
      );
    });

    it('has checked five', () => {
      expect(counts).toEqual({ 'code-incorrect': 5, 'code-attempts-exceeded': 2 });
    });

    it('refuses the right code', async () => {
      const { client } = await startTestDevice(backend);

      await expect(client.verifyLoginCode(loginEmail, code)).rejects.toMatchObject({
        code: 'code-attempts-exceeded',
      });
    });
  });

  it('sends five of seven codes requested in parallel', async () => {
    const { client } = await startTestDevice(backend);

    const counts = await countErrorCodes(
      Array.from({ length: 7 }, () => client.requestLoginCode('parallel@outside.example')),
    );

    expect(counts).toEqual({ ok: 5, 'code-limit-reached': 2 });
  });

  it('sends twenty codes a day', async () => {
    const { client } = await startTestDevice(backend);
    for (let codeIndex = 0; codeIndex < limits.loginCodesPerDay; codeIndex++) {
      await client.requestLoginCode('daily@outside.example');
      backend.clock.offsetMs += HOUR_MS;
    }

    await expect(client.requestLoginCode('daily@outside.example')).rejects.toMatchObject({
      code: 'code-limit-reached',
    });
  });

  it('responds for an unknown address as for a known one', async () => {
    const { client } = await startTestDevice(backend);

    await client.requestLoginCode('nobody@outside.example');

    await expect(client.verifyLoginCode('nobody@outside.example', '123456')).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  });

  it('mails an unknown address that it has no account', async () => {
    const { client } = await startTestDevice(backend);

    await client.requestLoginCode('unknown@outside.example');

    expect(getSubjects(backend, 'unknown@outside.example')).toEqual(['No Waxwing account uses this address']);
  });

  it('reports an address that the relay refuses', async () => {
    const { client } = await startTestDevice(backend);
    backend.smtpSink.refusedRecipients.add('typo@outside.example');

    await expect(client.requestLoginCode('typo@outside.example')).rejects.toMatchObject({
      code: 'mail-not-delivered',
    });
  });

  it('signs the mail so that it passes DMARC', async () => {
    await publishOperatorRecords(backend.dns, backend.services);
    const { loginEmail } = (await requestWorkspace()).form;

    const { dmarc } = await authenticate(
      Buffer.from(backend.smtpSink.getMessagesTo(loginEmail)[0]?.raw ?? []),
      {
        ip: '192.0.2.1',
        sender: 'no-reply@waxwing.example',
        disableBimi: true,
        resolver: (hostname, recordType) => backend.dns.resolve(hostname, recordType) as Promise<string[][]>,
      },
    );

    expect(dmarc).toMatchObject({ status: { result: 'pass' } });
  });

  it('yields no token for the id of a verified device', async () => {
    const { device, form } = await createWorkspace();
    await device.client.setUpKeys(TEST_PASSPHRASE);
    const { loginEmail } = form;
    const caller = await startDirectCaller(backend);
    const code = await receiveLoginCode(backend, loginEmail, () =>
      caller.callOperation('requestLoginCode', { loginEmail }),
    );

    const claimedDevice = { id: device.session.identity.deviceId, name: '', platform: '' };
    const response = await caller.callOperation('verifyLoginCode', {
      loginEmail,
      code,
      device: claimedDevice,
    });

    expect(response).toEqual({ outcome: 'invalid-input', result: undefined });
  });
});

describe('Key Setup', () => {
  async function startSecondDevice(): Promise<TestDevice> {
    const { device, form } = await createWorkspace();
    await device.client.setUpKeys(TEST_PASSPHRASE);
    return startPendingDevice(backend, form.loginEmail);
  }

  it('refuses a passphrase under 12 characters', async () => {
    const { device } = await createWorkspace();

    await expect(device.client.setUpKeys('elevenchars')).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('resumes after a restart', async () => {
    const { device } = await createWorkspace();

    await device.restart();

    expect(getStatus(device)).toBe('needsKeySetup');
  });

  it('finishes after the app ended between the upload and the keychain', async () => {
    const { device } = await createWorkspace();
    loseNextResponse(device, 'setUpKeys');
    await expect(device.client.setUpKeys(TEST_PASSPHRASE)).rejects.toMatchObject({ code: 'offline' });
    await device.restart();

    await device.client.setUpKeys(TEST_PASSPHRASE);

    const { members, identity, keyring } = device.session;
    expect((await members.fetch(identity.memberId))?.keyId).toBe(keyring.ownKey.keyId);
  });

  it('never replaces keys that another device set up meanwhile', async () => {
    const { device, form } = await createWorkspace();
    const otherDevice = await startPendingDevice(backend, form.loginEmail);
    await device.client.setUpKeys(TEST_PASSPHRASE);

    await expect(otherDevice.client.setUpKeys('a different passphrase')).rejects.toMatchObject({
      code: 'keys-already-set-up',
    });
    expect(getStatus(otherDevice)).toBe('needsPassphrase');
  });

  it('stores nothing after a wrong passphrase', async () => {
    const device = await startSecondDevice();

    await expect(device.client.restoreKeys('not the passphrase')).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
    expect([...device.secureStore.entries.values()].join()).toContain('"keys":null');
  });

  it('signs out a device that has been pending for a day', async () => {
    const { client } = await startSecondDevice();
    await backend.advanceTime(limits.pendingDeviceLifetimeMs);

    await expect(client.restoreKeys(TEST_PASSPHRASE)).rejects.toMatchObject({ code: 'sign-in-expired' });

    expect(client.store.getState()).toMatchObject({ status: 'signedOut', reason: 'signInExpired' });
  });

  it('keeps a device pending for over a day during its key reset', async () => {
    const device = await startSecondDevice();
    await device.client.requestKeyReset();
    await backend.advanceTime(limits.pendingDeviceLifetimeMs);

    await device.client.restoreKeys(TEST_PASSPHRASE);

    expect(getStatus(device)).toBe('signedIn');
  });

  it('checks ten of twelve parallel passphrase guesses', async () => {
    const { client } = await startSecondDevice();
    await expect(client.restoreKeys('not the passphrase')).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });

    const counts = await countErrorCodes(
      Array.from({ length: 11 }, () => client.restoreKeys('not the passphrase')),
    );

    expect(counts).toEqual({ 'passphrase-incorrect': 9, 'passphrase-attempts-exceeded': 2 });
  });
});
