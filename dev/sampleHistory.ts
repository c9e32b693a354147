import { GUIDED_MEDITATIONS } from '../constants/guidedCatalog';
import { BUILT_IN_PATTERNS } from '../constants/patternCatalog';
import { getCycleCountForMinutes } from '../domain/breathing';
import type { Mood } from '../domain/journal';
import { addDays } from '../domain/localDate';
import { createBreathPlan, createGuidedPlan, createTimerPlan } from '../domain/planFactories';
import { createSessionRecord, type Session } from '../domain/session';
import { getEndPositionSec, type SessionPlan } from '../domain/sessionPlan';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { SessionRecord } from '../domain/transfer/importSource';
import { getInstantMs, getLocalDateTime } from '../domain/zonedTime';
import type { Clock } from '../services/clock';

const SAMPLE_PLANS: SessionPlan[] = [
  ...GUIDED_MEDITATIONS.slice(0, 4).map(createGuidedPlan),
  ...BUILT_IN_PATTERNS.map((pattern) =>
    createBreathPlan(pattern, getCycleCountForMinutes(pattern, 4), DEFAULT_SETTINGS),
  ),
  ...[10, 15, 20].map((durationMin) => ({ ...createTimerPlan(DEFAULT_SETTINGS), durationMin })),
];
const SAMPLE_MOODS: (Mood | null)[] = [4, 5, null, 3, 4, 4, null, 2, 5, 4, 3, 1, 4];
const SAMPLE_REFLECTIONS = [
  '',
  'Restless at first, then it settled.',
  '',
  'Noticed how tight my jaw was.',
];

const FIRST_START_TIME = '06:10';
const PRACTICE_WINDOW_MS = 15 * 3_600_000;

function pickCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createSampleSessions(clock: Clock, sessionCountsByAge: number[]): Session[] {
  const timeZone = clock.getTimeZone();
  const today = getLocalDateTime(clock.getNow(), timeZone).localDate;
  return sessionCountsByAge.flatMap((sessionCount, ageInDays) => {
    const firstStartMs = getInstantMs(addDays(today, -ageInDays), FIRST_START_TIME, timeZone);
    return Array.from({ length: sessionCount }, (_, index): Session => {
      const plan = pickCyclically(SAMPLE_PLANS, ageInDays * 5 + index * 7 + 4);
      const spacingMs =
        ageInDays === 0 ? 3_600_000 / sessionCount : PRACTICE_WINDOW_MS / sessionCount;
      const requestedAt =
        firstStartMs + Math.floor(index * spacingMs) + ((ageInDays * 17) % 50) * 60_000;
      const session = createSessionRecord(
        { id: `sample-${ageInDays}-${index}`, plan, requestedAt, timeZone, soundIds: [] },
        getEndPositionSec(plan),
      );
      return plan.kind === 'breath' && ageInDays % 3 === 0
        ? { ...session, source: 'watch', plan: null }
        : session;
    });
  });
}

/** Returns the same history for the same input. Entry N of `sessionCountsByAge` is for N days ago. */
export function createSampleRecords(clock: Clock, sessionCountsByAge: number[]): SessionRecord[] {
  return createSampleSessions(clock, sessionCountsByAge).map((session, index) => {
    const { id, endedAt } = session;
    const mood = pickCyclically(SAMPLE_MOODS, index);
    const text = pickCyclically(SAMPLE_REFLECTIONS, index);
    return {
      session,
      journalEntry: mood && {
        id: `entry-${id}`,
        mood,
        text,
        createdAt: endedAt,
        updatedAt: endedAt,
      },
    };
  });
}
