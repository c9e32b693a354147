import { createCellError, START_COLUMN, type CsvRow, type CsvTable } from './csvTable';
import { parseDateTime, type WrittenDateTime } from './csvTime';
import type { InvalidFileError } from './importSource';
import { createInstantResolver, MAX_UTC_OFFSET_MS, type SessionStart } from './sessionTime';

type DateOrder = 'monthFirst' | 'dayFirst' | 'ambiguous';

const MONTH_COUNT = 12;
/** Practice on only one day number of this many months is less likely than swapped fields. */
const SUSPICIOUS_MONTH_COUNT = 3;

/** Decides from the whole file whether `03/07/2023` is in March or in July. */
function findDateOrder(table: CsvTable): DateOrder {
  const dates: WrittenDateTime[] = [];
  for (const row of table.rows) {
    const date = parseDateTime(table.getCell(row, START_COLUMN));
    if (!date || date.layout === 'fixed') continue;
    if (date.second > MONTH_COUNT) return 'monthFirst';
    dates.push(date);
  }
  if (dates.some(({ first }) => first > MONTH_COUNT)) return 'dayFirst';

  // No date settles it. Slashes mean Insight Timer's own order, unless the dates look swapped.
  const looksSwapped =
    new Set(dates.map(({ second }) => second)).size === 1 &&
    new Set(dates.map(({ first }) => first)).size >= SUSPICIOUS_MONTH_COUNT;
  const hasOnlySlashes = dates.every(({ layout }) => layout === 'slashes');
  return hasOnlySlashes && !looksSwapped ? 'monthFirst' : 'ambiguous';
}

/** Returns midnight UTC of the date, or `null` when the calendar has no such day. */
function getDateMs(year: number, month: number, day: number): number | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

/** Returns a function that reads a row's start. A time without a UTC offset is in `timeZone`. */
export function createStartReader(
  table: CsvTable,
  timeZone: string,
): (row: CsvRow) => SessionStart {
  const dateOrder = findDateOrder(table);
  const resolveInstantMs = createInstantResolver(timeZone);

  return (row) => {
    const text = table.getCell(row, START_COLUMN);
    const createError = (cause: string): InvalidFileError =>
      createCellError(row, START_COLUMN, text, `${cause} Write it like 2026-12-31 18:30.`);

    const written = parseDateTime(text);
    if (!written || Math.abs(written.utcOffsetMs ?? 0) > MAX_UTC_OFFSET_MS)
      throw createError('isn’t a date with a time.');
    const { year, first, second, layout, timeOfDayMs, utcOffsetMs } = written;
    const order = layout === 'fixed' || first === second ? 'monthFirst' : dateOrder;
    if (order === 'ambiguous') throw createError('could have the day or the month first.');
    const dateMs =
      order === 'monthFirst' ? getDateMs(year, first, second) : getDateMs(year, second, first);
    if (dateMs === null)
      throw createError('isn’t a real date, or orders day and month unlike the other rows.');

    const wallClockMs = dateMs + timeOfDayMs;
    const isoText = new Date(wallClockMs).toISOString();
    return {
      startedAt: utcOffsetMs === null ? resolveInstantMs(wallClockMs) : wallClockMs - utcOffsetMs,
      localDate: isoText.slice(0, 10),
      localTime: isoText.slice(11, 16),
    };
  };
}
