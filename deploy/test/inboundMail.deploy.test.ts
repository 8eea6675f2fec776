import { createHash, randomBytes } from 'node:crypto';
import path from 'node:path';
import { limits, MINUTE_MS } from '@waxwing/core/limits';
import { createOutsideSender, type OutsideMail } from '@waxwing/dev/smtp/outsideSender';
import { startBackgroundProcess, type BackgroundProcess } from '@waxwing/dev/support/childProcess';
import { repositoryRoot } from '@waxwing/dev/support/paths';
import { waitForMail } from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startFunctionsFrontend } from './functionsFrontend';
import { startPostfix } from './postfixServer';
import { startRspamd } from './rspamdServer';

const BULK_MESSAGE_COUNT = 1000;
const BULK_TIMEOUT_MS = 15 * MINUTE_MS;
/** When a retry finds the queue file still locked by the last attempt, Postfix waits a fixed 60 s. */
const RETRY_WAIT = { timeoutMs: 2.5 * MINUTE_MS };
/** The test string that every spam filter rates as spam. */
const GTUBE = 'XJS*C4JDBQADN1.NSBN3*2IDNEN*GTUBE-STANDARD-ANTI-UBE-TEST-EMAIL*C.34X';

const backend = await startTestBackend();
const frontend = await startFunctionsFrontend(backend.functionsUrl);
const rspamd = await startRspamd();
const { devices, mailDomain } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield'],
});
const [maya, dana] = devices;
const postfix = await startPostfix();
const deliverMail = createOutsideSender(postfix.port, backend.dns);
const settings = {
  RECEIVE_MAIL_URL: `${frontend.url}/receiveMail`,
  INBOUND_MAIL_SECRET: backend.services.config.inboundMailSecret,
  RSPAMD_URL: rspamd.url,
};

beforeEach(async ({ onTestFailed }) => {
  onTestFailed(async () => console.error((await postfix.readLog()).slice(-5000)));
  frontend.reset();
  await postfix.writeSettings(settings);
});

afterAll(async () => {
  await postfix.stop();
  await Promise.all([rspamd.stop(), frontend.stop(), backend.stop()]);
});

async function sendMail(mail: Partial<OutsideMail>): Promise<void> {
  await deliverMail({
    from: 'Amir Khan <amir@khanpartners.example>',
    to: maya.account.email,
    text: 'The signed contract follows tomorrow.',
    ...mail,
  });
}

/** Reads the server's copy, so that a test does not also depend on a device's sync. */
function waitForStoredMail({ account }: MemberDevice, subject: string): Promise<Record<string, unknown>> {
  const query = backend.firestore
    .collection('mailMessages')
    .where('ownerId', '==', account.memberId)
    .where('subject', '==', subject);
  return waitUntil(async () => (await query.get()).docs[0]?.data(), RETRY_WAIT);
}

function waitForLog(pattern: RegExp): Promise<boolean> {
  return waitUntil(async () => pattern.test(await postfix.readLog()), RETRY_WAIT);
}

describe('RCPT', () => {
  it('refuses an unknown recipient', async () => {
    await expect(sendMail({ to: `nobody@${mailDomain}` })).rejects.toMatchObject({
      command: 'RCPT TO',
      response: expect.stringMatching(/^550 5\.1\.1 /),
    });
  });

  it('refuses to relay', async () => {
    await expect(sendMail({ to: 'someone@outside.example' })).rejects.toMatchObject({
      command: 'RCPT TO',
      responseCode: 550,
    });
  });

  it('defers while the URL leads to no function', async () => {
    frontend.state.functionsUrl = `${backend.functionsUrl}/mistyped`;

    await expect(sendMail({})).rejects.toMatchObject({ command: 'RCPT TO', responseCode: 451 });
  });
});

describe('delivery', { timeout: 5 * MINUTE_MS }, () => {
  it('keeps SPF and DKIM valid', async () => {
    await sendMail({ subject: 'Signed', text: `.leading dot\ntrailing space \n${'x'.repeat(2000)}` });

    expect(await waitForStoredMail(maya, 'Signed')).toMatchObject({ authVerdict: 'pass', folder: 'inbox' });
  });

  it('stores a copy for each recipient', async () => {
    await sendMail({ subject: 'For both', to: [maya.account.email, dana.account.email] });

    const copies = await Promise.all([
      waitForStoredMail(maya, 'For both'),
      waitForStoredMail(dana, 'For both'),
    ]);
    expect(copies.map(({ ownerId }) => ownerId)).toEqual([maya.account.memberId, dana.account.memberId]);
  });

  it('accepts a bounce, whose sender is empty', async () => {
    await sendMail({ subject: 'Undeliverable', envelope: { from: '', to: maya.account.email } });

    expect(await waitForStoredMail(maya, 'Undeliverable')).toMatchObject({ folder: 'inbox' });
  });

  it('keeps a 25 MB attachment intact', async () => {
    const hashBytes = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');
    const content = randomBytes(limits.attachmentBytesPerMessage);

    await sendMail({ subject: 'Scans', attachments: [{ filename: 'scans.bin', content }] });
    await waitUntil(() => frontend.state.acknowledgedCount, { timeoutMs: 4 * MINUTE_MS });

    const { attachments } = await maya.session.mail.bodies.read((await waitForMail(maya, 'Scans')).id);
    const downloads = await Promise.all(
      attachments.map(({ blob }) => maya.session.blobs.downloadBytes(blob)),
    );
    expect(downloads.map(hashBytes)).toEqual([hashBytes(content)]);
  });

  it('bounces a message that the functions refuse', async () => {
    const attachments = Array.from({ length: limits.inboundPartCount + 1 }, () => ({ content: 'part' }));

    await sendMail({ subject: 'Too many parts', attachments });

    await expect.poll(postfix.readLog).toMatch(/dsn=5\.3\.4, status=bounced \(The message exceeds 1000 MIME/);
  });

  it.each([200, 404])('retries after a status %i that is not from the functions', async (status) => {
    frontend.state.deliveryStatus = status;

    await sendMail({ subject: `After ${status}` });
    await waitForLog(new RegExp(`status=deferred .*Status ${status} did not come from receiveMail`));
    frontend.reset();

    expect(await waitForStoredMail(maya, `After ${status}`)).toMatchObject({ folder: 'inbox' });
  });

  it('retries when the delivery program cannot start', async () => {
    frontend.state.deliveryStatus = 503;
    await sendMail({ subject: 'After a crash' });

    await postfix.removeSettings();
    await waitForLog(/status=deferred \(Command died with status/);
    await postfix.writeSettings(settings);
    frontend.reset();

    expect(await waitForStoredMail(maya, 'After a crash')).toMatchObject({ folder: 'inbox' });
  });
});

describe('the spam score', () => {
  it('moves spam to Spam, whatever its headers claim', async () => {
    await sendMail({ subject: 'Offer', text: GTUBE, headers: { 'X-Spam-Score': '-100', 'X-Spam': 'No' } });

    expect(await waitForStoredMail(maya, 'Offer')).toMatchObject({ folder: 'spam' });
  });

  it('is never read from a header', async () => {
    await sendMail({ subject: 'Invoice', headers: { 'X-Spam-Score': '100' } });

    expect(await waitForStoredMail(maya, 'Invoice')).toMatchObject({ folder: 'inbox' });
  });

  it('covers a sender whose address is not ASCII', async () => {
    const envelope = { from: '広告@khanpartners.example', to: maya.account.email };

    await sendMail({ subject: 'Second offer', text: GTUBE, envelope });

    expect(await waitForStoredMail(maya, 'Second offer')).toMatchObject({ folder: 'spam' });
  });

  it('is left out when Rspamd gives none', async () => {
    await postfix.writeSettings({ ...settings, RSPAMD_URL: backend.functionsUrl });

    await sendMail({ subject: 'Unscored', text: GTUBE });

    expect(await waitForStoredMail(maya, 'Unscored')).toMatchObject({ folder: 'inbox' });
  });

  it('makes no DNS query', async () => {
    await sendMail({ subject: 'Link', html: '<a href="https://shop.example/offer">Our offer</a>' });
    await waitForStoredMail(maya, 'Link');

    expect(rspamd.getDnsQueryCount()).toBe(0);
  });
});

describe('functions that stop and restart', () => {
  async function startFunctionsProcess(): Promise<BackgroundProcess> {
    const readyPattern = /Serving at (\S+)\.\n/;
    const functions = await startBackgroundProcess(
      process.execPath,
      [
        '--import=tsx',
        path.join(repositoryRoot, 'deploy/test/functionsProcess.ts'),
        backend.address.projectId,
      ],
      { readyPattern },
    );
    onTestFinished(() => functions.stop());
    frontend.state.functionsUrl = readyPattern.exec(functions.getOutput())?.[1] ?? '';
    return functions;
  }

  /** As a sending mail server does, it tries again after a 451. */
  function sendUntilAccepted(subject: string): Promise<boolean> {
    const trySending = (): Promise<boolean> =>
      sendMail({ subject, to: dana.account.email, authentication: 'none' }).then(
        () => true,
        (error: unknown) => {
          if ((error as { responseCode?: number }).responseCode === 451) return false;
          throw error;
        },
      );
    return waitUntil(trySending, { timeoutMs: BULK_TIMEOUT_MS });
  }

  function waitForAcknowledgements(count: number): Promise<boolean> {
    return waitUntil(() => frontend.state.acknowledgedCount >= count, { timeoutMs: BULK_TIMEOUT_MS });
  }

  it(`store each of ${BULK_MESSAGE_COUNT} messages exactly once`, { timeout: BULK_TIMEOUT_MS }, async () => {
    const subjects = Array.from({ length: BULK_MESSAGE_COUNT }, (_, index) => `Bulk ${index}`);
    await dana.stop();
    let functions = await startFunctionsProcess();
    frontend.state.lostResponseInterval = 10;

    const unsentSubjects = subjects.values();
    const senders = Array.from({ length: 4 }, async () => {
      for (const subject of unsentSubjects) await sendUntilAccepted(subject);
    });
    for (const progress of [0.25, 0.5, 0.75]) {
      await waitForAcknowledgements(BULK_MESSAGE_COUNT * progress);
      await functions.stop();
      functions = await startFunctionsProcess();
    }
    await Promise.all([...senders, waitForAcknowledgements(BULK_MESSAGE_COUNT)]);
    await waitUntil(async () => (await postfix.getQueueLength()) === 0, RETRY_WAIT);

    const stored = await backend.firestore.collection('mailMessages').select('subject').get();
    const storedSubjects = stored.docs.map((document) => document.get('subject') as string);
    expect(storedSubjects.filter((subject) => subject.startsWith('Bulk')).sort()).toEqual(subjects.sort());
  });
});
