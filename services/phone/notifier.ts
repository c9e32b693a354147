import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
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

export function createNotifier(): Notifier {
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
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: instantMs,
          channelId: REMINDER_CHANNEL_ID,
        },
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
