import type { Links } from '../../services/links';
import { createListeners } from './listeners';

export interface FakeLinks extends Links {
  /** Delivered once, to the first listener, as on a cold start. */
  launchUrl: string | null;
  openLink(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = createListeners<string>();
  const links: FakeLinks = {
    launchUrl: null,
    openLink: listeners.emit,
    addLinkListener(listener) {
      if (links.launchUrl !== null) listener(links.launchUrl);
      links.launchUrl = null;
      return listeners.add(listener);
    },
  };
  return links;
}
