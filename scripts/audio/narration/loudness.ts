import { convertDbToGain } from '../dsp/math';
import { scaleSignal, type Signal } from '../dsp/signal';
import { measureSignalLoudness } from '../io/loudness';

export const NARRATION_LOUDNESS_LUFS = -19;

/** Holds peaks at -4 dBFS, because AAC encoding can raise a peak by more than 2 dB. */
export const LIMITER_FILTER = 'alimiter=limit=0.63:level=false:latency=true';

export function normalizeLoudness(signal: Signal): Signal {
  const gainDb = NARRATION_LOUDNESS_LUFS - measureSignalLoudness([signal]);
  return scaleSignal(signal, convertDbToGain(gainDb));
}
