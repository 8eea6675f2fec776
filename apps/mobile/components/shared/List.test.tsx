import { act, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';
import { List } from './List';

jest.unmock('../../hooks/useMountStep');

function renderList(rowCount: number, props?: Partial<ComponentProps<typeof List<string>>>): void {
  const rows = Array.from({ length: rowCount }, (_, index) => `Row ${index + 1}`);
  render(
    <List
      data={rows}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListFooterComponent={<Text>Footer</Text>}
      {...props}
    />,
  );
}

function runSteps(stepCount: number): void {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++)
    act(() => {
      jest.runOnlyPendingTimers();
    });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('List', () => {
  it('mounts four rows in its first render', () => {
    renderList(100);

    expect(screen.getAllByText(/^Row/)).toHaveLength(4);
  });

  it('mounts four more rows in the next task', () => {
    renderList(100);

    runSteps(1);

    expect(screen.getAllByText(/^Row/)).toHaveLength(8);
  });

  it('omits the footer while rows are missing', () => {
    renderList(100);

    expect(screen.queryByText('Footer')).toBeNull();
  });

  it('shows the footer after the last step', () => {
    renderList(100);

    runSteps(6);

    expect(screen.getByText('Footer')).toBeOnTheScreen();
  });

  it('does not report the last mounted row as the end', () => {
    const onEndReached = jest.fn();
    renderList(100, { onEndReached });

    runSteps(6);

    expect(onEndReached).not.toHaveBeenCalled();
  });

  it('starts at the last row when it renders from the bottom', () => {
    renderList(100, { maintainVisibleContentPosition: { startRenderingFromBottom: true } });

    expect(screen.getByText('Row 100')).toBeOnTheScreen();
  });
});
