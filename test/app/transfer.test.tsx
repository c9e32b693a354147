import { screen } from '@testing-library/react-native';
import { addDays } from '../../domain/localDate';
import { MAX_FILE_BYTES } from '../../domain/transfer/importSource';
import { launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { createFixtureDocument, LONGEST_REFLECTION, readFixture } from '../importFiles';
import {
  chooseDocument,
  confirmImport,
  eraseAllData,
  exportDocument,
  importDocument,
} from '../settingsActions';
import { doubleTap, press } from '../userActions';

const BACKUP = createFixtureDocument('backup-v1.json');
const INSIGHT_LOG = createFixtureDocument('insight-timer.csv');
const CSV_LABEL = 'Sessions as CSV';

async function openSettings(options = {}) {
  const phone = await launchApp(options);
  await press('Settings');
  return phone;
}

function openSettingsWithHistory() {
  return openSettings({ databaseBytes: new Uint8Array(readFixture('database-v1.sqlite')) });
}

function createDailySessions(dayCount) {
  return Array.from({ length: dayCount }, (_, age) =>
    createSession({ localDate: addDays('2027-01-11', -age) }),
  );
}

function selectHistory({ databaseFile }) {
  const selectTable = (table) => databaseFile.selectRows(`SELECT * FROM ${table} ORDER BY 1`);
  return [
    // Parsed, because the order of a plan's keys has no meaning.
    selectTable('sessions').map((row) => ({ ...row, plan: JSON.parse(row.plan) })),
    ...['daily_totals', 'journal_entries', 'patterns', 'favorites'].map(selectTable),
  ];
}

function selectReflections({ databaseFile }) {
  return databaseFile.selectRows('SELECT session_id, mood, text FROM journal_entries ORDER BY 1');
}

describe('round trip', () => {
  test('export, erase and importing twice gives the same history', async () => {
    const phone = await openSettingsWithHistory();
    const expectedHistory = selectHistory(phone);
    const backup = await exportDocument(phone);
    await eraseAllData();
    expect(phone.getSessionRows()).toEqual([]);
    await importDocument(phone, backup);
    await importDocument(phone, backup);
    expect(selectHistory(phone)).toEqual(expectedHistory);
  });

  test('a CSV brings every mood and reflection back', async () => {
    const phone = await openSettingsWithHistory();
    const expectedReflections = selectReflections(phone);
    const csv = await exportDocument(phone, CSV_LABEL);
    await eraseAllData();
    await importDocument(phone, csv);
    expect(selectReflections(phone)).toEqual(expectedReflections);
    expect(selectReflections(phone)[0].text).toBe(LONGEST_REFLECTION);
  });

  test('a history of several pages shows progress and comes back whole', async () => {
    const phone = await openSettings({ sessions: createDailySessions(2500) });
    const expectedRows = phone.getSessionRows();
    const backup = await exportDocument(phone);
    await eraseAllData();
    await chooseDocument(phone, backup);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 28 });
    while (screen.queryByRole('progressbar')) await phone.advanceTimers(1);
    await confirmImport();
    expect(phone.getSessionRows()).toEqual(expectedRows);
  });
});

describe('Insight Timer', () => {
  test('previews the sample without writing', async () => {
    const phone = await openSettings();
    await chooseDocument(phone, INSIGHT_LOG);
    for (const label of ['New sessions: 3', 'Minutes: 115', 'Skipped as under a minute: 1'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(phone.getSessionRows()).toEqual([]);
  });

  test('ends on a result with the best streak', async () => {
    await chooseDocument(await openSettings(), INSIGHT_LOG);
    await confirmImport();
    expect(screen.getByTestId('import.result')).toHaveTextContent(/best streak is 3 days/);
  });

  test('leads from the result to History', async () => {
    await chooseDocument(await openSettings(), INSIGHT_LOG);
    await confirmImport();
    await press('View history');
    expect(screen.getByRole('button', { name: 'History' })).toBeSelected();
  });

  test('writes no health samples', async () => {
    const phone = await openSettings();
    await press('Apple Health', 'switch');
    await importDocument(phone, INSIGHT_LOG);
    expect(phone.getSessionRows()).toHaveLength(3);
    expect(phone.health.samplesById.size).toBe(0);
  });
});

describe('duplicates', () => {
  test('a log adds nothing after a change of time zone', async () => {
    const phone = await openSettings();
    await importDocument(phone, INSIGHT_LOG);
    phone.clock.timeZone = 'America/Los_Angeles';
    await chooseDocument(phone, INSIGHT_LOG);
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  test('a log adds nothing after a spreadsheet dropped the seconds', async () => {
    const phone = await openSettings();
    await importDocument(phone, INSIGHT_LOG);
    const text = INSIGHT_LOG.text.replace(/( \d\d:\d\d):\d\d/g, '$1');
    await chooseDocument(phone, { name: 'resaved.csv', text });
    expect(screen.getByLabelText('Skipped as duplicates: 3')).toBeOnTheScreen();
  });

  test('a CSV adds nothing to the sessions of a backup', async () => {
    const phone = await openSettings();
    await importDocument(phone, BACKUP);
    await chooseDocument(phone, await exportDocument(phone, CSV_LABEL));
    expect(screen.getByLabelText('Skipped as duplicates: 5')).toBeOnTheScreen();
  });

  test('a double tap imports once', async () => {
    await chooseDocument(await openSettings(), INSIGHT_LOG);
    await doubleTap(/^Import /);
    expect(screen.getByTestId('import.result')).toHaveTextContent(/New sessions3/);
  });

  test('a backup overwrites no session, reflection or pattern', async () => {
    const phone = await openSettingsWithHistory();
    phone.databaseFile.execute(`
      UPDATE sessions SET title = 'Edited';
      UPDATE journal_entries SET text = 'Edited';
      UPDATE patterns SET name = 'Edited'`);
    const expectedHistory = selectHistory(phone);
    await chooseDocument(phone, BACKUP);
    await confirmImport();
    expect(selectHistory(phone)).toEqual(expectedHistory);
  });

  test('a backup adds its reflections to stored sessions that have none', async () => {
    const phone = await openSettingsWithHistory();
    const expectedReflections = selectReflections(phone);
    phone.databaseFile.execute('DELETE FROM journal_entries');
    await importDocument(phone, BACKUP);
    expect(selectReflections(phone)).toEqual(expectedReflections);
  });

  test('a backup restores only the preferences that are at their default', async () => {
    await importDocument(await openSettings({ settings: { defaultBell: 'none' } }), BACKUP);
    expect(screen.getByRole('button', { name: 'Default bell, None' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Timer lead-in, 10 seconds' })).toBeOnTheScreen();
  });
});

describe('after an import', () => {
  test('the widget shows today’s imported minutes', async () => {
    const phone = await openSettings();
    await importDocument(phone, BACKUP);
    expect(phone.widgetBridge.calls.at(-1).minutes).toBe(20);
  });

  test('a 3-day streak is not celebrated', async () => {
    const phone = await openSettings({ sessions: createDailySessions(3) });
    phone.notifier.permission = 'granted';
    const csv = await exportDocument(phone, CSV_LABEL);
    await eraseAllData();
    await importDocument(phone, csv);
    await press('Back');
    expect(phone.getSessionRows()).toHaveLength(3);
    expect(screen.queryByText('3-day streak!')).toBeNull();
    expect(phone.notifier.delivered).toEqual([]);
  });

  test('a backup that claims Pro has not granted it', async () => {
    const text = BACKUP.text.replace('"preferences":{', '"preferences":{"isPro":true,');
    await importDocument(await openSettings(), { name: 'edited.json', text });
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test.each([
    ['truncated backup', { text: BACKUP.text.slice(0, -100) }, /cut off or damaged/],
    ['truncated log', { text: INSIGHT_LOG.text.slice(0, -30) }, /^Row 5: .*cut off/],
    ['foreign file', { text: '%PDF-1.7' }, /isn’t a Stillspring export/],
    ['file over 50 MB', { text: '', byteLength: MAX_FILE_BYTES + 1 }, /larger than 50 MB/],
  ])('a %s changes nothing and names the cause', async (_description, document, message) => {
    const phone = await openSettings();
    await chooseDocument(phone, { name: 'file', ...document });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.getSessionRows()).toEqual([]);
  });

  test('a cancelled picker shows no error', async () => {
    await chooseDocument(await openSettings(), null);
    expect(screen.getByText('Bring your practice along')).toBeOnTheScreen();
  });

  test('a file that cannot be read is explained', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.documents, 'pickDocument').mockRejectedValue(new Error('EIO'));
    await chooseDocument(phone, BACKUP);
    expect(screen.getByText(/The file couldn’t be opened/)).toBeOnTheScreen();
  });

  test('a write that fails late in an import is rolled back and explained', async () => {
    const phone = await openSettings({ sessions: [createSession()] });
    const expectedHistory = selectHistory(phone);
    await chooseDocument(phone, BACKUP);
    phone.databaseFile.failWhen = (sql) => sql.includes('INTO settings');
    await confirmImport();
    expect(screen.getByText(/couldn’t be saved, so nothing was changed/)).toBeOnTheScreen();
    expect(selectHistory(phone)).toEqual(expectedHistory);
    expect(phone.keyValueStorage.items.size).toBe(0);
  });

  test('a failed import can be retried from its preview', async () => {
    const phone = await openSettings();
    await chooseDocument(phone, INSIGHT_LOG);
    phone.databaseFile.failWhen = (sql) => sql === 'COMMIT';
    await confirmImport();
    phone.databaseFile.failWhen = () => false;
    await confirmImport();
    expect(phone.getSessionRows()).toHaveLength(3);
  });

  test.each([
    ['widgetBridge', 'setTodayMinutes', 'The widget couldn’t be updated.'],
    ['keyValueStorage', 'setItem', 'Your sounds couldn’t be saved for next time.'],
  ])('a failing %s is reported and keeps the import', async (service, method, message) => {
    const phone = await openSettings();
    jest.spyOn(phone[service], method).mockRejectedValue(new Error('EIO'));
    await importDocument(phone, BACKUP);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.getSessionRows()).toHaveLength(5);
  });

  test('a failed read during an export shares no partial file', async () => {
    const phone = await openSettingsWithHistory();
    phone.databaseFile.failWhen = (sql) => sql.includes('AS journalEntry');
    expect(await exportDocument(phone)).toBeUndefined();
    expect(screen.getByText(/The export didn’t work/)).toBeOnTheScreen();
  });

  test('a failed share can be retried from the open sheet', async () => {
    const phone = await openSettingsWithHistory();
    jest.spyOn(phone.documents, 'shareDocument').mockRejectedValueOnce(new Error('ENOSPC'));
    await exportDocument(phone);
    expect(screen.getByText(/The export didn’t work/)).toBeOnTheScreen();
    await press('Full backup');
    expect(phone.documents.shared).toMatchObject([{ name: 'stillspring-backup-2027-01-11.json' }]);
  });

  test('an export over the import limit is shared only after a warning', async () => {
    const phone = await openSettingsWithHistory();
    jest.spyOn(TextEncoder.prototype, 'encode').mockReturnValue(new Uint8Array(MAX_FILE_BYTES + 1));
    expect(await exportDocument(phone)).toBeUndefined();
    await press('Export anyway');
    expect(phone.documents.shared).toHaveLength(1);
  });

  test('a CSV of no sessions is explained and not shared', async () => {
    expect(await exportDocument(await openSettings(), CSV_LABEL)).toBeUndefined();
    expect(screen.getByText('There are no sessions to export yet.')).toBeOnTheScreen();
  });
});
