import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findDailySummary, type History } from '../../domain/history';
import { formatDayTitle } from '../../domain/historyLabels';
import type { LocalDate } from '../../domain/localDate';
import { formatNumber } from '../../domain/text';
import { useCalendarStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';

/** Heads one day's sessions. In the Day view the card above has the date and the total already. */
export function DayHeading({ history, date }: { history: History; date: LocalDate }): ReactElement {
  const today = useCalendarStore((calendar) => calendar.today);
  const isDayView = history.period.unit === 'day';
  return (
    <View style={styles.heading}>
      <Heading style={styles.title}>{isDayView ? 'Sessions' : formatDayTitle(date, today)}</Heading>
      {!isDayView && (
        <AppText color="textSecondary" variant="small">
          {formatNumber(findDailySummary(history, date)?.minutes ?? 0)} min
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'baseline',
    flexDirection: 'row',
    columnGap: 12,
    flexWrap: 'wrap',
    paddingBottom: 4,
    paddingTop: 16,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
