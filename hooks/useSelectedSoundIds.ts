import { useMemo } from 'react';
import { getSelectedSoundIds } from '../domain/entitlements';
import type { SoundId } from '../domain/sounds';
import { getRunningSession } from '../stores/session/sessionStore';
import { useIsPro, useSessionStore, useSoundStore } from './useStores';

/** Returns the sounds of the running session, or else those that the next session will play. */
export function useSelectedSoundIds(): SoundId[] {
  const sessionSoundIds = useSessionStore((state) => getRunningSession(state)?.soundIds);
  const savedSoundIds = useSoundStore((selection) => selection.soundIds);
  const isPro = useIsPro();
  return useMemo(
    () => getSelectedSoundIds(sessionSoundIds, savedSoundIds, isPro),
    [isPro, savedSoundIds, sessionSoundIds],
  );
}
