import { createColoredNoise, createOctaveSpectrum } from '../dsp/coloredNoise';
import { scatterGrains, type Scatter } from '../dsp/events';
import { filterLoop } from '../dsp/filters';
import { createImpactSource } from '../dsp/grains';
import { createFluctuation } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { applyEnvelope, type Curve } from '../dsp/signal';
import {
  applyStereoEnvelope,
  createStereo,
  mixLayers,
  mixStereo,
  type Stereo,
} from '../dsp/stereo';
import { renderBed, type Bed } from './bed';

const GUSTS = [
  { rateHz: 0.13, depthDb: 4.4 },
  { rateHz: 0.37, depthDb: 1.5 },
  { rateHz: 1.2, depthDb: 0.45 },
];

const AIR: Bed = {
  octaveLevelsDb: [-9, -3, 0, -4, -9, -16, -26, -38, -52],
  fluctuations: [{ rateHz: 2.5, depthDb: 1.5 }],
};

const TREETOPS: Bed = {
  octaveLevelsDb: [-26, -18, -9, -3, 0, 0, -7, -18, -32],
  fluctuations: [
    { rateHz: 0.4, depthDb: 1.5 },
    { rateHz: 7, depthDb: 0.8 },
  ],
};

const LEAVES: Scatter = {
  source: createImpactSource({ frequencyHz: [1800, 6000], q: [0.8, 2.5], t60Sec: [0.008, 0.05] }),
  ratePerSec: 170,
  distanceRatio: 4,
};

/** Branches shed vortices at a frequency that rises with the wind speed. */
const RESONANCES = [
  { frequencyHz: 250, q: 6, gain: 1, pan: -0.2 },
  { frequencyHz: 370, q: 9, gain: 0.9, pan: 0.5 },
  { frequencyHz: 540, q: 12, gain: 0.7, pan: -0.55 },
  { frequencyHz: 810, q: 15, gain: 0.45, pan: 0.25 },
];

/** Time for a gust to travel from the center to one side of the stereo field. */
const GUST_DELAY_SEC = 0.45;

/** Applies speed ** exponent as a gain, reaching the left channel before the right. */
function applyGusts([left, right]: Stereo, getSpeed: Curve, exponent: number): Stereo {
  return [
    applyEnvelope(left, (timeSec) => getSpeed(timeSec + GUST_DELAY_SEC) ** exponent),
    applyEnvelope(right, (timeSec) => getSpeed(timeSec - GUST_DELAY_SEC) ** exponent),
  ];
}

function renderResonances(durationSec: number, getSpeed: Curve, random: Random): Stereo {
  const output = createStereo(durationSec);
  const [left, right] = createColoredNoise(durationSec, createOctaveSpectrum([0]), random);
  for (const { frequencyHz, q, gain, pan } of RESONANCES) {
    const getDetuning = createFluctuation(durationSec, [{ rateHz: 0.5, depthDb: 0.5 }], random);
    const getGain = createFluctuation(durationSec, [{ rateHz: 0.16, depthDb: 6 }], random);
    const getFrequencyHz: Curve = (timeSec) =>
      frequencyHz * getDetuning(timeSec) * getSpeed(timeSec - pan * GUST_DELAY_SEC) ** 0.6;
    const filter = { type: 'bandpass', frequencyHz: getFrequencyHz, q } as const;
    const resonance = applyStereoEnvelope(
      [filterLoop(left, filter), filterLoop(right, filter)],
      getGain,
    );
    mixStereo(output, resonance, { gain, pan });
  }
  return output;
}

export function renderWind(durationSec: number, random: Random): Stereo {
  const getSpeed = createFluctuation(durationSec, GUSTS, random);
  const getFlutter = createFluctuation(durationSec, [{ rateHz: 6, depthDb: 8 }], random);
  const getDensity: Curve = (timeSec) => getSpeed(timeSec) ** 2 * getFlutter(timeSec);
  const leaves = scatterGrains(durationSec, { ...LEAVES, getDensity }, random);
  const resonances = renderResonances(durationSec, getSpeed, random);
  return mixLayers([
    { stereo: applyGusts(renderBed(durationSec, AIR, random), getSpeed, 0.7), levelDb: 0 },
    { stereo: applyGusts(renderBed(durationSec, TREETOPS, random), getSpeed, 1.5), levelDb: -4 },
    { stereo: applyGusts(resonances, getSpeed, 1.3), levelDb: -5 },
    { stereo: applyGusts(leaves, getSpeed, 1.2), levelDb: -18 },
  ]);
}
