import { convertDbToGain } from '../dsp/math';
import { scaleSignal, type Signal } from '../dsp/signal';
import { pipeToFfmpeg } from '../io/ffmpeg';

export const NARRATION_LOUDNESS_LUFS = -19;

/** Holds peaks at -2.5 dBFS, which leaves room for resampling and AAC overshoot. */
export const LIMITER_FILTER = 'alimiter=limit=0.75:level=false:latency=true';

function measureLufs(signal: Signal): number {
  const { stderr } = pipeToFfmpeg([signal], ['-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  return Number(/I:\s+(\S+) LUFS/.exec(stderr)?.[1]);
}

export function normalizeLoudness(signal: Signal): Signal {
  return scaleSignal(signal, convertDbToGain(NARRATION_LOUDNESS_LUFS - measureLufs(signal)));
}
