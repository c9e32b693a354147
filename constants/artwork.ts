import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';
import AnxietyReliefCover from '../assets/art/guided-anxiety-relief.svg';
import BodyRelaxationCover from '../assets/art/guided-body-relaxation.svg';
import BodyScanCover from '../assets/art/guided-body-scan.svg';
import BreathAwarenessCover from '../assets/art/guided-breath-awareness.svg';
import FocusCover from '../assets/art/guided-focus.svg';
import GratitudeCover from '../assets/art/guided-gratitude.svg';
import MorningIntentionCover from '../assets/art/guided-morning-intention.svg';
import SelfCompassionCover from '../assets/art/guided-self-compassion.svg';
import SleepCover from '../assets/art/guided-sleep.svg';
import StressResetCover from '../assets/art/guided-stress-reset.svg';
import WalkingCover from '../assets/art/guided-walking.svg';
import CelebrateMascot from '../assets/art/mascot-celebrate.svg';
import ExhaleMascot from '../assets/art/mascot-exhale.svg';
import FavoritesMascot from '../assets/art/mascot-favorites.svg';
import HoldMascot from '../assets/art/mascot-hold.svg';
import InhaleMascot from '../assets/art/mascot-inhale.svg';
import JournalMascot from '../assets/art/mascot-journal.svg';
import SeatedMascot from '../assets/art/mascot-seated.svg';
import Mood1GrayFace from '../assets/art/mood-1-gray.svg';
import Mood1Face from '../assets/art/mood-1.svg';
import Mood2GrayFace from '../assets/art/mood-2-gray.svg';
import Mood2Face from '../assets/art/mood-2.svg';
import Mood3GrayFace from '../assets/art/mood-3-gray.svg';
import Mood3Face from '../assets/art/mood-3.svg';
import Mood4GrayFace from '../assets/art/mood-4-gray.svg';
import Mood4Face from '../assets/art/mood-4.svg';
import Mood5GrayFace from '../assets/art/mood-5-gray.svg';
import Mood5Face from '../assets/art/mood-5.svg';
import type { Mood } from '../domain/journal';
import type { GuidedId } from './guidedCatalog';

export type Artwork = FC<SvgProps>;

export const GUIDED_COVERS: Record<GuidedId, Artwork> = {
  'breath-awareness': BreathAwarenessCover,
  'body-relaxation': BodyRelaxationCover,
  sleep: SleepCover,
  gratitude: GratitudeCover,
  'anxiety-relief': AnxietyReliefCover,
  'morning-intention': MorningIntentionCover,
  'self-compassion': SelfCompassionCover,
  walking: WalkingCover,
  'body-scan': BodyScanCover,
  focus: FocusCover,
  'stress-reset': StressResetCover,
};

export const MOOD_FACES: Record<Mood, Artwork> = {
  1: Mood1Face,
  2: Mood2Face,
  3: Mood3Face,
  4: Mood4Face,
  5: Mood5Face,
};

export const GRAY_MOOD_FACES: Record<Mood, Artwork> = {
  1: Mood1GrayFace,
  2: Mood2GrayFace,
  3: Mood3GrayFace,
  4: Mood4GrayFace,
  5: Mood5GrayFace,
};

/** The breathing poses show the head only; the others show the whole mascot. */
export const MASCOT_POSES = {
  celebrate: CelebrateMascot,
  exhale: ExhaleMascot,
  favorites: FavoritesMascot,
  hold: HoldMascot,
  inhale: InhaleMascot,
  journal: JournalMascot,
  seated: SeatedMascot,
} satisfies Record<string, Artwork>;
export type MascotPose = keyof typeof MASCOT_POSES;
