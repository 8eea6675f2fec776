import type { ImapAccount, MailImport } from '@waxwing/core/transfer/schema';
import { buildRawMail, FAKE_IMAP_ACCOUNT } from '@waxwing/dev/fakes/imapServer';
import { findFreePorts, LOOPBACK_HOST } from '@waxwing/dev/support/ports';
import { startDovecot } from '@waxwing/dev/testing/dovecot';
import { waitForMail } from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitForImport } from '@waxwing/dev/testing/transfer';
import { ImapFlow } from 'imapflow';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createImapConnector, type ImapTarget } from '../src/services/imapConnector';

const dovecot = await startDovecot();
const connector = createImapConnector(dovecot.certificate);

/** The import refuses loopback, so its target is redirected there after the check. */
function toLoopbackTarget(account: ImapAccount): ImapTarget {
  return { ...account, address: LOOPBACK_HOST, port: dovecot.ports[account.security] };
}

const backend = await startTestBackend({
  services: { imapConnector: { connect: (target) => connector.connect(toLoopbackTarget(target)) } },
});
const [maya] = (await createTestWorkspace(backend)).devices;
const mailClient = new ImapFlow({
  host: LOOPBACK_HOST,
  port: dovecot.ports.tls,
  secure: true,
  servername: FAKE_IMAP_ACCOUNT.host,
  tls: { ca: dovecot.certificate },
  auth: { user: FAKE_IMAP_ACCOUNT.user, pass: FAKE_IMAP_ACCOUNT.password },
  logger: false,
});

afterAll(async () => {
  mailClient.close();
  await backend.stop();
  await dovecot.stop();
});

async function importAccount(fields: Partial<ImapAccount> = {}): Promise<MailImport> {
  return waitForImport(maya, await maya.session.transfer.importAccount({ ...FAKE_IMAP_ACCOUNT, ...fields }));
}

describe('an import from Dovecot', () => {
  const INTERNAL_DATE = Date.UTC(2020, 5, 1, 12);
  let report: MailImport;

  beforeAll(async () => {
    await mailClient.connect();
    for (const path of [['Sent'], ['Empty'], ['Entwürfe'], ['Kunden', 'Müller'], ['Kunden', 'Trash']])
      await mailClient.mailboxCreate(path);
    await mailClient.append('INBOX', buildRawMail('Plan'), ['\\Flagged']);
    await mailClient.append('INBOX', buildRawMail('Deleted'), ['\\Deleted']);
    await mailClient.append('Sent', buildRawMail('Re: Plan', { References: '<Plan@khanpartners.example>' }), [
      '\\Seen',
    ]);
    await mailClient.append(
      'Kunden.Müller',
      buildRawMail('Undated', { Date: '' }),
      [],
      new Date(INTERNAL_DATE),
    );
    await mailClient.append('Entwürfe', buildRawMail('Half done'), ['\\Draft']);
    await mailClient.append('Kunden.Trash', buildRawMail('Waste contract'));
    report = await importAccount();
  });

  it('reports every message', () => {
    expect(report).toMatchObject({
      status: 'done',
      progress: 1,
      importedCount: 5,
      skipped: [{ reason: 'deleted', count: 1, examples: ['Deleted'] }],
    });
  });

  it('keeps the date and the flags', async () => {
    expect(await waitForMail(maya, 'Plan')).toMatchObject({
      folder: 'inbox',
      read: false,
      starred: true,
      receivedAt: Date.UTC(2024, 2, 5, 9, 30),
    });
  });

  it('keeps a thread across folders', async () => {
    const { threadId } = await waitForMail(maya, 'Plan');

    expect(await waitForMail(maya, 'Re: Plan')).toMatchObject({ threadId, folder: 'sent', read: true });
  });

  it("uses the server's date for a message without one", async () => {
    expect((await waitForMail(maya, 'Undated')).receivedAt).toBe(INTERNAL_DATE);
  });

  it('turns another folder into a label', async () => {
    const { labelIds } = await waitForMail(maya, 'Undated');

    await expect
      .poll(() => labelIds.map((id) => maya.session.mail.labels.get(id)?.name))
      .toEqual(['Kunden/Müller']);
  });

  it('does not treat a nested folder as special because of its name', async () => {
    expect((await waitForMail(maya, 'Waste contract')).folder).toBe('archive');
  });

  it('keeps a draft editable', async () => {
    const { id } = await waitForMail(maya, 'Half done');

    expect((await maya.session.mail.drafts.open(id)).bodyHtml).toBe('<p>Hello</p>');
  });

  it('leaves unread mail unread on the server', async () => {
    expect(await mailClient.status('INBOX', { unseen: true })).toMatchObject({ unseen: 2 });
  });

  it('makes no duplicates when repeated over STARTTLS', async () => {
    expect(await importAccount({ security: 'starttls' })).toMatchObject({
      importedCount: 0,
      duplicateCount: 5,
    });
  });
});

describe('the IMAP connector', () => {
  const target = toLoopbackTarget(FAKE_IMAP_ACCOUNT);

  it('reports a wrong password', async () => {
    await expect(connector.connect({ ...target, password: 'wrong' })).rejects.toMatchObject({
      code: 'imap-login-refused',
    });
  });

  it('reports a closed port as unreachable', async () => {
    const { port } = await findFreePorts(['port']);

    await expect(connector.connect({ ...target, port })).rejects.toMatchObject({ code: 'imap-unreachable' });
  });

  it('refuses an untrusted certificate', async () => {
    await expect(createImapConnector().connect(target)).rejects.toMatchObject({ code: 'imap-insecure' });
  });

  it.each(['tls', 'starttls'] as const)(
    'refuses a certificate for another host over %s',
    async (security) => {
      const otherTarget = toLoopbackTarget({ ...FAKE_IMAP_ACCOUNT, host: 'imap.other.example', security });

      await expect(connector.connect(otherTarget)).rejects.toMatchObject({ code: 'imap-insecure' });
    },
  );

  it('refuses a server without STARTTLS', async () => {
    const plainServer = await startDovecot({ hasTls: false });
    onTestFinished(() => plainServer.stop());

    const connecting = connector.connect({
      ...target,
      security: 'starttls',
      port: plainServer.ports.starttls,
    });

    await expect(connecting).rejects.toMatchObject({ code: 'imap-insecure' });
  });

  it('returns null for a folder that does not open', async () => {
    const connection = await connector.connect(target);
    onTestFinished(() => connection.close());

    expect(await connection.openFolder('Missing')).toBeNull();
  });

  it('reports a closed connection instead of a missing message', async () => {
    const connection = await connector.connect(target);
    await connection.openFolder('INBOX');

    connection.close();

    await expect(connection.fetchMessage(1)).rejects.toMatchObject({ code: 'imap-unreachable' });
  });
});
