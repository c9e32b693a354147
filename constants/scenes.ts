import DayBackdrop from '../assets/art/spring-day.svg';
import EveningBackdrop from '../assets/art/spring-evening.svg';
import MorningBackdrop from '../assets/art/spring-morning.svg';
import NightBackdrop from '../assets/art/spring-night.svg';
import type { TimeOfDay } from '../domain/timeOfDay';
import type { Artwork } from './artwork';

/** The colors of text and controls that are drawn over a scene. */
export interface OverlayColors {
  text: string;
  textSecondary: string;
  /** Over the sky. */
  control: string;
  /** Over the ground. */
  playerControl: string;
  ringTrack: string;
  statusBar: 'light' | 'dark';
}

export interface Scene {
  /** The hot spring without its sky, mascot and steam, which are separate layers. */
  Backdrop: Artwork;
  skyColors: [string, string];
  groundColor: string;
  steamOpacity: number;
  overlay: OverlayColors;
}

export const DAYLIGHT_OVERLAY: OverlayColors = {
  text: '#2A2522',
  textSecondary: '#514A44',
  control: '#FFFFFF',
  playerControl: '#FFFFFF',
  ringTrack: 'rgba(255, 255, 255, 0.75)',
  statusBar: 'dark',
};

export const NIGHT_OVERLAY: OverlayColors = {
  text: '#F6F1E8',
  textSecondary: '#C5CDDA',
  control: '#111C2E',
  playerControl: 'rgba(255, 255, 255, 0.14)',
  ringTrack: 'rgba(255, 255, 255, 0.14)',
  statusBar: 'light',
};

export const SCENES: Record<TimeOfDay, Scene> = {
  morning: {
    Backdrop: MorningBackdrop,
    skyColors: ['#FFE9C9', '#FFF6E6'],
    groundColor: '#A9CB82',
    steamOpacity: 0.7,
    overlay: DAYLIGHT_OVERLAY,
  },
  day: {
    Backdrop: DayBackdrop,
    skyColors: ['#BFE6FA', '#EFF9FB'],
    groundColor: '#94C97C',
    steamOpacity: 0.7,
    overlay: DAYLIGHT_OVERLAY,
  },
  evening: {
    Backdrop: EveningBackdrop,
    skyColors: ['#FFC9A8', '#FFE9BF'],
    groundColor: '#DDAA5C',
    steamOpacity: 0.7,
    overlay: DAYLIGHT_OVERLAY,
  },
  night: {
    Backdrop: NightBackdrop,
    skyColors: ['#101F38', '#27426A'],
    groundColor: '#1D4450',
    steamOpacity: 0.22,
    overlay: NIGHT_OVERLAY,
  },
};
