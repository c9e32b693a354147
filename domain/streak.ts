import { addDays, countDaysBetween, type LocalDate } from './localDate';

/** A maximal range of consecutive days with at least one session each. */
export interface StreakRun {
  startDate: LocalDate;
  endDate: LocalDate;
  dayCount: number;
}

export interface Streak {
  current: number;
  best: number;
  lastPracticeDate: LocalDate | null;
}

const EARLY_MILESTONES = [3, 7, 14, 21, 30];
const MILESTONE_STEP_DAYS = 50;

/** Time zones span 26 hours, so after a flight west a recorded date can be two days ahead of today. */
const MAX_TRAVEL_DAYS = 2;

/** Groups distinct dates in ascending order into runs of consecutive days. */
export function groupIntoRuns(practiceDates: LocalDate[]): StreakRun[] {
  const runs: StreakRun[] = [];
  for (const date of practiceDates) {
    const run = runs.at(-1);
    if (run && countDaysBetween(run.endDate, date) === 1) {
      run.endDate = date;
      run.dayCount += 1;
    } else {
      runs.push({ startDate: date, endDate: date, dayCount: 1 });
    }
  }
  return runs;
}

/** Returns the run that practice today would extend. `runs` are in ascending order. */
export function findCurrentRun(runs: StreakRun[], today: LocalDate): StreakRun | undefined {
  const latestStartDate = addDays(today, MAX_TRAVEL_DAYS);
  const latestRun = runs.filter((run) => run.startDate <= latestStartDate).at(-1);
  return latestRun && latestRun.endDate >= addDays(today, -1) ? latestRun : undefined;
}

export function getStreak(runs: StreakRun[], today: LocalDate): Streak {
  return {
    current: findCurrentRun(runs, today)?.dayCount ?? 0,
    best: runs.reduce((best, run) => Math.max(best, run.dayCount), 0),
    lastPracticeDate: runs.at(-1)?.endDate ?? null,
  };
}

/** Returns the highest milestone that a streak of `dayCount` days has reached, or 0. */
export function getHighestMilestone(dayCount: number): number {
  if (dayCount >= MILESTONE_STEP_DAYS) return dayCount - (dayCount % MILESTONE_STEP_DAYS);
  return EARLY_MILESTONES.filter((milestone) => milestone <= dayCount).at(-1) ?? 0;
}

/**
 * Returns the highest milestone that `run` reached by gaining the practice day `addedDate`. A
 * milestone does not count when the days on one side of `addedDate` had reached it on their own.
 */
export function findNewMilestone(
  run: StreakRun,
  addedDate: LocalDate,
  celebratedMilestones: number[],
): number | null {
  if (addedDate < run.startDate || addedDate > run.endDate) return null;
  const milestone = getHighestMilestone(run.dayCount);
  const previousDayCount = Math.max(
    countDaysBetween(run.startDate, addedDate),
    countDaysBetween(addedDate, run.endDate),
  );
  return milestone > previousDayCount && !celebratedMilestones.includes(milestone)
    ? milestone
    : null;
}

const MILESTONE_MESSAGES: Record<number, string> = {
  3: 'A habit is taking shape.',
  7: 'A whole week of showing up.',
  14: 'Two weeks of making room for stillness.',
  21: 'Three weeks. This is part of your day now.',
  30: 'A full month, one breath at a time.',
};

export function describeMilestone(milestone: number): { title: string; body: string } {
  return {
    title: `${milestone}-day streak!`,
    body: MILESTONE_MESSAGES[milestone] ?? `${milestone} days of coming back to yourself.`,
  };
}
