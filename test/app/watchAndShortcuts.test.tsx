import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { createWatchMessage } from '../createWatchMessage';
import { completeTimer, deleteFirstSession, selectSounds, turnOnSetting } from '../sessionActions';
import { endSession, press, startTimer, typeText } from '../userActions';

describe('a watch session', () => {
  const sendMessage = (phone, message) =>
    phone.runEvent(() => phone.watchLink.sendFromWatch(message));

  test('is recorded once when it is sent twice', async () => {
    const phone = await launchApp();
    await sendMessage(phone, createWatchMessage());
    await sendMessage(phone, createWatchMessage());
    expect([phone.getSessionRows().length, phone.watchLink.outbox]).toEqual([1, []]);
  });

  test('counts on its own day when it arrives out of order', async () => {
    const phone = await launchApp();
    for (const daysEarlier of [0, 2, 1]) await sendMessage(phone, createWatchMessage(daysEarlier));
    expect(screen.getByText('3-day streak')).toBeVisible();
    expect(screen.getByText('3 min today')).toBeVisible();
  });

  test('is celebrated on Home when it completes a milestone', async () => {
    const phone = await launchApp();
    for (const daysEarlier of [2, 1, 0]) await sendMessage(phone, createWatchMessage(daysEarlier));
    expect(screen.getByText('3-day streak!')).toBeVisible();
  });

  test('is recorded at launch when it arrived days ago', async () => {
    const phone = await createPhone();
    phone.watchLink.sendFromWatch(createWatchMessage(9));
    await phone.launch();
    expect(phone.getSessionRows()).toMatchObject([{ local_date: '2027-01-02', source: 'watch' }]);
  });

  test('does not block the next one when it is malformed', async () => {
    const phone = await createPhone();
    phone.watchLink.outbox = [{ id: 'malformed', payload: '{"version":' }, createWatchMessage()];
    await phone.launch();
    expect([phone.getSessionRows().length, phone.watchLink.outbox]).toEqual([1, []]);
  });

  test('stays deleted when it is sent again', async () => {
    const phone = await launchApp();
    await sendMessage(phone, createWatchMessage());
    await deleteFirstSession();
    await sendMessage(phone, createWatchMessage());
    expect(phone.getSessionRows()).toEqual([]);
  });

  test('has its health sample deleted by the watch', async () => {
    const phone = await launchApp();
    await sendMessage(phone, createWatchMessage());
    await deleteFirstSession();
    expect(phone.watchLink.sampleDeletionRequests).toEqual([createWatchMessage().id]);
  });

  test('is never written to health by the phone', async () => {
    const phone = await launchApp();
    await turnOnSetting('Apple Health');
    const { id, payload } = createWatchMessage();
    await sendMessage(phone, {
      id,
      payload: payload.replace('"healthSynced":true', '"healthSynced":false'),
    });
    expect([phone.getSessionRows().length, phone.health.samplesById.size]).toEqual([1, 0]);
  });

  test('is not acknowledged until it is committed', async () => {
    const phone = await launchApp();
    phone.databaseFile.failWhen = (sql) => sql === 'COMMIT';
    await sendMessage(phone, createWatchMessage());
    expect(phone.watchLink.outbox).toHaveLength(1);
  });

  test('updates the widget and cancels the reminder of its day', async () => {
    const phone = await launchApp();
    await turnOnSetting('Streak reminder');
    await sendMessage(phone, createWatchMessage());
    await phone.setTime('2027-01-11T20:00:00Z');
    expect([phone.widgetBridge.calls.at(-1).minutes, phone.notifier.delivered]).toEqual([3, []]);
  });
});

describe('a shortcut', () => {
  const openShortcut = (phone, name) =>
    phone.runEvent(() => phone.links.openLink(`stillspring://start/${name}`));
  const GRATITUDE_SESSION = createSession({
    kind: 'guided',
    refId: 'gratitude',
    title: 'Gratitude',
  });

  async function launchFromShortcut(name, options) {
    const phone = await createPhone(options);
    phone.links.launchUrl = `stillspring://start/${name}`;
    await phone.launch();
    return phone;
  }

  test.each([
    ['meditation', 'Silent timer', '10:00'],
    ['morning', 'Morning energy', '3:00'],
    ['guided', 'Breath awareness', '5:00'],
  ])('"%s" plays %s from a cold start', async (name, expectedTitle, expectedTime) => {
    const phone = await launchFromShortcut(name);
    expect(phone.audio.getTrackPlayer().lockScreenTitle).toBe(expectedTitle);
    expect(screen.getByTestId('player.remainingTime')).toHaveTextContent(expectedTime);
  });

  test('"meditation" uses the duration that was last started', async () => {
    const phone = await launchApp();
    await startTimer(14);
    await endSession();
    await phone.relaunch();
    await openShortcut(phone, 'meditation');
    expect(screen.getByTestId('player.remainingTime')).toHaveTextContent('14:00');
  });

  test('"guided" plays the last meditation', async () => {
    const phone = await launchFromShortcut('guided', {
      isPro: true,
      sessions: [GRATITUDE_SESSION],
    });
    expect(phone.audio.getTrackPlayer().name).toBe('gratitude');
  });

  test('"guided" opens the Paywall when the last meditation is locked', async () => {
    const phone = await launchFromShortcut('guided', { sessions: [GRATITUDE_SESSION] });
    expect(screen.getByRole('header', { name: 'Stillspring Pro' })).toBeVisible();
    expect(phone.audio.players).toEqual([]);
  });

  test('never replaces a running session', async () => {
    const phone = await launchApp();
    await startTimer(10);
    await phone.play(30);
    await openShortcut(phone, 'morning');
    expect(screen.getByTestId('player.remainingTime')).toHaveTextContent('9:30');
  });

  test('keeps a reflection that was being typed', async () => {
    const phone = await launchApp();
    await completeTimer(phone, 1);
    await typeText('Reflection', 'Quiet.');
    await openShortcut(phone, 'meditation');
    await endSession();
    await press('Done');
    expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('Quiet.');
  });

  test('ends a sound preview', async () => {
    const phone = await launchApp();
    await selectSounds('Rain');
    await openShortcut(phone, 'morning');
    await phone.play(1);
    expect(phone.audio.getPlayingSoundIds()).toEqual(['forest-birds']);
  });
});
