import type { Draft } from '@waxwing/client/mail/drafts';
import { limits, MB, MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import { UNDO_SEND_MS } from '@waxwing/core/mail/schema';
import { publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import { loseNextResponse } from '@waxwing/dev/testing/accountSteps';
import {
  loadOutboxEntry,
  receiveMail,
  sendMail,
  waitForMail,
  waitForMailStatus,
  writeDraft,
} from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import type { CapturedMail } from '@waxwing/dev/smtp/smtpSink';
import { resumeOverdueDeliveries } from '@waxwing/functions/mail/outbound/deliveryJob';
import { authenticate, type DNSResolver } from 'mailauth';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

const AMIR = 'amir@northwind.example';

const backend = await startTestBackend();
await publishOperatorRecords(backend.dns, backend.services);
const [maya, dana, yuki] = (
  await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Yuki Sato'] })
).devices;
afterEach(() => {
  backend.clock.offsetMs = 0;
  backend.smtpSink.failTemporarily(0);
  backend.smtpSink.refusedRecipients.clear();
});
afterAll(() => backend.stop());

function getRelayed(subject: string): CapturedMail[] {
  return backend.smtpSink.messages.filter(({ parsed }) => parsed.subject === subject);
}

function waitForRelayed(subject: string): Promise<CapturedMail> {
  return waitUntil(() => getRelayed(subject)[0]);
}

async function queueWhileRelayIsDown(subject: string): Promise<string> {
  backend.smtpSink.failTemporarily();
  const draft = await writeDraft(maya, { to: [AMIR], subject });
  await maya.session.mail.outbox.send(draft, { sendAt: Date.now() });
  await maya.waitUntilReplayed();
  await backend.jobs.runDueJobs();
  return draft.id;
}

describe('mail to an outside address', () => {
  it('arrives with a DKIM signature that passes DMARC', async () => {
    await sendMail(maya, { to: [AMIR], subject: 'Signed', bodyHtml: '<p>Grüße</p><p>Maya</p>' });

    const { raw, sender } = await waitForRelayed('Signed');
    const resolver = backend.dns.resolve as DNSResolver;
    const { dmarc } = await authenticate(Buffer.from(raw), { ip: '127.0.0.1', sender, resolver });

    expect(dmarc && dmarc.alignment?.dkim.result).toBe('waxwing.example');
  });

  it('has a plain-text part', async () => {
    await sendMail(maya, { to: [AMIR], subject: 'Plain', bodyHtml: '<p>Hi <b>Amir</b></p><p>Bye</p>' });

    expect((await waitForRelayed('Plain')).parsed.text?.trim()).toBe('Hi Amir\nBye');
  });

  it('threads a reply by its headers', async () => {
    const original = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Quote',
      messageId: '<b@northwind.example>',
      references: '<a@northwind.example>',
    });

    await sendMail(maya, await maya.session.mail.drafts.createReply(original.id, 'reply', '1 May'));

    expect((await waitForRelayed('Re: Quote')).parsed).toMatchObject({
      inReplyTo: '<b@northwind.example>',
      references: '<a@northwind.example> <b@northwind.example>',
    });
  });

  it('forwards the attachments', async () => {
    const original = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Terms',
      attachments: [{ filename: 'terms.txt', content: 'Net 30' }],
    });
    const draft = await maya.session.mail.drafts.createReply(original.id, 'forward', '1 May');

    await sendMail(maya, { ...draft, to: ['lena@harbor.example'] });

    const [attachment] = (await waitForRelayed('Fwd: Terms')).parsed.attachments;
    expect([attachment?.filename, Buffer.from(attachment?.content as ArrayBuffer).toString()]).toEqual([
      'terms.txt',
      'Net 30',
    ]);
  });

  it('names a Bcc recipient only in the SMTP envelope', async () => {
    await sendMail(maya, { to: [AMIR], bcc: ['secret@harbor.example'], subject: 'Blind' });

    const { raw, recipients } = await waitForRelayed('Blind');
    expect(recipients).toEqual([AMIR, 'secret@harbor.example']);
    expect(Buffer.from(raw).toString()).not.toContain('secret@');
  });

  it('keeps a line break in the subject from becoming a header', async () => {
    await sendMail(maya, { to: [AMIR], subject: 'Hello\r\nX-Injected: 1' });

    const { parsed } = await waitForRelayed('Hello X-Injected: 1');
    expect(parsed.headers.map(({ key }) => key)).not.toContain('x-injected');
  });

  it('leaves no key or content on the server once the relay has it', async () => {
    const { id } = await sendMail(maya, { to: [AMIR], subject: 'Forgotten' });

    expect(Object.keys(await loadOutboxEntry(backend, id)).sort()).toEqual(['expiresAt', 'ownerId', 'state']);
  });
});

describe('mail between members', () => {
  it('arrives end-to-end encrypted from a verified sender', async () => {
    await sendMail(maya, { to: [dana.account.email], subject: 'Encrypted' });

    expect(await waitForMail(dana, 'Encrypted')).toMatchObject({
      isEndToEndEncrypted: true,
      fromAddr: maya.account.email,
      authVerdict: 'pass',
    });
  });

  it('carries its attachment', async () => {
    const file = await maya.createLocalFile('plan.txt', Buffer.from('The plan'));
    const attachments = await maya.session.mail.drafts.uploadAttachments({ attachments: [] }, [file]);

    await sendMail(maya, { to: [dana.account.email], subject: 'Plan', attachments });

    const body = await dana.session.mail.bodies.read((await waitForMail(dana, 'Plan')).id);
    const contents = await Promise.all(
      body.attachments.map(({ blob }) => dana.session.blobs.downloadBytes(blob)),
    );
    expect(contents.map((bytes) => Buffer.from(bytes).toString())).toEqual(['The plan']);
  });

  it('sends the server no key', async () => {
    const draft = await writeDraft(maya, { to: [dana.account.email], subject: 'Private' });
    await maya.session.mail.outbox.send(draft, { sendAt: Date.now() + limits.scheduledSendMs / 2 });
    await maya.waitUntilReplayed();

    expect(await loadOutboxEntry(backend, draft.id)).toMatchObject({ bodyKey: null, outsideRecipients: [] });
  });

  it('leaves no trace of a Bcc recipient in another recipient’s copy', async () => {
    await sendMail(maya, { to: [dana.account.email], bcc: [yuki.account.email], subject: 'Quiet' });
    const { id } = await waitForMail(dana, 'Quiet');

    const documents = await backend.firestore.getAll(
      backend.firestore.doc(`mailMessages/${id}`),
      backend.firestore.doc(`mailBodies/${id}`),
    );

    const stored = JSON.stringify(documents.map((document) => document.data()));
    expect([stored.includes(yuki.account.email), stored.includes(yuki.account.memberId)]).toEqual([
      false,
      false,
    ]);
  });

  it('joins a member’s reply to the sent message’s thread', async () => {
    const sent = await sendMail(maya, { to: [dana.account.email], subject: 'Lunch' });
    const received = await waitForMail(dana, 'Lunch');

    await sendMail(dana, await dana.session.mail.drafts.createReply(received.id, 'reply', '1 May'));

    expect((await waitForMail(maya, 'Re: Lunch')).threadId).toBe(sent.threadId);
  });

  it('sends a body that is too large for a document', async () => {
    const html = `<p>${'Quarterly figures. '.repeat(MB / 19)}</p>`;
    const original = await receiveMail(backend, maya, { from: AMIR, subject: 'Long', html });
    const draft = await maya.session.mail.drafts.createReply(original.id, 'forward', '1 May');
    await sendMail(maya, { ...draft, to: [dana.account.email] });

    const { bodyHtml } = await dana.session.mail.bodies.read((await waitForMail(dana, 'Fwd: Long')).id);

    expect(bodyHtml.length).toBeGreaterThan(html.length);
  });
});

describe('undo and scheduled send', () => {
  it('holds a message for the undo period', async () => {
    const draft = await writeDraft(maya, { to: [AMIR], subject: 'Held' });
    await maya.session.mail.outbox.send(draft);
    await maya.waitUntilReplayed();
    await backend.jobs.runDueJobs();
    const countBefore = getRelayed('Held').length;

    await backend.advanceTime(UNDO_SEND_MS);

    expect([countBefore, getRelayed('Held').length]).toEqual([0, 1]);
  });

  it('sends nothing for a removed member whose cleanup has not run', async () => {
    const device = await addMember(maya, 'Leaving Member');
    await device.session.mail.outbox.send(await writeDraft(device, { to: [AMIR], subject: 'After leaving' }));
    await device.waitUntilReplayed();
    await backend.firestore.doc(`members/${device.account.memberId}`).update({ status: 'removed' });

    await backend.advanceTime(UNDO_SEND_MS);

    expect(getRelayed('After leaving')).toEqual([]);
  });

  it('resumes a message whose job was lost', async () => {
    const scheduleJob = vi.spyOn(backend.services.jobScheduler, 'scheduleJob').mockResolvedValue();
    await maya.session.mail.outbox.send(await writeDraft(maya, { to: [AMIR], subject: 'Resumed' }), {
      sendAt: 0,
    });
    await maya.waitUntilReplayed();
    scheduleJob.mockRestore();
    await backend.advanceTime(MINUTE_MS);

    await resumeOverdueDeliveries(backend.services);

    expect((await waitForRelayed('Resumed')).parsed.subject).toBe('Resumed');
  });

  describe('a cancelled message', () => {
    let draft: Draft;

    beforeAll(async () => {
      draft = await writeDraft(maya, { to: [AMIR], subject: 'Undone', bodyHtml: '<p>Oops</p>' });
      await maya.session.mail.outbox.send(draft, { sendAt: Date.now() + MINUTE_MS });
      await maya.waitUntilReplayed();
      await maya.session.mail.outbox.cancel(draft.id);
      await backend.advanceTime(2 * MINUTE_MS);
    });

    it('is the same draft again', async () => {
      expect(await maya.session.mail.drafts.open(draft.id)).toEqual(draft);
    });

    it('is not sent', () => {
      expect(getRelayed('Undone')).toEqual([]);
    });
  });

  it('sends the edited draft once after a cancel', async () => {
    const draft = await writeDraft(maya, { to: [AMIR], subject: 'Second try', bodyHtml: '<p>First</p>' });
    await maya.session.mail.outbox.send(draft, { sendAt: Date.now() + MINUTE_MS });
    await maya.session.mail.outbox.cancel(draft.id);

    await sendMail(maya, { ...draft, bodyHtml: '<p>Second</p>' });
    await backend.advanceTime(2 * MINUTE_MS);

    expect(getRelayed('Second try').map(({ parsed }) => parsed.text?.trim())).toEqual(['Second']);
  });

  it('refuses to cancel a message that was delivered', async () => {
    const { id } = await sendMail(maya, { to: [AMIR], subject: 'Gone' });

    await expect(maya.session.mail.outbox.cancel(id)).rejects.toMatchObject({
      code: 'mail-already-sent',
    });
  });

  it('refuses a time more than 30 days ahead', async () => {
    const draft = await writeDraft(maya, { to: [AMIR] });

    const sending = maya.session.mail.outbox.send(draft, {
      sendAt: Date.now() + limits.scheduledSendMs + MINUTE_MS,
    });

    await expect(sending).rejects.toMatchObject({ code: 'mail-schedule-too-far' });
  });
});

describe('delivery failures', () => {
  it('retries after 10 s, 60 s and 5 min, and then fails', async () => {
    const messageId = await queueWhileRelayIsDown('Down');
    const delaysSeconds: number[] = [];

    for (
      let entry = await loadOutboxEntry(backend, messageId);
      entry.state === 'active';
      entry = await loadOutboxEntry(backend, messageId)
    ) {
      const delayMs = Number(entry.dueAt) - backend.clock.now();
      delaysSeconds.push(Math.ceil(delayMs / (10 * SECOND_MS)) * 10);
      await backend.advanceTime(delayMs);
    }

    expect(delaysSeconds).toEqual([10, 60, 300]);
    await waitForMailStatus(maya, messageId, 'failed');
  });

  it('sends a failed message under its first Message-ID when the user retries', async () => {
    const messageId = await queueWhileRelayIsDown('Retried');
    await backend.advanceTime(7 * MINUTE_MS);
    const { providerMessageId } = await waitForMailStatus(maya, messageId, 'failed');
    backend.smtpSink.failTemporarily(0);

    await maya.session.mail.outbox.retry(messageId);

    expect((await waitForRelayed('Retried')).parsed.messageId).toBe(`<${providerMessageId}>`);
  });

  it('fails at once for a refused recipient, whom it names', async () => {
    backend.smtpSink.refusedRecipients.add('nobody@northwind.example');

    const message = await sendMail(maya, { to: [AMIR, 'nobody@northwind.example'], subject: 'Partly' });

    expect(message).toMatchObject({
      status: 'failed',
      failedRecipients: [{ address: 'nobody@northwind.example', isPermanent: true }],
    });
  });

  it('retries only those who did not receive it', async () => {
    backend.smtpSink.refusedRecipients.add('late@northwind.example');
    const { id } = await sendMail(maya, { to: [AMIR, 'late@northwind.example'], subject: 'Once each' });
    backend.smtpSink.refusedRecipients.clear();

    await maya.session.mail.outbox.retry(id);
    await waitForMailStatus(maya, id, 'sent');

    expect(getRelayed('Once each').map(({ recipients }) => recipients)).toEqual([
      [AMIR],
      ['late@northwind.example'],
    ]);
  });
});

describe('sending once', () => {
  it('ignores a double tap', async () => {
    const draft = await writeDraft(maya, { to: [AMIR], subject: 'Tapped' });

    await Promise.all([1, 2].map(() => maya.session.mail.outbox.send(draft, { sendAt: Date.now() })));
    await waitForMailStatus(maya, draft.id, 'sent');
    await maya.waitUntilReplayed();

    expect(getRelayed('Tapped')).toHaveLength(1);
  });

  it('sends one copy after a lost response', async () => {
    loseNextResponse(maya, 'sendMail');

    await sendMail(maya, { to: [AMIR], subject: 'Lost' });
    await maya.waitUntilReplayed();
    await backend.jobs.runDueJobs();

    expect(getRelayed('Lost')).toHaveLength(1);
  });

  it('sends one copy for a repeated job', async () => {
    const draft = await writeDraft(maya, { to: [AMIR], subject: 'Repeated' });
    await maya.session.mail.outbox.send(draft, { sendAt: Date.now() + MINUTE_MS });
    await maya.waitUntilReplayed();
    const outboxId: unknown = (await backend.firestore.doc(`mailMessages/${draft.id}`).get()).get('outboxId');
    await backend.jobs.scheduleJob({ name: 'deliverOutgoingMail', payload: { outboxId } }, Date.now());

    await backend.advanceTime(15 * MINUTE_MS);

    expect(getRelayed('Repeated')).toHaveLength(1);
  });

  it('sends a message that was queued offline before a restart', async () => {
    const draft = await writeDraft(yuki, { to: [AMIR], subject: 'Offline' });
    yuki.goOffline();
    await yuki.session.mail.outbox.send(draft, { sendAt: Date.now() });
    await yuki.restart();
    await waitForMailStatus(yuki, draft.id, 'queued');

    yuki.goOnline();

    expect(await waitForMailStatus(yuki, draft.id, 'sent')).toMatchObject({ folder: 'sent' });
  });
});

it('delivers at once when the SDK repeats a transaction that had committed', async () => {
  const draft = await writeDraft(maya, { to: ['repeat@outside.example'], subject: 'Repeated commit' });
  await backend.jobs.pause();
  await maya.session.mail.outbox.send(draft, { sendAt: 0 });
  await maya.waitUntilReplayed();
  const runTransaction = backend.firestore.runTransaction.bind(backend.firestore);
  const spy = vi.spyOn(backend.firestore, 'runTransaction').mockImplementation(async (update) => {
    await runTransaction(update);
    return runTransaction(update);
  });

  await backend.jobs.runDueJobs();
  spy.mockRestore();
  backend.jobs.resume();

  expect(backend.smtpSink.getMessagesTo('repeat@outside.example')).toHaveLength(1);
});
