import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import { receiveMail } from '@waxwing/dev/testing/mail';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { expect, test } from './support/fixtures';

test('a word in a mail body is found offline and opens its thread', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const text = `${'Terms apply. '.repeat(30)}The café holds 180 guests.`;
  const { id } = await receiveMail(backend, maya, { from: 'amir@khan.example', subject: 'Offer', text });
  await maya.session.mail.bodies.read(id);
  const { page, goOffline } = await openApp(maya);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('offer');
  await expect(page.getByRole('radio', { name: 'Mail 1' })).toBeVisible();
  await goOffline();

  await page.getByRole('searchbox').fill('CAFE');
  await page.getByRole('button', { name: /The café holds/ }).click();

  await expect(page.frameLocator('iframe').getByText('The café holds 180 guests.')).toBeVisible();
});

test('a chat result opens its conversation scrolled to the message', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
    .devices;
  const conversationId = getChatId(maya, dana);
  await sendText(dana, conversationId, 'The door code is 4711');
  for (let messageIndex = 0; messageIndex < 8; messageIndex++)
    await sendText(dana, conversationId, 'Later line\n'.repeat(8));
  const { page, navigate } = await openApp(maya);
  await navigate('Search');
  await page.getByRole('searchbox').fill('door from:dana');

  await page.getByRole('button', { name: /The door code/ }).click();

  await expect(page.getByText('The door code is 4711').last()).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
