import { receiveMail, waitForMail } from '@waxwing/dev/testing/mail';
import { createAlias } from '@waxwing/dev/testing/mailAliases';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { expect, test } from './support/fixtures';
import { getThreadRow, openFolder, writeMessage } from './support/mailSteps';

const AMIR = 'amir@khan.example';

test('an admin gives a removed member’s address to someone else', async ({ backend, openApp }) => {
  const [maya, lena] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Lena Moreau'] }))
    .devices;
  await lena.stop();
  await maya.session.admin.removeMember(lena.account.memberId);
  const { page, navigate } = await openApp(maya);
  await navigate('MailAliases');

  await page.getByRole('button', { name: 'Belonged to Lena Moreau' }).click();
  await page.getByRole('button', { name: 'Choose a person' }).click();
  await page.getByRole('radio', { name: 'Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(`Saved ${lena.account.email}`).waitFor();
  await backend.deliverMail({ from: AMIR, to: lena.account.email, subject: 'For Lena', text: 'Hello' });

  expect((await waitForMail(maya, 'For Lena')).folder).toBe('inbox');
});

test('mail is sent from the address chosen in Compose', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { address } = await createAlias(maya, {
    localPart: 'info',
    groupName: 'Alder Works',
    members: [maya],
  });
  const { page } = await openApp(maya);
  await writeMessage(page, { to: AMIR, subject: 'Your quote', text: 'Attached.' });

  await page.getByRole('button', { name: /^From / }).click();
  await page.getByRole('radio', { name: address }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(() => maya.session.mail.messages.getAll()[0])
    .toMatchObject({ folder: 'sent', fromAddr: address, fromName: 'Alder Works' });
});

test('a label created on a thread lists it', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await receiveMail(backend, maya, { from: AMIR, subject: 'Board pack' });
  const { page } = await openApp(maya);
  await getThreadRow(page, 'Board pack').click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Labels…' }).click();
  await page.getByRole('button', { name: 'New label' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Finance');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Labels: Finance' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await openFolder(page, 'Finance');

  await expect(getThreadRow(page, 'Board pack')).toBeVisible();
});
