import type { ActiveSession, Session } from '../../domain/session';
import type { AppContext } from '../appContext';
import type { SessionPlayback } from './SessionPlayback';

export type PauseReason = 'user' | 'interruption' | 'failure';

export type SessionResult = {
  session: Session;
  isSaved: boolean;
};

export interface SessionState {
  status: 'idle' | 'starting' | 'playing' | 'paused' | 'resuming' | 'saving';
  /** The running session, or the last one until the next starts. */
  activeSession: ActiveSession | null;
  /** The playback position of the track, which is the session's only clock. */
  positionSec: number;
  pauseReason: PauseReason;
  /** Exists while playing, and on through the tail after the session has been saved. */
  playback: SessionPlayback | null;
  /** The outcome of the last session, until Post-session has opened with it. */
  result: SessionResult | null;
}

export const INITIAL_SESSION_STATE: SessionState = {
  status: 'idle',
  activeSession: null,
  positionSec: 0,
  pauseReason: 'user',
  playback: null,
  result: null,
};

/** Returns the session between Start and its save, or `null` outside that time. */
export function getRunningSession(state: SessionState): ActiveSession | null {
  return state.status === 'idle' ? null : state.activeSession;
}

/** Reads the player where there is one, because `positionSec` is up to half a second old. */
export function getCurrentPositionSec(state: SessionState): number {
  return state.playback?.getPositionSec() ?? state.positionSec;
}

export function isSessionPaused(state: SessionState): boolean {
  return state.status === 'paused' || state.status === 'resuming';
}

export function hasSessionStarted(state: SessionState, previousState: SessionState): boolean {
  return state.status === 'playing' && previousState.status === 'starting';
}

/** Returns the result that has not been shown yet, and marks it as shown. */
export function takeSessionResult(app: AppContext): SessionResult | null {
  const { result } = app.sessionStore.getState();
  if (result) app.sessionStore.setState({ result: null });
  return result;
}
