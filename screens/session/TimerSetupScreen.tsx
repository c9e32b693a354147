import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { Heading } from '../../components/common/Heading';
import { LinkRow } from '../../components/common/Rows';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { BellSheet } from '../../components/session/BellSheet';
import { SoundsLinkRow } from '../../components/sounds/SoundsLinkRow';
import { SoundsSheet } from '../../components/sounds/SoundsSheet';
import { DurationWheel, type DurationWheelHandle } from '../../components/timer/DurationWheel';
import { IntervalSheet } from '../../components/timer/IntervalSheet';
import { BELLS } from '../../constants/cueCatalog';
import { SPACING } from '../../constants/layout';
import { canUseIntervalBells, getAllowedIntervalMin } from '../../domain/entitlements';
import { createTimerPlan } from '../../domain/planFactories';
import { formatCount } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { runWhenUnlocked } from '../../stores/proStore';
import { startSession } from '../../stores/session/sessionActions';
import { updateSettings } from '../../stores/settingsStore';

const COMMON_DURATIONS_MIN = [5, 10, 15, 20, 30];

export function TimerSetupScreen(): ReactElement {
  const app = useAppContext();
  const settings = useSettingsStore((state) => state);
  // Stored only on Start, because the voice shortcut repeats the duration that was last used.
  const [durationMin, setDurationMin] = useState(settings.timerDurationMin);
  const [openSheet, setOpenSheet] = useState<'interval' | 'bell' | 'sounds' | null>(null);
  const wheelRef = useRef<DurationWheelHandle>(null);
  const plan = createTimerPlan(settings);
  const intervalMin = getAllowedIntervalMin(plan.intervalMin, settings.isPro);
  const isIntervalLocked = !canUseIntervalBells(settings.isPro);
  const closeSheet = (): void => setOpenSheet(null);

  async function startTimer(): Promise<void> {
    const timerDurationMin = wheelRef.current?.getVisibleDurationMin() ?? durationMin;
    await startSession(app, { ...plan, durationMin: timerDurationMin });
    await updateSettings(app, { timerDurationMin });
  }

  const header = (
    <>
      <ScreenHeader title="Timer" />
      <View style={styles.picker}>
        <Heading isCentered variant="title">
          How long today?
        </Heading>
        <DurationWheel ref={wheelRef} durationMin={durationMin} onChange={setDurationMin} />
      </View>
    </>
  );

  return (
    <Screen footer={<Button icon={PlayIcon} label="Start" onPress={startTimer} />} header={header}>
      <ChipRow
        getValueLabel={(value) => formatCount(value, 'minute')}
        label="Common durations"
        onSelect={setDurationMin}
        selectedValue={durationMin}
        values={COMMON_DURATIONS_MIN}
      />
      <Card hasRows style={styles.options}>
        <LinkRow
          icon={BellRingingIcon}
          isLocked={isIntervalLocked}
          onPress={() => runWhenUnlocked(app, isIntervalLocked, () => setOpenSheet('interval'))}
          title="Interval bells"
          value={intervalMin === null ? 'Off' : `Every ${intervalMin} min`}
        />
        <LinkRow
          icon={BellIcon}
          onPress={() => setOpenSheet('bell')}
          title="Start and end bell"
          value={BELLS[plan.bell].name}
        />
        <SoundsLinkRow onPress={() => setOpenSheet('sounds')} />
      </Card>
      {openSheet === 'interval' && (
        <IntervalSheet
          durationMin={durationMin}
          intervalMin={intervalMin}
          onChange={(timerIntervalMin) => void updateSettings(app, { timerIntervalMin })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bell' && (
        <BellSheet
          onChange={(timerBell) => void updateSettings(app, { timerBell })}
          onClose={closeSheet}
          title="Bell"
          value={plan.bell}
        />
      )}
      {openSheet === 'sounds' && <SoundsSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 12 },
  options: { marginTop: 8 },
});
