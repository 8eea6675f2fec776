import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDirectConversationId } from '@waxwing/core/chat/conversationId';
import type { ChatMessage, MessageContent } from '@waxwing/core/chat/schema';
import { createLocalFile, pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { AppState } from 'react-native';

const conversationId = getDirectConversationId('maya', 'dana');
const readerIds = ['dana', 'maya'];

function buildMessage(
  app: TestApp,
  senderId: 'maya' | 'dana',
  fields: Partial<MessageContent> | null,
): ChatMessage {
  const content = fields && {
    text: '',
    attachments: [],
    replyToId: null,
    composedAt: 1,
    editedAt: null,
    isDeleted: false,
    ...fields,
  };
  const authorKeyId = app.members[senderId].keyId;
  return {
    id: 'm1',
    ownerId: senderId,
    readerIds,
    updatedAt: 1,
    conversationId,
    senderId,
    clientId: 'c1',
    sentAt: 1,
    content,
    authorKeyId,
  };
}

/** Maya's chat with Dana, which holds one message. */
async function createChatApp(
  senderId: 'maya' | 'dana',
  fields: Partial<MessageContent> | null,
): Promise<TestApp> {
  const app = await createTestApp();
  const { chat, keyring } = app.session;
  await keyring.pins.acceptKey('dana', String(app.members.dana.keyId));
  await app.receiveRecords(chat.membership.conversations, [
    {
      id: conversationId,
      ownerId: 'alder',
      readerIds,
      updatedAt: 1,
      kind: 'direct',
      title: '',
      memberIds: readerIds,
      eventCount: 0,
    },
  ]);
  await app.receiveRecords(chat.messages, [buildMessage(app, senderId, fields)]);
  return app;
}

async function openChat(senderId: 'maya' | 'dana', fields: Partial<MessageContent> | null): Promise<TestApp> {
  const app = await createChatApp(senderId, fields);
  await app.renderScreen('Conversation', { conversationId });
  return app;
}

async function chooseAction(text: string, action: string): Promise<void> {
  await pressButton(text);
  await pressButton(action);
}

describe('Chat list', () => {
  it('shows the unread count of a conversation', async () => {
    const app = await createChatApp('dana', { text: 'hi' });

    await app.renderScreen('Home', { screen: 'Chat' });

    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  });

  it('opens the conversation of a tapped push', async () => {
    const app = await createChatApp('dana', { text: 'hi' });
    await app.renderScreen('Home');

    await act(async () => app.device.notifications.simulateTap({ conversationId }));

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId } });
  });
});

describe('Conversation', () => {
  it('shows a message written offline as sending', async () => {
    await openChat('dana', { text: 'hi' });

    fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
    await pressButton('Send');

    expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
  });

  it('marks a message as read while it is visible', async () => {
    const app = await openChat('dana', { text: 'hi' });

    await waitFor(() => expect(app.session.chat.getUnreadCount(conversationId)).toBe(0));
  });

  it('names the limit for a message that is too long', async () => {
    await openChat('dana', { text: 'hi' });

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(10_001));

    expect(screen.getByText('A message can have up to 10,000 characters.')).toBeOnTheScreen();
  });

  it('disables Send for a message that is too long', async () => {
    await openChat('dana', { text: 'hi' });

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(10_001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the draft when the screen closes', async () => {
    const app = await openChat('dana', { text: 'hi' });
    fireEvent.changeText(screen.getByLabelText('Message'), 'About the venue');

    await act(async () => screen.unmount());

    expect(app.session.chat.drafts.get(conversationId)?.text).toBe('About the venue');
  });

  it('saves the draft as soon as the app leaves the foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const app = await openChat('dana', { text: 'hi' });
    fireEvent.changeText(screen.getByLabelText('Message'), 'About the venue');

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(app.session.chat.drafts.get(conversationId)?.text).toBe('About the venue');
  });

  it('attaches a file from Files', async () => {
    const app = await createChatApp('dana', { text: 'hi' });
    await app.session.files.uploadFile(await createLocalFile(app, 'Agenda.txt', 'Agenda'));
    await app.renderScreen('Conversation', { conversationId });

    await chooseAction('Attach', 'Attach from Files');
    await pressButton(/Agenda\.txt/);

    expect(await screen.findByRole('button', { name: 'Remove Agenda.txt' })).toBeOnTheScreen();
  });

  it('shows a placeholder for a message that cannot be decrypted', async () => {
    await openChat('dana', null);

    expect(screen.getByText('This message could not be decrypted')).toBeOnTheScreen();
  });

  it('marks an edited message', async () => {
    await openChat('maya', { text: 'At nine' });

    await chooseAction('At nine', 'Edit');
    fireEvent.changeText(screen.getByLabelText('Message'), 'At ten');
    await pressButton('Save edit');

    expect(await screen.findByText(/^Edited/)).toBeOnTheScreen();
  });

  it('copies a message', async () => {
    const app = await openChat('dana', { text: 'Room 1' });

    await chooseAction('Room 1', 'Copy');

    expect(app.device.copiedText).toBe('Room 1');
  });

  it('opens a link', async () => {
    const app = await openChat('dana', { text: 'See alder.com/launch.' });

    await pressControl('link', 'alder.com/launch');

    expect(app.device.openedUrls).toEqual(['https://alder.com/launch']);
  });

  it('opens the message actions on a long press of a link', async () => {
    await openChat('dana', { text: 'https://alder.com/launch' });

    await userEvent.longPress(await screen.findByRole('link'));

    expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  });

  it.each([
    ['Create task', 'TaskEditor'],
    ['Create event', 'EventEditor'],
  ])('offers "%s" with a link back to the message', async (action, name) => {
    const app = await openChat('dana', { text: 'Book the room' });

    await chooseAction('Book the room', action);

    const source = { kind: 'chat', conversationId, messageId: 'm1' };
    expect(app.getCurrentRoute()).toMatchObject({
      name,
      params: { prefill: { title: 'Book the room', source } },
    });
  });

  it('asks for the push permission', async () => {
    const app = await createChatApp('dana', { text: 'hi' });
    app.device.notifications.permission = 'undetermined';

    await app.renderScreen('Conversation', { conversationId });

    expect(app.device.notifications.permission).toBe('granted');
  });

  it('offers no composer for a member who has not joined', async () => {
    const app = await createTestApp();
    await app.receiveRecords(app.session.members, [{ ...app.members.priya, status: 'invited', keyId: null }]);

    await app.renderScreen('Conversation', { memberId: 'priya' });

    expect(screen.getByText('This person has not joined yet.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
