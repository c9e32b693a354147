import type { ReactElement } from 'react';
import { getMaxCycleCount } from '../../domain/breathing';
import { getCycleSec, type BreathTiming } from '../../domain/breathPattern';
import { MIN_RECORDED_SEC } from '../../domain/session';
import { MAX_DURATION_MIN } from '../../domain/sessionPlan';
import type { Preferences } from '../../domain/settings';
import { formatCount, formatDuration } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { updateSettings } from '../../stores/settingsStore';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';

const UNIT_OPTIONS: { value: Preferences['breathUnit']; label: string }[] = [
  { value: 'cycles', label: 'Cycles' },
  { value: 'minutes', label: 'Minutes' },
];

function describeLength(timing: BreathTiming, cycleCount: number): string {
  const durationSec = cycleCount * getCycleSec(timing);
  const length = `${formatCount(cycleCount, 'full breath takes', 'full breaths take')} ${formatDuration(durationSec)}`;
  return durationSec < MIN_RECORDED_SEC ? `${length}, too short for History` : length;
}

/** Sets the length in cycles or minutes, and shows the real length of `cycleCount` cycles. */
export function BreathLengthPicker({
  timing,
  cycleCount,
}: {
  timing: BreathTiming;
  cycleCount: number;
}): ReactElement {
  const app = useAppContext();
  const unit = useSettingsStore((settings) => settings.breathUnit);
  const durationMin = useSettingsStore((settings) => settings.breathDurationMin);
  const caption = describeLength(timing, cycleCount);
  return (
    <>
      <SegmentedControl
        label="Count in"
        onChange={(breathUnit) => void updateSettings(app, { breathUnit })}
        options={UNIT_OPTIONS}
        value={unit}
      />
      {unit === 'cycles' ? (
        <Stepper
          caption={caption}
          label="Cycles"
          max={getMaxCycleCount(timing)}
          min={1}
          onChange={(breathCycleCount) => void updateSettings(app, { breathCycleCount })}
          value={cycleCount}
          valueText={formatCount(cycleCount, 'cycle')}
        />
      ) : (
        <Stepper
          caption={caption}
          label="Minutes"
          max={MAX_DURATION_MIN}
          min={1}
          onChange={(breathDurationMin) => void updateSettings(app, { breathDurationMin })}
          value={durationMin}
          valueText={formatCount(durationMin, 'minute')}
        />
      )}
    </>
  );
}
