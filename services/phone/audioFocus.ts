import { Platform } from 'react-native';
import { requireAudioFocusModule } from '../../modules/audio-focus';
import type { AudioFocus } from '../audioFocus';

/** On iOS the audio session holds focus, and expo-audio pauses when headphones are unplugged. */
const SYSTEM_MANAGED_FOCUS: AudioFocus = {
  async requestFocus() {},
  abandonFocus() {},
  addBecomingNoisyListener: () => () => {},
};

export function createAudioFocus(): AudioFocus {
  if (Platform.OS !== 'android') return SYSTEM_MANAGED_FOCUS;
  const focus = requireAudioFocusModule();
  return {
    requestFocus: () => focus.requestFocus(),
    abandonFocus: () => focus.abandonFocus(),
    addBecomingNoisyListener(listener) {
      const subscription = focus.addListener('onBecomingNoisy', () => listener());
      return () => subscription.remove();
    },
  };
}
