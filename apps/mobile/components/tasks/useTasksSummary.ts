/** The value of the row in More. */
export function useTasksSummary(): string | undefined {
  return undefined;
}
