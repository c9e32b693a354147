import type { BreathPattern } from './breathPattern';
import type { GuidedMeditation } from './guided';
import type { CueMode, SessionPlan } from './sessionPlan';
import { MAX_MIX_SIZE, type SoundId } from './sounds';

// Every decision about what Pro unlocks is here. The lapse rules apply when a value is read and
// leave the stored value alone, so that a user who subscribes again gets their choices back.

export function isMeditationLocked(meditation: GuidedMeditation, isPro: boolean): boolean {
  return meditation.proOnly && !isPro;
}

export function canCreatePattern(isPro: boolean): boolean {
  return isPro;
}

/** After a lapse, a custom pattern can be viewed and played but not changed. */
export function canEditPattern(pattern: BreathPattern, isPro: boolean): boolean {
  return !pattern.builtIn && isPro;
}

export function canUseIntervalBells(isPro: boolean): boolean {
  return isPro;
}

export function getAllowedIntervalMin(intervalMin: number | null, isPro: boolean): number | null {
  return canUseIntervalBells(isPro) ? intervalMin : null;
}

export function isCueModeLocked(cueMode: CueMode, isPro: boolean): boolean {
  return cueMode === 'voice' && !isPro;
}

export function getAllowedCueMode(cueMode: CueMode, isPro: boolean): CueMode {
  return isCueModeLocked(cueMode, isPro) ? 'tones' : cueMode;
}

export function getSoundLimit(isPro: boolean): number {
  return isPro ? MAX_MIX_SIZE : 1;
}

export function getAllowedSoundIds(soundIds: SoundId[], isPro: boolean): SoundId[] {
  return soundIds.slice(0, getSoundLimit(isPro));
}

/** A running session keeps the sounds that it started with, even a preset's or a lapsed mix. */
export function getSelectedSoundIds(
  sessionSoundIds: SoundId[] | undefined,
  savedSoundIds: SoundId[],
  isPro: boolean,
): SoundId[] {
  return sessionSoundIds ?? getAllowedSoundIds(savedSoundIds, isPro);
}

export function getSoundAdditionOutcome(
  selectedCount: number,
  isPro: boolean,
): 'allowed' | 'needsPro' | 'mixIsFull' {
  if (selectedCount < getSoundLimit(isPro)) return 'allowed';
  return isPro ? 'mixIsFull' : 'needsPro';
}

/** Drops the Pro settings of `plan` for a free user. */
export function getAllowedPlan(plan: SessionPlan, isPro: boolean): SessionPlan {
  switch (plan.kind) {
    case 'timer':
      return { ...plan, intervalMin: getAllowedIntervalMin(plan.intervalMin, isPro) };
    case 'breath':
      return { ...plan, cueMode: getAllowedCueMode(plan.cueMode, isPro) };
    case 'guided':
      return plan;
  }
}
