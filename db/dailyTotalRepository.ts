import type { LocalDate } from '../domain/localDate';
import type { StreakRun } from '../domain/streak';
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
export function listStreakRuns(connection: SqlConnection): Promise<StreakRun[]> {
  // Within a run the day number and the row number rise together, so their difference names the run.
  return connection.getAllAsync<StreakRun>(
    `SELECT min(local_date) AS startDate, max(local_date) AS endDate, count(*) AS dayCount
     FROM (
       SELECT local_date, julianday(local_date) - row_number() OVER (ORDER BY local_date) AS run_key
       FROM daily_totals)
     GROUP BY run_key ORDER BY run_key`,
    [],
  );
}
