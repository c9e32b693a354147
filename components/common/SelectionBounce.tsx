import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SELECTED_SCALE = 1.1;
const SPRING = { damping: 9, mass: 1, stiffness: 220 };

/** Lets a heart or a mood spring up a little when it is chosen. */
export function SelectionBounce({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? SELECTED_SCALE : 1, SPRING) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
