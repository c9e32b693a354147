import { getCycleCountForMinutes, getMaxCycleCount } from './breathing';
import { breathTimingSchema, type BreathPattern } from './breathPattern';
import type { GuidedMeditation } from './guided';
import type { BreathPlan, GuidedPlan, SessionPlan, TimerPlan } from './sessionPlan';
import type { Preferences } from './settings';
import type { SoundId } from './sounds';

export const TIMER_TITLE = 'Silent timer';

export type Preset = { id: string; name: string; durationMin: number; soundIds: SoundId[] } & (
  { kind: 'timer'; intervalMin: number | null } | { kind: 'breath'; pattern: BreathPattern }
);

export function createTimerPlan(preferences: Preferences): TimerPlan {
  return {
    kind: 'timer',
    title: TIMER_TITLE,
    durationMin: preferences.timerDurationMin,
    intervalMin: preferences.timerIntervalMin,
    bell: preferences.timerBell ?? preferences.defaultBell,
    leadInSec: preferences.leadInSec,
    presetSoundIds: null,
  };
}

/** Returns the cycle count of the remembered setup, within the ceiling of this pattern. */
export function getChosenCycleCount(pattern: BreathPattern, preferences: Preferences): number {
  return preferences.breathUnit === 'minutes'
    ? getCycleCountForMinutes(pattern, preferences.breathDurationMin)
    : Math.min(preferences.breathCycleCount, getMaxCycleCount(pattern));
}

export function createBreathPlan(
  pattern: BreathPattern,
  cycleCount: number,
  preferences: Preferences,
): BreathPlan {
  return {
    kind: 'breath',
    title: pattern.name,
    patternId: pattern.id,
    timing: breathTimingSchema.parse(pattern),
    cycleCount,
    cueMode: preferences.breathCueMode,
    vibrationOn: preferences.breathVibrationOn,
    bell: preferences.defaultBell,
    presetSoundIds: null,
  };
}

export function createGuidedPlan(meditation: GuidedMeditation): GuidedPlan {
  return {
    kind: 'guided',
    title: meditation.title,
    guidedId: meditation.id,
    durationSec: meditation.durationSec,
    presetSoundIds: null,
  };
}

export function createPresetPlan(preset: Preset, preferences: Preferences): SessionPlan {
  const presetFields = {
    title: preset.name,
    bell: preferences.defaultBell,
    presetSoundIds: preset.soundIds,
  };
  if (preset.kind === 'timer') {
    const { durationMin, intervalMin } = preset;
    return { ...createTimerPlan(preferences), durationMin, intervalMin, ...presetFields };
  }
  const cycleCount = getCycleCountForMinutes(preset.pattern, preset.durationMin);
  return { ...createBreathPlan(preset.pattern, cycleCount, preferences), ...presetFields };
}
