import { screen } from '@testing-library/react-native';
import * as guidedSuggestions from '../../constants/guidedSuggestions';
import { createPhone, launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { completeTimer, deleteFirstSession, TWO_DAY_STREAK } from '../sessionActions';
import { openTab, press, startTimer } from '../userActions';

const SERVICE_METHODS = [
  ['billing', 'getStatus'],
  ['documents', 'deleteCachedDocuments'],
  ['health', 'getPermission'],
  ['health', 'writeSample'],
  ['health', 'deleteSample'],
  ['keyValueStorage', 'getItem'],
  ['notifier', 'getPermission'],
  ['notifier', 'cancelAllNotifications'],
  ['notifier', 'scheduleNotification'],
  ['notifier', 'showNotification'],
  ['trackStorage', 'deleteTrack'],
  ['trackStorage', 'deleteAllTracks'],
  ['watchLink', 'getPendingMessages'],
  ['widgetBridge', 'setTodayMinutes'],
];

const SAVE_STATEMENTS = [
  'BEGIN',
  'INSERT INTO sessions',
  'DELETE FROM checkpoints',
  'INTO celebrated_milestones',
  'COMMIT',
];

test.each(SERVICE_METHODS)(
  'launches, saves and deletes while %s.%s fails',
  async (serviceName, methodName) => {
    const phone = await createPhone({
      sessions: TWO_DAY_STREAK,
      settings: { reminderOn: true, healthOn: true },
    });
    phone.notifier.permission = 'granted';
    phone.health.permission = 'granted';
    const method = jest
      .spyOn(phone[serviceName], methodName)
      .mockRejectedValue(new Error('failure'));
    await phone.launch();

    await completeTimer(phone, 1);
    await phone.play(15, 15);
    await press('Skip');
    expect(phone.getSessionRows()).toHaveLength(3);

    await deleteFirstSession();
    expect(phone.getSessionRows()).toHaveLength(2);
    expect(method).toHaveBeenCalled();
  },
);

test.each([
  ['audio', 'activate'],
  ['audio', 'loadSource'],
  ['audioFocus', 'requestFocus'],
  ['trackStorage', 'readAsset'],
  ['trackStorage', 'writeTrack'],
])(
  'explains a start that fails in %s.%s, and starts on the next tap',
  async (serviceName, methodName) => {
    const phone = await launchApp();
    jest.spyOn(phone[serviceName], methodName).mockRejectedValueOnce(new Error('failure'));
    await startTimer(10);
    expect(screen.getByText(/couldn’t start/)).toBeOnTheScreen();

    await press('Start');
    expect([phone.audio.getUnreleasedPlayers().length, phone.trackStorage.filesByUri.size]).toEqual(
      [1, 1],
    );
  },
);

describe.each(SAVE_STATEMENTS)('when "%s" fails during the save', (statement) => {
  async function failSave() {
    const phone = await launchApp({ sessions: TWO_DAY_STREAK });
    await startTimer(2);
    await phone.play(110, 5);
    phone.databaseFile.failWhen = (sql) => sql.includes(statement);
    await phone.play(10, 10);
    phone.databaseFile.failWhen = () => false;
    return phone;
  }

  test('says so, and a retry records the session once', async () => {
    const phone = await failSave();
    expect(screen.getByText(/This session couldn’t be saved yet/)).toBeVisible();
    await press('Try again');
    await phone.relaunch();
    expect(phone.getSessionRows().map((row) => row.actual_sec)).toEqual([600, 600, 120]);
  });

  test('a restart records the last checkpoint once, with its milestone', async () => {
    const phone = await failSave();
    await phone.relaunch();
    await press('OK');
    expect(phone.getSessionRows().map((row) => row.actual_sec)).toEqual([600, 600, 105]);
    expect(screen.getByText('3-day streak!')).toBeVisible();
  });
});

test('updates the widget at the next launch when killed right after the commit', async () => {
  const phone = await launchApp();
  jest.spyOn(phone.widgetBridge, 'setTodayMinutes').mockReturnValueOnce(new Promise(() => {}));
  await completeTimer(phone, 2);
  await phone.relaunch();
  expect(phone.widgetBridge.calls.at(-1).minutes).toBe(2);
});

test('plays on while checkpoints fail', async () => {
  const phone = await launchApp();
  phone.databaseFile.failWhen = (sql) => sql.includes('INTO checkpoints');
  await completeTimer(phone, 2);
  expect(phone.getSessionRows()).toMatchObject([{ actual_sec: 120 }]);
});

test.each(['INTO pending_sample_deletions', 'DELETE FROM sessions', 'COMMIT'])(
  'keeps the session and says so when "%s" fails during a delete',
  async (statement) => {
    const phone = await launchApp({
      sessions: [createSession({ healthSynced: true, healthSampleId: 'sample' })],
    });
    phone.databaseFile.failWhen = (sql) => sql.includes(statement);
    await deleteFirstSession();
    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
    expect(
      phone.databaseFile.selectRows(
        'SELECT id FROM sessions UNION ALL SELECT target_id FROM pending_sample_deletions',
      ),
    ).toHaveLength(1);
  },
);

test.each(['PRAGMA user_version', 'FROM settings', 'FROM daily_totals'])(
  'offers a retry that loses nothing when "%s" fails at launch',
  async (statement) => {
    const phone = await createPhone({ sessions: [createSession()] });
    phone.databaseFile.failWhen = (sql) => sql.includes(statement);
    await phone.launch();
    expect(screen.getByText('Your history couldn’t be opened')).toBeVisible();

    phone.databaseFile.failWhen = () => false;
    await press('Try again');
    expect(screen.getByText('10 min today')).toBeVisible();
  },
);

test('asks for an update when the database is from a newer version, and leaves it whole', async () => {
  const phone = await createPhone({ sessions: [createSession()] });
  phone.databaseFile.execute('PRAGMA user_version = 99');
  await phone.launch();
  expect(screen.getByText('Please update Stillspring')).toBeVisible();
  expect(phone.getSessionRows()).toHaveLength(1);
});

test('recovers to Home from an error during a render', async () => {
  await launchApp({ sessions: [createSession()] });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(guidedSuggestions, 'getGuidedSuggestion').mockImplementation(() => {
    throw new Error('failure');
  });
  await openTab('Guided');
  await press('Try again');
  expect(screen.getByText('10 min today')).toBeVisible();
});
