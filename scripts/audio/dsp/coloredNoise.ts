import { applyInverseFft, createComplexArray } from './fft';
import { convertDbToGain, getRamp, interpolatePoints } from './math';
import type { Random } from './random';
import { createSignal, SAMPLE_RATE } from './signal';
import { applyStereoEnvelope, createStereo, mixStereo, type Stereo } from './stereo';

/** Amplitude spectral density as a function of frequency. */
export type Spectrum = (frequencyHz: number) => number;

// The hop is one AAC frame, so it divides every loop length and the last frame wraps exactly.
const HOP_SIZE = 1024;
const FRAME_SIZE = 2 * HOP_SIZE;
const LOWEST_OCTAVE_HZ = 62.5;
const SUBSONIC_CUTOFF_HZ = 55;

/**
 * Returns the spectrum with the given power in the nine octave bands at 63, 125, 250, 500, 1k, 2k,
 * 4k, 8k and 16k Hz. Equal levels give pink noise.
 */
export function createOctaveSpectrum(levelsDb: readonly number[]): Spectrum {
  return (frequencyHz) => {
    const levelDb = interpolatePoints(levelsDb, Math.log2(frequencyHz / LOWEST_OCTAVE_HZ));
    return convertDbToGain(levelDb) / Math.sqrt(frequencyHz);
  };
}

/** Returns loopable noise with unit RMS and uncorrelated channels, by overlap-add of random frames. */
export function createColoredNoise(
  durationSec: number,
  spectrum: Spectrum,
  random: Random,
): Stereo {
  const binGains = Array.from({ length: FRAME_SIZE }, (_, bin) => {
    const frequencyHz = (Math.min(bin, FRAME_SIZE - bin) * SAMPLE_RATE) / FRAME_SIZE;
    return bin === 0 ? 0 : spectrum(frequencyHz) * getRamp(frequencyHz / SUBSONIC_CUTOFF_HZ);
  });
  // A uniform value in [-1, 1) has a variance of 1/3.
  const gain = Math.sqrt(3) / Math.hypot(...binGains);
  const frameSec = FRAME_SIZE / SAMPLE_RATE;
  const window = createSignal(frameSec, (timeSec) => Math.sin((Math.PI * timeSec) / frameSec));
  const getWindowGain = (timeSec: number): number => window[Math.round(timeSec * SAMPLE_RATE)] ?? 0;

  const output = createStereo(durationSec);
  const frame = createComplexArray(FRAME_SIZE);
  for (let offset = 0; offset < output[0].length; offset += HOP_SIZE) {
    binGains.forEach((binGain, bin) => {
      frame.real[bin] = binGain * random.drawUniform(-1, 1);
      frame.imaginary[bin] = binGain * random.drawUniform(-1, 1);
    });
    applyInverseFft(frame);
    const windowed = applyStereoEnvelope([frame.real, frame.imaginary], getWindowGain);
    mixStereo(output, windowed, { startSec: offset / SAMPLE_RATE, gain });
  }
  return output;
}
