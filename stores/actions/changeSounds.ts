import { getSelectedSoundIds, getSoundAdditionOutcome } from '../../domain/entitlements';
import { MAX_MIX_SIZE, type SoundId } from '../../domain/sounds';
import type { AppContext } from '../appContext';
import { showNotice } from '../noticeStore';
import { openPaywall } from '../proStore';
import { applySessionSounds } from '../session/sessionActions';
import { getRunningSession } from '../session/sessionStore';
import { setSoundVolume, updateSoundSelection } from '../soundStore';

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
  const { isPro } = app.settingsStore.getState();
  const soundIds = getSelectedSoundIds(
    getRunningSession(app.sessionStore.getState())?.soundIds,
    app.soundStore.getState().soundIds,
    isPro,
  );
  if (soundIds.includes(soundId)) {
    return selectSounds(
      app,
      soundIds.filter((selectedId) => selectedId !== soundId),
    );
  }
  switch (getSoundAdditionOutcome(soundIds.length, isPro)) {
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
