import './muteDebugLog';

import { createSmtpTransport } from '@waxwing/functions/services/smtpTransport';
import type { ServerServices } from '@waxwing/functions/services/serverServices';
import type { TaskQueueFunction } from 'firebase-functions/tasks';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { initializeEmulatorAdminApp } from '../emulators/adminApp';
import {
  createUniqueProjectId,
  deleteFirestoreData,
  loadFirestoreRules,
} from '../emulators/firestoreProject';
import { DEMO_PROJECT_ID } from '../emulators/project';
import { getTestEmulatorPorts } from '../emulators/testEmulators';
import { createAdjustableClock, type AdjustableClock } from '../fakes/adjustableClock';
import { createMemoryBlobStore, type FakeBlobStore } from '../fakes/blobStore';
import { createDnsZone, type DnsZone } from '../fakes/dnsZone';
import { createFakeImapServer, publishImapHost, type FakeImapServer } from '../fakes/imapServer';
import { createJobQueue, type JobQueue } from '../fakes/jobQueue';
import { createPushRecorder, type PushRecorder } from '../fakes/pushRecorder';
import { createRecordingLogger, type RecordingLogger } from '../fakes/recordingLogger';
import { devServerConfig } from '../fakes/serverConfig';
import { startInboundServer } from '../smtp/inboundServer';
import { createOutsideSender, type DeliverMail } from '../smtp/outsideSender';
import { findLoginCodes, startSmtpSink, type SmtpSink } from '../smtp/smtpSink';
import { LOOPBACK_HOST } from '../support/ports';
import type { Backend } from './backend';
import { startChatTrigger, startFunctionsHost } from './functionsHost';

// The default app, with which callables verify ID tokens. The Auth emulator puts every client's
// sign-in in its default project, so all backends share it; member ids are random.
const authApp = initializeEmulatorAdminApp(DEMO_PROJECT_ID);

export interface TestBackend extends Backend {
  /** What the functions receive. A test may replace a member. */
  services: ServerServices;
  /** Admin access, which bypasses the rules. */
  firestore: Firestore;
  functionsUrl: string;
  smtpSink: SmtpSink;
  deliverMail: DeliverMail;
  blobStore: FakeBlobStore;
  dns: DnsZone;
  imap: FakeImapServer;
  push: PushRecorder;
  jobs: JobQueue;
  logger: RecordingLogger;
  /**
   * The functions' clock. The rules compare edit times with the emulator's real time, so set
   * `offsetMs` back to 0 before a device connects or reconnects and writes.
   */
  clock: AdjustableClock;
  /** Moves `clock` forward and runs each job that becomes due, at its own time. */
  advanceTime(durationMs: number): Promise<void>;
  purgeExpiredData(): Promise<void>;
  /** Also stops every device of this backend. */
  stop(): Promise<void>;
}

async function advanceTime(clock: AdjustableClock, jobs: JobQueue, durationMs: number): Promise<void> {
  const finalOffsetMs = clock.offsetMs + durationMs;
  await jobs.runDueJobs();
  while (clock.offsetMs < finalOffsetMs) {
    const nextRunAt = jobs.getPendingJobs()[0]?.runAt ?? Infinity;
    clock.offsetMs = Math.min(finalOffsetMs, Math.max(clock.offsetMs, nextRunAt - Date.now()));
    await jobs.runDueJobs();
  }
}

interface TestBackendOptions {
  /** Replaces the default services. */
  services?: Partial<ServerServices>;
  /** Uses this Firestore project, and leaves its data in place on `stop`. */
  persistentProjectId?: string;
}

/** The production functions on the Auth and Firestore emulators, in a Firestore project of their own. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const ports = getTestEmulatorPorts();
  const projectId = options.persistentProjectId ?? createUniqueProjectId();
  await loadFirestoreRules(ports.firestore, projectId);
  const firestoreApp = initializeEmulatorAdminApp(projectId, projectId);
  const firestore = getFirestore(firestoreApp);

  const host = await startFunctionsHost(() => services);
  const { runJob, purgeExpiredData } = host.functions;
  const smtpSink = await startSmtpSink();
  const inboundServer = await startInboundServer(host.url);
  const clock = createAdjustableClock();
  const logger = createRecordingLogger();
  const blobStore = createMemoryBlobStore();
  const dns = createDnsZone();
  const imap = createFakeImapServer();
  publishImapHost(dns);
  const push = createPushRecorder();
  const jobs = createJobQueue({
    clock,
    logger,
    dispatchJob: async (data) => runJob.run({ data } as Parameters<TaskQueueFunction['run']>[0]),
  });
  const services: ServerServices = {
    config: devServerConfig,
    firestore,
    auth: getAuth(authApp),
    blobStore,
    pushGateway: push,
    mailTransport: createSmtpTransport(`smtp://${LOOPBACK_HOST}:${smtpSink.port}`),
    dnsResolver: dns,
    imapConnector: imap,
    jobScheduler: jobs,
    clock,
    logger,
    ...options.services,
  };
  const stopChatTrigger = startChatTrigger(host.functions, services);
  const devices: Backend['devices'] = new Set();
  jobs.resume();

  return {
    address: { projectId, host: LOOPBACK_HOST, ports: { ...ports, functions: host.port }, functionsPath: '' },
    functionsUrl: host.url,
    deliverMail: createOutsideSender(inboundServer.port, dns),
    services,
    firestore,
    smtpSink,
    blobStore,
    dns,
    imap,
    push,
    jobs,
    logger,
    clock,
    devices,
    getLoginCodes: async (loginEmail) => findLoginCodes(smtpSink, loginEmail),
    advanceTime: (durationMs) => advanceTime(clock, jobs, durationMs),
    purgeExpiredData: async () => purgeExpiredData.run({ scheduleTime: new Date(clock.now()).toISOString() }),
    async stop() {
      await Promise.all([...devices].map((device) => device.stop()));
      stopChatTrigger();
      await jobs.pause();
      await Promise.all([host.stop(), smtpSink.stop(), inboundServer.stop()]);
      await deleteApp(firestoreApp);
      if (!options.persistentProjectId) await deleteFirestoreData(ports.firestore, projectId);
    },
  };
}
