import { getMinutesOnDate, listStreakRuns } from '../db/dailyTotalRepository';
import { findLastPlan } from '../db/sessionRepository';
import type { SessionPlan } from '../domain/sessionPlan';
import { getStreak, type Streak } from '../domain/streak';
import type { AppContext } from './appContext';
import { readCalendarState } from './calendarStore';
import { updateSettings } from './settingsStore';

export interface PracticeState {
  todayMinutes: number;
  streak: Streak;
  lastPlan: SessionPlan | null;
  /** A milestone whose banner has not been dismissed yet. */
  milestone: number | null;
  /** Rises with every change to sessions or journal entries, so that views query them again. */
  revision: number;
}

export const INITIAL_PRACTICE_STATE: PracticeState = {
  todayMinutes: 0,
  streak: { current: 0, best: 0, lastPracticeDate: null },
  lastPlan: null,
  milestone: null,
  revision: 0,
};

/** Reads today's date and everything that is derived from it and from the stored sessions. */
export async function loadPractice(app: AppContext): Promise<void> {
  const calendar = readCalendarState(app.services.clock);
  const summary = await app.database.read(async (connection) => ({
    todayMinutes: await getMinutesOnDate(connection, calendar.today),
    streak: getStreak(await listStreakRuns(connection), calendar.today),
    lastPlan: await findLastPlan(connection),
  }));
  app.calendarStore.setState(calendar);
  app.practiceStore.setState(summary);
  incrementRevision(app);
}

export function incrementRevision(app: AppContext): void {
  app.practiceStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Also ends the offer to turn notifications on, which only the first banner makes. */
export function dismissMilestone(app: AppContext): void {
  if (app.practiceStore.getState().milestone === null) return;
  void updateSettings(app, { hasOfferedNotifications: true });
  app.practiceStore.setState({ milestone: null });
}
