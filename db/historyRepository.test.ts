import { getPeriod } from '../domain/historyPeriod';
import { createSession } from '../test/createSession';
import { createDatabaseFile } from '../test/fakes/sqlJsConnection';
import {
  listDailySummaries,
  listHourlyTotals,
  listMonthlyTotals,
  listSessionPage,
} from './historyRepository';
import { upsertJournalEntry } from './journalRepository';
import { runMigrations } from './migrations';
import { insertSessions } from './sessionRepository';

const WEEK = getPeriod('week', '2027-01-11', 1);

/** Each item holds the overrides of a session, and optionally the `mood` of its journal entry. */
async function createConnection(items = []) {
  const connection = await (await createDatabaseFile()).openConnection();
  await runMigrations(connection);
  for (const { mood, ...overrides } of items) {
    const session = createSession(overrides);
    await insertSessions(connection, [session]);
    const entry = { id: session.id, sessionId: session.id, text: '', createdAt: 0, updatedAt: 0 };
    if (mood) await upsertJournalEntry(connection, { ...entry, mood });
  }
  return connection;
}

async function explainQuery(runQuery) {
  const connection = await createConnection();
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  await runQuery(connection);
  const [sql, parameters] = getAllAsync.mock.calls[0];
  const steps = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map((step) => step.detail).join('\n');
}

test('takes the mood of a day from its latest session with a journal entry', async () => {
  const connection = await createConnection([
    { localTime: '12:00', mood: 5 },
    { localTime: '07:00', mood: 2 },
    { localTime: '21:00' },
  ]);
  expect(await listDailySummaries(connection, WEEK)).toEqual([
    { localDate: '2027-01-11', minutes: 30, sessionCount: 3, mood: 5 },
  ]);
});

test('floors each session to minutes before it sums an hour', async () => {
  const connection = await createConnection([
    { localTime: '08:00', actualSec: 90 },
    { localTime: '08:59', actualSec: 90 },
    { localTime: '09:00' },
  ]);
  expect(await listHourlyTotals(connection, '2027-01-11')).toEqual([
    { hour: 8, minutes: 2 },
    { hour: 9, minutes: 10 },
  ]);
});

test('sums the minutes of each month', async () => {
  const connection = await createConnection(
    ['2026-12-31', '2027-01-01', '2027-01-31'].map((localDate) => ({ localDate })),
  );
  expect(await listMonthlyTotals(connection)).toEqual([
    { startDate: '2026-12-01', minutes: 10 },
    { startDate: '2027-01-01', minutes: 20 },
  ]);
});

test('lists the sessions from the last day of the period to the first', async () => {
  const connection = await createConnection(
    ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'].map((localDate) => ({ localDate })),
  );
  const page = await listSessionPage(connection, WEEK, 10);
  expect(page.map((session) => session.localDate)).toEqual(['2027-01-17', '2027-01-11']);
});

test('continues a page between sessions that started at the same instant', async () => {
  const connection = await createConnection([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  const firstPage = await listSessionPage(connection, WEEK, 2);
  const secondPage = await listSessionPage(connection, WEEK, 2, firstPage.at(-1));
  expect([...firstPage, ...secondPage].map((session) => session.id)).toEqual(['c', 'b', 'a']);
});

test.each([
  ['listDailySummaries', (connection) => listDailySummaries(connection, WEEK)],
  ['listHourlyTotals', (connection) => listHourlyTotals(connection, WEEK.startDate)],
  ['listSessionPage', (connection) => listSessionPage(connection, WEEK, 10)],
])('%s scans no table', async (_name, runQuery) => {
  expect(await explainQuery(runQuery)).not.toMatch(/SCAN/);
});

test('reads a page in index order, between both bounds', async () => {
  const plan = await explainQuery((connection) => listSessionPage(connection, WEEK, 10));
  expect(plan).toContain('sessions_by_date (local_date>? AND (local_date,started_at,id)<(?,?,?))');
  expect(plan).not.toContain('TEMP B-TREE');
});
