import { useNavigation } from '@react-navigation/native';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { VibrateIcon } from 'phosphor-react-native/src/icons/Vibrate';
import { useRef, useState, type ReactElement } from 'react';
import { formatTiming, type BreathPattern } from '../../domain/breathPattern';
import { canEditPattern, getAllowedCueMode } from '../../domain/entitlements';
import { createBreathPlan, getChosenCycleCount } from '../../domain/planFactories';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { startSession } from '../../stores/session/sessionActions';
import { updateSettings } from '../../stores/settingsStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LinkRow, SwitchRow } from '../common/Rows';
import { Sheet, type SheetHandle } from '../common/Sheet';
import { SoundsLinkRow } from '../sounds/SoundsLinkRow';
import { SoundsSheet } from '../sounds/SoundsSheet';
import { BreathLengthPicker } from './BreathLengthPicker';
import { CUE_MODE_TEXTS, CueSheet } from './CueSheet';
import { PatternCover } from './PatternCover';

export function BreathSetupSheet({
  pattern,
  onClose,
}: {
  pattern: BreathPattern;
  onClose: () => void;
}): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const settings = useSettingsStore((state) => state);
  const sheetRef = useRef<SheetHandle>(null);
  const [openSheet, setOpenSheet] = useState<'cues' | 'sounds' | null>(null);
  const cycleCount = getChosenCycleCount(pattern, settings);
  const cueMode = getAllowedCueMode(settings.breathCueMode, settings.isPro);

  function openEditor(): void {
    sheetRef.current?.closeSheet();
    navigation.navigate('PatternEditor', { patternId: pattern.id });
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        closeLabel="Close"
        cover={<PatternCover patternId={pattern.id} size={56} timing={pattern} />}
        onClose={onClose}
        subtitle={formatTiming(pattern)}
        title={pattern.name}
      >
        <BreathLengthPicker cycleCount={cycleCount} timing={pattern} />
        <Card hasRows>
          <LinkRow
            icon={MicrophoneIcon}
            onPress={() => setOpenSheet('cues')}
            title="Cues"
            value={CUE_MODE_TEXTS[cueMode].label}
          />
          <SwitchRow
            icon={VibrateIcon}
            isOn={settings.breathVibrationOn}
            onChange={(breathVibrationOn) => void updateSettings(app, { breathVibrationOn })}
            subtitle="While the app is open"
            title="Vibration"
          />
          <SoundsLinkRow onPress={() => setOpenSheet('sounds')} />
          {!pattern.builtIn && (
            <LinkRow
              icon={PencilSimpleIcon}
              onPress={openEditor}
              title={canEditPattern(pattern, settings.isPro) ? 'Edit pattern' : 'View pattern'}
            />
          )}
        </Card>
        <AppText color="textSecondary" isCentered variant="caption">
          Stop if you feel dizzy. Never practice while driving or in water.
        </AppText>
        <Button
          icon={PlayIcon}
          label="Start"
          onPress={() => void startSession(app, createBreathPlan(pattern, cycleCount, settings))}
        />
      </Sheet>
      {openSheet === 'cues' && <CueSheet cueMode={cueMode} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'sounds' && <SoundsSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
