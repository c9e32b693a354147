import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { getBreathStateAtPosition, PHASE_INSTRUCTIONS } from '../domain/breathing';
import type { BreathPlan } from '../domain/sessionPlan';
import { useAppContext } from './useAppContext';

/** A phase that began longer ago, such as while the screen was locked, gets no late feedback. */
const MAX_FEEDBACK_DELAY_SEC = 0.3;

/** Vibrates and tells the screen reader at the start of each phase, while the app is in front. */
export function usePhaseFeedback(plan: BreathPlan): void {
  const { services, sessionStore } = useAppContext();
  useEffect(
    () =>
      sessionStore.subscribe((state, previousState) => {
        const breath = getBreathStateAtPosition(plan, state.positionSec);
        const previousBreath = getBreathStateAtPosition(plan, previousState.positionSec);
        if (!breath || breath.phase === previousBreath?.phase) return;
        if (breath.phaseElapsedSec > MAX_FEEDBACK_DELAY_SEC || AppState.currentState !== 'active')
          return;
        if (plan.vibrationOn) services.device.vibrateForPhase(breath.phase);
        // Voice cues say the same words already.
        if (plan.cueMode !== 'voice')
          AccessibilityInfo.announceForAccessibility(PHASE_INSTRUCTIONS[breath.phase]);
      }),
    [plan, services, sessionStore],
  );
}
