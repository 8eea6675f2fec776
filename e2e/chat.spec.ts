import { MINUTE_MS } from '@waxwing/core/limits';
import {
  buildMessageContent,
  getChatId,
  getMemberIds,
  getTexts,
  publishNewKey,
  receiveMessage,
  sendText,
  storeEnvelope,
} from '@waxwing/dev/testing/chatBuilders';
import type { TestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';

import {
  chooseMessageAction,
  getBubble,
  getConversation,
  sendChatMessage,
  startDirectChat,
} from './support/chatSteps';
import { pickFiles, swipeLeft } from './support/commonSteps';
import { expect, test } from './support/fixtures';

const members = ['Maya Okafor', 'Dana Whitfield'] as const;
const HISTORY_LENGTH = 200;

/** Resolves with the ids of "Message 0" to "Message 199", which Maya has received and read. */
async function storeHistory(backend: TestBackend, maya: MemberDevice, dana: MemberDevice): Promise<string[]> {
  const conversationId = getChatId(maya, dana);
  const startedAt = Date.now() - HISTORY_LENGTH * MINUTE_MS;
  // After each commit the emulator sends a listener all of its documents again.
  const batch = backend.firestore.batch();
  const messageIds = await Promise.all(
    Array.from({ length: HISTORY_LENGTH }, (_, index) =>
      storeEnvelope(
        backend,
        dana,
        {
          conversationId,
          readerIds: getMemberIds(maya),
          content: buildMessageContent(`Message ${index}`),
          sentAt: startedAt + index * MINUTE_MS,
        },
        batch,
      ),
    ),
  );
  await batch.commit();
  await waitUntil(() => getTexts(maya, conversationId).length === HISTORY_LENGTH);
  await maya.session.chat.markRead(conversationId);
  return messageIds;
}

test('a member creates a group and sends it a photo', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  const { page } = await openApp(maya);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Launch team');
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create group' }).click();

  const photo = { name: 'venue.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  await pickFiles(page.getByRole('button', { name: 'Choose photo' }), photo);
  await expect(page.getByText('venue.png')).toBeVisible();
  await sendChatMessage(page, 'The venue');

  await expect(page.getByRole('button', { name: 'Photo venue.png' }).locator('img')).toBeAttached();
  await expect
    .poll(() => dana.session.chat.summariesByFilter.getGroup('groups'))
    .toMatchObject([
      {
        title: 'Launch team',
        lastMessage: { content: { text: 'The venue', attachments: [{ name: 'venue.png' }] } },
      },
    ]);
});

test('a message waits for a changed key until the user verifies it', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  await sendText(maya, getChatId(maya, dana), 'hi');
  await publishNewKey(backend, dana);
  const { page } = await openApp(maya);
  await startDirectChat(page, 'Dana Whitfield');
  await sendChatMessage(page, 'Is that you?');
  await expect(page.getByText('Not sent. Security key changed')).toBeVisible();

  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Mark as verified' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(page.getByText('You verified the new key')).toBeVisible();
  await expect(getConversation(page).getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
});

test('a long conversation opens at its end, and a quote scrolls to an old message', async ({
  backend,
  openApp,
}) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  const messageIds = await storeHistory(backend, maya, dana);
  const { page } = await openApp(maya);
  await startDirectChat(page, 'Dana Whitfield');
  await expect(getBubble(page, 'Message 199')).toBeInViewport();
  await receiveMessage(
    maya,
    await dana.session.chat.sendMessage(getChatId(maya, dana), {
      text: 'Still true?',
      replyToId: messageIds[70],
    }),
  );
  await expect(getBubble(page, 'Still true?')).toBeInViewport();

  await getBubble(page, 'Dana Whitfield Message 70').click();
  await expect(getBubble(page, 'Message 70')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, 'Still true?')).toBeInViewport();
});

test('a link to an old message opens there, and the member replies to it', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  const messageIds = await storeHistory(backend, maya, dana);
  const conversationId = getChatId(maya, dana);
  const app = await openApp(maya);

  await app.navigate('Conversation', { conversationId, messageId: messageIds[100] });
  await expect(getBubble(app.page, 'Message 100')).toBeInViewport();
  await chooseMessageAction(app.page, 'Message 100', 'Reply');
  await sendChatMessage(app.page, 'Yes');

  await expect(getBubble(app.page, 'Yes')).toBeInViewport();
  await expect
    .poll(() => dana.session.chat.summaries.get(conversationId)?.lastMessage?.content)
    .toMatchObject({ text: 'Yes', replyToId: messageIds[100] });
});

test('scrolling up loads earlier messages, and a swipe replies to one', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  await storeHistory(backend, maya, dana);
  const { page } = await openApp(maya);
  await startDirectChat(page, 'Dana Whitfield');
  await getBubble(page, 'Message 199').hover();

  const earlierBubble = getBubble(page, 'Message 130');
  await waitUntil(async () => {
    await page.mouse.wheel(0, -300);
    return earlierBubble.isVisible();
  });
  await earlierBubble.hover();
  await swipeLeft(page, getConversation(page).getByTestId('message').filter({ hasText: 'Message 130' }));

  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
});
