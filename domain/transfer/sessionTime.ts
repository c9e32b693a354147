import { DAY_MS } from '../localDate';
import type { Session } from '../session';
import { getInstantMs, getUtcOffsetMs } from '../zonedTime';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * DAY_MS;

/** Wider than any time zone, past ones included. */
export const MAX_UTC_OFFSET_MS = 18 * 60 * MINUTE_MS;
/** Other apps log sessions of many hours, so the timer's limit does not apply to an import. */
export const MAX_DURATION_SEC = 1000 * 3600;

export type SessionStart = Pick<Session, 'startedAt' | 'localDate' | 'localTime'>;

/** Returns the UTC offset at which the session was recorded, without a call to Intl. */
export function getSessionOffsetMs({ startedAt, localDate, localTime }: SessionStart): number {
  return Date.parse(`${localDate}T${localTime}Z`) - Math.floor(startedAt / MINUTE_MS) * MINUTE_MS;
}

/** Formats the start as `2027-01-11T07:00:09.250+01:00`, which holds the instant and the wall clock. */
export function formatSessionStart(session: SessionStart): string {
  const offsetMs = getSessionOffsetMs(session);
  const wallClock = new Date(session.startedAt + offsetMs).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

/**
 * Returns a function that converts a wall clock of `timeZone`, given as if it were UTC, to an
 * instant. Intl is slow on Hermes, so the offset is read per week, and per call only near a change.
 */
export function createInstantResolver(timeZone: string): (wallClockMs: number) => number {
  const offsetMsByWeek = new Map<number, number | null>();

  function findConstantOffsetMs(weekIndex: number): number | null {
    const offsetBeforeMs = getUtcOffsetMs(weekIndex * WEEK_MS - DAY_MS, timeZone);
    const offsetAfterMs = getUtcOffsetMs((weekIndex + 1) * WEEK_MS + DAY_MS, timeZone);
    return offsetBeforeMs === offsetAfterMs ? offsetBeforeMs : null;
  }

  return (wallClockMs) => {
    const weekIndex = Math.floor(wallClockMs / WEEK_MS);
    if (!offsetMsByWeek.has(weekIndex))
      offsetMsByWeek.set(weekIndex, findConstantOffsetMs(weekIndex));
    const offsetMs = offsetMsByWeek.get(weekIndex) ?? null;
    if (offsetMs !== null) return wallClockMs - offsetMs;
    const isoText = new Date(wallClockMs).toISOString();
    return getInstantMs(isoText.slice(0, 10), isoText.slice(11, -1), timeZone);
  };
}
