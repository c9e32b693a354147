import { createSession } from '../../test/createSession';
import { createJournalEntry, LONGEST_REFLECTION, readImportText } from '../../test/importFiles';
import { createTimerPlan } from '../planFactories';
import { DEFAULT_SETTINGS } from '../settings';
import { createBackupWriter } from './backupWriter';
import { MAX_FILE_BYTES, MAX_SESSION_COUNT } from './importSource';

const EXTRAS = {
  patterns: [],
  favorites: [],
  celebratedMilestones: [],
  deletedWatchSessionIds: [],
  preferences: { ...DEFAULT_SETTINGS, isPro: true, reminderOn: true, healthOn: true },
  soundSelection: { soundIds: [], volumes: {} },
};

function writeBackup(...pages) {
  const writer = createBackupWriter(EXTRAS, 0);
  pages.forEach((records) => writer.appendRecords(records));
  return writer.getText();
}

function createRecord(overrides = {}, journalEntry = null) {
  return { session: createSession(overrides), journalEntry };
}

function createEditedBackup(changes) {
  return JSON.stringify({ ...JSON.parse(writeBackup([createRecord()])), ...changes });
}

test('reads every record back as it was written', async () => {
  const plan = createTimerPlan(DEFAULT_SETTINGS);
  const firstPage = [
    createRecord({ plan }, createJournalEntry(LONGEST_REFLECTION)),
    createRecord({ plan: { ...plan, durationMin: 20 }, healthSynced: true, healthSampleId: 'a' }),
  ];
  const secondPage = [createRecord({ plan }), createRecord({ source: 'watch', refId: 'box' })];
  const { records } = await readImportText(writeBackup(firstPage, secondPage));
  expect(records).toEqual([...firstPage, ...secondPage]);
});

test('reads a backup without sessions', async () => {
  expect((await readImportText(writeBackup())).records).toEqual([]);
});

test('reads a backup that starts with a byte order mark', async () => {
  expect((await readImportText(`\uFEFF${writeBackup([createRecord()])}`)).records).toHaveLength(1);
});

test('writes neither Pro nor the switches that need a permission', () => {
  expect(writeBackup()).not.toMatch(/isPro|proCheckedAt|reminderOn|healthOn/);
});

test('ignores a Pro status that was added to a backup', async () => {
  const { extras } = await readImportText(createEditedBackup({ preferences: { isPro: true } }));
  expect(extras.preferences).not.toHaveProperty('isPro');
});

test('keeps 100,000 sessions with a short reflection each within the import limit', () => {
  const overrides = { plan: createTimerPlan(DEFAULT_SETTINGS), soundIds: ['rain'] };
  const records = Array.from({ length: 1000 }, () => createRecord(overrides, createJournalEntry()));
  expect(Buffer.byteLength(writeBackup(records)) * 100).toBeLessThan(MAX_FILE_BYTES);
});

test.each([
  ['a cut-off backup', writeBackup([createRecord()]).slice(0, -40), /cut off or damaged/],
  ['other JSON', '{"name":"notes","version":1}', /isn’t a Stillspring backup/],
  ['a newer version', createEditedBackup({ version: 2 }), /newer version/],
  ['a missing list', createEditedBackup({ patterns: undefined }), /“patterns” in the file/],
  [
    'a session longer than planned',
    writeBackup([createRecord(), createRecord({ plannedSec: 100 })]),
    /“actualSec” in session 2/,
  ],
  [
    'a start that contradicts the local date',
    writeBackup([createRecord({ startedAt: 0 })]),
    /“startedAt” in session 1/,
  ],
  [
    'too many sessions',
    createEditedBackup({ sessions: Array(MAX_SESSION_COUNT + 1).fill(0) }),
    /more than 200,000 sessions/,
  ],
])('rejects %s', async (_description, text, expectedMessage) => {
  await expect(readImportText(text)).rejects.toThrow(expectedMessage);
});
