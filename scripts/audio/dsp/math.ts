export const TWO_PI = 2 * Math.PI;

export type Range = readonly [min: number, max: number];

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(Math.max(gain, 1e-10));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns a raised-cosine ramp: 0 for fraction <= 0, 1 for fraction >= 1. */
export function getRamp(fraction: number): number {
  if (fraction <= 0) return 0;
  if (fraction >= 1) return 1;
  return 0.5 - 0.5 * Math.cos(Math.PI * fraction);
}

/** Returns the amplitude of an exponential decay that loses 60 dB every t60Sec. */
export function getDecay(timeSec: number, t60Sec: number): number {
  return Math.exp((-Math.log(1000) * timeSec) / t60Sec);
}

/** Returns value modulo length, in the range [0, length) for negative values too. */
export function wrapValue(value: number, length: number): number {
  return ((value % length) + length) % length;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value that the given fraction of values lies below. */
export function getPercentile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((left, right) => left - right);
  return sorted[Math.floor(sorted.length * fraction)] ?? 0;
}

/** Interpolates linearly between equally spaced points. position is a fractional index. */
export function interpolatePoints(points: readonly number[], position: number): number {
  const clamped = Math.min(Math.max(position, 0), points.length - 1);
  const index = Math.floor(clamped);
  const start = points[index] ?? 0;
  return interpolateLinear(start, points[index + 1] ?? start, clamped - index);
}
