import type { BackendAddress } from '../fakes/emulatorFirebase';
import type { NotificationRecorder } from '../fakes/notificationRecorder';

export interface PreviewConfig {
  backend: BackendAddress;
  fontScale?: number;
  isScryptReduced?: boolean;
  /** Written before start-up into stores that are still empty. */
  initialStorage?: { keyValueStore: Record<string, string>; secureStore: Record<string, string> };
}

/** What the phone's system would do or show, for a test to set or read. */
export interface PreviewDevice {
  notifications: NotificationRecorder;
  isPickerDenied: boolean;
  isLocalAuthenticationAccepted: boolean;
  isScreenProtected: boolean;
  openedUrls: string[];
  printedDocuments: string[];
  copiedText: string | null;
  systemSettingsOpenCount: number;
  /** Opens the app with a URL, as a tap in another app would. */
  openLink(url: string): void;
}

export interface PreviewControls {
  device: PreviewDevice;
  setFontScale(fontScale: number): void;
  navigate(name: string, params?: object): void;
  resetNavigation(): void;
  getStoredKeys(): Promise<readonly string[]>;
}

declare global {
  interface Window {
    waxwingPreviewConfig?: PreviewConfig;
    waxwingPreview: PreviewControls;
  }
}
