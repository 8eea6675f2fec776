import { getReactionKey } from '@waxwing/client/chat/messageStore';
import { countReactions } from '@waxwing/core/chat/message';
import { decodeUtf8 } from '@waxwing/core/encoding';
import { HOUR_MS } from '@waxwing/core/limits';
import {
  createTestGroup,
  editDocument,
  getChatId,
  getMemberIds,
  getTexts,
  receiveMessage,
  sendText,
} from '@waxwing/dev/testing/chatBuilders';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const { devices } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'],
});
const [maya, dana, priya] = devices;
const danaTablet = await addDevice(dana);
const chatId = getChatId(maya, dana);

afterEach(() => devices.forEach((device) => device.goOnline()));
afterAll(() => backend.stop());

describe('sending', () => {
  it('gives two members who start a chat at once one conversation', async () => {
    const conversationId = getChatId(maya, priya);

    await Promise.all([
      sendText(maya, conversationId, 'Hi Priya'),
      sendText(priya, getChatId(priya, maya), 'Hi Maya'),
    ]);

    await expect
      .poll(() => new Set(getTexts(maya, conversationId)))
      .toEqual(new Set(['Hi Maya', 'Hi Priya']));
  });

  it('sends messages queued offline in order, across a restart', async () => {
    const conversationId = getChatId(priya, dana);
    priya.goOffline();
    for (const text of ['one', 'two', 'three'])
      await priya.session.chat.sendMessage(conversationId, { text });

    await priya.restart();
    priya.goOnline();

    await expect.poll(() => getTexts(dana, conversationId)).toEqual(['one', 'two', 'three']);
  });

  it('stores one copy when a send is replayed', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    maya.goOffline();
    await maya.session.chat.sendMessage(groupId, { text: 'once' });
    const changes = maya.session.sync.queue.store
      .getState()
      .mutations.flatMap((mutation) => mutation.changes);
    maya.goOnline();
    await maya.waitUntilReplayed();

    await maya.session.sync.writeChanges(changes);

    const stored = await backend.firestore
      .collection('chatMessages')
      .where('conversationId', '==', groupId)
      .get();
    expect(stored.docs.map((document): unknown => document.get('revision'))).toEqual([1]);
  });

  it("orders messages by the server's time, not the device clock", async () => {
    const groupId = await createTestGroup(maya, [dana]);
    await sendText(maya, groupId, 'first');

    dana.clock.offsetMs = -HOUR_MS;
    await sendText(dana, groupId, 'second');
    dana.clock.offsetMs = 0;

    await expect.poll(() => getTexts(maya, groupId)).toEqual(['first', 'second']);
  });

  it('refuses a message over 10,000 characters', async () => {
    await expect(maya.session.chat.sendMessage(chatId, { text: 'a'.repeat(10_001) })).rejects.toMatchObject({
      code: 'chat-message-too-long',
    });
  });

  it('delivers 10,000 characters that each need escaping', async () => {
    const text = '\u0001'.repeat(10_000);

    const message = await receiveMessage(dana, await sendText(maya, chatId, text));

    expect(message.content?.text).toBe(text);
  });

  it('keeps a draft across a restart', async () => {
    const conversationId = getChatId(priya, maya);
    await priya.session.chat.drafts.saveDraft(conversationId, {
      text: 'About the venue',
      attachments: [],
      replyToId: null,
    });

    await priya.restart();

    await expect
      .poll(() => priya.session.chat.summaries.get(conversationId)?.draft?.text)
      .toBe('About the venue');
  });
});

describe('delivery status and unread counts', () => {
  it('advances the status from sending through sent and delivered to read', async () => {
    const groupId = await createTestGroup(maya, [priya]);
    const { chat } = maya.session;
    priya.goOffline();
    maya.goOffline();
    const messageId = await chat.sendMessage(groupId, { text: 'hi' });
    expect(chat.getMessageStatus(messageId)).toBe('sending');

    maya.goOnline();
    await expect.poll(() => chat.getMessageStatus(messageId)).toBe('sent');
    priya.goOnline();
    await expect.poll(() => chat.getMessageStatus(messageId)).toBe('delivered');
    await priya.session.chat.markRead(groupId);
    await expect.poll(() => chat.getMessageStatus(messageId)).toBe('read');
  });

  it('keeps the status read when the server clears the receipt', async () => {
    const messageId = await sendText(maya, chatId, 'hi');
    await receiveMessage(dana, messageId);
    await dana.session.chat.markRead(chatId);
    await waitUntil(() => maya.session.chat.getMessageStatus(messageId) === 'read');

    await editDocument(backend, `chatReceipts/${messageId}`, { readBy: [], deliveredTo: [] });
    await maya.session.chat.receipts.fetch(messageId);

    expect(maya.session.chat.getMessageStatus(messageId)).toBe('read');
  });

  it("clears the unread count on the member's other device", async () => {
    const groupId = await createTestGroup(maya, [dana]);
    await sendText(maya, groupId, 'one');
    await receiveMessage(dana, await sendText(maya, groupId, 'two'));
    await waitUntil(() => danaTablet.session.chat.summaries.get(groupId)?.unreadCount === 2);

    await dana.session.chat.markRead(groupId);

    await expect.poll(() => danaTablet.session.chat.summaries.get(groupId)?.unreadCount).toBe(0);
  });

  it('acknowledges messages that arrive together in one request', async () => {
    const groupId = await createTestGroup(maya, [priya]);
    priya.goOffline();
    await sendText(maya, groupId, 'one');
    await sendText(maya, groupId, 'two');
    const lastId = await sendText(maya, groupId, 'three');

    priya.goOnline();
    await waitUntil(() => maya.session.chat.getMessageStatus(lastId) === 'delivered');

    const state = await waitUntil(async () =>
      (await backend.firestore.doc(`chatStates/${priya.account.memberId}_${groupId}`).get()).data(),
    );
    expect(state).toMatchObject({
      revision: 1,
      deliveredUntil: maya.session.chat.messages.get(lastId)?.sentAt,
    });
  });

  it('ignores an acknowledgement from someone who is not a reader', async () => {
    const messageId = await sendText(maya, chatId, 'hi');

    await priya.session.api.callOperation('acknowledgeChatMessages', {
      conversationId: chatId,
      status: 'read',
      messageIds: [messageId],
      until: 0,
    });

    const receipt = await backend.firestore.doc(`chatReceipts/${messageId}`).get();
    expect(receipt.get('readBy')).toBeUndefined();
  });
});

describe('changing a message', () => {
  it('shows an edit to the recipient', async () => {
    const messageId = await sendText(maya, chatId, 'See you at 9');

    await maya.session.chat.editMessage(messageId, 'See you at 10');

    await expect
      .poll(() => dana.session.chat.messages.get(messageId)?.content)
      .toMatchObject({ text: 'See you at 10', editedAt: expect.any(Number) });
  });

  it("refuses to edit someone else's message", async () => {
    const { id } = await receiveMessage(dana, await sendText(maya, chatId, 'Mine'));

    await expect(dana.session.chat.editMessage(id, 'Yours')).rejects.toMatchObject({ code: 'no-access' });
  });

  it('replaces a deleted message for the recipient', async () => {
    const messageId = await sendText(maya, chatId, 'Wrong chat');

    await maya.session.chat.deleteMessage(messageId);

    await expect
      .poll(() => dana.session.chat.messages.get(messageId)?.content)
      .toMatchObject({ text: '', isDeleted: true });
  });

  it('withdraws a message that is deleted before it is sent', async () => {
    maya.goOffline();
    const messageId = await maya.session.chat.sendMessage(chatId, { text: 'Never mind' });

    await maya.session.chat.deleteMessage(messageId);
    maya.goOnline();
    await maya.waitUntilReplayed();

    expect((await backend.firestore.doc(`chatMessages/${messageId}`).get()).exists).toBe(false);
  });

  it('deletes a message that the server stored although the device shows it as unsent', async () => {
    await sendText(dana, chatId, 'hi');
    dana.goOffline();
    const messageId = await dana.session.chat.sendMessage(chatId, { text: 'Wrong chat' });
    const { mutations } = dana.session.sync.queue.store.getState();
    await danaTablet.session.sync.writeChanges(mutations.at(-1)?.changes ?? []);

    await dana.session.chat.deleteMessage(messageId);
    dana.goOnline();

    await expect.poll(() => maya.session.chat.messages.get(messageId)?.content?.isDeleted).toBe(true);
  });

  it("replaces a member's reaction with their next one", async () => {
    const { id } = await receiveMessage(dana, await sendText(maya, chatId, 'Shipped'));

    await dana.session.chat.setReaction(id, '👍');
    await dana.session.chat.setReaction(id, '❤️');

    await expect
      .poll(() => countReactions(maya.session.chat.reactionsByMessage.getGroup(getReactionKey(chatId, id))))
      .toEqual([{ emoji: '❤️', senderIds: getMemberIds(dana) }]);
  });
});

describe('attachments', () => {
  async function sendFile(): Promise<string> {
    const attachment = await maya.session.blobs.uploadFile(
      await maya.createLocalFile('agenda.txt', 'Agenda'),
    );
    return maya.session.chat.sendMessage(chatId, { attachments: [{ ...attachment, aspectRatio: null }] });
  }

  it('delivers a file that was attached offline', async () => {
    maya.goOffline();
    const messageId = await sendFile();

    maya.goOnline();
    const { blob } = await waitUntil(
      () => dana.session.chat.messages.get(messageId)?.content?.attachments[0],
    );

    expect(decodeUtf8(await dana.session.blobs.downloadBytes(blob))).toBe('Agenda');
  });

  it('deletes the blob with its message', async () => {
    const messageId = await sendFile();
    const { blob } = await waitUntil(
      () => dana.session.chat.messages.get(messageId)?.content?.attachments[0],
    );
    await maya.waitUntilReplayed();

    await maya.session.chat.deleteMessage(messageId);
    await maya.waitUntilReplayed();

    expect((await backend.firestore.doc(`blobs/${blob.blobId}`).get()).exists).toBe(false);
  });
});
