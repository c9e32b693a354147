import type { SqlConnection } from '../services/sqlConnection';

export async function insertDeletedWatchSession(
  connection: SqlConnection,
  sessionId: string,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO deleted_watch_sessions (session_id) VALUES (?) ON CONFLICT DO NOTHING',
    [sessionId],
  );
}

export async function isDeletedWatchSession(
  connection: SqlConnection,
  sessionId: string,
): Promise<boolean> {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM deleted_watch_sessions WHERE session_id = ?',
    [sessionId],
  );
  return row !== null;
}
