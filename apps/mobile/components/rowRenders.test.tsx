import { screen } from '@testing-library/react-native';
import type { Collection } from '@waxwing/client/sync/collection';
import type { RecordSource } from '@waxwing/client/sync/recordMap';
import { getDirectConversationId } from '@waxwing/core/chat/conversationId';
import type { ChatMessage, MessageContent } from '@waxwing/core/chat/schema';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { buildEvent } from '@waxwing/dev/testing/calendar';
import { buildContact } from '@waxwing/dev/testing/contacts';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { buildTask } from '@waxwing/dev/testing/tasks';
import { Text } from '@waxwing/ui';

const TITLES = ['Item 1', 'Item 2', 'Item 3'];
const EDITED_TITLE = 'Item 2 edited';
/** The items, and the section title of the tasks. */
const ROW_TITLE_PATTERN = /^Item |^No due date$/;

jest.mock('../../../packages/ui/src/base/Text', () => {
  const textModule = jest.requireActual('../../../packages/ui/src/base/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});
const renderText = jest.mocked(Text);

/** The title of each row that renders when `editedRecord` arrives, once per render. */
async function listRowRenders<Item extends SyncedRecord>(
  app: TestApp,
  collection: Collection<Item>,
  editedRecord: Item,
): Promise<string[]> {
  await screen.findByText('Item 3');
  renderText.mockClear();
  await app.receiveRecords(collection, [editedRecord]);
  return renderText.mock.calls
    .flatMap(([{ children }]) => children)
    .filter((text): text is string => typeof text === 'string' && ROW_TITLE_PATTERN.test(text));
}

function getEditedRecord<Item>(source: RecordSource<Item>, id = 'Item 2'): Item {
  const record = source.get(id);
  if (!record) throw new Error(`source has no record with id ${id}`);
  return record;
}

function buildChatMessage({ members }: TestApp, peerId: string, id: string, text: string): ChatMessage {
  const content: MessageContent = {
    text,
    attachments: [],
    replyToId: null,
    composedAt: 1,
    editedAt: null,
    isDeleted: false,
  };
  return {
    id,
    ownerId: 'maya',
    readerIds: ['maya', peerId],
    updatedAt: 1,
    conversationId: getDirectConversationId('maya', peerId),
    senderId: 'maya',
    clientId: id,
    sentAt: 1,
    content,
    authorKeyId: String(members.maya.keyId),
  };
}

describe('an edit from another device renders one row, once', () => {
  it('in the inbox', async () => {
    const app = await createTestApp();
    const { messages } = app.session.mail;
    const records = TITLES.map((id) => buildMailMessage({ id, threadId: id, subject: id }));
    await app.receiveRecords(messages, records);
    await app.renderScreen('Home');

    const renders = await listRowRenders(app, messages, {
      ...getEditedRecord(messages),
      subject: EDITED_TITLE,
    });

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in Contacts', async () => {
    const app = await createTestApp();
    const { records } = app.session.contacts;
    const contacts = TITLES.map((id) => buildContact({ id, name: id }));
    await app.receiveRecords(records, contacts);
    await app.renderScreen('Contacts');

    const renders = await listRowRenders(app, records, { ...getEditedRecord(records), name: EDITED_TITLE });

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in a task list', async () => {
    const app = await createTestApp();
    const { records } = app.session.tasks;
    const tasks = TITLES.map((id) => buildTask({ id, title: id }));
    await app.receiveRecords(records, tasks);
    await app.renderScreen('TaskList', {});

    const renders = await listRowRenders(app, records, { ...getEditedRecord(records), title: EDITED_TITLE });

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in Notes', async () => {
    const app = await createTestApp();
    const { records, saveText } = app.session.notes;
    for (const title of TITLES) await saveText(title, { title, bodyHtml: '' }, {});
    await app.renderScreen('Notes');

    const renders = await listRowRenders(app, records, { ...getEditedRecord(records), isPinned: false });

    expect(renders).toEqual(['Item 2']);
  });

  it('in Files', async () => {
    const app = await createTestApp();
    const { records, createFolder } = app.session.files;
    for (const name of TITLES) await createFolder(name);
    const folder = records.getAll().find(({ name }) => name === 'Item 2');
    await app.renderScreen('Home', { screen: 'Files' });

    const renders = await listRowRenders(app, records, {
      ...getEditedRecord(records, folder?.id),
      name: EDITED_TITLE,
    });

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in the calendar', async () => {
    const app = await createTestApp();
    const { events } = app.session.calendar;
    const records = TITLES.map((id) => buildEvent({ id, title: id, ownerId: 'maya', startAt: Date.now() }));
    await app.receiveRecords(events, records);
    await app.renderScreen('Home', { screen: 'Calendar' });

    const renders = await listRowRenders(app, events, { ...getEditedRecord(events), title: EDITED_TITLE });

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in the chat list', async () => {
    const app = await createTestApp();
    const { messages } = app.session.chat;
    await app.receiveRecords(messages, [
      buildChatMessage(app, 'dana', 'Item 2', 'Item 2'),
      buildChatMessage(app, 'priya', 'Item 3', 'Item 3'),
    ]);
    await app.renderScreen('Home', { screen: 'Chat' });

    const renders = await listRowRenders(
      app,
      messages,
      buildChatMessage(app, 'dana', 'Item 2', EDITED_TITLE),
    );

    expect(renders).toEqual([EDITED_TITLE]);
  });

  it('in a conversation', async () => {
    const app = await createTestApp();
    const { messages } = app.session.chat;
    await app.receiveRecords(
      messages,
      TITLES.map((id) => buildChatMessage(app, 'dana', id, id)),
    );
    await app.renderScreen('Conversation', { memberId: 'dana' });

    const renders = await listRowRenders(
      app,
      messages,
      buildChatMessage(app, 'dana', 'Item 2', EDITED_TITLE),
    );

    expect(renders).toEqual([EDITED_TITLE]);
  });
});
