import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { createSession } from '../createSession';
import { doubleTap, openTab, press, typeText } from '../userActions';

async function openSession(overrides = {}) {
  const phone = await launchApp({ sessions: [createSession(overrides)] });
  await openTab('History');
  await press(/^Silent timer/);
  return phone;
}

async function fillEntry(moodName, text) {
  await press(moodName, 'radio');
  await typeText('Reflection', text);
}

async function saveEntry(moodName, text) {
  await fillEntry(moodName, text);
  await press('Save');
}

async function confirmDeletion() {
  await press('Delete session');
  await press('Delete');
}

function getEntryRows(phone) {
  return phone.databaseFile.selectRows('SELECT mood, text FROM journal_entries');
}

describe('facts', () => {
  test('shows the actual length against the planned one', async () => {
    await openSession({ actualSec: 200, plannedSec: 600, completed: false });
    expect(screen.getByText('3 min 20 sec')).toBeVisible();
    expect(screen.getByText('10 min · Ended early')).toBeVisible();
  });

  test('names the sounds that played', async () => {
    await openSession({ soundIds: ['rain', 'ocean'] });
    expect(screen.getByText('Rain + Ocean')).toBeVisible();
  });

  test('shows the session when a failed read is retried', async () => {
    const phone = await launchApp({ sessions: [createSession()] });
    await openTab('History');
    phone.databaseFile.failWhen = (sql) => sql.includes('journal_entries');
    await press(/^Silent timer/);
    expect(screen.getByText('This session couldn’t be loaded')).toBeVisible();

    phone.databaseFile.failWhen = () => false;
    await press('Try again');
    expect(screen.getByRole('header', { name: 'Silent timer' })).toBeVisible();
  });
});

describe('journal entry', () => {
  test('adds an entry to a session that has none', async () => {
    const phone = await openSession();
    await saveEntry('Calm', 'It settled.');
    expect(getEntryRows(phone)).toEqual([{ mood: 4, text: 'It settled.' }]);
  });

  test('replaces the entry when it is edited', async () => {
    const phone = await openSession();
    await saveEntry('Calm', 'It settled.');
    await press('Edit journal entry');
    await saveEntry('Great', 'It settled quickly.');
    expect(getEntryRows(phone)).toEqual([{ mood: 5, text: 'It settled quickly.' }]);
  });

  test('shows the saved mood in the list', async () => {
    await openSession();
    await saveEntry('Calm', '');
    await press('Back');
    expect(screen.getByRole('button', { name: /^Silent timer.*mood Calm$/ })).toBeVisible();
  });

  test('keeps 2,000 characters with emoji, quotes and line breaks over a relaunch', async () => {
    const text = `"a'🙂\n`.repeat(400);
    const phone = await openSession();
    await saveEntry('Okay', text);
    await phone.relaunch();
    await openTab('History');
    await press(/^Silent timer/);
    await press('Edit journal entry');
    expect(screen.getByLabelText('Reflection').props.value).toBe(text);
  });

  test('cannot save without a mood', async () => {
    await openSession();
    await typeText('Reflection', 'It settled.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('cannot save 2,001 characters', async () => {
    await openSession();
    await fillEntry('Calm', 'a'.repeat(2001));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the text for a retry when the write fails', async () => {
    const phone = await openSession();
    phone.databaseFile.failWhen = (sql) => sql.includes('INSERT INTO journal_entries');
    await saveEntry('Calm', 'It settled.');
    expect(screen.getByText(/Your entry couldn’t be saved/)).toBeOnTheScreen();

    phone.databaseFile.failWhen = () => false;
    await press('Save');
    expect(getEntryRows(phone)).toEqual([{ mood: 4, text: 'It settled.' }]);
  });

  test('keeps the text when the app returns to the foreground', async () => {
    const phone = await openSession();
    await fillEntry('Calm', 'It settled.');
    await phone.setAppState('background');
    await phone.setAppState('active');
    expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('It settled.');
  });

  test('asks before it discards unsaved text', async () => {
    await openSession();
    await typeText('Reflection', 'It settled.');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('It settled.');
  });
});

describe('deletion', () => {
  test('returns to a History without the session', async () => {
    await openSession();
    await confirmDeletion();
    expect(screen.getByTestId('history.totalMinutes')).toHaveTextContent('0');
  });

  test('keeps the session when the confirmation is declined', async () => {
    const phone = await openSession();
    await press('Delete session');
    await press('Keep session');
    expect(phone.getSessionRows()).toHaveLength(1);
  });

  test('says that the health sample is deleted too', async () => {
    await openSession({ healthSynced: true, healthSampleId: 'sample-1' });
    await press('Delete session');
    expect(screen.getByText(/in Apple Health will be deleted too/)).toBeVisible();
  });

  test('does not also ask about unsaved text', async () => {
    await openSession();
    await typeText('Reflection', 'It settled.');
    await confirmDeletion();
    expect(screen.getByRole('header', { name: 'History' })).toBeVisible();
  });

  test('stays on the session when the deletion fails', async () => {
    const phone = await openSession();
    phone.databaseFile.failWhen = (sql) => sql.includes('DELETE FROM sessions');
    await confirmDeletion();
    expect(screen.getByRole('button', { name: 'Delete session' })).toBeEnabled();
  });

  test('needs one confirmation after a double tap', async () => {
    const phone = await openSession();
    await doubleTap('Delete session');
    await press('Delete');
    expect(phone.getSessionRows()).toEqual([]);
  });
});
