import type { DailySummary } from './history';
import { containsDate, DAYS_PER_WEEK, getYear, type Period } from './historyPeriod';
import { MOOD_NAMES, type Mood } from './journal';
import { addDays, countDaysBetween, parseLocalDate, type LocalDate } from './localDate';
import { formatCount } from './text';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getYearSuffix(date: LocalDate, today: LocalDate): string {
  return getYear(date) === getYear(today) ? '' : `, ${getYear(date)}`;
}

/** Formats a date as `Monday, January 11`, with the year when it differs from today's. */
export function formatFullDate(date: LocalDate, today: LocalDate): string {
  return parseLocalDate(date).format('dddd, MMMM D') + getYearSuffix(date, today);
}

/** Formats a date as `Today`, `Yesterday`, `Tomorrow` or `Mon, Jan 11`. */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    parseLocalDate(date).format('ddd, MMM D') + getYearSuffix(date, today)
  );
}

export function formatMonthTitle(date: LocalDate): string {
  return parseLocalDate(date).format('MMMM YYYY');
}

export function formatWeekdayInitial(date: LocalDate): string {
  return parseLocalDate(date).format('dd').charAt(0);
}

function formatWeekTitle(week: Period, today: LocalDate): string {
  if (containsDate(week, today)) return 'This week';
  if (containsDate(week, addDays(today, -DAYS_PER_WEEK))) return 'Last week';
  const start = parseLocalDate(week.startDate);
  const end = parseLocalDate(week.endDate);
  const endText = end.format(end.month() === start.month() ? 'D' : 'MMM D');
  return `${start.format('MMM D')} – ${endText}${getYearSuffix(week.endDate, today)}`;
}

export function formatPeriodTitle(period: Period, today: LocalDate): string {
  if (period.unit === 'day') return formatDayTitle(period.startDate, today);
  return period.unit === 'week'
    ? formatWeekTitle(period, today)
    : formatMonthTitle(period.startDate);
}

/** Returns a screen reader's text for an amount of practice, as in `10 minutes, mood Calm`. */
export function describePractice(minutes: number, mood: Mood | null): string {
  const minutesText = formatCount(minutes, 'minute');
  return mood === null ? minutesText : `${minutesText}, mood ${MOOD_NAMES[mood]}`;
}

/** Returns a screen reader's text for one day. `summary` is missing on a day without practice. */
export function describeDay(
  date: LocalDate,
  summary: DailySummary | undefined,
  today: LocalDate,
): string {
  const dateText = (date === today ? 'Today, ' : '') + formatFullDate(date, today);
  return `${dateText}: ${summary ? describePractice(summary.minutes, summary.mood) : 'no sessions'}`;
}
