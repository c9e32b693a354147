import {
  addDays,
  countDaysBetween,
  formatLocalDate,
  parseLocalDate,
  type LocalDate,
} from './localDate';

export type PeriodUnit = 'day' | 'week' | 'month';

/** A calendar day, week or month. Both dates are inclusive. */
export interface Period {
  unit: PeriodUnit;
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;

/** Returns the period that contains `date`. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function getPeriod(unit: PeriodUnit, date: LocalDate, firstWeekday: number): Period {
  if (unit === 'day') return { unit, startDate: date, endDate: date };
  const day = parseLocalDate(date);
  if (unit === 'month') {
    return {
      unit,
      startDate: formatLocalDate(day.startOf('month')),
      endDate: formatLocalDate(day.endOf('month')),
    };
  }
  const weekdayIndex = (day.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -weekdayIndex);
  return { unit, startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function containsDate({ startDate, endDate }: Period, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

export function listPeriodDates({ startDate, endDate }: Period): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the rows of a month calendar: every week that has a day in `month`. */
export function listCalendarWeeks(month: Period, firstWeekday: number): Period[] {
  const weeks: Period[] = [];
  let week = getPeriod('week', month.startDate, firstWeekday);
  while (week.startDate <= month.endDate) {
    weeks.push(week);
    week = getPeriod('week', addDays(week.endDate, 1), firstWeekday);
  }
  return weeks;
}

/** Returns the last date that History can show. After a flight west it can be later than today. */
export function getLatestDate(today: LocalDate, lastPracticeDate: LocalDate | null): LocalDate {
  return lastPracticeDate !== null && lastPracticeDate > today ? lastPracticeDate : today;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the distinct years of `dates`, newest first. */
export function listYears(dates: LocalDate[]): number[] {
  return [...new Set(dates.map(getYear))].sort((first, second) => second - first);
}

export function listMonthStartDates(year: number): LocalDate[] {
  const january = parseLocalDate(`${year}-01-01`);
  return Array.from({ length: 12 }, (_, monthIndex) => formatLocalDate(january.month(monthIndex)));
}
