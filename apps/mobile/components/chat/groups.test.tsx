import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { GroupChange } from '@waxwing/core/chat/group';
import { pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

const conversationId = 'maya_launch';

/** The group that Maya created with Dana, in which the server lists `listedIds`. */
async function createGroupApp(listedIds = ['maya', 'dana']): Promise<TestApp> {
  const app = await createTestApp();
  const { conversations, groupEvents } = app.session.chat.membership;
  const group = { title: 'Launch', memberIds: ['maya', 'dana'] };
  const metadata = { ownerId: 'alder', readerIds: listedIds, updatedAt: 1 };
  await app.receiveRecords(conversations, [
    { ...metadata, ...group, id: conversationId, kind: 'group', memberIds: listedIds, eventCount: 1 },
  ]);
  await app.receiveRecords(groupEvents, [
    {
      ...metadata,
      id: 'maya_created',
      conversationId,
      senderId: 'maya',
      clientId: 'created',
      sentAt: 1,
      authorKeyId: app.members.maya.keyId,
      content: { sequence: 1, change: { kind: 'created', ...group }, group },
    },
  ]);
  return app;
}

async function expectQueuedChange({ session }: TestApp, change: GroupChange): Promise<void> {
  await waitFor(() =>
    expect(session.sync.queue.store.getState().mutations).toMatchObject([
      { action: { name: 'changeGroup', payload: { conversationId, change } } },
    ]),
  );
}

describe('Group info', () => {
  async function openGroupInfo(): Promise<TestApp> {
    const app = await createGroupApp();
    await app.renderScreen('ConversationInfo', { conversationId });
    return app;
  }

  it('renames the group', async () => {
    await openGroupInfo();

    await pressButton('Rename group');
    fireEvent.changeText(await screen.findByLabelText('Group name'), 'Press');
    await pressButton('Save');

    expect(await screen.findByText('Press')).toBeOnTheScreen();
  });

  it('adds a member', async () => {
    const app = await openGroupInfo();

    await pressButton('Add people');
    await pressControl('checkbox', /Priya Raman/);
    await pressButton('Add');

    await expectQueuedChange(app, { kind: 'added', memberIds: ['priya'] });
  });

  it('removes a member after a confirmation', async () => {
    const app = await openGroupInfo();

    await pressButton(/Dana Whitfield/);
    await pressButton('Remove from group');
    await pressButton('Remove');

    await expectQueuedChange(app, { kind: 'removed', memberIds: ['dana'] });
  });

  it('leaves the group after a confirmation', async () => {
    const app = await openGroupInfo();

    await pressButton('Leave group');
    await pressButton('Leave');

    await expectQueuedChange(app, { kind: 'removed', memberIds: ['maya'] });
  });
});

describe('"Review who is in this group"', () => {
  it.each([
    ['Keep', 'confirmed'],
    ['Remove', 'removed'],
  ] as const)('applies "%s" to the member whom nobody added', async (label, kind) => {
    const app = await createGroupApp(['maya', 'dana', 'priya']);
    await app.renderScreen('Conversation', { conversationId });

    await pressButton(label);

    await expectQueuedChange(app, { kind, memberIds: ['priya'] });
  });
});
