import {
  createTestGroup,
  getChatId,
  getMemberIds,
  getTexts,
  receiveMessage,
  sendText,
} from '@waxwing/dev/testing/chatBuilders';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const { devices } = await createTestWorkspace(backend, {
  members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'],
});
const [maya, dana, priya] = devices;

afterAll(() => backend.stop());

async function loadKeyHolderIds(messageId: string): Promise<string[]> {
  const message = await backend.firestore.doc(`chatMessages/${messageId}`).get();
  return Object.keys(message.get('ciphertexts') as object).sort();
}

function changeGroupUnencrypted(
  conversationId: string,
  change: { kind: 'added'; memberIds: string[] },
  caller = maya,
): Promise<unknown> {
  const event = { clientId: crypto.randomUUID(), sequence: 2, cipherBody: '', ciphertexts: {} };
  return caller.session.api.callOperation('changeGroup', { conversationId, change, ...event });
}

describe('groups', () => {
  it('sends a message to a group that was created offline', async () => {
    maya.goOffline();
    const groupId = await maya.session.chat.createGroup({ title: 'Finance', memberIds: getMemberIds(dana) });
    await maya.session.chat.sendMessage(groupId, { text: 'Welcome' });

    maya.goOnline();

    await expect.poll(() => getTexts(dana, groupId)).toEqual(['Welcome']);
  });

  it('shows a new name to every member', async () => {
    const groupId = await createTestGroup(maya, [dana]);

    await dana.session.chat.renameGroup(groupId, 'Press');

    await expect.poll(() => maya.session.chat.summaries.get(groupId)?.title).toBe('Press');
  });

  it('gives a new member only later messages', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    await sendText(maya, groupId, 'before');

    await dana.session.chat.addMembers(groupId, getMemberIds(priya));
    await dana.waitUntilReplayed();
    await receiveMessage(priya, await sendText(maya, groupId, 'after'));

    expect(getTexts(priya, groupId)).toEqual(['after']);
  });

  it('does not encrypt an edit to a member who joined after the message', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const messageId = await sendText(maya, groupId, 'before');
    await maya.session.chat.addMembers(groupId, getMemberIds(priya));

    await maya.session.chat.editMessage(messageId, 'edited');
    await maya.waitUntilReplayed();

    expect(await loadKeyHolderIds(messageId)).toEqual(getMemberIds(maya, dana).sort());
  });

  describe('a removed member', () => {
    let groupId: string;
    let laterId: string;

    beforeAll(async () => {
      groupId = await createTestGroup(maya, [dana, priya]);
      await receiveMessage(priya, await sendText(maya, groupId, 'before'));
      await maya.session.chat.removeMembers(groupId, getMemberIds(priya));
      laterId = await sendText(maya, groupId, 'after');
    });

    it('keeps the history', async () => {
      await expect
        .poll(() => priya.session.chat.summaries.get(groupId))
        .toMatchObject({
          title: 'Launch team',
          isMember: false,
          lastMessage: { content: { text: 'before' } },
        });
    });

    it('gets no key to a later message', async () => {
      expect(await loadKeyHolderIds(laterId)).toEqual(getMemberIds(maya, dana).sort());
    });
  });

  it('encrypts a queued message to the members at the time of replay', async () => {
    const groupId = await createTestGroup(maya, [dana, priya]);
    maya.goOffline();
    const messageId = await maya.session.chat.sendMessage(groupId, { text: 'queued' });
    await priya.session.chat.leaveGroup(groupId);
    await priya.waitUntilReplayed();

    maya.goOnline();
    await receiveMessage(dana, messageId);

    expect(await loadKeyHolderIds(messageId)).toEqual(getMemberIds(maya, dana).sort());
  });

  it('applies two changes that members make at once', async () => {
    const groupId = await createTestGroup(maya, [dana]);

    await Promise.all([
      maya.session.chat.renameGroup(groupId, 'Press'),
      dana.session.chat.addMembers(groupId, getMemberIds(priya)),
    ]);

    await expect.poll(() => priya.session.chat.summaries.get(groupId)?.title).toBe('Press');
  });

  it('refuses a change by someone outside the group', async () => {
    const groupId = await createTestGroup(maya, [dana]);

    await expect(
      changeGroupUnencrypted(groupId, { kind: 'added', memberIds: getMemberIds(priya) }, priya),
    ).rejects.toMatchObject({ code: 'not-in-conversation' });
  });

  it('refuses to add a member of another workspace', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const { devices: outsiders } = await createTestWorkspace(backend);

    await expect(
      changeGroupUnencrypted(groupId, { kind: 'added', memberIds: getMemberIds(...outsiders) }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses to add a member without keys', async () => {
    const groupId = await createTestGroup(maya, [dana]);
    const invitedId = await maya.session.admin.inviteMember({
      displayName: 'Lena Moreau',
      localPart: 'lena',
      loginEmail: 'lena@moreau.example',
      role: 'member',
    });

    await expect(
      changeGroupUnencrypted(groupId, { kind: 'added', memberIds: [invitedId] }),
    ).rejects.toMatchObject({ code: 'member-without-keys' });
  });

  it('refuses to add a third member to a direct chat', async () => {
    await sendText(maya, getChatId(maya, dana), 'hi');

    await expect(
      changeGroupUnencrypted(getChatId(maya, dana), { kind: 'added', memberIds: getMemberIds(priya) }),
    ).rejects.toMatchObject({ code: 'no-access' });
  });

  it('stops encrypting to a member who is removed from the workspace', async () => {
    const tomas = await addMember(maya, 'Tomás Becker');
    const groupId = await createTestGroup(maya, [dana, tomas]);

    await maya.session.api.callOperation('removeMember', { memberId: tomas.account.memberId });
    await waitUntil(() => maya.session.chat.membership.conversations.get(groupId)?.memberIds.length === 2);

    expect(await loadKeyHolderIds(await sendText(maya, groupId, 'after'))).toEqual(
      getMemberIds(maya, dana).sort(),
    );
  });
});
