import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { UiProvider } from '../UiProvider';
import { useDialogs, type Dialogs } from './DialogProvider';

const DELETE_OPTIONS = { title: 'Delete Dana?', confirmLabel: 'Delete' };
const RENAME_OPTIONS = {
  title: 'Rename',
  label: 'Name',
  validate: (text: string) => (text ? undefined : 'Enter a name'),
};

function renderDialogs(): Dialogs {
  return renderHook(useDialogs, { wrapper: UiProvider }).result.current;
}

function openDialog<Result>(open: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve) => {
    act(() => resolve(open()));
  });
}

describe('useDialogs', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('resolves a confirmation after %s to %s', async (name, expected) => {
    const dialogs = renderDialogs();
    const result = openDialog(() => dialogs.confirm(DELETE_OPTIONS));

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(result).resolves.toBe(expected);
  });

  it('cancels a confirmation that another dialog replaces', async () => {
    const dialogs = renderDialogs();
    const result = openDialog(() => dialogs.confirm(DELETE_OPTIONS));

    act(() => dialogs.showActions([]));

    await expect(result).resolves.toBe(false);
  });

  it('shows a confirmation that an action opens', () => {
    const dialogs = renderDialogs();
    act(() =>
      dialogs.showActions([{ label: 'Remove', onPress: () => void dialogs.confirm(DELETE_OPTIONS) }]),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(screen.getByText('Delete Dana?')).toBeOnTheScreen();
  });

  it('resolves a prompt to the typed text', async () => {
    const dialogs = renderDialogs();
    const result = openDialog(() => dialogs.promptText(RENAME_OPTIONS));

    fireEvent.changeText(screen.getByLabelText('Name'), 'Contracts');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await expect(result).resolves.toBe('Contracts');
  });

  it('keeps a prompt open with the validation error', () => {
    const dialogs = renderDialogs();
    void openDialog(() => dialogs.promptText(RENAME_OPTIONS));

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});
