import { act, render } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { fileSystem } from './fileSystem';
import { links } from './links';
import { createNotificationService } from './notifications';
import { SandboxedWebView } from './SandboxedWebView';
import { openFile, shareFile } from './sharing';

// Each mock does what the module's Swift and Kotlin source does. expo-file-system brings its own.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('expo-linking', () => {
  let lastUrl: string | null = 'mailto:amir@khan.example';
  return {
    getLinkingURL: () => lastUrl,
    clearInitialURL: () => (lastUrl = null),
    addEventListener: () => ({ remove() {} }),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  scheduleNotificationAsync: jest.fn(async () => ''),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

beforeEach(() => jest.clearAllMocks());

describe('files', () => {
  async function createFile(name: string): Promise<{ uri: string; name: string; mime: string }> {
    const uri = fileSystem.getUri('temporary', name);
    await fileSystem.appendBytes(uri, Uint8Array.of(1));
    return { uri, name, mime: 'application/pdf' };
  }

  it('appends to a file', async () => {
    const { uri } = await createFile('Chunks.bin');

    await fileSystem.appendBytes(uri, Uint8Array.of(2, 3));

    expect([...(await fileSystem.readBytes(uri, 0, 3))]).toEqual([1, 2, 3]);
  });

  it('shares a file whose name has a percent sign', async () => {
    await shareFile(await createFile('100% final.pdf'));

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/100%25%20final\.pdf$/),
      expect.anything(),
    );
  });

  it('opens a file with a view intent on Android, and with the share sheet on iOS', async () => {
    await openFile(await createFile('Contract.pdf'));

    expect(Platform.OS === 'android' ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares a file that no installed app opens', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('android.content.ActivityNotFoundException'));

    await openFile(await createFile('Model.dwg'));

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

it('reports the link that started the app only once', () => {
  const listener = jest.fn();

  links.subscribe(listener)();
  links.subscribe(listener)();

  expect(listener.mock.calls).toEqual([['mailto:amir@khan.example']]);
});

describe('notifications', () => {
  const data = { conversationId: 'c1' };

  it.each([
    ['APNs', { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } }],
    ['FCM', { content: { data }, trigger: { type: 'push', remoteMessage: { data } } }],
  ])('reads the data of a tapped %s push', (_service, request) => {
    const response = { notification: { request } } as unknown as Notifications.NotificationResponse;
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
    const listener = jest.fn();

    createNotificationService().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith(data);
  });

  it('moves a reminder whose time has just passed into the future', async () => {
    const now = Date.now();

    await createNotificationService().schedule({ id: 'r1', title: '', body: '', fireAt: now - 1, data });

    const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall ?? [];
    expect((request?.trigger as { date: number } | undefined)?.date).toBeGreaterThan(now + 1000);
  });
});

describe('the mail WebView', () => {
  interface WebViewHandlers {
    onShouldStartLoadWithRequest(request: { url: string }): boolean;
    onOpenWindow(event: { nativeEvent: { targetUrl: string } }): void;
    onContentProcessDidTerminate(): void;
  }

  function renderWebView(onLinkPress = jest.fn()): WebViewHandlers {
    render(<SandboxedWebView html="<p>Hello</p>" label="Message" onLinkPress={onLinkPress} />);
    return jest.mocked(WebView).mock.lastCall?.[0] as unknown as WebViewHandlers;
  }

  it('refuses to navigate', () => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url: 'https://shop.example' })).toBe(false);
  });

  it('reports a link that asks for a new window', () => {
    const onLinkPress = jest.fn();

    renderWebView(onLinkPress).onOpenWindow({ nativeEvent: { targetUrl: 'https://shop.example' } });

    expect(onLinkPress).toHaveBeenCalledWith('https://shop.example');
  });

  it('loads again after the system ends its process', () => {
    const handlers = renderWebView();

    act(() => handlers.onContentProcessDidTerminate());

    expect(WebView).toHaveBeenCalledTimes(2);
  });
});
