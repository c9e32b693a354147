import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getUtcOffsetMs } from '../../domain/zonedTime';
import type { Clock } from '../clock';
import type { NotificationPermission, Notifier } from '../notifier';
import { recordPermissionRequest, wasPermissionRequested } from './permissionRequests';

const REMINDER_CHANNEL_ID = 'reminders';
const MILESTONE_CHANNEL_ID = 'milestones';

/** Android needs a channel before it shows the permission prompt or a notification. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Streak reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(MILESTONE_CHANNEL_ID, {
    name: 'Streak milestones',
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  if (status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
  // From Android 13, the status is "denied" before the first request too.
  const canPrompt = canAskAgain && !granted;
  return canPrompt && !(await wasPermissionRequested('notifications')) ? 'undetermined' : 'denied';
}

/** On iOS a calendar trigger without a time zone follows the wall clock after a flight. Android has none. */
function createReminderTrigger(
  instantMs: number,
  timeZone: string,
): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android')
    return { type: DATE, date: instantMs, channelId: REMINDER_CHANNEL_ID };
  const wallClock = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone));
  return {
    type: CALENDAR,
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

export function createNotifier(clock: Clock): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      await createChannels();
      await recordPermissionRequest('notifications');
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },
    async scheduleNotification(instantMs, { title, body }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: createReminderTrigger(instantMs, clock.getTimeZone()),
      });
    },
    cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async showNotification({ title, body }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: false },
        // A trigger that names only a channel delivers at once.
        trigger: { channelId: MILESTONE_CHANNEL_ID },
      });
    },
  };
}
