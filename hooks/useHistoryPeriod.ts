import { useMemo, useState } from 'react';
import {
  containsDate,
  getLatestDate,
  getPeriod,
  type Period,
  type PeriodUnit,
} from '../domain/historyPeriod';
import { addDays, type LocalDate } from '../domain/localDate';
import { useCalendarStore, usePracticeStore } from './useStores';

export interface PeriodSelection {
  period: Period;
  isCurrentPeriod: boolean;
  hasNextPeriod: boolean;
  selectPeriod: (unit: PeriodUnit, date: LocalDate) => void;
  selectUnit: (unit: PeriodUnit) => void;
  selectPreviousPeriod: () => void;
  selectNextPeriod: () => void;
  selectCurrentPeriod: () => void;
}

/** Returns the last date that History can show. */
export function useLatestDate(): LocalDate {
  const today = useCalendarStore((calendar) => calendar.today);
  return usePracticeStore(({ streak }) => getLatestDate(today, streak.lastPracticeDate));
}

/** Holds the period that History shows. The current period follows today over midnight. */
export function useHistoryPeriod(): PeriodSelection {
  const today = useCalendarStore((calendar) => calendar.today);
  const firstWeekday = useCalendarStore((calendar) => calendar.firstWeekday);
  const latestDate = useLatestDate();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const date = selectedDate ?? today;
  const period = useMemo(() => getPeriod(unit, date, firstWeekday), [date, firstWeekday, unit]);

  function selectPeriod(nextUnit: PeriodUnit, nextDate: LocalDate): void {
    const containsToday = containsDate(getPeriod(nextUnit, nextDate, firstWeekday), today);
    setUnit(nextUnit);
    setSelectedDate(containsToday ? null : nextDate);
  }

  return {
    period,
    isCurrentPeriod: containsDate(period, today),
    hasNextPeriod: period.endDate < latestDate,
    selectPeriod,
    selectUnit: (nextUnit) => selectPeriod(nextUnit, date),
    selectPreviousPeriod: () => selectPeriod(unit, addDays(period.startDate, -1)),
    selectNextPeriod: () => selectPeriod(unit, addDays(period.endDate, 1)),
    selectCurrentPeriod: () => setSelectedDate(null),
  };
}
