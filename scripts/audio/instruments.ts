import type { Instrument } from './dsp/modal';

// The first four modes of the bowls and the bell have the ratios and decay times of real
// instruments. The short upper modes add the brightness of the attack.

export const LARGE_BOWL: Instrument = {
  fundamentalHz: 185,
  modes: [
    { ratio: 1, gain: 0.85, t60Sec: 64, beatHz: 0.55 },
    { ratio: 2.82, gain: 1, t60Sec: 37, beatHz: 1.3 },
    { ratio: 5.41, gain: 0.5, t60Sec: 24, beatHz: 2.2 },
    { ratio: 8.66, gain: 0.28, t60Sec: 6, beatHz: 3.4 },
    { ratio: 12.5, gain: 0.14, t60Sec: 3.2, beatHz: 4.6 },
    { ratio: 16.9, gain: 0.07, t60Sec: 1.6, beatHz: 6.1 },
  ],
};

export const SMALL_BOWL: Instrument = {
  fundamentalHz: 318,
  modes: [
    { ratio: 1, gain: 1, t60Sec: 45, beatHz: 0.9 },
    { ratio: 2.81, gain: 0.75, t60Sec: 33, beatHz: 2.1 },
    { ratio: 5.17, gain: 0.3, t60Sec: 24, beatHz: 3.2 },
    { ratio: 8.08, gain: 0.16, t60Sec: 10, beatHz: 4.3 },
    { ratio: 11.5, gain: 0.08, t60Sec: 3, beatHz: 5.5 },
    { ratio: 15.3, gain: 0.04, t60Sec: 1.4, beatHz: 7 },
  ],
};

export const TEMPLE_BELL: Instrument = {
  fundamentalHz: 810,
  modes: [
    { ratio: 1, gain: 1, t60Sec: 41, beatHz: 1.4 },
    { ratio: 1.7, gain: 0.5, t60Sec: 12, beatHz: 2.6 },
    { ratio: 1.86, gain: 0.3, t60Sec: 6, beatHz: 1.9 },
    { ratio: 2.36, gain: 0.36, t60Sec: 7, beatHz: 3.5 },
    { ratio: 3.42, gain: 0.18, t60Sec: 2.6, beatHz: 4.4 },
    { ratio: 4.71, gain: 0.1, t60Sec: 1.2, beatHz: 5.8 },
  ],
};

/** A metal bar, with the mode ratios of a beam that is free at both ends. */
export const CHIME_BAR: Instrument = {
  fundamentalHz: 1175,
  modes: [
    { ratio: 1, gain: 1, t60Sec: 22, beatHz: 2.4 },
    { ratio: 2.756, gain: 0.3, t60Sec: 6, beatHz: 3.8 },
    { ratio: 5.404, gain: 0.12, t60Sec: 1.5, beatHz: 5 },
  ],
};
