import fc from 'fast-check';
import Papa from 'papaparse';
import { createSession } from '../../test/createSession';
import { createJournalEntry, LONGEST_REFLECTION, readImportText } from '../../test/importFiles';
import { createSessionCsvWriter } from './sessionCsvWriter';

function writeCsv(...pages) {
  const writer = createSessionCsvWriter();
  pages.forEach((records) => writer.appendRecords(records));
  return writer.getText();
}

function createRecord(reflection, overrides = {}) {
  return { session: createSession(overrides), journalEntry: createJournalEntry(reflection) };
}

async function roundTripReflection(reflection) {
  const { records } = await readImportText(writeCsv([createRecord(reflection)]));
  return records[0].journalEntry.text;
}

/** Returns a one-session file in which `column` holds `value`. */
function createEditedCsv(column, value) {
  const text = writeCsv([createRecord('Calm', { plannedSec: 3600 })]);
  const [row] = Papa.parse(text, { header: true }).data;
  return Papa.unparse([{ ...row, [column]: value }]);
}

test('reads a session back with the source import, in any time zone', async () => {
  const startedAt = Date.parse('2027-01-11T07:00:09.250+05:30');
  const session = createSession({
    kind: 'breath',
    refId: 'box',
    title: '-Box, "slow"',
    startedAt,
    endedAt: startedAt + 600_000,
    plannedSec: 900,
    completed: false,
    soundIds: ['rain', 'forest-birds'],
  });
  const text = writeCsv([{ session, journalEntry: null }]);
  const { records } = await readImportText(text, 'America/Los_Angeles');
  expect(records).toEqual([{ session: { ...session, source: 'import' }, journalEntry: null }]);
});

test('joins pages into one table', async () => {
  const text = writeCsv([createRecord('first')], [createRecord('second')]);
  const { records } = await readImportText(text);
  expect(records.map(({ journalEntry }) => journalEntry.text)).toEqual(['first', 'second']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+2', '\t=1'])(
  'writes the reflection %j as text, not as a formula',
  (reflection) => {
    const [row] = Papa.parse(writeCsv([createRecord(reflection)]), { header: true }).data;
    expect(row.Reflection).toBe(`'${reflection}`);
  },
);

test('keeps a reflection of 2,000 characters with emoji, quotes and line breaks', async () => {
  expect(await roundTripReflection(LONGEST_REFLECTION)).toBe(LONGEST_REFLECTION);
});

test('keeps any reflection made of the characters that CSV and formulas treat specially', async () => {
  const unit = fc.constantFrom(...`'"=+-@,;|\t\r\n a`, '🙂');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (reflection) => {
      expect(await roundTripReflection(reflection)).toBe(reflection);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each(['1200', '1200.00', '1,200', '1.200', '1\u00a0200', '1.200,00'])(
  'reads %j as 1200 seconds',
  async (value) => {
    const { records } = await readImportText(createEditedCsv('Seconds', value));
    expect(records[0].session.actualSec).toBe(1200);
  },
);

test.each([
  ['Seconds', '600.5', /Row 2: “600.5” under “Seconds”/],
  ['Seconds', '4000', /Row 2: “Seconds” is more than “Planned Seconds”/],
  ['Kind', 'yoga', /Row 2: “yoga” under “Kind”/],
  ['Title', ' ', /Row 2: “Title” is empty/],
  ['Mood', '6', /Row 2: “6” under “Mood”/],
  ['Mood', '', /Row 2: a reflection needs a mood/],
  ['Reflection', 'a'.repeat(2001), /Row 2: .*longer than 2,000 characters/],
])('names the row of an invalid %s', async (column, value, expectedMessage) => {
  await expect(readImportText(createEditedCsv(column, value))).rejects.toThrow(expectedMessage);
});

test('names a missing column', async () => {
  const text = writeCsv([createRecord('Calm')]).replace('Reflection', 'Notes');
  await expect(readImportText(text)).rejects.toThrow('The column “Reflection” is missing.');
});

test('rejects a file that is cut anywhere inside a row', async () => {
  const text = writeCsv([createRecord('Calm, "still"\nagain')]).trimEnd();
  for (let length = text.indexOf('\n') + 2; length < text.length; length += 1)
    await expect(readImportText(text.slice(0, length))).rejects.toThrow('Row 2:');
});
