import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { containsDate, type Period, type PeriodUnit } from '../../domain/historyPeriod';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { useCalendarStore, usePracticeStore } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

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
  // On a short screen a larger mascot would push the title out of view.
  const mascotSize = useIsShortScreen() ? 72 : 124;
  const currentPeriodName = CURRENT_PERIOD_NAMES[period.unit];

  if (!containsDate(period, today)) {
    return (
      <EmptyState
        mascotPose="seated"
        mascotSize={mascotSize}
        message="No sessions were recorded."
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
      mascotSize={mascotSize}
      message="Even one minute counts."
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
