import { LIBRARY_STATES } from './libraryStates';
import type { ScreenState } from './screenState';
import { SESSION_STATES } from './sessionStates';

export const ALL_SCREEN_STATES: ScreenState[] = [...SESSION_STATES, ...LIBRARY_STATES];
