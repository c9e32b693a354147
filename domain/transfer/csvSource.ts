import type { Session } from '../session';
import { createStartReader } from './csvStart';
import type { CsvRow, CsvTable } from './csvTable';
import type { ImportFormat, ImportSource, SessionRecord } from './importSource';
import type { SessionStart } from './sessionTime';

type CsvSessionFields = Omit<
  Session,
  'endedAt' | 'source' | 'healthSynced' | 'healthSampleId' | 'plan'
>;

/** Completes a session that was read from a table. Its source keeps it out of the health store. */
export function createImportedSession(fields: CsvSessionFields): Session {
  return {
    ...fields,
    endedAt: fields.startedAt + fields.actualSec * 1000,
    source: 'import',
    healthSynced: false,
    healthSampleId: null,
    plan: null,
  };
}

export function createCsvSource(
  format: ImportFormat,
  table: CsvTable,
  timeZone: string,
  readRow: (row: CsvRow, start: SessionStart) => SessionRecord,
): ImportSource {
  const readStart = createStartReader(table, timeZone);
  return {
    format,
    recordCount: table.rows.length,
    readRecord(index) {
      const row = table.rows[index];
      if (!row) throw new RangeError(`index must be below ${table.rows.length}, received ${index}`);
      return readRow(row, readStart(row));
    },
    extras: null,
  };
}
