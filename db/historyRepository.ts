import type { DailySummary, HistorySession, HourlyTotal, MonthlyTotal } from '../domain/history';
import type { Period } from '../domain/historyPeriod';
import type { Mood } from '../domain/journal';
import type { LocalDate } from '../domain/localDate';
import type { Session } from '../domain/session';
import type { SqlConnection } from '../services/sqlConnection';
import { parseSessionRow, SESSION_COLUMNS, type SessionRow } from './sessionRepository';

/** The key of `sessions_by_date`, which orders the list. */
type SessionCursor = Pick<Session, 'localDate' | 'startedAt' | 'id'>;

export function listDailySummaries(
  connection: SqlConnection,
  { startDate, endDate }: Period,
): Promise<DailySummary[]> {
  return connection.getAllAsync<DailySummary>(
    `SELECT local_date AS localDate, minutes, session_count AS sessionCount, (
       SELECT mood FROM sessions JOIN journal_entries ON session_id = sessions.id
       WHERE sessions.local_date = daily_totals.local_date
       ORDER BY started_at DESC, sessions.id DESC LIMIT 1) AS mood
     FROM daily_totals WHERE local_date BETWEEN ? AND ? ORDER BY local_date`,
    [startDate, endDate],
  );
}

export function listHourlyTotals(
  connection: SqlConnection,
  localDate: LocalDate,
): Promise<HourlyTotal[]> {
  return connection.getAllAsync<HourlyTotal>(
    `SELECT CAST(substr(local_time, 1, 2) AS INTEGER) AS hour, sum(actual_sec / 60) AS minutes
     FROM sessions WHERE local_date = ? GROUP BY hour ORDER BY hour`,
    [localDate],
  );
}

/** Returns the months with practice in ascending order. */
export function listMonthlyTotals(connection: SqlConnection): Promise<MonthlyTotal[]> {
  return connection.getAllAsync<MonthlyTotal>(
    `SELECT substr(local_date, 1, 7) || '-01' AS startDate, sum(minutes) AS minutes
     FROM daily_totals GROUP BY startDate ORDER BY startDate`,
    [],
  );
}

/** Returns up to `limit` sessions of `period`, newest first, from the one that follows `cursor`. */
export async function listSessionPage(
  connection: SqlConnection,
  period: Period,
  limit: number,
  cursor?: SessionCursor,
): Promise<HistorySession[]> {
  const upperBound = cursor ?? {
    localDate: period.endDate,
    startedAt: Number.MAX_SAFE_INTEGER,
    id: '',
  };
  const rows = await connection.getAllAsync<SessionRow & { mood: Mood | null }>(
    `SELECT ${SESSION_COLUMNS}, mood
     FROM sessions LEFT JOIN journal_entries ON session_id = sessions.id
     WHERE local_date >= ? AND (local_date, started_at, sessions.id) < (?, ?, ?)
     ORDER BY local_date DESC, started_at DESC, sessions.id DESC LIMIT ?`,
    [period.startDate, upperBound.localDate, upperBound.startedAt, upperBound.id, limit],
  );
  return rows.map(({ mood, ...row }) => ({ ...parseSessionRow(row), mood }));
}
