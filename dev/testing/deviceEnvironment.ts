import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { ClientServices, FileSystem, LocalFile } from '@waxwing/client/services';
import { deleteApp, type FirebaseApp } from 'firebase/app';
import { enableNetwork, setLogLevel, type Firestore } from 'firebase/firestore';

import { createAdjustableClock, type AdjustableClock } from '../fakes/adjustableClock';
import { connectToEmulators, type BackendAddress } from '../fakes/emulatorFirebase';
import { memoizedCrypto } from '../fakes/memoizedCrypto';
import { createMemoryStore, SECURE_STORE_MAX_LENGTH, type MemoryStore } from '../fakes/memoryStore';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';
import { createNodeSqlService } from '../fakes/nodeSql';
import { createNotificationRecorder, type NotificationRecorder } from '../fakes/notificationRecorder';
import { createRecordingLogger, type RecordingLogger } from '../fakes/recordingLogger';
import { createSwitchableNetwork } from '../fakes/switchableNetwork';
import { createGrpcFramingGuard } from './grpcFramingGuard';
import { createGrpcStreamCloser } from './grpcStreamCloser';
import { startTcpProxy } from './tcpProxy';

// Time for the emulator to reach the end of a dropped connection's streams; see `createGrpcStreamCloser`.
const FIRESTORE_LINGER_MS = 10_000;

// The SDK logs every dropped connection, and tests drop them on purpose.
setLogLevel('silent');

/** A phone without the app: everything that outlives the app's process. */
export interface DeviceEnvironment {
  keyValueStore: MemoryStore;
  secureStore: MemoryStore;
  fileSystem: FileSystem;
  notifications: NotificationRecorder;
  clock: AdjustableClock;
  logger: RecordingLogger;
  /** Carries requests to the functions. Replace it to delay, count or lose them. */
  fetch: typeof fetch;
  /** Ends the previous process's Firebase app, and resolves to the services of a new process. */
  createServices(): Promise<ClientServices>;
  /** Cuts every connection. With `isReported: false` the system still reports a network. */
  goOffline(options?: { isReported?: boolean }): void;
  goOnline(): void;
  /** See `TcpProxy.loseResponse`. `Infinity` cancels it. */
  loseFirestoreResponse(passedChunkCount: number): void;
  /** Writes a file as if the user had picked it. */
  createLocalFile(name: string, content: string | Uint8Array, mime?: string): Promise<LocalFile>;
  dispose(): Promise<void>;
}

/** Firestore's Node build parses its gRPC definitions on first use. A phone's has none, so a benchmark does that first. */
export function loadGrpcDefinitions(firestore: Firestore): Promise<void> {
  return enableNetwork(firestore);
}

export async function createDeviceEnvironment(
  address: BackendAddress,
  name = 'Test phone',
): Promise<DeviceEnvironment> {
  const proxies = {
    auth: await startTcpProxy(address.ports.auth),
    firestore: await startTcpProxy(address.ports.firestore, {
      createRequestFilter: createGrpcStreamCloser,
      createResponseFilter: createGrpcFramingGuard,
      lingerMs: FIRESTORE_LINGER_MS,
    }),
    functions: await startTcpProxy(address.ports.functions),
  };
  const ports = {
    auth: proxies.auth.port,
    firestore: proxies.firestore.port,
    functions: proxies.functions.port,
  };
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-device-'));
  const network = createSwitchableNetwork();
  const sql = createNodeSqlService();
  const persistentServices = {
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(SECURE_STORE_MAX_LENGTH),
    fileSystem: createNodeFileSystem(rootDirectory),
    notifications: createNotificationRecorder(`push-token-${randomUUID()}`),
    clock: createAdjustableClock(),
    logger: createRecordingLogger(),
  };
  const { keyValueStore, fileSystem } = persistentServices;
  let firebaseApp: FirebaseApp | undefined;
  // Until the event loop has polled its sockets, `fetch` would reuse a connection that `goOffline` has cut.
  let socketsPolled = Promise.resolve();

  function setProxiesConnected(isConnected: boolean): void {
    for (const proxy of Object.values(proxies)) proxy.setConnected(isConnected);
  }

  const environment: DeviceEnvironment = {
    ...persistentServices,
    fetch,
    async createServices() {
      if (firebaseApp) await deleteApp(firebaseApp);
      const { app, ...firebaseServices } = connectToEmulators(
        { ...address, ports },
        keyValueStore,
        randomUUID(),
      );
      firebaseApp = app;
      return {
        ...persistentServices,
        ...firebaseServices,
        fetch: (input, init) => socketsPolled.then(() => environment.fetch(input, init)),
        device: { platform: 'ios', name },
        crypto: memoizedCrypto,
        sql,
        network,
      };
    },
    goOffline({ isReported = true } = {}) {
      setProxiesConnected(false);
      socketsPolled = delay(0).then(() => delay(0));
      if (isReported) network.setConnected(false);
    },
    goOnline() {
      setProxiesConnected(true);
      network.setConnected(true);
    },
    loseFirestoreResponse: proxies.firestore.loseResponse,
    async createLocalFile(fileName, content, mime = 'application/octet-stream') {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const uri = fileSystem.getUri('cache', 'picked', randomUUID());
      await fileSystem.appendBytes(uri, bytes);
      return { uri, name: fileName, mime, sizeBytes: bytes.length };
    },
    async dispose() {
      if (firebaseApp) await deleteApp(firebaseApp);
      await Promise.all(Object.values(proxies).map((proxy) => proxy.stop()));
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
  return environment;
}
