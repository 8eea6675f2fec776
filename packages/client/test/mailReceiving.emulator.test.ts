import { gzipSync } from 'node:zlib';

import { getListKey } from '@waxwing/client/mail/threadIndex';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { limits } from '@waxwing/core/limits';
import { devServerConfig } from '@waxwing/dev/fakes/serverConfig';
import { postInboundMail, receiveMail } from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

const AMIR = 'Amir Khan <amir@khan.example>';

const backend = await startTestBackend();
const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
  .devices;
afterEach(() => {
  backend.dns.isTimingOut = false;
});
afterAll(() => backend.stop());

async function countStored(subject: string): Promise<number> {
  return (await backend.firestore.collection('mailMessages').where('subject', '==', subject).get()).size;
}

function postMessage(raw: Uint8Array, secret?: string): Promise<Response> {
  return postInboundMail(backend, { recipient: maya.account.email }, gzipSync(raw), secret);
}

describe('authentication', () => {
  it('passes a message whose SPF and DKIM both align', async () => {
    expect(await receiveMail(backend, maya, { from: AMIR, subject: 'Both' })).toMatchObject({
      authVerdict: 'pass',
      phishFlag: false,
      folder: 'inbox',
    });
  });

  it('reports the verdict none for a message that passes DMARC by DKIM alone', async () => {
    const envelope = { from: 'list@forwarder.example', to: maya.account.email };

    expect(await receiveMail(backend, maya, { from: AMIR, subject: 'Forwarded', envelope })).toMatchObject({
      authVerdict: 'none',
      isAuthenticated: true,
    });
  });

  it('reports the verdict none for a domain without a DMARC record', async () => {
    const message = await receiveMail(backend, maya, {
      from: 'a@plain.example',
      subject: 'Plain',
      authentication: 'none',
    });

    expect(message).toMatchObject({ authVerdict: 'none', phishFlag: false });
  });

  it('fails a forged message, whatever its Authentication-Results header says', async () => {
    const headers = {
      'Authentication-Results': `${devServerConfig.mailHost}; spf=pass; dkim=pass; dmarc=pass`,
    };

    const message = await receiveMail(backend, maya, {
      from: 'a@bank.example',
      subject: 'Forged',
      authentication: 'fail',
      headers,
    });

    expect(message).toMatchObject({ authVerdict: 'fail', folder: 'inbox' });
  });

  it('moves a DMARC reject to spam', async () => {
    const message = await receiveMail(backend, maya, {
      from: 'a@strict.example',
      subject: 'Rejected',
      authentication: 'fail',
      dmarcPolicy: 'reject',
    });

    expect(message.folder).toBe('spam');
  });

  it('fails a message with two From headers', async () => {
    const raw = 'From: amir@khan.example\r\nFrom: a@bank.example\r\nSubject: Two senders\r\n\r\nHi\r\n';

    expect((await receiveMail(backend, maya, { from: AMIR, subject: 'Two senders', raw })).authVerdict).toBe(
      'fail',
    );
  });

  it('defers delivery during a DNS timeout', async () => {
    backend.dns.isTimingOut = true;

    await expect(
      backend.deliverMail({ from: AMIR, to: maya.account.email, subject: 'Timeout' }),
    ).rejects.toMatchObject({ responseCode: 451 });
  });
});

describe('the look-alike check', () => {
  it('flags a contact’s name at another domain', async () => {
    await maya.session.contacts.records.create({
      name: 'Lena Berg',
      emails: ['lena@berg.example'],
      phones: [],
      company: '',
      notes: '',
    });
    await maya.waitUntilReplayed();

    const message = await receiveMail(backend, maya, {
      from: 'Lena Berg <lena@free.example>',
      subject: 'Gift cards',
    });

    expect(message).toMatchObject({
      phishFlag: true,
      phishWarning: { expectedAddress: 'lena@berg.example' },
    });
  });

  it.each<[string, (address: string) => string]>([
    ['name has swapped letters', () => 'Dana Whitfeild <ceo@free.example>'],
    ['address is in the display name', (address) => `"Ask ${address}" <desk@free.example>`],
    ['address is at a look-alike domain', (address) => address.replace('@', '@x')],
  ])('names the member whose %s', async (subject, buildFrom) => {
    const message = await receiveMail(backend, maya, { from: buildFrom(dana.account.email), subject });

    expect(message.phishWarning?.memberId).toBe(dana.account.memberId);
  });

  it('flags mail that claims the workspace’s domain without passing', async () => {
    const from = `it@${getAddressDomain(maya.account.email)}`;

    expect(
      (await receiveMail(backend, maya, { from, subject: 'Reset', authentication: 'none' })).phishFlag,
    ).toBe(true);
  });

  it('ends the warning on a sender’s earlier mail once the address is trusted', async () => {
    const from = 'Dana Whitfield <dana@home.example>';
    const earlier = await receiveMail(backend, maya, { from, subject: 'From home' });
    const latest = await receiveMail(backend, maya, { from, subject: 'From home again' });

    await maya.session.mail.senders.trustSender(latest);

    expect(earlier.phishFlag).toBe(true);
    await expect.poll(() => maya.session.mail.messages.get(earlier.id)?.phishFlag).toBe(false);
  });

  it('does not flag later mail from a trusted address', async () => {
    const from = 'Dana Whitfield <dana@travel.example>';
    await maya.session.mail.senders.trustSender(
      await receiveMail(backend, maya, { from, subject: 'Abroad' }),
    );
    await maya.waitUntilReplayed();

    const later = await receiveMail(backend, maya, { from, subject: 'Still abroad' });

    expect(later.phishFlag).toBe(false);
  });

  it('flags a member’s new name', async () => {
    await maya.session.settings.setDisplayName('Maya Lindqvist');
    await maya.waitUntilReplayed();

    const message = await receiveMail(backend, maya, {
      from: 'Maya Lindqvist <m@free.example>',
      subject: 'New name',
    });

    expect(message.phishWarning?.memberId).toBe(maya.account.memberId);
  });
});

describe('storage', () => {
  it('holds neither the text nor an attachment’s name in plaintext', async () => {
    const attachments = [{ filename: 'merger.txt', content: 'Terms' }];
    const { id } = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Private',
      text: 'Confidential',
      attachments,
    });

    const documents = await backend.firestore.getAll(
      backend.firestore.doc(`mailMessages/${id}`),
      backend.firestore.doc(`mailBodies/${id}`),
    );

    expect(JSON.stringify(documents.map((document) => document.data()))).not.toMatch(/Confidential|merger/);
  });

  it('keeps one copy of a repeated delivery', async () => {
    const raw = Buffer.from('From: a@plain.example\r\nMessage-ID: <twice@x>\r\nSubject: Twice\r\n\r\nHi');

    const responses = await Promise.all([postMessage(raw), postMessage(raw)]);

    expect([...responses.map(({ status }) => status), await countStored('Twice')]).toEqual([200, 200, 1]);
  });

  it('stores a copy for each member of a shared address', async () => {
    const address = `info@${getAddressDomain(maya.account.email)}`;
    const route = {
      address,
      workspaceId: maya.account.workspaceId,
      memberIds: [maya.account.memberId, dana.account.memberId],
    };
    await backend.firestore.collection('mailAddresses').doc(encodeURIComponent(address)).set(route);

    await backend.deliverMail({ from: AMIR, to: address, subject: 'Shared', text: 'Hi' });

    expect(await countStored('Shared')).toBe(2);
  });

  it('threads a reply that names only its parent', async () => {
    const root = await receiveMail(backend, maya, { from: AMIR, subject: 'Root', messageId: '<1@x>' });
    await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Child',
      messageId: '<2@x>',
      inReplyTo: '<1@x>',
    });

    const grandchild = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Grandchild',
      inReplyTo: '<2@x>',
    });

    expect(grandchild.threadId).toBe(root.threadId);
  });

  it('threads a reply that arrives before its root', async () => {
    const reply = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Early reply',
      references: '<late@x>',
    });

    const root = await receiveMail(backend, maya, {
      from: AMIR,
      subject: 'Late root',
      messageId: '<late@x>',
    });

    expect(root.threadId).toBe(reply.threadId);
  });

  it('deletes the body and the attachments when Trash is emptied', async () => {
    const { mail } = dana.session;
    const { id, threadId } = await receiveMail(backend, dana, {
      from: AMIR,
      subject: 'Bin',
      attachments: [{ filename: 'a.txt', content: 'A' }],
    });
    const [attachment] = (await mail.bodies.read(id)).attachments;
    await mail.moveThreads({ folder: 'inbox', threadIds: [threadId] }, 'trash');

    await mail.emptyFolder('trash');
    await dana.waitUntilReplayed();

    const documents = await backend.firestore.getAll(
      backend.firestore.doc(`mailBodies/${id}`),
      backend.firestore.doc(`blobs/${attachment?.blob.blobId}`),
    );
    expect(documents.map(({ exists }) => exists)).toEqual([false, false]);
  });

  it('deletes nothing for another member', async () => {
    const { id } = await receiveMail(backend, maya, { from: AMIR, subject: 'Not yours' });

    await dana.session.api.callOperation('deleteMail', { messageIds: [id] });

    expect(await countStored('Not yours')).toBe(1);
  });
});

describe('refusals', () => {
  it('refuses a request without the MTA’s secret', async () => {
    expect((await postMessage(Buffer.from('Subject: A\r\n\r\n'), 'guess')).status).toBe(401);
  });

  it('refuses an unknown recipient', async () => {
    const to = `nobody@${getAddressDomain(maya.account.email)}`;

    await expect(backend.deliverMail({ from: AMIR, to })).rejects.toMatchObject({ responseCode: 550 });
  });

  it('refuses a message that inflates past 36 MB', async () => {
    expect((await postMessage(new Uint8Array(limits.inboundMessageBytes + 1))).status).toBe(413);
  });

  it('defers mail for a member who has no keys yet', async () => {
    await maya.session.admin.inviteMember({
      displayName: 'Noor Haddad',
      localPart: 'noor',
      loginEmail: 'noor@home.example',
      role: 'member',
    });
    const to = `noor@${getAddressDomain(maya.account.email)}`;

    await expect(backend.deliverMail({ from: AMIR, to, text: 'Welcome' })).rejects.toMatchObject({
      responseCode: 451,
    });
  });

  it('defers mail for a workspace more than 10% over its quota', async () => {
    const {
      devices: [device],
    } = await createTestWorkspace(backend);
    await receiveMail(backend, device, {
      from: AMIR,
      subject: 'Fills it',
      attachments: [{ filename: 'a.txt', content: 'A'.repeat(111) }],
    });
    await backend.firestore
      .doc(`workspaces/${device.account.workspaceId}`)
      .update({ storageQuotaBytes: 100 });

    await expect(
      backend.deliverMail({ from: AMIR, to: device.account.email, text: 'More' }),
    ).rejects.toMatchObject({ responseCode: 451 });
  });
});

describe('push', () => {
  beforeAll(() => dana.session.chat.push.requestPermission());

  it('carries no content', async () => {
    await waitUntil(async () =>
      (await backend.firestore.doc(`devices/${dana.session.identity.deviceId}`).get()).get('pushToken'),
    );

    await receiveMail(backend, dana, { from: AMIR, subject: 'Ping' });

    expect(backend.push.pushes.at(-1)?.payload).toEqual({ title: 'New message' });
  });

  it('is not sent for spam', async () => {
    const pushCount = backend.push.pushes.length;

    await receiveMail(backend, dana, {
      from: 'a@strict.example',
      subject: 'Silent',
      authentication: 'fail',
      dmarcPolicy: 'reject',
    });

    expect(backend.push.pushes).toHaveLength(pushCount);
  });
});

describe('on the device', () => {
  it('opens a body offline that was fetched in the background', async () => {
    const { id } = await receiveMail(backend, dana, {
      from: AMIR,
      subject: 'For the flight',
      text: 'Read me',
    });
    await waitUntil(() => dana.session.mail.bodies.readStored(id));
    dana.goOffline();
    await dana.restart();

    const { bodyHtml } = await dana.session.mail.bodies.read(id).finally(() => dana.goOnline());

    expect(bodyHtml).toContain('Read me');
  });

  it('shows the first inbox page and the counts before the records have loaded', async () => {
    await receiveMail(backend, maya, { from: AMIR, subject: 'Before the restart' });
    const counts = maya.session.mail.counts.getState();
    const { getItem } = maya.keyValueStore;
    maya.keyValueStore.getItem = (key) =>
      key.includes('records/mailMessages') ? new Promise(() => {}) : getItem(key);

    await maya.restart();

    const { mail } = maya.session;
    await waitUntil(() => mail.lists.getGroup(getListKey('inbox', 'all')).length > 0);
    expect([mail.messages.status.getState().isLoaded, mail.counts.getState()]).toEqual([false, counts]);
  });
});
