import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactElement } from 'react';
import { BELLS } from '../../constants/cueCatalog';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { updateSettings } from '../../stores/settingsStore';
import { LinkRow } from '../common/Rows';
import { BellSheet } from '../session/BellSheet';

const TITLE = 'Default bell';

export function DefaultBellRow(): ReactElement {
  const app = useAppContext();
  const defaultBell = useSettingsStore((settings) => settings.defaultBell);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={BellIcon}
        onPress={() => setIsSheetOpen(true)}
        title={TITLE}
        value={BELLS[defaultBell].name}
      />
      {isSheetOpen && (
        <BellSheet
          // Clearing `timerBell` makes Timer setup follow the new default.
          onChange={(bell) => void updateSettings(app, { defaultBell: bell, timerBell: null })}
          onClose={() => setIsSheetOpen(false)}
          title={TITLE}
          value={defaultBell}
        />
      )}
    </>
  );
}
