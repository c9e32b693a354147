import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Range } from '../dsp/math';
import { AUDIO_DIRECTORY } from '../paths';

export interface Result {
  subject: string;
  /** The measured values, printed whether or not the subject passes. */
  summary: string;
  defects: string[];
}

export type Inspection = Omit<Result, 'subject'>;

/** Every file peaks below this level, so that nothing clips after resampling. */
export const PEAK_RANGE_DB: Range = [-Infinity, -1];

export function createRange(expected: number, tolerance: number): Range {
  return [expected - tolerance, expected + tolerance];
}

/** Returns one defect if value is outside the inclusive range, and none otherwise. */
export function checkRange(name: string, value: number, [min, max]: Range): string[] {
  if (value >= min && value <= max) return [];
  let expected = `from ${min} to ${max}`;
  if (min === max) expected = `${min}`;
  if (min === -Infinity) expected = `at most ${max}`;
  return [`${name} must be ${expected}, measured ${Number(value.toFixed(5))}`];
}

/** Runs inspect on a file. A missing or undecodable file is a defect, so the other checks go on. */
export function checkFile(filePath: string, inspect: () => Inspection): Result {
  const subject = path.relative(AUDIO_DIRECTORY, filePath);
  if (!existsSync(filePath)) return { subject, summary: '', defects: ['file is missing'] };
  try {
    return { subject, ...inspect() };
  } catch (error) {
    return { subject, summary: '', defects: [String(error)] };
  }
}

export function formatResult({ subject, summary, defects }: Result): string {
  const heading = `${defects.length === 0 ? 'ok  ' : 'FAIL'} ${subject.padEnd(38)} ${summary}`;
  return [heading, ...defects.map((defect) => `       ${defect}`)].join('\n');
}
