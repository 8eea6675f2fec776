/** The count on the tab. */
export function useChatBadgeCount(): number {
  return 0;
}
