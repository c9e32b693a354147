import { getCalendars } from 'expo-localization';
import type { Clock } from '../clock';

const MINUTE_MS = 60_000;

export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    getMonotonicNow: () => performance.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getCalendarPreferences() {
      const { firstWeekday, uses24hourClock } = getCalendars()[0];
      // The library counts weekdays from 1 for Sunday.
      return { firstWeekday: (firstWeekday ?? 1) - 1, uses24HourClock: uses24hourClock ?? false };
    },
    addMinuteListener(listener) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleNextCall(): void {
        timer = setTimeout(
          () => {
            scheduleNextCall();
            listener();
          },
          MINUTE_MS - (Date.now() % MINUTE_MS),
        );
      }
      scheduleNextCall();
      return () => clearTimeout(timer);
    },
  };
}
