import { drawSpacedTimes, scatterGrains, type Scatter } from '../dsp/events';
import { filterSignal } from '../dsp/filters';
import { createBubbleSource, createImpactSource } from '../dsp/grains';
import { interpolateLinear } from '../dsp/math';
import { createFluctuation, createSwell } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { applyEnvelope, applyFades, type Curve } from '../dsp/signal';
import {
  applyStereoEnvelope,
  createStereo,
  mapChannels,
  mixLayers,
  mixStereo,
  type Stereo,
} from '../dsp/stereo';
import { renderBed, type Bed } from './bed';

const DISTANT_SURF: Bed = {
  octaveLevelsDb: [-6, -2, 0, 0, -1, -5, -10, -17, -30],
  fluctuations: [
    { rateHz: 0.2, depthDb: 2.5 },
    { rateHz: 1.3, depthDb: 1 },
  ],
};

const SWELL: Bed = {
  octaveLevelsDb: [-5, -1, 0, -1, -5, -12, -20, -30, -44],
  fluctuations: [{ rateHz: 3, depthDb: 2 }],
};

const BREAKER: Bed = {
  octaveLevelsDb: [-12, -8, -4, 0, 1.5, -0.5, -2, -5, -15],
  fluctuations: [
    { rateHz: 4, depthDb: 2 },
    { rateHz: 19, depthDb: 2 },
  ],
};

const WASH: Bed = {
  octaveLevelsDb: [-26, -19, -11, -4, 0, 0, 0, -3, -13],
  fluctuations: [
    { rateHz: 1.6, depthDb: 2 },
    { rateHz: 28, depthDb: 1.5 },
  ],
};

const SPLASH: Scatter = {
  source: createBubbleSource([450, 3500]),
  ratePerSec: 420,
  distanceRatio: 5,
};

const FOAM: Scatter = {
  source: createImpactSource({ frequencyHz: [2500, 9000], q: [1.5, 5], t60Sec: [0.001, 0.006] }),
  ratePerSec: 1300,
  distanceRatio: 6,
};

const PEBBLES: Scatter = {
  source: createImpactSource({ frequencyHz: [1200, 4200], q: [4, 10], t60Sec: [0.001, 0.004] }),
  ratePerSec: 240,
  distanceRatio: 5,
};

const WAVE_SEC = 16;
const BREAKER_SEC = 9;

/** Renders a crest that breaks in sections, one after another along the shore. */
function renderBreak(breakSec: number, size: number, random: Random): Stereo {
  const output = createStereo(WAVE_SEC);
  const direction = random.drawItem([-1, 1]);
  const sectionCount = random.drawInteger(2, 4);
  let startSec = breakSec;
  for (let index = 0; index < sectionCount; index += 1) {
    const attackSec = random.drawUniform(0.7, 1.25);
    const getGain = createSwell(attackSec, random.drawUniform(0.6, 1.1));
    const getBrightness = createSwell(attackSec * 1.2, 1.8);
    const getCutoffHz: Curve = (timeSec) => 700 + (4000 + 7000 * size) * getBrightness(timeSec);
    const section = mapChannels(renderBed(BREAKER_SEC, BREAKER, random), (channel) => {
      const filtered = filterSignal(channel, { type: 'lowpass', frequencyHz: getCutoffHz, q: 0.5 });
      return applyFades(applyEnvelope(filtered, getGain), 0.01, 2);
    });
    const pan = direction * interpolateLinear(-0.55, 0.55, index / (sectionCount - 1));
    mixStereo(output, section, { startSec, gain: random.drawUniform(0.55, 1), pan });
    startSec += random.drawUniform(0.35, 1.05);
  }
  return output;
}

/** Renders one wave of a size from 0 to 1: swell, break, wash up the beach and backwash. */
function renderWave(size: number, random: Random): Stereo {
  const breakSec = random.drawUniform(1.6, 2.6);
  const runUpSec = random.drawUniform(1.8, 2.8);
  const createStage = (delaySec: number, attackSec: number, decaySec: number): Curve => {
    const getSwell = createSwell(attackSec, decaySec);
    return (timeSec) => getSwell(timeSec - breakSec - delaySec);
  };
  const renderNoise = (bed: Bed, getGain: Curve): Stereo =>
    applyStereoEnvelope(renderBed(WAVE_SEC, bed, random), getGain);
  const renderGrains = (scatter: Scatter, getDensity: Curve): Stereo =>
    applyStereoEnvelope(scatterGrains(WAVE_SEC, { ...scatter, getDensity }, random), (timeSec) =>
      Math.sqrt(getDensity(timeSec)),
    );

  const wave = mixLayers([
    { stereo: renderNoise(SWELL, createStage(-breakSec, breakSec + 0.6, 1.2)), levelDb: -8 },
    { stereo: renderBreak(breakSec, size, random), levelDb: 0 },
    { stereo: renderGrains(SPLASH, createStage(0, 1.2, 1.7)), levelDb: -12 },
    { stereo: renderNoise(WASH, createStage(0.4, runUpSec, 1.5)), levelDb: -5 },
    { stereo: renderGrains(FOAM, createStage(1, runUpSec, 2.1)), levelDb: -14 },
    {
      stereo: renderGrains(PEBBLES, createStage(runUpSec + 1, 2.2, 1.2)),
      levelDb: random.drawUniform(-24, -18),
    },
  ]);
  return mapChannels(wave, (channel) => applyFades(channel, 0.01, 4));
}

export function renderOcean(durationSec: number, random: Random): Stereo {
  const waves = createStereo(durationSec);
  // Waves arrive in sets, so neighbors have similar sizes.
  const getSetGain = createFluctuation(durationSec, [{ rateHz: 0.05, depthDb: 2 }], random);
  for (const startSec of drawSpacedTimes(durationSec, [5.5, 11], random)) {
    const size = random.drawUniform();
    const gain = getSetGain(startSec) * interpolateLinear(0.62, 1, size);
    const pan = random.drawUniform(-0.2, 0.2);
    mixStereo(waves, renderWave(size, random), { startSec, gain, pan });
  }
  return mixLayers([
    { stereo: waves, levelDb: 0 },
    { stereo: renderBed(durationSec, DISTANT_SURF, random), levelDb: -9 },
  ]);
}
