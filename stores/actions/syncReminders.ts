import { getMinutesOnDate } from '../../db/dailyTotalRepository';
import { getReminderInstants, REMINDER_MESSAGE } from '../../domain/reminders';
import type { AppContext } from '../appContext';
import { readCalendarState } from '../calendarStore';
import { runOrNotify } from '../noticeStore';
import { getRunningSession } from '../session/sessionStore';
import { updateSettings } from '../settingsStore';

async function rebuildReminders(app: AppContext): Promise<void> {
  const { clock, notifier } = app.services;
  const permission = await notifier.getPermission();
  app.permissionStore.setState({ notifications: permission });
  if (!app.settingsStore.getState().reminderOn || permission !== 'granted') {
    return notifier.cancelAllNotifications();
  }

  const { today, timeZone } = readCalendarState(clock);
  const hasPracticedToday =
    (await app.database.read((connection) => getMinutesOnDate(connection, today))) > 0;
  const isPracticing = getRunningSession(app.sessionStore.getState()) !== null;
  const skippedDates = hasPracticedToday || isPracticing ? [today] : [];
  await notifier.cancelAllNotifications();
  for (const instantMs of getReminderInstants(clock.getNow(), timeZone, skippedDates)) {
    await notifier.scheduleNotification(instantMs, REMINDER_MESSAGE);
  }
}

/** Replaces the scheduled reminders with those that are due from now on. Never rejects. */
export async function syncReminders(app: AppContext): Promise<void> {
  await runOrNotify(app, 'Your streak reminders couldn’t be updated.', () =>
    app.mutexes.reminders.runExclusive(() => rebuildReminders(app)),
  );
}

/** Asks the system for permission, and resolves to whether it is granted. */
export async function requestNotificationPermission(app: AppContext): Promise<boolean> {
  await runOrNotify(app, 'Notifications couldn’t be turned on. Please try again.', async () => {
    app.permissionStore.setState({
      notifications: await app.services.notifier.requestPermission(),
    });
  });
  return app.permissionStore.getState().notifications === 'granted';
}

export async function setReminderOn(app: AppContext, isOn: boolean): Promise<void> {
  await updateSettings(app, { reminderOn: isOn && (await requestNotificationPermission(app)) });
  await syncReminders(app);
}
