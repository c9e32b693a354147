import { createSession } from '../test/createSession';
import { createDatabaseFile } from '../test/fakes/sqlJsConnection';
import { getMinutesOnDate } from './dailyTotalRepository';
import { openDatabase } from './database';
import { NewerDatabaseError } from './migrations';
import { deleteSessionRow, findSession, insertSessions } from './sessionRepository';

async function openEmptyDatabase() {
  return openDatabase((await createDatabaseFile()).openConnection);
}

test('reads a session back as it was written', async () => {
  const database = await openEmptyDatabase();
  const plan = {
    kind: 'guided',
    title: 'Sleep',
    guidedId: 'sleep',
    durationSec: 900,
    presetSoundIds: null,
  };
  const session = createSession({
    title: `Robert'); DROP TABLE sessions; -- "🙂"`,
    soundIds: ['rain'],
    plan,
  });
  await database.write((connection) => insertSessions(connection, [session]));
  expect(await database.read((connection) => findSession(connection, session.id))).toEqual(session);
});

test('ignores a second insert with the same id', async () => {
  const database = await openEmptyDatabase();
  const session = createSession();
  expect(await database.write((connection) => insertSessions(connection, [session, session]))).toBe(
    1,
  );
});

test('floors minutes per session before summing a day', async () => {
  const database = await openEmptyDatabase();
  const sessions = [createSession({ actualSec: 119 }), createSession({ actualSec: 119 })];
  await database.write((connection) => insertSessions(connection, sessions));
  expect(await database.read((connection) => getMinutesOnDate(connection, '2027-01-11'))).toBe(2);
});

test('subtracts a deleted session from its day', async () => {
  const database = await openEmptyDatabase();
  const sessions = [createSession({ actualSec: 300 }), createSession({ actualSec: 120 })];
  await database.write((connection) => insertSessions(connection, sessions));
  await database.write((connection) => deleteSessionRow(connection, sessions[0].id));
  expect(await database.read((connection) => getMinutesOnDate(connection, '2027-01-11'))).toBe(2);
});

test.each([
  ['under 60 s', { actualSec: 59 }],
  ['longer than planned', { plannedSec: 599 }],
  ['of an unknown source', { source: 'cloud' }],
  ['whose end counts a pause', { endedAt: Date.parse('2027-01-11T08:00Z') }],
])('rejects a session %s', async (_description, overrides) => {
  const database = await openEmptyDatabase();
  const write = database.write((connection) =>
    insertSessions(connection, [createSession(overrides)]),
  );
  await expect(write).rejects.toThrow('CHECK constraint failed');
});

test('rolls back a write that fails halfway', async () => {
  const database = await openEmptyDatabase();
  const session = createSession();
  const write = database.write(async (connection) => {
    await insertSessions(connection, [session]);
    throw new Error('second step failed');
  });
  await expect(write).rejects.toThrow('second step failed');
  expect(await database.read((connection) => findSession(connection, session.id))).toBeNull();
});

test('refuses a database from a newer version', async () => {
  const file = await createDatabaseFile();
  file.execute('PRAGMA user_version = 999');
  await expect(openDatabase(file.openConnection)).rejects.toThrow(NewerDatabaseError);
});

test('does not replace a corrupt file with a new database', async () => {
  const file = await createDatabaseFile(new Uint8Array(4096).fill(7));
  await expect(openDatabase(file.openConnection)).rejects.toThrow('file is not a database');
  expect(() => file.selectRows('SELECT * FROM sqlite_schema')).toThrow('file is not a database');
});
