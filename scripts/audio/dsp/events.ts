import type { GrainSource } from './grains';
import { getSum, interpolateLinear, type Range } from './math';
import type { Random } from './random';
import type { Curve } from './signal';
import { createStereo, mixStereo, type Stereo } from './stereo';

export interface Scatter {
  source: GrainSource;
  ratePerSec: number;
  /** Distance of the farthest grain over the nearest. A larger value makes near grains stand out. */
  distanceRatio: number;
  /** Multiplier of ratePerSec over time. */
  getDensity?: Curve;
  pan?: Range;
}

const MAX_VARIANT_COUNT = 3000;
const DENSITY_STEP_SEC = 0.002;

/** Returns the times of a Poisson process whose rate varies with time. */
export function drawPoissonTimes(durationSec: number, getRate: Curve, random: Random): number[] {
  const drawThreshold = (): number => -Math.log(1 - random.drawUniform());
  const timesSec: number[] = [];
  let remainder = drawThreshold();
  for (let stepSec = 0; stepSec < durationSec; stepSec += DENSITY_STEP_SEC) {
    remainder -= getRate(stepSec) * DENSITY_STEP_SEC;
    while (remainder <= 0) {
      timesSec.push(stepSec + random.drawUniform(0, DENSITY_STEP_SEC));
      remainder += drawThreshold();
    }
  }
  return timesSec;
}

/** Returns times from 0 with gaps near gapSec, scaled so that the last gap ends at the loop join. */
export function drawSpacedTimes(durationSec: number, gapSec: Range, random: Random): number[] {
  const eventCount = Math.max(1, Math.round(durationSec / (getSum(gapSec) / 2)));
  const gapsSec = Array.from({ length: eventCount }, () => random.drawUniform(...gapSec));
  const scale = durationSec / getSum(gapsSec);
  return gapsSec.map((_, index) => getSum(gapsSec.slice(0, index)) * scale);
}

/** Scatters grains at random times, evenly over the area of a ring around the listener. */
export function scatterGrains(durationSec: number, scatter: Scatter, random: Random): Stereo {
  const { source, ratePerSec, distanceRatio, getDensity = () => 1, pan = [-0.9, 0.9] } = scatter;
  const getRate: Curve = (timeSec) => ratePerSec * getDensity(timeSec);
  const timesSec = drawPoissonTimes(durationSec, getRate, random);
  const variantCount = Math.min(timesSec.length, MAX_VARIANT_COUNT);
  const variants = Array.from({ length: variantCount }, () => source(random));

  const output = createStereo(durationSec);
  for (const startSec of timesSec) {
    const distance = Math.sqrt(interpolateLinear(1, distanceRatio ** 2, random.drawUniform()));
    const placement = { startSec, gain: 1 / distance, pan: random.drawUniform(...pan) };
    mixStereo(output, random.drawItem(variants), placement);
  }
  return output;
}
