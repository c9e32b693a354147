import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getLeadInSec, getPlanDurationSec, type SessionPlan } from '../domain/sessionPlan';
import type { SessionState } from '../stores/session/sessionStore';
import { useAppContext } from './useAppContext';

/** Larger than the age of a status event, and too small to see. */
const MAX_DRIFT_SEC = 0.08;

/**
 * Returns the practice time for the UI thread; it is negative during the lead-in. It runs on between
 * position updates and is set again whenever it strays from the playback position.
 */
export function useAnimatedElapsedSec(plan: SessionPlan): SharedValue<number> {
  const { sessionStore } = useAppContext();
  const leadInSec = getLeadInSec(plan);
  const durationSec = getPlanDurationSec(plan);
  const elapsedSec = useSharedValue(sessionStore.getState().positionSec - leadInSec);

  useEffect(() => {
    /** The time on the monotonic clock at which the running animation was, or would have been, at 0. */
    let originSec: number | null = null;

    function followPosition({ status, positionSec }: SessionState): void {
      const actualSec = Math.min(durationSec, positionSec - leadInSec);
      const actualOriginSec = performance.now() / 1000 - actualSec;
      if (
        status === 'playing' &&
        originSec !== null &&
        Math.abs(actualOriginSec - originSec) < MAX_DRIFT_SEC
      )
        return;
      originSec = status === 'playing' ? actualOriginSec : null;
      elapsedSec.set(actualSec);
      if (originSec === null) return;
      // The guide must keep its true pace with Reduce Motion, which would finish the animation at once.
      elapsedSec.set(
        withTiming(durationSec, {
          duration: (durationSec - actualSec) * 1000,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    followPosition(sessionStore.getState());
    const unsubscribe = sessionStore.subscribe(followPosition);
    return () => {
      unsubscribe();
      cancelAnimation(elapsedSec);
    };
  }, [durationSec, elapsedSec, leadInSec, sessionStore]);

  return elapsedSec;
}
