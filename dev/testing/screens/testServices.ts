/// <reference types="jest" />
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';
import type { AppServices, DeviceLocale, PickResult } from '@waxwing/mobile/services';

import { createAdjustableClock } from '../../fakes/adjustableClock';
import { createDeviceRecorder } from '../../fakes/deviceRecorder';
import { createMemoryStore } from '../../fakes/memoryStore';
import { createNodeFileSystem } from '../../fakes/nodeFileSystem';
import { createRecordingLogger } from '../../fakes/recordingLogger';
import { createSwitchableNetwork } from '../../fakes/switchableNetwork';
import { createWasmSqlService } from '../../fakes/wasmSql';
import type { PreviewDevice } from '../../preview/previewConfig';
import { SourceHtmlView, TextDateTimePicker } from './testComponents';

const LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  firstWeekday: 1,
  uses24HourClock: true,
};

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'waxwing-screens-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

let sqlite: Promise<Sqlite3Static> | undefined;

/** The package is an ES module with `import.meta`, so Node loads it instead of jest. */
function loadSqlite(): Promise<Sqlite3Static> {
  const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
  sqlite ??= (nodeRequire('@sqlite.org/sqlite-wasm') as { default: () => Promise<Sqlite3Static> }).default();
  return sqlite;
}

/** A phone without a network. */
export function createTestServices(overrides: Partial<AppServices> = {}): {
  services: AppServices;
  device: PreviewDevice;
} {
  const { device, services: recordedServices } = createDeviceRecorder('test-push-token');
  const network = createSwitchableNetwork();
  network.setConnected(false);
  const pickNothing = async (): Promise<PickResult> => ({
    status: device.isPickerDenied ? 'denied' : 'cancelled',
  });
  const services: AppServices = {
    ...recordedServices,
    auth: {} as AppServices['auth'],
    firestore: {} as AppServices['firestore'],
    functionsUrl: '',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    device: { platform: 'ios', name: 'Test phone' },
    crypto: nodeCrypto,
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    fileSystem: createNodeFileSystem(mkdtempSync(path.join(rootDirectory, 'device-'))),
    sql: createWasmSqlService(loadSqlite),
    network,
    clock: createAdjustableClock(),
    logger: createRecordingLogger(),
    pickers: { pickDocuments: pickNothing, pickPhotos: pickNothing },
    shareFile: jest.fn(async () => {}),
    openFile: jest.fn(async () => {}),
    createThumbnail: async () => ({ base64: '', width: 1, height: 1 }),
    getImageUri: async (uri) => uri,
    useLocale: () => LOCALE,
    HtmlView: SourceHtmlView,
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
  return { services, device };
}
