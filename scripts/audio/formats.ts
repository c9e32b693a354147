// Delivery formats, shared by the generators and the check.

export const CUE_SAMPLE_RATE = 24000;
export const BELL_IDS = ['singing-bowl', 'deep-bowl', 'temple-bell', 'chime'] as const;
export const BELL_DURATION_SEC = 12;
export const INTERVAL_BELL_DURATION_SEC = 8;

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
/** Loudness of every loop after its gainDb. */
export const SOUND_LOUDNESS_LUFS = -26;
/** At 48 kHz, 8 s is a whole number of 1024-sample AAC frames, so decoding adds no samples. */
export const LOOP_UNIT_SEC = 8;

/** Phone speakers reproduce little below this frequency. */
export const PHONE_CUTOFF_HZ = 300;

export type BellId = (typeof BELL_IDS)[number];
export type SoundId = (typeof SOUND_IDS)[number];
