import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';
import type { LinkService } from '../services';

export const links: LinkService = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
  subscribe(listener) {
    function reportUrl(url: string): void {
      // The module keeps the last URL, and Android mounts the app again in the same process for a new activity.
      clearInitialURL();
      listener(url);
    }

    const launchUrl = getLinkingURL();
    if (launchUrl) reportUrl(launchUrl);
    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
};
