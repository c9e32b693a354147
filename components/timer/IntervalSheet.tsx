import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactElement } from 'react';
import { MAX_INTERVAL_MIN } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { getIntervalBellOffsets } from '../../domain/timeline';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { SwitchRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

const COMMON_INTERVALS_MIN = [1, 2, 5, 10, 15];
const DEFAULT_INTERVAL_MIN = 5;

export function formatInterval(intervalMin: number): string {
  return intervalMin === 1 ? 'Every minute' : `Every ${intervalMin} minutes`;
}

interface IntervalSheetProps {
  durationMin: number;
  intervalMin: number | null;
  onChange: (intervalMin: number | null) => void;
  onClose: () => void;
}

export function IntervalSheet({
  durationMin,
  intervalMin,
  onChange,
  onClose,
}: IntervalSheetProps): ReactElement {
  const shownIntervalMin = intervalMin ?? DEFAULT_INTERVAL_MIN;
  const bellCount = getIntervalBellOffsets({ durationMin, intervalMin }).length;
  const summary = `${bellCount === 0 ? 'no bells' : formatCount(bellCount, 'bell')} in this ${durationMin}-minute session`;
  return (
    <Sheet onClose={onClose} subtitle="A softer bell marks the time." title="Interval bells">
      <Card hasRows>
        <SwitchRow
          icon={BellRingingIcon}
          isOn={intervalMin !== null}
          onChange={(isOn) => onChange(isOn ? DEFAULT_INTERVAL_MIN : null)}
          title="Ring during the session"
        />
      </Card>
      <Stepper
        caption={`${intervalMin === null ? 'Off' : formatInterval(intervalMin)}: ${summary}`}
        label="Interval"
        max={MAX_INTERVAL_MIN}
        min={1}
        onChange={onChange}
        value={shownIntervalMin}
        valueText={formatInterval(shownIntervalMin)}
      />
      <ChipRow
        getValueLabel={formatInterval}
        label="Common intervals"
        onSelect={onChange}
        selectedValue={intervalMin}
        values={COMMON_INTERVALS_MIN}
      />
    </Sheet>
  );
}
