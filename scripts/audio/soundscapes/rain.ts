import { drawSpacedTimes, scatterGrains, type Scatter } from '../dsp/events';
import { createBubbleSource, createImpactSource } from '../dsp/grains';
import type { Range } from '../dsp/math';
import { createFluctuation } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { createStereo, mixLayers, mixStereo, type Stereo } from '../dsp/stereo';
import { renderBed, type Bed } from './bed';

const DISTANT_RAIN: Bed = {
  octaveLevelsDb: [-13, -6, -3, -4, -2, 1, -2, -10, -22],
  fluctuations: [
    { rateHz: 0.12, depthDb: 1.3 },
    { rateHz: 0.9, depthDb: 0.6 },
  ],
};

const CANOPY_DROPS: Scatter = {
  source: createImpactSource({ frequencyHz: [1300, 4600], q: [1, 3.5], t60Sec: [0.003, 0.014] }),
  ratePerSec: 900,
  distanceRatio: 5,
};

const LEAF_DROPS: Scatter = {
  source: createImpactSource({ frequencyHz: [1300, 5600], q: [0.7, 3], t60Sec: [0.006, 0.035] }),
  ratePerSec: 55,
  distanceRatio: 7,
};

const GROUND_DROPS: Scatter = {
  source: createImpactSource({ frequencyHz: [220, 950], q: [1, 3], t60Sec: [0.008, 0.035] }),
  ratePerSec: 26,
  distanceRatio: 5,
};

const PUDDLE_DROPS: Scatter = {
  source: createBubbleSource([1100, 4200]),
  ratePerSec: 7,
  distanceRatio: 6,
};

/** Water that collects on a branch and falls on the same spot at nearly regular intervals. */
const DRIPS: { frequencyHz: Range; gapSec: Range; pan: number }[] = [
  { frequencyHz: [620, 760], gapSec: [0.9, 1.7], pan: -0.6 },
  { frequencyHz: [1050, 1300], gapSec: [1.5, 3.1], pan: 0.5 },
  { frequencyHz: [1800, 2200], gapSec: [0.6, 1.2], pan: 0.15 },
];

function renderDrips(durationSec: number, random: Random): Stereo {
  const output = createStereo(durationSec);
  for (const { frequencyHz, gapSec, pan } of DRIPS) {
    const source = createImpactSource({ frequencyHz, q: [2, 4], t60Sec: [0.012, 0.03] });
    const getGain = createFluctuation(durationSec, [{ rateHz: 0.1, depthDb: 7 }], random);
    const offsetSec = random.drawUniform(...gapSec);
    for (const timeSec of drawSpacedTimes(durationSec, gapSec, random)) {
      const gain = getGain(timeSec) * random.drawUniform(0.5, 1);
      mixStereo(output, source(random), { startSec: timeSec + offsetSec, gain, pan });
    }
  }
  return output;
}

export function renderRain(durationSec: number, random: Random): Stereo {
  const getDensity = createFluctuation(
    durationSec,
    [
      { rateHz: 0.09, depthDb: 3.5 },
      { rateHz: 0.7, depthDb: 2.5 },
    ],
    random,
  );
  const renderDrops = (scatter: Scatter): Stereo =>
    scatterGrains(durationSec, { ...scatter, getDensity }, random);
  const drops = mixLayers([
    { stereo: renderDrops(CANOPY_DROPS), levelDb: -3 },
    { stereo: renderDrops(LEAF_DROPS), levelDb: 0 },
    { stereo: renderDrops(GROUND_DROPS), levelDb: -5.5 },
    { stereo: renderDrops(PUDDLE_DROPS), levelDb: -14 },
    { stereo: renderDrips(durationSec, random), levelDb: -13 },
  ]);
  return mixLayers([
    { stereo: addReverb(drops, { t60Sec: 0.7, dampingHz: 4000, wetDb: -9 }, random), levelDb: 0 },
    { stereo: renderBed(durationSec, DISTANT_RAIN, random), levelDb: -2 },
  ]);
}
