/** Messages and errors carry ids and counts, never user content or secrets. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
