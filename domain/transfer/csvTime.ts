import { DAY_MS } from '../localDate';
/** The parts of a date and time as written. `first` and `second` are the month and the day, in some order. */
export interface WrittenDateTime {
  year: number;
  first: number;
  second: number;
  /** `fixed` when `first` is certainly the month, as in an ISO date. */
  layout: 'fixed' | 'slashes' | 'otherSeparator';
  timeOfDayMs: number;
  utcOffsetMs: number | null;
}

const DATE_TIME = /^(\d{1,4})([/.-])(\d{1,2})\2(\d{1,4})(?:T|,?\s+)(.+?)\s*(Z|[+-]\d\d:?\d\d)?$/i;
const CLOCK = /^(\d{1,3}):(\d{1,2})(?::(\d{1,2})(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?$/i;

/** Parses `H:M`, `H:M:S` or `H:M:S.f`, each with an optional AM or PM. */
function parseClock(text: string): { totalMs: number; hasSeconds: boolean } | null {
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, secondText, fraction = '0', meridiem] = match;
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText ?? 0)];
  if (minute > 59 || second > 59 || (meridiem && hour > 12)) return null;
  const hour24 = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  const fractionMs = Number(fraction.padEnd(3, '0').slice(0, 3));
  return {
    totalMs: ((hour24 * 60 + minute) * 60 + second) * 1000 + fractionMs,
    hasSeconds: secondText !== undefined,
  };
}

function parseUtcOffsetMs(text: string): number {
  if (text.toUpperCase() === 'Z') return 0;
  const offsetMin = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return (text.startsWith('-') ? -offsetMin : offsetMin) * 60_000;
}

/** Parses a numeric date with a time of day; returns `null` for anything else. */
export function parseDateTime(text: string): WrittenDateTime | null {
  const [, left = '', separator, middle, right = '', clockText = '', offsetText] =
    DATE_TIME.exec(text.trim()) ?? [];
  const clock = parseClock(clockText);
  if (!clock || clock.totalMs >= DAY_MS) return null;

  const isYearFirst = left.length === 4;
  const yearText = isYearFirst ? left : right;
  if (!/^([12]\d)?\d\d$/.test(yearText)) return null;
  const dayAndMonthLayout = separator === '/' ? 'slashes' : 'otherSeparator';
  return {
    year: Number(yearText.padStart(4, '20')),
    first: Number(isYearFirst ? middle : left),
    second: Number(isYearFirst ? right : middle),
    layout: isYearFirst ? 'fixed' : dayAndMonthLayout,
    timeOfDayMs: clock.totalMs,
    utcOffsetMs: offsetText ? parseUtcOffsetMs(offsetText) : null,
  };
}

/**
 * Parses `H:M:S` to seconds, also as the time of day that a spreadsheet makes of it (`12:20:00 AM`).
 * Two parts could be `H:M` or `M:S`, so they give `null`.
 */
export function parseDurationSec(text: string): number | null {
  const clock = parseClock(text.trim());
  return clock?.hasSeconds ? Math.floor(clock.totalMs / 1000) : null;
}
