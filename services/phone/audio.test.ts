import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const IDLE_STATUS = {
  currentTime: 12,
  playing: false,
  isLoaded: true,
  isBuffering: false,
  didJustFinish: false,
  error: null,
};

function createPlayers(properties = {}) {
  const listeners = new Set();
  const libraryPlayer = {
    isLoaded: true,
    paused: true,
    ...properties,
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    removeAllListeners: () => listeners.clear(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) =>
      [...listeners].forEach((listener) => listener({ ...IDLE_STATUS, ...status })),
  };
  createAudioPlayer.mockReturnValue(libraryPlayer);
  return {
    libraryPlayer,
    player: createAudio().createPlayer('file:///track.wav', { loop: false }),
  };
}

test('asks for exclusive playback in silent mode and in the background', async () => {
  await createAudio().activate();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test.each([
  ['playing', { playing: true }, { paused: false }],
  ['paused', {}, { paused: true }],
  ['loading', {}, { paused: false }],
  ['loading', { isBuffering: true }, { paused: true }],
  ['finished', { didJustFinish: true }, { paused: true }],
  ['failed', { error: 'Source error' }, { paused: true }],
])('reports %s for the status %j of a player with %j', (state, status, properties) => {
  const { libraryPlayer, player } = createPlayers(properties);
  const listener = jest.fn();
  player.addStatusListener(listener);
  libraryPlayer.emitStatus(status);
  expect(listener.mock.calls).toEqual([[{ state, positionSec: 12 }]]);
});

test('sets the audio mode only once', async () => {
  const audio = createAudio();
  setAudioModeAsync.mockClear();
  await audio.activate();
  await audio.activate();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('seeks with no tolerance', async () => {
  const { libraryPlayer, player } = createPlayers();
  await player.seekTo(180);
  expect(libraryPlayer.seekTo).toHaveBeenCalledWith(180, 0, 0);
});

test('waits for the status that reports the source as loaded', async () => {
  const { libraryPlayer, player } = createPlayers({ isLoaded: false });
  const onLoaded = jest.fn();
  const loading = player.waitUntilLoaded().then(onLoaded);
  await libraryPlayer.emitStatus({ isLoaded: false });
  expect(onLoaded).not.toHaveBeenCalled();
  libraryPlayer.emitStatus({ isLoaded: true });
  await loading;
  expect(onLoaded).toHaveBeenCalled();
});

test('rejects the wait for a source that fails to load', async () => {
  const { libraryPlayer, player } = createPlayers({ isLoaded: false });
  const loading = player.waitUntilLoaded();
  libraryPlayer.emitStatus({ isLoaded: false, error: 'Source error' });
  await expect(loading).rejects.toThrow('Source error');
});

test('shows the lock screen controls without a scrubber', () => {
  const { libraryPlayer, player } = createPlayers();
  player.showOnLockScreen('Sleep');
  expect(libraryPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Sleep', artist: 'Stillspring' },
    { isLiveStream: true },
  );
});

test('unregisters and releases a player, so that nothing can resume it', () => {
  const { libraryPlayer, player } = createPlayers();
  player.release();
  expect([libraryPlayer.remove.mock.calls.length, libraryPlayer.release.mock.calls.length]).toEqual(
    [1, 1],
  );
});
