import path from 'node:path';
import { createListeners } from '../../dev/fakes/listeners';

/**
 * Players that behave as expo-audio's do: they report "paused" once before they start, and those that
 * an interruption paused resume by themselves unless they were released.
 */
export function createFakeAudio(getDurationSec) {
  function createPlayer(source, { loop }) {
    const listeners = createListeners();
    const durationSec = getDurationSec(source);
    function assertNotReleased() {
      if (player.state === 'released')
        throw new Error(`Player "${player.name}" was used after release`);
    }
    const player = {
      name: path.parse(source).name,
      source,
      loop,
      state: 'new',
      positionSec: 0,
      volume: 1,
      /** The highest volume at which the player has been audible. */
      peakVolume: 0,
      lockScreenTitle: null,
      emitStatus(state = player.state) {
        if (player.state !== 'released') listeners.emit({ state, positionSec: player.positionSec });
      },
      advance(seconds) {
        if (player.state !== 'playing') return;
        player.peakVolume = Math.max(player.peakVolume, player.volume);
        const positionSec = Math.round((player.positionSec + seconds) * 1000) / 1000;
        player.positionSec = loop ? positionSec % durationSec : Math.min(durationSec, positionSec);
        if (!loop && positionSec >= durationSec) player.state = 'finished';
        player.emitStatus();
      },
      play() {
        assertNotReleased();
        player.emitStatus('paused');
        player.state = 'playing';
        player.peakVolume = player.volume;
        void Promise.resolve().then(() => player.emitStatus());
      },
      waitUntilLoaded: () => audio.loadSource(source),
      async seekTo(positionSec) {
        player.positionSec = positionSec;
      },
      getPositionSec() {
        assertNotReleased();
        return player.positionSec;
      },
      setVolume(volume) {
        assertNotReleased();
        player.volume = volume;
      },
      showOnLockScreen(title) {
        player.lockScreenTitle = title;
      },
      addStatusListener: listeners.add,
      release() {
        player.state = 'released';
      },
    };
    audio.players.push(player);
    return player;
  }

  function changeStates(fromState, toState) {
    const players = audio.players.filter((player) => player.state === fromState);
    for (const player of players) player.state = toState;
    for (const player of players) player.emitStatus();
  }

  const audio = {
    players: [],
    activate: async () => {},
    loadSource: async (_source) => {},
    createPlayer,
    getUnreleasedPlayers: () => audio.players.filter((player) => player.state !== 'released'),
    getTrackPlayer: () => audio.getUnreleasedPlayers().find((player) => !player.loop),
    getPlayingSounds: () =>
      audio.players.filter((player) => player.loop && player.state === 'playing'),
    getPlayingSoundIds: () => audio.getPlayingSounds().map((player) => player.name),
    advance: (seconds) => audio.getUnreleasedPlayers().forEach((player) => player.advance(seconds)),
    beginInterruption: () => changeStates('playing', 'paused'),
    endInterruption: () => changeStates('paused', 'playing'),
  };
  return audio;
}
