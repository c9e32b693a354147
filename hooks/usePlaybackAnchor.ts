import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getLeadInSec, getPlanDurationSec, type SessionPlan } from '../domain/sessionPlan';
import type { AppContext } from '../stores/appContext';
import { getCurrentPositionSec } from '../stores/session/sessionStore';
import { useAppContext } from './useAppContext';

/** Larger than the jitter of a player's position, and too small to see. */
const MAX_DRIFT_SEC = 0.1;

/** The point in a session from which its animations run. */
export interface PlaybackAnchor {
  /** The practice time, which is negative during the lead-in. */
  elapsedSec: number;
  durationSec: number;
  /** The time on the monotonic clock at which `elapsedSec` is 0, or `null` while nothing plays. */
  originSec: number | null;
}

function createAnchor(app: AppContext, plan: SessionPlan): PlaybackAnchor {
  const state = app.sessionStore.getState();
  const durationSec = getPlanDurationSec(plan);
  const elapsedSec = Math.min(durationSec, getCurrentPositionSec(state) - getLeadInSec(plan));
  const nowSec = app.services.clock.getMonotonicNow() / 1000;
  const originSec = state.status === 'playing' ? nowSec - elapsedSec : null;
  return { elapsedSec, durationSec, originSec };
}

function areAnchorsInSync(first: PlaybackAnchor, second: PlaybackAnchor): boolean {
  if (first.originSec === null || second.originSec === null)
    return first.originSec === second.originSec;
  return Math.abs(first.originSec - second.originSec) < MAX_DRIFT_SEC;
}

/** Changes when the screen gains focus, on pause and resume, and when the playback position drifts. */
export function usePlaybackAnchor(plan: SessionPlan): PlaybackAnchor {
  const app = useAppContext();
  const [anchor, setAnchor] = useState(() => createAnchor(app, plan));

  useFocusEffect(
    useCallback(() => {
      let currentAnchor = createAnchor(app, plan);
      setAnchor(currentAnchor);
      return app.sessionStore.subscribe(() => {
        const nextAnchor = createAnchor(app, plan);
        if (areAnchorsInSync(currentAnchor, nextAnchor)) return;
        currentAnchor = nextAnchor;
        setAnchor(currentAnchor);
      });
    }, [app, plan]),
  );

  return anchor;
}
