import { createCsvSource, createImportedSession } from './csvSource';
import {
  createCellError,
  createTruncationError,
  normalizeName,
  START_COLUMN,
  type CsvTable,
} from './csvTable';
import { parseDurationSec } from './csvTime';
import type { ImportEnvironment, ImportSource } from './importSource';

export const INSIGHT_DURATION_COLUMN = 'Duration';

const ACTIVITY_PREFIX = 'PracticeType.';
const DEFAULT_ACTIVITY = 'Meditation';
const BREATH_ACTIVITY = 'Breathing';
const KNOWN_ACTIVITIES = [
  DEFAULT_ACTIVITY,
  BREATH_ACTIVITY,
  'Chanting',
  'Healing',
  'Prayer',
  'Tai Chi',
  'Walking',
  'Yoga',
];
const ACTIVITY_BY_SPELLING = new Map(
  KNOWN_ACTIVITIES.flatMap((activity) => [
    [normalizeName(activity), activity],
    [normalizeName(ACTIVITY_PREFIX + activity), activity],
  ]),
);

/** The log was written in another time zone, which can be 26 hours ahead. */
const MAX_FUTURE_MS = 26 * 3_600_000;

function readActivity(cell: string): string {
  const knownActivity = ACTIVITY_BY_SPELLING.get(normalizeName(cell));
  return knownActivity ?? (cell.replace(ACTIVITY_PREFIX, '').trim() || DEFAULT_ACTIVITY);
}

/** A file that is cut inside its last cell still has every column, but only part of an activity. */
function checkLastActivity(table: CsvTable): void {
  const lastRow = table.rows.at(-1);
  if (!lastRow || table.endsWithLineBreak || !table.hasColumn('Activity')) return;
  const spelling = normalizeName(table.getCell(lastRow, 'Activity'));
  const isPartial = [...ACTIVITY_BY_SPELLING.keys()].some(
    (knownSpelling) => knownSpelling !== spelling && knownSpelling.startsWith(spelling),
  );
  if (isPartial) throw createTruncationError(lastRow);
}

export function openInsightTimerLog(table: CsvTable, environment: ImportEnvironment): ImportSource {
  checkLastActivity(table);
  return createCsvSource('insightTimer', table, environment.timeZone, (row, start) => {
    if (start.startedAt > environment.nowMs + MAX_FUTURE_MS) {
      const startText = table.getCell(row, START_COLUMN);
      throw createCellError(row, START_COLUMN, startText, 'is in the future.');
    }
    const durationText = table.getCell(row, INSIGHT_DURATION_COLUMN);
    const durationSec = parseDurationSec(durationText);
    if (durationSec === null) {
      const cause = 'needs hours, minutes and seconds, like 0:20:00.';
      throw createCellError(row, INSIGHT_DURATION_COLUMN, durationText, cause);
    }
    const activity = readActivity(table.getCell(row, 'Activity'));
    const session = createImportedSession({
      ...start,
      id: environment.createUuid(),
      kind: activity === BREATH_ACTIVITY ? 'breath' : 'timer',
      refId: null,
      title: table.getCell(row, 'Preset').trim() || activity,
      plannedSec: durationSec,
      actualSec: durationSec,
      completed: true,
      soundIds: [],
    });
    return { session, journalEntry: null };
  });
}
