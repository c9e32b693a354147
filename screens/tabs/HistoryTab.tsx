import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabTitle } from '../../components/common/TabScreen';
import { DayHeading } from '../../components/history/DayHeading';
import { EmptyPeriod } from '../../components/history/EmptyPeriod';
import { MonthCalendar } from '../../components/history/MonthCalendar';
import { MonthPickerSheet } from '../../components/history/MonthPickerSheet';
import { PeriodCard } from '../../components/history/PeriodCard';
import { QueryStatus } from '../../components/history/QueryStatus';
import { SessionRow } from '../../components/history/SessionRow';
import { StreakTiles } from '../../components/history/StreakTiles';
import { TodayButton } from '../../components/history/TodayButton';
import { SPACING } from '../../constants/layout';
import { groupSessionsByDay, type HistoryItem } from '../../domain/history';
import type { PeriodUnit } from '../../domain/historyPeriod';
import type { LocalDate } from '../../domain/localDate';
import { useHistory } from '../../hooks/useHistory';
import { useHistoryPeriod } from '../../hooks/useHistoryPeriod';

const UNIT_OPTIONS: { value: PeriodUnit; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function HistoryTab(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const selection = useHistoryPeriod();
  const { history, hasFailed, retryQuery, loadMoreSessions } = useHistory(selection.period);
  const items = useMemo(() => groupSessionsByDay(history?.sessions ?? []), [history]);

  function openDay(date: LocalDate): void {
    selection.selectPeriod('day', date);
    listRef.current?.scrollToTop();
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement | null {
    if (item.type === 'session') return <SessionRow session={item.session} />;
    return history ? <DayHeading date={item.localDate} history={history} /> : null;
  }

  const header = (
    <View style={styles.header}>
      <TabTitle
        accessory={
          !selection.isCurrentPeriod && <TodayButton onPress={selection.selectCurrentPeriod} />
        }
        title="History"
      />
      <SegmentedControl
        label="Period"
        onChange={selection.selectUnit}
        options={UNIT_OPTIONS}
        value={selection.period.unit}
      />
      {history && (
        <>
          <PeriodCard
            history={history}
            onTitlePress={() => setIsMonthPickerOpen(true)}
            selection={selection}
          />
          {history.period.unit === 'month' && (
            <MonthCalendar history={history} onSelectDate={openDay} />
          )}
          <StreakTiles />
        </>
      )}
    </View>
  );

  const emptyContent = history ? (
    <EmptyPeriod onSelectCurrentPeriod={selection.selectCurrentPeriod} period={history.period} />
  ) : (
    <QueryStatus
      failureTitle="Your history couldn’t be loaded"
      hasFailed={hasFailed}
      onRetry={retryQuery}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FlashList
        ref={listRef}
        ListEmptyComponent={emptyContent}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        data={items}
        getItemType={(item) => item.type}
        keyExtractor={(item) => item.key}
        // Otherwise the list scrolls to follow a row that both the old and the new period contain.
        maintainVisibleContentPosition={{ disabled: true }}
        // A hidden list can measure as empty, and would then page through the whole period.
        onEndReached={isFocused ? loadMoreSessions : undefined}
        renderItem={renderItem}
        testID="history.list"
      />
      {isMonthPickerOpen && (
        <MonthPickerSheet
          initialDate={selection.period.startDate}
          onClose={() => setIsMonthPickerOpen(false)}
          onSelect={(startDate) => selection.selectPeriod('month', startDate)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: SPACING.screen, paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.betweenCards },
});
