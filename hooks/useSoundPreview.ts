import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { SoundId } from '../domain/sounds';
import { runOrNotify } from '../stores/noticeStore';
import { AmbientMixer } from '../stores/session/AmbientMixer';
import { useAppContext } from './useAppContext';
import { useSoundStore } from './useStores';

/** Plays `soundIds` at their saved volumes while `isOn`, and fades them out on unmount. */
export function useSoundPreview(soundIds: SoundId[], isOn: boolean): void {
  const app = useAppContext();
  const volumes = useSoundStore((selection) => selection.volumes);
  const [mixer] = useState(() => new AmbientMixer(app.services.audio));

  useEffect(() => {
    if (!isOn) return mixer.fadeOutAndRelease();
    let isCancelled = false;
    void runOrNotify(app, 'That sound couldn’t be played.', async () => {
      await app.services.audio.activate();
      if (!isCancelled) mixer.setSelection({ soundIds, volumes });
    });
    return () => {
      isCancelled = true;
    };
  }, [app, isOn, mixer, soundIds, volumes]);

  // A preview has no lock-screen control, so it stops when the user leaves or unplugs headphones.
  useEffect(() => {
    const removeNoisyListener = app.services.audioFocus.addBecomingNoisyListener(() =>
      mixer.release(),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') mixer.fadeOutAndRelease();
    });
    return () => {
      removeNoisyListener();
      subscription.remove();
      mixer.fadeOutAndRelease();
    };
  }, [app, mixer]);
}
