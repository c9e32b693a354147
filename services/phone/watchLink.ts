import { Platform } from 'react-native';
import { requireWatchLinkModule } from '../../modules/watch-link';
import type { WatchLink } from '../watchLink';

/** An Apple Watch pairs only with an iPhone, so on Android the inbox is always empty. */
const UNPAIRED_WATCH_LINK: WatchLink = {
  getPendingMessages: async () => [],
  async acknowledgeMessage() {},
  async requestSampleDeletion() {},
  addMessageListener: () => () => {},
};

export function createWatchLink(): WatchLink {
  if (Platform.OS !== 'ios') return UNPAIRED_WATCH_LINK;
  const link = requireWatchLinkModule();
  return {
    getPendingMessages: () => link.getPendingMessages(),
    acknowledgeMessage: (messageId) => link.acknowledgeMessage(messageId),
    requestSampleDeletion: (sessionId) => link.requestSampleDeletion(sessionId),
    addMessageListener(listener) {
      const subscription = link.addListener('onWatchMessage', () => listener());
      return () => subscription.remove();
    },
  };
}
