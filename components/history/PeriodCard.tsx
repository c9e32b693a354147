import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { getSessionCount, getTotalMinutes, type History } from '../../domain/history';
import { createChartBars, describeChart } from '../../domain/historyChart';
import { formatPeriodTitle } from '../../domain/historyLabels';
import { formatCount, formatNumber } from '../../domain/text';
import type { PeriodSelection } from '../../hooks/useHistoryPeriod';
import { useCalendarStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DenseChart } from './DenseChart';
import { WeekChart } from './WeekChart';

interface PeriodCardProps {
  history: History;
  selection: PeriodSelection;
  onTitlePress: () => void;
}

/** The period's title between its arrows, its totals and its chart. */
export function PeriodCard({ history, selection, onTitlePress }: PeriodCardProps): ReactElement {
  const colors = useColors();
  const today = useCalendarStore((calendar) => calendar.today);
  const uses24HourClock = useCalendarStore((calendar) => calendar.uses24HourClock);
  const { unit } = history.period;
  const title = formatPeriodTitle(history.period, today);
  const totalMinutes = getTotalMinutes(history);
  const bars = createChartBars(history, today, uses24HourClock);

  return (
    <Card style={styles.card} testID={`history.loaded.${unit}`}>
      <View style={styles.navigation}>
        <IconButton
          icon={CaretLeftIcon}
          label={`Previous ${unit}`}
          onPress={selection.selectPreviousPeriod}
        />
        <Touchable
          accessibilityLabel={`${title}, choose a month`}
          onPress={onTitlePress}
          style={styles.titleButton}
        >
          <AppText isCentered style={styles.title} variant="bodyStrong">
            {title}
          </AppText>
          <CaretDownIcon color={colors.iconMuted} size={12} weight="fill" />
        </Touchable>
        <IconButton
          icon={CaretRightIcon}
          isDisabled={!selection.hasNextPeriod}
          label={`Next ${unit}`}
          onPress={selection.selectNextPeriod}
        />
      </View>
      <View accessible style={styles.totals}>
        <AppText testID="history.totalMinutes" variant="number">
          {formatNumber(totalMinutes)}
        </AppText>
        <AppText color="textSecondary" style={styles.minutesUnit} variant="small">
          {totalMinutes === 1 ? 'minute' : 'minutes'}
        </AppText>
        <AppText color="textSecondary" variant="small">
          {formatCount(getSessionCount(history), 'session')}
        </AppText>
      </View>
      <View accessibilityLabel={describeChart(bars)} accessibilityRole="image" accessible>
        {unit === 'week' ? <WeekChart bars={bars} /> : <DenseChart bars={bars} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12, paddingTop: 4 },
  navigation: { alignItems: 'center', flexDirection: 'row', marginHorizontal: -12 },
  titleButton: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  totals: { alignItems: 'baseline', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  minutesUnit: { flexGrow: 1 },
});
