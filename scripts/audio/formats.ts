// Delivery formats, shared by the generators and the check.

export { SAMPLE_RATE_HZ as CUE_SAMPLE_RATE } from '../../domain/sessionTrack';

export const BELL_DURATION_SEC = 12;
export const INTERVAL_BELL_DURATION_SEC = 8;

/** Loudness of every loop after its gainDb. */
export const SOUND_LOUDNESS_LUFS = -26;
/** At 48 kHz, 8 s is a whole number of 1024-sample AAC frames, so decoding adds no samples. */
export const LOOP_UNIT_SEC = 8;

/** Phone speakers reproduce little below this frequency. */
export const PHONE_CUTOFF_HZ = 300;
