import type { LocalDate } from '../domain/localDate';
import type { StreakRun } from '../domain/streak';
import type { SqlConnection } from '../services/sqlConnection';

export async function listCelebratedMilestones(
  connection: SqlConnection,
  run: StreakRun,
): Promise<number[]> {
  const rows = await connection.getAllAsync<{ milestone: number }>(
    'SELECT milestone FROM celebrated_milestones WHERE local_date BETWEEN ? AND ?',
    [run.startDate, run.endDate],
  );
  return rows.map((row) => row.milestone);
}

export async function insertCelebratedMilestone(
  connection: SqlConnection,
  milestone: number,
  localDate: LocalDate,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO celebrated_milestones (local_date, milestone) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [localDate, milestone],
  );
}
