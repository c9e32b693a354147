import {
  listDailySummaries,
  listHourlyTotals,
  listMonthlyTotals,
  listSessionPage,
} from '../db/historyRepository';
import { findJournalEntry } from '../db/journalRepository';
import { findSession } from '../db/sessionRepository';
import type { History, MonthlyTotal } from '../domain/history';
import type { Period } from '../domain/historyPeriod';
import type { JournalEntry } from '../domain/journal';
import type { Session } from '../domain/session';
import type { AppContext } from './appContext';

/** More rows than fit under the chart on a phone, so that opening a view needs one page. */
const FIRST_PAGE_SIZE = 12;
const NEXT_PAGE_SIZE = 40;

export interface SessionDetail {
  session: Session;
  entry: JournalEntry | null;
}

/**
 * Reads the totals and the first page of `period`. When `previous` is of the same period, it reads
 * as many sessions as that had, so that a refresh keeps the list's scroll position.
 */
export function loadHistory(app: AppContext, period: Period, previous?: History): Promise<History> {
  const isRefresh =
    previous?.period.unit === period.unit && previous.period.startDate === period.startDate;
  const limit = Math.max(FIRST_PAGE_SIZE, isRefresh ? previous.sessions.length : 0);
  return app.database.read(async (connection) => ({
    period,
    days: await listDailySummaries(connection, period),
    hours: period.unit === 'day' ? await listHourlyTotals(connection, period.startDate) : [],
    sessions: await listSessionPage(connection, period, limit),
  }));
}

/** Returns `history` with the next page of sessions appended. */
export async function loadNextSessionPage(app: AppContext, history: History): Promise<History> {
  const page = await app.database.read((connection) =>
    listSessionPage(connection, history.period, NEXT_PAGE_SIZE, history.sessions.at(-1)),
  );
  return { ...history, sessions: [...history.sessions, ...page] };
}

export function loadMonthlyTotals(app: AppContext): Promise<MonthlyTotal[]> {
  return app.database.read(listMonthlyTotals);
}

/** Resolves to `null` when no session has `sessionId`. */
export function loadSessionDetail(
  app: AppContext,
  sessionId: string,
): Promise<SessionDetail | null> {
  return app.database.read(async (connection) => {
    const session = await findSession(connection, sessionId);
    return session && { session, entry: await findJournalEntry(connection, sessionId) };
  });
}
