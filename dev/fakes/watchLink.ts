import type { WatchLink, WatchMessage } from '../../services/watchLink';
import { createListeners } from './listeners';

export interface FakeWatchLink extends WatchLink {
  isReachable: boolean;
  /** The messages that the watch has not had acknowledged. */
  outbox: WatchMessage[];
  sampleDeletionRequests: string[];
  sendFromWatch(message: WatchMessage): void;
  setReachable(isReachable: boolean): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const listeners = createListeners();
  const watchLink: FakeWatchLink = {
    isReachable: true,
    outbox: [],
    sampleDeletionRequests: [],
    sendFromWatch(message) {
      watchLink.outbox.push(message);
      if (watchLink.isReachable) listeners.emit();
    },
    setReachable(isReachable) {
      watchLink.isReachable = isReachable;
      if (isReachable) listeners.emit();
    },
    getPendingMessages: async () => (watchLink.isReachable ? [...watchLink.outbox] : []),
    async acknowledgeMessage(messageId) {
      watchLink.outbox = watchLink.outbox.filter(({ id }) => id !== messageId);
    },
    async requestSampleDeletion(sessionId) {
      watchLink.sampleDeletionRequests.push(sessionId);
    },
    addMessageListener: listeners.add,
  };
  return watchLink;
}
