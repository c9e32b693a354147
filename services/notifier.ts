export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationMessage {
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(instantMs: number, message: NotificationMessage): Promise<void>;
  /** Cancels the scheduled notifications; those already shown stay. */
  cancelAllNotifications(): Promise<void>;
  /** Shows a notification at once, without sound. */
  showNotification(message: NotificationMessage): Promise<void>;
}
