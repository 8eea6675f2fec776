import { act, renderHook } from '@testing-library/react-native';
import { useNextTaskValue } from './useNextTaskValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useNextTaskValue', () => {
  it('keeps the previous value in the task of a change', () => {
    const { result, rerender } = renderHook(useNextTaskValue<string>, { initialProps: 'a' });

    rerender('ab');

    expect(result.current).toBe('a');
  });

  it('returns the latest value in the next task', () => {
    const { result, rerender } = renderHook(useNextTaskValue<string>, { initialProps: 'a' });
    rerender('ab');
    rerender('abc');

    act(() => {
      jest.runOnlyPendingTimers();
    });

    expect(result.current).toBe('abc');
  });
});
