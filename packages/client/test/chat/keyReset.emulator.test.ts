import { DAY_MS } from '@waxwing/core/limits';
import {
  createTestGroup,
  getChatId,
  getMemberIds,
  getTexts,
  receiveMessage,
  sendText,
} from '@waxwing/dev/testing/chatBuilders';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace, startPendingDevice } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

/** Resolves with the member's new device. */
async function resetKey({ account }: MemberDevice, admin: MemberDevice): Promise<MemberDevice> {
  const { api } = admin.session;
  const { memberId } = account;
  const device = await startPendingDevice(backend, account.loginEmail, 'New phone');
  await device.client.requestKeyReset();
  const { accounts } = await api.callOperation('listMemberAccounts', {});
  const deviceId = accounts.find((candidate) => candidate.memberId === memberId)?.keyReset?.deviceId ?? '';
  backend.clock.offsetMs = -DAY_MS;
  await api.callOperation('approveKeyReset', { memberId, deviceId });
  backend.clock.offsetMs = 0;
  await device.client.completeKeyReset('lantern orchard velvet');
  return Object.assign(device, { account });
}

// Dana resets her key. Maya accepts the new one, and Priya does not.
const { devices } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'],
});
const [maya, danaOldPhone, priya] = devices;
const danaId = danaOldPhone.account.memberId;
const groupId = await createTestGroup(maya, [danaOldPhone]);
const earlierMessageId = await sendText(danaOldPhone, getChatId(priya, danaOldPhone), 'Before the reset');
await receiveMessage(priya, earlierMessageId);
const dana = await resetKey(danaOldPhone, maya);
for (const { session } of [maya, priya])
  await waitUntil(() => session.keyring.pins.getKeyStatus(danaId) === 'changed');
await maya.session.keyring.pins.acceptKey(danaId, dana.session.keyring.ownKey.keyId);

describe('chat after a key reset', () => {
  it('holds a message until its sender accepts the new key', async () => {
    const { chat } = priya.session;

    const messageId = await chat.sendMessage(getChatId(priya, dana), { text: 'Is that you?' });

    await expect.poll(() => chat.getSendError(messageId)).toBe('key-changed');
  });

  it('delivers a message from a sender who accepted the new key', async () => {
    const messageId = await sendText(maya, getChatId(maya, dana), 'Welcome back');

    expect((await receiveMessage(dana, messageId)).content?.text).toBe('Welcome back');
  });

  it('marks a message under the unaccepted key as unverified', async () => {
    const message = await receiveMessage(priya, await sendText(dana, getChatId(priya, dana), 'New phone'));

    expect(priya.session.chat.membership.isSenderVerified(message)).toBe(false);
  });

  it('shows an earlier message as a placeholder on the new device', async () => {
    expect((await receiveMessage(dana, earlierMessageId)).content).toBeNull();
  });

  it('sends to a group once the member has reviewed it', async () => {
    const { chat } = dana.session;
    await waitUntil(() => chat.membership.getUnconfirmedMemberIds(groupId).length > 0);
    await chat.sendMessage(groupId, { text: 'Back again' });

    await chat.confirmMembers(groupId, getMemberIds(maya));

    await expect.poll(() => getTexts(maya, groupId)).toEqual(['Back again']);
  });
});
