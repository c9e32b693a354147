import type { Unsubscribe } from './subscription';

/** A bundled asset's module id, or the URI of a file. */
export type AudioSource = number | string;

export interface PlayerStatus {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface Player {
  /** Rejects when the source cannot be loaded. */
  waitUntilLoaded(): Promise<void>;
  play(): void;
  seekTo(positionSec: number): Promise<void>;
  getPositionSec(): number;
  setVolume(volume: number): void;
  /** Shows the player on the lock screen, which also keeps Android from stopping it. */
  showOnLockScreen(title: string): void;
  /** Status events keep arriving while the screen is locked; JavaScript timers do not. */
  addStatusListener(listener: (status: PlayerStatus) => void): Unsubscribe;
  /** Stops playback for good. The library resumes a merely paused player after an interruption. */
  release(): void;
}

export interface Audio {
  /** Configures exclusive background playback. Call it before playing. */
  activate(): Promise<void>;
  createPlayer(source: AudioSource, options: { loop: boolean }): Player;
}
