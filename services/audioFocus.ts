import type { Unsubscribe } from './subscription';

/** What the audio library leaves undone on Android. On iOS the system does all of it. */
export interface AudioFocus {
  /**
   * Takes lasting focus, so that another app's audio does not resume at a pause or at the end. This
   * pauses the app's own players too, so start a player only after it has resolved.
   */
  requestFocus(): Promise<void>;
  abandonFocus(): void;
  /** Reports that the headphones were unplugged and playback is about to move to the speaker. */
  addBecomingNoisyListener(listener: () => void): Unsubscribe;
}
