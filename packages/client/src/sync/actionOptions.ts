import type { Change } from './mutation';
import type { ActionOptions } from './syncEngine';

/** The options of an action that shows these changes until it has run, and is described as the first one. */
export function toActionOptions(change: Change, ...furtherChanges: Change[]): ActionOptions {
  return { description: change.description, changes: [change, ...furtherChanges] };
}
