import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDevice } from './device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('vibrates differently for inhale, hold and exhale', () => {
  ['inhale', 'holdIn', 'exhale'].forEach(createDevice().vibrateForPhase);
  expect([...notificationAsync.mock.calls, ...impactAsync.mock.calls].flat()).toEqual([
    'success',
    'light',
    'heavy',
  ]);
});

test('releases the wake lock that it took', () => {
  const device = createDevice();
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['session']],
    [['session']],
  ]);
});
