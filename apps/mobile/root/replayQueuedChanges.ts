import { waitForState } from '@waxwing/client/async';
import type { Client } from '@waxwing/client/auth/client';

/** Resolves when nothing more can be sent, so that the system can suspend the app. */
export async function replayQueuedChanges(client: Client): Promise<void> {
  await waitForState(client.store, ({ status }) => status !== 'starting');
  const state = client.store.getState();
  if (state.status !== 'signedIn') return;
  const { connection, sync } = state.session;
  await waitForState(connection.store, ({ status }) => status !== 'connecting');
  await connection.connect();
  await sync.replayer.waitUntilIdle();
}
