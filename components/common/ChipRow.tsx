import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipRowProps {
  label: string;
  values: number[];
  selectedValue: number | null;
  getValueLabel: (value: number) => string;
  onSelect: (value: number) => void;
}

/** Shortcuts to the most common values of a wheel or a stepper. */
export function ChipRow({
  label,
  values,
  selectedValue,
  getValueLabel,
  onSelect,
}: ChipRowProps): ReactElement {
  const colors = useColors();
  return (
    <View accessibilityLabel={label} accessibilityRole="radiogroup" style={styles.row}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            accessibilityLabel={getValueLabel(value)}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}
          >
            <AppText color={isSelected ? 'background' : 'text'} variant="smallStrong">
              {value}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flex: 1,
    justifyContent: 'center',
    maxWidth: 62,
    minHeight: MIN_TOUCH_SIZE,
  },
});
