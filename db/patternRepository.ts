import type { BreathPattern } from '../domain/breathPattern';
import type { SqlConnection } from '../services/sqlConnection';

export async function listCustomPatterns(connection: SqlConnection): Promise<BreathPattern[]> {
  const rows = await connection.getAllAsync<Omit<BreathPattern, 'builtIn'>>(
    `SELECT id, name, inhale_sec AS inhaleSec, hold_in_sec AS holdInSec, exhale_sec AS exhaleSec,
       hold_out_sec AS holdOutSec, created_at AS createdAt
     FROM patterns ORDER BY created_at, id`,
    [],
  );
  return rows.map((row) => ({ ...row, builtIn: false }));
}

export async function upsertPattern(
  connection: SqlConnection,
  pattern: BreathPattern,
): Promise<void> {
  const { id, name, inhaleSec, holdInSec, exhaleSec, holdOutSec, createdAt } = pattern;
  await connection.runAsync(
    `INSERT OR REPLACE INTO patterns
       (id, name, inhale_sec, hold_in_sec, exhale_sec, hold_out_sec, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, name, inhaleSec, holdInSec, exhaleSec, holdOutSec, createdAt],
  );
}

export async function deletePatternRow(
  connection: SqlConnection,
  patternId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM patterns WHERE id = ?', [patternId]);
}
