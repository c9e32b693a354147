import { BELL_IDS, type BellId } from '../../../domain/sessionPlan';
import { renderStrike, type Instrument } from '../dsp/modal';
import { Random } from '../dsp/random';
import { applyFades } from '../dsp/signal';
import { BELL_DURATION_SEC, INTERVAL_BELL_DURATION_SEC } from '../formats';
import { CHIME_BAR, LARGE_BOWL, SMALL_BOWL, TEMPLE_BELL } from '../instruments';
import type { Cue } from './cue';

interface Bell {
  instrument: Instrument;
  malletCutoffHz: number;
  levelDb: number;
}

// Higher bells are set lower, because the ear and phone speakers both favor their range.
const BELLS: Record<BellId, Bell> = {
  'singing-bowl': { instrument: SMALL_BOWL, malletCutoffHz: 2600, levelDb: -16.5 },
  'deep-bowl': { instrument: LARGE_BOWL, malletCutoffHz: 1900, levelDb: -17 },
  'temple-bell': { instrument: TEMPLE_BELL, malletCutoffHz: 3000, levelDb: -16.5 },
  chime: { instrument: CHIME_BAR, malletCutoffHz: 4200, levelDb: -17.5 },
};

const VARIANTS = [
  { suffix: '', durationSec: BELL_DURATION_SEC, cutoffScale: 1, offsetDb: 0, attackSec: 0.003 },
  {
    suffix: '-interval',
    durationSec: INTERVAL_BELL_DURATION_SEC,
    cutoffScale: 0.5,
    offsetDb: -7,
    attackSec: 0.009,
  },
];

/** The instruments ring longer than the files, so most of each file is a gradual fade. */
const FADE_OUT_FRACTION = 0.75;

export function renderBells(): Cue[] {
  return BELL_IDS.flatMap((bellId) =>
    VARIANTS.map(({ suffix, durationSec, cutoffScale, offsetDb, attackSec }) => {
      const { instrument, malletCutoffHz, levelDb } = BELLS[bellId];
      const strike = { durationSec, malletCutoffHz: malletCutoffHz * cutoffScale };
      const signal = renderStrike(instrument, strike, new Random(bellId));
      return {
        name: `bell-${bellId}${suffix}`,
        signal: applyFades(signal, attackSec, durationSec * FADE_OUT_FRACTION),
        levelDb: levelDb + offsetDb,
      };
    }),
  );
}
