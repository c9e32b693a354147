import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import type { MonthlyTotal } from '../../domain/history';
import { formatMonthTitle } from '../../domain/historyLabels';
import { getYear, listMonthStartDates, listYears } from '../../domain/historyPeriod';
import { parseLocalDate, type LocalDate } from '../../domain/localDate';
import { formatCount, formatNumber } from '../../domain/text';
import { useLatestDate } from '../../hooks/useHistoryPeriod';
import { usePracticeQuery } from '../../hooks/usePracticeQuery';
import { useCalendarStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { loadMonthlyTotals } from '../../stores/historyQueries';
import { AppText } from '../common/AppText';
import { Sheet, type SheetHandle } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { QueryStatus } from './QueryStatus';

interface YearChipsProps {
  years: number[];
  value: number;
  onChange: (year: number) => void;
}

function YearChips({ years, value, onChange }: YearChipsProps): ReactElement {
  const colors = useColors();
  return (
    <View accessibilityLabel="Year" accessibilityRole="radiogroup" style={styles.grid}>
      {years.map((year) => (
        <Touchable
          key={year}
          accessibilityRole="radio"
          aria-checked={year === value}
          onPress={() => onChange(year)}
          style={[
            styles.year,
            { backgroundColor: year === value ? colors.accent : colors.surface },
          ]}
        >
          <AppText color={year === value ? 'onAccent' : 'text'} variant="smallStrong">
            {year}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

interface MonthTileProps extends MonthlyTotal {
  onPress: () => void;
}

function MonthTile({ startDate, minutes, onPress }: MonthTileProps): ReactElement {
  const colors = useColors();
  const isDisabled = startDate > useLatestDate();
  const backgroundColor = minutes > 0 ? colors.accentSurface : colors.surface;
  return (
    <Touchable
      accessibilityLabel={`${formatMonthTitle(startDate)}, ${formatCount(minutes, 'minute')}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.month, !isDisabled && { backgroundColor }]}
    >
      <AppText
        color={isDisabled ? 'textSecondary' : 'text'}
        variant={isDisabled ? 'body' : 'bodyStrong'}
      >
        {parseLocalDate(startDate).format('MMM')}
      </AppText>
      {!isDisabled && (
        <AppText color={minutes > 0 ? 'accentText' : 'textSecondary'} isCentered variant="caption">
          {formatNumber(minutes)} min
        </AppText>
      )}
    </Touchable>
  );
}

interface MonthPickerSheetProps {
  /** The sheet opens on this date's year. */
  initialDate: LocalDate;
  onSelect: (monthStartDate: LocalDate) => void;
  onClose: () => void;
}

/** Reaches any month in two taps: its year, then the month. */
export function MonthPickerSheet({
  initialDate,
  onSelect,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const today = useCalendarStore((calendar) => calendar.today);
  const { data: totals, hasFailed, retryQuery } = usePracticeQuery(loadMonthlyTotals);
  const [year, setYear] = useState(getYear(initialDate));

  function selectMonth(startDate: LocalDate): void {
    onSelect(startDate);
    sheetRef.current?.closeSheet();
  }

  return (
    <Sheet ref={sheetRef} closeLabel="Cancel" onClose={onClose} title="Go to month">
      {totals ? (
        <>
          <YearChips
            onChange={setYear}
            value={year}
            years={listYears([today, initialDate, ...totals.map((total) => total.startDate)])}
          />
          <View style={[styles.grid, styles.months]}>
            {listMonthStartDates(year).map((startDate) => (
              <MonthTile
                key={startDate}
                minutes={totals.find((total) => total.startDate === startDate)?.minutes ?? 0}
                onPress={() => selectMonth(startDate)}
                startDate={startDate}
              />
            ))}
          </View>
        </>
      ) : (
        <QueryStatus
          failureTitle="Your months couldn’t be loaded"
          hasFailed={hasFailed}
          onRetry={retryQuery}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  year: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
  months: { paddingTop: 8 },
  month: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 58,
    padding: 6,
  },
});
