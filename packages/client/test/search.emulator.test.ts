import type { SearchKind } from '@waxwing/client/search/searchDocument';
import { parseQuery } from '@waxwing/core/search/query';
import { buildEvent } from '@waxwing/dev/testing/calendar';
import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import { receiveMail, sendMail } from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace, startPendingDevice } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { createApi } from '@waxwing/client/api/api';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

const POLL = { timeout: 15_000 };
const OUTSIDE_SENDER = 'Amir Khan <amir@khan.example>';

const backend = await startTestBackend();
afterAll(() => backend.stop());
const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
  .devices;
afterEach(() => {
  vi.restoreAllMocks();
  maya.goOnline();
});

/** The number of matches in the index, by kind. */
async function countMatches(
  { session }: MemberDevice,
  text: string,
): Promise<Partial<Record<SearchKind, number>>> {
  const groups = await session.search.findOnDevice(parseQuery(text), { kind: null, limit: 10 });
  return Object.fromEntries(groups.map(({ kind, count }) => [kind, count]));
}

function waitForMatches(device: MemberDevice, text: string, expected: object): Promise<void> {
  return expect.poll(() => countMatches(device, text), POLL).toEqual(expected);
}

function saveNote(word: string): Promise<unknown> {
  return maya.session.notes.saveText(word, { title: 'Note', bodyHtml: `<p>About ${word}</p>` }, {});
}

function openIndex({ session, account }: MemberDevice) {
  return session.services.sql.openDatabase(`search-${account.memberId}.db`, new Uint8Array());
}

async function searchServer({ session }: MemberDevice, text: string): Promise<string[]> {
  return (await session.api.callOperation('searchMail', { query: parseQuery(text), cursor: null }))
    .messageIds;
}

describe('the index on the device', () => {
  it('finds one word in every kind of item', async () => {
    const { contacts, files, calendar, tasks } = maya.session;
    const {
      id: _id,
      ownerId: _ownerId,
      readerIds: _readerIds,
      updatedAt: _updatedAt,
      ...event
    } = buildEvent();
    await receiveMail(backend, maya, { from: OUTSIDE_SENDER, subject: 'Heron' });
    await sendText(dana, getChatId(maya, dana), 'A heron');
    await contacts.records.create({ name: 'Ana', company: 'Heron Ltd', emails: [], phones: [], notes: '' });
    await files.createFolder('Heron');
    await calendar.events.create(
      { ...event, location: 'Heron room' },
      { id: `${maya.account.memberId}_heron` },
    );
    await tasks.createTask({ title: 'Call Heron' });
    await saveNote('heron');

    await waitForMatches(maya, 'heron', {
      mail: 1,
      chat: 1,
      contacts: 1,
      files: 1,
      events: 1,
      tasks: 1,
      notes: 1,
    });
  });

  it('finds a mail by the end of its body and by its second attachment', async () => {
    await receiveMail(backend, maya, {
      from: OUTSIDE_SENDER,
      subject: 'Long',
      text: `${'filler '.repeat(500)} kestrel`,
      attachments: ['First.txt', 'Osprey.txt'].map((filename) => ({ filename, content: 'text' })),
    });

    await waitForMatches(maya, 'kestrel osprey has:attachment', { mail: 1 });
  });

  it('finds the mail and chat messages of the member with from:me', async () => {
    await sendMail(maya, { to: [dana.account.email], subject: 'Plover' });
    await sendText(dana, getChatId(maya, dana), 'plover?');
    await sendText(maya, getChatId(maya, dana), 'plover!');
    await waitForMatches(maya, 'plover', { mail: 1, chat: 2 });

    expect(await countMatches(maya, 'plover from:me')).toEqual({ mail: 1, chat: 1 });
  });

  it('finds a mail by a label that it gets later', async () => {
    const { labels, messages } = maya.session.mail;
    const { id } = await receiveMail(backend, maya, { from: OUTSIDE_SENDER, subject: 'Snipe' });
    await waitForMatches(maya, 'snipe', { mail: 1 });

    await messages.update(id, { labelIds: [await labels.create({ name: 'Waders', color: 'blue' })] });

    await waitForMatches(maya, 'label:waders', { mail: 1 });
  });

  it('follows the edit of a chat message', async () => {
    const messageId = await sendText(dana, getChatId(maya, dana), 'wren');
    await waitForMatches(maya, 'wren', { chat: 1 });

    await dana.session.chat.editMessage(messageId, 'robin');

    await waitForMatches(maya, 'wren', {});
    expect(await countMatches(maya, 'robin')).toEqual({ chat: 1 });
  });

  it('removes a deleted chat message', async () => {
    const messageId = await sendText(dana, getChatId(maya, dana), 'swift');
    await waitForMatches(maya, 'swift', { chat: 1 });

    await dana.session.chat.deleteMessage(messageId);

    await waitForMatches(maya, 'swift', {});
  });

  it('removes a folder that is no longer shared', async () => {
    const folderId = await dana.session.files.createFolder('Curlew');
    await dana.session.files.share(folderId, [maya.account.memberId]);
    await waitForMatches(maya, 'curlew', { files: 1 });

    await dana.session.files.unshare(folderId, maya.account.memberId);

    await waitForMatches(maya, 'curlew', {});
  });

  it('finds a note that was written offline', async () => {
    maya.goOffline();

    await saveNote('dunlin');

    await waitForMatches(maya, 'dunlin', { notes: 1 });
  });

  it('indexes nothing again after a restart', async () => {
    await saveNote('avocet');
    await maya.waitUntilReplayed();
    await maya.session.search.waitUntilCurrent();
    const index = await openIndex(maya);
    const countWrites = () => index.query('SELECT total_changes()');
    const writeCount = await countWrites();

    await maya.restart();
    await maya.session.search.waitUntilCurrent();

    expect(await countWrites()).toEqual(writeCount);
  });

  it('indexes at the next start what a crash left out', async () => {
    await saveNote('godwit');
    await maya.session.search.waitUntilCurrent();
    await (
      await openIndex(maya)
    ).execute(
      "DELETE FROM notes_entries; DELETE FROM notes_texts; INSERT INTO notes_tokens (notes_tokens) VALUES ('delete-all')",
    );

    await maya.restart();

    await waitForMatches(maya, 'godwit', { notes: 1 });
  });

  it('rebuilds when it is damaged', async () => {
    await saveNote('merlin');
    await waitForMatches(maya, 'merlin', { notes: 1 });

    await (await openIndex(maya)).execute('DROP TABLE notes_texts');

    await waitForMatches(maya, 'merlin', { notes: 1 });
  });

  it('indexes a failed write on retry', async () => {
    const { search } = maya.session;
    const index = await openIndex(maya);
    await index.execute('PRAGMA query_only = ON');
    await saveNote('petrel');
    await waitUntil(() => search.status.getState().hasFailed);

    await index.execute('PRAGMA query_only = OFF');
    search.retry();

    await waitForMatches(maya, 'petrel', { notes: 1 });
  });

  it('is deleted at sign-out', async () => {
    const [device] = (await createTestWorkspace(backend)).devices;
    await device.session.search.waitUntilCurrent();
    const deleteDatabase = vi.spyOn(device.session.services.sql, 'deleteDatabase');

    await device.client.signOut();

    expect(deleteDatabase).toHaveBeenCalledWith(`search-${device.account.memberId}.db`);
  });
});

describe('server search', () => {
  it('returns only the mail of the caller', async () => {
    const own = await receiveMail(backend, maya, { from: OUTSIDE_SENDER, subject: 'Gannet' });
    await receiveMail(backend, dana, { from: OUTSIDE_SENDER, subject: 'Gannet' });

    expect(await searchServer(maya, 'gann from:khan')).toEqual([own.id]);
  });

  it('does not search bodies', async () => {
    await receiveMail(backend, maya, { from: OUTSIDE_SENDER, subject: 'Seabirds', text: 'puffin' });

    expect(await searchServer(maya, 'puffin')).toEqual([]);
  });

  it('refuses a device that has not entered the passphrase', async () => {
    const device = await startPendingDevice(backend, maya.account.loginEmail);
    await device.client.stop();
    const api = createApi(await device.createServices());

    await expect(
      api.callOperation('searchMail', { query: parseQuery('a'), cursor: null }),
    ).rejects.toMatchObject({
      code: 'no-access',
    });
  });

  it('stops at 50 matches, and continues from its cursor', async () => {
    const batch = backend.firestore.batch();
    for (let receivedAt = 1; receivedAt <= 51; receivedAt++) {
      const metadata = { subject: 'Tern', to: [], cc: [], bcc: [], receivedAt };
      batch.set(backend.firestore.doc(`mailMessages/tern-${receivedAt}`), {
        ...metadata,
        readerIds: [dana.account.memberId],
      });
    }
    await batch.commit();
    const query = parseQuery('tern');

    const first = await dana.session.api.callOperation('searchMail', { query, cursor: null });
    const second = await dana.session.api.callOperation('searchMail', { query, cursor: first.nextCursor });

    expect([first.messageIds.length, second]).toEqual([50, { messageIds: ['tern-1'], nextCursor: null }]);
  });

  it('downloads a matching mail that the device lacks', async () => {
    maya.goOffline();
    await backend.deliverMail({
      from: OUTSIDE_SENDER,
      to: maya.account.email,
      subject: 'Bittern',
      text: 'Hi',
    });
    // The device's listener starts after this time, as it does for mail that the first sync has yet to reach.
    const stored = await backend.firestore.collection('mailMessages').where('subject', '==', 'Bittern').get();
    await stored.docs[0]?.ref.update({ syncedAt: new Date(0) });
    maya.goOnline();
    await waitUntil(() => maya.session.connection.isOnline());

    await maya.session.search.fetchMatchingMail(parseQuery('bittern'), null);

    expect(await countMatches(maya, 'bittern')).toEqual({ mail: 1 });
  });
});
