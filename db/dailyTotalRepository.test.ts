import fc from 'fast-check';
import { addDays } from '../domain/localDate';
import { getStreak } from '../domain/streak';
import { createSession } from '../test/createSession';
import { createDatabaseFile } from '../test/fakes/sqlJsConnection';
import { SEEDED } from '../test/propertyOptions';
import { listStreakRuns } from './dailyTotalRepository';
import { openDatabase } from './database';
import { insertSessions } from './sessionRepository';

/** The day-by-day rule: a day that follows the last one adds 1, and a gap starts again at 1. */
function countStreakDayByDay(dayIndexes) {
  const streak = { current: 0, best: 0 };
  let lastDayIndex = null;
  for (const dayIndex of [...new Set(dayIndexes)].sort((first, second) => first - second)) {
    streak.current = dayIndex - 1 === lastDayIndex ? streak.current + 1 : 1;
    streak.best = Math.max(streak.best, streak.current);
    lastDayIndex = dayIndex;
  }
  return streak;
}

test('derives the streak of the day-by-day rule from sessions stored in any order', async () => {
  // The range crosses a new year and a leap day.
  const getDate = (dayIndex) => addDays('2027-12-25', dayIndex);
  const anyDayIndexes = fc.array(fc.integer({ min: 0, max: 70 }), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(anyDayIndexes, async (dayIndexes) => {
      const database = await openDatabase((await createDatabaseFile()).openConnection);
      const sessions = dayIndexes.map((dayIndex) =>
        createSession({ localDate: getDate(dayIndex) }),
      );
      await database.write((connection) => insertSessions(connection, sessions));
      const lastPracticeDate = getDate(Math.max(...dayIndexes));
      expect(getStreak(await database.read(listStreakRuns), lastPracticeDate)).toEqual({
        ...countStreakDayByDay(dayIndexes),
        lastPracticeDate,
      });
    }),
    SEEDED,
  );
});
