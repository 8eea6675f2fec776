import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import type { AutoReplyForm } from '@waxwing/core/mail/autoReply';
import { EMPTY_RULE, type RuleFields } from '@waxwing/core/mail/rules';
import type { MailMessage } from '@waxwing/core/mail/schema';
import type { OutsideMail } from '@waxwing/dev/smtp/outsideSender';
import type { CapturedMail } from '@waxwing/dev/smtp/smtpSink';
import { postInboundMail, receiveMail, sendMail, waitForMail } from '@waxwing/dev/testing/mail';
import { createAlias } from '@waxwing/dev/testing/mailAliases';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { findOrCreateLabelId } from '@waxwing/functions/mail/organizing/labels';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterEach(() => void (backend.clock.offsetMs = 0));
afterAll(() => backend.stop());

const [maya, dana, yuki] = (
  await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Yuki Sato'] })
).devices;
const { mail } = maya.session;

function receiveFrom(from: string, fields: Partial<OutsideMail> = {}): Promise<MailMessage> {
  return receiveMail(backend, maya, { from, ...fields, subject: fields.subject ?? randomUUID() });
}

async function receiveFromMember(sender: typeof dana, subject: string = randomUUID()): Promise<MailMessage> {
  await sendMail(sender, { to: [maya.account.email], subject });
  return waitForMail(maya, subject);
}

async function postWithScore(sender: string, spamScore: string): Promise<MailMessage> {
  const subject = randomUUID();
  const recipient = maya.account.email;
  const raw = `From: ${sender}\r\nTo: ${recipient}\r\nSubject: ${subject}\r\n\r\nHello`;
  await postInboundMail(backend, { sender, recipient, spamScore }, gzipSync(raw));
  return waitForMail(maya, subject);
}

async function saveRule(fields: Partial<RuleFields>): Promise<string> {
  const ruleId = await mail.rules.save({ ...EMPTY_RULE, ...fields });
  await maya.waitUntilReplayed();
  return ruleId;
}

async function blockSender(sender: string): Promise<void> {
  await mail.blocks.block([sender]);
  await maya.waitUntilReplayed();
}

describe('labels', () => {
  it('stores a thread’s label on the server', async () => {
    const { id, threadId } = await receiveFrom('amir@khan.example');
    const labelId = await mail.labels.save({ name: 'Board', color: 'teal' });

    await mail.setThreadsLabel({ folder: 'inbox', threadIds: [threadId] }, labelId, true);

    await expect.poll(() => mail.messages.getConfirmed(id)?.labelIds).toEqual([labelId]);
  });

  it('refuses a second label whose name differs only in case', async () => {
    await mail.labels.save({ name: 'Travel', color: 'teal' });

    await expect(mail.labels.save({ name: 'TRAVEL', color: 'pink' })).rejects.toMatchObject({
      code: 'mail-label-exists',
    });
  });

  it('finds an existing label by name on the server', async () => {
    const labelId = await findOrCreateLabelId(backend.services, maya.account, { name: 'Clients' });

    expect(await findOrCreateLabelId(backend.services, maya.account, { name: ' clients' })).toBe(labelId);
  });

  it('deletes a rule together with the label that is its only action', async () => {
    const labelId = await mail.labels.save({ name: 'Old', color: 'teal' });
    const ruleId = await saveRule({ sender: 'old.example', labelId });

    await mail.labels.removeWithRules(labelId);

    expect(mail.rules.get(ruleId)).toBeUndefined();
  });
});

describe('rules', () => {
  it('labels, stars and archives matching mail', async () => {
    const labelId = await mail.labels.save({ name: 'Tax', color: 'blue' });
    await saveRule({ sender: 'tax.example', labelId, starred: true, destination: 'archive' });

    expect(await receiveFrom('office@tax.example')).toMatchObject({
      folder: 'archive',
      starred: true,
      labelIds: [labelId],
    });
  });

  it('applies to a member’s mail', async () => {
    await saveRule({ subject: 'weekly report', destination: 'trash' });

    expect((await receiveFromMember(dana, 'Weekly report 3')).folder).toBe('trash');
  });

  it('stops applying once deleted', async () => {
    await mail.rules.remove(await saveRule({ sender: 'gone.example', destination: 'trash' }));
    await maya.waitUntilReplayed();

    expect((await receiveFrom('a@gone.example')).folder).toBe('inbox');
  });

  it('never takes forged mail out of Spam', async () => {
    await saveRule({ sender: 'bank.example', destination: 'archive' });

    expect(
      (await receiveFrom('a@bank.example', { authentication: 'fail', dmarcPolicy: 'reject' })).folder,
    ).toBe('spam');
  });

  it('applies to the inbox on request', async () => {
    const { id } = await receiveFrom('a@earlier.example');

    await mail.rules.applyToInbox({ ...EMPTY_RULE, sender: 'earlier.example', destination: 'archive' });

    expect(mail.messages.get(id)?.folder).toBe('archive');
  });
});

describe('spam', () => {
  it.each([
    ['pest@pests.example', 'pest+1@pests.example'],
    ['junk.example', 'a@mail.junk.example'],
  ])('gets mail that the block of %s covers', async (pattern, from) => {
    await blockSender(pattern);

    expect((await receiveFrom(from)).folder).toBe('spam');
  });

  it('gets a blocked member’s mail', async () => {
    await blockSender(yuki.account.email);

    expect((await receiveFromMember(yuki)).folder).toBe('spam');
  });

  it('exempts members when a parent of their domain is blocked', async () => {
    await blockSender(backend.services.config.serviceDomain);

    expect((await receiveFromMember(dana)).folder).toBe('inbox');
  });

  it.each([
    ['6', 'spam'],
    ['5.9', 'inbox'],
    ['-2', 'inbox'],
  ])('files the MTA’s score %s in %s', async (score, folder) => {
    expect((await postWithScore('a@scored.example', score)).folder).toBe(folder);
  });

  it('ignores a score in a header', async () => {
    const headers = { 'X-Spam-Score': '99', 'X-Spam-Status': 'Yes, score=99', 'X-Spam': 'Yes' };

    expect((await receiveFrom('a@headers.example', { headers })).folder).toBe('inbox');
  });
});

describe('snooze', () => {
  async function snoozeNewMail(delayMs: number): Promise<string> {
    const { id, threadId } = await receiveFrom('amir@khan.example');
    const selection = { folder: 'inbox', threadIds: [threadId] } as const;
    await mail.setThreadsRead(selection, true);
    await mail.snoozeThreads(selection, Date.now() + delayMs);
    await maya.waitUntilReplayed();
    return id;
  }

  it('returns a thread to the inbox, unread, at its time', async () => {
    const id = await snoozeNewMail(HOUR_MS);

    await backend.advanceTime(HOUR_MS);

    await expect.poll(() => mail.messages.get(id)).toMatchObject({ folder: 'inbox', read: false });
  });

  it('keeps a thread whose time is later', async () => {
    const [, laterId] = [await snoozeNewMail(HOUR_MS), await snoozeNewMail(DAY_MS)];

    await backend.advanceTime(HOUR_MS);

    expect((await mail.messages.fetch(laterId))?.folder).toBe('snoozed');
  });

  it('leaves a thread that was archived meanwhile', async () => {
    const id = await snoozeNewMail(HOUR_MS);
    await mail.messages.update(id, { folder: 'archive' });
    await maya.waitUntilReplayed();

    await backend.advanceTime(HOUR_MS);

    expect((await mail.messages.fetch(id))?.folder).toBe('archive');
  });
});

describe('the auto-reply', () => {
  async function saveAutoReply(fields: Partial<AutoReplyForm> = {}): Promise<void> {
    await mail.autoReplies.save({
      isEnabled: true,
      text: 'Back on <Monday>',
      startAt: 0,
      endAt: null,
      ...fields,
    });
    await maya.waitUntilReplayed();
  }

  async function getRepliesTo(address: string): Promise<CapturedMail[]> {
    await backend.jobs.runDueJobs();
    return backend.smtpSink.getMessagesTo(address);
  }

  beforeEach(() => saveAutoReply());

  it('follows RFC 3834', async () => {
    const { providerMessageId } = await receiveFrom('ann@first.example', {
      subject: 'Lunch',
      replyTo: 'other@first.example',
    });

    expect(await getRepliesTo('ann@first.example')).toMatchObject([
      {
        sender: '',
        parsed: {
          from: { address: maya.account.email },
          subject: 'Auto: Lunch',
          inReplyTo: `<${providerMessageId}>`,
          text: expect.stringContaining('Back on <Monday>'),
          headers: expect.arrayContaining([
            expect.objectContaining({ key: 'auto-submitted', value: 'auto-replied' }),
          ]),
        },
      },
    ]);
  });

  it.each([
    [6, 1],
    [8, 2],
  ])('answers a sender who writes again after %i days %i times', async (dayCount, replyCount) => {
    const sender = `day${dayCount}@again.example`;
    await receiveFrom(sender);
    await backend.advanceTime(dayCount * DAY_MS);

    await receiveFrom(sender);

    expect(await getRepliesTo(sender)).toHaveLength(replyCount);
  });

  it.each<[string, Partial<OutsideMail>]>([
    ['list', { list: { id: 'news.never.example' } }],
    ['automatic', { headers: { 'Auto-Submitted': 'auto-replied' } }],
    ['bcc', { envelope: { from: 'bcc@never.example', to: maya.account.email }, to: 'someone@never.example' }],
  ])('does not answer %s mail', async (name, fields) => {
    await receiveFrom(`${name}@never.example`, fields);

    expect(await getRepliesTo(`${name}@never.example`)).toEqual([]);
  });

  it('does not answer spam', async () => {
    await postWithScore('spammer@never.example', '20');

    expect(await getRepliesTo('spammer@never.example')).toEqual([]);
  });

  it('does not answer a forged sender', async () => {
    await receiveFrom('victim@never.example', { authentication: 'fail' });

    expect(await getRepliesTo('bounce@forger.example')).toEqual([]);
  });

  it('does not answer mail to a group', async () => {
    const { address } = await createAlias(maya, { localPart: 'info', members: [maya], groupName: 'Info' });

    await receiveFrom('group@never.example', { to: address });

    expect(await getRepliesTo('group@never.example')).toEqual([]);
  });

  it.each([
    ['early', { startAt: Date.now() + DAY_MS }],
    ['late', { endAt: Date.now() - DAY_MS }],
  ])('does not answer mail that is too %s for its dates', async (name, dates) => {
    await saveAutoReply(dates);

    await receiveFrom(`${name}@never.example`);

    expect(await getRepliesTo(`${name}@never.example`)).toEqual([]);
  });

  it('answers a member in the thread of their message', async () => {
    const { threadId } = await sendMail(dana, { to: [maya.account.email], subject: 'Are you in?' });

    expect(await waitForMail(dana, 'Auto: Are you in?')).toMatchObject({ threadId, folder: 'inbox' });
  });
});
