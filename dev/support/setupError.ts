/** A missing tool or an invalid argument, which the developer must fix. Printed without a stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}
