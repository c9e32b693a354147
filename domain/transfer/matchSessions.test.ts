import { createSession } from '../../test/createSession';
import { createJournalEntry } from '../../test/importFiles';
import { matchSessions } from './matchSessions';

function createRecord(overrides = {}, journalEntry = null) {
  return { session: createSession(overrides), journalEntry };
}

function createStoredMap(session, hasJournalEntry = false) {
  return new Map([[session.id, { ...session, hasJournalEntry }]]);
}

test('pairs a record with the stored session of the same id', () => {
  const stored = createSession();
  const record = createRecord({ id: stored.id, localDate: '2020-02-02' });
  expect(matchSessions([record], createStoredMap(stored)).newRecords).toEqual([]);
});

test('pairs a record that differs only in its id and seconds', () => {
  const storedById = createStoredMap(createSession({ actualSec: 603 }));
  expect(matchSessions([createRecord({ actualSec: 600 })], storedById).newRecords).toEqual([]);
});

test.each([{ localDate: '2027-01-12' }, { localTime: '07:01' }, { actualSec: 660 }])(
  'treats a record with %j as new',
  (overrides) => {
    const record = createRecord(overrides);
    expect(matchSessions([record], createStoredMap(createSession())).newRecords).toEqual([record]);
  },
);

test('keeps a watch session that ran beside a stored phone session of the same file', () => {
  const [watchRecord, phoneRecord] = [createRecord({ source: 'watch' }), createRecord()];
  const matches = matchSessions([watchRecord, phoneRecord], createStoredMap(phoneRecord.session));
  expect(matches.newRecords).toEqual([watchRecord]);
});

test('offers a journal entry to the stored session that has none', () => {
  const stored = createSession();
  const matches = matchSessions([createRecord({}, createJournalEntry())], createStoredMap(stored));
  expect(matches.completingRecords.map(({ session }) => session.id)).toEqual([stored.id]);
});

test('leaves a stored journal entry alone', () => {
  const record = createRecord({}, createJournalEntry());
  const matches = matchSessions([record], createStoredMap(record.session, true));
  expect(matches.completingRecords).toEqual([]);
});
