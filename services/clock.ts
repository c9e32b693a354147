import type { Unsubscribe } from './subscription';

export interface CalendarPreferences {
  /** 0 is Sunday and 1 is Monday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface Clock {
  /** Returns milliseconds since the epoch. */
  getNow(): number;
  /** Returns milliseconds on the clock of animations, which a change of the device's time does not move. */
  getMonotonicNow(): number;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
  getCalendarPreferences(): CalendarPreferences;
  /** Calls `listener` at the start of every minute while the app runs. */
  addMinuteListener(listener: () => void): Unsubscribe;
}
