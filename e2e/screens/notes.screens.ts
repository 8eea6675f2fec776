import { randomUUID } from 'node:crypto';

import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { defineScreens, type Screen } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function openNotes(app: PreviewApp, expectedText: string): Promise<void> {
  await app.navigate('Notes');
  await app.page.getByText(expectedText, { exact: true }).waitFor();
}

const createAccountWithConflictAndTrash: Screen['account'] = async ({ backend }) => {
  const [device] = (await createTestWorkspace(backend)).devices;
  const { notes } = device.session;
  const [conflictNoteId, trashedNoteId] = [randomUUID(), randomUUID()];
  for (const text of ['The lift takes two pallets.', 'The lift takes three pallets, by the rear door.']) {
    await notes.saveText(conflictNoteId, { title: 'Site visit', bodyHtml: `<p>${text}</p>` }, { [text]: 1 });
    await device.waitUntilReplayed();
  }
  await notes.saveText(
    trashedNoteId,
    { title: 'Old ideas', bodyHtml: '<p>A stall at the spring fair</p>' },
    {},
  );
  await notes.moveToTrash(trashedNoteId);
  return device;
};

defineScreens('notes', [
  { name: 'list', open: (app) => openNotes(app, 'Site visit') },
  {
    name: 'editor',
    async open(app) {
      await openNotes(app, 'Site visit');
      await app.page.getByRole('button', { name: /^Launch day plan/ }).click();
      await app.page.getByRole('heading', { name: 'Before the day' }).waitFor();
    },
  },
  { name: 'empty', account: 'empty', open: (app) => openNotes(app, 'No notes') },
  {
    name: 'conflict',
    account: createAccountWithConflictAndTrash,
    open: (app) => openNotes(app, 'Note (conflict copy)'),
  },
  {
    name: 'trash',
    account: createAccountWithConflictAndTrash,
    async open(app) {
      await openNotes(app, 'Site visit');
      await app.page.getByRole('radio', { name: 'Trash' }).click();
    },
  },
]);
