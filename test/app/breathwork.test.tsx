import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp } from '../appHarness';
import { startBoxBreathing } from '../sessionActions';
import { adjustTo, openTab, press, typeText } from '../userActions';

const COUNT_IN_SEC = 3;

async function createPattern(name) {
  await openTab('Breathe');
  await press('New pattern');
  await typeText('Name', name);
  await typeText('Exhale in seconds', '5,5');
  await press('Save');
}

async function openEditor(name) {
  await press(new RegExp(`^${name},`));
  await press(/^(Edit|View) pattern/);
}

describe('the player', () => {
  test('counts in for 3 s', async () => {
    const phone = await launchApp();
    await startBoxBreathing();
    await phone.play(2.75);
    expect(screen.getByTestId('player.phase')).toHaveTextContent('Get ready');
    await phone.play(0.25);
    expect(screen.getByTestId('player.phase')).toHaveTextContent('Breathe in');
  });

  test('shows inhale and cycle 9 on return from the lock screen at 130 s, and replays nothing', async () => {
    const phone = await launchApp();
    await startBoxBreathing();
    await phone.setAppState('background');
    await phone.play(COUNT_IN_SEC + 127);
    await phone.setAppState('active');
    await phone.play(3, 3);
    expect(screen.getByTestId('player.phase')).toHaveTextContent('Breathe in');
    expect(screen.getByText(/^Cycle 9 of 12/)).toBeVisible();
    expect(phone.device.phaseVibrations).toEqual([]);
  });

  test('vibrates once at the start of each phase', async () => {
    const phone = await launchApp();
    await startBoxBreathing();
    await phone.play(COUNT_IN_SEC + 17, 0.25);
    expect(phone.device.phaseVibrations).toEqual([
      'inhale',
      'holdIn',
      'exhale',
      'holdOut',
      'inhale',
    ]);
  });

  test('does not vibrate when vibration is off', async () => {
    const phone = await launchApp({ settings: { breathVibrationOn: false } });
    await startBoxBreathing();
    await phone.play(10, 0.25);
    expect(phone.device.phaseVibrations).toEqual([]);
  });

  test('announces each phase to a screen reader', async () => {
    const phone = await launchApp();
    await startBoxBreathing();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await phone.play(COUNT_IN_SEC + 9, 0.25);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Breathe in',
      'Hold',
      'Breathe out',
    ]);
  });

  test.each([
    ['changes the phase on time between two status events', 4, 500, 'Hold'],
    ['changes the phase half a frame before its cue', 3.995, 500, 'Hold'],
    ['keeps the phase while the audio stalls just before its cue', 3.98, 2000, 'Breathe in'],
  ])('%s', async (_description, elapsedSec, timerDurationMs, expectedLabel) => {
    const phone = await launchApp();
    await startBoxBreathing();
    await phone.play(COUNT_IN_SEC + 3.75, 0.25);
    phone.audio.getTrackPlayer().positionSec = COUNT_IN_SEC + elapsedSec;
    await phone.advanceTimers(timerDurationMs);
    expect(screen.getByTestId('player.phase')).toHaveTextContent(expectedLabel);
  });

  test('commits one render a second although status events come ten times as often', async () => {
    const phone = await launchApp();
    await startBoxBreathing();
    await phone.play(COUNT_IN_SEC);
    phone.commitCount = 0;
    await phone.play(10, 0.1);
    expect(phone.commitCount).toBe(10);
  });

  test('records whole cycles without the count-in', async () => {
    const phone = await launchApp();
    await startBoxBreathing(1);
    await phone.play(COUNT_IN_SEC + 64);
    expect(phone.getSessionRows()).toMatchObject([
      { kind: 'breath', ref_id: 'box', actual_sec: 64, completed: 1 },
    ]);
  });
});

describe('the setup', () => {
  test('shows the real length of a duration', async () => {
    await launchApp();
    await openTab('Breathe');
    await press(/^4-7-8 relaxing,/);
    await adjustTo('Minutes', 1);
    expect(screen.getByText('4 full breaths take 1:16')).toBeVisible();
  });

  test('remembers its choices across a restart', async () => {
    const phone = await launchApp();
    await openTab('Breathe');
    await press(/^Box breathing,/);
    await press('Cycles', 'radio');
    await press('Increase cycles');
    await phone.relaunch();
    await openTab('Breathe');
    await press(/^Box breathing,/);
    expect(screen.getByRole('adjustable', { name: 'Cycles' })).toHaveAccessibilityValue({
      text: '13 cycles',
    });
  });
});

describe('a custom pattern', () => {
  test('is listed with its timings after a restart', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await phone.relaunch();
    await openTab('Breathe');
    expect(screen.getByRole('button', { name: 'Evening, In 4 · Out 5.5' })).toBeVisible();
  });

  test('is not saved with a hold of 21 s', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await openEditor('Evening');
    await typeText('Hold in in seconds', '21');
    await press('Save');
    expect(screen.getByText('Hold in can be at most 20 seconds.')).toBeVisible();
    expect(phone.databaseFile.selectRows('SELECT hold_in_sec FROM patterns')).toEqual([
      { hold_in_sec: 0 },
    ]);
  });

  test('keeps unsaved changes when the user declines to discard them', async () => {
    await launchApp({ isPro: true });
    await createPattern('Evening');
    await openEditor('Evening');
    await press('Increase inhale');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Inhale in seconds')).toHaveDisplayValue('4.5');
  });

  test('keeps what was typed when the write fails', async () => {
    const phone = await launchApp({ isPro: true });
    phone.databaseFile.failWhen = (sql) => sql.includes('INTO patterns');
    await createPattern('Evening');
    expect(screen.getByText(/Your pattern couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
  });

  test('takes its favorite with it when deleted', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await press('Add Evening to favorites');
    await openEditor('Evening');
    await press('Delete pattern');
    await press('Delete');
    expect(
      phone.databaseFile.selectRows('SELECT id FROM favorites UNION SELECT id FROM patterns'),
    ).toEqual([]);
  });

  test('leaves its name on past sessions when deleted', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await press(/^Evening,/);
    await press('Start');
    await phone.play(200);
    await press('Skip');
    await openEditor('Evening');
    await press('Delete pattern');
    await press('Delete');
    await openTab('History');
    expect(screen.getByTestId('history.session')).toHaveTextContent(/^Evening/);
  });

  test('is read-only after a lapse', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await phone.runEvent(() => phone.billing.changeStatus(false));
    await openEditor('Evening');
    expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('button', { name: /^(Save|Delete pattern)$/ })).toBeNull();
  });

  test('still plays after a lapse', async () => {
    const phone = await launchApp({ isPro: true });
    await createPattern('Evening');
    await phone.runEvent(() => phone.billing.changeStatus(false));
    await press(/^Evening,/);
    await press('Start');
    expect(phone.audio.getTrackPlayer().lockScreenTitle).toBe('Evening');
  });
});
