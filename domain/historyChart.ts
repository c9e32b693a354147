import { findDailySummary, type History } from './history';
import { describeDay, formatWeekdayInitial } from './historyLabels';
import { DAYS_PER_WEEK, listPeriodDates } from './historyPeriod';
import type { Mood } from './journal';
import type { LocalDate } from './localDate';
import { formatCount, formatTimeOfDay } from './text';

export interface ChartBar {
  minutes: number;
  /** `null` where the axis has no room for a label. */
  axisLabel: string | null;
  mood: Mood | null;
  isHighlighted: boolean;
  /** The bar's text equivalent. */
  description: string;
}

const HOURS_PER_DAY = 24;
const HOURS_PER_AXIS_LABEL = 6;

function formatHour(hour: number, uses24HourClock: boolean): string {
  const time = formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`, uses24HourClock);
  return uses24HourClock ? time : time.replace(':00', '');
}

function createHourBars({ hours }: History, uses24HourClock: boolean): ChartBar[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const minutes = hours.find((total) => total.hour === hour)?.minutes ?? 0;
    const hourText = formatHour(hour, uses24HourClock);
    return {
      minutes,
      axisLabel: hour % HOURS_PER_AXIS_LABEL === 0 ? hourText : null,
      mood: null,
      isHighlighted: minutes > 0,
      description: `${hourText}: ${formatCount(minutes, 'minute')}`,
    };
  });
}

function createDayBars(history: History, today: LocalDate): ChartBar[] {
  return listPeriodDates(history.period).map((date, index) => {
    const summary = findDailySummary(history, date);
    const dayOfMonthLabel = index % DAYS_PER_WEEK === 0 ? String(index + 1) : null;
    return {
      minutes: summary?.minutes ?? 0,
      axisLabel: history.period.unit === 'week' ? formatWeekdayInitial(date) : dayOfMonthLabel,
      mood: summary?.mood ?? null,
      isHighlighted: date === today,
      description: describeDay(date, summary, today),
    };
  });
}

/** Returns one bar for each hour of a day, or for each day of a week or month. */
export function createChartBars(
  history: History,
  today: LocalDate,
  uses24HourClock: boolean,
): ChartBar[] {
  return history.period.unit === 'day'
    ? createHourBars(history, uses24HourClock)
    : createDayBars(history, today);
}

export function getMaxMinutes(bars: ChartBar[]): number {
  return Math.max(...bars.map((bar) => bar.minutes));
}

/** Returns the chart's text equivalent, which lists the bars that have minutes. */
export function describeChart(bars: ChartBar[]): string {
  const descriptions = bars.filter((bar) => bar.minutes > 0).map((bar) => bar.description);
  return `Minutes chart. ${descriptions.join('. ') || 'No sessions'}.`;
}
