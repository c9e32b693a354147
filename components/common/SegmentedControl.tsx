import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      accessibilityLabel={label}
      accessibilityRole="radiogroup"
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.raisedSurface }],
            ]}
          >
            <AppText
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.6}
              variant="smallStrong"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.button, flexDirection: 'row', padding: 3 },
  segment: {
    alignItems: 'center',
    borderRadius: RADIUS.button - 3,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
