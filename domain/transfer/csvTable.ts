import Papa from 'papaparse';
import { formatNumber } from '../text';
import { checkSessionCount, InvalidFileError } from './importSource';

/** Every supported table has this column, so the row that names it is the header. */
export const START_COLUMN = 'Started At';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const MAX_QUOTED_LENGTH = 40;

export interface CsvRow {
  /** The row's number in a spreadsheet, which counts titles and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
  endsWithLineBreak: boolean;
  hasColumn(column: string): boolean;
  /** Returns the cell as written, or an empty string when the table has no such column. */
  getCell(row: CsvRow, column: string): string;
}

export function createRowError(row: CsvRow, cause: string): InvalidFileError {
  return new InvalidFileError(`Row ${formatNumber(row.rowNumber)}: ${cause}`);
}

export function createTruncationError(row: CsvRow): InvalidFileError {
  return createRowError(row, 'values are missing. The file may be cut off, so try a fresh copy.');
}

/** Returns the error for a cell's `value`. `cause` continues the sentence that quotes the value. */
export function createCellError(
  row: CsvRow,
  column: string,
  value: string,
  cause: string,
): InvalidFileError {
  if (value.trim() === '') return createRowError(row, `“${column}” is empty.`);
  const excerpt =
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return createRowError(row, `“${excerpt.trim()}” under “${column}” ${cause}`);
}

/** Ignores letter case, spaces and punctuation. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function isHeader(cells: string[]): boolean {
  return cells.some((cell) => normalizeName(cell) === normalizeName(START_COLUMN));
}

/** Two files that were pasted together repeat the header. */
function isRepeatedHeader(cells: string[], header: CsvRow): boolean {
  return header.cells.every((name, index) => name.trim() === cells[index]?.trim());
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function checkCellCount(row: CsvRow, columnCount: number): void {
  if (row.cells.length < columnCount) throw createTruncationError(row);
  if (row.cells.slice(columnCount).every(isBlank)) return;
  throw createRowError(
    row,
    'it has more values than the header has columns. Put quotes around text that contains a comma.',
  );
}

function createTable(header: CsvRow, rows: CsvRow[], text: string): CsvTable {
  const names = header.cells.map(normalizeName);
  const columnCount = names.reduce((count, name, index) => (name ? index + 1 : count), 0);
  rows.forEach((row) => checkCellCount(row, columnCount));

  const indexByColumn = new Map<string, number>();
  function getColumnIndex(column: string): number {
    const knownIndex = indexByColumn.get(column);
    if (knownIndex !== undefined) return knownIndex;
    const index = names.indexOf(normalizeName(column));
    if (index !== names.lastIndexOf(normalizeName(column)))
      throw createRowError(header, `there are two columns named “${column}”. Remove one.`);
    indexByColumn.set(column, index);
    return index;
  }

  return {
    rows,
    endsWithLineBreak: text.endsWith('\n') || text.endsWith('\r'),
    hasColumn: (column) => getColumnIndex(column) >= 0,
    getCell: (row, column) => row.cells[getColumnIndex(column)] ?? '',
  };
}

/** Returns the table below the header, or `null` when `text` has no header with `START_COLUMN`. */
export function readCsvTable(text: string): CsvTable | null {
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);
  // Splitting at LF also reads CRLF and a mix of both; the CR is trimmed with the last cell.
  const newline = /\r(?![\r\n])|\n/.exec(opening)?.[0] === '\r' ? '\r' : '\n';
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(opening, { delimiter: candidate, newline }).data.some(isHeader),
  );
  if (delimiter === undefined) return null;

  const rows: CsvRow[] = [];
  let header: CsvRow | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    // Fast mode splits the whole text before the first row, and so before the limit is checked.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      const row = { rowNumber, cells };
      if (errors[0]?.code === 'MissingQuotes') throw createTruncationError(row);
      if (errors.length > 0) throw createRowError(row, 'a quotation mark is out of place.');
      if (!header) header = isHeader(cells) ? row : undefined;
      else if (!cells.every(isBlank) && !isRepeatedHeader(cells, header)) rows.push(row);
      checkSessionCount(rows.length);
    },
  });
  return header ? createTable(header, rows, text) : null;
}
