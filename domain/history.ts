import type { Period } from './historyPeriod';
import type { Mood } from './journal';
import type { LocalDate } from './localDate';
import type { Session } from './session';

export interface DailySummary {
  localDate: LocalDate;
  minutes: number;
  sessionCount: number;
  /** The mood of the day's latest session that has a journal entry. */
  mood: Mood | null;
}

/** The minutes of the sessions that started in one hour of the wall clock, 0 to 23. */
export interface HourlyTotal {
  hour: number;
  minutes: number;
}

export interface MonthlyTotal {
  startDate: LocalDate;
  minutes: number;
}

export interface HistorySession extends Session {
  mood: Mood | null;
}

/** What History shows for one period. */
export interface History {
  period: Period;
  /** Only the days with practice. */
  days: DailySummary[];
  /** Empty unless the period is a day. */
  hours: HourlyTotal[];
  /** The pages loaded so far, newest first. */
  sessions: HistorySession[];
}

export type HistoryItem =
  | { type: 'day'; key: string; localDate: LocalDate }
  | { type: 'session'; key: string; session: HistorySession };

export function findDailySummary({ days }: History, date: LocalDate): DailySummary | undefined {
  return days.find((day) => day.localDate === date);
}

export function getTotalMinutes({ days }: History): number {
  return days.reduce((total, day) => total + day.minutes, 0);
}

export function getSessionCount({ days }: History): number {
  return days.reduce((total, day) => total + day.sessionCount, 0);
}

export function hasMoreSessions(history: History): boolean {
  return history.sessions.length < getSessionCount(history);
}

/** Returns the list items for `sessions`, with a heading before the first session of each day. */
export function groupSessionsByDay(sessions: HistorySession[]): HistoryItem[] {
  return sessions.flatMap((session, index): HistoryItem[] => {
    const { id, localDate } = session;
    const sessionItem: HistoryItem = { type: 'session', key: `session:${id}`, session };
    if (localDate === sessions[index - 1]?.localDate) return [sessionItem];
    return [{ type: 'day', key: `day:${localDate}`, localDate }, sessionItem];
  });
}
