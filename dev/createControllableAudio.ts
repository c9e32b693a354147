import type { Audio, Player, PlayerStatus } from '../services/audio';
import { createListeners, type Listeners } from './fakes/listeners';

export interface ControllableAudio extends Audio {
  /** Moves the session's track ahead, which is the same as practicing for that long. */
  skipAhead(offsetSec: number): Promise<void>;
  /** Reports every player as paused, as a phone call does. */
  interruptPlayback(): void;
  getPlayerCount(): number;
}

/** Wraps the real audio so that the dev panel can reach its players. */
export function createControllableAudio(audio: Audio): ControllableAudio {
  const livePlayers = new Set<{
    player: Player;
    loop: boolean;
    listeners: Listeners<PlayerStatus>;
  }>();
  return {
    activate: audio.activate,
    createPlayer(source, options) {
      const player = audio.createPlayer(source, options);
      const entry = { player, loop: options.loop, listeners: createListeners<PlayerStatus>() };
      player.addStatusListener(entry.listeners.emit);
      livePlayers.add(entry);
      return {
        ...player,
        addStatusListener: entry.listeners.add,
        release() {
          livePlayers.delete(entry);
          player.release();
        },
      };
    },
    async skipAhead(offsetSec) {
      const track = [...livePlayers].find(({ loop }) => !loop)?.player;
      await track?.seekTo(track.getPositionSec() + offsetSec);
    },
    interruptPlayback() {
      for (const { player, listeners } of livePlayers)
        listeners.emit({ state: 'paused', positionSec: player.getPositionSec() });
    },
    getPlayerCount: () => livePlayers.size,
  };
}
