import { getAllowedSoundIds, getSoundAdditionOutcome } from '../../domain/entitlements';
import { MAX_MIX_SIZE, type SoundId } from '../../domain/sounds';
import type { AppContext } from '../appContext';
import { showNotice } from '../noticeStore';
import { openPaywall } from '../proStore';
import { applySessionSounds } from '../session/sessionActions';
import { getRunningSession } from '../session/sessionStore';
import { setSoundVolume, updateSoundSelection } from '../soundStore';

/** A running session keeps the sounds that it started with, even a preset's or a lapsed mix. */
function getSelectedSoundIds(app: AppContext): SoundId[] {
  return (
    getRunningSession(app.sessionStore.getState())?.soundIds ??
    getAllowedSoundIds(app.soundStore.getState().soundIds, app.settingsStore.getState().isPro)
  );
}

function selectSounds(app: AppContext, soundIds: SoundId[]): void {
  void updateSoundSelection(app, { soundIds });
  const session = getRunningSession(app.sessionStore.getState());
  if (!session) return;
  // The user's own choice replaces a preset's sounds, also for "Continue".
  const plan = { ...session.plan, presetSoundIds: null };
  app.sessionStore.setState({ activeSession: { ...session, plan, soundIds } });
  applySessionSounds(app);
}

export function toggleSound(app: AppContext, soundId: SoundId): void {
  const soundIds = getSelectedSoundIds(app);
  if (soundIds.includes(soundId)) {
    return selectSounds(
      app,
      soundIds.filter((selectedId) => selectedId !== soundId),
    );
  }
  switch (getSoundAdditionOutcome(soundIds.length, app.settingsStore.getState().isPro)) {
    case 'allowed':
      return selectSounds(app, [...soundIds, soundId]);
    case 'needsPro':
      return openPaywall(app, () => selectSounds(app, [...soundIds, soundId].slice(-MAX_MIX_SIZE)));
    case 'mixIsFull':
      return showNotice(app, 'Two sounds can play at once. Turn one off first.');
  }
}

export function changeSoundVolume(app: AppContext, soundId: SoundId, volume: number): void {
  void setSoundVolume(app, soundId, volume);
  applySessionSounds(app);
}
