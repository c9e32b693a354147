import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { completeTimer } from '../sessionActions';
import { adjustTo, doubleTap, endSession, press, startTimer } from '../userActions';

const getRemainingTime = () => screen.getByTestId('player.remainingTime');
const getRecordedSeconds = (phone) => phone.getSessionRows().map((row) => row.actual_sec);

test('records 600 s once when JavaScript is suspended from 1:00 to 14:08 of a 10-minute timer', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(60);
  await phone.play(788, 788);
  await phone.relaunch();
  expect(getRecordedSeconds(phone)).toEqual([600]);
});

test('records 23 minutes when a 30-minute timer is ended at 23', async () => {
  const phone = await launchApp();
  await startTimer(30);
  await phone.play(23 * 60);
  await endSession();
  expect(phone.getSessionRows()).toMatchObject([
    { actual_sec: 1380, planned_sec: 1800, completed: 0 },
  ]);
});

test('recovers 7 minutes at the next launch when killed at 7:20', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(440, 5);
  await phone.relaunch();
  expect(screen.getByText(/We saved 7 minutes to your History/)).toBeVisible();
  expect(getRecordedSeconds(phone)).toEqual([435]);
});

test('recovers a killed session only once', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(90);
  await phone.relaunch();
  await phone.relaunch();
  expect(screen.queryByText('Your practice is safe')).toBeNull();
  expect(getRecordedSeconds(phone)).toEqual([90]);
});

test('recovers a paused session up to its pause', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(127);
  await press('Pause');
  await phone.relaunch();
  expect(getRecordedSeconds(phone)).toEqual([127]);
});

test('recovers nothing when killed under a minute', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.play(55);
  await phone.relaunch();
  expect(getRecordedSeconds(phone)).toEqual([]);
});

describe('after an interruption at 3:00', () => {
  async function interruptTimer() {
    const phone = await launchApp();
    await startTimer(10);
    await phone.play(180);
    await phone.runEvent(phone.audio.beginInterruption);
    await phone.runEvent(phone.audio.endInterruption);
    await phone.play(30);
    return phone;
  }

  test('stays paused although the library resumes its players', async () => {
    const phone = await interruptTimer();
    expect(getRemainingTime()).toHaveTextContent('7:00');
    expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
  });

  test('says why it paused', async () => {
    await interruptTimer();
    expect(screen.getByTestId('player.message')).toHaveTextContent(/Audio was interrupted/);
  });

  test('continues from 3:00 on Resume', async () => {
    const phone = await interruptTimer();
    await press('Resume');
    await phone.play(10);
    expect(getRemainingTime()).toHaveTextContent('6:50');
  });

  test('leaves the pause out of the recorded interval', async () => {
    const phone = await interruptTimer();
    await press('Resume');
    await phone.play(420);
    expect(phone.getSessionRows()).toMatchObject([
      { started_at: Date.parse('2027-01-11T08:00Z'), ended_at: Date.parse('2027-01-11T08:10Z') },
    ]);
  });
});

test('pauses when the headphones are unplugged', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.runEvent(phone.audioFocus.emitBecomingNoisy);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('pauses with an explanation when the player fails', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.runEvent(() => phone.audio.getTrackPlayer().emitStatus('failed'));
  expect(screen.getByTestId('player.message')).toHaveTextContent(/Audio stopped unexpectedly/);
});

test('starts one session on a double tap', async () => {
  const phone = await launchApp();
  await press('Set a timer');
  await doubleTap('Start');
  expect(phone.audio.players).toHaveLength(1);
});

test('resumes one player on a double tap', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await press('Pause');
  await doubleTap('Resume');
  expect(phone.audio.getUnreleasedPlayers()).toHaveLength(1);
});

test('shows the session on the lock screen and keeps the screen awake', async () => {
  const phone = await launchApp();
  await startTimer(10);
  expect([phone.audio.getTrackPlayer().lockScreenTitle, phone.device.isKeptAwake]).toEqual([
    'Silent timer',
    true,
  ]);
});

test('lets the end bell ring over Post-session', async () => {
  const phone = await launchApp();
  await completeTimer(phone, 1);
  await phone.play(5);
  expect(phone.audio.getTrackPlayer().state).toBe('playing');
});

test('releases every player, the wake lock and the file when it finishes on a locked phone', async () => {
  const phone = await launchApp();
  await press(/^Deep focus/);
  await phone.setAppState('background');
  await phone.play(20 * 60 + 13);
  expect([
    phone.audio.getUnreleasedPlayers(),
    phone.device.isKeptAwake,
    phone.trackStorage.filesByUri.size,
  ]).toEqual([[], false, 0]);
});

test('keeps the wake lock of a session that starts during the tail of the last', async () => {
  const phone = await launchApp();
  await completeTimer(phone, 1);
  await press('Skip');
  await press(/^Continue/);
  await phone.play(20);
  expect([phone.audio.getUnreleasedPlayers().length, phone.device.isKeptAwake]).toEqual([1, true]);
});

test('counts down the lead-in before the timer runs', async () => {
  const phone = await launchApp({ settings: { leadInSec: 10 } });
  await startTimer(5);
  await phone.play(4);
  expect(screen.getByText('Starting in 6')).toBeVisible();
  expect(getRemainingTime()).toHaveTextContent('5:00');
});

test('asks before the Android back button ends a session', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await phone.pressBackButton();
  await press('Keep going');
  expect(phone.audio.getTrackPlayer().state).toBe('playing');
});

test('closes the question about ending when the session ends by itself', async () => {
  const phone = await launchApp();
  await startTimer(1);
  await press('End');
  await phone.play(60);
  expect(screen.queryByText('End this session?')).toBeNull();
});

test('names a full disk before the session starts', async () => {
  const phone = await launchApp();
  phone.trackStorage.freeByteCount = 500_000;
  await startTimer(10);
  expect(
    screen.getByText('Your phone is out of space. Free up 3 MB to play this session.'),
  ).toBeOnTheScreen();
  expect(phone.audio.players).toEqual([]);
});

test('announces "11 minutes" when the wheel is incremented', async () => {
  await launchApp();
  await press('Set a timer');
  await adjustTo('Duration', 11);
  expect(screen.getByRole('adjustable', { name: 'Duration' })).toHaveAccessibilityValue({
    text: '11 minutes',
  });
});

test('previews a bell when it is chosen, until the sheet closes', async () => {
  const phone = await launchApp();
  await press('Set a timer');
  await press(/^Start and end bell/);
  await press('Chime', 'radio');
  expect(phone.audio.getTrackPlayer().name).toBe('bell-chime');
  await press('Done');
  expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
});

test('shows the time to the next interval bell', async () => {
  const phone = await launchApp({ isPro: true });
  await press('Set a timer');
  await press(/^Interval bells/);
  await adjustTo('Interval', 3);
  await press('Done');
  await press('Start');
  await phone.play(216);
  expect(screen.getByText('Next bell in 2:24')).toBeVisible();
});

describe('when Android destroys the activity during a session', () => {
  async function destroyActivity() {
    const phone = await launchApp();
    await startTimer(10);
    await phone.play(300);
    screen.unmount();
    return phone;
  }

  test('returns to the player and records the whole session', async () => {
    const phone = await destroyActivity();
    await phone.createActivity();
    expect(getRemainingTime()).toHaveTextContent('5:00');
    await phone.play(300);
    expect(getRecordedSeconds(phone)).toEqual([600]);
  });

  test('opens Post-session for a session that has ended since', async () => {
    const phone = await destroyActivity();
    await phone.play(320);
    await phone.createActivity();
    expect(screen.getByText('10 minutes · Silent timer')).toBeVisible();
  });
});
