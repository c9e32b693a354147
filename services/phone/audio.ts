import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import type { Audio, Player, PlayerStatus } from '../audio';

/** The library has no volume ramp, so the fades of a loop advance on its status events. */
const LOOP_STATUS_INTERVAL_MS = 100;
/** Slower, because iOS rewrites the lock screen's information on each event. */
const TRACK_STATUS_INTERVAL_MS = 250;

function getPlayerState(player: AudioPlayer, status: AudioStatus): PlayerStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.isBuffering) return 'loading';
  if (status.playing) return 'playing';
  // `playing` is also false for a moment during a seek and at the start of a loop.
  return player.paused ? 'paused' : 'loading';
}

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.isLoaded) return resolve();
    const subscription = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      if (!error && !isLoaded) return;
      subscription.remove();
      if (error) reject(new Error(`Loading the audio source failed: ${error}`));
      else resolve();
    });
  });
}

function wrapPlayer(player: AudioPlayer): Player {
  return {
    play: () => player.play(),
    waitUntilLoaded: () => waitUntilLoaded(player),
    // Without explicit tolerances, iOS may land anywhere in the file.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    getPositionSec: () => player.currentTime,
    setVolume(volume) {
      player.volume = volume;
    },
    // A live stream has no scrubber, which would otherwise move the session clock.
    showOnLockScreen: (title) =>
      player.setActiveForLockScreen(true, { title, artist: 'Stillspring' }, { isLiveStream: true }),
    addStatusListener(listener) {
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        listener({ state: getPlayerState(player, status), positionSec: status.currentTime }),
      );
      return () => subscription.remove();
    },
    release() {
      // `remove` takes the player off the list that the library resumes; `release` stops it.
      player.removeAllListeners('playbackStatusUpdate');
      player.remove();
      player.release();
    },
  };
}

export function createAudio(): Audio {
  let isModeSet = false;
  return {
    async activate() {
      // Only once, because on Android each call also routes a phone call to the speaker.
      if (isModeSet) return;
      // With `mixWithOthers`, Android would request no focus, and a call would not pause the session.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      isModeSet = true;
    },
    createPlayer(source, { loop }) {
      // An active session keeps another app's audio from resuming at a pause or at the end.
      const player = createAudioPlayer(source, {
        updateInterval: loop ? LOOP_STATUS_INTERVAL_MS : TRACK_STATUS_INTERVAL_MS,
        keepAudioSessionActive: true,
      });
      player.loop = loop;
      return wrapPlayer(player);
    },
  };
}
