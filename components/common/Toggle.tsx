import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The row or button around it takes the tap and the switch role. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, padding: 3, width: 50 },
  thumb: { borderRadius: RADIUS.pill, height: 24, width: 24 },
});
