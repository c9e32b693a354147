import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useState, type ReactElement } from 'react';
import { LEAD_IN_OPTIONS_SEC } from '../../domain/sessionPlan';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { updateSettings } from '../../stores/settingsStore';
import { OptionList } from '../common/OptionList';
import { LinkRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';

const TITLE = 'Timer lead-in';

function formatLeadIn(leadInSec: number): string {
  return leadInSec === 0 ? 'Off' : formatCount(leadInSec, 'second');
}

const LEAD_IN_OPTIONS = LEAD_IN_OPTIONS_SEC.map((value) => ({ value, label: formatLeadIn(value) }));

export function LeadInRow(): ReactElement {
  const app = useAppContext();
  const leadInSec = useSettingsStore((settings) => settings.leadInSec);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={HourglassMediumIcon}
        onPress={() => setIsSheetOpen(true)}
        title={TITLE}
        value={formatLeadIn(leadInSec)}
      />
      {isSheetOpen && (
        <Sheet
          onClose={() => setIsSheetOpen(false)}
          subtitle="Time to settle before the first bell."
          title={TITLE}
        >
          <OptionList
            label={TITLE}
            onSelect={(value) => void updateSettings(app, { leadInSec: value })}
            options={LEAD_IN_OPTIONS}
            value={leadInSec}
          />
        </Sheet>
      )}
    </>
  );
}
