import { screen } from '@testing-library/react-native';
import { DATABASE_VERSION } from '../../db/migrations';
import { launchApp } from '../appHarness';
import {
  createFixtureDocument,
  LONGEST_REFLECTION,
  readFixture,
  readImportText,
} from '../importFiles';
import { exportDocument, importDocument } from '../settingsActions';
import { openTab, press } from '../userActions';

// The fixtures stand for the files that users have. When a test here fails, fix the migration or
// the backup reader; never regenerate a fixture.

const BACKUP_V1 = createFixtureDocument('backup-v1.json');

async function launchWithDatabaseV1() {
  const databaseBytes = new Uint8Array(readFixture('database-v1.sqlite'));
  const phone = await launchApp({ databaseBytes, isPro: true });
  await press('Settings');
  return phone;
}

async function launchAndImportBackupV1() {
  const phone = await launchApp();
  await press('Settings');
  await importDocument(phone, BACKUP_V1);
  return phone;
}

describe.each([
  ['database', launchWithDatabaseV1],
  ['backup', launchAndImportBackupV1],
])('a version 1 %s', (_format, launchWithHistory) => {
  async function readHistory() {
    return readImportText((await exportDocument(await launchWithHistory())).text);
  }

  test('keeps every field of every session and journal entry', async () => {
    const { plans, sessions } = JSON.parse(BACKUP_V1.text);
    const expectedRecords = sessions.map(({ planIndex, journalEntry = null, ...session }) => ({
      session: { ...session, plan: plans[planIndex] ?? null },
      journalEntry,
    }));
    expect(expectedRecords).toHaveLength(5);
    expect((await readHistory()).records).toMatchObject(expectedRecords);
  });

  test('keeps the longest reflection', async () => {
    expect((await readHistory()).records[1].journalEntry.text).toBe(LONGEST_REFLECTION);
  });

  test.each([
    'patterns',
    'favorites',
    'celebratedMilestones',
    'deletedWatchSessionIds',
    'preferences',
  ])('keeps its %s', async (key) => {
    expect((await readHistory()).extras[key]).toMatchObject(JSON.parse(BACKUP_V1.text)[key]);
  });

  test('shows its streak in History', async () => {
    await launchWithHistory();
    await press('Back');
    await openTab('History');
    expect(screen.getByTestId('history.currentStreak')).toHaveTextContent('4 days');
  });
});

test('a version 1 database is migrated to the current version', async () => {
  const { databaseFile } = await launchWithDatabaseV1();
  expect(databaseFile.selectRows('PRAGMA user_version')).toEqual([
    { user_version: DATABASE_VERSION },
  ]);
});

test('a migrated version 1 database has the schema of a fresh install', async () => {
  const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const migratedSchema = (await launchWithDatabaseV1()).databaseFile.selectRows(schemaQuery);
  expect(migratedSchema).toEqual((await launchApp()).databaseFile.selectRows(schemaQuery));
});

test('a version 1 backup restores the sound selection', async () => {
  const phone = await launchAndImportBackupV1();
  expect(JSON.parse(phone.keyValueStorage.items.get('soundSelection'))).toEqual({
    soundIds: ['rain', 'ocean'],
    volumes: { rain: 0.4 },
  });
});
