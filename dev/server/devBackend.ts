import { rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import { systemClock } from '@waxwing/core/clock';
import type { JobRequest } from '@waxwing/functions/services/serverServices';

import { bundleFunctions } from '../build/bundleFunctions';
import { deleteFirestoreData, loadFirestoreRules } from '../emulators/firestoreProject';
import { DEMO_PROJECT_ID } from '../emulators/project';
import { startEmulators } from '../emulators/startEmulators';
import { setEmulatorHosts } from '../emulators/testEmulators';
import { createDiskBlobStore } from '../fakes/blobStore';
import { createDnsZone } from '../fakes/dnsZone';
import { getFunctionsUrl } from '../fakes/emulatorFirebase';
import { publishImapHost } from '../fakes/imapServer';
import { createJobQueue } from '../fakes/jobQueue';
import { publishOperatorRecords } from '../fakes/mailDnsRecords';
import { createPushRecorder } from '../fakes/pushRecorder';
import { seedCompany } from '../seed';
import { startInboundServer } from '../smtp/inboundServer';
import { createOutsideSender } from '../smtp/outsideSender';
import { findLoginCode, startSmtpSink, type CapturedMail } from '../smtp/smtpSink';
import type { BackgroundProcess } from '../support/childProcess';
import { startHttpServer } from '../support/httpServer';
import { repositoryRoot } from '../support/paths';
import { LOOPBACK_HOST } from '../support/ports';
import { startTestBackend } from '../testing/testBackend';
import { createConsoleApp } from './consoleApp';
import { getBackendAddress, type DevOptions } from './options';
import {
  BLOB_DIRECTORY,
  EXPORT_DIRECTORY,
  loadState,
  resetState,
  saveState,
  type SavedState,
} from './savedState';

const FUNCTIONS_DIRECTORY = 'functions';

/** Registers a step of the shutdown. Steps run in reverse order. */
export type AddCleanup = (cleanup: () => Promise<void>) => void;

/** The emulator prefixes what a function logs with ">", and lists every invocation as well. */
function printFunctionLogs(text: string): void {
  for (const line of text.split('\n')) {
    if (/^\S*>/.test(line) && !line.includes('Callable request verification')) console.log(line);
  }
}

function printLoginCode(mail: CapturedMail): void {
  const loginCode = findLoginCode(mail);
  if (loginCode) console.log(`Login code for ${mail.recipients.join(', ')}: ${loginCode}`);
}

async function startDevEmulators({ dataDirectory, ports, isLan }: DevOptions): Promise<BackgroundProcess> {
  const functionsDirectory = path.join(dataDirectory, FUNCTIONS_DIRECTORY);
  await rm(functionsDirectory, { recursive: true, force: true });
  await bundleFunctions('dev/server/functionsEntry.ts', functionsDirectory);
  await symlink(path.join(repositoryRoot, 'node_modules'), path.join(functionsDirectory, 'node_modules'));
  return startEmulators({
    workingDirectory: dataDirectory,
    ports,
    host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    functionsDirectory: FUNCTIONS_DIRECTORY,
    exportDirectory: EXPORT_DIRECTORY,
    environment: {
      WAXWING_BLOB_DIRECTORY: path.join(dataDirectory, BLOB_DIRECTORY),
      WAXWING_CONSOLE_URL: `http://${LOOPBACK_HOST}:${ports.console}`,
      WAXWING_SMTP_SINK_URL: `smtp://${LOOPBACK_HOST}:${ports.sinkSmtp}`,
    },
    onOutput: printFunctionLogs,
  });
}

/** Hosts the functions in this process, where seeds set the clock and no request starts a worker. */
async function createInitialState({ dataDirectory, ports, shouldSeed }: DevOptions): Promise<SavedState> {
  if (shouldSeed) console.log('Creating the sample company...');
  setEmulatorHosts(ports);
  const backend = await startTestBackend({
    persistentProjectId: DEMO_PROJECT_ID,
    services: { blobStore: createDiskBlobStore(path.join(dataDirectory, BLOB_DIRECTORY)) },
  });
  await publishOperatorRecords(backend.dns, backend.services);
  // Seeded chat messages also fire the Functions emulator's trigger, which pushes through the console.
  const consoleApp = createConsoleApp({ ...backend, sharedServices: backend.services, defaultRecipient: '' });
  const consoleServer = await startHttpServer(consoleApp, ports.console);
  let testLogins: SavedState['testLogins'] = [];
  try {
    if (shouldSeed) testLogins = (await seedCompany(backend)).devices.map(({ account }) => account);
  } finally {
    await backend.stop();
    await consoleServer.stop();
  }
  return { dnsRecords: backend.dns.records, pendingJobs: backend.jobs.getPendingJobs(), testLogins };
}

/** The Firestore emulator occasionally fails one of the seed's writes with an internal error. */
async function createInitialStateWithRetry(options: DevOptions): Promise<SavedState> {
  try {
    return await createInitialState(options);
  } catch (error) {
    console.warn(`Creating the sample company failed, and starts again: ${String(error)}`);
    await deleteFirestoreData(options.ports.firestore, DEMO_PROJECT_ID);
    resetState(options.dataDirectory);
    return createInitialState(options);
  }
}

async function postJob(functionsUrl: string, request: JobRequest): Promise<void> {
  const response = await fetch(`${functionsUrl}/runJob`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: request }),
  });
  if (!response.ok) throw new Error(`runJob returned status ${response.status}`);
}

/** Starts everything but the app. */
export async function startDevBackend(
  options: DevOptions,
  addCleanup: AddCleanup,
): Promise<{ emulators: BackgroundProcess; testLogins: SavedState['testLogins'] }> {
  const { dataDirectory, ports } = options;
  const savedState = options.shouldReset ? null : loadState(dataDirectory);
  if (!savedState) resetState(dataDirectory);

  console.log('Starting the Firebase emulators...');
  const emulators = await startDevEmulators(options);
  addCleanup(emulators.stop);
  await loadFirestoreRules(ports.firestore, DEMO_PROJECT_ID);
  const state = savedState ?? (await createInitialStateWithRetry(options));

  const functionsUrl = getFunctionsUrl(getBackendAddress(ports));
  const dns = createDnsZone(state.dnsRecords);
  publishImapHost(dns);
  const jobs = createJobQueue({
    clock: systemClock,
    logger: { logError: console.error },
    dispatchJob: (request) => postJob(functionsUrl, request),
    initialJobs: state.pendingJobs,
  });
  const smtpSink = await startSmtpSink({ port: ports.sinkSmtp, onMessage: printLoginCode });
  const inboundServer = await startInboundServer(functionsUrl, ports.inboundSmtp);
  const consoleApp = createConsoleApp({
    smtpSink,
    dns,
    deliverMail: createOutsideSender(inboundServer.port, dns),
    sharedServices: { dnsResolver: dns, jobScheduler: jobs, pushGateway: createPushRecorder() },
    defaultRecipient: state.testLogins[0]?.email ?? '',
  });
  const consoleServer = await startHttpServer(consoleApp, ports.console);
  jobs.resume();

  // Saved with the emulators' export, so that jobs and documents are from the same moment.
  addCleanup(async () => {
    await jobs.pause();
    await Promise.all([inboundServer.stop(), smtpSink.stop(), consoleServer.stop()]);
    saveState(dataDirectory, { ...state, dnsRecords: dns.records, pendingJobs: jobs.getPendingJobs() });
  });
  return { emulators, testLogins: state.testLogins };
}
