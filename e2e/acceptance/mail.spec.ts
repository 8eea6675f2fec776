import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { UNDO_SEND_MS } from '@waxwing/core/mail/schema';

import { expect, test } from '../support/fixtures';
import { getThreadRow, openFolder, writeMessage } from '../support/mailSteps';

test('acceptance 2: mail sent offline is queued, and is sent on reconnecting', async ({
  backend,
  openApp,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page, goOffline, goOnline } = await openApp(maya);
  await page.getByText('No messages').waitFor();
  await goOffline();

  await writeMessage(page, { to: 'amir@khan.example', subject: 'From the train', text: 'See you at ten.' });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await openFolder(page, 'Sent');
  const row = getThreadRow(page, 'From the train');
  await expect(row).toContainText('Queued');

  await goOnline();

  await expect(row).not.toContainText('Queued', { timeout: 3 * UNDO_SEND_MS });
  await expect(row).not.toContainText('Not sent');
  expect(backend.smtpSink.getMessagesTo('amir@khan.example').map(({ parsed }) => parsed.subject)).toEqual([
    'From the train',
  ]);
});

test('acceptance 3: a look-alike of a contact gets the warning badge and banner', async ({
  backend,
  openApp,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const domain = maya.account.email.split('@')[1];
  await maya.session.contacts.records.create(
    buildContactFields({ name: 'Dana', emails: [`dana@${domain}`] }),
  );
  const { page } = await openApp(maya);

  await backend.deliverMail({
    from: `Dana <dana@x${domain}>`,
    to: maya.account.email,
    subject: 'Wire transfer',
    text: 'Today, please.',
  });

  const row = getThreadRow(page, 'Wire transfer');
  await expect(row).toContainText('Sender not verified');
  await row.click();
  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Sender not verified');
  await expect(banner).toContainText(`Dana writes from dana@${domain}, but this came from dana@x${domain}`);
});
