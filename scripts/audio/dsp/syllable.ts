import { getRamp, interpolatePoints, TWO_PI } from './math';
import { createDrift } from './modulation';
import type { Random } from './random';
import { createSignal, mixSignal, SAMPLE_RATE, type Signal } from './signal';

/** One unbroken sound of an animal's call. */
export interface Syllable {
  /** Pitch at equally spaced times. */
  contourHz: readonly number[];
  durationSec: number;
  /** Silence that follows the syllable. */
  gapSec: number;
  gain?: number;
  /** Rapid frequency modulation, heard as a buzz or a warble. */
  vibrato?: { rateHz: number; depthHz: number };
}

const ATTACK_FRACTION = 0.25;
const RELEASE_FRACTION = 0.4;
const SECOND_HARMONIC_GAIN = 0.05;
const THIRD_HARMONIC_GAIN = 0.012;
/** Time constant that rounds the corners of the pitch contour. */
const GLIDE_SEC = 0.004;

function renderSyllable(syllable: Syllable, pitchRatio: number, random: Random): Signal {
  const { contourHz, durationSec, vibrato = { rateHz: 0, depthHz: 0 } } = syllable;
  // Without irregularity in pitch and level, a call sounds like a signal generator.
  const getJitter = createDrift(durationSec, 90, random);
  const getShimmer = createDrift(durationSec, 45, random);
  let pitchHz = interpolatePoints(contourHz, 0);
  let phase = 0;
  return createSignal(durationSec, (timeSec) => {
    const fraction = timeSec / durationSec;
    const targetHz = interpolatePoints(contourHz, fraction * (contourHz.length - 1));
    pitchHz += (targetHz - pitchHz) / (GLIDE_SEC * SAMPLE_RATE);
    const vibratoHz = vibrato.depthHz * Math.sin(TWO_PI * vibrato.rateHz * timeSec);
    const frequencyHz = (pitchHz + vibratoHz) * pitchRatio * (1 + 0.006 * getJitter(timeSec));
    phase += (TWO_PI * frequencyHz) / SAMPLE_RATE;
    const envelope =
      getRamp(fraction / ATTACK_FRACTION) * getRamp((1 - fraction) / RELEASE_FRACTION);
    const wave =
      Math.sin(phase) +
      SECOND_HARMONIC_GAIN * Math.sin(2 * phase) +
      THIRD_HARMONIC_GAIN * Math.sin(3 * phase);
    return wave * envelope * (1 + 0.22 * getShimmer(timeSec));
  });
}

/** Renders syllables in sequence, transposed by pitchRatio, with small variations in each. */
export function renderPhrase(
  syllables: readonly Syllable[],
  pitchRatio: number,
  random: Random,
): Signal {
  let endSec = 0;
  const parts = syllables.map((syllable) => {
    const startSec = endSec;
    endSec += syllable.durationSec + syllable.gapSec * random.drawUniform(0.92, 1.08);
    const signal = renderSyllable(syllable, pitchRatio * random.drawNormal(1, 0.004), random);
    return { startSec, signal, gain: (syllable.gain ?? 1) * random.drawUniform(0.82, 1) };
  });
  const phrase = createSignal(endSec);
  for (const { startSec, signal, gain } of parts) mixSignal(phrase, signal, gain, startSec);
  return phrase;
}

/** Repeats motif count times, with the gain rising from startGain to 1 over the first half. */
export function repeatMotif(motif: readonly Syllable[], count: number, startGain = 1): Syllable[] {
  return Array.from({ length: count }, (_, index) => {
    const gain = interpolatePoints([startGain, 1], (2 * index) / count);
    return motif.map((syllable) => ({ ...syllable, gain: (syllable.gain ?? 1) * gain }));
  }).flat();
}
