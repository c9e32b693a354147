import { drawPoissonTimes, scatterGrains, type Scatter } from '../dsp/events';
import { createImpactSource, type GrainSource } from '../dsp/grains';
import { createFluctuation } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { createSignal, mixSignal } from '../dsp/signal';
import {
  applyStereoEnvelope,
  createStereo,
  mixLayers,
  mixStereo,
  type Stereo,
} from '../dsp/stereo';
import { renderBed, type Bed } from './bed';

const FLAME: Bed = {
  octaveLevelsDb: [-11, -8, 0, -6.5, -22, -34, -44, -54, -66],
  fluctuations: [{ rateHz: 15, depthDb: 2 }],
};

const FLICKER = [
  { rateHz: 0.2, depthDb: 1.5 },
  { rateHz: 2.2, depthDb: 2 },
  { rateHz: 9, depthDb: 3 },
];

/** Steam escaping from the wood. */
const HISS: Bed = {
  octaveLevelsDb: [-60, -50, -38, -26, -16, -7, 0, 0, -10],
  fluctuations: [
    { rateHz: 0.35, depthDb: 6 },
    { rateHz: 11, depthDb: 3 },
  ],
};

const FLAME_PUFFS: Scatter = {
  source: createImpactSource({ frequencyHz: [250, 470], q: [1.5, 3], t60Sec: [0.02, 0.09] }),
  ratePerSec: 16,
  distanceRatio: 3,
  pan: [-0.4, 0.4],
};

const EMBER_TICKS: Scatter = {
  source: createImpactSource({ frequencyHz: [2800, 9000], q: [1, 3], t60Sec: [0.001, 0.005] }),
  ratePerSec: 22,
  distanceRatio: 7,
  pan: [-0.7, 0.7],
};

const CRACKLE_SOURCE = createImpactSource({
  frequencyHz: [2500, 8000],
  q: [0.9, 3],
  t60Sec: [0.003, 0.018],
});

const WOOD_SOURCE = createImpactSource({
  frequencyHz: [420, 1500],
  q: [4, 9],
  t60Sec: [0.004, 0.02],
});

/** A pocket of sap bursts: a crackle that also rings the log. */
const renderPop: GrainSource = (random) => {
  const pop = createSignal(0.08);
  mixSignal(pop, CRACKLE_SOURCE(random));
  mixSignal(pop, WOOD_SOURCE(random), 0.42);
  mixSignal(pop, WOOD_SOURCE(random), 0.3, random.drawUniform(0, 0.004));
  return pop;
};

const POPS: Scatter = { source: renderPop, ratePerSec: 0.5, distanceRatio: 2.5, pan: [-0.5, 0.5] };

const CLUSTERS_PER_SEC = 1.1;

/** One fracture sets off others, so crackles come in clusters from one spot. */
function renderCrackleClusters(durationSec: number, random: Random): Stereo {
  const output = createStereo(durationSec);
  const getActivity = createFluctuation(durationSec, [{ rateHz: 0.3, depthDb: 7 }], random);
  const getRate = (timeSec: number): number => CLUSTERS_PER_SEC * getActivity(timeSec);
  for (const clusterSec of drawPoissonTimes(durationSec, getRate, random)) {
    const pan = random.drawUniform(-0.65, 0.65);
    const clusterGain = random.drawLogUniform(0.3, 1);
    const crackleCount = Math.floor(random.drawLogUniform(1, 12));
    let startSec = clusterSec;
    for (let index = 0; index < crackleCount; index += 1) {
      const gain = clusterGain * random.drawLogUniform(0.25, 1);
      mixStereo(output, CRACKLE_SOURCE(random), { startSec, gain, pan });
      startSec += random.drawLogUniform(0.006, 0.12);
    }
  }
  return output;
}

export function renderCampfire(durationSec: number, random: Random): Stereo {
  const getFlicker = createFluctuation(durationSec, FLICKER, random);
  const flame = applyStereoEnvelope(renderBed(durationSec, FLAME, random), getFlicker);
  const renderGrains = (scatter: Scatter): Stereo =>
    scatterGrains(durationSec, { ...scatter, getDensity: getFlicker }, random);
  const fire = mixLayers([
    { stereo: flame, levelDb: 0 },
    { stereo: renderGrains(FLAME_PUFFS), levelDb: -5 },
    { stereo: renderBed(durationSec, HISS, random), levelDb: -24 },
    { stereo: renderGrains(EMBER_TICKS), levelDb: -19 },
    { stereo: renderCrackleClusters(durationSec, random), levelDb: -14 },
    { stereo: renderGrains(POPS), levelDb: -18 },
  ]);
  return addReverb(fire, { t60Sec: 0.45, dampingHz: 5000, wetDb: -13 }, random);
}
