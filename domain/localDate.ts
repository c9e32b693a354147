import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const DAY_MS = 86_400_000;

/** A calendar date without a time zone, as `YYYY-MM-DD`. Strings of this form sort by date. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** Parses in UTC, so that calendar arithmetic never depends on the engine's cached time zone. */
export function parseLocalDate(localDate: LocalDate): Dayjs {
  return dayjs.utc(localDate);
}

export function formatLocalDate(date: Dayjs): LocalDate {
  return date.format('YYYY-MM-DD');
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(parseLocalDate(localDate).add(dayCount, 'day'));
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  // Runs for every practice day at launch, where dayjs would be slow. Both dates parse as UTC.
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}
