import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { completeTimer, deleteFirstSession, turnOnSetting } from '../sessionActions';
import { endSession, press, startTimer } from '../userActions';

describe('reminders', () => {
  const getNextReminder = (phone) => new Date(phone.notifier.scheduled[0].instantMs).toISOString();

  async function launchWithReminders(options = {}) {
    const phone = await createPhone({ ...options, settings: { reminderOn: true } });
    phone.notifier.permission = 'granted';
    await phone.launch();
    return phone;
  }

  test('stay at 30 however often they are rebuilt', async () => {
    const phone = await launchWithReminders();
    await phone.setAppState('active');
    await phone.relaunch();
    expect(phone.notifier.scheduled).toHaveLength(30);
  });

  test('skip today while a session runs', async () => {
    const phone = await launchWithReminders();
    await startTimer(10);
    expect(getNextReminder(phone)).toBe('2027-01-12T20:00:00.000Z');
  });

  test('include today again after a session that was too short', async () => {
    const phone = await launchWithReminders();
    await startTimer(10);
    await endSession();
    expect(getNextReminder(phone)).toBe('2027-01-11T20:00:00.000Z');
  });

  test('include today again after its session is deleted', async () => {
    const phone = await launchWithReminders({ sessions: [createSession()] });
    await deleteFirstSession();
    expect(getNextReminder(phone)).toBe('2027-01-11T20:00:00.000Z');
  });

  test('move to 20:00 in a new time zone', async () => {
    const phone = await launchWithReminders();
    phone.clock.timeZone = 'Europe/Berlin';
    await phone.setTime('2027-01-11T10:00:00Z');
    expect(getNextReminder(phone)).toBe('2027-01-11T19:00:00.000Z');
  });

  test('are cancelled when the permission is withdrawn', async () => {
    const phone = await launchWithReminders();
    phone.notifier.permission = 'denied';
    await phone.setAppState('active');
    expect(phone.notifier.scheduled).toEqual([]);
  });
});

describe('health sync', () => {
  async function launchWithHealth(options = {}) {
    const phone = await createPhone({ ...options, settings: { healthOn: true } });
    phone.health.permission = 'granted';
    await phone.launch();
    return phone;
  }

  test('writes nothing until it is turned on', async () => {
    const phone = await launchApp();
    phone.health.permission = 'granted';
    await completeTimer(phone, 1);
    expect(phone.health.samplesById.size).toBe(0);
  });

  test('writes earlier phone sessions when turned on, and no watch or imported one', async () => {
    const sessions = ['phone', 'watch', 'import'].map((source) => createSession({ source }));
    const phone = await launchApp({ sessions });
    await turnOnSetting('Apple Health');
    expect([...phone.health.samplesById.values()].map(({ sessionId }) => sessionId)).toEqual([
      sessions[0].id,
    ]);
  });

  test('retries a failed write at the next launch', async () => {
    const phone = await launchWithHealth();
    phone.health.isFailing = true;
    await completeTimer(phone, 1);
    expect(phone.getSessionRows()).toMatchObject([{ health_synced: 0 }]);

    phone.health.isFailing = false;
    await phone.relaunch();
    expect(phone.getSessionRows()).toMatchObject([{ health_synced: 1 }]);
  });

  test('makes no second sample when the app restarts between the write and its record', async () => {
    const phone = await launchWithHealth();
    phone.databaseFile.failWhen = (sql) => sql.includes('SET health_synced');
    await completeTimer(phone, 1);
    phone.databaseFile.failWhen = () => false;
    await phone.relaunch();
    expect(phone.health.samplesById.size).toBe(1);
  });

  test('turns itself off with a notice when the permission is withdrawn', async () => {
    const phone = await launchWithHealth();
    phone.health.permission = 'denied';
    await phone.setAppState('active');
    expect(screen.getByText(/Apple Health sync is off/)).toBeOnTheScreen();
    await press('Settings');
    expect(screen.getByRole('switch', { name: 'Apple Health' })).not.toBeChecked();
  });

  test('deletes the sample of a deleted session', async () => {
    const phone = await launchWithHealth({ sessions: [createSession()] });
    await deleteFirstSession();
    expect(phone.health.samplesById.size).toBe(0);
  });

  test('writes the other sessions when one of them keeps failing', async () => {
    const phone = await launchApp({ sessions: [createSession(), createSession()] });
    jest.spyOn(phone.health, 'writeSample').mockRejectedValueOnce(new Error('failure'));
    await turnOnSetting('Apple Health');
    expect(phone.health.samplesById.size).toBe(1);
  });

  test('retries a failed deletion at the next launch', async () => {
    const phone = await launchWithHealth({ sessions: [createSession()] });
    phone.health.isFailing = true;
    await deleteFirstSession();
    expect(phone.health.samplesById.size).toBe(1);

    phone.health.isFailing = false;
    await phone.relaunch();
    expect(phone.health.samplesById.size).toBe(0);
  });
});
