import {
  isSessionPaused,
  type PauseReason,
  type SessionState,
} from '../../stores/session/sessionStore';

const PAUSE_MESSAGES: Record<PauseReason, string> = {
  user: 'Take your time.',
  interruption: 'Audio was interrupted. Resume when you’re ready.',
  failure: 'Audio stopped unexpectedly. Resume to continue.',
};

/** Returns why the session is paused, in the user's words, or `undefined` while it plays. */
export function getPauseMessage(state: SessionState): string | undefined {
  return isSessionPaused(state) ? PAUSE_MESSAGES[state.pauseReason] : undefined;
}
