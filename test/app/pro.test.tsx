import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../appHarness';
import { selectSounds, startBoxBreathing } from '../sessionActions';
import { openTab, press, startTimer } from '../userActions';

const STORE_TIMEOUT_MS = 10_000;

async function openPaywall(billingState = {}) {
  const phone = await launchApp();
  Object.assign(phone.billing, billingState);
  await openTab('Breathe');
  await press('New pattern, needs Pro');
  return phone;
}

async function getRecordedPlan(phone, durationSec) {
  await phone.play(durationSec);
  return JSON.parse(phone.getSessionRows()[0].plan);
}

describe.each(['timeout', 'unreachable'])('with the store connection %s', (connection) => {
  test('launches at once and keeps Pro', async () => {
    const phone = await createPhone({ isPro: true });
    Object.assign(phone.billing, { connection, isPro: false });
    await phone.launch();
    await openTab('Breathe');
    await phone.advanceTimers(STORE_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: 'New pattern' })).toBeVisible();
  });

  test('offers a retry on the Paywall', async () => {
    const phone = await openPaywall({ connection });
    await phone.advanceTimers(STORE_TIMEOUT_MS);
    phone.billing.connection = 'online';
    await press('Try again');
    expect(screen.getByRole('radio', { name: 'Yearly, $19.99, Renews every year' })).toBeChecked();
  });
});

test('continues to the Pattern editor after a purchase', async () => {
  await openPaywall();
  await press('Get Pro');
  expect(screen.getByRole('header', { name: 'New pattern' })).toBeVisible();
});

test('plays the locked meditation after a purchase', async () => {
  const phone = await launchApp();
  await openTab('Guided');
  await press('Gratitude, 7 min, needs Pro');
  await press('Get Pro');
  expect(phone.audio.getTrackPlayer().name).toBe('gratitude');
  expect(screen.getByTestId('player.remainingTime')).toHaveTextContent('7:00');
});

test('adds the second sound after a purchase', async () => {
  const phone = await launchApp();
  await selectSounds('Rain', 'Ocean');
  await press('Get Pro');
  expect(phone.audio.getPlayingSoundIds()).toEqual(['rain', 'ocean']);
});

test('buys the plan that is selected', async () => {
  const phone = await openPaywall();
  const buyPlan = jest.spyOn(phone.billing, 'buyPlan');
  await press(/^Lifetime/, 'radio');
  await press('Get Pro');
  expect(buyPlan.mock.calls).toEqual([['lifetime']]);
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /Purchase cancelled/],
  ['refused', /couldn’t complete the purchase/],
])(
  'stays on the Paywall with a message when the purchase is %s',
  async (purchaseOutcome, expectedMessage) => {
    await openPaywall({ purchaseOutcome });
    await press('Get Pro');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  },
);

test('continues when a pending purchase is approved', async () => {
  const phone = await openPaywall({ purchaseOutcome: 'pending' });
  await press('Get Pro');
  await phone.runEvent(() => phone.billing.changeStatus(true));
  expect(screen.getByRole('header', { name: 'New pattern' })).toBeVisible();
});

test('waits for the purchase sheet without a timeout', async () => {
  const phone = await openPaywall();
  phone.billing.connection = 'timeout';
  await press('Get Pro');
  await phone.advanceTimers(2 * STORE_TIMEOUT_MS);
  expect(screen.getByRole('button', { name: 'Get Pro' })).toBeBusy();
});

test('unlocks Pro when the status request after a purchase fails', async () => {
  const phone = await openPaywall();
  jest.spyOn(phone.billing, 'getStatus').mockRejectedValue(new Error('offline'));
  await press('Get Pro');
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', false);
});

test('ignores a slow "not Pro" that was asked for before a purchase', async () => {
  const phone = await openPaywall();
  let resolveSlowStatus;
  jest
    .spyOn(phone.billing, 'getStatus')
    .mockReturnValueOnce(new Promise((resolve) => (resolveSlowStatus = resolve)));
  await phone.setAppState('active');
  await press('Get Pro');
  await phone.runEvent(() => resolveSlowStatus({ isPro: false }));
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', false);
});

test('restores an earlier purchase', async () => {
  await openPaywall({ isPro: true });
  await press('Restore purchases');
  expect(screen.getByRole('header', { name: 'New pattern' })).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();
  await press('Restore purchases');
  expect(screen.getByText(/No earlier purchase was found/)).toBeVisible();
});

test('notices a lapse on foreground', async () => {
  const phone = await launchApp({ isPro: true });
  await openTab('Breathe');
  phone.billing.isPro = false;
  await phone.setAppState('active');
  expect(screen.getByRole('button', { name: 'New pattern, needs Pro' })).toBeVisible();
});

test('turns interval bells off without Pro', async () => {
  const phone = await launchApp({ settings: { timerIntervalMin: 1 } });
  await startTimer(2);
  expect(await getRecordedPlan(phone, 120)).toMatchObject({ intervalMin: null });
});

test.each([
  [true, 'voice'],
  [false, 'tones'],
])('plays chosen voice cues with isPro %s as %s', async (isPro, cueMode) => {
  const phone = await launchApp({ isPro, settings: { breathCueMode: 'voice' } });
  await startBoxBreathing(1);
  expect(await getRecordedPlan(phone, 67)).toMatchObject({ cueMode });
});

test.each([
  [true, 5],
  [false, null],
])(
  'starts "Deep focus" in one tap with isPro %s and intervalMin %s',
  async (isPro, intervalMin) => {
    const phone = await launchApp({ isPro });
    await press(/^Deep focus/);
    expect(await getRecordedPlan(phone, 1200)).toMatchObject({ durationMin: 20, intervalMin });
  },
);
