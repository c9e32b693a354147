import type { JournalEntry } from '../journal';
import type { Session } from '../session';
import { formatNumber } from '../text';
import type { BackupExtras } from './backupFormat';

export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_SESSION_COUNT = 200_000;

export type ImportFormat = 'backup' | 'sessionCsv' | 'insightTimer';

/** A session with its journal entry: the unit that is exported and imported. */
export interface SessionRecord {
  session: Session;
  journalEntry: Omit<JournalEntry, 'sessionId'> | null;
}

/** An opened file. Its records are validated one by one, so that the caller can report progress. */
export interface ImportSource {
  format: ImportFormat;
  recordCount: number;
  /** Throws `InvalidFileError` when the record at `index` is invalid. */
  readRecord(index: number): SessionRecord;
  extras: BackupExtras | null;
}

/** What a file needs from the device to complete its records. */
export interface ImportEnvironment {
  nowMs: number;
  timeZone: string;
  createUuid(): string;
}

/** A file that cannot be imported. The message is written for the user and names the cause. */
export class InvalidFileError extends Error {}

export function checkFileSize(byteLength: number): void {
  if (byteLength <= MAX_FILE_BYTES) return;
  throw new InvalidFileError(
    `This file is larger than ${MAX_FILE_MB} MB, which is the most that can be imported.`,
  );
}

export function checkSessionCount(sessionCount: number): void {
  if (sessionCount <= MAX_SESSION_COUNT) return;
  throw new InvalidFileError(
    `This file holds more than ${formatNumber(MAX_SESSION_COUNT)} sessions, which is the most that can be imported at once.`,
  );
}
