import { openDatabase } from '../db/database';
import { insertFavorite } from '../db/favoriteRepository';
import { upsertPattern } from '../db/patternRepository';
import { findLastPlan, insertSessions } from '../db/sessionRepository';
import { readSettings, writeSettings } from '../db/settingsRepository';
import { insertJournalEntries } from '../db/transferRepository';
import type { Clock } from '../services/clock';
import type { OpenSqlConnection, SqlConnection } from '../services/sqlConnection';
import type { DevOptions } from './devOptions';
import type { FakeBilling } from './fakes/billing';
import { createSampleRecords } from './sampleHistory';

const TEN_YEARS_IN_DAYS = 3652;
const DEFAULT_TEN_YEAR_SESSION_COUNT = 10_000;

type Scenario = (connection: SqlConnection, clock: Clock, options: DevOptions) => Promise<void>;

async function insertHistory(
  connection: SqlConnection,
  clock: Clock,
  sessionCountsByAge: number[],
): Promise<void> {
  const records = createSampleRecords(clock, sessionCountsByAge);
  await insertSessions(
    connection,
    records.map((record) => record.session),
  );
  await insertJournalEntries(connection, records);
}

/** Spreads `sessionCount` sessions evenly over the days up to today, at least one a day. */
function spreadSessions(sessionCount: number): number[] {
  const dayCount = Math.min(sessionCount, TEN_YEARS_IN_DAYS);
  const countUpTo = (dayIndex: number): number => Math.floor((dayIndex * sessionCount) / dayCount);
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => countUpTo(dayIndex + 1) - countUpTo(dayIndex),
  );
}

const SCENARIOS: Record<string, Scenario> = {
  pro: (connection) => writeSettings(connection, { isPro: true }),
  'two-day-streak': (connection, clock) => insertHistory(connection, clock, [0, 1, 1]),
  async 'regular-user'(connection, clock) {
    const restDayAges = [6, 28, 29, 37, 45, 46, 58];
    const sessionCountsByAge = Array.from({ length: 70 }, (_, age) =>
      restDayAges.includes(age) ? 0 : 1 + Number(age % 4 === 0),
    );
    await insertHistory(connection, clock, sessionCountsByAge);
    const createdAt = clock.getNow();
    const timing = { inhaleSec: 4, holdInSec: 2, exhaleSec: 5.5, holdOutSec: 1.5 };
    await upsertPattern(connection, {
      id: 'evening',
      name: 'Evening wind-down',
      ...timing,
      builtIn: false,
      createdAt,
    });
    await insertFavorite(connection, {
      id: 'box',
      targetType: 'pattern',
      targetId: 'box',
      createdAt,
    });
    await insertFavorite(connection, {
      id: 'sleep',
      targetType: 'guided',
      targetId: 'sleep',
      createdAt,
    });
  },
  'ten-year-history': (connection, clock, { sessionCount }) =>
    insertHistory(
      connection,
      clock,
      spreadSessions(sessionCount ?? DEFAULT_TEN_YEAR_SESSION_COUNT),
    ),
};

async function seedScenarios(
  connection: SqlConnection,
  clock: Clock,
  options: DevOptions,
): Promise<void> {
  const hasHistory = (await findLastPlan(connection)) !== null;
  for (const name of options.scenarioNames) {
    const scenario = SCENARIOS[name];
    if (!scenario)
      throw new RangeError(
        `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`,
      );
    if (name === 'pro' || !hasHistory) await scenario(connection, clock, options);
  }
}

/**
 * Wraps the opening of the database so that it first seeds the chosen scenarios. The fake store
 * starts with the stored Pro status, so that a purchase outlasts a reload.
 */
export function addScenarios(
  openSqlConnection: OpenSqlConnection,
  options: DevOptions,
  clock: Clock,
  billing: FakeBilling,
): OpenSqlConnection {
  return async () => {
    const connection = await openSqlConnection();
    const database = await openDatabase(async () => connection);
    if (options.scenarioNames.length > 0)
      await database.write(() => seedScenarios(connection, clock, options));
    billing.isPro = (await database.read(readSettings)).isPro;
    return connection;
  };
}
