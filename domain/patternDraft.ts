import {
  breathTimingSchema,
  getPhaseSec,
  MAX_PHASE_SEC,
  patternNameSchema,
  PHASE_STEP_SEC,
  type BreathPattern,
  type BreathTiming,
  type Phase,
} from './breathPattern';

/** The Pattern editor's fields, as typed. */
export type PatternDraft = Record<'name' | Phase, string>;
export type PatternDraftErrors = Partial<PatternDraft>;

export const NEW_PATTERN_DRAFT: PatternDraft = {
  name: '',
  inhale: '4',
  holdIn: '0',
  exhale: '4',
  holdOut: '0',
};

function mapPhases<Value>(getValue: (phase: Phase) => Value): Record<Phase, Value> {
  return {
    inhale: getValue('inhale'),
    holdIn: getValue('holdIn'),
    exhale: getValue('exhale'),
    holdOut: getValue('holdOut'),
  };
}

export function createPatternDraft(pattern: BreathPattern): PatternDraft {
  return { name: pattern.name, ...mapPhases((phase) => String(getPhaseSec(pattern, phase))) };
}

/** Accepts a decimal point or a decimal comma, and returns `NaN` for any other text. */
export function parseSeconds(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Returns the next half second above or below `text`, within the range of a stepper. */
export function stepSeconds(text: string, direction: 1 | -1): string {
  const stepCount = (parseSeconds(text) || 0) / PHASE_STEP_SEC;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.min(MAX_PHASE_SEC, Math.max(0, nextStepCount * PHASE_STEP_SEC)));
}

/** Returns the typed lengths without checking their range. Text that is no length reads as 0. */
export function getDraftTiming(draft: PatternDraft): BreathTiming {
  const seconds = mapPhases((phase) => Math.max(0, parseSeconds(draft[phase]) || 0));
  return {
    inhaleSec: seconds.inhale,
    holdInSec: seconds.holdIn,
    exhaleSec: seconds.exhale,
    holdOutSec: seconds.holdOut,
  };
}

export function getDraftErrors(draft: PatternDraft): PatternDraftErrors {
  return {
    name: patternNameSchema.safeParse(draft.name).error?.issues[0]?.message,
    ...mapPhases(
      (phase) =>
        breathTimingSchema.shape[`${phase}Sec`].safeParse(parseSeconds(draft[phase])).error
          ?.issues[0]?.message,
    ),
  };
}
