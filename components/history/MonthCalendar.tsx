import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { findDailySummary, type DailySummary, type History } from '../../domain/history';
import { describeDay, formatWeekdayInitial } from '../../domain/historyLabels';
import {
  containsDate,
  DAYS_PER_WEEK,
  listCalendarWeeks,
  listPeriodDates,
} from '../../domain/historyPeriod';
import { parseLocalDate, type LocalDate } from '../../domain/localDate';
import { useLatestDate } from '../../hooks/useHistoryPeriod';
import { useCalendarStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { Touchable } from '../common/Touchable';
import { MoodFace } from '../journal/MoodFace';
import { ChartLabel } from './ChartLabel';

const MARK_SIZE = 30;

/** The day's mood, an amber dot for practice without a mood, or a faint dot for no practice. */
function DayMark({ summary }: { summary: DailySummary | undefined }): ReactElement {
  const colors = useColors();
  if (summary?.mood) return <MoodFace mood={summary.mood} size={MARK_SIZE} />;
  const size = summary ? 14 : 5;
  const backgroundColor = summary ? colors.accent : colors.track;
  return <View style={[styles.dot, { backgroundColor, height: size, width: size }]} />;
}

interface CalendarDayProps {
  date: LocalDate;
  summary: DailySummary | undefined;
  today: LocalDate;
  isDisabled: boolean;
  onPress: () => void;
}

function CalendarDay({
  date,
  summary,
  today,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const colors = useColors();
  const isToday = date === today;
  return (
    <Touchable
      accessibilityLabel={describeDay(date, summary, today)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        { borderColor: colors.background },
        !isDisabled && { backgroundColor: colors.surface },
        isToday && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
      ]}
    >
      <ChartLabel
        color={isToday || summary ? 'text' : 'textSecondary'}
        variant={isDisabled ? 'caption' : 'captionStrong'}
      >
        {parseLocalDate(date).date()}
      </ChartLabel>
      {!isDisabled && (
        <View style={styles.mark}>
          <DayMark summary={summary} />
        </View>
      )}
    </Touchable>
  );
}

interface MonthCalendarProps {
  history: History;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthCalendar({ history, onSelectDate }: MonthCalendarProps): ReactElement {
  const today = useCalendarStore((calendar) => calendar.today);
  const firstWeekday = useCalendarStore((calendar) => calendar.firstWeekday);
  const latestDate = useLatestDate();
  const weeks = listCalendarWeeks(history.period, firstWeekday).map(listPeriodDates);
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <ChartLabel key={date} isCentered style={styles.cell}>
            {formatWeekdayInitial(date)}
          </ChartLabel>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {containsDate(history.period, date) && (
                <CalendarDay
                  date={date}
                  isDisabled={date > latestDate}
                  onPress={() => onSelectDate(date)}
                  summary={findDailySummary(history, date)}
                  today={today}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets are wider than a 320-point screen's content, so they reach into its margins.
  calendar: { alignSelf: 'center', minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE, width: '100%' },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: 6, paddingTop: 4 },
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
  },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
  dot: { borderRadius: RADIUS.pill },
});
