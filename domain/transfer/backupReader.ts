import type { z } from 'zod';
import type { SessionPlan } from '../sessionPlan';
import { formatNumber } from '../text';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupBodySchema,
  backupHeaderSchema,
  backupSessionSchema,
} from './backupFormat';
import {
  checkSessionCount,
  InvalidFileError,
  type ImportSource,
  type SessionRecord,
} from './importSource';

const FOREIGN_FILE_MESSAGE = 'This JSON file isn’t a Stillspring backup.';

function parseBackupJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidFileError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is cut off or damaged. Copy it again, or export a new one.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

function createDamageError(location: string, error: z.ZodError): InvalidFileError {
  const field = error.issues[0]?.path.join('.');
  const cause = field ? `“${field}” in ${location}` : location;
  return new InvalidFileError(`This backup is damaged: ${cause} is missing or invalid.`);
}

function readBackupSession(value: unknown, index: number, plans: SessionPlan[]): SessionRecord {
  const { data, error } = backupSessionSchema.safeParse(value);
  if (error) throw createDamageError(`session ${formatNumber(index + 1)}`, error);
  const { planIndex, journalEntry, ...fields } = data;
  return {
    session: {
      ...fields,
      refId: fields.refId ?? null,
      endedAt: fields.startedAt + fields.actualSec * 1000,
      healthSampleId: fields.healthSampleId ?? null,
      plan: typeof planIndex === 'number' ? (plans[planIndex] ?? null) : null,
    },
    journalEntry: journalEntry ?? null,
  };
}

export function openBackup(text: string): ImportSource {
  const json = parseBackupJson(text);
  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) throw new InvalidFileError(FOREIGN_FILE_MESSAGE);
  if (header.version > BACKUP_VERSION) {
    throw new InvalidFileError(
      'This backup was made by a newer version of Stillspring. Update the app, then try again.',
    );
  }

  const { data, error } = backupBodySchema.safeParse(json);
  if (error) throw createDamageError('the file', error);
  const { sessions, plans, ...extras } = data;
  checkSessionCount(sessions.length);
  return {
    format: 'backup',
    recordCount: sessions.length,
    readRecord: (index) => readBackupSession(sessions[index], index, plans),
    extras,
  };
}
