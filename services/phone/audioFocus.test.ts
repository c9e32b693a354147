import { NativeModule } from 'expo';
import { Platform } from 'react-native';
import { requireAudioFocusModule } from '../../modules/audio-focus';
import { createAudioFocus } from './audioFocus';

jest.mock('../../modules/audio-focus');

function setUp(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const native = Object.assign(new NativeModule(), {
    requestFocus: jest.fn(),
    abandonFocus: jest.fn(),
  });
  requireAudioFocusModule.mockReset().mockReturnValue(native);
  return { native, audioFocus: createAudioFocus() };
}

test('a request resolves only after the native request has', async () => {
  const { native, audioFocus } = setUp('android');
  const steps = [];
  native.requestFocus.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    steps.push('granted');
  });
  await audioFocus.requestFocus();
  steps.push('resolved');
  expect(steps).toEqual(['granted', 'resolved']);
});

test('abandons the native focus', () => {
  const { native, audioFocus } = setUp('android');
  audioFocus.abandonFocus();
  expect(native.abandonFocus).toHaveBeenCalledTimes(1);
});

test('reports unplugged headphones until the listener is removed', () => {
  const { native, audioFocus } = setUp('android');
  const listener = jest.fn();
  const unsubscribe = audioFocus.addBecomingNoisyListener(listener);
  native.emit('onBecomingNoisy');
  unsubscribe();
  native.emit('onBecomingNoisy');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('needs no native module on iOS', async () => {
  await setUp('ios').audioFocus.requestFocus();
  expect(requireAudioFocusModule).not.toHaveBeenCalled();
});
