import { addDays } from './localDate';
import { getInstantMs, getLocalDateTime } from './zonedTime';

export const REMINDER_TIME = '20:00';
const REMINDER_DAY_COUNT = 30;

/** Scheduled up to a month ahead, so it quotes no streak length. */
export const REMINDER_MESSAGE = {
  title: 'A quiet minute?',
  body: 'There is still time to practice today. Even one minute counts.',
};

/** Returns the instants of the reminders for the next 30 days, leaving out `skippedDates`. */
export function getReminderInstants(
  nowMs: number,
  timeZone: string,
  skippedDates: string[],
): number[] {
  const today = getLocalDateTime(nowMs, timeZone).localDate;
  return Array.from({ length: REMINDER_DAY_COUNT + 1 }, (_, dayIndex) => addDays(today, dayIndex))
    .filter((localDate) => !skippedDates.includes(localDate))
    .map((localDate) => getInstantMs(localDate, REMINDER_TIME, timeZone))
    .filter((instantMs) => instantMs > nowMs)
    .slice(0, REMINDER_DAY_COUNT);
}
