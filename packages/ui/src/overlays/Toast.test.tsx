import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { UiProvider } from '../UiProvider';
import { useToast, type ToastApi } from './Toast';

function renderToast(): ToastApi {
  return renderHook(useToast, { wrapper: UiProvider }).result.current;
}

function advanceTime(durationMs: number): void {
  act(() => {
    jest.advanceTimersByTime(durationMs);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

describe('useToast', () => {
  it('calls onUndo when Undo is pressed', () => {
    const toast = renderToast();
    const onUndo = jest.fn();
    act(() => toast.show({ message: 'Archived', onUndo }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('announces the message to screen readers', () => {
    const toast = renderToast();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    act(() => toast.show('Address copied'));

    expect(announce).toHaveBeenCalledWith('Address copied');
  });

  it('hides after durationMs', () => {
    const toast = renderToast();
    act(() => toast.show({ message: 'Copied', durationMs: 1000 }));

    advanceTime(1000);

    expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
  });

  it('restarts the timeout for a replacing toast', () => {
    const toast = renderToast();
    act(() => toast.show({ message: 'First', durationMs: 1000 }));
    advanceTime(900);

    act(() => toast.show({ message: 'Second', durationMs: 1000 }));
    advanceTime(900);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('keeps a replacing toast when the earlier timeout ends before it renders', () => {
    const toast = renderToast();
    act(() => toast.show({ message: 'First', durationMs: 1000 }));

    act(() => {
      toast.show('Second');
      jest.advanceTimersByTime(1000);
    });

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
