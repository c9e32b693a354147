import { scatterGrains, type Scatter } from '../dsp/events';
import { createBubbleSource, createImpactSource } from '../dsp/grains';
import type { Range } from '../dsp/math';
import { createFluctuation } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { mixLayers, type Layer, type Stereo } from '../dsp/stereo';
import { renderBed, type Bed } from './bed';

/** A spot where the water falls over a stone and traps air in bursts. */
interface Riffle {
  frequencyHz: Range;
  ratePerSec: number;
  burstRateHz: number;
  pan: Range;
  levelDb: number;
}

const RIFFLES: Riffle[] = [
  { frequencyHz: [300, 700], ratePerSec: 12, burstRateHz: 3, pan: [-0.3, 0.3], levelDb: -12 },
  { frequencyHz: [700, 1600], ratePerSec: 32, burstRateHz: 7, pan: [-0.8, -0.2], levelDb: -2 },
  { frequencyHz: [820, 2000], ratePerSec: 38, burstRateHz: 9, pan: [0.2, 0.8], levelDb: -2 },
  { frequencyHz: [1200, 3200], ratePerSec: 75, burstRateHz: 11, pan: [-0.4, 0.4], levelDb: -2 },
  { frequencyHz: [2400, 6000], ratePerSec: 100, burstRateHz: 13, pan: [-0.9, 0.2], levelDb: -3.5 },
  { frequencyHz: [3500, 10000], ratePerSec: 160, burstRateHz: 15, pan: [-0.2, 0.9], levelDb: -4.5 },
];

const UPSTREAM_BUBBLES: Scatter = {
  source: createBubbleSource([650, 6000]),
  ratePerSec: 750,
  distanceRatio: 3,
};

const SPRAY: Scatter = {
  source: createImpactSource({ frequencyHz: [2500, 8000], q: [0.8, 2], t60Sec: [0.004, 0.04] }),
  ratePerSec: 50,
  distanceRatio: 5,
};

const CURRENT: Bed = {
  octaveLevelsDb: [-9, -6, -4, -2, 0, -1, -4, -9, -20],
  fluctuations: [
    { rateHz: 0.15, depthDb: 1.5 },
    { rateHz: 5, depthDb: 2 },
  ],
};

function renderRiffle(durationSec: number, riffle: Riffle, random: Random): Layer {
  const { frequencyHz, ratePerSec, burstRateHz, pan, levelDb } = riffle;
  const fluctuations = [
    { rateHz: burstRateHz, depthDb: 15 },
    { rateHz: 1.1, depthDb: 3 },
    { rateHz: 0.13, depthDb: 2 },
  ];
  const getDensity = createFluctuation(durationSec, fluctuations, random);
  const source = createBubbleSource(frequencyHz);
  const scatter = { source, ratePerSec, distanceRatio: 7, getDensity, pan };
  return { stereo: scatterGrains(durationSec, scatter, random), levelDb };
}

export function renderRiver(durationSec: number, random: Random): Stereo {
  const water = mixLayers([
    { stereo: renderBed(durationSec, CURRENT, random), levelDb: -7 },
    { stereo: scatterGrains(durationSec, UPSTREAM_BUBBLES, random), levelDb: -6 },
    { stereo: scatterGrains(durationSec, SPRAY, random), levelDb: -9 },
    ...RIFFLES.map((riffle) => renderRiffle(durationSec, riffle, random)),
  ]);
  return addReverb(water, { t60Sec: 0.5, dampingHz: 3500, wetDb: -13 }, random);
}
