import { useRef, type ReactElement } from 'react';
import { isCueModeLocked } from '../../domain/entitlements';
import { cueModeSchema, type CueMode } from '../../domain/sessionPlan';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPro } from '../../hooks/useStores';
import { runWhenUnlocked } from '../../stores/proStore';
import { updateSettings } from '../../stores/settingsStore';
import { OptionList } from '../common/OptionList';
import { Sheet, type SheetHandle } from '../common/Sheet';

export const CUE_MODE_TEXTS: Record<CueMode, { label: string; description: string }> = {
  off: { label: 'Off', description: 'Follow the circle in silence' },
  tones: { label: 'Soft tones', description: 'Rising to breathe in, falling to breathe out' },
  voice: { label: 'Voice', description: 'A gentle voice names each phase' },
};

export function CueSheet({
  cueMode,
  onClose,
}: {
  cueMode: CueMode;
  onClose: () => void;
}): ReactElement {
  const app = useAppContext();
  const isPro = useIsPro();
  const sheetRef = useRef<SheetHandle>(null);
  const options = cueModeSchema.options.map((value) => ({
    value,
    ...CUE_MODE_TEXTS[value],
    isLocked: isCueModeLocked(value, isPro),
  }));

  function selectCueMode(breathCueMode: CueMode): void {
    runWhenUnlocked(app, isCueModeLocked(breathCueMode, isPro), () => {
      void updateSettings(app, { breathCueMode });
      sheetRef.current?.closeSheet();
    });
  }

  return (
    <Sheet
      ref={sheetRef}
      onClose={onClose}
      subtitle="They play with the screen locked too."
      title="Cues"
    >
      <OptionList label="Cues" onSelect={selectCueMode} options={options} value={cueMode} />
    </Sheet>
  );
}
