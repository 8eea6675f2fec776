import { systemClock } from '@waxwing/core/clock';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { write } from 'firebase-functions/logger';
import { createGorushGateway } from '../push/gorushGateway';
import { createCloudTasksScheduler } from './cloudTasksScheduler';
import { createDnsResolver } from './dnsResolver';
import { createImapConnector } from './imapConnector';
import { createRedactingLogger } from './redactingLogger';
import { createS3BlobStore } from './s3BlobStore';
import type { ServerServices } from './serverServices';
import type { ServerSettings } from './serverSettings';
import { createSmtpTransport } from './smtpTransport';

/** Opens no connection, and uses the runtime's service account. */
export function createProductionServices(settings: ServerSettings): ServerServices {
  const app = initializeApp();
  // Without the location, the Admin SDK looks for the queue in us-central1.
  const jobQueue = getFunctions(app).taskQueue(`locations/${settings.REGION}/functions/runJob`);
  return {
    config: {
      serviceDomain: settings.SERVICE_DOMAIN,
      mailHost: settings.MAIL_HOST,
      inboundMailSecret: settings.INBOUND_MAIL_SECRET,
    },
    firestore: getFirestore(app),
    auth: getAuth(app),
    blobStore: createS3BlobStore({
      bucketUrl: settings.S3_BUCKET_URL,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
    pushGateway: createGorushGateway({ url: settings.PUSH_GATEWAY_URL, apnsTopic: settings.APNS_TOPIC }),
    mailTransport: createSmtpTransport(settings.SMTP_RELAY_URL),
    dnsResolver: createDnsResolver(),
    imapConnector: createImapConnector(),
    jobScheduler: createCloudTasksScheduler(jobQueue, systemClock),
    clock: systemClock,
    logger: createRedactingLogger((message) => write({ severity: 'ERROR', message })),
  };
}
