/** The value of the row in More. */
export function useContactsSummary(): string | undefined {
  return undefined;
}
