import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { completeTimer, TWO_DAY_STREAK } from '../sessionActions';
import { openTab, press } from '../userActions';

const MONDAY_SESSION = createSession({ localDate: '2027-01-11', localTime: '07:00' });

test('asks for no permission at the first launch', async () => {
  const phone = await launchApp();
  expect([phone.notifier.permission, phone.health.permission]).toEqual([
    'undetermined',
    'undetermined',
  ]);
});

test('suggests a free meditation before any session', async () => {
  const phone = await launchApp();
  await press('Start here: Breath awareness · 5 min');
  expect(phone.audio.getTrackPlayer().name).toBe('breath-awareness');
});

test('continues with the last settings after a restart', async () => {
  const phone = await launchApp();
  await completeTimer(phone, 3);
  await phone.relaunch();
  await press('Continue: Silent timer · 3 min');
  expect(screen.getByTestId('player.remainingTime')).toHaveTextContent('3:00');
});

test.each([
  ['Tuesday at 22:00', '2027-01-12T22:00:00Z', '1-day streak'],
  ['Wednesday', '2027-01-13T00:00:00Z', '0-day streak'],
])(
  'shows the streak of a Monday session on %s while the app stays open',
  async (_description, now, expectedText) => {
    const phone = await launchApp({ sessions: [MONDAY_SESSION] });
    await phone.setTime(now);
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('resets the minutes of Home and the widget at midnight', async () => {
  const phone = await launchApp({ sessions: [MONDAY_SESSION] });
  await phone.setTime('2027-01-12T00:00:00Z');
  expect(screen.getByText('0 min today')).toBeVisible();
  expect(phone.widgetBridge.calls.at(-1)).toEqual({ minutes: 0, localDate: '2027-01-12' });
});

test('moves no past day after a flight from London to Los Angeles', async () => {
  const phone = await launchApp({ now: '2027-01-11T06:00:00Z', sessions: TWO_DAY_STREAK });
  await completeTimer(phone, 5);
  await press('Skip');
  phone.clock.timeZone = 'America/Los_Angeles';
  await phone.setTime('2027-01-11T20:00:00Z');
  expect(screen.getByText('3-day streak')).toBeVisible();
  expect(screen.getByText('5 min today')).toBeVisible();
});

test('greets by the time of day', async () => {
  const phone = await launchApp();
  await phone.setTime('2027-01-11T17:00:00Z');
  expect(screen.getByRole('header', { name: 'Good evening' })).toBeVisible();
});

test.each([
  ['2027-01-11T08:00:00Z', true, 'Morning intention'],
  ['2027-01-11T08:00:00Z', false, 'Breath awareness'],
  ['2027-01-11T23:00:00Z', false, 'Sleep'],
])('suggests at %s with isPro %s the meditation %s', async (now, isPro, expectedTitle) => {
  await launchApp({ now, isPro });
  await openTab('Guided');
  expect(
    screen.getByRole('button', { name: new RegExp(`listen to ${expectedTitle},`) }),
  ).toBeVisible();
});

test.each(['Home', 'Breathe', 'Guided', 'History', 'Favorites'])(
  'commits no render while %s is idle',
  async (tabName) => {
    const phone = await launchApp({ sessions: [MONDAY_SESSION] });
    await openTab(tabName);
    await phone.advanceTimers(1000);
    phone.commitCount = 0;
    await phone.advanceTimers(5000);
    await phone.setTime('2027-01-11T08:01:00Z');
    expect(phone.commitCount).toBe(0);
  },
);
