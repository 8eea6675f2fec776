import { randomUUID } from 'node:crypto';
import { createNoteEditor, type NoteEditor } from '@waxwing/client/notes/noteEditor';
import { DAY_MS, KB } from '@waxwing/core/limits';
import type { Note } from '@waxwing/core/notes/schema';
import { reconnectInOrder } from '@waxwing/dev/testing/syncState';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());
const [phone] = (await createTestWorkspace(backend)).devices;
const tablet = await addDevice(phone);

const getNote = (device: MemberDevice, noteId: string): Note | undefined =>
  device.session.notes.records.get(noteId);
const openEditor = (device: MemberDevice, noteId: string): NoteEditor =>
  createNoteEditor(device.session.notes, noteId);
const loadDocument = async (noteId: string): Promise<Record<string, unknown>> =>
  (await backend.firestore.doc(`notes/${noteId}`).get()).data() ?? {};

/** The title is unique, so that a test finds its own conflict copies. */
async function createSyncedNote(): Promise<string> {
  const noteId = randomUUID();
  await phone.session.notes.saveText(noteId, { title: noteId, bodyHtml: '<p>first</p>' }, {});
  await phone.waitUntilReplayed();
  await waitUntil(() => getNote(tablet, noteId));
  return noteId;
}

async function createNoteAndGoOffline(): Promise<string> {
  const noteId = await createSyncedNote();
  phone.goOffline();
  tablet.goOffline();
  return noteId;
}

async function typeText(editor: NoteEditor, text: string): Promise<void> {
  const startedAt = Date.now();
  // Two devices' edits in one millisecond would have no order.
  await waitUntil(() => Date.now() > startedAt + 20);
  editor.edit({ bodyHtml: `<p>${text}</p>` });
  await editor.save();
}

function getCopies(device: MemberDevice, noteId: string): Note[] {
  return device.session.notes.records.getAll().filter(({ originalTitle }) => originalTitle === noteId);
}

describe('a note', () => {
  it('is stored without its title or text', async () => {
    const noteId = await createSyncedNote();

    const {
      cipherBody: _cipherBody,
      wrappedKeys: _wrappedKeys,
      ...readableFields
    } = await loadDocument(noteId);

    expect(JSON.stringify(readableFields)).not.toMatch(new RegExp(`${noteId}|first`));
  });

  it('syncs at just under 500 KB', async () => {
    const noteId = randomUUID();
    const bodyHtml = `<p>${'x'.repeat(499 * KB)}</p>`;

    await phone.session.notes.saveText(noteId, { title: '', bodyHtml }, {});

    expect((await waitUntil(() => getNote(tablet, noteId))).bodyHtml).toBe(bodyHtml);
  });

  it('keeps text over 500 KB in the editor with an error', async () => {
    const editor = openEditor(phone, randomUUID());

    await typeText(editor, 'x'.repeat(500 * KB));

    expect(editor.store.getState()).toMatchObject({ saveErrorCode: 'note-too-large', hasUnsavedText: true });
  });

  it('gets no conflict copy from typing on one device', async () => {
    const noteId = await createSyncedNote();
    const editor = openEditor(phone, noteId);

    for (const text of ['a', 'ab', 'abc', 'abcd']) await typeText(editor, text);
    await phone.waitUntilReplayed();

    expect(getCopies(phone, noteId)).toEqual([]);
  });
});

describe.each<[string, [MemberDevice, MemberDevice]]>([
  ['earlier', [phone, tablet]],
  ['later', [tablet, phone]],
])('when the %s device reconnects first', (_title, devices) => {
  const [, lastDevice] = devices;

  async function editOnBothDevices(): Promise<string> {
    const noteId = await createNoteAndGoOffline();
    await typeText(openEditor(phone, noteId), 'earlier');
    await typeText(openEditor(tablet, noteId), 'later');
    await reconnectInOrder(...devices);
    return noteId;
  }

  it('keeps the later text in the note', async () => {
    const noteId = await editOnBothDevices();

    expect(getNote(lastDevice, noteId)?.preview).toBe('later');
  });

  it('keeps the earlier text in one conflict copy', async () => {
    const noteId = await editOnBothDevices();

    expect(getCopies(lastDevice, noteId)).toMatchObject([
      { title: 'Note (conflict copy)', preview: 'earlier' },
    ]);
  });

  it('keeps an edit against a later deletion', async () => {
    const noteId = await createNoteAndGoOffline();
    await typeText(openEditor(phone, noteId), 'edited');
    await tablet.session.notes.deletePermanently([await waitUntil(() => getNote(tablet, noteId))]);

    await reconnectInOrder(...devices);

    expect(getNote(lastDevice, noteId)?.preview).toBe('edited');
  });
});

describe('an open editor', () => {
  async function editOnTabletWhilePhoneIsOpen(
    isFocused: boolean,
  ): Promise<{ editor: NoteEditor; noteId: string }> {
    const noteId = await createSyncedNote();
    const editor = openEditor(phone, noteId);
    editor.followRemoteEdits();
    editor.setFocused(isFocused);
    await typeText(openEditor(tablet, noteId), 'remote');
    await waitUntil(() => getNote(phone, noteId)?.preview === 'remote');
    return { editor, noteId };
  }

  it('shows a remote change while nobody types', async () => {
    const { editor } = await editOnTabletWhilePhoneIsOpen(false);

    expect(editor.store.getState().bodyHtml).toBe('<p>remote</p>');
  });

  it('keeps its text while it has the focus', async () => {
    const { editor } = await editOnTabletWhilePhoneIsOpen(true);

    expect(editor.store.getState().bodyHtml).toBe('<p>first</p>');
  });

  it('turns a remote change that it never showed into a conflict copy', async () => {
    const { editor, noteId } = await editOnTabletWhilePhoneIsOpen(true);

    await typeText(editor, 'local');
    await phone.waitUntilReplayed();

    expect(getCopies(phone, noteId)).toMatchObject([{ preview: 'remote' }]);
  });
});

describe('the daily purge', () => {
  it.each([
    [29, false],
    [31, true],
  ])('after %i days in Trash deletes the note: %s', async (dayCount, isDeleted) => {
    const noteId = await createSyncedNote();
    await phone.session.notes.records.update(noteId, { trashedAt: Date.now() - dayCount * DAY_MS });
    await phone.waitUntilReplayed();

    await backend.purgeExpiredData();

    expect((await loadDocument(noteId)).deletedAt !== null).toBe(isDeleted);
  });
});
