import type { Collection } from '@waxwing/client/sync/collection';
import type { Mutation } from '@waxwing/client/sync/mutation';
import type { MutationFailure } from '@waxwing/client/sync/replayer';
import type { Contact } from '@waxwing/core/contacts/schema';

import type { TestDevice } from './testDevice';

/** The collection on which the sync tests work. */
export function getContacts({ session }: TestDevice): Collection<Contact> {
  return session.contacts.records;
}

export function getQueue({ session }: TestDevice): readonly Mutation[] {
  return session.sync.queue.store.getState().mutations;
}

export function getFailures({ session }: TestDevice): MutationFailure[] {
  return Object.values(session.sync.replayer.store.getState().failures);
}

/** Each device replays its whole queue before the next one goes online. */
export async function reconnectInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    device.goOnline();
    await device.waitUntilReplayed();
  }
}
