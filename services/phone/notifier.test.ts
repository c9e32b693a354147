import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// expo-notifications' own JavaScript runs, above one stand-in for these native modules.
const native = Object.assign(new globalThis.expo.NativeModule(), {
  __expo_module_name__: 'ExpoNotifications',
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  handleNotificationAsync: jest.fn(),
});
const REPLACED_MODULES = [
  'ExpoNotificationPermissionsModule',
  'ExpoNotificationScheduler',
  'ExpoNotificationChannelManager',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
];
const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) =>
  REPLACED_MODULES.includes(name) ? native : requireNativeModule(name);
const notifier = jest
  .requireActual('./notifier')
  .createNotifier({ getTimeZone: () => 'Europe/Berlin' });

const MESSAGE = { title: 'Keep your streak', body: 'One quiet minute counts.' };
const REMINDER_MS = Date.parse('2027-01-11T20:00Z');
const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };

function getScheduledRequest() {
  const [, content, trigger] = native.scheduleNotificationAsync.mock.lastCall;
  return { content, trigger };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a new iOS install', { status: 'undetermined', granted: false }, 'undetermined'],
  ['a new Android 13 install', ANDROID_NOT_GRANTED, 'undetermined'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['a block in settings', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission after %s', async (_description, response, expected) => {
  native.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expected);
});

test('reads a first refusal on Android as denied from then on', async () => {
  native.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);
  await notifier.requestPermission();
  expect(await notifier.getPermission()).toBe('denied');
});

test('a request resolves to what the user chose', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  native.requestPermissionsAsync.mockImplementationOnce(async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });
  expect(await notifier.requestPermission()).toBe('granted');
});

test('schedules a reminder with sound at the given instant, on iOS as a wall-clock time', async () => {
  await notifier.scheduleNotification(REMINDER_MS, MESSAGE);
  expect(getScheduledRequest()).toEqual({
    content: { ...MESSAGE, sound: true },
    trigger:
      Platform.OS === 'android'
        ? { type: 'date', timestamp: REMINDER_MS, channelId: 'reminders' }
        : { type: 'calendar', year: 2027, month: 1, day: 11, hour: 21, minute: 0, repeats: false },
  });
});

test('shows a notification at once and without sound', async () => {
  await notifier.showNotification(MESSAGE);
  expect(getScheduledRequest()).toEqual({
    content: { ...MESSAGE, sound: false },
    trigger: Platform.OS === 'android' ? { type: 'channel', channelId: 'milestones' } : null,
  });
});

test('cancels the scheduled notifications', async () => {
  await notifier.cancelAllNotifications();
  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('shows a notification silently while the app is in the foreground', async () => {
  const notification = { request: { content: MESSAGE } };
  native.emit('onHandleNotification', { id: 'notification-1', notification });
  await new Promise((resolve) => setTimeout(resolve));
  expect(native.handleNotificationAsync).toHaveBeenCalledWith(
    'notification-1',
    expect.objectContaining({ shouldShowList: true, shouldPlaySound: false }),
  );
});

if (Platform.OS === 'android') {
  test('creates a channel before the permission prompt', async () => {
    native.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);
    await notifier.requestPermission();
    const [channelOrder] = native.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = native.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  test('gives the milestone channel no sound', async () => {
    await notifier.showNotification(MESSAGE);
    expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
      'milestones',
      expect.objectContaining({ sound: null }),
    );
  });
}
