/** The value of the row in More. */
export function useNotesSummary(): string | undefined {
  return undefined;
}
