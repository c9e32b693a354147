import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactElement } from 'react';
import { formatSoundNames } from '../../constants/soundCatalog';
import { useSelectedSoundIds } from '../../hooks/useSelectedSoundIds';
import { LinkRow } from '../common/Rows';

/** The row of a setup that names the selected sounds and opens the Sounds sheet. */
export function SoundsLinkRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <LinkRow
      icon={WaveformIcon}
      iconWeight="bold"
      onPress={onPress}
      title="Sounds"
      value={formatSoundNames(useSelectedSoundIds())}
    />
  );
}
