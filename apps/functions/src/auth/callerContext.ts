import type { Caller } from '../feature';
import type { ServerServices } from '../services/serverServices';

/** The context of any operation that is not public, whichever access its contract requires. */
export interface CallerContext {
  services: ServerServices;
  caller: Caller;
}

/** Adapts a function without a result to a contract whose output is the empty object. */
export function withEmptyOutput<Context, Input>(
  run: (context: Context, input: Input) => Promise<void>,
): (context: Context, input: Input) => Promise<Record<string, never>> {
  return async (context, input) => {
    await run(context, input);
    return {};
  };
}
