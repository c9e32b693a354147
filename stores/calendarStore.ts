import type { LocalDate } from '../domain/localDate';
import { getTimeOfDay, type TimeOfDay } from '../domain/timeOfDay';
import { getLocalDateTime } from '../domain/zonedTime';
import type { CalendarPreferences, Clock } from '../services/clock';

export interface CalendarState extends CalendarPreferences {
  today: LocalDate;
  timeOfDay: TimeOfDay;
  timeZone: string;
}

export function readCalendarState(clock: Clock): CalendarState {
  const timeZone = clock.getTimeZone();
  const { localDate, localTime } = getLocalDateTime(clock.getNow(), timeZone);
  return {
    today: localDate,
    timeOfDay: getTimeOfDay(Number(localTime.slice(0, 2))),
    timeZone,
    ...clock.getCalendarPreferences(),
  };
}
