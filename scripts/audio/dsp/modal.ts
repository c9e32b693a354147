import { filterSignal } from './filters';
import { getDecay, TWO_PI } from './math';
import type { Random } from './random';
import {
  applyEnvelope,
  createNoise,
  createSignal,
  mixSignal,
  SAMPLE_RATE,
  type Signal,
} from './signal';

export interface Mode {
  /** Frequency as a multiple of the fundamental. */
  ratio: number;
  gain: number;
  t60Sec: number;
  /** Detuning between the two halves of the mode, heard as beating at this rate. */
  beatHz: number;
}

export interface Instrument {
  fundamentalHz: number;
  modes: Mode[];
}

export interface Strike {
  durationSec: number;
  /** Modes above this frequency are excited less. A softer mallet has a lower value. */
  malletCutoffHz: number;
}

const DETUNED_HALF_GAIN = 0.42;
const MALLET_DURATION_SEC = 0.08;
const MALLET_GAIN = 0.9;

/** Returns a unit sinusoid that loses 60 dB every t60Sec, computed by recurrence. */
export function renderDampedSine(frequencyHz: number, t60Sec: number, durationSec: number): Signal {
  const angle = (TWO_PI * frequencyHz) / SAMPLE_RATE;
  const radius = getDecay(1 / SAMPLE_RATE, t60Sec);
  const feedback = 2 * radius * Math.cos(angle);
  const signal = createSignal(durationSec);
  let current = 0;
  let next = radius * Math.sin(angle);
  for (let index = 0; index < signal.length; index += 1) {
    signal[index] = current;
    const following = feedback * next - radius * radius * current;
    current = next;
    next = following;
  }
  return signal;
}

function renderMalletTransient(malletCutoffHz: number, random: Random): Signal {
  const burst = applyEnvelope(createNoise(MALLET_DURATION_SEC, random), (timeSec) =>
    getDecay(timeSec, MALLET_DURATION_SEC),
  );
  return filterSignal(burst, { type: 'bandpass', frequencyHz: malletCutoffHz / 2, q: 1.2 });
}

/** Renders one strike by modal synthesis. The caller fades the result. */
export function renderStrike(instrument: Instrument, strike: Strike, random: Random): Signal {
  const { durationSec, malletCutoffHz } = strike;
  const output = createSignal(durationSec);
  for (const { ratio, gain, t60Sec, beatHz } of instrument.modes) {
    const frequencyHz = instrument.fundamentalHz * ratio;
    const excitation = gain / (1 + (frequencyHz / malletCutoffHz) ** 2);
    const detunedHz = frequencyHz + beatHz * random.drawUniform(0.9, 1.1);
    const detunedGain = excitation * DETUNED_HALF_GAIN * random.drawUniform(0.8, 1.2);
    mixSignal(output, renderDampedSine(frequencyHz, t60Sec, durationSec), excitation);
    mixSignal(output, renderDampedSine(detunedHz, t60Sec * 0.9, durationSec), detunedGain);
  }
  mixSignal(output, renderMalletTransient(malletCutoffHz, random), MALLET_GAIN);
  return output;
}
