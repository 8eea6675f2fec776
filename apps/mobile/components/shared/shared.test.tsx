import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppError } from '@waxwing/core/errors';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { Button, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useMember } from '../../hooks/useDirectory';
import { useRunAction } from '../../hooks/useRunAction';
import { useThemePreference } from '../../hooks/useThemePreference';
import { ListState } from './ListState';
import { MemberPicker } from './MemberPicker';
import { useFilePicker } from './useFilePicker';

describe('MemberPicker', () => {
  async function renderPicker(app: TestApp, allowsMultiple: boolean): Promise<jest.Mock> {
    const onConfirm = jest.fn();
    await app.renderComponent(() => (
      <MemberPicker visible title="People" {...{ allowsMultiple, onConfirm }} onClose={jest.fn()} />
    ));
    return onConfirm;
  }

  it('picks one member with a tap', async () => {
    const onConfirm = await renderPicker(await createTestApp(), false);

    await userEvent.press(screen.getByText('Priya Raman'));

    expect(onConfirm).toHaveBeenCalledWith(['priya']);
  });

  it('keeps a selected member that the search hides', async () => {
    const onConfirm = await renderPicker(await createTestApp(), true);
    await userEvent.press(screen.getByText('Dana Whitfield'));
    fireEvent.changeText(screen.getByPlaceholderText('Search people'), 'priya');
    await userEvent.press(screen.getByText('Priya Raman'));

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(['dana', 'priya']);
  });

  it('disables a member who has not joined', async () => {
    const app = await createTestApp();
    await app.receiveRecords(app.session.members, [{ ...app.members.dana, status: 'invited', keyId: null }]);

    await renderPicker(app, false);

    expect(screen.getByRole('radio', { name: /Dana Whitfield/ })).toBeDisabled();
  });
});

describe('ListState', () => {
  async function renderAfterFailedSync(isEmpty: boolean): Promise<void> {
    const app = await createTestApp();
    app.session.members.status.setState({ isComplete: false, errorCode: 'internal' });
    await app.renderComponent(() => (
      <ListState collection={app.session.members} isEmpty={isEmpty} emptyState={<Text>Nobody</Text>}>
        <Text>Rows</Text>
      </ListState>
    ));
  }

  it('offers Retry instead of the empty state after a failed sync', async () => {
    await renderAfterFailedSync(true);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows cached rows after a failed sync', async () => {
    await renderAfterFailedSync(false);

    expect(screen.getByText('Rows')).toBeOnTheScreen();
  });
});

describe('useFilePicker', () => {
  function AttachButton(): ReactElement {
    const { showAttachSheet } = useFilePicker();
    return <Button label="Attach" onPress={() => showAttachSheet({ onPicked: jest.fn() })} />;
  }

  it('opens the system settings when photo access is denied', async () => {
    const app = await createTestApp();
    app.device.isPickerDenied = true;
    await app.renderComponent(AttachButton);

    await pressButton('Attach');
    await userEvent.press(screen.getByText('Choose photo'));
    await pressButton('Open Settings');

    expect(app.device.systemSettingsOpenCount).toBe(1);
  });
});

describe('useRunAction', () => {
  function UploadButton(): ReactElement {
    const runAction = useRunAction();
    return (
      <Button
        label="Upload"
        onPress={() => runAction(() => Promise.reject(new AppError('storage-full', 'Over quota')))}
      />
    );
  }

  it("shows a failure in the user's words", async () => {
    await (await createTestApp()).renderComponent(UploadButton);

    await pressButton('Upload');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });
});

describe('useRecord', () => {
  it('does not re-render when another record changes', async () => {
    const app = await createTestApp();
    const onRender = jest.fn();
    await app.renderComponent(function DanaRow() {
      onRender(useMember('dana'));
      return null;
    });
    onRender.mockClear();

    await app.receiveRecords(app.session.members, [{ ...app.members.priya, displayName: 'Priya Shah' }]);

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('useThemePreference', () => {
  function ThemeButton(): ReactElement {
    const { themePreference, setThemePreference } = useThemePreference();
    return <Button label={themePreference} onPress={() => setThemePreference('dark')} />;
  }

  it('keeps the preference across a restart', async () => {
    const app = await createTestApp();
    await app.renderComponent(ThemeButton);
    await pressButton('system');
    await act(async () => screen.unmount());

    await app.renderComponent(ThemeButton);

    expect(screen.getByRole('button', { name: 'dark' })).toBeOnTheScreen();
  });
});
