import type { ReactElement } from 'react';
import { BELLS } from '../../constants/cueCatalog';
import { bellChoiceSchema, type BellChoice } from '../../domain/sessionPlan';
import { useBellPreview } from '../../hooks/useBellPreview';
import { OptionList } from '../common/OptionList';
import { Sheet } from '../common/Sheet';

const BELL_OPTIONS = bellChoiceSchema.options.map((bell) => ({
  value: bell,
  label: BELLS[bell].name,
  description: BELLS[bell].description,
}));

interface BellSheetProps {
  title: string;
  value: BellChoice;
  onChange: (bell: BellChoice) => void;
  onClose: () => void;
}

export function BellSheet({ title, value, onChange, onClose }: BellSheetProps): ReactElement {
  const previewBell = useBellPreview();

  function selectBell(bell: BellChoice): void {
    onChange(bell);
    previewBell(bell);
  }

  return (
    <Sheet onClose={onClose} subtitle="Tap a bell to hear it." title={title}>
      <OptionList label={title} onSelect={selectBell} options={BELL_OPTIONS} value={value} />
    </Sheet>
  );
}
