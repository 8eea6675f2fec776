import type { Caller } from '../feature';
import type { ServerServices } from '../services/serverServices';

/** The context of any operation that is not public, whichever access its contract requires. */
export interface CallerContext {
  services: ServerServices;
  caller: Caller;
}
