import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

/** A ref for a tab's list, which then scrolls to its top when the active tab is pressed. */
export function useTabListRef<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return listRef;
}
