import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp } from '@waxwing/dev/testing/screens/testApp';

async function createAppWithNote() {
  const app = await createTestApp();
  await app.session.notes.saveText('note-1', { title: 'Site visit', bodyHtml: '<p>Loading dock</p>' }, {});
  return app;
}

describe('Notes', () => {
  it('lists a note with its preview', async () => {
    const app = await createAppWithNote();

    await app.renderScreen('Notes');

    expect(await screen.findByText('Loading dock')).toBeOnTheScreen();
  });

  it('lists a pinned note under Pinned', async () => {
    const app = await createAppWithNote();
    await app.renderScreen('Notes');

    await act(() => app.session.notes.setPinned('note-1', true));

    expect(screen.getByText('Pinned')).toBeOnTheScreen();
  });

  it('restores a trashed note with Undo', async () => {
    const app = await createAppWithNote();
    await app.renderScreen('Notes');
    await pressButton('Options for Site visit');
    await pressButton('Move to Trash');

    await pressButton('Undo');

    expect(await screen.findByText('Site visit')).toBeOnTheScreen();
  });
});

describe('the note editor', () => {
  it('saves the title when it closes', async () => {
    const app = await createAppWithNote();
    await app.renderScreen('NoteEditor', { noteId: 'note-1' });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Second visit');

    screen.unmount();

    await waitFor(() => expect(app.session.notes.records.get('note-1')?.title).toBe('Second visit'));
  });

  it('does not save the editor’s own serialization of another device’s text', async () => {
    const app = await createAppWithNote();
    const { notes } = app.session;
    await app.renderScreen('NoteEditor', { noteId: 'note-1' });
    fireEvent(screen.getByLabelText('Note text'), 'focus');
    fireEvent(screen.getByLabelText('Note text'), 'blur');
    const remoteContent = { title: 'Site visit', bodyHtml: '<p>Roof</p>' };
    await act(() => notes.saveText('note-1', remoteContent, { tablet: 1 }));

    fireEvent.changeText(screen.getByLabelText('Note text'), '<html><p>Roof</p></html>');
    await act(async () => screen.unmount());

    expect(notes.records.get('note-1')?.bodyHtml).toBe('<p>Roof</p>');
  });

  it('creates no note when nothing was typed', async () => {
    const app = await createTestApp();
    await app.renderScreen('NoteEditor');

    await act(async () => screen.unmount());

    expect(app.session.notes.records.getAll()).toEqual([]);
  });
});
