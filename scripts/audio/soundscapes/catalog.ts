import type { SoundId } from '../../../domain/sounds';
import type { Random } from '../dsp/random';
import type { Stereo } from '../dsp/stereo';
import type { Encoding } from '../io/encodeLoop';
import { renderCampfire } from './campfire';
import { renderForestBirds } from './forestBirds';
import { renderBrownNoise, renderWhiteNoise } from './noise';
import { renderOcean } from './ocean';
import { renderRain } from './rain';
import { renderRiver } from './river';
import { renderSingingBowls } from './singingBowls';
import { renderSummerNight } from './summerNight';
import { renderThunderstorm } from './thunderstorm';
import { renderWind } from './wind';

export interface Soundscape extends Encoding {
  /** Renders a seamless loop at an arbitrary level. */
  render: (durationSec: number, random: Random) => Stereo;
  /** A multiple of LOOP_UNIT_SEC. Sounds with recognizable events get longer loops. */
  durationSec: number;
}

export const SOUNDSCAPES: Record<SoundId, Soundscape> = {
  rain: { render: renderRain, durationSec: 80, bitRateKbps: 144 },
  ocean: { render: renderOcean, durationSec: 112, bitRateKbps: 104 },
  'forest-birds': { render: renderForestBirds, durationSec: 128, bitRateKbps: 96 },
  'singing-bowls': { render: renderSingingBowls, durationSec: 128, bitRateKbps: 64, isTonal: true },
  campfire: { render: renderCampfire, durationSec: 80, bitRateKbps: 120 },
  thunderstorm: { render: renderThunderstorm, durationSec: 144, bitRateKbps: 104 },
  river: { render: renderRiver, durationSec: 64, bitRateKbps: 144 },
  wind: { render: renderWind, durationSec: 112, bitRateKbps: 80 },
  'summer-night': { render: renderSummerNight, durationSec: 80, bitRateKbps: 96, isTonal: true },
  'white-noise': { render: renderWhiteNoise, durationSec: 64, bitRateKbps: 112 },
  'brown-noise': { render: renderBrownNoise, durationSec: 64, bitRateKbps: 88 },
};
