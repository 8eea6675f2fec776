import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { getRichTextEditor } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

async function editOffline(app: PreviewApp, text: string): Promise<void> {
  const { page } = app;
  await app.navigate('Notes');
  await page.getByRole('button', { name: /^Site visit/ }).click();
  await app.goOffline();
  await getRichTextEditor(page).fill(text);
  await page.getByRole('button', { name: 'Back' }).last().click();
  await expect(page.getByRole('button', { name: /^Site visit/ })).toContainText(text);
}

test('acceptance 7: a note edited on two offline devices keeps the latest text and a conflict copy', async ({
  openApp,
  backend,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await maya.session.notes.saveText('note-1', { title: 'Site visit', bodyHtml: '<p>Draft</p>' }, {});
  const phone = await openApp(maya);
  const tablet = await openApp(await addDevice(maya));
  await editOffline(phone, 'Written first');
  await editOffline(tablet, 'Written last');

  await tablet.goOnline();
  await phone.goOnline();

  for (const { page } of [phone, tablet]) {
    await expect(page.getByRole('button', { name: /^Note \(conflict copy\)/ })).toContainText(
      'Written first',
    );
    await expect(page.getByRole('button', { name: /^Site visit/ })).toContainText('Written last');
  }
});
