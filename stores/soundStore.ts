import {
  EMPTY_SOUND_SELECTION,
  soundSelectionSchema,
  type SoundId,
  type SoundSelection,
} from '../domain/sounds';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { AppContext } from './appContext';
import { runOrNotify } from './noticeStore';

const STORAGE_KEY = 'soundSelection';

/** An unreadable selection counts as no sound; it must not stop the app. */
export async function readSoundSelection(storage: KeyValueStorage): Promise<SoundSelection> {
  try {
    return soundSelectionSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'));
  } catch {
    return EMPTY_SOUND_SELECTION;
  }
}

export async function updateSoundSelection(
  app: AppContext,
  changes: Partial<SoundSelection>,
): Promise<void> {
  app.soundStore.setState(changes);
  await runOrNotify(app, 'Your sounds couldn’t be saved for next time.', () =>
    app.services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(app.soundStore.getState())),
  );
}

export function setSoundVolume(app: AppContext, soundId: SoundId, volume: number): Promise<void> {
  return updateSoundSelection(app, {
    volumes: { ...app.soundStore.getState().volumes, [soundId]: volume },
  });
}

export function clearSoundSelection(app: AppContext): Promise<void> {
  app.soundStore.setState(EMPTY_SOUND_SELECTION);
  return app.services.keyValueStorage.removeItem(STORAGE_KEY);
}
