import { openBackup } from './backupReader';
import { readCsvTable } from './csvTable';
import { InvalidFileError, type ImportEnvironment, type ImportSource } from './importSource';
import { INSIGHT_DURATION_COLUMN, openInsightTimerLog } from './insightTimerReader';
import { SESSION_CSV_COLUMNS } from './sessionCsvFormat';
import { openSessionCsv } from './sessionCsvReader';

/** Recognizes the format by content, because file names and MIME types are unreliable. */
export function openImportSource(text: string, environment: ImportEnvironment): ImportSource {
  // `trimStart` also removes a byte order mark, which JSON.parse rejects.
  const trimmedText = text.trimStart();
  if (trimmedText === '') throw new InvalidFileError('This file is empty.');
  if (trimmedText.startsWith('{')) return openBackup(trimmedText);

  const table = readCsvTable(text);
  if (table?.rows.length === 0)
    throw new InvalidFileError('This file has column names but no sessions.');
  if (table?.hasColumn(SESSION_CSV_COLUMNS.actualSec)) return openSessionCsv(table, environment);
  if (table?.hasColumn(INSIGHT_DURATION_COLUMN)) return openInsightTimerLog(table, environment);
  throw new InvalidFileError(
    'This isn’t a Stillspring export or an Insight Timer log: it has no “Started At” and “Duration” columns. From a spreadsheet, save it as CSV UTF-8.',
  );
}
