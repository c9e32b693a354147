import { DAY_MS, type LocalDate, type LocalTime } from './localDate';

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Hermes caches the UTC offset until a restart, so conversions name the zone and go through Intl.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns how far the wall clock of `timeZone` is ahead of UTC at `instantMs`. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(instantMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  // With `hour12: false`, the en-US locale prints the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instantMs / 60_000) * 60_000;
}

export function getLocalDateTime(
  instantMs: number,
  timeZone: string,
): { localDate: LocalDate; localTime: LocalTime } {
  const isoText = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/**
 * Returns the instant at which the wall clock of `timeZone` shows `localDate` and `time` (`HH:mm` or
 * `HH:mm:ss`). A repeated time resolves to its first occurrence, and a skipped time moves forward.
 */
export function getInstantMs(localDate: LocalDate, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDate}T${time}Z`);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (matchingOffsetMs ?? offsetBeforeMs);
}
