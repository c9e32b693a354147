import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LIGHT_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The row or button around it takes the tap and the switch role. */
export function Toggle({ isOn, isLocked }: { isOn: boolean; isLocked?: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]}>
        {isLocked && <LockSimpleIcon color={LIGHT_COLORS.accentText} size={14} weight="fill" />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, padding: 3, width: 50 },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    height: 24,
    width: 24,
  },
});
