import { getRamp } from './math';
import type { Random } from './random';

/** Synthesis rate in Hz. Cues are resampled to their own rate when they are written. */
export const SAMPLE_RATE = 48000;

export type Signal = Float32Array;

/** A value that varies with time, such as a gain or a frequency. */
export type Curve = (timeSec: number) => number;

export function convertToSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

/** Samples getSample in time order, so it may keep state such as an oscillator phase. */
export function createSignal(durationSec: number, getSample?: Curve): Signal {
  const signal = new Float32Array(convertToSampleCount(durationSec));
  if (getSample) {
    for (let index = 0; index < signal.length; index += 1) {
      signal[index] = getSample(index / SAMPLE_RATE);
    }
  }
  return signal;
}

export function createNoise(durationSec: number, random: Random): Signal {
  return createSignal(durationSec, () => random.drawUniform(-1, 1));
}

/** Adds source to target from startSec on. Samples past the end of target wrap to its start. */
export function mixSignal(target: Signal, source: Signal, gain = 1, startSec = 0): void {
  let targetIndex = convertToSampleCount(startSec) % target.length;
  if (targetIndex < 0) targetIndex += target.length;
  for (let index = 0; index < source.length; index += 1) {
    target[targetIndex] = (target[targetIndex] ?? 0) + gain * (source[index] ?? 0);
    targetIndex = targetIndex + 1 === target.length ? 0 : targetIndex + 1;
  }
}

export function applyEnvelope(signal: Signal, getGain: Curve): Signal {
  const output = new Float32Array(signal.length);
  for (let index = 0; index < signal.length; index += 1) {
    output[index] = (signal[index] ?? 0) * getGain(index / SAMPLE_RATE);
  }
  return output;
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

/** Applies raised-cosine fades, so that the first and last samples are zero. */
export function applyFades(signal: Signal, fadeInSec: number, fadeOutSec: number): Signal {
  const endSec = (signal.length - 1) / SAMPLE_RATE;
  return applyEnvelope(
    signal,
    (timeSec) => getRamp(timeSec / fadeInSec) * getRamp((endSec - timeSec) / fadeOutSec),
  );
}

export function getRms(signal: Signal): number {
  let energy = 0;
  for (let index = 0; index < signal.length; index += 1) energy += (signal[index] ?? 0) ** 2;
  return Math.sqrt(energy / signal.length);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the RMS of each whole, non-overlapping window of windowSec. */
export function getWindowedRms(signal: Signal, windowSec: number): number[] {
  const windowSize = convertToSampleCount(windowSec);
  return Array.from({ length: Math.floor(signal.length / windowSize) }, (_, index) =>
    getRms(signal.subarray(index * windowSize, (index + 1) * windowSize)),
  );
}
