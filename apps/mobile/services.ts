import type { ClientServices, LocalFile } from '@waxwing/client/services';
import type { ComponentType } from 'react';

export type PickResult = { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' | 'denied' };

export interface PickOptions {
  allowsMultiple?: boolean;
  /** Documents only. The default is every type. */
  mimeTypes?: string[];
}

export interface PickerService {
  pickDocuments(options: PickOptions): Promise<PickResult>;
  pickPhotos(options: PickOptions): Promise<PickResult>;
}

export type SharedFile = Pick<LocalFile, 'uri' | 'name' | 'mime'>;

export interface Thumbnail {
  /** A JPEG. */
  base64: string;
  width: number;
  height: number;
}

export interface HapticsService {
  /** A swipe crossed its threshold, or a long press began a selection. */
  playImpact(): void;
  playSelection(): void;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports the URLs that open the app, the one that started it too. Returns an unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface LocalAuthenticationService {
  /** True when the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves with false when the user cancels or fails. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface DeviceLocale {
  languageTag: string;
  timeZone: string;
  /** 0 is Sunday, as in `Date.getDay` and date-fns's `weekStartsOn`. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
}

/** Shows a document at its content height with scripting disabled. It never navigates. */
export interface HtmlViewProps {
  /** A whole document, whose Content-Security-Policy decides what may load. */
  html: string;
  label: string;
  onLinkPress: (url: string) => void;
}

/** The system's picker, open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with its date or its time replaced. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything through which the app reaches the outside world. */
export interface AppServices extends ClientServices {
  pickers: PickerService;
  haptics: HapticsService;
  links: LinkService;
  localAuthentication: LocalAuthenticationService;
  /** Opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Offers the file to the apps that can show it. */
  openFile(file: SharedFile): Promise<void>;
  /** Scales an image down until its longer side is at most `maxSize` pixels. */
  createThumbnail(imageUri: string, maxSize: number): Promise<Thumbnail>;
  /** Returns a URI for `Image` that shows a file of `fileSystem`. */
  getImageUri(fileUri: string): Promise<string>;
  copyText(text: string): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Makes the keyboard and the system's pickers follow the app's theme. */
  setSystemTheme(theme: 'system' | 'light' | 'dark'): void;
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setScreenProtection(isEnabled: boolean): Promise<void>;
  hideSplashScreen(): void;
  /** Asks the system to run `task` from time to time while the app is in the background. */
  registerBackgroundTask(task: () => Promise<void>): Promise<void>;
  useLocale: () => DeviceLocale;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
