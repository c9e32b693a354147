import type { BreathPattern } from '../domain/breathPattern';
import type { Preset } from '../domain/planFactories';
import { findBuiltInPattern } from './patternCatalog';

function getBuiltInPattern(patternId: string): BreathPattern {
  const pattern = findBuiltInPattern(patternId);
  if (!pattern) throw new Error(`patternId must name a built-in pattern, received "${patternId}"`);
  return pattern;
}

export const PRESETS = [
  {
    id: 'morning-energy',
    name: 'Morning energy',
    kind: 'breath',
    pattern: getBuiltInPattern('energizing'),
    durationMin: 3,
    soundIds: ['forest-birds'],
  },
  {
    id: 'stress-relief',
    name: 'Stress relief',
    kind: 'breath',
    pattern: getBuiltInPattern('calming'),
    durationMin: 5,
    soundIds: ['ocean'],
  },
  {
    id: 'deep-focus',
    name: 'Deep focus',
    kind: 'timer',
    intervalMin: 5,
    durationMin: 20,
    soundIds: ['rain'],
  },
  {
    id: 'wind-down',
    name: 'Wind down',
    kind: 'breath',
    pattern: getBuiltInPattern('relaxing'),
    durationMin: 3,
    soundIds: ['summer-night'],
  },
] as const satisfies readonly Preset[];

export type PresetId = (typeof PRESETS)[number]['id'];

export const MORNING_PRESET = PRESETS[0];
