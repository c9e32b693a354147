import type { BreathPattern } from '../domain/breathPattern';
// JSON, because the watch app is built from the same file.
import builtInPatterns from './builtInPatterns.json';

export interface BuiltInPattern extends BreathPattern {
  subtitle: string;
}

export const BUILT_IN_PATTERNS: BuiltInPattern[] = builtInPatterns.map((pattern) => ({
  ...pattern,
  builtIn: true,
  createdAt: 0,
}));

export function findBuiltInPattern(patternId: string | null): BuiltInPattern | undefined {
  return BUILT_IN_PATTERNS.find((pattern) => pattern.id === patternId);
}
