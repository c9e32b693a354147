import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../components/common/Mascot';
import { useColors } from '../../hooks/useTheme';

/** Has no text, because it also shows while the fonts load. */
export function LoadingScreen(): ReactElement {
  const colors = useColors();
  return (
    <View
      accessibilityLabel="Opening Stillspring"
      accessibilityRole="progressbar"
      accessible
      style={[styles.screen, { backgroundColor: colors.warmBackground }]}
    >
      <Mascot pose="seated" size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
