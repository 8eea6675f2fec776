import type { AppServices } from '@waxwing/mobile/services';
import type { PreviewDevice } from '../preview/previewConfig';
import { createNotificationRecorder } from './notificationRecorder';

type RecordedServices = Pick<
  AppServices,
  | 'notifications'
  | 'links'
  | 'localAuthentication'
  | 'haptics'
  | 'copyText'
  | 'printHtml'
  | 'setSystemTheme'
  | 'setScreenProtection'
  | 'hideSplashScreen'
  | 'registerBackgroundTask'
>;

/** The system services that the preview and the screen tests record instead of performing. */
export function createDeviceRecorder(pushToken: string): {
  device: PreviewDevice;
  services: RecordedServices;
} {
  const linkListeners = new Set<(url: string) => void>();
  const device: PreviewDevice = {
    notifications: createNotificationRecorder(pushToken),
    isPickerDenied: false,
    isLocalAuthenticationAccepted: true,
    isScreenProtected: false,
    openedUrls: [],
    printedDocuments: [],
    copiedText: null,
    systemSettingsOpenCount: 0,
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
  };
  const services: RecordedServices = {
    notifications: device.notifications,
    links: {
      openUrl: async (url) => void device.openedUrls.push(url),
      openSystemSettings: async () => {
        device.systemSettingsOpenCount++;
      },
      subscribe(listener) {
        linkListeners.add(listener);
        return () => void linkListeners.delete(listener);
      },
    },
    localAuthentication: {
      isAvailable: async () => true,
      authenticate: async () => device.isLocalAuthenticationAccepted,
    },
    haptics: { playImpact() {}, playSelection() {} },
    copyText: async (text) => void (device.copiedText = text),
    printHtml: async (html) => void device.printedDocuments.push(html),
    setScreenProtection: async (isEnabled) => void (device.isScreenProtected = isEnabled),
    setSystemTheme() {},
    hideSplashScreen() {},
    async registerBackgroundTask() {},
  };
  return { device, services };
}
