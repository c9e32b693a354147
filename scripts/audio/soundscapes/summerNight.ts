import { drawSpacedTimes } from '../dsp/events';
import { convertDbToGain, getRamp } from '../dsp/math';
import { createDrift } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { createStereo, mixLayers, mixStereo, type Stereo } from '../dsp/stereo';
import { renderPhrase, repeatMotif } from '../dsp/syllable';
import { renderBed, type Bed } from './bed';

interface Cricket {
  carrierHz: number;
  /** Wing strokes per second within a chirp. */
  pulseRateHz: number;
  pulseCount: number;
  chirpPeriodSec: number;
  levelDb: number;
  pan: number;
}

/** Field crickets, and one tree cricket with a lower, longer chirp. */
const NEAR_CRICKETS: Cricket[] = [
  { carrierHz: 4250, pulseRateHz: 29, pulseCount: 4, chirpPeriodSec: 0.58, levelDb: 0, pan: -0.4 },
  { carrierHz: 4550, pulseRateHz: 33, pulseCount: 3, chirpPeriodSec: 0.43, levelDb: -5, pan: 0.6 },
  { carrierHz: 3850, pulseRateHz: 25, pulseCount: 5, chirpPeriodSec: 0.97, levelDb: -6, pan: 0.1 },
  { carrierHz: 2650, pulseRateHz: 48, pulseCount: 8, chirpPeriodSec: 0.71, levelDb: -11, pan: 0.4 },
];

const CHORUS_SIZE = 14;

const NIGHT_AIR: Bed = {
  octaveLevelsDb: [-3, 0, 0, -0.5, -3, -8, -15, -22, -34],
  fluctuations: [{ rateHz: 0.12, depthDb: 2.5 }],
};

function drawDistantCricket(random: Random): Cricket {
  const isTreeCricket = random.drawUniform() < 0.3;
  return {
    carrierHz: isTreeCricket ? random.drawUniform(2400, 3100) : random.drawUniform(3700, 5000),
    pulseRateHz: isTreeCricket ? random.drawUniform(42, 56) : random.drawUniform(24, 36),
    pulseCount: isTreeCricket ? random.drawInteger(8, 16) : random.drawInteger(3, 5),
    chirpPeriodSec: random.drawUniform(0.4, 0.95),
    levelDb: random.drawUniform(-8, 0),
    pan: random.drawUniform(-0.95, 0.95),
  };
}

function mixCricket(output: Stereo, durationSec: number, cricket: Cricket, random: Random): void {
  const { carrierHz, pulseRateHz, pulseCount, chirpPeriodSec, levelDb, pan } = cricket;
  // The wing slows at the end of each stroke, so the pitch falls.
  const pulse = {
    contourHz: [carrierHz * 1.025, carrierHz * 1.01, carrierHz, carrierHz * 0.94],
    durationSec: 0.68 / pulseRateHz,
    gapSec: 0.32 / pulseRateHz,
  };
  const getActivity = createDrift(durationSec, 0.17, random);
  const getPitchDrift = createDrift(durationSec, 0.1, random);
  const offsetSec = random.drawUniform(0, durationSec);
  const gapSec = [chirpPeriodSec * 0.88, chirpPeriodSec * 1.12] as const;
  for (const timeSec of drawSpacedTimes(durationSec, gapSec, random)) {
    const activity = getRamp((getActivity(timeSec) + 0.8) / 0.7);
    if (activity === 0) continue;
    const pulses = repeatMotif([pulse], pulseCount + random.drawItem([-1, 0, 0, 0, 0]), 0.5);
    const chirp = renderPhrase(pulses, 1 + 0.01 * getPitchDrift(timeSec), random);
    const gain = activity * convertDbToGain(levelDb + random.drawUniform(-2, 0));
    mixStereo(output, chirp, { startSec: offsetSec + timeSec, gain, pan });
  }
}

function renderCrickets(durationSec: number, crickets: Cricket[], random: Random): Stereo {
  const output = createStereo(durationSec);
  for (const cricket of crickets) mixCricket(output, durationSec, cricket, random);
  return output;
}

export function renderSummerNight(durationSec: number, random: Random): Stereo {
  const near = renderCrickets(durationSec, NEAR_CRICKETS, random);
  const distantCrickets = Array.from({ length: CHORUS_SIZE }, () => drawDistantCricket(random));
  const chorus = renderCrickets(durationSec, distantCrickets, random);
  return mixLayers([
    { stereo: addReverb(near, { t60Sec: 0.6, dampingHz: 6000, wetDb: -12 }, random), levelDb: 0 },
    { stereo: addReverb(chorus, { t60Sec: 1.3, dampingHz: 4500, wetDb: 2 }, random), levelDb: -13 },
    { stereo: renderBed(durationSec, NIGHT_AIR, random), levelDb: -11 },
  ]);
}
