import type { Session } from '../domain/session';
import type { SqlConnection } from '../services/sqlConnection';

/** Stores the session as it would be recorded if the app were killed now. */
export async function writeCheckpoint(connection: SqlConnection, session: Session): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO checkpoints (session_id, session) VALUES (?, ?)',
    [session.id, JSON.stringify(session)],
  );
}

export async function listCheckpoints(connection: SqlConnection): Promise<Session[]> {
  const rows = await connection.getAllAsync<{ session: string }>(
    'SELECT session FROM checkpoints',
    [],
  );
  return rows.map((row): Session => JSON.parse(row.session));
}

export async function deleteCheckpoint(
  connection: SqlConnection,
  sessionId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM checkpoints WHERE session_id = ?', [sessionId]);
}
