import { systemClock } from '@waxwing/core/clock';
import { createFunctions } from '@waxwing/functions/createFunctions';
import type { ServerServices } from '@waxwing/functions/services/serverServices';
import { createSmtpTransport } from '@waxwing/functions/services/smtpTransport';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { initializeEmulatorAdminApp } from '../emulators/adminApp';
import { DEMO_PROJECT_ID } from '../emulators/project';
import { createDiskBlobStore } from '../fakes/blobStore';
import { buildSampleFolders, createFakeImapServer } from '../fakes/imapServer';
import { devServerConfig } from '../fakes/serverConfig';
import { connectToSharedServices } from './sharedServices';

const environmentSchema = z.object({
  WAXWING_BLOB_DIRECTORY: z.string(),
  WAXWING_CONSOLE_URL: z.string(),
  WAXWING_SMTP_SINK_URL: z.string(),
});

const app = initializeEmulatorAdminApp(DEMO_PROJECT_ID);

function createDevServices(): ServerServices {
  const environment = environmentSchema.parse(process.env);
  return {
    config: devServerConfig,
    firestore: getFirestore(app),
    auth: getAuth(app),
    blobStore: createDiskBlobStore(environment.WAXWING_BLOB_DIRECTORY),
    mailTransport: createSmtpTransport(environment.WAXWING_SMTP_SINK_URL),
    imapConnector: createFakeImapServer(buildSampleFolders()),
    clock: systemClock,
    logger: { logError: console.error },
    ...connectToSharedServices(environment.WAXWING_CONSOLE_URL),
  };
}

// The emulator never fires purgeExpiredData, a scheduled function.
export const { dispatchOperation, handleBlobRequest, receiveMail, runJob, sendChatPush } =
  createFunctions(createDevServices);
