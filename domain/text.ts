/** Counts Unicode code points, as SQLite's `length` does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Formats an integer with thousands separators, as in `2,000`. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats a count with its noun, as in `1 minute` and `1,200 minutes`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a duration as `m:ss`, rounding up so that a countdown shows 0:00 only at its end. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.max(0, Math.ceil(durationSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

/** Formats a wall-clock time (`HH:mm`) as `20:05` or `8:05 PM`. */
export function formatTimeOfDay(localTime: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return localTime;
  const hour = Number(localTime.slice(0, 2));
  return `${hour % 12 || 12}${localTime.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats the length of a plan as `5 min`, or as `1:16` when it is not a whole number of minutes. */
export function formatLength(durationSec: number): string {
  return durationSec % 60 === 0 ? `${durationSec / 60} min` : formatDuration(durationSec);
}
