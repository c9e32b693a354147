import Papa from 'papaparse';
import { getWholeMinutes } from '../session';
import type { ExportWriter } from './exportWriter';
import type { SessionRecord } from './importSource';
import { FORMULA_PATTERN, SESSION_CSV_COLUMNS, type SessionCsvField } from './sessionCsvFormat';
import { formatSessionStart } from './sessionTime';

const NEWLINE = '\r\n';

function createRow({
  session,
  journalEntry,
}: SessionRecord): Record<SessionCsvField, string | number> {
  return {
    localDate: session.localDate,
    minutes: getWholeMinutes(session.actualSec),
    title: session.title,
    kind: session.kind,
    mood: journalEntry?.mood ?? '',
    reflection: journalEntry?.text ?? '',
    start: formatSessionStart(session),
    actualSec: session.actualSec,
    plannedSec: session.plannedSec,
    soundIds: session.soundIds.join(' '),
    source: session.source,
    refId: session.refId ?? '',
    id: session.id,
    completed: session.completed ? 'yes' : 'no',
  };
}

export function createSessionCsvWriter(): ExportWriter {
  const pages = [Papa.unparse([Object.values(SESSION_CSV_COLUMNS)])];
  return {
    appendRecords(records) {
      pages.push(
        Papa.unparse(records.map(createRow), {
          columns: Object.keys(SESSION_CSV_COLUMNS),
          escapeFormulae: FORMULA_PATTERN,
          header: false,
          newline: NEWLINE,
          // A spreadsheet set to these delimiters would split the cell, and could run its second half.
          quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
        }),
      );
    },
    // Without the byte order mark, Excel does not read the file as UTF-8.
    getText: () => Papa.BYTE_ORDER_MARK + pages.join(NEWLINE) + NEWLINE,
  };
}
