import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel="Go to today"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accentSurface }]}
    >
      <AppText color="accentText" maxFontSizeMultiplier={1.6} variant="smallStrong">
        Today
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    // The title row keeps its height when the button appears, so the arrows stay under the thumb.
    marginVertical: -4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
  },
});
