import { getCycleSec, getPhaseSec, PHASES, type BreathTiming, type Phase } from './breathPattern';
import {
  getElapsedSec,
  getEndPositionSec,
  getLeadInSec,
  MAX_DURATION_MIN,
  type BreathPlan,
} from './sessionPlan';

export interface PhaseSpan {
  phase: Phase;
  /** The offset from the start of the cycle. */
  startSec: number;
  durationSec: number;
}

export interface BreathState {
  phase: Phase;
  /** Counted from 1. */
  cycleNumber: number;
  phaseElapsedSec: number;
  phaseRemainingSec: number;
}

/** Returns the phases of one cycle that are longer than 0 s. */
export function getPhaseSpans(timing: BreathTiming): PhaseSpan[] {
  const spans: PhaseSpan[] = [];
  let startSec = 0;
  for (const phase of PHASES) {
    const durationSec = getPhaseSec(timing, phase);
    if (durationSec > 0) spans.push({ phase, startSec, durationSec });
    startSec += durationSec;
  }
  return spans;
}

/** Rounds up, so that a session ends on a full breath. */
export function getCycleCountForMinutes(timing: BreathTiming, durationMin: number): number {
  return Math.ceil((durationMin * 60) / getCycleSec(timing));
}

export function getMaxCycleCount(timing: BreathTiming): number {
  return getCycleCountForMinutes(timing, MAX_DURATION_MIN);
}

export function getBreathState(timing: BreathTiming, elapsedSec: number): BreathState {
  const cycleSec = getCycleSec(timing);
  const offsetSec = elapsedSec % cycleSec;
  const span = getPhaseSpans(timing).find(
    ({ startSec, durationSec }) => offsetSec < startSec + durationSec,
  );
  if (!span) throw new RangeError(`elapsedSec must be a finite number, received ${elapsedSec}`);
  return {
    phase: span.phase,
    cycleNumber: Math.floor(elapsedSec / cycleSec) + 1,
    phaseElapsedSec: offsetSec - span.startSec,
    phaseRemainingSec: span.startSec + span.durationSec - offsetSec,
  };
}

/** Returns how full the lungs are, from 0 to 1, eased at both ends of an inhale and an exhale. */
export function getBreathLevel(timing: BreathTiming, elapsedSec: number): number {
  const { inhaleSec, holdInSec, exhaleSec, holdOutSec } = timing;
  const offsetSec = elapsedSec % (inhaleSec + holdInSec + exhaleSec + holdOutSec);
  const exhaleStartSec = inhaleSec + holdInSec;
  if (offsetSec < inhaleSec) return (1 - Math.cos((Math.PI * offsetSec) / inhaleSec)) / 2;
  if (offsetSec < exhaleStartSec) return 1;
  if (offsetSec >= exhaleStartSec + exhaleSec) return 0;
  return (1 + Math.cos((Math.PI * (offsetSec - exhaleStartSec)) / exhaleSec)) / 2;
}

/** Returns the breath at a position of the session's track, or `null` before and after the practice. */
export function getBreathStateAtPosition(
  plan: BreathPlan,
  positionSec: number,
): BreathState | null {
  const isPracticing = positionSec >= getLeadInSec(plan) && positionSec < getEndPositionSec(plan);
  return isPracticing ? getBreathState(plan.timing, getElapsedSec(plan, positionSec)) : null;
}

export const PHASE_INSTRUCTIONS: Record<Phase, string> = {
  inhale: 'Breathe in',
  holdIn: 'Hold',
  exhale: 'Breathe out',
  holdOut: 'Hold',
};
