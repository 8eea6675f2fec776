import { randomBytes, randomUUID } from 'node:crypto';

import { getErrorCode } from '@waxwing/core/errors';
import { DAY_MS, limits, SECOND_MS } from '@waxwing/core/limits';
import { writeDraft } from '@waxwing/dev/testing/mail';
import { getFailures, getQueue } from '@waxwing/dev/testing/syncState';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { addMember, createTestWorkspace, receiveLoginCode } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());
afterEach(() => void (backend.clock.offsetMs = 0));

const [maya] = (await createTestWorkspace(backend)).devices;
const { api, mail } = maya.session;

/** Sends the requests in turn, and counts them by `accepted` or their error code. */
async function countOutcomes(
  requestCount: number,
  sendRequest: (requestIndex: number) => Promise<unknown>,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (let requestIndex = 0; requestIndex < requestCount; requestIndex++) {
    const outcome = await sendRequest(requestIndex).then(() => 'accepted', getErrorCode);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

const requestCode = (loginEmail: string): Promise<unknown> =>
  api.callOperation('requestLoginCode', { loginEmail });

describe('login codes for one address', () => {
  it('stop at the hourly limit when ten times as many are requested', async () => {
    const outcomes = await countOutcomes(10 * limits.loginCodesPerHour, () =>
      requestCode('hourly@khan.example'),
    );

    expect(outcomes).toEqual({ accepted: 5, 'code-limit-reached': 45 });
  });

  it('stop at the daily limit when ten times as many are requested over a day', async () => {
    const requestCount = 10 * limits.loginCodesPerDay;

    const outcomes = await countOutcomes(requestCount, (requestIndex) => {
      backend.clock.offsetMs = Math.floor((requestIndex / requestCount) * DAY_MS);
      return requestCode('daily@khan.example');
    });

    expect(outcomes).toEqual({ accepted: 20, 'code-limit-reached': 180 });
  });
});

describe('a login code', () => {
  async function receiveCode(): Promise<{
    code: string;
    wrongCode: string;
    verifyCode(typedCode: string): Promise<unknown>;
  }> {
    const { loginEmail } = (await addMember(maya, `Member${randomUUID().slice(0, 6)}`)).account;
    const code = await receiveLoginCode(backend, loginEmail, () => requestCode(loginEmail));
    const verifyCode = (typedCode: string): Promise<unknown> =>
      api.callOperation('verifyLoginCode', {
        loginEmail,
        code: typedCode,
        device: { id: randomUUID(), name: 'Phone', platform: 'ios' },
      });
    return { code, wrongCode: code === '000000' ? '000001' : '000000', verifyCode };
  }

  it('works at the last attempt, just before it expires', async () => {
    const { code, wrongCode, verifyCode } = await receiveCode();
    await countOutcomes(limits.loginCodeAttempts - 1, () => verifyCode(wrongCode));
    backend.clock.offsetMs = limits.loginCodeLifetimeMs - 30 * SECOND_MS;

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  it('is refused at ten times its lifetime', async () => {
    const { code, verifyCode } = await receiveCode();
    backend.clock.offsetMs = 10 * limits.loginCodeLifetimeMs;

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  it('stops at the attempt limit when ten times as many are made', async () => {
    const { wrongCode, verifyCode } = await receiveCode();

    const outcomes = await countOutcomes(10 * limits.loginCodeAttempts, () => verifyCode(wrongCode));

    expect(outcomes).toEqual({ 'code-incorrect': 5, 'code-attempts-exceeded': 45 });
  });
});

it('stops passphrase attempts at the hourly limit when ten times as many are made', async () => {
  const outcomes = await countOutcomes(10 * limits.passphraseAttemptsPerHour, () =>
    api.callOperation('deleteAccount', { verifier: randomBytes(32).toString('base64') }),
  );

  expect(outcomes).toEqual({ 'passphrase-incorrect': 10, 'passphrase-attempts-exceeded': 90 });
});

it('stops outside recipients at the hourly limit when ten times as many are addressed', async () => {
  const to = Array.from({ length: limits.recipientsPerMessage }, (_, index) => `reader${index}@list.example`);
  const messageCount = (10 * limits.outsideRecipientsPerHour) / to.length;

  for (let messageIndex = 0; messageIndex < messageCount; messageIndex++)
    await mail.outbox.send(await writeDraft(maya, { to }), { sendAt: 0 });

  const getFailureCodes = (): string[] => getFailures(maya).map(({ code }) => code);
  await expect
    .poll(getFailureCodes, { timeout: 480 * SECOND_MS })
    .toEqual(Array(45).fill('mail-hourly-limit'));
  expect(getQueue(maya)).toHaveLength(45);
  expect(backend.smtpSink.getMessagesTo('reader0@list.example')).toHaveLength(5);
});
