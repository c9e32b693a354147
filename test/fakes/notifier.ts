import type {
  NotificationMessage,
  NotificationPermission,
  Notifier,
} from '../../services/notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers when permission is requested. */
  requestOutcome: 'granted' | 'denied';
  scheduled: { instantMs: number; message: NotificationMessage }[];
  delivered: NotificationMessage[];
  /** Delivers what is due at `nowMs`, as the system does whether or not the app runs. */
  deliverDueNotifications(nowMs: number): void;
}

export function createFakeNotifier(): FakeNotifier {
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    requestOutcome: 'granted',
    scheduled: [],
    delivered: [],
    deliverDueNotifications(nowMs) {
      const due = notifier.scheduled.filter(({ instantMs }) => instantMs <= nowMs);
      notifier.delivered.push(...due.map(({ message }) => message));
      notifier.scheduled = notifier.scheduled.filter(({ instantMs }) => instantMs > nowMs);
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.requestOutcome;
      return notifier.permission;
    },
    async scheduleNotification(instantMs, message) {
      notifier.scheduled.push({ instantMs, message });
    },
    async cancelAllNotifications() {
      notifier.scheduled = [];
    },
    async showNotification(message) {
      notifier.delivered.push(message);
    },
  };
  return notifier;
}
