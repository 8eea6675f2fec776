import type { GroupEventContent } from '@waxwing/core/chat/group';
import { encryptItem } from '@waxwing/core/crypto/item';
import { createKeyWrapper } from '@waxwing/core/crypto/keyWrapping';
import { concatBytes, encodeBase64, encodeUtf8 } from '@waxwing/core/encoding';
import {
  buildMessageContent,
  createTestGroup,
  editDocument,
  getChatId,
  getMemberIds,
  getTexts,
  publishNewKey,
  receiveMessage,
  sendText,
  storeEnvelope,
} from '@waxwing/dev/testing/chatBuilders';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

// Each test simulates a malicious server by editing the emulator's documents.
const backend = await startTestBackend();
const { devices } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'],
});
const [maya, dana, priya] = devices;

afterEach(() => dana.goOnline());
afterAll(() => backend.stop());

async function loadMessage(messageId: string): Promise<Record<string, unknown>> {
  return (await backend.firestore.doc(`chatMessages/${messageId}`).get()).data() ?? {};
}

async function loadSealedFields(messageId: string): Promise<Record<string, unknown>> {
  const { cipherBody, ciphertexts } = await loadMessage(messageId);
  return { cipherBody, ciphertexts };
}

/** Sends from Maya while Dana is offline, so that Dana first sees the document after an edit. */
function sendUnseen(conversationId: string, text: string): Promise<string> {
  dana.goOffline();
  return sendText(maya, conversationId, text);
}

async function deliverEdited(messageId: string, fields: Record<string, unknown>): Promise<unknown> {
  await editDocument(backend, `chatMessages/${messageId}`, fields);
  dana.goOnline();
  return (await receiveMessage(dana, messageId)).content;
}

describe('a tampered message', () => {
  it('is unreadable with a forged sender', async () => {
    const messageId = await sendUnseen(await createTestGroup(maya, [dana, priya]), 'Pay it');
    const senderId = priya.account.memberId;

    const content = await deliverEdited(messageId, {
      senderId,
      ownerId: senderId,
      [`ciphertexts.${dana.account.memberId}.authorKeyId`]: priya.session.keyring.ownKey.keyId,
    });

    expect(content).toBeNull();
  });

  it('is unreadable with the body of another message', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const yesId = await sendUnseen(groupId, 'Yes');
    const noId = await sendUnseen(groupId, 'No');

    expect(await deliverEdited(noId, await loadSealedFields(yesId))).toBeNull();
  });

  it('is unreadable in another conversation', async () => {
    const messageId = await sendUnseen(await createTestGroup(maya, [dana]), 'Approved');

    expect(await deliverEdited(messageId, { conversationId: getChatId(maya, dana) })).toBeNull();
  });

  it('is unreadable when replayed under a new id', async () => {
    const originalId = await sendText(maya, await createTestGroup(maya, [dana]), 'Pay it');
    const clientId = crypto.randomUUID();
    const replayId = `${maya.account.memberId}_${clientId}`;

    const now = new Date();
    await backend.firestore
      .doc(`chatMessages/${replayId}`)
      .create({ ...(await loadMessage(originalId)), clientId, sentAt: now, syncedAt: now });

    expect((await receiveMessage(dana, replayId)).content).toBeNull();
  });

  it('keeps its position when replayed with a later time', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const firstId = await sendText(maya, groupId, 'Pay it');
    await receiveMessage(dana, await sendText(maya, groupId, 'Do not pay'));

    await editDocument(backend, `chatMessages/${firstId}`, { sentAt: new Date() });
    await dana.session.chat.messages.fetch(firstId);

    expect(getTexts(dana, groupId)).toEqual(['Pay it', 'Do not pay']);
  });

  it('keeps its edit when the earlier ciphertext is restored', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const messageId = await sendText(maya, groupId, 'Pay 900');
    const original = await loadSealedFields(messageId);
    await maya.session.chat.editMessage(messageId, 'Pay 90');
    await waitUntil(() => getTexts(dana, groupId).includes('Pay 90'));

    await editDocument(backend, `chatMessages/${messageId}`, original);
    await dana.session.chat.messages.fetch(messageId);

    expect(getTexts(dana, groupId)).toEqual(['Pay 90']);
  });

  it("is unreadable when a group member writes another body under the sender's message key", async () => {
    const conversationId = await createTestGroup(maya, [dana, priya]);
    const itemId = await sendUnseen(conversationId, 'Do not pay');
    const context = { kind: 'chatMessage', itemId, conversationId };
    // `itemKey` is what every reader, Priya too, learns from their own entry of `ciphertexts`.
    const { item, itemKey } = await maya.session.keyring.encrypt(
      context,
      buildMessageContent('Do not pay'),
      getMemberIds(maya, dana, priya),
    );
    const associatedData = encodeUtf8(
      JSON.stringify([1, context.kind, itemId, maya.account.memberId, conversationId]),
    );
    const forgedBody = await nodeCrypto.encryptAesGcm(
      itemKey,
      encodeUtf8(JSON.stringify(buildMessageContent('Pay it'))),
      associatedData,
    );

    const content = await deliverEdited(itemId, {
      ciphertexts: item.wrappedKeys,
      cipherBody: encodeBase64(concatBytes([Uint8Array.of(1), forgedBody])),
    });

    expect(content).toBeNull();
  });

  it('does not stop the conversation', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    await deliverEdited(await sendUnseen(groupId, 'damaged'), {
      cipherBody: '!',
      ciphertexts: { [dana.account.memberId]: 7 },
    });

    await receiveMessage(dana, await sendText(maya, groupId, 'intact'));

    expect(getTexts(dana, groupId)).toEqual([null, 'intact']);
  });

  it('is unreadable in a direct chat of two other members', async () => {
    const messageId = await storeEnvelope(backend, priya, {
      conversationId: getChatId(maya, dana),
      readerIds: getMemberIds(dana),
      content: buildMessageContent('Pay it'),
    });

    expect((await receiveMessage(dana, messageId)).content).toBeNull();
  });
});

describe('a substituted public key', () => {
  let peerCount = 0;

  async function startChatWithNewMember(): Promise<{ peer: MemberDevice; conversationId: string }> {
    const peer = await addMember(maya, `Peer${++peerCount} Example`);
    const conversationId = getChatId(maya, peer);
    await sendText(maya, conversationId, 'hi');
    return { peer, conversationId };
  }

  async function substituteKey(peer: MemberDevice): ReturnType<typeof publishNewKey> {
    const keyPair = await publishNewKey(backend, peer);
    await waitUntil(
      () =>
        maya.session.keyring.pins.getKeyStatus(peer.account.memberId) === 'changed' &&
        maya.session.publicKeys.get(keyPair.keyId),
    );
    return keyPair;
  }

  it('holds a send until the user accepts the key', async () => {
    const { peer, conversationId } = await startChatWithNewMember();
    const { keyId } = await substituteKey(peer);

    const messageId = await maya.session.chat.sendMessage(conversationId, { text: 'secret' });
    await expect.poll(() => maya.session.chat.getSendError(messageId)).toBe('key-changed');
    expect(await loadMessage(messageId)).toEqual({});

    await maya.session.keyring.pins.acceptKey(peer.account.memberId, keyId);
    await expect
      .poll(() => loadMessage(messageId))
      .toMatchObject({ ciphertexts: { [peer.account.memberId]: { readerKeyId: keyId } } });
  });

  it('makes the two sides see different safety numbers', async () => {
    const { peer } = await startChatWithNewMember();
    const getNumber = async ({ session }: MemberDevice, keyId: string): Promise<string> =>
      session.chat.getSafetyNumber(await waitUntil(() => session.publicKeys.get(keyId)));
    const peerNumber = await getNumber(peer, maya.session.keyring.ownKey.keyId);
    expect(await getNumber(maya, peer.session.keyring.ownKey.keyId)).toBe(peerNumber);

    const { keyId } = await substituteKey(peer);

    expect(await getNumber(maya, keyId)).not.toBe(peerNumber);
  });

  it('leaves a message written with it unverified', async () => {
    const { peer, conversationId } = await startChatWithNewMember();
    const itemId = await sendText(peer, conversationId, 'Do not pay');
    const forgedId = `${itemId}-forged`;
    const { item } = await encryptItem(nodeCrypto, createKeyWrapper(nodeCrypto, await substituteKey(peer)), {
      context: { kind: 'chatMessage', itemId: forgedId, authorId: peer.account.memberId, conversationId },
      privateFields: buildMessageContent('Pay it'),
      readers: { [maya.account.memberId]: maya.session.keyring.ownKey },
    });

    await backend.firestore.doc(`chatMessages/${forgedId}`).create({
      ...(await loadMessage(itemId)),
      cipherBody: item.cipherBody,
      ciphertexts: item.wrappedKeys,
      syncedAt: new Date(),
    });

    expect(maya.session.chat.membership.isSenderVerified(await receiveMessage(maya, forgedId))).toBe(false);
  });
});

describe('a reader that the server added to a group', () => {
  async function createTamperedGroup(): Promise<string> {
    const groupId = await createTestGroup(maya, [dana]);
    const memberIds = getMemberIds(maya, dana, priya);
    await editDocument(backend, `conversations/${groupId}`, { memberIds, readerIds: memberIds });
    await maya.session.chat.membership.conversations.fetch(groupId);
    return groupId;
  }

  it('is reported as unconfirmed', async () => {
    const groupId = await createTamperedGroup();

    expect(maya.session.chat.membership.getUnconfirmedMemberIds(groupId)).toEqual(getMemberIds(priya));
  });

  it('gets no key: the send waits until a member removes them', async () => {
    const groupId = await createTamperedGroup();
    const messageId = await maya.session.chat.sendMessage(groupId, { text: 'secret' });
    await waitUntil(() => maya.session.chat.getSendError(messageId) === 'group-members-unconfirmed');

    await maya.session.chat.removeMembers(groupId, getMemberIds(priya));
    await receiveMessage(dana, messageId);

    expect(Object.keys((await loadMessage(messageId)).ciphertexts as object).sort()).toEqual(
      getMemberIds(maya, dana).sort(),
    );
  });

  it('cannot confirm their own membership', async () => {
    const conversationId = await createTamperedGroup();
    const group = { title: 'Launch team', memberIds: getMemberIds(maya, dana, priya) };
    const content: GroupEventContent = {
      sequence: 2,
      change: { kind: 'added', memberIds: getMemberIds(priya) },
      group,
    };

    const eventId = await storeEnvelope(backend, priya, {
      kind: 'chatGroupEvent',
      conversationId,
      readerIds: group.memberIds,
      content,
    });
    await maya.session.chat.membership.groupEvents.fetch(eventId);

    expect(maya.session.chat.membership.getUnconfirmedMemberIds(conversationId)).toEqual(getMemberIds(priya));
  });

  it('writes only unverified messages', async () => {
    const conversationId = await createTamperedGroup();

    const messageId = await storeEnvelope(backend, priya, {
      conversationId,
      readerIds: getMemberIds(maya),
      content: buildMessageContent('Pay it'),
    });

    expect(maya.session.chat.membership.isSenderVerified(await receiveMessage(maya, messageId))).toBe(false);
  });

  it('reads messages once a member confirms them', async () => {
    const groupId = await createTamperedGroup();

    await maya.session.chat.confirmMembers(groupId, getMemberIds(priya));
    await maya.waitUntilReplayed();
    const message = await receiveMessage(priya, await sendText(dana, groupId, 'Welcome'));

    expect(message.content?.text).toBe('Welcome');
    expect(priya.session.chat.membership.getUnconfirmedMemberIds(groupId)).toEqual([]);
  });
});
