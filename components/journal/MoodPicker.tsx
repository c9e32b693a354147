import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { MOOD_NAMES, MOODS, type Mood } from '../../domain/journal';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsNarrowScreen } from '../../hooks/useScreenSize';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { SelectionBounce } from '../common/SelectionBounce';
import { Touchable } from '../common/Touchable';
import { MoodFace } from './MoodFace';

export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}): ReactElement {
  const { device } = useAppContext().services;
  const colors = useColors();
  const faceSize = useIsNarrowScreen() ? 42 : 52;

  function selectMood(mood: Mood): void {
    device.vibrateForSelection();
    onChange(mood);
  }

  return (
    <View accessibilityLabel="Mood" accessibilityRole="radiogroup" style={styles.picker}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            accessibilityLabel={MOOD_NAMES[mood]}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => selectMood(mood)}
            style={[
              styles.mood,
              isSelected && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
            ]}
          >
            <SelectionBounce isSelected={isSelected}>
              <MoodFace isGray={!isSelected} mood={mood} size={faceSize} />
            </SelectionBounce>
            <AppText
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
              variant="captionStrong"
            >
              {MOOD_NAMES[mood]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', marginHorizontal: -2 },
  mood: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    flex: 1,
    paddingVertical: 6,
  },
});
