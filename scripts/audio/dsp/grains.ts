import { filterSignal } from './filters';
import { getDecay, getRamp, TWO_PI, type Range } from './math';
import type { Random } from './random';
import { createSignal, getPeak, SAMPLE_RATE, scaleSignal, type Signal } from './signal';

/** Renders one short sound event with a peak of about 1. Every call gives a new variant. */
export type GrainSource = (random: Random) => Signal;

export interface Impact {
  frequencyHz: Range;
  q: Range;
  t60Sec: Range;
}

/** A noise burst through a resonance: a drop on a leaf, a crackle, a pebble. */
export function createImpactSource(impact: Impact): GrainSource {
  return (random) => {
    const frequencyHz = random.drawLogUniform(...impact.frequencyHz);
    const q = random.drawLogUniform(...impact.q);
    const t60Sec = random.drawLogUniform(...impact.t60Sec);
    const resonanceT60Sec = (Math.log(1000) * q) / (Math.PI * frequencyHz);
    const burst = createSignal(
      t60Sec + resonanceT60Sec,
      (timeSec) => random.drawUniform(-1, 1) * getDecay(timeSec, t60Sec),
    );
    const grain = filterSignal(burst, { type: 'bandpass', frequencyHz, q });
    return scaleSignal(grain, 1 / getPeak(grain));
  };
}

/** Relative pitch rise per decay time constant. It is larger for bubbles near the surface. */
const BUBBLE_RISE: Range = [0.01, 0.13];

/** An air bubble in water: a damped sinusoid whose pitch rises as it nears the surface. */
export function createBubbleSource(frequencyHz: Range): GrainSource {
  return (random) => {
    const startHz = random.drawLogUniform(...frequencyHz);
    // Thermal and radiative losses, in 1/s.
    const decayRate = 0.043 * startHz + 0.0014 * startHz ** 1.5;
    const t60Sec = Math.log(1000) / decayRate;
    const riseRate = random.drawUniform(...BUBBLE_RISE) * decayRate;
    let phase = 0;
    return createSignal(t60Sec, (timeSec) => {
      phase += (TWO_PI * startHz * (1 + riseRate * timeSec)) / SAMPLE_RATE;
      return Math.sin(phase) * getRamp(timeSec * startHz) * getDecay(timeSec, t60Sec);
    });
  };
}
