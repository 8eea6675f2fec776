import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppError } from '@waxwing/core/errors';
import { createLocalFile, pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

async function renderFolders(...names: string[]): Promise<TestApp> {
  const app = await createTestApp();
  for (const name of names) await app.session.files.createFolder(name);
  await app.renderScreen('Home', { screen: 'Files' });
  return app;
}

describe('Files', () => {
  it('explains how to grant a denied photo access', async () => {
    const app = await renderFolders();
    app.device.isPickerDenied = true;

    await pressButton('Add to Files');
    await pressButton('Choose photo');

    expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();
  });

  it('refuses a folder name that is taken', async () => {
    await renderFolders('Launch');
    await pressButton('Add to Files');
    await pressButton('New folder');

    await userEvent.type(await screen.findByLabelText('Name'), 'launch');
    await pressButton('Create');

    expect(await screen.findByText('Something here already has this name')).toBeOnTheScreen();
  });

  it('restores a trashed selection with Undo', async () => {
    await renderFolders('Contracts', 'Launch');
    await userEvent.longPress(screen.getByText('Launch'));
    await pressButton('Select all');
    await pressButton('Move to Trash');
    await screen.findByText('No files');

    await pressButton('Undo');

    expect(await screen.findByText('Contracts')).toBeOnTheScreen();
    expect(await screen.findByText('Launch')).toBeOnTheScreen();
  });

  it('does not offer a folder as its own destination', async () => {
    await renderFolders('Launch');

    await pressButton('Actions for Launch');
    await pressButton(/^Move$/);

    expect(await screen.findByRole('button', { name: /Cannot be moved into itself/ })).toBeDisabled();
  });

  it('removes a waiting upload that is cancelled', async () => {
    const app = await createTestApp();
    await app.session.files.uploadFile(await createLocalFile(app, 'Minutes.txt', 'Agreed'));
    await app.renderScreen('Home', { screen: 'Files' });

    await pressButton('Cancel uploading Minutes.txt');

    expect(await screen.findByText('No files')).toBeOnTheScreen();
  });
});

describe('Attachment viewer', () => {
  async function renderAttachment(): Promise<TestApp> {
    const app = await createTestApp();
    const attachment = await app.session.blobs.uploadFile(
      await createLocalFile(app, 'Minutes.txt', 'Agreed'),
    );
    await app.renderScreen('AttachmentViewer', { attachment });
    await screen.findByText('Agreed');
    return app;
  }

  it('hands a file without a preview to a viewer', async () => {
    const app = await createTestApp();
    const attachment = await app.session.blobs.uploadFile({
      ...(await createLocalFile(app, 'Contract.pdf', '%PDF')),
      mime: 'application/pdf',
    });
    await app.renderScreen('AttachmentViewer', { attachment });

    await pressButton('Open in another app');

    expect(app.services.openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Contract.pdf' }));
  });

  it('deletes the decrypted file when it closes', async () => {
    const { services } = await renderAttachment();
    await pressButton('Export');
    const uri = jest.mocked(services.shareFile).mock.calls[0]?.[0].uri ?? '';
    expect(await services.fileSystem.getSize(uri)).toBe(6);

    await pressButton('Back');

    await waitFor(async () => expect(await services.fileSystem.getSize(uri)).toBeNull());
  });

  it('downloads again when the connection returns', async () => {
    const app = await createTestApp();
    const attachment = await app.session.blobs.uploadFile(
      await createLocalFile(app, 'Minutes.txt', 'Agreed'),
    );
    jest
      .spyOn(app.session.blobs, 'downloadFile')
      .mockRejectedValueOnce(new AppError('offline', 'No network'));
    await app.renderScreen('AttachmentViewer', { attachment });
    await screen.findByText('This file could not be opened');

    await act(async () => app.session.connection.store.setState({ status: 'online' }));

    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
  });

  it('saves the attachment to Files', async () => {
    const { session } = await renderAttachment();

    await pressButton('Save to Files');

    expect(await screen.findByText('Saved to Files')).toBeOnTheScreen();
    expect(session.files.entries.getAll()).toMatchObject([{ name: 'Minutes.txt', sizeBytes: 6 }]);
  });
});
