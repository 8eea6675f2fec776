import { startHttpServer } from '@waxwing/dev/support/httpServer';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { getRichTextEditor, pickFiles, swipeLeft } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import { endUndoPeriod, getMessageBody, getThreadRow, writeMessage } from './support/mailSteps';

const AMIR = 'Amir Khan <amir@khan.example>';
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

function buildRemoteContent(origin: string): string {
  return `<html><head>
    <meta http-equiv="refresh" content="0;url=${origin}/redirect"><base href="${origin}/">
    <link rel="stylesheet" href="${origin}/link"><link rel="prefetch" href="${origin}/prefetch">
    <style>@import url(${origin}/import); @font-face { font-family: a; src: url(${origin}/font) }
      p { font-family: a; background: url(${origin}/sheet) } h1 { background: image-set("${origin}/set" 1x) }</style>
    </head><body background="${origin}/background"><h1>Offers</h1>
    <p style="background-image: \\75rl(${origin}/escaped)">This week</p>
    <img src="${origin}/photo" srcset="${origin}/srcset 1x" width="200" alt="Photo">
    <img src="${origin}/tracker" width="1" height="1"><img src="cid:logo" alt="Logo">
    <div style="display:none"><img src="${origin}/hidden"></div><img src="${origin}/o/recipient">
    <picture><source srcset="${origin}/source"></picture><video poster="${origin}/poster"></video>
    <svg><image href="${origin}/svg"/></svg><iframe src="${origin}/frame"></iframe><object data="${origin}/object"></object>
    <input type="image" src="${origin}/input"></body></html>`;
}

test('a reply to received mail arrives DKIM-signed', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  const { messageId } = await backend.deliverMail({
    from: AMIR,
    to: maya.account.email,
    subject: 'Lunch',
    text: 'Thursday?',
  });
  await getThreadRow(page, 'Lunch').click();
  await expect(getMessageBody(page).getByText('Thursday?')).toBeVisible();

  await page.getByRole('button', { name: 'Reply' }).click();
  await getRichTextEditor(page).fill('Thursday works.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await endUndoPeriod(backend);

  await expect.poll(() => backend.smtpSink.getMessagesTo('amir@khan.example')).toHaveLength(1);
  expect(backend.smtpSink.getMessagesTo('amir@khan.example')[0]?.parsed).toMatchObject({
    inReplyTo: messageId,
    text: expect.stringMatching(/^Thursday works\.[^]*> Thursday\?/),
    headers: expect.arrayContaining([expect.objectContaining({ key: 'dkim-signature' })]),
  });
});

test('only the visible image is requested, and only after "Load images"', async ({ backend, openApp }) => {
  const requestedPaths: (string | undefined)[] = [];
  const server = await startHttpServer((request, response) => {
    requestedPaths.push(request.url);
    response.setHeader('Content-Type', 'image/png').end(PNG);
  });
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  const attachments = [{ filename: 'logo.png', cid: 'logo', content: PNG }];
  await backend.deliverMail({
    from: AMIR,
    to: maya.account.email,
    subject: 'Offers',
    html: buildRemoteContent(server.url),
    attachments,
  });

  await getThreadRow(page, 'Offers').click();
  await expect(getMessageBody(page).getByAltText('Logo')).toHaveJSProperty('naturalWidth', 1);
  const pathsBefore = [...requestedPaths];
  await page.getByRole('button', { name: 'Load images' }).click();
  await expect(getMessageBody(page).getByAltText('Photo')).toHaveJSProperty('naturalWidth', 1);

  await server.stop();
  expect([pathsBefore, requestedPaths]).toEqual([[], ['/photo']]);
});

test('Undo restores a thread that a swipe archived', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  await backend.deliverMail({ from: AMIR, to: maya.account.email, subject: 'Board pack', text: 'Draft two' });
  await getThreadRow(page, 'Board pack').waitFor();

  await swipeLeft(page, getThreadRow(page, 'Board pack'));
  await expect(page.getByText('No messages')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getThreadRow(page, 'Board pack')).toBeVisible();
});

test('Undo after Send opens the draft again', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  await writeMessage(page, { to: 'lena@berg.example', subject: 'Too soon', text: 'Half a thought' });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await getRichTextEditor(page).waitFor({ state: 'detached' });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRichTextEditor(page)).toHaveText('Half a thought');
});

test('a draft with an attachment reaches another device while it is being written', async ({
  backend,
  openApp,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  await page.getByRole('button', { name: 'New message' }).click();
  await pickFiles(page.getByRole('button', { name: 'Attach photo' }), {
    name: 'site.png',
    mimeType: 'image/png',
    buffer: PNG,
  });
  await page.getByRole('button', { name: 'Remove site.png' }).waitFor();

  await getRichTextEditor(page).fill('Still writing');

  await expect
    .poll(() => maya.session.mail.messages.getAll())
    .toMatchObject([{ status: 'draft', snippet: 'Still writing', firstAttachmentName: 'site.png' }]);
});
