import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 7;

interface ProgressRingProps {
  elapsedSec: SharedValue<number>;
  durationSec: number;
  size: number;
  trackColor: string;
  children: ReactNode;
}

export function ProgressRing({
  elapsedSec,
  durationSec,
  size,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  // Rounded to a quarter point, so that a slow ring is not drawn again on every frame.
  const dashOffset = useDerivedValue(
    () => Math.round(4 * circumference * (1 - Math.max(0, elapsedSec.get()) / durationSec)) / 4,
  );
  const progressProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={[styles.ring, { height: size, width: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg height={size} width={size}>
          <Circle {...circleProps} stroke={trackColor} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={progressProps}
            stroke={colors.accent}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
