import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { createWatchMessage } from '../createWatchMessage';
import { completeTimer, turnOnSetting, TWO_DAY_STREAK } from '../sessionActions';
import { openTab, press } from '../userActions';

test('check 4: the third day in a row shows a streak of 3 and is celebrated once', async () => {
  const phone = await launchApp({ sessions: TWO_DAY_STREAK });
  phone.notifier.permission = 'granted';
  await completeTimer(phone, 1);
  expect(screen.getByText('3-day streak!')).toBeVisible();
  await press('Skip');
  expect(screen.getByText('3-day streak')).toBeVisible();

  await completeTimer(phone, 1);
  expect(screen.queryByText('3-day streak!')).toBeNull();
  expect(phone.notifier.delivered.map(({ title }) => title)).toEqual(['3-day streak!']);
});

test('check 9: 5 minutes give one 5-minute health sample, and the widget shows 5', async () => {
  const phone = await launchApp();
  await turnOnSetting('Apple Health');
  await completeTimer(phone, 5);

  const samples = [...phone.health.samplesById.values()];
  expect(samples.map(({ startedAt, endedAt }) => endedAt - startedAt)).toEqual([300_000]);
  expect(phone.widgetBridge.calls.at(-1)).toEqual({ minutes: 5, localDate: '2027-01-11' });
});

test('check 10: the reminder arrives at 20:00 on a day without a session', async () => {
  const phone = await launchApp();
  await turnOnSetting('Streak reminder');
  await phone.setTime('2027-01-11T19:59:00Z');
  expect(phone.notifier.delivered).toHaveLength(0);
  await phone.setTime('2027-01-11T20:00:00Z');
  expect(phone.notifier.delivered).toHaveLength(1);
});

test('check 10: no reminder arrives at 20:00 once a session is recorded that day', async () => {
  const phone = await launchApp();
  await turnOnSetting('Streak reminder');
  await completeTimer(phone, 1);
  await phone.setTime('2027-01-11T20:00:00Z');
  expect(phone.notifier.delivered).toEqual([]);
});

test('check 11: a watch session appears once after reconnecting, marked as from the watch', async () => {
  const phone = await launchApp();
  await openTab('History');
  await phone.runEvent(() => phone.watchLink.setReachable(false));
  await phone.runEvent(() => phone.watchLink.sendFromWatch(createWatchMessage()));
  expect(screen.queryByTestId('history.session')).toBeNull();

  await phone.runEvent(() => phone.watchLink.setReachable(true));
  expect(screen.getByTestId('history.session')).toHaveTextContent(/Box breathing.*Watch/);
});
