import type { Page } from '@playwright/test';
import type { Company } from '@waxwing/dev/seed/company';
import {
  buildMessageContent,
  createTestGroup,
  editDocument,
  getChatId,
  getMemberIds,
  publishNewKey,
  receiveMessage,
  sendText,
  storeEnvelope,
} from '@waxwing/dev/testing/chatBuilders';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { defineScreens, type Screen } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function openChat({ page }: PreviewApp, title: string): Promise<Page> {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByText(title, { exact: true }).filter({ visible: true }).last().click();
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  return page;
}

/** Builds a state in a workspace of its own, which leaves the sample company as it is. */
function defineOwnWorkspace(
  arrange: (company: Company, maya: MemberDevice, dana: MemberDevice) => Promise<unknown>,
): Screen['account'] {
  return async (company) => {
    const { devices } = await createTestWorkspace(company.backend, {
      members: ['Maya Okafor', 'Dana Whitfield'],
    });
    await arrange(company, ...devices);
    return devices[0];
  };
}

async function arrangeMessageKinds(
  { backend }: Company,
  maya: MemberDevice,
  dana: MemberDevice,
): Promise<void> {
  const conversationId = getChatId(maya, dana);
  const { chat, blobs } = maya.session;
  await chat.editMessage(await sendText(maya, conversationId, 'Room 1 at nine'), 'Room 2 at ten');
  await dana.session.chat.deleteMessage(await sendText(dana, conversationId, 'Wrong chat'));
  const damagedId = await storeEnvelope(backend, dana, {
    conversationId,
    readerIds: getMemberIds(dana),
    content: buildMessageContent(''),
  });
  await editDocument(backend, `chatMessages/${damagedId}`, { readerIds: getMemberIds(maya, dana) });
  const attachment = await blobs.uploadFile(await maya.createLocalFile('Agenda.txt', 'Agenda', 'text/plain'));
  await receiveMessage(
    dana,
    await chat.sendMessage(conversationId, { attachments: [{ ...attachment, aspectRatio: null }] }),
  );
  await sendText(
    dana,
    conversationId,
    'Details: https://alder.example/offsite/2027/agenda-and-travel-arrangements',
  );
}

async function createGroupOfTwo({ backend }: Company): Promise<MemberDevice> {
  const [maya, dana] = (
    await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'] })
  ).devices;
  const groupId = await createTestGroup(dana, [maya], 'Offsite');
  await receiveMessage(maya, await sendText(dana, groupId, 'Shall we ask Priya to join?'));
  return maya;
}

async function chooseGroupAction(app: PreviewApp, name: string): Promise<Page> {
  const page = await openChat(app, 'Offsite');
  await page.getByRole('button', { name: 'Safety numbers' }).click();
  await page.getByRole('button', { name }).click();
  return page;
}

defineScreens('chat', [
  {
    name: 'list',
    async open({ page }) {
      await page.getByRole('tab', { name: 'Chat' }).click();
      await page.getByText('Yuki: Press date is confirmed').waitFor();
    },
  },
  { name: 'direct', open: (app) => openChat(app, 'Dana Whitfield') },
  { name: 'group', open: (app) => openChat(app, 'Launch team') },
  {
    name: 'safety-number',
    async open(app, { dana }) {
      await app.navigate('SafetyNumber', { memberId: dana.account.memberId });
      await app.page.getByTestId('safety-number').waitFor();
    },
  },
  {
    name: 'message-menu',
    async open(app) {
      const page = await openChat(app, 'Launch team');
      await page.getByRole('button', { name: /^Looks great/ }).click();
      await page.getByRole('button', { name: 'Create task' }).waitFor();
    },
  },
  {
    name: 'message-info',
    async open(app) {
      const page = await openChat(app, 'Launch team');
      await page.getByRole('button', { name: /^Looks great/ }).click();
      await page.getByRole('button', { name: 'Info', exact: true }).click();
      await page.getByText('Read by').waitFor();
    },
  },
  {
    name: 'group-info',
    async open(app) {
      const page = await openChat(app, 'Finance');
      await page.getByRole('button', { name: 'Safety numbers' }).click();
      await page.getByText('Leave group').waitFor();
    },
  },
  {
    name: 'group-renamed',
    account: createGroupOfTwo,
    async open(app) {
      const page = await chooseGroupAction(app, 'Rename group');
      await page.getByLabel('Group name').fill('Spring offsite');
      await page.getByLabel('Group name').press('Enter');
      await page.getByRole('button', { name: 'Back' }).click();
      await page
        .getByText(/renamed/)
        .last()
        .waitFor();
    },
  },
  {
    name: 'group-member-added',
    account: createGroupOfTwo,
    async open(app) {
      const page = await chooseGroupAction(app, 'Add people');
      await page.getByRole('checkbox', { name: 'Priya Raman' }).click();
      await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await page
        .getByText(/added Priya/)
        .last()
        .waitFor();
    },
  },
  {
    name: 'group-left',
    account: createGroupOfTwo,
    async open(app) {
      const page = await chooseGroupAction(app, 'Leave group');
      await page.getByRole('button', { name: 'Leave', exact: true }).click();
      await page.getByRole('button', { name: /^Offsite/ }).click();
      await page.getByText('You left the group').last().waitFor();
    },
  },
  {
    name: 'new-group',
    async open(app) {
      await app.navigate('NewGroup');
      await app.page.getByRole('button', { name: 'Create group' }).click();
      await app.page.getByText('Enter a group name').waitFor();
    },
  },
  {
    name: 'message-kinds',
    account: defineOwnWorkspace(arrangeMessageKinds),
    async open(app) {
      const page = await openChat(app, 'Dana Whitfield');
      await page.getByRole('button', { name: 'Room 2 at ten' }).click();
      await page.getByRole('button', { name: 'Reply' }).click();
      await page.getByRole('textbox', { name: 'Message' }).fill('One more thing: bring the signed contract');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'key-changed',
    account: defineOwnWorkspace(async ({ backend }, maya, dana) => {
      await receiveMessage(
        maya,
        await sendText(dana, getChatId(maya, dana), 'I forgot my passphrase and have to reset my keys.'),
      );
      await publishNewKey(backend, dana);
    }),
    async open(app) {
      const page = await openChat(app, 'Dana Whitfield');
      await page.getByRole('textbox', { name: 'Message' }).fill('Is that you?');
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await page.getByText(/^Not sent/).waitFor();
    },
  },
  {
    name: 'removed',
    account: defineOwnWorkspace(async (_company, maya, dana) => {
      const groupId = await createTestGroup(
        dana,
        [maya],
        'Hiring panel for the operations lead, spring round',
      );
      await sendText(dana, groupId, 'Thanks for your help with the first round.');
      await dana.session.chat.removeMembers(groupId, getMemberIds(maya));
    }),
    async open({ page }) {
      await page.getByRole('tab', { name: 'Chat' }).click();
      await page.getByText('You are no longer a member').click();
      await page.getByText('You are no longer in this conversation.').waitFor();
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open({ page }) {
      await page.getByRole('tab', { name: 'Chat' }).click();
      await page.getByText('No conversations').waitFor();
    },
  },
]);
