import type { LocalDate } from '../domain/localDate';
import { groupIntoRuns, type StreakRun } from '../domain/streak';
import type { SqlConnection } from '../services/sqlConnection';

export async function getMinutesOnDate(
  connection: SqlConnection,
  localDate: LocalDate,
): Promise<number> {
  const row = await connection.getFirstAsync<{ minutes: number }>(
    'SELECT minutes FROM daily_totals WHERE local_date = ?',
    [localDate],
  );
  return row?.minutes ?? 0;
}

/** Returns the runs of consecutive practice days in ascending order. */
export async function listStreakRuns(connection: SqlConnection): Promise<StreakRun[]> {
  // One text value, because thousands of rows take far longer to cross from the native module.
  const row = await connection.getFirstAsync<{ dates: string | null }>(
    'SELECT group_concat(local_date) AS dates FROM (SELECT local_date FROM daily_totals ORDER BY local_date)',
    [],
  );
  return groupIntoRuns(row?.dates?.split(',') ?? []);
}
