import type { Session } from '../domain/session';
import type { SoundSelection } from '../domain/sounds';
import type { BackupExtras } from '../domain/transfer/backupFormat';
import type { ExtrasChanges } from '../domain/transfer/importChanges';
import type { SessionRecord } from '../domain/transfer/importSource';
import type { StoredSession } from '../domain/transfer/matchSessions';
import type { SqlConnection } from '../services/sqlConnection';
import { insertDeletedWatchSession } from './deletedWatchSessionRepository';
import { insertFavorite, listFavorites } from './favoriteRepository';
import { insertCelebratedMilestone } from './milestoneRepository';
import { listCustomPatterns, upsertPattern } from './patternRepository';
import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRepository';
import { readSettings, writeSettings } from './settingsRepository';

/** Returns up to `limit` sessions with their journal entries, oldest first, that follow `previous`. */
export async function listSessionRecords(
  connection: SqlConnection,
  previous: Session | undefined,
  limit: number,
): Promise<SessionRecord[]> {
  const rows = await connection.getAllAsync<SessionRow & { journalEntry: string | null }>(
    `SELECT ${SESSION_COLUMNS},
       (SELECT json_object('id', id, 'mood', mood, 'text', text, 'createdAt', created_at,
          'updatedAt', updated_at)
        FROM journal_entries WHERE session_id = sessions.id) AS journalEntry
     FROM sessions WHERE (local_date, started_at, id) > (?, ?, ?)
     ORDER BY local_date, started_at, id LIMIT ?`,
    [previous?.localDate ?? '', previous?.startedAt ?? 0, previous?.id ?? '', limit],
  );
  return rows.map(({ journalEntry, ...row }) => ({
    session: parseSessionRow(row),
    journalEntry: journalEntry === null ? null : JSON.parse(journalEntry),
  }));
}

/** Returns the stored sessions that share an id or a start minute with one of `sessions`. */
export async function listSimilarSessions(
  connection: SqlConnection,
  sessions: Session[],
): Promise<StoredSession[]> {
  const rows = await connection.getAllAsync<
    Omit<StoredSession, 'hasJournalEntry'> & { hasJournalEntry: number }
  >(
    `SELECT id, local_date AS localDate, local_time AS localTime, actual_sec AS actualSec,
       EXISTS (SELECT 1 FROM journal_entries WHERE session_id = sessions.id) AS hasJournalEntry
     FROM sessions
     WHERE id IN (SELECT value FROM json_each(?))
       OR (local_date IN (SELECT value FROM json_each(?))
         AND local_date || local_time IN (SELECT value FROM json_each(?)))`,
    [
      JSON.stringify(sessions.map(({ id }) => id)),
      JSON.stringify(sessions.map(({ localDate }) => localDate)),
      JSON.stringify(sessions.map(({ localDate, localTime }) => localDate + localTime)),
    ],
  );
  return rows.map((row) => ({ ...row, hasJournalEntry: row.hasJournalEntry === 1 }));
}

/** Inserts the journal entries of `records` in one statement. Their sessions must be stored. */
export async function insertJournalEntries(
  connection: SqlConnection,
  records: SessionRecord[],
): Promise<void> {
  const rows = records.flatMap(({ session, journalEntry: entry }) =>
    entry ? [[session.id, entry.id, entry.mood, entry.text, entry.createdAt, entry.updatedAt]] : [],
  );
  if (rows.length === 0) return;
  await connection.runAsync(
    `INSERT INTO journal_entries (session_id, id, mood, text, created_at, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** `soundSelection` is a parameter because it is stored outside the database. */
export async function readBackupExtras(
  connection: SqlConnection,
  soundSelection: SoundSelection,
): Promise<BackupExtras> {
  // An erase marks every watch session as deleted, and a restore then brings the session back.
  const deletedRows = await connection.getAllAsync<{ id: string }>(
    `SELECT session_id AS id FROM deleted_watch_sessions
     WHERE session_id NOT IN (SELECT id FROM sessions) ORDER BY session_id`,
    [],
  );
  return {
    patterns: await listCustomPatterns(connection),
    // Oldest first, so that a restore inserts them in their original order.
    favorites: (await listFavorites(connection)).reverse(),
    celebratedMilestones: await connection.getAllAsync(
      'SELECT local_date AS localDate, milestone FROM celebrated_milestones ORDER BY 1, 2',
      [],
    ),
    deletedWatchSessionIds: deletedRows.map(({ id }) => id),
    preferences: await readSettings(connection),
    soundSelection,
  };
}

/** Writes the changes that belong in the database, which are all but the sound selection. */
export async function writeExtrasChanges(
  connection: SqlConnection,
  changes: ExtrasChanges,
): Promise<void> {
  for (const pattern of changes.patterns)
    await upsertPattern(connection, { ...pattern, builtIn: false });
  for (const favorite of changes.favorites) await insertFavorite(connection, favorite);
  for (const { milestone, localDate } of changes.celebratedMilestones)
    await insertCelebratedMilestone(connection, milestone, localDate);
  for (const sessionId of changes.deletedWatchSessionIds)
    await insertDeletedWatchSession(connection, sessionId);
  await writeSettings(connection, changes.preferences);
}
