/** The count on the tab. */
export function useMailBadgeCount(): number {
  return 0;
}
