import type { Page } from '@playwright/test';
import { UNDO_SEND_MS } from '@waxwing/core/mail/schema';
import type { TestBackend } from '@waxwing/dev/testing/testBackend';
import { TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';

import { choosePassphrase, createWorkspace, enterPassphrase, signIn } from './support/authSteps';
import { getBubble, sendChatMessage } from './support/chatSteps';
import { chooseSheetAction, getRichTextEditor, openFromMore } from './support/commonSteps';
import { chooseFileAction, getFileRow, openFilesTab, uploadFiles } from './support/fileSteps';
import { expect, test } from './support/fixtures';
import { getThreadRow } from './support/mailSteps';

const MAYA_ADDRESS = 'maya@alder-works.waxwing.example';
const CUSTOMER_ADDRESS = 'amir@khan.example';
const CONTRACT = {
  name: 'Pavilion contract.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('The fee is 42,000'),
};

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function searchFor(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

async function expectEverythingFound(page: Page): Promise<void> {
  for (const name of ['Mail 2', 'Chat 1', 'Files 1', 'Events 1', 'Tasks 1', 'Notes 1']) {
    await expect(page.getByRole('radio', { name })).toBeVisible();
  }
}

function getCustomerMail(backend: TestBackend): object[] {
  return backend.smtpSink.getMessagesTo(CUSTOMER_ADDRESS).map(({ parsed }) => parsed);
}

test('a small firm gets through a working day, starting from an empty account', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const { page, goOffline, goOnline } = await openApp();
  const { page: danaPage } = await openApp();

  await test.step('Maya creates the workspace and invites Dana', async () => {
    await createWorkspace(page, backend);
    await choosePassphrase(page);
    await page.getByRole('tab', { name: 'Chat' }).click();
    await pressButton(page, 'Start a chat');
    await chooseSheetAction(page, 'Invite by email');
    await page.getByLabel('Name', { exact: true }).fill('Dana Whitfield');
    await page.getByLabel('Their current email').fill('dana@whitfield.example');
    await pressButton(page, 'Send invitation');
    await expect(page.getByRole('status')).toContainText('dana@whitfield.example');
    await signIn(danaPage, backend, 'dana@whitfield.example');
    await choosePassphrase(danaPage);
  });

  await test.step('she shares a contract with Dana', async () => {
    await openFilesTab(page);
    await uploadFiles(page, CONTRACT);
    await chooseFileAction(page, CONTRACT.name, 'Share');
    await pressButton(page, 'Add people');
    await page.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
    await chooseSheetAction(page, 'Share');
    await pressButton(page, 'Back');

    await openFilesTab(danaPage, 'Shared with me');
    await getFileRow(danaPage, CONTRACT.name).click();
    await expect(danaPage.getByText('The fee is 42,000')).toBeVisible();
    await pressButton(danaPage, 'Back');
  });

  await test.step('she answers a customer with the contract attached', async () => {
    await backend.deliverMail({
      from: `Amir Khan <${CUSTOMER_ADDRESS}>`,
      to: MAYA_ADDRESS,
      subject: 'Pavilion',
      text: 'Could you send the contract?',
    });
    await page.getByRole('tab', { name: 'Mail' }).click();
    await getThreadRow(page, 'Amir Khan').click();
    await pressButton(page, 'Reply');
    await getRichTextEditor(page).fill('Here it is.');
    await pressButton(page, 'Attach');
    await chooseSheetAction(page, 'Attach from Files');
    await page.getByRole('dialog').getByText(CONTRACT.name).click();
    await page.getByRole('button', { name: `Remove ${CONTRACT.name}` }).waitFor();
    await pressButton(page, 'Send');
    await pressButton(page, 'Back');
  });

  await test.step('she catches an impostor and asks Dana', async () => {
    await backend.deliverMail({
      from: 'Dana Whitfield <dana@aider-works.example>',
      to: MAYA_ADDRESS,
      subject: 'Wire transfer',
      text: 'Pay this today.',
    });
    await getThreadRow(page, 'Wire transfer').click();
    await pressButton(page, 'Ask Dana');
    await sendChatMessage(page, 'Did you ask me to pay for the pavilion?');
    await danaPage.getByRole('tab', { name: 'Chat' }).click();
    await pressButton(danaPage, /Maya Okafor/);
    await sendChatMessage(danaPage, 'That was not me.');
    await pressButton(danaPage, 'Back');
    await expect(getBubble(page, 'That was not me.')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Mark as spam');
    await chooseSheetAction(page, 'Block everyone at aider-works.example');
    await expect(getThreadRow(page, 'Wire transfer')).toBeHidden();
  });

  await test.step('she invites the customer to a meeting', async () => {
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await pressButton(page, 'New event');
    await page.getByLabel('Title').fill('Pavilion signing');
    await page.getByLabel('Invite people').fill(CUSTOMER_ADDRESS);
    await pressButton(page, 'Save');
  });

  await test.step('she assigns a task to Dana', async () => {
    await openFromMore(page, /^Tasks/);
    await pressButton(page, 'New list');
    await page.getByLabel('List name').fill('Projects');
    await pressButton(page, 'Create');
    await pressButton(page, 'Share list');
    await page.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
    await chooseSheetAction(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByPlaceholder('Add a task').fill('Order the pavilion timber');
    await pressButton(page, 'Add');
    await pressButton(page, /Order the pavilion timber/);
    await pressButton(page, /^Assignee/);
    await page.getByRole('radio', { name: 'Dana Whitfield' }).click();
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await openFromMore(danaPage, /^Tasks/);
    await pressButton(danaPage, /^Mine/);
    await expect(danaPage.getByRole('checkbox', { name: 'Order the pavilion timber' })).toBeVisible();
  });

  await test.step('the customer has the contract and the invitation', async () => {
    await expect
      .poll(() => getCustomerMail(backend), { timeout: 3 * UNDO_SEND_MS })
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({
            subject: 'Re: Pavilion',
            attachments: [expect.objectContaining({ filename: CONTRACT.name })],
          }),
          expect.objectContaining({ subject: 'Invitation: Pavilion signing' }),
        ]),
      );
  });

  await test.step('offline, she writes a note and finds everything by search', async () => {
    await goOffline();
    await openFromMore(page, /^Notes/);
    await pressButton(page, 'Write a note');
    await page.getByLabel('Title').fill('Site visit');
    await getRichTextEditor(page).fill('The pavilion faces south.');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await searchFor(page, 'pavilion');
    await expectEverythingFound(page);
    await goOnline();
  });

  await test.step('her new phone has it all', async () => {
    const { page: newPage } = await openApp();
    await signIn(newPage, backend, 'maya@okafor.example');
    await enterPassphrase(newPage, TEST_PASSPHRASE);
    await searchFor(newPage, 'pavilion');
    await expectEverythingFound(newPage);
  });
});
