import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { endSession, openTab, press, startTimer } from '../userActions';

test('check 1: a fresh install shows 0 minutes and a 0-day streak in History', async () => {
  await launchApp();
  await openTab('History');
  expect(screen.getByTestId('history.totalMinutes')).toHaveTextContent('0');
  expect(screen.getByTestId('history.currentStreak')).toHaveTextContent('0 days');
});

test('check 2: a 1-minute timer that runs to its end is one session of 1 minute', async () => {
  const phone = await launchApp();
  await startTimer(1);
  await phone.play(60);
  expect(screen.getByText('1 minute · Silent timer')).toBeVisible();

  await press('Skip');
  await openTab('History');
  expect(screen.getAllByTestId('history.session')).toHaveLength(1);
  expect(screen.getByTestId('history.totalMinutes')).toHaveTextContent('1');
});

test('check 3: a 10-minute timer that is ended at 40 s is not recorded', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(40);
  await endSession();
  expect(screen.getByText('Too short to count')).toBeVisible();

  await phone.relaunch();
  expect(phone.getSessionRows()).toEqual([]);
});
