import type { Unsubscribe } from './subscription';

export interface WatchMessage {
  /** The id that the watch gave the message, which is also the id of its session. */
  id: string;
  /** JSON text that has not been validated. */
  payload: string;
}

/** A durable inbox: a message stays in it, across restarts, until it is acknowledged. */
export interface WatchLink {
  getPendingMessages(): Promise<WatchMessage[]>;
  /** Removes the message from the inbox and tells the watch to remove it from its outbox. */
  acknowledgeMessage(messageId: string): Promise<void>;
  /** Queues a request that the watch delete the health sample which it wrote for the session. */
  requestSampleDeletion(sessionId: string): Promise<void>;
  addMessageListener(listener: () => void): Unsubscribe;
}
