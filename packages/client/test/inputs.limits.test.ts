import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { createHttpBlobStore } from '@waxwing/client/blobs/httpBlobStore';
import type { Draft } from '@waxwing/client/mail/drafts';
import { CHUNK_OVERHEAD_BYTES } from '@waxwing/core/crypto/blob';
import type { ErrorCode } from '@waxwing/core/errors';
import { KB, limits, MB, MINUTE_MS } from '@waxwing/core/limits';
import { getChatId, publishNewKey, receiveMessage, sendText } from '@waxwing/dev/testing/chatBuilders';
import { postInboundMail, writeDraft } from '@waxwing/dev/testing/mail';
import { addUsedBytes, createSparseFile, loadUsedBytes } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [maya, dana] = workspace.devices;
const { api, calendar, chat, connection, contacts, mail, members, notes, publicKeys } = maya.session;

const buildList = <Item>(count: number, buildItem: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => buildItem(index));

async function sendDraft(fields: Partial<Draft>, sendAt = 0): Promise<void> {
  await mail.outbox.send(await writeDraft(maya, { to: [dana.account.email], ...fields }), { sendAt });
  await maya.waitUntilReplayed();
}

async function postInbound(gzippedParts: Buffer[]): Promise<void> {
  const response = await postInboundMail(
    backend,
    { recipient: maya.account.email },
    Buffer.concat(gzippedParts),
  );
  if (!response.ok) throw Object.assign(new Error(await response.text()), { code: response.status });
}

const buildHead = (contentType: string): string =>
  `From: amir@khan.example\r\nSubject: ${randomUUID()}\r\nContent-Type: ${contentType}\r\n`;

function postMultipart(body: string): Promise<void> {
  return postInbound([gzipSync(`${buildHead('multipart/mixed; boundary=b0')}\r\n${body}`)]);
}

function postLargeMessage(sizeBytes: number): Promise<void> {
  const head = `${buildHead('application/octet-stream')}Content-Transfer-Encoding: base64\r\n\r\n`;
  const line = `${'A'.repeat(76)}\r\n`;
  const block = line.repeat(1000);
  const gzippedBlock = gzipSync(block);
  return postInbound([
    gzipSync(head),
    ...buildList(Math.floor((sizeBytes - KB) / block.length), () => gzippedBlock),
  ]);
}

async function previewImport(
  feature: typeof contacts | typeof calendar,
  sizeBytes: number,
  buildText: () => string,
): Promise<void> {
  // The size alone refuses a file, so a large one needs no content.
  const file =
    sizeBytes > limits.importFileBytes
      ? await createSparseFile(maya, sizeBytes)
      : await maya.createLocalFile('Import', buildText());
  await feature.previewImport(file);
}

function buildVCards(count: number, noteLength = 0): string {
  return buildList(
    count,
    (index) => `BEGIN:VCARD\nVERSION:3.0\nFN:P${index}\nNOTE:${'n'.repeat(noteLength)}\nEND:VCARD\n`,
  ).join('');
}

function buildCalendar(count: number, descriptionLength = 0): string {
  const buildEvent = (index: number): string =>
    `BEGIN:VEVENT\nUID:${index}\nDTSTART:20300107T090000Z\nDESCRIPTION:${'n'.repeat(descriptionLength)}\nEND:VEVENT\n`;
  return `BEGIN:VCALENDAR\nVERSION:2.0\n${buildList(count, buildEvent).join('')}END:VCALENDAR\n`;
}

const reserveBlob = (sizeBytes: number, blobId = randomUUID()): Promise<unknown> =>
  api.callOperation('reserveBlob', { blobId, sizeBytes, replacedBlobId: null });

interface LimitCase {
  name: string;
  limit: number;
  /** An error code, or the HTTP status of `receiveMail`. */
  code: ErrorCode | number;
  attempt(value: number): Promise<unknown>;
}

const CASES: LimitCase[] = [
  {
    name: 'attachment bytes',
    limit: limits.attachmentBytesPerMessage,
    code: 'mail-attachments-too-large',
    attempt: async (sizeBytes) =>
      sendDraft({
        attachments: await mail.drafts.uploadAttachments({ attachments: [] }, [
          await createSparseFile(maya, sizeBytes),
        ]),
      }),
  },
  { name: 'inbound message bytes', limit: limits.inboundMessageBytes, code: 413, attempt: postLargeMessage },
  {
    name: 'inbound parts',
    limit: limits.inboundPartCount,
    code: 413,
    attempt: (count) => postMultipart(`${'--b0\r\n\r\nHello\r\n'.repeat(count - 1)}--b0--\r\n`),
  },
  {
    name: 'inbound part depth',
    limit: limits.inboundPartDepth,
    code: 413,
    attempt: (depth) =>
      postMultipart(
        buildList(
          depth - 1,
          (level) => `--b${level}\r\nContent-Type: multipart/mixed; boundary=b${level + 1}\r\n\r\n`,
        ).join(''),
      ),
  },
  {
    name: 'recipients',
    limit: limits.recipientsPerMessage,
    code: 'mail-too-many-recipients',
    attempt: (count) => sendDraft({ to: buildList(count, (index) => `person${index}@outside.example`) }),
  },
  {
    name: 'scheduled send delay',
    limit: limits.scheduledSendMs,
    code: 'mail-schedule-too-far',
    attempt: (delayMs) => sendDraft({}, connection.getServerTime() + delayMs - MINUTE_MS),
  },
  {
    name: 'chat message length',
    limit: limits.chatMessageLength,
    code: 'chat-message-too-long',
    attempt: (length) => sendText(maya, getChatId(maya, dana), '語'.repeat(length)),
  },
  {
    name: 'note bytes',
    limit: limits.noteBytes,
    code: 'note-too-large',
    async attempt(sizeBytes) {
      await notes.saveText(randomUUID(), { title: '', bodyHtml: 'n'.repeat(sizeBytes - 10) }, {});
      await maya.waitUntilReplayed();
    },
  },
  {
    name: 'contact import bytes',
    limit: limits.importFileBytes,
    code: 'contact-file-too-large',
    attempt: (sizeBytes) =>
      previewImport(contacts, sizeBytes, () => buildVCards(Math.floor(sizeBytes / 5060), 5000)),
  },
  {
    name: 'contact import records',
    limit: limits.importRecordCount,
    code: 'contact-file-too-large',
    attempt: (count) => previewImport(contacts, 0, () => buildVCards(count)),
  },
  {
    name: 'calendar import bytes',
    limit: limits.importFileBytes,
    code: 'calendar-file-too-large',
    attempt: (sizeBytes) =>
      previewImport(calendar, sizeBytes, () => buildCalendar(Math.floor(sizeBytes / 5080), 5000)),
  },
  {
    name: 'calendar import records',
    limit: limits.importRecordCount,
    code: 'calendar-file-too-large',
    attempt: (count) => previewImport(calendar, 0, () => buildCalendar(count)),
  },
];

describe.each(CASES)('$name', ({ limit, code, attempt }) => {
  it('are accepted just under the limit', () =>
    expect(attempt(limit - 1).then(() => 'accepted')).resolves.toBe('accepted'));

  it('are refused at ten times the limit', () => expect(attempt(limit * 10)).rejects.toMatchObject({ code }));
});

describe('a chunk', () => {
  async function putFirstChunk(byteCount: number): Promise<boolean> {
    const blobId = randomUUID();
    await reserveBlob(10 * limits.chunkBytes, blobId);
    await createHttpBlobStore(api).putChunk(blobId, 0, new Uint8Array(byteCount + CHUNK_OVERHEAD_BYTES));
    return backend.blobStore.blobs.has(blobId);
  }

  it('is stored at the limit', async () => expect(await putFirstChunk(limits.chunkBytes)).toBe(true));

  it('is refused at three times the limit', () =>
    expect(putFirstChunk(3 * limits.chunkBytes)).rejects.toMatchObject({ code: 'invalid-input' }));

  // The platform answers a request over 32 MB itself, without the function's JSON.
  it('is refused at ten times the limit', () =>
    expect(putFirstChunk(10 * limits.chunkBytes)).rejects.toMatchObject({ code: 'invalid-input' }));
});

describe('a group', () => {
  const createGroup = (memberIds: string[]): Promise<string> =>
    chat.createGroup({ title: 'Everyone', memberIds });

  /** Members with keys and no device. */
  async function seedMembers(count: number): Promise<string[]> {
    const template = (await backend.firestore.doc(`members/${dana.account.memberId}`).get()).data();
    const accounts = buildList(count, () => ({ ...dana.account, memberId: randomUUID() }));
    for (const account of accounts) {
      const { memberId } = account;
      const member = { ...template, ownerId: memberId, email: `${memberId}@${workspace.mailDomain}` };
      await backend.firestore.doc(`members/${memberId}`).create(member);
      await publishNewKey(backend, { account });
    }
    await waitUntil(() =>
      accounts.every(({ memberId }) => publicKeys.get(members.get(memberId)?.keyId ?? '')),
    );
    return accounts.map(({ memberId }) => memberId);
  }

  it('carries a message of the maximum length with as many members as the limit', async () => {
    const memberIds = [dana.account.memberId, ...(await seedMembers(limits.groupMemberCount - 2))];
    const text = '語'.repeat(limits.chatMessageLength);

    const messageId = await sendText(maya, await createGroup(memberIds), text);

    const { content, readerIds } = await receiveMessage(dana, messageId);
    expect([content?.text, readerIds.length]).toEqual([text, limits.groupMemberCount]);
  });

  it('is refused by the device at ten times the limit', () =>
    expect(createGroup(buildList(10 * limits.groupMemberCount, () => randomUUID()))).rejects.toMatchObject({
      code: 'group-full',
    }));

  it('is refused by the server at ten times the limit', async () => {
    const memberIds = buildList(10 * limits.groupMemberCount, () => randomUUID());

    const request = api.callOperation('changeGroup', {
      conversationId: `${maya.account.memberId}_${randomUUID()}`,
      clientId: randomUUID(),
      sequence: 1,
      change: { kind: 'created', title: 'Everyone', memberIds },
      cipherBody: 'AQ==',
      ciphertexts: {},
    });

    await expect(request).rejects.toMatchObject({
      code: 'invalid-input',
      details: { paths: ['change.memberIds'] },
    });
  });
});

it('accepts the last free megabyte of the quota, and refuses ten', async () => {
  await addUsedBytes(backend, maya, limits.defaultQuotaBytes - MB - (await loadUsedBytes(backend, maya)));

  await expect(reserveBlob(10 * MB)).rejects.toMatchObject({ code: 'storage-full' });
  await expect(reserveBlob(MB)).resolves.toEqual({ nextChunkIndex: 0 });
});
