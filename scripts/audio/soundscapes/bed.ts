import { createColoredNoise, createOctaveSpectrum } from '../dsp/coloredNoise';
import { createFluctuation, type Fluctuation } from '../dsp/modulation';
import type { Random } from '../dsp/random';
import { applyEnvelope } from '../dsp/signal';
import { mapChannels, type Stereo } from '../dsp/stereo';

export interface Bed {
  /** Levels of the octave bands from 63 Hz to 16 kHz. */
  octaveLevelsDb: readonly number[];
  fluctuations: readonly Fluctuation[];
}

/** Renders the sources too distant to tell apart, as noise whose channels fluctuate separately. */
export function renderBed(durationSec: number, bed: Bed, random: Random): Stereo {
  const noise = createColoredNoise(durationSec, createOctaveSpectrum(bed.octaveLevelsDb), random);
  return mapChannels(noise, (channel) =>
    applyEnvelope(channel, createFluctuation(durationSec, bed.fluctuations, random)),
  );
}
