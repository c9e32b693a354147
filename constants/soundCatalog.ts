import BrownNoiseCover from '../assets/art/sound-brown-noise.svg';
import CampfireCover from '../assets/art/sound-campfire.svg';
import ForestBirdsCover from '../assets/art/sound-forest-birds.svg';
import OceanCover from '../assets/art/sound-ocean.svg';
import RainCover from '../assets/art/sound-rain.svg';
import RiverCover from '../assets/art/sound-river.svg';
import SingingBowlsCover from '../assets/art/sound-singing-bowls.svg';
import SummerNightCover from '../assets/art/sound-summer-night.svg';
import ThunderstormCover from '../assets/art/sound-thunderstorm.svg';
import WhiteNoiseCover from '../assets/art/sound-white-noise.svg';
import WindCover from '../assets/art/sound-wind.svg';
import brownNoiseFile from '../assets/audio/sounds/brown-noise.m4a';
import campfireFile from '../assets/audio/sounds/campfire.m4a';
import forestBirdsFile from '../assets/audio/sounds/forest-birds.m4a';
import gainDbBySoundId from '../assets/audio/sounds/gains.json';
import oceanFile from '../assets/audio/sounds/ocean.m4a';
import rainFile from '../assets/audio/sounds/rain.m4a';
import riverFile from '../assets/audio/sounds/river.m4a';
import singingBowlsFile from '../assets/audio/sounds/singing-bowls.m4a';
import summerNightFile from '../assets/audio/sounds/summer-night.m4a';
import thunderstormFile from '../assets/audio/sounds/thunderstorm.m4a';
import whiteNoiseFile from '../assets/audio/sounds/white-noise.m4a';
import windFile from '../assets/audio/sounds/wind.m4a';
import type { SoundId } from '../domain/sounds';
import type { Artwork } from './artwork';

interface Sound {
  name: string;
  file: number;
  Cover: Artwork;
}

export const SOUNDS: Record<SoundId, Sound> = {
  rain: { name: 'Rain', file: rainFile, Cover: RainCover },
  ocean: { name: 'Ocean', file: oceanFile, Cover: OceanCover },
  'forest-birds': { name: 'Forest birds', file: forestBirdsFile, Cover: ForestBirdsCover },
  'singing-bowls': { name: 'Singing bowls', file: singingBowlsFile, Cover: SingingBowlsCover },
  campfire: { name: 'Campfire', file: campfireFile, Cover: CampfireCover },
  thunderstorm: { name: 'Thunderstorm', file: thunderstormFile, Cover: ThunderstormCover },
  river: { name: 'River', file: riverFile, Cover: RiverCover },
  wind: { name: 'Wind', file: windFile, Cover: WindCover },
  'summer-night': { name: 'Summer night', file: summerNightFile, Cover: SummerNightCover },
  'white-noise': { name: 'White noise', file: whiteNoiseFile, Cover: WhiteNoiseCover },
  'brown-noise': { name: 'Brown noise', file: brownNoiseFile, Cover: BrownNoiseCover },
};

/** The measured offset that brings each sound to the same loudness; never positive. */
export const SOUND_GAINS_DB: Record<SoundId, number> = gainDbBySoundId;

export function formatSoundNames(soundIds: SoundId[]): string {
  return soundIds.map((soundId) => SOUNDS[soundId].name).join(' + ') || 'No sound';
}
