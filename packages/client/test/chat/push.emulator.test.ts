import { createTestGroup, getMemberIds, receiveMessage, sendText } from '@waxwing/dev/testing/chatBuilders';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { notifyChatReaders } from '@waxwing/functions/chat/sendChatPush';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

const backend = await startTestBackend();
const { devices } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'],
});
const [maya, dana, priya] = devices;

afterAll(() => backend.stop());

async function loadPushToken({ session }: MemberDevice): Promise<unknown> {
  return (await backend.firestore.doc(`devices/${session.identity.deviceId}`).get()).get('pushToken');
}

await Promise.all(devices.map((device) => waitUntil(() => loadPushToken(device))));

function getPushedTokens(conversationId: string): string[] {
  return backend.push.pushes
    .filter(({ payload }) => payload.conversationId === conversationId)
    .map(({ token }) => token);
}

/** Runs the trigger's handler to its end, so that a missing push cannot just be late. */
async function notifyOfMessage(conversationId: string): Promise<string[]> {
  await notifyChatReaders(backend.services, {
    conversationId,
    senderId: maya.account.memberId,
    readerIds: getMemberIds(maya, dana),
  });
  return getPushedTokens(conversationId);
}

describe('chat pushes', () => {
  it('carries only "New message" and the conversation id', async () => {
    const conversationId = await createTestGroup(maya, [dana]);

    await sendText(maya, conversationId, 'secret');

    const push = await waitUntil(() =>
      backend.push.pushes.find(({ payload }) => payload.conversationId === conversationId),
    );
    expect(push.payload).toStrictEqual({ title: 'New message', conversationId });
  });

  it('reaches the recipient and not the sender', async () => {
    expect(await notifyOfMessage(await createTestGroup(maya, [dana]))).toEqual([
      dana.notifications.pushToken,
    ]);
  });

  it('skips a muted conversation', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    await dana.session.chat.setMuted(groupId, true);
    await dana.waitUntilReplayed();

    expect(await notifyOfMessage(groupId)).toEqual([]);
  });

  it('skips a member who turned chat notifications off', async () => {
    async function setNotifyChat(notifyChat: boolean): Promise<void> {
      await dana.session.settings.update({ notifyChat });
      await dana.waitUntilReplayed();
    }
    await setNotifyChat(false);
    onTestFinished(() => setNotifyChat(true));

    expect(await notifyOfMessage(await createTestGroup(maya, [dana]))).toEqual([]);
  });

  it('skips a revoked device', async () => {
    const tablet = await addDevice(dana);
    await waitUntil(() => loadPushToken(tablet));
    await backend.firestore.doc(`devices/${tablet.session.identity.deviceId}`).update({ status: 'revoked' });

    expect(await notifyOfMessage(await createTestGroup(maya, [dana]))).toEqual([
      dana.notifications.pushToken,
    ]);
  });

  it('drops a rejected token', async () => {
    const tablet = await addDevice(dana);
    await waitUntil(() => loadPushToken(tablet));
    backend.push.rejectedTokens.add(tablet.notifications.pushToken);

    await notifyOfMessage(await createTestGroup(maya, [dana]));

    expect(await loadPushToken(tablet)).toBeNull();
  });

  it("unregisters a token from the phone's previous sign-in", async () => {
    const previousDevice = await addDevice(priya);
    await waitUntil(() => loadPushToken(previousDevice));

    await priya.session.api.callOperation('registerPushToken', {
      token: previousDevice.notifications.pushToken,
    });

    expect(await loadPushToken(previousDevice)).toBeNull();
  });

  it('clears only the notifications of the conversation that was read', async () => {
    const conversationId = await createTestGroup(maya, [dana]);
    await receiveMessage(dana, await sendText(maya, conversationId, 'hi'));
    dana.notifications.delivered = [{ conversationId }, { conversationId: 'another' }];

    await dana.session.chat.markRead(conversationId);

    await expect.poll(() => dana.notifications.delivered).toEqual([{ conversationId: 'another' }]);
  });

  it('registers the token once the user grants the permission', async () => {
    Object.assign(priya.notifications, { permission: 'undetermined', pushToken: 'granted-token' });

    await priya.session.chat.push.requestPermission();

    await expect.poll(() => loadPushToken(priya)).toBe('granted-token');
  });
});
