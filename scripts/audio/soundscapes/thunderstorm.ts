import { drawSpacedTimes, scatterGrains } from '../dsp/events';
import { filterLoop, filterSignal } from '../dsp/filters';
import { createImpactSource } from '../dsp/grains';
import { interpolateLinear } from '../dsp/math';
import { createFluctuation, createSwell } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { applyEnvelope, applyFades, getRms, type Curve } from '../dsp/signal';
import { createStereo, mapChannels, mixLayers, mixStereo, type Stereo } from '../dsp/stereo';
import { renderBed, type Bed } from './bed';
import { renderRain } from './rain';

const HEAVY_RAIN: Bed = {
  octaveLevelsDb: [-14, -8, -3, 0, 1, 0, -3, -10, -22],
  fluctuations: [
    { rateHz: 0.1, depthDb: 3 },
    { rateHz: 0.5, depthDb: 1.5 },
  ],
};

const THUNDER_SEC = 19;
const FIRST_THUNDER_SEC = 5;
/** Proximity of consecutive strikes, from 0 (on the horizon) to 1 (a few kilometers away). */
const PROXIMITIES = [0.75, 0.25, 1, 0.45, 0.1, 0.85, 0.35];

/** The pressure pulse from one segment of the lightning channel. */
const SHOCK_SOURCE = createImpactSource({
  frequencyHz: [55, 520],
  q: [0.5, 0.9],
  t60Sec: [0.01, 0.09],
});

/** Each branch of the channel arrives as its own peal, later and weaker than the one before. */
function createPealEnvelope(random: Random): Curve {
  let startSec = 0;
  const peals = Array.from({ length: random.drawInteger(4, 6) }, (_, index) => {
    // The first peal rises slowly, so that no strike startles.
    const attackSec = index === 0 ? random.drawUniform(1.4, 2.2) : random.drawUniform(0.25, 0.7);
    const getSwell = createSwell(attackSec, random.drawUniform(0.6, 1.2) + 0.35 * index);
    const peal = { startSec, getSwell, gain: random.drawUniform(0.6, 1) * 0.85 ** index };
    startSec += attackSec + random.drawUniform(0.5, 1.9);
    return peal;
  });
  return (timeSec) =>
    peals.reduce((sum, peal) => sum + peal.gain * peal.getSwell(timeSec - peal.startSec), 0);
}

function renderThunder(proximity: number, random: Random): Stereo {
  const getPeals = createPealEnvelope(random);
  const getRoll = createFluctuation(THUNDER_SEC, [{ rateHz: 5, depthDb: 4 }], random);
  const scatter = { source: SHOCK_SOURCE, ratePerSec: 130, distanceRatio: 2.5 };
  // Later arrivals have crossed more air, which absorbs the higher frequencies.
  const startCutoffHz = interpolateLinear(380, 1000, proximity);
  const getCutoffHz: Curve = (timeSec) => 170 + startCutoffHz * Math.exp(-timeSec / 5.5);
  return mapChannels(scatterGrains(THUNDER_SEC, scatter, random), (shocks) => {
    const rolls = applyEnvelope(shocks, (timeSec) => getPeals(timeSec) * getRoll(timeSec));
    return applyFades(filterSignal(rolls, { type: 'lowpass', frequencyHz: getCutoffHz }), 0.1, 5);
  });
}

function renderThunderLoop(durationSec: number, random: Random): Stereo {
  const output = createStereo(durationSec);
  drawSpacedTimes(durationSec, [15, 27], random).forEach((timeSec, index) => {
    const proximity = PROXIMITIES[index % PROXIMITIES.length] ?? 0;
    const thunder = renderThunder(proximity, random);
    mixStereo(output, thunder, {
      startSec: FIRST_THUNDER_SEC + timeSec,
      gain: interpolateLinear(0.6, 1, proximity) / getRms(thunder[0]),
      pan: random.drawUniform(-0.45, 0.45),
    });
  });
  return addReverb(output, { t60Sec: 3.5, dampingHz: 700, wetDb: -2 }, random);
}

export function renderThunderstorm(durationSec: number, random: Random): Stereo {
  const shelteredRain = mapChannels(renderRain(durationSec, random), (channel) =>
    filterLoop(channel, { type: 'lowpass', frequencyHz: 5000, q: 0.5 }),
  );
  return mixLayers([
    { stereo: shelteredRain, levelDb: 0 },
    { stereo: renderBed(durationSec, HEAVY_RAIN, random), levelDb: -2 },
    { stereo: renderThunderLoop(durationSec, random), levelDb: 3.5 },
  ]);
}
