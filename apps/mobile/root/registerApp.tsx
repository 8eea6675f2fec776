import { createClient } from '@waxwing/client/auth/createClient';
import { registerRootComponent } from 'expo';
import type { AppServices } from '../services';
import { App } from './App';
import { replayQueuedChanges } from './replayQueuedChanges';

/** Call it while the entry module loads: the system can start the background task without any screen. */
export function registerApp(services: AppServices): void {
  const { logger } = services;
  const client = createClient(services);
  client.start().catch((error: unknown) => logger.logError('Starting the client failed', error));
  services
    .registerBackgroundTask(() => replayQueuedChanges(client))
    .catch((error: unknown) => logger.logError('Registering the background task failed', error));
  registerRootComponent(() => <App services={services} client={client} />);
}
