import { fireEvent, screen } from '@testing-library/react-native';
import { upsertJournalEntry } from '../../db/journalRepository';
import { createPhone, launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { flushEffects, openTab, press } from '../userActions';

/** A Wednesday. */
const NOW = '2027-01-13T12:00:00Z';

function createSessionsOn(...localDates) {
  return localDates.map((localDate) => createSession({ localDate }));
}

async function openHistory(sessions = [], now = NOW) {
  const phone = await launchApp({ now, sessions });
  await openTab('History');
  return phone;
}

async function setCalendarPreferences(phone, preferences) {
  Object.assign(phone.clock.calendarPreferences, preferences);
  await phone.setTime(NOW);
}

function getTotalMinutes() {
  return screen.getByTestId('history.totalMinutes');
}

function getRowLabels() {
  return screen.queryAllByTestId('history.session').map((row) => row.props.accessibilityLabel);
}

async function scrollList(offsetY) {
  fireEvent.scroll(screen.getByTestId('history.list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 390, height: 4000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await flushEffects();
}

describe('periods', () => {
  test('opens on the week', async () => {
    await openHistory();
    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test.each([
    ['Day', '10'],
    ['Week', '20'],
    ['Month', '30'],
  ])('%s totals %s minutes', async (view, expected) => {
    await openHistory(createSessionsOn('2026-12-31', '2027-01-10', '2027-01-11', '2027-01-13'));
    await press(view, 'radio');
    expect(getTotalMinutes()).toHaveTextContent(expected);
  });

  test('starts the week on the first weekday of the locale', async () => {
    const phone = await openHistory(createSessionsOn('2027-01-10'));
    await setCalendarPreferences(phone, { firstWeekday: 0 });
    expect(getTotalMinutes()).toHaveTextContent('10');
  });

  test('steps back to the previous week', async () => {
    await openHistory(createSessionsOn('2027-01-04', '2027-01-10', '2027-01-11'));
    await press('Previous week');
    expect(getTotalMinutes()).toHaveTextContent('20');
  });

  test('returns to the present in one tap', async () => {
    await openHistory();
    await press('Previous week');
    await press('Previous week');
    await press('Go to today');
    expect(screen.getByText('This week')).toBeVisible();
  });

  test('does not step into the future', async () => {
    await openHistory(createSessionsOn('2027-01-13'));
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('reaches a session that is dated two days ahead after a flight west', async () => {
    await openHistory([createSession({ localDate: '2027-01-15', title: 'Before the flight' })]);
    await press('Day', 'radio');
    await press('Next day');
    await press('Next day');
    expect(screen.getByRole('button', { name: /^Before the flight/ })).toBeVisible();
  });

  test('reaches a month eight years ago through the month picker', async () => {
    await openHistory(createSessionsOn('2019-03-04', '2019-03-31'));
    await press('This week, choose a month');
    await press('2019', 'radio');
    await press('March 2019, 20 minutes');
    expect(getTotalMinutes()).toHaveTextContent('20');
  });

  test('opens a day that is tapped in the calendar', async () => {
    await openHistory(createSessionsOn('2027-01-05', '2027-01-13'));
    await press('Month', 'radio');
    await press('Tuesday, January 5: 10 minutes');
    expect(screen.getByTestId('history.loaded.day')).toHaveTextContent(/Tue, Jan 5/);
  });

  test('moves to the new week at midnight', async () => {
    const phone = await openHistory(createSessionsOn('2027-01-17'), '2027-01-17T23:59:00Z');
    await phone.setTime('2027-01-18T00:00:00Z');
    expect(screen.getByText('No sessions yet this week')).toBeVisible();
  });

  test('stays on an earlier day at midnight', async () => {
    const phone = await openHistory();
    await press('Day', 'radio');
    await press('Previous day');
    await phone.setTime('2027-01-14T00:00:00Z');
    expect(screen.getByText('Tue, Jan 12')).toBeVisible();
  });
});

describe('summary', () => {
  test('shows the current and the best streak', async () => {
    await openHistory(createSessionsOn('2027-01-01', '2027-01-02', '2027-01-03', '2027-01-12'));
    expect(screen.getByTestId('history.currentStreak')).toHaveTextContent('1 day');
    expect(screen.getByTestId('history.bestStreak')).toHaveTextContent('3 days');
  });

  test('gives the chart a text equivalent with minutes and moods', async () => {
    const phone = await createPhone({
      now: NOW,
      sessions: [createSession({ id: 'rated', localDate: '2027-01-12' })],
    });
    const entry = {
      id: 'entry',
      sessionId: 'rated',
      mood: 4,
      text: '',
      createdAt: 0,
      updatedAt: 0,
    };
    await phone.writeDatabase((connection) => upsertJournalEntry(connection, entry));
    await phone.launch();
    await openTab('History');
    const name = 'Minutes chart. Tuesday, January 12: 10 minutes, mood Calm.';
    expect(screen.getByRole('image', { name })).toBeVisible();
  });

  test('charts a day by the stored wall clock, whatever the time zone is now', async () => {
    const sessions = [createSession({ localDate: '2027-01-13', localTime: '07:45' })];
    await launchApp({ now: NOW, sessions, timeZone: 'America/Los_Angeles' });
    await openTab('History');
    await press('Day', 'radio');
    expect(screen.getByRole('image', { name: 'Minutes chart. 7 AM: 10 minutes.' })).toBeVisible();
  });
});

describe('session list', () => {
  test('heads each day once, newest first', async () => {
    await openHistory(createSessionsOn('2027-01-11', '2027-01-13', '2027-01-13', '2027-01-12'));
    const headings = screen.getAllByRole('header').map((heading) => heading.props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Mon, Jan 11']);
  });

  test.each([
    ['phone', 'Silent timer, 7:00 AM, 10 minutes'],
    ['watch', 'Silent timer, 7:00 AM, 10 minutes, Watch'],
    ['import', 'Silent timer, 7:00 AM, 10 minutes, Imported'],
  ])('labels a session whose source is %s', async (source, expected) => {
    await openHistory([createSession({ source })]);
    expect(getRowLabels()).toEqual([expected]);
  });

  test('follows the 24-hour setting of the device', async () => {
    const phone = await openHistory([createSession({ localTime: '20:05' })]);
    await setCalendarPreferences(phone, { uses24HourClock: true });
    expect(screen.getByText('20:05 · 10 min')).toBeVisible();
  });

  test('loads the next page when the list is scrolled', async () => {
    const sessions = Array.from({ length: 60 }, (_, index) =>
      createSession({ localTime: `07:${String(index).padStart(2, '0')}` }),
    );
    await openHistory(sessions);
    for (const offsetY of [600, 2400, 2800]) await scrollList(offsetY);
    expect(getRowLabels()).toContain('Silent timer, 7:00 AM, 10 minutes');
  });
});

describe('states', () => {
  test('leads from the first launch to the timer', async () => {
    await openHistory();
    await press('Start a session');
    expect(screen.getByRole('adjustable', { name: 'Duration' })).toBeVisible();
  });

  test('leads from an empty earlier period back to the current one', async () => {
    await openHistory(createSessionsOn('2027-01-13'));
    await press('Previous week');
    await press('Back to this week');
    expect(getRowLabels()).toHaveLength(1);
  });

  test('keeps the week on screen until the month has been read', async () => {
    await openHistory(createSessionsOn('2027-01-13'));
    fireEvent.press(screen.getByRole('radio', { name: 'Month' }));
    expect(screen.getByTestId('history.loaded.week')).toBeVisible();
    await flushEffects();
    expect(screen.getByTestId('history.loaded.month')).toBeVisible();
  });

  test('shows the history when a failed read is retried', async () => {
    const phone = await launchApp({ now: NOW, sessions: createSessionsOn('2027-01-13') });
    phone.databaseFile.failWhen = (sql) => sql.includes('daily_totals');
    await openTab('History');
    expect(screen.getByText('Your history couldn’t be loaded')).toBeVisible();

    phone.databaseFile.failWhen = () => false;
    await press('Try again');
    expect(getTotalMinutes()).toHaveTextContent('10');
  });

  test('commits no render while idle', async () => {
    const phone = await openHistory(createSessionsOn('2027-01-13'));
    await phone.advanceTimers(5000);
    const commitCount = phone.commitCount;
    await phone.advanceTimers(60_000);
    await phone.setTime('2027-01-13T12:01:00Z');
    expect(phone.commitCount).toBe(commitCount);
  });
});
