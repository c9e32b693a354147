import { z } from 'zod';
import { countCharacters } from './text';

export const PHASES = ['inhale', 'holdIn', 'exhale', 'holdOut'] as const;
export type Phase = (typeof PHASES)[number];

export const MAX_PATTERN_NAME_LENGTH = 40;
export const MAX_PHASE_SEC = 20;
export const PHASE_STEP_SEC = 0.5;

export const PHASE_NAMES: Record<Phase, string> = {
  inhale: 'Inhale',
  holdIn: 'Hold in',
  exhale: 'Exhale',
  holdOut: 'Hold out',
};

function createPhaseSchema(phase: Phase, minSec: 0 | 1): z.ZodNumber {
  const name = PHASE_NAMES[phase];
  return z
    .number(`${name} needs a number of seconds, like 4 or 5.5.`)
    .min(minSec, minSec ? `${name} must be at least 1 second.` : `${name} can’t be below 0.`)
    .max(MAX_PHASE_SEC, `${name} can be at most ${MAX_PHASE_SEC} seconds.`)
    .multipleOf(PHASE_STEP_SEC, `${name} goes in half seconds, like 4 or 4.5.`);
}

/** The 1 s minimum of inhale and exhale also guarantees the 2 s minimum of a cycle. */
export const breathTimingSchema = z.object({
  inhaleSec: createPhaseSchema('inhale', 1),
  holdInSec: createPhaseSchema('holdIn', 0),
  exhaleSec: createPhaseSchema('exhale', 1),
  holdOutSec: createPhaseSchema('holdOut', 0),
});
export type BreathTiming = z.infer<typeof breathTimingSchema>;

export const patternNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your pattern a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_PATTERN_NAME_LENGTH,
    `A name can have at most ${MAX_PATTERN_NAME_LENGTH} characters.`,
  );

export interface BreathPattern extends BreathTiming {
  id: string;
  name: string;
  builtIn: boolean;
  /** Milliseconds since the epoch; 0 for a built-in pattern. */
  createdAt: number;
}

export function getPhaseSec(timing: BreathTiming, phase: Phase): number {
  return timing[`${phase}Sec`];
}

export function getCycleSec(timing: BreathTiming): number {
  return timing.inhaleSec + timing.holdInSec + timing.exhaleSec + timing.holdOutSec;
}

/** Describes the phases that are longer than 0 s, as in `In 4 · Hold 7 · Out 8`. No phase breaks across lines. */
export function formatTiming(timing: BreathTiming): string {
  const labels: Record<Phase, string> = {
    inhale: 'In',
    holdIn: 'Hold',
    exhale: 'Out',
    holdOut: 'Hold',
  };
  return PHASES.filter((phase) => getPhaseSec(timing, phase) > 0)
    .map((phase) => `${labels[phase]}\u00A0${getPhaseSec(timing, phase)}`)
    .join(' · ');
}
