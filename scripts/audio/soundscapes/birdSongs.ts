import type { Random } from '../dsp/random';
import { repeatMotif, type Syllable } from '../dsp/syllable';

/** Composes one rendition of a species' song. */
export type Song = (random: Random) => Syllable[];

const THRUSH_NOTES_HZ = [1960, 2200, 2620, 2940, 3300, 3520, 3920];

/** Soft low notes, a fluted phrase of leaps, then a high trill. */
export const composeThrushSong: Song = (random) => {
  const opening = { contourHz: [1650, 1750, 1600], durationSec: 0.04, gapSec: 0.06, gain: 0.15 };
  const flutedNotes = Array.from({ length: random.drawInteger(3, 5) }, (): Syllable => {
    const noteHz = random.drawItem(THRUSH_NOTES_HZ);
    return {
      contourHz: [noteHz * random.drawUniform(0.9, 1.08), noteHz, noteHz, noteHz * 0.985],
      durationSec: random.drawUniform(0.07, 0.19),
      gapSec: 0.018,
      vibrato: { rateHz: 58, depthHz: random.drawItem([0, 0, 140]) },
    };
  });
  const trillHz = random.drawUniform(3900, 6200);
  const trill = [
    { contourHz: [trillHz * 1.18, trillHz], durationSec: 0.018, gapSec: 0.005, gain: 0.45 },
    { contourHz: [trillHz * 0.8, trillHz * 0.86], durationSec: 0.016, gapSec: 0.008, gain: 0.35 },
  ];
  return [
    ...repeatMotif([opening], random.drawInteger(2, 3)),
    ...flutedNotes,
    ...repeatMotif(trill, random.drawInteger(6, 11), 0.6),
  ];
};

const WREN_MOTIFS: Syllable[][] = [
  [
    { contourHz: [4700, 3900, 3500], durationSec: 0.06, gapSec: 0.02, gain: 0.7 },
    { contourHz: [2400, 3000, 3300, 3200], durationSec: 0.085, gapSec: 0.022 },
    { contourHz: [3700, 2600, 2250], durationSec: 0.06, gapSec: 0.06, gain: 0.8 },
  ],
  [
    { contourHz: [2300, 2900, 4300], durationSec: 0.08, gapSec: 0.025 },
    { contourHz: [4100, 3100, 2700, 2600], durationSec: 0.11, gapSec: 0.07, gain: 0.85 },
  ],
];

/** A rolling motif of two or three syllables, repeated. */
export const composeWrenSong: Song = (random) =>
  repeatMotif(random.drawItem(WREN_MOTIFS), random.drawInteger(3, 5), 0.65);

/** Long rising whistles, then a run of falling slurs. */
export const composeCardinalSong: Song = (random) => {
  const whistle = { contourHz: [1900, 2300, 3000, 4100], durationSec: 0.24, gapSec: 0.17 };
  const slur = {
    contourHz: [3500, 2500, 2000, 1700, 1550],
    durationSec: random.drawUniform(0.15, 0.21),
    gapSec: 0.11,
  };
  return [
    ...repeatMotif([whistle], random.drawInteger(0, 3), 0.5),
    ...repeatMotif([slur], random.drawInteger(4, 8), 0.6),
  ];
};

/** Two clear whistles, the second about a tone lower. */
export const composeChickadeeSong: Song = () => [
  { contourHz: [4080, 3980, 3900, 3850], durationSec: 0.36, gapSec: 0.11 },
  { contourHz: [3440, 3420, 3400], durationSec: 0.2, gapSec: 0.004, gain: 0.85 },
  { contourHz: [3410, 3400, 3380], durationSec: 0.19, gapSec: 0.05, gain: 0.7 },
];

const ROBIN_CONTOURS_HZ = [
  [2150, 2750, 2300, 2900, 3050],
  [3000, 2500, 2850, 2200, 2050],
  [2300, 2350, 3150, 2600, 2650],
  [2700, 3300, 3200, 2300, 2750],
  [2050, 2500, 2100, 2550, 2150],
];

/** A carol of rising and falling warbles in no fixed order. */
export const composeRobinSong: Song = (random) =>
  Array.from({ length: random.drawInteger(4, 9) }, () => ({
    contourHz: random.drawItem(ROBIN_CONTOURS_HZ),
    durationSec: random.drawUniform(0.2, 0.3),
    gapSec: random.drawUniform(0.13, 0.24),
    gain: random.drawUniform(0.6, 1),
    vibrato: { rateHz: 75, depthHz: random.drawUniform(20, 150) },
  }));

/** A cascade of short notes that falls in pitch and slows. */
export const composeWarblerSong: Song = (random) => {
  const noteCount = random.drawInteger(12, 18);
  return Array.from({ length: noteCount }, (_, index) => {
    const fraction = index / (noteCount - 1);
    const noteHz = 5700 - 2500 * fraction + random.drawUniform(-180, 180);
    return {
      contourHz: [noteHz * 0.88, noteHz * 1.1, noteHz, noteHz * 0.8],
      durationSec: 0.06 + 0.07 * fraction,
      gapSec: 0.05 + 0.025 * fraction,
      gain: 0.3 + 0.7 * Math.sin(Math.PI * (0.1 + 0.7 * fraction)),
    };
  });
};

/** A low coo that breaks upward, then level coos. */
export const composeDoveSong: Song = (random) => [
  { contourHz: [450, 470, 480], durationSec: 0.3, gapSec: 0.01, gain: 0.6 },
  { contourHz: [600, 690, 640, 540, 500], durationSec: 0.62, gapSec: 0.42 },
  ...repeatMotif(
    [{ contourHz: [480, 520, 510, 490], durationSec: 0.52, gapSec: 0.36, gain: 0.75 }],
    random.drawInteger(2, 3),
  ),
];

/** Brief contact calls. */
export const composeChipCalls: Song = (random) =>
  Array.from({ length: random.drawInteger(1, 4) }, () => ({
    contourHz: [5600, 7400, 6900, 5200],
    durationSec: random.drawUniform(0.025, 0.05),
    gapSec: random.drawUniform(0.12, 0.5),
  }));
