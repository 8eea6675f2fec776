import type { Company } from '@waxwing/dev/seed/company';
import { sendMail } from '@waxwing/dev/testing/mail';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { defineScreens } from '../support/defineScreens';
import { getMessageBody, getThreadRow, openFolder, openThread, writeMessage } from '../support/mailSteps';

async function createMemberWithFailedMail({ backend }: Company): Promise<MemberDevice> {
  const [device] = (await createTestWorkspace(backend)).devices;
  backend.smtpSink.refusedRecipients.add('amr@khanpartners.example');
  await sendMail(device, {
    to: ['amr@khanpartners.example', 'contracts@harborlegal.example'],
    subject: 'Board pack comments',
    bodyHtml: '<p>The cash section reads well.</p>',
  });
  return device;
}

// Opening a thread marks it as read, so the lists come first.
defineScreens('mail', [
  { name: 'inbox', open: ({ page }) => getThreadRow(page, 'Board pack').waitFor() },
  {
    name: 'folders',
    async open({ page }) {
      await page.getByRole('button', { name: /choose folder/ }).click();
      await page.getByRole('radio', { name: 'Trash' }).waitFor();
    },
  },
  {
    name: 'selection',
    async open({ page }) {
      await getThreadRow(page, 'Supplier review').click({ delay: 700 });
      await getThreadRow(page, 'Countersigned agreement').click();
    },
  },
  {
    name: 'empty-offline',
    account: 'empty',
    async open({ page, goOffline }) {
      await page.getByText('No messages').waitFor();
      await goOffline();
    },
  },
  { name: 'spam', open: ({ page }) => openFolder(page, 'Spam') },
  { name: 'thread-warning', open: ({ page }) => openThread(page, 'Wire transfer today') },
  { name: 'thread-conversation', open: ({ page }) => openThread(page, 'Launch checklist') },
  { name: 'thread-attachment', open: ({ page }) => openThread(page, 'Q1 forecast') },
  { name: 'thread-newsletter', open: ({ page }) => openThread(page, 'Pulp prices') },
  {
    name: 'thread-details',
    async open({ page }) {
      await openThread(page, 'cleared customs');
      await page.getByText('To me').click();
    },
  },
  {
    name: 'thread-menu',
    async open({ page }) {
      await openThread(page, 'Pulp prices');
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByText('Unsubscribe').waitFor();
    },
  },
  {
    name: 'link-warning',
    async open({ page }) {
      await openThread(page, 'Pulp prices');
      await getMessageBody(page).getByText('www.paperweekly.example').click();
      await page.getByText('Open anyway').waitFor();
    },
  },
  {
    name: 'thread-not-sent',
    account: createMemberWithFailedMail,
    async open({ page }) {
      await page.getByRole('button', { name: 'View' }).click();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'correct-address',
    account: createMemberWithFailedMail,
    async open({ page }) {
      await page.getByRole('button', { name: 'View' }).click();
      await page.getByRole('button', { name: 'Edit address' }).click();
      await page.getByText('Correct the address').waitFor();
    },
  },
  {
    name: 'sent-queued',
    account: 'empty',
    async open({ page, goOffline }) {
      await page.getByText('No messages').waitFor();
      await goOffline();
      await writeMessage(page, {
        to: 'amir@khanpartners.example',
        subject: 'Board pack comments',
        text: 'The cash section reads well.',
      });
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await openFolder(page, 'Sent');
    },
  },
  {
    name: 'compose',
    async open({ page }) {
      await openFolder(page, 'Drafts');
      await getThreadRow(page, 'Launch budget').click();
      await page.getByText('Two things', { exact: true }).waitFor();
    },
  },
  {
    name: 'compose-suggestions',
    async open({ page }) {
      await page.getByRole('button', { name: 'New message' }).click();
      await page.getByRole('button', { name: 'Add Cc and Bcc' }).click();
      await page.getByRole('textbox', { name: 'To', exact: true }).fill('lena@studio.example, amir@, ');
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await page.getByRole('textbox', { name: 'Cc', exact: true }).fill('da');
    },
  },
  {
    name: 'compose-forward',
    async open({ page }) {
      await openThread(page, 'Countersigned agreement');
      await page.getByRole('button', { name: 'Forward' }).click();
      await page.getByRole('button', { name: 'Remove Agreement.txt' }).waitFor();
    },
  },
  {
    name: 'compose-schedule',
    async open({ page }) {
      await page.getByRole('button', { name: 'New message' }).click();
      await page.getByRole('button', { name: 'Schedule send' }).click();
      await page.getByText('Tomorrow morning').waitFor();
    },
  },
]);
