import { START_COLUMN } from './csvTable';

/** The columns in order. `completed` is last, so that a file cut inside its last cell is invalid. */
export const SESSION_CSV_COLUMNS = {
  localDate: 'Date',
  minutes: 'Minutes',
  title: 'Title',
  kind: 'Kind',
  mood: 'Mood',
  reflection: 'Reflection',
  start: START_COLUMN,
  actualSec: 'Seconds',
  plannedSec: 'Planned Seconds',
  soundIds: 'Sounds',
  source: 'Source',
  refId: 'Reference',
  id: 'ID',
  completed: 'Completed',
};
export type SessionCsvField = keyof typeof SESSION_CSV_COLUMNS;

/**
 * Text that a spreadsheet would run as a formula, which the writer prefixes with an apostrophe.
 * It also matches such text behind the user's own apostrophes, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
