import type { JournalEntry } from '../domain/journal';
import type { SqlConnection } from '../services/sqlConnection';

export const JOURNAL_COLUMNS =
  'journal_entries.id, session_id AS sessionId, mood, text, created_at AS createdAt, updated_at AS updatedAt';

export function findJournalEntry(
  connection: SqlConnection,
  sessionId: string,
): Promise<JournalEntry | null> {
  return connection.getFirstAsync<JournalEntry>(
    `SELECT ${JOURNAL_COLUMNS} FROM journal_entries WHERE session_id = ?`,
    [sessionId],
  );
}

/** A session has one entry: a second write keeps the first one's id and `createdAt`. */
export async function upsertJournalEntry(
  connection: SqlConnection,
  entry: JournalEntry,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO journal_entries (session_id, id, mood, text, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (session_id) DO UPDATE
     SET mood = excluded.mood, text = excluded.text, updated_at = excluded.updated_at`,
    [entry.sessionId, entry.id, entry.mood, entry.text, entry.createdAt, entry.updatedAt],
  );
}
