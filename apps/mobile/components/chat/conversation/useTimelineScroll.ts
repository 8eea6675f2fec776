import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { UNREAD_ROW_KEY, type TimelineRow } from './timeline.model';
import type { Timeline } from './useTimeline';

const NEAR_END_DISTANCE = 160;
const HIGHLIGHT_MS = 2000;

export interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  /** Changes when the list mounts again at a row that it did not hold. */
  listKey: string;
  initialScrollIndex: number | undefined;
  highlightedMessageId: string | undefined;
  isNearEnd: boolean;
  scrollToMessage: (messageId: string) => void;
  scrollToLatest: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

export function useTimelineScroll(
  { rows, hasLaterMessages, showMessage }: Timeline,
  initialMessageId: string | undefined,
): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const heightRef = useRef(0);
  const findRowIndex = (key: string): number | undefined => {
    const index = rows.findIndex((row) => row.key === key);
    return index < 0 ? undefined : index;
  };
  const [listKey, setListKey] = useState(
    () => initialMessageId ?? (findRowIndex(UNREAD_ROW_KEY) === undefined ? '' : UNREAD_ROW_KEY),
  );
  const [highlightedMessageId, setHighlightedMessageId] = useState(initialMessageId);
  const [isNearLastRow, setIsNearLastRow] = useState(true);
  const isNearEnd = isNearLastRow && !hasLaterMessages;

  useEffect(() => {
    if (highlightedMessageId === undefined) return undefined;
    const timer = setTimeout(() => setHighlightedMessageId(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedMessageId]);

  const scrollToMessage = useCallback(
    (messageId: string) => {
      const index = listRef.current?.props.data?.findIndex(({ key }) => key === messageId) ?? -1;
      setHighlightedMessageId(messageId);
      if (index >= 0)
        return void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: true });
      showMessage(messageId);
      setListKey(messageId);
    },
    [showMessage],
  );

  function scrollToLatest(): void {
    if (!hasLaterMessages) return listRef.current?.scrollToEnd({ animated: true });
    showMessage(undefined);
    setListKey('');
    setIsNearLastRow(true);
  }

  return {
    listRef,
    listKey,
    initialScrollIndex: findRowIndex(listKey),
    highlightedMessageId,
    isNearEnd,
    scrollToMessage,
    scrollToLatest,
    handleScroll: ({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
      setIsNearLastRow(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE),
    // The keyboard and a growing composer shrink the list, which would hide the latest message.
    handleLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < heightRef.current;
      heightRef.current = layout.height;
      if (hasShrunk && isNearEnd) listRef.current?.scrollToEnd({ animated: false });
    },
  };
}
