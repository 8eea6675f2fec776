import { waitForState } from '@waxwing/client/async';
import type { Client } from '@waxwing/client/auth/client';
import type { Session } from '@waxwing/client/session';

const RUNNING_UPLOAD_STATUSES = ['preparing', 'waiting', 'uploading'];

function hasRunningUploads({ blobs, connection }: Session): boolean {
  return (
    connection.isOnline() &&
    blobs.uploads.getAll().some(({ status }) => RUNNING_UPLOAD_STATUSES.includes(status))
  );
}

function waitForUploads(session: Session): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribers = [
      session.blobs.uploads.subscribe(resolveIfIdle),
      session.connection.store.subscribe(resolveIfIdle),
    ];
    function resolveIfIdle(): void {
      if (hasRunningUploads(session)) return;
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve();
    }
    resolveIfIdle();
  });
}

/**
 * Resolves when nothing more can be sent, so that the system can suspend the app. It drives the session's own
 * replayer, so it is safe beside the foreground, and the system may end it at any point.
 */
export async function replayQueuedChanges(client: Client): Promise<void> {
  // An earlier start in the background can have found the keychain locked.
  if (client.store.getState().status === 'failed') await client.start();
  await waitForState(client.store, ({ status }) => status !== 'starting');
  const state = client.store.getState();
  if (state.status !== 'signedIn') return client.finishSignOuts();
  const { connection, sync } = state.session;
  await waitForState(connection.store, ({ status }) => status !== 'connecting');
  await connection.connect();
  await sync.replayer.waitUntilIdle();
  // A mail or message with an attachment can be replayed only after its upload.
  await waitForUploads(state.session);
  await sync.replayer.waitUntilIdle();
  // Backoff timers do not run while the app is suspended.
  sync.replayer.retry();
  await sync.replayer.waitUntilIdle();
}
