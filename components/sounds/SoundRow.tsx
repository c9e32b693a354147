import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { SOUNDS } from '../../constants/soundCatalog';
import { getVolume, type SoundId } from '../../domain/sounds';
import { useAppContext } from '../../hooks/useAppContext';
import { useSoundStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { changeSoundVolume, toggleSound } from '../../stores/actions/changeSounds';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Cover } from '../common/Cover';
import { getAdjustableProps } from '../common/getAdjustableProps';
import { appendLockLabel } from '../common/ProBadge';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';

const VOLUME_STEP_COUNT = 20;

interface SoundRowProps {
  soundId: SoundId;
  isSelected: boolean;
  isLocked: boolean;
}

export function SoundRow({ soundId, isSelected, isLocked }: SoundRowProps): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const { name, Cover: SoundCover } = SOUNDS[soundId];
  const volume = useSoundStore(({ volumes }) => getVolume(volumes, soundId));
  const stepIndex = Math.round(volume * VOLUME_STEP_COUNT);
  const changeStep = (nextIndex: number): void =>
    changeSoundVolume(app, soundId, nextIndex / VOLUME_STEP_COUNT);

  return (
    <Card color={isSelected ? 'accentSurface' : 'surface'} style={styles.row}>
      <Cover artwork={SoundCover} size={64} />
      <View style={styles.middle}>
        <AppText variant="bodyStrong">{name}</AppText>
        <View
          {...getAdjustableProps({
            label: `${name} volume`,
            value: stepIndex,
            min: 0,
            max: VOLUME_STEP_COUNT,
            valueText: `${Math.round(volume * 100)} percent`,
            onChange: changeStep,
          })}
        >
          <View aria-hidden>
            <Slider
              maximumTrackTintColor={colors.border}
              maximumValue={VOLUME_STEP_COUNT}
              minimumTrackTintColor={isSelected ? colors.accent : colors.track}
              onValueChange={changeStep}
              step={1}
              style={styles.slider}
              tapToSeek
              thumbTintColor={isSelected ? colors.accent : colors.track}
              value={stepIndex}
            />
          </View>
        </View>
      </View>
      <Touchable
        accessibilityLabel={appendLockLabel(name, isLocked)}
        accessibilityRole="switch"
        aria-checked={isSelected}
        onPress={() => toggleSound(app, soundId)}
        style={styles.toggle}
      >
        <Toggle isLocked={isLocked} isOn={isSelected} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  middle: { flex: 1, paddingTop: 6 },
  slider: { height: MIN_TOUCH_SIZE },
  toggle: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: 4 },
});
