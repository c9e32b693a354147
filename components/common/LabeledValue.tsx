import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface LabeledValueProps {
  icon?: Icon;
  label: string;
  value: string;
}

/** A read-only row of a `Card`, which a screen reader reads as one element. */
export function LabeledValue({ icon: RowIcon, label, value }: LabeledValueProps): ReactElement {
  const colors = useColors();
  return (
    <View accessibilityLabel={`${label}: ${value}`} accessible style={styles.row}>
      {RowIcon && <RowIcon color={colors.accentIcon} size={20} weight="fill" />}
      <View style={styles.texts}>
        <AppText color="textSecondary" style={styles.text} variant="small">
          {label}
        </AppText>
        <AppText style={styles.text} variant="smallStrong">
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingVertical: 10 },
  texts: {
    columnGap: 12,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});
