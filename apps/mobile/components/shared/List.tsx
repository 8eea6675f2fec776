import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useMountStep } from '../../hooks/useMountStep';

const ROWS_PER_STEP = 4;
/** After these steps, the shortest rows fill a phone's screen and the draw distance. */
const STEP_COUNT = 6;
/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
/** FlashList measures the list after each batch of its first layout. */
const FIRST_LAYOUT_PROPS = { initialDrawBatchSize: 8 };

type ListProps<Item> = Omit<FlashListProps<Item>, 'drawDistance' | 'overrideProps'> & {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
};

/**
 * A FlashList that mounts its first rows over several tasks. On its own, FlashList mounts the visible rows
 * and those within the draw distance in one task, which React cannot split.
 */
export function List<Item>({ data, ...props }: ListProps<Item>): ReactElement {
  const startsAtTop =
    props.initialScrollIndex === undefined && !props.maintainVisibleContentPosition?.startRenderingFromBottom;
  const step = useMountStep(STEP_COUNT);
  // Any other list needs all of its data to find its start, so only its draw distance grows.
  const rowLimit = startsAtTop && step < STEP_COUNT ? (step + 1) * ROWS_PER_STEP : Infinity;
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
      overrideProps={FIRST_LAYOUT_PROPS}
      drawDistance={(DRAW_DISTANCE * step) / STEP_COUNT}
    />
  );
}
