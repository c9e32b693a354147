import { createColoredNoise } from '../dsp/coloredNoise';
import type { Random } from '../dsp/random';
import type { Stereo } from '../dsp/stereo';

/** The top octave is rolled off, because it is fatiguing on headphones. */
const WHITE_ROLL_OFF_HZ = 9000;
/** The spectrum is flat below this, which leaves enough above the cutoff of a phone speaker. */
const BROWN_CORNER_HZ = 180;

export function renderWhiteNoise(durationSec: number, random: Random): Stereo {
  return createColoredNoise(
    durationSec,
    (frequencyHz) => 1 / Math.hypot(1, (frequencyHz / WHITE_ROLL_OFF_HZ) ** 2),
    random,
  );
}

export function renderBrownNoise(durationSec: number, random: Random): Stereo {
  return createColoredNoise(
    durationSec,
    (frequencyHz) => 1 / Math.hypot(1, frequencyHz / BROWN_CORNER_HZ),
    random,
  );
}
