import { z } from 'zod';
import { breathTimingSchema, getCycleSec } from './breathPattern';
import { soundIdsSchema } from './sounds';

export const MAX_DURATION_MIN = 60;
export const MAX_INTERVAL_MIN = 30;
export const BREATH_COUNT_IN_SEC = 3;
export const LEAD_IN_OPTIONS_SEC = [0, 5, 10, 30] as const;

export const BELL_IDS = ['singing-bowl', 'deep-bowl', 'temple-bell', 'chime'] as const;
export type BellId = (typeof BELL_IDS)[number];
export const bellChoiceSchema = z.enum([...BELL_IDS, 'none']);
export type BellChoice = z.infer<typeof bellChoiceSchema>;

export const cueModeSchema = z.enum(['off', 'tones', 'voice']);
export type CueMode = z.infer<typeof cueModeSchema>;

export const durationMinSchema = z.int().min(1).max(MAX_DURATION_MIN);
export const intervalMinSchema = z.int().min(1).max(MAX_INTERVAL_MIN).nullable();
export const leadInSecSchema = z.literal(LEAD_IN_OPTIONS_SEC);

const commonFields = {
  title: z.string().min(1),
  /** The sounds of a preset, for this session only; `null` plays the saved selection. */
  presetSoundIds: soundIdsSchema.nullable(),
};

const timerPlanSchema = z.object({
  ...commonFields,
  kind: z.literal('timer'),
  durationMin: durationMinSchema,
  intervalMin: intervalMinSchema,
  bell: bellChoiceSchema,
  leadInSec: leadInSecSchema,
});

const breathPlanSchema = z
  .object({
    ...commonFields,
    kind: z.literal('breath'),
    patternId: z.string(),
    timing: breathTimingSchema,
    cycleCount: z.int().min(1),
    cueMode: cueModeSchema,
    vibrationOn: z.boolean(),
    bell: bellChoiceSchema,
  })
  .refine(
    (plan) => (plan.cycleCount - 1) * getCycleSec(plan.timing) < MAX_DURATION_MIN * 60,
    `cycleCount must not exceed ${MAX_DURATION_MIN} minutes by a whole cycle`,
  );

const guidedPlanSchema = z.object({
  ...commonFields,
  kind: z.literal('guided'),
  guidedId: z.string(),
  durationSec: z.int().positive(),
});

/** Everything needed to run a session, and to run it again from "Continue". */
export const sessionPlanSchema = z.discriminatedUnion('kind', [
  timerPlanSchema,
  breathPlanSchema,
  guidedPlanSchema,
]);

export type TimerPlan = z.infer<typeof timerPlanSchema>;
export type BreathPlan = z.infer<typeof breathPlanSchema>;
export type GuidedPlan = z.infer<typeof guidedPlanSchema>;
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

/** Returns the length of the practice itself, without the lead-in and the tail. */
export function getPlanDurationSec(plan: SessionPlan): number {
  switch (plan.kind) {
    case 'timer':
      return plan.durationMin * 60;
    case 'breath':
      return plan.cycleCount * getCycleSec(plan.timing);
    case 'guided':
      return plan.durationSec;
  }
}

export function getLeadInSec(plan: SessionPlan): number {
  switch (plan.kind) {
    case 'timer':
      return plan.leadInSec;
    case 'breath':
      return BREATH_COUNT_IN_SEC;
    case 'guided':
      return 0;
  }
}

/** Returns the id of the pattern or guided meditation that the plan plays. */
export function getPlanRefId(plan: SessionPlan): string | null {
  switch (plan.kind) {
    case 'timer':
      return null;
    case 'breath':
      return plan.patternId;
    case 'guided':
      return plan.guidedId;
  }
}

/** Converts a track position to practice time: 0 during the lead-in, the full duration in the tail. */
export function getElapsedSec(plan: SessionPlan, positionSec: number): number {
  return Math.min(getPlanDurationSec(plan), Math.max(0, positionSec - getLeadInSec(plan)));
}

export function getRemainingSec(plan: SessionPlan, positionSec: number): number {
  return getPlanDurationSec(plan) - getElapsedSec(plan, positionSec);
}

/** Returns the track position at which the practice ends and the tail begins. */
export function getEndPositionSec(plan: SessionPlan): number {
  return getLeadInSec(plan) + getPlanDurationSec(plan);
}
