import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startBackgroundProcess, type BackgroundProcess } from '../support/childProcess';
import { LOOPBACK_HOST } from '../support/ports';
import { requireEmulatorPrerequisites } from '../support/prerequisites';
import { DEMO_PROJECT_ID } from './project';

export const EMULATOR_PORT_NAMES = [
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type EmulatorPorts = Record<(typeof EMULATOR_PORT_NAMES)[number], number>;

interface EmulatorOptions {
  /** Receives the generated firebase.json and the emulators' logs. */
  workingDirectory: string;
  ports: EmulatorPorts;
  /** Bind address of the emulators that a phone connects to. */
  host?: string;
  /** Starts the Functions emulator on this directory, relative to `workingDirectory`. */
  functionsDirectory?: string;
  /** Imported at start-up and exported on exit, relative to `workingDirectory`. */
  exportDirectory?: string;
  environment?: Record<string, string>;
  onOutput?: (text: string) => void;
}

export function buildFirebaseConfig(options: EmulatorOptions): { functions: unknown; emulators: object } {
  const { ports, host = LOOPBACK_HOST, functionsDirectory } = options;
  return {
    functions: functionsDirectory && { source: functionsDirectory },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each test backend has its own Firestore project.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<BackgroundProcess> {
  const { workingDirectory, functionsDirectory, exportDirectory } = options;
  requireEmulatorPrerequisites();
  await writeFile(
    path.join(workingDirectory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(options), null, 2),
  );
  // The CLI finds its hub through a file in the temporary directory that is named after the
  // project. With a shared directory, one instance would export the data of another.
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-hub-'));

  const emulators = await startBackgroundProcess(
    'firebase',
    [
      'emulators:start',
      `--project=${DEMO_PROJECT_ID}`,
      `--only=${functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore'}`,
      ...(exportDirectory ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: workingDirectory,
      env: {
        // The optimizing compiler costs more CPU time than it saves in a short run.
        JAVA_TOOL_OPTIONS: '-Xmx3g -XX:TieredStopAtLevel=1',
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        ...options.environment,
      },
      readyPattern: /All emulators ready/,
      onOutput: options.onOutput,
    },
  );
  return {
    ...emulators,
    async stop() {
      await emulators.stop();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
