import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useMountStep } from '../../hooks/useMountStep';

const ROWS_PER_STEP = 4;
/** By this step, the shortest rows fill a phone's screen and the draw distance. */
const LAST_STEP = 6;
/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

type ListProps<Item> = Omit<FlashListProps<Item>, 'drawDistance'> & {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
};

/**
 * A FlashList that mounts its first rows over several tasks. On its own, FlashList mounts the visible rows
 * and those within the draw distance in one task, which React cannot split.
 */
export function List<Item>({ data, ...props }: ListProps<Item>): ReactElement {
  const step = useMountStep(LAST_STEP);
  const startsAtTop =
    props.initialScrollIndex === undefined && !props.maintainVisibleContentPosition?.startRenderingFromBottom;
  const rowLimit = startsAtTop && step < LAST_STEP ? (step + 1) * ROWS_PER_STEP : Infinity;
  const isPartial = data.length > rowLimit;
  const mountedData = useMemo(
    () => (isPartial ? data.slice(0, rowLimit) : data),
    [data, isPartial, rowLimit],
  );
  return (
    <FlashList
      {...props}
      {...(isPartial && { ListFooterComponent: null, onEndReached: null })}
      data={mountedData}
      drawDistance={(DRAW_DISTANCE * step) / LAST_STEP}
    />
  );
}
