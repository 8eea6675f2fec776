import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';

import { getBubble, getConversation, sendChatMessage, startDirectChat } from '../support/chatSteps';
import { expect, test } from '../support/fixtures';

const members = ['Maya Okafor', 'Dana Whitfield'] as const;

test('acceptance 4: B sees "hi", and the tick of A reaches read', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  const [mayaApp, danaApp] = [await openApp(maya), await openApp(dana)];
  await startDirectChat(mayaApp.page, 'Dana Whitfield');
  await startDirectChat(danaApp.page, 'Maya Okafor');

  await sendChatMessage(mayaApp.page, 'hi');

  await expect(getBubble(danaApp.page, 'hi')).toBeVisible();
  await expect(getConversation(mayaApp.page).getByRole('img', { name: 'Read' })).toBeVisible();
});

test('acceptance 5: the stored chat message holds no plaintext "hi"', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members })).devices;
  const { page } = await openApp(maya);
  await startDirectChat(page, 'Dana Whitfield');

  await sendChatMessage(page, 'hi');

  const document = await waitUntil(
    async () => (await backend.firestore.collection('chatMessages').get()).docs[0],
  );
  await expect.poll(() => dana.session.chat.messages.get(document.id)?.content?.text).toBe('hi');
  expect(Object.keys(document.data()).sort().join(' ')).toBe(
    'cipherBody ciphertexts clientId conversationId deletedAt fieldTimes formatVersion ownerId readerIds revision senderId sentAt syncedAt updatedAt workspaceId',
  );
  // The bare letters occur in random base64, so the search is for the text as a JSON string.
  expect(JSON.stringify(document.data())).not.toContain('"hi"');
  expect(Buffer.from(document.get('cipherBody') as string, 'base64').includes('"hi"')).toBe(false);
});
