import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { readFixture } from '../importFiles';
import { eraseAllData, exportDocument } from '../settingsActions';
import { press } from '../userActions';

const NOTIFICATIONS_OFF = 'Notifications are off in system settings';
const REFLECTION_EXCERPT = 'tired, but';

/** `preparePhone` changes the phone before the launch. */
async function openSettings(options = {}, preparePhone = (_phone) => {}) {
  const phone = await createPhone(options);
  preparePhone(phone);
  await phone.launch();
  await press('Settings');
  return phone;
}

/** Opens Settings for a Pro user with history, sounds and the reminder on. */
function openSettingsWithHistory() {
  const databaseBytes = new Uint8Array(readFixture('database-v1.sqlite'));
  return openSettings({ databaseBytes, isPro: true }, (phone) => {
    phone.notifier.permission = 'granted';
    phone.keyValueStorage.items.set('soundSelection', '{"soundIds":["rain"],"volumes":{}}');
  });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function getStoredSetting(phone, name) {
  const [row] = phone.databaseFile.selectRows('SELECT value FROM settings WHERE name = ?', [name]);
  return JSON.parse(row.value);
}

describe('plan', () => {
  test('opens the Paywall from the card of a free user', async () => {
    await openSettings();
    await press(/^Free plan/);
    expect(screen.getByText('$49.99', { exact: false })).toBeOnTheScreen();
  });

  test('shows Pro after a restore', async () => {
    const phone = await openSettings();
    phone.billing.isPro = true;
    await press('Restore purchases');
    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test.each([
    ['online', /No earlier purchase was found/],
    ['unreachable', /The store can’t be reached/],
  ])('explains a restore that finds nothing while the store is %s', async (connection, message) => {
    const phone = await openSettings();
    phone.billing.connection = connection;
    await press('Restore purchases');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('streak reminder', () => {
  test('turns on when permission is granted', async () => {
    await openSettings();
    await press('Streak reminder', 'switch');
    expect(getSwitch('Streak reminder')).toBeChecked();
  });

  test.each([
    [false, /^8:00 PM, on days/],
    [true, /^20:00, on days/],
  ])('shows its time when uses24HourClock is %s', async (uses24HourClock, expectedText) => {
    await openSettings({}, ({ clock }) => {
      clock.calendarPreferences = { firstWeekday: 1, uses24HourClock };
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows off, with the reason, when permission was withdrawn', async () => {
    await openSettings({ settings: { reminderOn: true } }, ({ notifier }) => {
      notifier.permission = 'denied';
    });
    expect(getSwitch('Streak reminder')).not.toBeChecked();
    expect(screen.getByText(NOTIFICATIONS_OFF)).toBeOnTheScreen();
  });

  test('links to the system settings after a refusal', async () => {
    const phone = await openSettings();
    phone.notifier.requestOutcome = 'denied';
    await press('Streak reminder', 'switch');
    await press('Open settings');
    expect(phone.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('health switch', () => {
  test('says that earlier sessions are written too', async () => {
    await openSettings();
    expect(getSwitch('Apple Health')).toHaveTextContent(/new and earlier sessions/);
  });

  test('turns on when permission is granted', async () => {
    await openSettings();
    await press('Apple Health', 'switch');
    expect(getSwitch('Apple Health')).toBeChecked();
  });

  test('stays off, with the reason, after a refusal', async () => {
    const phone = await openSettings();
    phone.health.requestOutcome = 'denied';
    await press('Apple Health', 'switch');
    expect(getSwitch('Apple Health')).not.toBeChecked();
    expect(screen.getByText(/^Access is off/)).toBeOnTheScreen();
  });

  test('is disabled where the health store is unavailable', async () => {
    await openSettings({}, ({ health }) => (health.permission = 'unavailable'));
    expect(getSwitch('Apple Health')).toBeDisabled();
    expect(screen.getByText('Unavailable on this device')).toBeOnTheScreen();
  });
});

describe('timer preferences', () => {
  test('a new default bell replaces the bell last chosen in Timer setup', async () => {
    const phone = await openSettings({ settings: { timerBell: 'deep-bowl' } });
    await press('Default bell, Singing bowl');
    await press('Chime', 'radio');
    expect(getStoredSetting(phone, 'defaultBell')).toBe('chime');
    expect(getStoredSetting(phone, 'timerBell')).toBeNull();
  });

  test('the lead-in outlasts a relaunch', async () => {
    const phone = await openSettings();
    await press('Timer lead-in, Off');
    await press('10 seconds', 'radio');
    await phone.relaunch();
    await press('Settings');
    expect(screen.getByRole('button', { name: 'Timer lead-in, 10 seconds' })).toBeOnTheScreen();
  });
});

test.each([
  'Version 1.0.0',
  /no account, no server/,
  /renews automatically/,
  'Not medical advice',
  /use a synthetic voice/,
])('About shows %s', async (text) => {
  await launchApp();
  await press('Settings');
  await press('About and privacy');
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('About shows the license of the voice on request', async () => {
  await launchApp();
  await press('Settings');
  await press('About and privacy');
  await press('Show the voice license');
  expect(screen.getByText(/Nagoya Institute of Technology/)).toBeOnTheScreen();
});

describe('Erase all data', () => {
  test('says that health samples and Pro are kept', async () => {
    await openSettings();
    await press('Erase all data');
    expect(screen.getByText(/Apple Health stay there, and Pro is kept/)).toBeVisible();
  });

  test('erases nothing when the user declines', async () => {
    const phone = await openSettingsWithHistory();
    await press('Erase all data');
    await press('Keep my data');
    expect(phone.getSessionRows()).toHaveLength(5);
  });

  test('empties every table of user data', async () => {
    const phone = await openSettingsWithHistory();
    await eraseAllData();
    const filledTables = phone.databaseFile
      .selectRows(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`)
      .map(({ name }) => name)
      .filter((name) => phone.databaseFile.selectRows(`SELECT 1 FROM ${name}`).length > 0);
    expect(filledTables).toEqual(['deleted_watch_sessions', 'settings']);
  });

  test('leaves no reflection text in the database file', async () => {
    expect(readFixture('database-v1.sqlite').includes(REFLECTION_EXCERPT)).toBe(true);
    const phone = await openSettingsWithHistory();
    await eraseAllData();
    const fileText = Buffer.from(phone.databaseFile.exportBytes()).toString();
    expect(fileText).not.toContain(REFLECTION_EXCERPT);
    expect(fileText).not.toContain('next line');
  });

  test('clears the sound selection', async () => {
    const phone = await openSettingsWithHistory();
    await eraseAllData();
    expect(phone.keyValueStorage.items.size).toBe(0);
  });

  test('cancels the reminders', async () => {
    const phone = await openSettingsWithHistory();
    expect(phone.notifier.scheduled).not.toEqual([]);
    await eraseAllData();
    expect(phone.notifier.scheduled).toEqual([]);
  });

  test('resets the widget', async () => {
    const phone = await openSettingsWithHistory();
    expect(phone.widgetBridge.calls.at(-1).minutes).toBe(20);
    await eraseAllData();
    expect(phone.widgetBridge.calls.at(-1).minutes).toBe(0);
  });

  test('deletes cached exports and tracks', async () => {
    const phone = await openSettingsWithHistory();
    await exportDocument(phone);
    await phone.trackStorage.writeTrack('session.wav', {});
    await eraseAllData();
    expect(phone.documents.shared).toEqual([]);
    expect(phone.trackStorage.filesByUri.size).toBe(0);
  });

  test('keeps Pro while the store is unreachable', async () => {
    const phone = await openSettingsWithHistory();
    phone.billing.connection = 'unreachable';
    await eraseAllData();
    await phone.relaunch();
    await press('Settings');
    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });

  test('keeps the health samples', async () => {
    const phone = await openSettings({ sessions: [createSession()] });
    await press('Apple Health', 'switch');
    await eraseAllData();
    expect(phone.health.samplesById.size).toBe(1);
  });

  test('keeps everything, and says so, when the write fails', async () => {
    const phone = await openSettingsWithHistory();
    phone.databaseFile.failWhen = (sql) => sql === 'COMMIT';
    await eraseAllData();
    expect(screen.getByText(/^Nothing was erased/)).toBeOnTheScreen();
    expect(phone.getSessionRows()).toHaveLength(5);
    expect(phone.keyValueStorage.items.size).toBe(1);
  });

  test('says so when a cached file cannot be deleted', async () => {
    const phone = await openSettingsWithHistory();
    jest.spyOn(phone.documents, 'deleteCachedDocuments').mockRejectedValue(new Error('EACCES'));
    await eraseAllData();
    expect(screen.getByText(/some files remain/)).toBeOnTheScreen();
  });
});
