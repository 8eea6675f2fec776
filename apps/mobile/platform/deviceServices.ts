import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@waxwing/core/clock';
import type { Logger } from '@waxwing/core/logger';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { printAsync } from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { fetch as expoFetch } from 'expo/fetch';
import { Appearance, Platform } from 'react-native';
import type { AppServices } from '../services';
import { registerBackgroundTask } from './backgroundTask';
import { nativeCrypto } from './crypto';
import { fileSystem } from './fileSystem';
import type { FirebaseServices } from './firebase';
import { links } from './links';
import { useDeviceLocale } from './locale';
import { createThumbnail, pickers } from './media';
import { createNetworkMonitor } from './network';
import { createNotificationService } from './notifications';
import { SandboxedWebView } from './SandboxedWebView';
import { secureStore } from './secureStore';
import { openFile, shareFile } from './sharing';
import { sqlService } from './sql';
import { SystemDateTimePicker } from './SystemDateTimePicker';

/** Errors stay in the device's own log. Nothing reports them to anyone. */
const logger: Logger = { logError: (message, error) => console.error(message, error) };

function runDetached(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logger.logError(`${taskName} failed`, error));
}

function getDeviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a cancelled print dialog as an error.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

function setScreenProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

/** Call it once, while the entry module loads. */
export function createDeviceServices(): Omit<AppServices, keyof FirebaseServices> {
  runDetached('Preventing the splash screen from hiding', SplashScreen.preventAutoHideAsync());
  // Decrypted copies that the last run opened or shared must not stay on the device.
  runDetached('Emptying the temporary directory', fileSystem.remove(fileSystem.getUri('temporary')));

  return {
    // Unlike React Native's own, it sends and receives bytes without a base64 copy.
    fetch: expoFetch as unknown as typeof fetch,
    device: { platform: Platform.OS, name: getDeviceName() },
    crypto: nativeCrypto,
    keyValueStore: AsyncStorage,
    secureStore,
    fileSystem,
    sql: sqlService,
    network: createNetworkMonitor(),
    notifications: createNotificationService(),
    clock: systemClock,
    logger,
    pickers,
    links,
    haptics: {
      playImpact: () => runDetached('Haptic feedback', impactAsync(ImpactFeedbackStyle.Light)),
      playSelection: () => runDetached('Haptic feedback', selectionAsync()),
    },
    localAuthentication: {
      isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
      authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
    },
    shareFile,
    openFile,
    createThumbnail,
    getImageUri: async (fileUri) => fileUri,
    async copyText(text) {
      await setStringAsync(text);
    },
    printHtml,
    setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    setScreenProtection,
    hideSplashScreen: SplashScreen.hide,
    registerBackgroundTask: (task) => registerBackgroundTask(task, logger),
    useLocale: useDeviceLocale,
    HtmlView: SandboxedWebView,
    DateTimePicker: SystemDateTimePicker,
  };
}
