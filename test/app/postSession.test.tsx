import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { completeTimer, deleteFirstSession, TWO_DAY_STREAK } from '../sessionActions';
import { doubleTap, openTab, press, typeText } from '../userActions';

const getEntries = (phone) =>
  phone.databaseFile.selectRows('SELECT mood, text FROM journal_entries');

async function reachPostSession(options) {
  const phone = await launchApp(options);
  await completeTimer(phone, 1);
  return phone;
}

test('has saved the session before the user chooses anything', async () => {
  const phone = await reachPostSession();
  await phone.relaunch();
  expect(screen.getByText('1 min today')).toBeVisible();
});

test('needs a mood for Save', async () => {
  await reachPostSession();
  await typeText('Reflection', 'Quiet.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saves 2,000 characters with emoji, quotes and line breaks as typed', async () => {
  const text = `🙂 "it's"\n;`.repeat(200);
  const phone = await reachPostSession();
  await press('Calm', 'radio');
  await typeText('Reflection', text);
  await press('Save');
  expect(getEntries(phone)).toEqual([{ mood: 4, text }]);
});

test('explains a reflection that is too long and keeps all of it', async () => {
  await reachPostSession();
  await press('Calm', 'radio');
  await typeText('Reflection', 'a'.repeat(2001));
  expect(screen.getByText('A reflection can have at most 2,000 characters.')).toBeVisible();
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('a'.repeat(2001));
});

test('writes once on a double tap of Save', async () => {
  const phone = await reachPostSession();
  const statements = [];
  phone.databaseFile.failWhen = (sql) => void statements.push(sql);
  await press('Great', 'radio');
  await doubleTap('Save');
  expect(statements.filter((sql) => sql.includes('INSERT INTO journal_entries'))).toHaveLength(1);
});

test.each([
  ['Skip', () => press('Skip')],
  ['the Android back button', (phone) => phone.pressBackButton()],
])('asks before %s discards typed text', async (_description, leaveScreen) => {
  const phone = await reachPostSession();
  await typeText('Reflection', 'Quiet.');
  await leaveScreen(phone);
  await press('Go back');
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('Quiet.');
});

test('keeps the text of a failed save for a retry', async () => {
  const phone = await reachPostSession();
  await press('Okay', 'radio');
  await typeText('Reflection', 'Quiet.');
  phone.databaseFile.failWhen = (sql) => sql.includes('journal_entries');
  await press('Save');
  expect(screen.getByText(/Your entry couldn’t be saved/)).toBeOnTheScreen();

  phone.databaseFile.failWhen = () => false;
  await press('Save');
  expect(getEntries(phone)).toEqual([{ mood: 3, text: 'Quiet.' }]);
});

test('does not repeat a milestone after its session is deleted and done again', async () => {
  const phone = await reachPostSession({ sessions: TWO_DAY_STREAK });
  await press('Skip');
  await deleteFirstSession();
  await openTab('Home');
  await completeTimer(phone, 1);
  expect(screen.queryByText('3-day streak!')).toBeNull();
});

test('celebrates the same milestone again in a later run', async () => {
  const laterSessions = ['2027-01-14', '2027-01-15'].map((localDate) =>
    createSession({ localDate }),
  );
  const phone = await reachPostSession({ sessions: [...TWO_DAY_STREAK, ...laterSessions] });
  await press('Skip');
  await phone.setTime('2027-01-16T08:00:00Z');
  await completeTimer(phone, 1);
  expect(screen.getByText('3-day streak!')).toBeVisible();
});

test('shows a milestone in the app only when notifications are denied', async () => {
  const phone = await launchApp({ sessions: TWO_DAY_STREAK });
  phone.notifier.permission = 'denied';
  await completeTimer(phone, 1);
  expect(screen.getByText('3-day streak!')).toBeVisible();
  expect(phone.notifier.delivered).toEqual([]);
});

test('offers notifications on the first milestone banner', async () => {
  const phone = await reachPostSession({ sessions: TWO_DAY_STREAK });
  await press('Turn on notifications');
  expect(phone.notifier.permission).toBe('granted');
});

test('does not offer notifications a second time', async () => {
  await reachPostSession({ sessions: TWO_DAY_STREAK, settings: { hasOfferedNotifications: true } });
  expect(screen.queryByRole('button', { name: 'Turn on notifications' })).toBeNull();
});
