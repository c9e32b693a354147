import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { appendLockLabel, ProBadge } from './ProBadge';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  isLocked?: boolean;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single choice from a short list, as the body of a sheet. */
export function OptionList<Value>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View accessibilityLabel={label} accessibilityRole="radiogroup" style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityHint={option.description}
            accessibilityLabel={appendLockLabel(option.label, option.isLocked)}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? colors.accentSurface : colors.surface },
            ]}
          >
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText color="textSecondary" variant="small">
                  {option.description}
                </AppText>
              )}
            </View>
            {option.isLocked && <ProBadge />}
            {isSelected ? (
              <CheckCircleIcon color={colors.accentIcon} size={26} weight="fill" />
            ) : (
              <CircleIcon color={colors.iconMuted} size={26} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  option: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.insideCard,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
