import { getPhaseSpans } from './breathing';
import { getCycleSec, type Phase } from './breathPattern';
import {
  BREATH_COUNT_IN_SEC,
  getEndPositionSec,
  type BellId,
  type BreathPlan,
  type TimerPlan,
} from './sessionPlan';

type PhaseCueName = 'inhale' | 'hold' | 'exhale';

export type CueId =
  | `bell-${BellId}`
  | `bell-${BellId}-interval`
  | `${'tone' | 'voice'}-${PhaseCueName}`
  | 'tone-count';

export interface Cue {
  cueId: CueId;
  /** The position in the track, which includes the lead-in. */
  offsetSec: number;
  /** Set for a breath cue: the length of its phase. A cue that is longer is left out. */
  maxDurationSec?: number;
}

export interface Timeline {
  cues: Cue[];
  /** The position at which the practice ends and the tail begins. */
  endSec: number;
}

const CUE_NAME_BY_PHASE: Record<Phase, PhaseCueName> = {
  inhale: 'inhale',
  holdIn: 'hold',
  exhale: 'exhale',
  holdOut: 'hold',
};

/** Returns the offset in seconds of every multiple of the interval that falls below the total. */
export function getIntervalBellOffsets(
  plan: Pick<TimerPlan, 'durationMin' | 'intervalMin'>,
): number[] {
  const offsetsSec: number[] = [];
  if (plan.intervalMin === null) return offsetsSec;
  for (let minute = plan.intervalMin; minute < plan.durationMin; minute += plan.intervalMin) {
    offsetsSec.push(minute * 60);
  }
  return offsetsSec;
}

/** Returns the seconds until the next interval bell, or `null` when none is left. */
export function getSecondsToNextBell(plan: TimerPlan, elapsedSec: number): number | null {
  const nextOffsetSec = getIntervalBellOffsets(plan).find((offsetSec) => offsetSec > elapsedSec);
  return nextOffsetSec === undefined ? null : nextOffsetSec - elapsedSec;
}

function getTimerCues(plan: TimerPlan): Cue[] {
  // "None" silences the start and end bell only; interval bells that the user set still ring.
  const intervalBellId = plan.bell === 'none' ? 'singing-bowl' : plan.bell;
  const intervalCues = getIntervalBellOffsets(plan).map((offsetSec): Cue => ({
    cueId: `bell-${intervalBellId}-interval`,
    offsetSec: plan.leadInSec + offsetSec,
  }));
  if (plan.bell === 'none') return intervalCues;
  return [{ cueId: `bell-${plan.bell}`, offsetSec: plan.leadInSec }, ...intervalCues];
}

/** Returns one cue for each phase of each cycle. */
export function getPhaseCues(plan: BreathPlan): Cue[] {
  if (plan.cueMode === 'off') return [];
  const prefix = plan.cueMode === 'voice' ? 'voice' : 'tone';
  const spans = getPhaseSpans(plan.timing);
  const cycleSec = getCycleSec(plan.timing);
  return Array.from({ length: plan.cycleCount }, (_, cycleIndex) =>
    spans.map(({ phase, startSec, durationSec }): Cue => ({
      cueId: `${prefix}-${CUE_NAME_BY_PHASE[phase]}`,
      offsetSec: BREATH_COUNT_IN_SEC + cycleIndex * cycleSec + startSec,
      maxDurationSec: durationSec,
    })),
  ).flat();
}

function getBreathCues(plan: BreathPlan): Cue[] {
  if (plan.cueMode === 'off') return [];
  const countInCues = Array.from({ length: BREATH_COUNT_IN_SEC }, (_, offsetSec): Cue => ({
    cueId: 'tone-count',
    offsetSec,
  }));
  return [...countInCues, ...getPhaseCues(plan)];
}

export function createTimeline(plan: TimerPlan | BreathPlan): Timeline {
  const endSec = getEndPositionSec(plan);
  const cues = plan.kind === 'timer' ? getTimerCues(plan) : getBreathCues(plan);
  if (plan.bell !== 'none') cues.push({ cueId: `bell-${plan.bell}`, offsetSec: endSec });
  return { cues, endSec };
}
