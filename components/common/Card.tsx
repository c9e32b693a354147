import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface CardProps extends ViewProps {
  color?: ColorName;
  /** Rows bring their own vertical padding. */
  hasRows?: boolean;
}

export function Card({ color = 'surface', hasRows, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, hasRows && styles.rows, { backgroundColor: colors[color] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.insideCard },
  rows: { paddingVertical: 4 },
});
