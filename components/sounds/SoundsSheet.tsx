import type { ReactElement } from 'react';
import { getSoundAdditionOutcome } from '../../domain/entitlements';
import { SOUND_IDS } from '../../domain/sounds';
import { useSelectedSoundIds } from '../../hooks/useSelectedSoundIds';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import { useIsPro } from '../../hooks/useStores';
import { Sheet } from '../common/Sheet';
import { SoundRow } from './SoundRow';

interface SoundsSheetProps {
  /** Off while a session plays the sounds itself. */
  isPreviewOn?: boolean;
  onClose: () => void;
}

export function SoundsSheet({ isPreviewOn = true, onClose }: SoundsSheetProps): ReactElement {
  const isPro = useIsPro();
  const selectedSoundIds = useSelectedSoundIds();
  const additionNeedsPro = getSoundAdditionOutcome(selectedSoundIds.length, isPro) === 'needsPro';
  useSoundPreview(selectedSoundIds, isPreviewOn);

  return (
    <Sheet
      onClose={onClose}
      subtitle={isPro ? 'Mix up to two.' : 'Any one is free. Mix two with Pro.'}
      title="Sounds"
    >
      {SOUND_IDS.map((soundId) => {
        const isSelected = selectedSoundIds.includes(soundId);
        return (
          <SoundRow
            key={soundId}
            isLocked={additionNeedsPro && !isSelected}
            isSelected={isSelected}
            soundId={soundId}
          />
        );
      })}
    </Sheet>
  );
}
