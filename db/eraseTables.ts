import type { SqlConnection } from '../services/sqlConnection';

/**
 * Deletes everything that the user recorded or chose. It keeps the Pro status, the sample deletions
 * that the user asked for earlier, and the ids of watch sessions, so that a resend restores none.
 */
export async function eraseTables(connection: SqlConnection): Promise<void> {
  await connection.execAsync(`
    INSERT OR IGNORE INTO deleted_watch_sessions SELECT id FROM sessions WHERE source = 'watch';
    DELETE FROM daily_totals;
    DELETE FROM journal_entries;
    DELETE FROM sessions;
    DELETE FROM patterns;
    DELETE FROM favorites;
    DELETE FROM celebrated_milestones;
    DELETE FROM checkpoints;
    DELETE FROM settings WHERE name NOT IN ('isPro', 'proCheckedAt');
  `);
}
