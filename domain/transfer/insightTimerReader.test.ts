import { readFixture, readImportText } from '../../test/importFiles';
import { MAX_SESSION_COUNT } from './importSource';

const SAMPLE = readFixture('insight-timer.csv').toString();
const HEADER = 'Started At,Duration,Preset,Activity\n';
const EXPECTED_SESSIONS = [
  '2023-03-07 06:05 1200 timer Meditation',
  '2023-03-06 21:40 303 breath Breathing',
  '2023-03-05 09:00 5400 timer Walking',
];

async function describeSessions(text) {
  const { records } = await readImportText(text);
  return records.map(({ session: { localDate, localTime, actualSec, kind, title } }) =>
    [localDate, localTime, actualSec, kind, title].join(' '),
  );
}

function createLog(...starts) {
  return HEADER + starts.map((start) => `${start},0:10:0,,Meditation\n`).join('');
}

async function readDates(text) {
  return (await readImportText(text)).records.map(({ session }) => session.localDate);
}

test('reads the sample', async () => {
  expect(await describeSessions(SAMPLE)).toEqual(EXPECTED_SESSIONS);
});

test('counts the row under a minute as too short', async () => {
  expect((await readImportText(SAMPLE)).tooShortCount).toBe(1);
});

test('dates a session that crosses midnight by its start, and titles it by its preset', async () => {
  expect(await describeSessions(readFixture('insight-timer-recent.csv').toString())).toEqual([
    '2026-12-31 23:50 1500 timer Evening, long',
    '2026-12-30 07:00 600 timer Meditation',
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE}`],
  ['semicolons', SAMPLE.replaceAll(',', ';')],
  ['tabs', SAMPLE.replaceAll(',', '\t')],
  ['CRLF', SAMPLE.replaceAll('\n', '\r\n')],
  ['CR', SAMPLE.replaceAll('\n', '\r')],
  ['mixed line endings', SAMPLE.replace('\n', '\r\n')],
  ['upper case', SAMPLE.toUpperCase()],
  ['spaces after commas', SAMPLE.replaceAll(',', ', ')],
  ['unpadded dates', SAMPLE.replace(/0(\d)\/0(\d)\/2023/g, '$1/$2/2023')],
  ['two-digit years', SAMPLE.replaceAll('/2023', '/23')],
  ['ISO dates', SAMPLE.replace(/(\d\d)\/(\d\d)\/2023 /g, '2023-$1-$2T')],
  ['starts without seconds', SAMPLE.replace(/( \d\d:\d\d):\d\d/g, '$1')],
  ['a 12-hour clock', SAMPLE.replace('21:40:00', '9:40:00 PM')],
  ['a duration as a time of day', SAMPLE.replace('0:20:0', '12:20:00 AM')],
  ['empty rows', SAMPLE.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the header', `My log; 2023\n\n${SAMPLE}`],
  ['no final line break', SAMPLE.trimEnd()],
  ['itself pasted below it', SAMPLE + SAMPLE],
])('reads the sample with %s', async (_description, text) => {
  expect(await describeSessions(text)).toEqual(EXPECTED_SESSIONS);
});

test('reads a session of many hours', async () => {
  const { records } = await readImportText(`${HEADER}03/07/2023 06:00:00,26:0:0,,Meditation\n`);
  expect(records[0].session.actualSec).toBe(26 * 3600);
});

test('reads the start in the time zone of the device', async () => {
  const { records } = await readImportText(SAMPLE, 'America/Los_Angeles');
  expect(records[0].session.startedAt).toBe(Date.parse('2023-03-07T06:05:09-08:00'));
});

test('reads the day first when one date proves that order', async () => {
  const log = createLog('13/03/2023 07:00', '07/03/2023 07:00');
  expect(await readDates(log)).toEqual(['2023-03-13', '2023-03-07']);
});

test('keeps the month first where a spreadsheet rewrote only some dates with dots', async () => {
  const log = createLog('03/13/2023 07:00', '03.07.2023 07:00');
  expect(await readDates(log)).toEqual(['2023-03-13', '2023-03-07']);
});

test.each([
  ['dotted dates', createLog('07.03.2023 07:00'), /Row 2: “07.03.2023 07:00”.*day or the month/],
  [
    'dates that look swapped',
    createLog('07/03/2023 07:00', '06/03/2023 07:00', '05/03/2023 07:00'),
    /Row 2: .*day or the month/,
  ],
  ['both date orders', createLog('03/13/2023 07:00', '14/03/2023 07:00'), /Row 3: .*orders day/],
  ['30 February', createLog('02/30/2023 07:00'), /Row 2: .*isn’t a real date/],
  ['a date without a time', createLog('03/07/2023'), /Row 2: .*isn’t a date with a time/],
  ['a future date', createLog('03/07/2031 07:00'), /Row 2: .*is in the future/],
  ['a duration of two parts', SAMPLE.replace('0:5:3', '5:03'), /Row 3: “5:03” under “Duration”/],
  ['an empty duration', SAMPLE.replace('0:5:3', ''), /Row 3: “Duration” is empty/],
  ['an unquoted comma', SAMPLE.replace(',,', ',Evening, long,'), /Row 2: .*more values/],
  ['a repeated column', SAMPLE.replace('Preset', 'Duration'), /two columns named “Duration”/],
  ['a cut inside a row', SAMPLE.slice(0, SAMPLE.indexOf('0:0:42') + 3), /Row 5: .*cut off/],
  ['a cut inside the last cell', SAMPLE.slice(0, -5), /Row 5: .*cut off/],
  ['a cut inside quotes', `${HEADER}03/07/2023 07:00,0:10:0,"Even`, /Row 2: .*cut off/],
  ['no rows', HEADER, /no sessions/],
  ['no content', ' \n', /is empty/],
  ['other columns', 'Date,Amount\n2023-03-07,12.50\n', /isn’t a Stillspring export/],
])('rejects a file with %s', async (_description, text, expectedMessage) => {
  await expect(readImportText(text)).rejects.toThrow(expectedMessage);
});

test('numbers rows as a spreadsheet does, counting titles and empty rows', async () => {
  await expect(readImportText(`Log\n\n${createLog('soon')}`)).rejects.toThrow('Row 4:');
});

test('refuses too many rows before it validates any', async () => {
  const log = HEADER + 'invalid,,,\n'.repeat(MAX_SESSION_COUNT + 1);
  await expect(readImportText(log)).rejects.toThrow('more than 200,000 sessions');
});
