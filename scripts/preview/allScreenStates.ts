import { LIBRARY_STATES } from './libraryStates';
import { RECORD_STATES } from './recordStates';
import type { ScreenState } from './screenState';
import { SESSION_STATES } from './sessionStates';

export const ALL_SCREEN_STATES: ScreenState[] = [
  ...SESSION_STATES,
  ...LIBRARY_STATES,
  ...RECORD_STATES,
];
