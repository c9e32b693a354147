import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Drives a decorative loop: the value rises by 1 every `periodMs`, so its fraction is the phase. It
 * stands still while the screen is not in front, and with Reduce Motion.
 */
export function useIdleCycle(periodMs: number): SharedValue<number> {
  const cycle = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    cycle.set(
      withRepeat(withTiming(cycle.get() + 1, { duration: periodMs, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(cycle);
  }, [cycle, isFocused, isMotionReduced, periodMs]);
  return cycle;
}
