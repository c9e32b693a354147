import { z } from 'zod';
import { MAX_REFLECTION_LENGTH, moodSchema, reflectionSchema } from '../journal';
import { SESSION_KINDS } from '../session';
import { filterSoundIds } from '../sounds';
import { formatNumber } from '../text';
import { createCsvSource, createImportedSession } from './csvSource';
import { createCellError, createRowError, type CsvRow, type CsvTable } from './csvTable';
import {
  InvalidFileError,
  type ImportEnvironment,
  type ImportSource,
  type SessionRecord,
} from './importSource';
import { SESSION_CSV_COLUMNS, unescapeFormula, type SessionCsvField } from './sessionCsvFormat';
import { MAX_DURATION_SEC, type SessionStart } from './sessionTime';

const keywordSchema = z.string().trim().toLowerCase();
/** Also reads `1,200`, `1.200` and `1 200`, and decimals that are zero, as spreadsheets write them. */
const wholeNumberSchema = keywordSchema
  .regex(/^(\d+|[1-9][\s,.]\d{3})([.,]00?)?$/)
  .transform((text) => Number(text.replace(/[.,]00?$/, '').replace(/\D/, '')));
const secondsSchema = wholeNumberSchema.pipe(z.number().max(MAX_DURATION_SEC));

const SECONDS_CAUSE = 'isn’t a whole number of seconds, like 1200.';

/** For each field that is read: its schema, and the end of the sentence that rejects a cell. */
const FIELD_RULES = {
  title: { schema: z.string().trim().min(1).transform(unescapeFormula), cause: 'isn’t a title.' },
  kind: {
    schema: keywordSchema.pipe(z.enum(SESSION_KINDS)),
    cause: 'isn’t timer, breath or guided.',
  },
  mood: {
    schema: z.union([
      keywordSchema.length(0).transform(() => null),
      wholeNumberSchema.pipe(moodSchema),
    ]),
    cause: 'isn’t a mood from 1 to 5.',
  },
  reflection: {
    schema: z.string().transform(unescapeFormula).pipe(reflectionSchema),
    cause: `is longer than ${formatNumber(MAX_REFLECTION_LENGTH)} characters.`,
  },
  actualSec: { schema: secondsSchema, cause: SECONDS_CAUSE },
  plannedSec: { schema: secondsSchema, cause: SECONDS_CAUSE },
  completed: {
    schema: keywordSchema.pipe(z.stringbool({ truthy: ['yes', 'true'], falsy: ['no', 'false'] })),
    cause: 'isn’t yes or no.',
  },
} satisfies Partial<Record<SessionCsvField, { schema: z.ZodType; cause: string }>>;

function readRow(
  table: CsvTable,
  row: CsvRow,
  start: SessionStart,
  environment: ImportEnvironment,
): SessionRecord {
  function readText(field: SessionCsvField): string {
    return unescapeFormula(table.getCell(row, SESSION_CSV_COLUMNS[field]).trim());
  }

  function readField<Value>(
    field: SessionCsvField,
    { schema, cause }: { schema: z.ZodType<Value>; cause: string },
  ): Value {
    const cell = table.getCell(row, SESSION_CSV_COLUMNS[field]);
    const result = schema.safeParse(cell);
    if (!result.success) throw createCellError(row, SESSION_CSV_COLUMNS[field], cell, cause);
    return result.data;
  }

  const session = createImportedSession({
    ...start,
    id: readText('id') || environment.createUuid(),
    kind: readField('kind', FIELD_RULES.kind),
    refId: readText('refId') || null,
    title: readField('title', FIELD_RULES.title),
    plannedSec: readField('plannedSec', FIELD_RULES.plannedSec),
    actualSec: readField('actualSec', FIELD_RULES.actualSec),
    completed: readField('completed', FIELD_RULES.completed),
    soundIds: filterSoundIds(readText('soundIds').toLowerCase().split(/\s+/)),
  });
  if (session.actualSec > session.plannedSec)
    throw createRowError(row, '“Seconds” is more than “Planned Seconds”.');

  const mood = readField('mood', FIELD_RULES.mood);
  const text = readField('reflection', FIELD_RULES.reflection);
  if (mood === null && text.trim() !== '')
    throw createRowError(row, 'a reflection needs a mood from 1 to 5.');
  const { endedAt } = session;
  return {
    session,
    journalEntry:
      mood === null
        ? null
        : { id: environment.createUuid(), mood, text, createdAt: endedAt, updatedAt: endedAt },
  };
}

export function openSessionCsv(table: CsvTable, environment: ImportEnvironment): ImportSource {
  const missingColumn = Object.entries(SESSION_CSV_COLUMNS).find(
    ([field, column]) => field in FIELD_RULES && !table.hasColumn(column),
  )?.[1];
  if (missingColumn) throw new InvalidFileError(`The column “${missingColumn}” is missing.`);
  return createCsvSource('sessionCsv', table, environment.timeZone, (row, start) =>
    readRow(table, row, start, environment),
  );
}
