import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import type { Plan, PlanId } from '../../services/billing';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const PLAN_TEXTS: Record<PlanId, { name: string; terms: string }> = {
  yearly: { name: 'Yearly', terms: 'Renews every year' },
  lifetime: { name: 'Lifetime', terms: 'Pay once' },
};

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const colors = useColors();
  return (
    <View accessibilityLabel="Plans" accessibilityRole="radiogroup" style={styles.plans}>
      {plans.map(({ id, displayPrice }) => {
        const { name, terms } = PLAN_TEXTS[id];
        const isSelected = id === selectedPlanId;
        return (
          <Touchable
            key={id}
            accessibilityLabel={`${name}, ${displayPrice}, ${terms}`}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[
              styles.plan,
              {
                backgroundColor: isSelected ? colors.accentSurface : colors.surface,
                borderColor: isSelected ? colors.accent : colors.surface,
              },
            ]}
          >
            <AppText variant="smallStrong">{name}</AppText>
            <AppText variant="numberSmall">{displayPrice}</AppText>
            <AppText color="textSecondary" variant="caption">
              {terms}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  plan: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    flexGrow: 1,
    minWidth: '48%',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
