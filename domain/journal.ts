import { z } from 'zod';
import { countCharacters, formatNumber } from './text';

export const MAX_REFLECTION_LENGTH = 2000;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Rough',
  2: 'Low',
  3: 'Okay',
  4: 'Calm',
  5: 'Great',
};

export const moodSchema = z.literal(MOODS);

export const reflectionSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) <= MAX_REFLECTION_LENGTH,
    `A reflection can have at most ${formatNumber(MAX_REFLECTION_LENGTH)} characters.`,
  );

export interface JournalEntry {
  id: string;
  sessionId: string;
  mood: Mood;
  text: string;
  createdAt: number;
  updatedAt: number;
}

/** The journal form's values; the mood is `null` until the user picks one. */
export interface JournalDraft {
  mood: Mood | null;
  text: string;
}

export const journalDraftSchema = z.object({ mood: moodSchema, text: reflectionSchema });
