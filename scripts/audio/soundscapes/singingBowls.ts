import { drawSpacedTimes } from '../dsp/events';
import { convertDbToGain, getDecay, getRamp, TWO_PI, type Range } from '../dsp/math';
import { renderStrike, type Instrument } from '../dsp/modal';
import { createDrift } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import { applyFades, createSignal, mixSignal } from '../dsp/signal';
import { createStereo, mapChannels, mixLayers, mixStereo, type Stereo } from '../dsp/stereo';
import { LARGE_BOWL, SMALL_BOWL } from '../instruments';

interface Bowl {
  instrument: Instrument;
  levelDb: number;
  pan: number;
}

interface Part {
  bowls: Bowl[];
  gapSec: Range;
  renderBowl: (instrument: Instrument, random: Random) => Stereo;
}

/** Tunes a bowl to a just interval from the singing bowl bell, so that the two are consonant. */
function tuneBowl(instrument: Instrument, ratio: number): Instrument {
  return { ...instrument, fundamentalHz: SMALL_BOWL.fundamentalHz * ratio };
}

// Low bowls are at least a major third apart, because closer low partials sound rough. No struck
// bowl is in unison with the bell, so that no strike is mistaken for it.
const STRUCK_BOWLS: Bowl[] = [
  { instrument: tuneBowl(LARGE_BOWL, 1 / 2), levelDb: 0, pan: -0.1 },
  { instrument: tuneBowl(LARGE_BOWL, 3 / 4), levelDb: 0, pan: 0.2 },
  { instrument: tuneBowl(SMALL_BOWL, 5 / 4), levelDb: -2, pan: -0.4 },
  { instrument: tuneBowl(SMALL_BOWL, 3 / 2), levelDb: -3, pan: 0.45 },
  { instrument: tuneBowl(SMALL_BOWL, 5 / 3), levelDb: -4.5, pan: -0.55 },
  { instrument: tuneBowl(SMALL_BOWL, 2), levelDb: -6, pan: 0.55 },
];

const RUBBED_BOWLS: Bowl[] = [
  { instrument: tuneBowl(LARGE_BOWL, 3 / 4), levelDb: -1, pan: 0.1 },
  { instrument: tuneBowl(SMALL_BOWL, 1), levelDb: 0, pan: 0.3 },
  { instrument: tuneBowl(SMALL_BOWL, 5 / 4), levelDb: -2, pan: -0.3 },
];

const FIRST_ONSET_SEC = 1.5;
const RING_SEC = 34;
const FADE_OUT_SEC = 14;

function renderStruckBowl(instrument: Instrument, random: Random): Stereo {
  const strike = { durationSec: RING_SEC, malletCutoffHz: random.drawUniform(850, 1600) };
  // Each channel has its own detuning, so the beating moves between them.
  const left = renderStrike(instrument, strike, random);
  const right = renderStrike(instrument, strike, random);
  return mapChannels([left, right], (channel) => applyFades(channel, 0.025, FADE_OUT_SEC));
}

/** Rubbing feeds mostly the fundamental, and its pattern turns with the stick around the rim. */
function renderRubbedBowl({ fundamentalHz, modes }: Instrument, random: Random): Stereo {
  const buildUpSec = random.drawUniform(6, 9);
  const releaseSec = buildUpSec + random.drawUniform(4, 8);
  const getPressure = createDrift(RING_SEC, 0.5, random);
  const output = createStereo(RING_SEC);
  modes.slice(0, 3).forEach(({ ratio, t60Sec, beatHz }, modeIndex) => {
    const rotationHz = beatHz * random.drawUniform(0.8, 1.3);
    output.forEach((channel, channelIndex) => {
      const mode = createSignal(RING_SEC, (timeSec) => {
        const envelope =
          getRamp(timeSec / buildUpSec) * getDecay(Math.max(0, timeSec - releaseSec), t60Sec);
        const rotation = TWO_PI * (rotationHz * timeSec + channelIndex / 4);
        const modulation = 1 + 0.3 * Math.sin(rotation) + 0.12 * getPressure(timeSec);
        return envelope * modulation * Math.sin(TWO_PI * fundamentalHz * ratio * timeSec);
      });
      mixSignal(channel, applyFades(mode, 0.01, FADE_OUT_SEC), 0.26 ** modeIndex);
    });
  });
  return output;
}

/** Draws bowls at random, never one that is among the most recent half of the set. */
function drawBowlSequence(bowls: Bowl[], count: number, random: Random): Bowl[] {
  const sequence: Bowl[] = [];
  while (sequence.length < count) {
    const recentBowls = sequence.slice(-Math.ceil(bowls.length / 2));
    sequence.push(random.drawItem(bowls.filter((bowl) => !recentBowls.includes(bowl))));
  }
  return sequence;
}

function renderPart(
  durationSec: number,
  { bowls, gapSec, renderBowl }: Part,
  random: Random,
): Stereo {
  const output = createStereo(durationSec);
  const timesSec = drawSpacedTimes(durationSec, gapSec, random);
  drawBowlSequence(bowls, timesSec.length, random).forEach((bowl, index) => {
    mixStereo(output, renderBowl(bowl.instrument, random), {
      startSec: FIRST_ONSET_SEC + (timesSec[index] ?? 0),
      gain: convertDbToGain(bowl.levelDb + random.drawUniform(-3, 0)),
      pan: bowl.pan,
    });
  });
  return output;
}

export function renderSingingBowls(durationSec: number, random: Random): Stereo {
  const struck: Part = { bowls: STRUCK_BOWLS, gapSec: [5, 11], renderBowl: renderStruckBowl };
  const rubbed: Part = { bowls: RUBBED_BOWLS, gapSec: [17, 26], renderBowl: renderRubbedBowl };
  const bowls = mixLayers([
    { stereo: renderPart(durationSec, struck, random), levelDb: 0 },
    { stereo: renderPart(durationSec, rubbed, random), levelDb: -3 },
  ]);
  return addReverb(bowls, { t60Sec: 3.2, dampingHz: 2500, wetDb: -10 }, random);
}
