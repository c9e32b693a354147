import { Linking, Platform } from 'react-native';
import { requireShortcutLinkModule } from '../../modules/shortcut-link';
import type { Links } from '../links';

export function createLinks(): Links {
  const shortcuts = requireShortcutLinkModule();
  const listeners = new Set<(url: string) => void>();
  /** The latest link that arrived while the app had no listener, as it does during launch. */
  let undeliveredUrl: string | null = null;

  function deliverUrl(url: string | null): void {
    if (!url) return;
    undeliveredUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  async function deliverLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    // Android repeats the first launch's intent when the user reopens the app from Recents.
    if (Platform.OS === 'android' && shortcuts.wasLaunchedFromRecents()) return;
    deliverUrl(url);
  }

  // The adapter lives as long as the JavaScript runtime, and so do these subscriptions.
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  shortcuts.addListener('onPendingLink', () => deliverUrl(shortcuts.takePendingLink()));
  deliverUrl(shortcuts.takePendingLink());
  // Without a readable launch URL, the app opens on its first screen.
  deliverLaunchUrl().catch(() => undefined);

  return {
    addLinkListener(listener) {
      listeners.add(listener);
      deliverUrl(undeliveredUrl);
      return () => listeners.delete(listener);
    },
  };
}
