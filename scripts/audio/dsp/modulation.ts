import { convertDbToGain, getRamp, interpolateLinear, wrapValue } from './math';
import type { Random } from './random';
import type { Curve } from './signal';

/** Returns a smooth random curve in [-1, 1] with about rateHz turning points a second. */
export function createDrift(periodSec: number, rateHz: number, random: Random): Curve {
  const pointCount = Math.max(2, Math.round(periodSec * rateHz));
  const points = Array.from({ length: pointCount }, () => random.drawUniform(-1, 1));
  const offset = random.drawUniform();
  return (timeSec) => {
    const position = wrapValue((timeSec / periodSec) * pointCount + offset, pointCount);
    const index = Math.floor(position);
    const fraction = position - index;
    const smoothStep = fraction * fraction * (3 - 2 * fraction);
    return interpolateLinear(points[index] ?? 0, points[(index + 1) % pointCount] ?? 0, smoothStep);
  };
}

export interface Fluctuation {
  rateHz: number;
  /** Largest deviation from unit gain, in either direction. */
  depthDb: number;
}

/** Returns a periodic gain curve that is the product of independent random fluctuations. */
export function createFluctuation(
  periodSec: number,
  fluctuations: readonly Fluctuation[],
  random: Random,
): Curve {
  const drifts = fluctuations.map(({ rateHz, depthDb }) => ({
    getDrift: createDrift(periodSec, rateHz, random),
    depthDb,
  }));
  return (timeSec) => {
    let levelDb = 0;
    for (const { getDrift, depthDb } of drifts) levelDb += depthDb * getDrift(timeSec);
    return convertDbToGain(levelDb);
  };
}

/** Returns an envelope that rises to 1 over attackSec and falls by 1/e every decaySec after it. */
export function createSwell(attackSec: number, decaySec: number): Curve {
  return (timeSec) =>
    timeSec < attackSec ? getRamp(timeSec / attackSec) : Math.exp((attackSec - timeSec) / decaySec);
}
