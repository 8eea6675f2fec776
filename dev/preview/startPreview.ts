import { CommonActions } from '@react-navigation/native';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { NetworkMonitor } from '@waxwing/client/services';
import { systemClock } from '@waxwing/core/clock';
import { navigationRef } from '@waxwing/mobile/navigation/navigationRef';
import { useDeviceLocale } from '@waxwing/mobile/platform/locale';
import { registerApp } from '@waxwing/mobile/root/registerApp';
import { Dimensions } from 'react-native';
import { createDeviceRecorder } from '../fakes/deviceRecorder';
import { connectToEmulators } from '../fakes/emulatorFirebase';
import { createReducedScrypt } from '../fakes/reducedScrypt';
import { createWasmSqlService } from '../fakes/wasmSql';
import { readBackendAddress } from './backendAddress';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMedia } from './browserMedia';
import { IframeHtmlView } from './IframeHtmlView';
import { createIndexedDbStore } from './indexedDbStore';
import { InputDateTimePicker } from './InputDateTimePicker';
import { needsPhoneFrame, showPhoneFrame, simulateSafeAreaInsets } from './phoneFrame';
import type { PreviewConfig } from './previewConfig';
import { webCrypto } from './webCrypto';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    for (const eventName of ['online', 'offline'])
      window.addEventListener(eventName, reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Metro cannot bundle this module, so the page loads it from `dev/public`. */
async function loadSqlite(): Promise<Sqlite3Static> {
  const moduleUrl = '/sqlite/index.mjs';
  const sqliteModule = (await import(/* @metro-ignore */ moduleUrl)) as {
    default: () => Promise<Sqlite3Static>;
  };
  return sqliteModule.default();
}

/** A browser always reports a font scale of 1, and react-native-web resets it on each resize. */
function overrideFontScale(initialFontScale: number): (fontScale: number) => void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  let currentFontScale = initialFontScale;
  const applyFontScale = (): void => void (getDimensions('window').fontScale = currentFontScale);
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale();
  return (fontScale) => {
    currentFontScale = fontScale;
    (window.visualViewport ?? window).dispatchEvent(new Event('resize'));
  };
}

export function startPreview(): void {
  if (needsPhoneFrame()) return showPhoneFrame();
  simulateSafeAreaInsets();
  const queryFontScale = Number(new URLSearchParams(location.search).get('fontScale')) || 1;
  const config: PreviewConfig = window.waxwingPreviewConfig ?? { backend: readBackendAddress() };
  const keyValueStore = createIndexedDbStore('keyValueStore', config.initialStorage?.keyValueStore);
  const fileSystem = createBrowserFileSystem();
  const { device, services: recordedServices } = createDeviceRecorder('preview-push-token');
  const sqlite = loadSqlite();
  void fileSystem.remove(fileSystem.getUri('temporary'));

  window.waxwingPreview = {
    device,
    setFontScale: overrideFontScale(config.fontScale ?? queryFontScale),
    navigate: (name, params) =>
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Home' })),
    resetNavigation: () => navigationRef.resetRoot({ routes: [{ name: 'Home' }] }),
    getStoredKeys: keyValueStore.getAllKeys,
  };

  registerApp({
    ...connectToEmulators(config.backend, keyValueStore),
    ...recordedServices,
    ...createBrowserMedia(fileSystem, device),
    fetch: (input, init) => fetch(input, init),
    device: { platform: 'ios', name: 'Browser preview' },
    crypto: config.isScryptReduced
      ? { ...webCrypto, deriveScryptKey: createReducedScrypt(webCrypto) }
      : webCrypto,
    keyValueStore,
    secureStore: createIndexedDbStore('secureStore', config.initialStorage?.secureStore),
    fileSystem,
    sql: createWasmSqlService(() => sqlite),
    network: browserNetwork,
    clock: systemClock,
    logger: { logError: (message, error) => console.error(message, error) },
    setSystemTheme: (theme) =>
      document.body.style.setProperty('--color-scheme', theme === 'system' ? 'light dark' : theme),
    useLocale: useDeviceLocale,
    HtmlView: IframeHtmlView,
    DateTimePicker: InputDateTimePicker,
  });
}
