import type { ViewProps } from 'react-native';

export interface AdjustableOptions {
  label: string;
  value: number;
  min: number;
  max: number;
  /** What the screen reader says for `value`, such as "11 minutes". */
  valueText: string;
  onChange: (value: number) => void;
}

/** Returns the props that let a screen reader step an integer control by swiping up and down. */
export function getAdjustableProps({
  label,
  value,
  min,
  max,
  valueText,
  onChange,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (nextValue >= min && nextValue <= max) onChange(nextValue);
    },
  };
}
