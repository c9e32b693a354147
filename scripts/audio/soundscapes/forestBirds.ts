import { drawSpacedTimes } from '../dsp/events';
import { filterSignal } from '../dsp/filters';
import { convertDbToGain, type Range } from '../dsp/math';
import { createDrift } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { createStereo, mixLayers, mixStereo, type Stereo } from '../dsp/stereo';
import { renderPhrase } from '../dsp/syllable';
import { renderBed, type Bed } from './bed';
import {
  composeCardinalSong,
  composeChickadeeSong,
  composeChipCalls,
  composeDoveSong,
  composeRobinSong,
  composeThrushSong,
  composeWarblerSong,
  composeWrenSong,
  type Song,
} from './birdSongs';

interface Bird {
  song: Song;
  /** Time from the start of one song to the start of the next. */
  gapSec: Range;
  levelDb: number;
  pan: number;
}

const NEAR_BIRDS: Bird[] = [
  { song: composeThrushSong, gapSec: [4.5, 8], levelDb: -2.5, pan: -0.35 },
  { song: composeWrenSong, gapSec: [7, 13], levelDb: -3, pan: 0.55 },
  { song: composeRobinSong, gapSec: [11, 19], levelDb: -5, pan: 0.15 },
  { song: composeWarblerSong, gapSec: [12, 21], levelDb: -5, pan: -0.7 },
  { song: composeChickadeeSong, gapSec: [9, 17], levelDb: -8, pan: 0.75 },
  { song: composeChipCalls, gapSec: [4, 12], levelDb: -11, pan: -0.1 },
];

const FAR_BIRDS: Bird[] = [
  { song: composeCardinalSong, gapSec: [8, 14], levelDb: 0, pan: -0.6 },
  { song: composeThrushSong, gapSec: [5, 10], levelDb: -2, pan: 0.7 },
  { song: composeRobinSong, gapSec: [6, 11], levelDb: -6, pan: -0.85 },
  { song: composeWrenSong, gapSec: [8, 15], levelDb: -6, pan: -0.2 },
  { song: composeChickadeeSong, gapSec: [8, 16], levelDb: -6, pan: -0.5 },
  { song: composeWarblerSong, gapSec: [8, 15], levelDb: -3, pan: 0.4 },
  { song: composeDoveSong, gapSec: [15, 26], levelDb: -7, pan: 0.3 },
];

const FOREST_AIR: Bed = {
  octaveLevelsDb: [-9, -4, -1, 0, 0, -2, -4, -9, -22],
  fluctuations: [
    { rateHz: 0.11, depthDb: 3 },
    { rateHz: 0.8, depthDb: 1 },
  ],
};

/** A bird is silent while its activity drift is below this value, so it sings in bouts. */
const REST_THRESHOLD = -0.5;

function renderBirds(durationSec: number, birds: Bird[], cutoffHz: number, random: Random): Stereo {
  const output = createStereo(durationSec);
  for (const { song, gapSec, levelDb, pan } of birds) {
    const pitchRatio = random.drawUniform(0.94, 1.06);
    const getActivity = createDrift(durationSec, 0.08, random);
    const getMovement = createDrift(durationSec, 0.04, random);
    const offsetSec = random.drawUniform(0, durationSec);
    for (const timeSec of drawSpacedTimes(durationSec, gapSec, random)) {
      if (getActivity(timeSec) < REST_THRESHOLD) continue;
      const phrase = renderPhrase(song(random), pitchRatio, random);
      mixStereo(output, filterSignal(phrase, { type: 'lowpass', frequencyHz: cutoffHz }), {
        startSec: offsetSec + timeSec,
        gain: convertDbToGain(levelDb + random.drawUniform(-4, 0)),
        pan: pan + 0.15 * getMovement(timeSec),
      });
    }
  }
  return output;
}

export function renderForestBirds(durationSec: number, random: Random): Stereo {
  const near = renderBirds(durationSec, NEAR_BIRDS, 10000, random);
  const far = renderBirds(durationSec, FAR_BIRDS, 4800, random);
  return mixLayers([
    { stereo: addReverb(near, { t60Sec: 1.4, dampingHz: 6000, wetDb: -7 }, random), levelDb: 0 },
    { stereo: addReverb(far, { t60Sec: 2, dampingHz: 4000, wetDb: 1 }, random), levelDb: -7 },
    { stereo: renderBed(durationSec, FOREST_AIR, random), levelDb: -14 },
  ]);
}
