import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { containsDate, type Period, type PeriodUnit } from '../../domain/historyPeriod';
import { useCalendarStore, usePracticeStore } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const MASCOT_SIZE = 124;

const CURRENT_PERIOD_NAMES: Record<PeriodUnit, string> = {
  day: 'today',
  week: 'this week',
  month: 'this month',
};

interface EmptyPeriodProps {
  period: Period;
  onSelectCurrentPeriod: () => void;
}

export function EmptyPeriod({ period, onSelectCurrentPeriod }: EmptyPeriodProps): ReactElement {
  const navigation = useNavigation();
  const today = useCalendarStore((calendar) => calendar.today);
  const hasPracticed = usePracticeStore(({ streak }) => streak.lastPracticeDate !== null);
  const currentPeriodName = CURRENT_PERIOD_NAMES[period.unit];

  if (!containsDate(period, today)) {
    return (
      <EmptyState
        mascotPose="seated"
        mascotSize={MASCOT_SIZE}
        message={`There are no sessions in this ${period.unit}.`}
        title={`A quiet ${period.unit}`}
      >
        <Button
          label={`Back to ${currentPeriodName}`}
          onPress={onSelectCurrentPeriod}
          variant="secondary"
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      mascotPose="journal"
      mascotSize={MASCOT_SIZE}
      message="Every session of a minute or more shows up here."
      title={hasPracticed ? `No sessions yet ${currentPeriodName}` : 'Your practice starts here'}
    >
      <Button
        label="Start a session"
        onPress={() => navigation.navigate('TimerSetup')}
        variant="secondary"
      />
    </EmptyState>
  );
}
