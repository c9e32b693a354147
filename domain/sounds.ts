import { z } from 'zod';

export const SOUND_IDS = [
  'rain',
  'ocean',
  'forest-birds',
  'singing-bowls',
  'campfire',
  'thunderstorm',
  'river',
  'wind',
  'summer-night',
  'white-noise',
  'brown-noise',
] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const MAX_MIX_SIZE = 2;
export const DEFAULT_VOLUME = 0.7;

export interface SoundSelection {
  soundIds: SoundId[];
  volumes: Partial<Record<SoundId, number>>;
}

export const EMPTY_SOUND_SELECTION: SoundSelection = { soundIds: [], volumes: {} };

/** Keeps the ids that name a bundled sound, in order and without repeats, up to the mix size. */
export function filterSoundIds(values: readonly unknown[]): SoundId[] {
  const knownIds = values.filter((value): value is SoundId => SOUND_IDS.some((id) => id === value));
  return [...new Set(knownIds)].slice(0, MAX_MIX_SIZE);
}

export const soundIdsSchema = z.array(z.unknown()).transform(filterSoundIds);

const volumeSchema = z.number().min(0).max(1).optional().catch(undefined);

/** Never fails: each invalid part of a stored selection is replaced by its default. */
export const soundSelectionSchema: z.ZodType<SoundSelection> = z
  .object({
    soundIds: soundIdsSchema.catch([]),
    volumes: z.object(Object.fromEntries(SOUND_IDS.map((id) => [id, volumeSchema]))).catch({}),
  })
  .catch(EMPTY_SOUND_SELECTION);

export function getVolume(volumes: SoundSelection['volumes'], soundId: SoundId): number {
  return volumes[soundId] ?? DEFAULT_VOLUME;
}

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

/** Returns a gain that rises from 0 to 1 over `durationSec`, squared so that the ear hears it as even. */
export function getFadeInGain(elapsedSec: number, durationSec: number): number {
  return Math.min(1, Math.max(0, elapsedSec / durationSec)) ** 2;
}

export function getFadeOutGain(elapsedSec: number, durationSec: number): number {
  return getFadeInGain(durationSec - elapsedSec, durationSec);
}
